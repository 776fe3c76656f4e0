import type { Soil } from '../../../types/records/zone';
import { wholeNeeded } from '../../base/numbers';

/** Intake is NMSU's. Surface storage is common practice, with no source that we could check. */
const SOILS: Record<Soil, { intakeInPerHr: number; storageIn: number }> = {
  clay: { intakeInPerHr: 0.08, storageIn: 0.15 },
  loam: { intakeInPerHr: 0.41, storageIn: 0.3 },
  sandyLoam: { intakeInPerHr: 1.06, storageIn: 0.3 },
  sand: { intakeInPerHr: 3.8, storageIn: 0.4 },
};

export interface RunTime {
  minutes: number;
  /** More than one where the soil can't take the sprinkler's rate for the whole run. */
  cycles: number;
  cycleMinutes: number;
}

export function runTime(inches: number, rateInPerHr: number, soil?: Soil): RunTime {
  const exact = (inches / rateInPerHr) * 60;
  const minutes = Math.max(1, Math.round(exact));
  const { intakeInPerHr = Infinity, storageIn = 0 } = soil ? SOILS[soil] : {};
  const excess = rateInPerHr - intakeInPerHr;
  const cycles = excess > 0 ? Math.max(1, wholeNeeded(exact / ((60 * storageIn) / excess))) : 1;
  return { minutes, cycles, cycleMinutes: Math.max(1, Math.round(exact / cycles)) };
}

export function depthOfRun(minutes: number, rateInPerHr: number): number {
  return (minutes / 60) * rateInPerHr;
}
