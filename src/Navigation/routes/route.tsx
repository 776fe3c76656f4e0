import React, { useEffect, useState, type ComponentType, type ReactElement } from 'react';
import { Screen } from '../../components/Screen';
import { ScreenBoundary } from '../../components/Standstill';
import type { RootRoutes, ScreenProps, TabRoutes } from '../../types/routes';
import { ProGate } from '../ProGate';

type Name = keyof RootRoutes | keyof TabRoutes;
type AnyScreen = ComponentType<object>;

interface Definition<N extends Name> {
  name: N;
  /** Its link, which stays working once released. Params not named in it go in the query. */
  path: string;
  title: string;
  pro?: boolean;
  load(): Promise<ComponentType<ScreenProps<N>>>;
}

export interface Route {
  name: Name;
  path: string;
  title: string;
  component: AnyScreen;
}

/**
 * Loads a screen's code when it is first opened, which keeps the first load small. React.lazy
 * would hold its fallback for 300 ms, and never try again after a failure.
 */
export function onDemand(title: string, load: () => Promise<ComponentType<never>>): AnyScreen {
  let Loaded: AnyScreen | undefined;
  function Loader(props: object): ReactElement {
    const [, settle] = useState(false);
    useEffect(() => {
      if (!Loaded) {
        load().then(
          screen => {
            Loaded = screen as AnyScreen;
            settle(true);
          },
          // Thrown while rendering, where the boundary catches it.
          error =>
            settle(() => {
              throw error;
            }),
        );
      }
    }, []);
    return Loaded ? <Loaded {...props} /> : <Screen title={title} />;
  }
  return props => (
    <ScreenBoundary>
      <Loader {...props} />
    </ScreenBoundary>
  );
}

export function route<N extends Name>({ name, path, title, pro, load }: Definition<N>): Route {
  const Free = onDemand(title, load as () => Promise<ComponentType<never>>);
  const Pro: AnyScreen = props => (
    <ProGate>
      <Free {...props} />
    </ProGate>
  );
  return { name, path, title, component: pro ? Pro : Free };
}
