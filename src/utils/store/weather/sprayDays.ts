import { lruMemoize } from '@reduxjs/toolkit';
import type { Job } from '../../../types/job';
import type { Weather } from '../../../types/weather';
import { sprayDays, type SprayDay } from '../../lawn/spray/sprayDays';

/** Rating a week takes milliseconds, and the calculator names its jobs anew on each keystroke. */
export const sharedSprayDays = lruMemoize(
  (weather: Weather, now: number, ...jobs: Job[]): SprayDay[] => sprayDays(weather, now, jobs),
  { maxSize: 8 },
);
