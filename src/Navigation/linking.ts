import type { LinkingOptions } from '@react-navigation/native';
import type { RootRoutes } from '../types/routes';
import { openedLink } from '../utils/device/links';
import { serverUrl } from '../utils/device/serverUrl';
import { linkTokenIn } from '../utils/api/auth';
import { GUEST_ROUTES, STACKED_ROUTES, TAB_ROUTES } from './routes';
import type { Route } from './routes/route';

const pathsOf = (routes: Route[]): Record<string, string> =>
  Object.fromEntries(routes.map(({ name, path }) => [name, path]));

/** A link that leads nowhere opens the first tab. */
function linkingFor(tabs: Route[], stacked: Route[]): LinkingOptions<RootRoutes> {
  return {
    prefixes: ['lawncalculator://', serverUrl],
    getInitialURL: openedLink,
    filter: url => !linkTokenIn(url),
    config: {
      initialRouteName: 'Tabs',
      screens: {
        Tabs: {
          screens: {
            ...pathsOf(tabs),
            Calculator: { screens: { Single: 'calculator', Combined: 'combined' } },
          },
        },
        ...pathsOf(stacked),
      },
    },
  };
}

export const LINKING = linkingFor(TAB_ROUTES, STACKED_ROUTES);
export const GUEST_LINKING = linkingFor([], GUEST_ROUTES);
