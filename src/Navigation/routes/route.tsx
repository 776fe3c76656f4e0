import React, { type ComponentType } from 'react';
import type { RootRoutes, ScreenProps, TabRoutes } from '../../types/routes';
import { onDemand, type AnyScreen } from '../onDemand';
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
  pro?: boolean;
  component: AnyScreen;
  preload?(): Promise<void>;
}

export function route<N extends Name>({ name, path, title, pro, load }: Definition<N>): Route {
  const Free = onDemand(title, load as () => Promise<ComponentType<never>>);
  const Pro: AnyScreen = props => (
    <ProGate>
      <Free {...props} />
    </ProGate>
  );
  return { name, path, title, pro, component: pro ? Pro : Free, preload: Free.preload };
}
