import type { Job } from '../job';

export type WeatherTabParams = { job?: Job } | undefined;

export type WeatherRoutes = {
  Gdd: undefined;
};
