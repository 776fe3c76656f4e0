import { accountRoutes } from './account';
import { calculatorRoutes } from './calculator';
import { route, type Route } from './route';
import { toolRoutes } from './tools';
import { trackerRoutes } from './tracker';
import { weatherRoutes } from './weather';
import { yardRoutes } from './yard';
import { yearRoutes } from './year';

const TAB_NAMES = ['Home', 'Calculator', 'Weather', 'Log', 'More'];

const ROUTES: Route[] = [
  ...calculatorRoutes,
  ...toolRoutes,
  ...yearRoutes,
  ...weatherRoutes,
  ...trackerRoutes,
  ...yardRoutes,
  ...accountRoutes,
  route({
    name: 'More',
    path: 'more',
    title: 'More',
    load: async () => (await import('../../screens/more/MoreScreen')).MoreScreen,
  }),
];

export const TAB_ROUTES = TAB_NAMES.flatMap(tab => ROUTES.filter(({ name }) => name === tab));
export const STACKED_ROUTES = ROUTES.filter(({ name }) => !TAB_NAMES.includes(name));
export const GUEST_ROUTES = [...calculatorRoutes, ...toolRoutes, ...yearRoutes].filter(
  ({ name }) => !TAB_NAMES.includes(name),
);
