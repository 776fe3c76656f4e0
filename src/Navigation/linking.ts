import type { LinkingOptions } from '@react-navigation/native';
import type { RootRoutes } from '../types/routes';
import { EACH_LINK_ONCE, openedLink } from '../utils/device/links';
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

export const LINKING = { ...linkingFor(TAB_ROUTES, STACKED_ROUTES), ...EACH_LINK_ONCE };

/** A guest's link goes on waiting, and opens again in the account that signs in. */
export const GUEST_LINKING = { ...linkingFor([], GUEST_ROUTES), getInitialURL: openedLink };
