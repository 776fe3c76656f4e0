import type { MixDraft } from '../../../types/calculatorDraft';
import type { Blocker, Given } from '../../lawn/calculator/problems';
import type { Row } from '../../lawn/mix/rows';
import { solvableIds, solveMix, type Goal, type Solution } from '../../lawn/mix/solve';
import { goalOf, isPlanningYear, readRows } from './readRows';

export interface Mix {
  /** At the solver's rates while it is finding those of one feed. */
  rows: Row[];
  goal: Goal;
  /** The rows whose rates the solver sets, for one feed or for a year. */
  solvedIds: string[];
  solution: Solution | null;
  /** Why the solver, though on, has nothing to work with. */
  goalBlocker: Blocker | null;
}

function goalBlockerOf(draft: MixDraft, goal: Goal): Blocker | null {
  const figures = Object.values(goal);
  if (figures.some(Number.isNaN)) {
    return { kind: 'unreadable', field: 'goal' };
  }
  // A year with no goal starts from what the grass usually needs.
  return figures.some(Boolean) || isPlanningYear(draft) ? null : { kind: 'missing', field: 'goal' };
}

export function readMix(draft: MixDraft, carrierGalPer1k: Given): Mix {
  const rows = readRows(draft);
  const goal = goalOf(draft);
  const goalBlocker = draft.solving ? goalBlockerOf(draft, goal) : null;
  const solution =
    draft.solving && !goalBlocker && !isPlanningYear(draft)
      ? solveMix(rows, goal, carrierGalPer1k)
      : null;
  const solvedIds = draft.solving ? solvableIds(rows, goal) : [];
  return { rows: solution?.rows ?? rows, goal, solvedIds, solution, goalBlocker };
}
