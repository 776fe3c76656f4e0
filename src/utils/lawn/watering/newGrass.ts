import type { Day } from '../../../types/records/fields';
import type { Planting, Zone } from '../../../types/records/zone';
import { addDays, daysBetween } from '../../base/dates';

/** Watering tapers from several times a day, to daily, to every other day (UC IPM, UF/IFAS). */
export type NewGrassPace = 'keepMoist' | 'daily' | 'everyOtherDay';

export interface NewGrassStage {
  pace: NewGrassPace;
  /** Its last day. */
  through: Day;
}

/** The slow end of each grass's range. */
const DAYS_TO_SPROUT: Partial<Record<string, number>> = {
  'Perennial ryegrass': 10,
  'Tall fescue': 14,
  'Fine fescue': 14,
  'Kentucky bluegrass': 30,
  Bermuda: 30,
  Bahia: 28,
  Buffalo: 30,
};
const USUAL_DAYS_TO_SPROUT = 21;
const SEEDLING_DAYS = 14;
/** Seed is established after two months, and by then seed or sod has had a few mowings. */
export const YOUNG_DAYS = 60;

/** For each pace, the age in days at which it ends. */
function paceEnds(kind: Planting['kind'], grassType: string | null): [NewGrassPace, number][] {
  const sprouted = DAYS_TO_SPROUT[grassType ?? ''] ?? USUAL_DAYS_TO_SPROUT;
  const [moist, daily, rooted] =
    kind === 'sod' ? [10, 20, 27] : [sprouted, sprouted + SEEDLING_DAYS, YOUNG_DAYS];
  return [
    ['keepMoist', moist],
    ['daily', daily],
    ['everyOtherDay', rooted],
  ];
}

/** Undefined before the planting, and once the grass is established. */
export function newGrassStage(
  { planting, grassType }: Pick<Zone, 'planting' | 'grassType'>,
  date: Day,
): NewGrassStage | undefined {
  if (!planting || date < planting.date) {
    return undefined;
  }
  const age = daysBetween(planting.date, date);
  const stage = paceEnds(planting.kind, grassType).find(([, end]) => age < end);
  return stage && { pace: stage[0], through: addDays(planting.date, stage[1] - 1) };
}
