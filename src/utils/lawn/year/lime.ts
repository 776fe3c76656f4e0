import { NPK } from '../../../types/nutrients';
import { addDays } from '../../base/dates';
import { LIGHTEST_SPREAD_LB_PER_1K } from '../calculator/guards';
import { wholeNeeded } from '../../base/numbers';
import { LIMIT_LB_PER_1K } from '../limits';
import type { Row } from '../mix/rows';
import { periodsFrom, type Period } from './calendar';
import type { Feed } from './feeds';
import { limeOf, type Fed } from './history';

/** Lime over the limit waits six months (NC State). */
const DAYS_BETWEEN_DOSES = 180;
const NO_NUTRIENTS = { n: 0, p: 0, k: 0 };

/** A lime that also feeds is planned as a fertilizer, so that its nutrients keep to the limits. */
export function isLime({ material: { ccePct, dry, pesticide, analysis } }: Row): boolean {
  return Boolean(ccePct) && dry && !pesticide && !NPK.some(nutrient => analysis[nutrient]);
}

/** Equal doses within the limit, for as many of them as the periods hold. */
export function planLime(
  row: Row,
  goalLbPer1k: number,
  periods: readonly Period[],
  fed: readonly Fed[],
): Feed[] {
  const last = fed.filter(({ lime }) => lime > 0).at(-1);
  const [period] = last ? periodsFrom(periods, addDays(last.date, DAYS_BETWEEN_DOSES)) : periods;
  const strength = row.material.ccePct! / 100;
  const leftLbPer1k = (goalLbPer1k - limeOf(fed)) / strength;
  if (!period || leftLbPer1k < LIGHTEST_SPREAD_LB_PER_1K) {
    return [];
  }
  const per1k = leftLbPer1k / wholeNeeded(leftLbPer1k / LIMIT_LB_PER_1K.lime);
  const dose = {
    date: period.first,
    portions: [{ row, per1k, nutrients: NO_NUTRIENTS }],
    nutrients: NO_NUTRIENTS,
    lime: per1k * strength,
  };
  return [dose, ...planLime(row, goalLbPer1k, periods, [...fed, dose])];
}
