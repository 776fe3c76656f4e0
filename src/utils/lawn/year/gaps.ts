import { TARGETS, type Target } from '../../../types/nutrients';
import { sum } from '../../base/numbers';
import type { Row } from '../mix/rows';
import { feedsThatFit } from './calendar';
import { isFeed } from './history';
import { planYear, type YearPlan, type YearQuestion } from './planYear';

export type Gap = { target: Target; lbPer1k: number } & (
  { why: 'products'; builtIn: Row; closesIt: boolean } | { why: 'noDates' | 'tooLittle' }
);

/** Less than this short of a goal is within what a spreader or a soil test can tell apart. */
const CLOSE_ENOUGH_LB_PER_1K: Record<Target, number> = { n: 0.1, p: 0.1, k: 0.1, lime: 2 };
/** The N in the lightest even spread of a common bag. */
const LIGHTEST_N_LB_PER_1K = 0.35;
/** The K₂O in that of sulfate of potash. Triple superphosphate's P₂O₅ is about the same. */
const LIGHTEST_PK_LB_PER_1K = 0.75;

/** The ids of the built-in products to try, the plainest first. */
const BUILT_INS: Record<Target, readonly string[]> = {
  n: ['urea', 'scu', 'ams'],
  p: ['tsp', 'boneMeal'],
  k: ['sop'],
  lime: ['lime'],
};

function shortOf(target: Target, plan: YearPlan): number {
  const short = plan.goal[target] - plan.total[target];
  return short > CLOSE_ENOUGH_LB_PER_1K[target] ? short : 0;
}

function isTooLittle(target: Target, lbPer1k: number, plan: YearPlan): boolean {
  const dates = sum(plan.openPeriods.map(feedsThatFit));
  // Phosphate and potash can join a feed that is already planned. More nitrogen needs a date of its own.
  return target === 'n'
    ? lbPer1k < LIGHTEST_N_LB_PER_1K && plan.feeds.filter(isFeed).length < dates
    : target !== 'lime' && lbPer1k < LIGHTEST_PK_LB_PER_1K && dates > 0;
}

/** What a plan falls short of. A built-in is offered only after planning with it has shown that it helps. */
export function gapsIn(
  plan: YearPlan,
  question: YearQuestion,
  builtInRow: (id: string) => Row,
): Gap[] {
  const gapOf = (target: Target): Gap | [] => {
    const lbPer1k = shortOf(target, plan);
    if (lbPer1k === 0) {
      return [];
    }
    let gap: Gap = {
      target,
      lbPer1k,
      why: isTooLittle(target, lbPer1k, plan) ? 'tooLittle' : 'noDates',
    };
    let left = lbPer1k;
    // A goal that is in doubt needs checking, and not another product.
    for (const id of doubtfulGoals(plan).includes(target) ? [] : BUILT_INS[target]) {
      if (left === 0) {
        break;
      }
      const builtIn = builtInRow(id);
      const withIt = shortOf(target, planYear({ ...question, rows: [...question.rows, builtIn] }));
      if (left - withIt > CLOSE_ENOUGH_LB_PER_1K[target]) {
        gap = { target, lbPer1k, why: 'products', builtIn, closesIt: withIt === 0 };
        left = withIt;
      }
    }
    return gap;
  };
  return TARGETS.flatMap(gapOf);
}

/** More than any soil test asks of a lawn in a year. It was probably given per acre. */
const DOUBTFUL_LB_PER_1K: Record<Target, number> = { n: 8, p: 6, k: 8, lime: 300 };

export function doubtfulGoals({ goal }: YearPlan): Target[] {
  return TARGETS.filter(target => goal[target] > DOUBTFUL_LB_PER_1K[target]);
}
