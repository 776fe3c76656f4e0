import type { Weather, WeatherHour } from '../../../types/weather';
import { HOUR_MS } from '../../base/dates';
import { exceeds } from '../../base/numbers';
import { meanOf, type Reading } from './readings';

const MEAN_HOURS = 5 * 24;

export const SOIL_RANGES_F = { preEmergent: [50, 55], seeding: [50, 65] } as const;
export type SoilTask = keyof typeof SOIL_RANGES_F;

export interface Soil {
  nowF: Reading;
  meanF: Reading;
  /** Where the 5-day mean stands against each task's range. Null when the mean is unknown. */
  hints: Record<SoilTask, 'tooCold' | 'inRange' | 'tooWarm'> | null;
}

export function fiveDayMean(weather: Weather, now: number, of: 'soilTempF' | 'tempF'): Reading {
  const recent = ({ at }: WeatherHour): boolean => at <= now && at > now - MEAN_HOURS * HOUR_MS;
  return meanOf(
    weather.hourly.filter(recent).map(hour => hour[of]),
    MEAN_HOURS,
  );
}

export function soilOf(weather: Weather, now: number): Soil {
  const thisHour = weather.hourly.find(({ at }) => at <= now && now < at + HOUR_MS);
  const nowF = thisHour ? thisHour.soilTempF : weather.soilTempF;
  const meanF = fiveDayMean(weather, now, 'soilTempF');
  if (meanF === null) {
    return { nowF, meanF, hints: null };
  }
  const against = ([low, high]: readonly [number, number]): 'tooCold' | 'inRange' | 'tooWarm' =>
    exceeds(low, meanF) ? 'tooCold' : exceeds(meanF, high) ? 'tooWarm' : 'inRange';
  const { preEmergent, seeding } = SOIL_RANGES_F;
  return { nowF, meanF, hints: { preEmergent: against(preEmergent), seeding: against(seeding) } };
}
