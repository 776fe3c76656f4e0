import type { Weather, WeatherHour } from '../../../types/weather';
import { HOUR_MS } from '../../base/dates';
import { exceeds } from '../../base/numbers';
import { gddOf } from './gdd';
import { clamp, meanOf, type Reading } from './readings';

const MEAN_HOURS = 5 * 24;

export const SOIL_RANGES_F = { preEmergent: [50, 55], seeding: [50, 65] } as const;
export type SoilTask = keyof typeof SOIL_RANGES_F;

/** For pre-emergent, degree days outrank the soil once they say that crabgrass is sprouting. */
export type SoilHint = 'tooCold' | 'inRange' | 'tooWarm' | 'sprouting' | 'sprouted';

const CRABGRASS_HINTS = { upcoming: undefined, active: 'sprouting', passed: 'sprouted' } as const;

interface SoilTemperature {
  nowF: Reading;
  meanF: Reading;
  /** Where the 5-day mean stands against each task's range. Null when the mean is unknown. */
  hints: Record<SoilTask, SoilHint> | null;
  /** Of the ranges that the mean is outside, the nearest end. */
  missedF?: number;
}

export function fiveDayMean(weather: Weather, now: number, of: 'soilTempF' | 'tempF'): Reading {
  const recent = ({ at }: WeatherHour): boolean => at <= now && at > now - MEAN_HOURS * HOUR_MS;
  return meanOf(
    weather.hourly.filter(recent).map(hour => hour[of]),
    MEAN_HOURS,
  );
}

export function soilTempNow(weather: Weather, now: number): Reading {
  const thisHour = weather.hourly.find(({ at }) => at <= now && now < at + HOUR_MS);
  return thisHour ? thisHour.soilTempF : weather.soilTempF;
}

export function soilOf(weather: Weather, now: number): SoilTemperature {
  const nowF = soilTempNow(weather, now);
  const meanF = fiveDayMean(weather, now, 'soilTempF');
  if (meanF === null) {
    return { nowF, meanF, hints: null };
  }
  const against = ([low, high]: readonly [number, number]): SoilHint =>
    exceeds(low, meanF) ? 'tooCold' : exceeds(meanF, high) ? 'tooWarm' : 'inRange';
  const { preEmergent, seeding } = SOIL_RANGES_F;
  const crabgrass = gddOf(weather, now).stages.find(({ pressure }) => pressure === 'crabgrass')!;
  const hints = {
    preEmergent: CRABGRASS_HINTS[crabgrass.state] ?? against(preEmergent),
    seeding: against(seeding),
  };
  const [missedF] = [preEmergent, seeding]
    .filter(range => against(range) !== 'inRange')
    .map(([low, high]) => clamp(meanF, low, high))
    .sort((a, b) => Math.abs(a - meanF) - Math.abs(b - meanF));
  return { nowF, meanF, hints, missedF };
}
