import { lruMemoize } from '@reduxjs/toolkit';
import type { Job } from '../../../types/job';
import type { Weather } from '../../../types/weather';
import { MINUTE_MS } from '../../base/dates';
import { sprayDays, type SprayDay } from '../../lawn/spray/sprayDays';

const atMinute = lruMemoize(
  (weather: Weather, minute: number, ...jobs: Job[]): SprayDay[] =>
    sprayDays(weather, minute * MINUTE_MS, jobs),
  { maxSize: 8 },
);

/** Rating a week takes milliseconds, and a keystroke in the calculator can ask for it anew. */
export function sharedSprayDays(weather: Weather, now: number, ...jobs: Job[]): SprayDay[] {
  return atMinute(weather, Math.floor(now / MINUTE_MS), ...jobs);
}
