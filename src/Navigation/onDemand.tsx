import React, { useEffect, useState, type ComponentType, type ReactElement } from 'react';
import { Screen } from '../components/ui/Screen';
import { ErrorBoundary } from '../components/ui/ErrorBoundary';

export type AnyScreen = ComponentType<object>;

export function guarded(Inner: AnyScreen): AnyScreen {
  return props => (
    <ErrorBoundary>
      <Inner {...props} />
    </ErrorBoundary>
  );
}

/**
 * Loads a screen's code when it is first opened, which keeps the first load small. React.lazy
 * would hold its fallback for 300 ms, and never try again after a failure.
 */
export function onDemand(
  title: string,
  load: () => Promise<ComponentType<never>>,
): AnyScreen & { preload(): Promise<void> } {
  let loaded: AnyScreen | undefined;
  const preload = async (): Promise<void> => {
    loaded = (await load()) as AnyScreen;
  };
  function Loader(props: object): ReactElement {
    const [Loaded, settle] = useState(() => loaded);
    useEffect(() => {
      if (!Loaded) {
        preload().then(
          () => settle(() => loaded),
          // Thrown while rendering, where the boundary catches it.
          error =>
            settle(() => {
              throw error;
            }),
        );
      }
    }, [Loaded]);
    return Loaded ? <Loaded {...props} /> : <Screen title={title} />;
  }
  return Object.assign(guarded(Loader), { preload });
}
