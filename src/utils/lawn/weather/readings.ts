import { sum } from '../../base/numbers';

/** Null is unknown. */
export type Reading = number | null;

export function known(readings: readonly Reading[]): number[] {
  return readings.filter(reading => reading !== null);
}

/** Null unless at least half of the `expected` readings are known. */
export function meanOf(readings: readonly Reading[], expected: number): Reading {
  const values = known(readings);
  return values.length * 2 >= expected ? sum(values) / values.length : null;
}

export function clamp(value: number, low: number, high: number): number {
  return Math.min(high, Math.max(low, value));
}

/** Depths are compared as they are printed, so that sums of hundredths meet their thresholds. */
export function hundredths(inches: number): number {
  return Math.round(inches * 100) / 100;
}

/** Forecast rain is relied on from this chance up. */
const LIKELY_RAIN_PCT = 50;

export function likelyRainIn({ rainIn, rainProb }: { rainIn: Reading; rainProb: Reading }): number {
  return rainIn !== null && rainProb !== null && rainProb >= LIKELY_RAIN_PCT ? rainIn : 0;
}
