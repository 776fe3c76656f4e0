import { route, type Route } from './route';

export const weatherRoutes: Route[] = [
  route({
    name: 'Weather',
    path: 'forecast',
    title: 'Weather',
    load: async () => (await import('../../screens/weather/WeatherScreen')).WeatherScreen,
  }),
  route({
    name: 'Gdd',
    path: 'gdd',
    title: 'Growing degree days',
    load: async () => (await import('../../screens/weather/GddScreen')).GddScreen,
  }),
];
