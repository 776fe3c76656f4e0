import { sum } from '../../base/numbers';
import type { Row } from '../mix/rows';
import { feedsThatFit } from './calendar';
import { isFeed } from './history';
import { planYear, type Goal, type YearPlan, type YearQuestion } from './planYear';

export type Gap = { goal: Goal; lbPer1k: number } & (
  { why: 'products'; builtIn: Row; closesIt: boolean } | { why: 'noDates' | 'tooLittle' }
);

/** Less than this short of a goal is within what a spreader or a soil test can tell apart. */
const CLOSE_ENOUGH_LB_PER_1K: Record<Goal, number> = { n: 0.1, p: 0.1, k: 0.1, lime: 2 };
/** The N in the lightest even spread of a common bag. */
const LIGHTEST_N_LB_PER_1K = 0.35;

/** The ids of the built-in products to try, the plainest first. */
const BUILT_INS: Record<Goal, readonly string[]> = {
  n: ['urea', 'scu', 'ams'],
  p: ['tsp', 'boneMeal'],
  k: ['sop'],
  lime: ['lime'],
};

function shortOf(goal: Goal, plan: YearPlan): number {
  const short = plan.goal[goal] - plan.total[goal];
  return short > CLOSE_ENOUGH_LB_PER_1K[goal] ? short : 0;
}

function isTooLittle(goal: Goal, lbPer1k: number, plan: YearPlan): boolean {
  const dates = sum(plan.openPeriods.map(feedsThatFit));
  // Phosphate and potash can join a feed that is already planned. More nitrogen needs a date of its own.
  return goal === 'n'
    ? lbPer1k < LIGHTEST_N_LB_PER_1K && plan.feeds.filter(isFeed).length < dates
    : goal !== 'lime' && dates > 0;
}

/** What a plan falls short of. A built-in is offered only after planning with it has shown that it helps. */
export function gapsIn(
  plan: YearPlan,
  question: YearQuestion,
  builtInRow: (id: string) => Row,
): Gap[] {
  const gapOf = (goal: Goal): Gap | [] => {
    const lbPer1k = shortOf(goal, plan);
    if (lbPer1k === 0) {
      return [];
    }
    let gap: Gap = {
      goal,
      lbPer1k,
      why: isTooLittle(goal, lbPer1k, plan) ? 'tooLittle' : 'noDates',
    };
    let left = lbPer1k;
    for (const id of BUILT_INS[goal]) {
      if (left === 0) {
        break;
      }
      const builtIn = builtInRow(id);
      const withIt = shortOf(goal, planYear({ ...question, rows: [...question.rows, builtIn] }));
      if (left - withIt > CLOSE_ENOUGH_LB_PER_1K[goal]) {
        gap = { goal, lbPer1k, why: 'products', builtIn, closesIt: withIt === 0 };
        left = withIt;
      }
    }
    return gap;
  };
  return (Object.keys(BUILT_INS) as Goal[]).flatMap(gapOf);
}
