import { sum } from '../../base/numbers';

export const LEAST_CANS = 3;

/** Lawn sprinklers give 0.1 to 2 in an hour. Far outside that, a figure or its unit is wrong. */
const BELIEVABLE_IN_PER_HR = [0.05, 5] as const;

export function isBelievable(rateInPerHr: number): boolean {
  const [least, most] = BELIEVABLE_IN_PER_HR;
  return rateInPerHr >= least && rateInPerHr <= most;
}

export interface CatchCanResult {
  rateInPerHr: number;
  /** The driest can over the mean, which is stricter than the trade's "low-quarter" figure. */
  uniformityPct: number;
  minutesPerInch: number;
}

/** Null until there are enough readable depths, some water and a time. */
export function catchCan(
  depthsIn: readonly (number | null)[],
  minutes: number | null,
): CatchCanResult | null {
  const depths = depthsIn.map(depth => depth ?? NaN);
  const mean = sum(depths) / depths.length;
  if (depths.length < LEAST_CANS || !mean || !minutes) {
    return null;
  }
  const rateInPerHr = (mean / minutes) * 60;
  return {
    rateInPerHr,
    uniformityPct: Math.min(100, (Math.min(...depths) / mean) * 100),
    minutesPerInch: 60 / rateInPerHr,
  };
}
