import React, { useEffect, useState, type ComponentType, type ReactElement } from 'react';
import { Screen } from '../components/Screen';
import { ScreenBoundary } from '../components/Standstill';

export type AnyScreen = ComponentType<object>;

export function guarded(Inner: AnyScreen): AnyScreen {
  return props => (
    <ScreenBoundary>
      <Inner {...props} />
    </ScreenBoundary>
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
  let Loaded: AnyScreen | undefined;
  const preload = async (): Promise<void> => {
    Loaded = (await load()) as AnyScreen;
  };
  function Loader(props: object): ReactElement {
    const [ready, settle] = useState(Loaded !== undefined);
    useEffect(() => {
      if (!ready) {
        preload().then(
          () => settle(true),
          // Thrown while rendering, where the boundary catches it.
          error =>
            settle(() => {
              throw error;
            }),
        );
      }
    }, [ready]);
    return Loaded ? <Loaded {...props} /> : <Screen title={title} />;
  }
  return Object.assign(guarded(Loader), { preload });
}
