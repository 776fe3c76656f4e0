import { route, type Route } from './route';

export const yearRoutes: Route[] = [
  route({
    name: 'Year',
    path: 'year',
    title: 'Feeding plan',
    load: async () => (await import('../../screens/year/YearScreen')).YearScreen,
  }),
];
