import type { Job } from '../job';

export type WeatherView = 'spray' | 'water' | 'forecast';

/** `also` holds a mix's other jobs, parted by commas. */
export type WeatherTabParams = { view?: WeatherView; job?: Job; also?: string } | undefined;

export type WeatherRoutes = {
  Gdd: undefined;
};
