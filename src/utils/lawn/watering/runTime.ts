import type { Soil, Zone } from '../../../types/records/zone';
import { exceeds, wholeNeeded } from '../../base/numbers';
import type { SprinklerRate } from './sprinklers';
import { WEEKLY_TARGET_IN } from './weeklySum';

/** Intake is NMSU's. Surface storage is common practice, with no source that we could check. */
const SOILS: Record<Soil, { intakeInPerHr: number; storageIn: number }> = {
  clay: { intakeInPerHr: 0.08, storageIn: 0.15 },
  loam: { intakeInPerHr: 0.41, storageIn: 0.3 },
  sandyLoam: { intakeInPerHr: 1.06, storageIn: 0.3 },
  sand: { intakeInPerHr: 3.8, storageIn: 0.4 },
};

/** An inch on a square foot is 144 cubic inches, and a gallon is 231. */
const GAL_PER_SQ_FT_INCH = 144 / 231;

export interface RunTime {
  /** Always `cycles` × `cycleMinutes`. */
  minutes: number;
  /** More than one where the soil can't take the sprinkler's rate for the whole run. */
  cycles: number;
  cycleMinutes: number;
  estimated: boolean;
  /** For a sprinkler on a hose that has had no test. */
  rangeMinutes?: readonly [least: number, most: number];
}

export function oneRun(minutes: number, estimated = false): RunTime {
  return { minutes, cycles: 1, cycleMinutes: minutes, estimated };
}

const wholeMinutes = (minutes: number): number => Math.max(1, Math.round(minutes));

export function runTime(inches: number, rate: SprinklerRate, soil?: Soil): RunTime {
  const minutesAt = (inPerHr: number): number => (inches / inPerHr) * 60;
  const exact = minutesAt(rate.inPerHr);
  const whole = oneRun(wholeMinutes(exact), rate.estimated);
  if (rate.range) {
    const [slowest, fastest] = rate.range;
    const [least, most] = [wholeMinutes(minutesAt(fastest)), wholeMinutes(minutesAt(slowest))];
    return { ...whole, rangeMinutes: [least, most] };
  }
  const { intakeInPerHr = Infinity, storageIn = 0 } = soil ? SOILS[soil] : {};
  const excessInPerHr = rate.inPerHr - intakeInPerHr;
  const longest = excessInPerHr > 0 ? (60 * storageIn) / excessInPerHr : Infinity;
  if (!exceeds(exact, longest)) {
    return whole;
  }
  const even = exact / wholeNeeded(exact / longest);
  const cycleMinutes = wholeMinutes(Math.min(even, Math.floor(longest)));
  const cycles = Math.max(1, Math.round(exact / cycleMinutes));
  return { ...whole, minutes: cycles * cycleMinutes, cycles, cycleMinutes };
}

export function depthOfRun(minutes: number, { inPerHr }: SprinklerRate): number {
  return (minutes / 60) * inPerHr;
}

/** With no rate to go by, a timer is taken to be set for the week's inch. */
export function depthOfTimerRun(
  { weekdays, dates, minutes }: NonNullable<Zone['timer']>,
  rate: SprinklerRate | null,
): number {
  const runsPerWeek = weekdays.length / (dates ? 2 : 1);
  return rate ? depthOfRun(minutes, rate) : WEEKLY_TARGET_IN / runsPerWeek;
}

export function gallonsOf(inches: number, areaSqFt: number): number {
  return inches * areaSqFt * GAL_PER_SQ_FT_INCH;
}
