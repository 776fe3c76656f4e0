import React, { lazy, Suspense, type ComponentType } from 'react';
import { Screen } from '../../components/Screen';
import type { RootRoutes, ScreenProps, TabRoutes } from '../../types/routes';
import { ProGate } from '../ProGate';

type Name = keyof RootRoutes | keyof TabRoutes;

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
  component: ComponentType<object>;
}

/** A screen's code is loaded when it is first opened, which keeps the first load small. */
export function route<N extends Name>({ name, path, title, pro, load }: Definition<N>): Route {
  const Loaded = lazy(async () => ({ default: (await load()) as ComponentType<object> }));
  const RouteScreen: ComponentType<object> = props => {
    const screen = (
      <Suspense fallback={<Screen title={title} />}>
        <Loaded {...props} />
      </Suspense>
    );
    return pro ? <ProGate>{screen}</ProGate> : screen;
  };
  return { name, path, title, component: RouteScreen };
}
