import type { LinkingOptions } from '@react-navigation/native';
import type { RootRoutes } from '../types/routes';
import { serverUrl } from '../utils/device/serverUrl';
import { STACKED_ROUTES, TAB_ROUTES } from './routes';
import type { Route } from './routes/route';

const pathsOf = (routes: Route[]): Record<string, string> =>
  Object.fromEntries(routes.map(({ name, path }) => [name, path]));

export const linking: LinkingOptions<RootRoutes> = {
  prefixes: ['lawncalculator://', serverUrl],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          ...pathsOf(TAB_ROUTES),
          Calculator: { screens: { Single: 'calculator', Combined: 'combined' } },
        },
      },
      ...pathsOf(STACKED_ROUTES),
    },
  },
};
