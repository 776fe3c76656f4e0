import type { MixDraft, RowDraft } from '../../types/calculatorDraft';
import type { Given } from '../lawn/calculator/problems';
import type { Row } from '../lawn/mix/rows';
import { solveMix, type Goal, type Solution } from '../lawn/mix/solve';
import { storedOf } from '../units/entries';
import { materialOf, nameOf, rateOf } from '../product/readProduct';

export interface Mix {
  /** At the solver's rates while it is on. */
  rows: Row[];
  solution: Solution | null;
  /** Why the solver, though on, has nothing to work with. */
  goalProblem: 'missing' | 'unreadable' | null;
}

const readRow = (draft: RowDraft): Row => ({
  id: draft.id,
  name: nameOf(draft),
  material: materialOf(draft),
  rate: rateOf(draft),
  locked: draft.locked,
  formulation: draft.formulation,
  ingredients: draft.ingredients,
});

/** Two rows with one name would be mixed up at the sprayer. */
function namedApart(rows: Row[]): Row[] {
  return rows.map((row, index) => {
    if (row.name === '') {
      return { ...row, name: `Product ${index + 1}` };
    }
    const twinned = rows.some(other => other !== row && other.name === row.name);
    return twinned ? { ...row, name: `${row.name} (row ${index + 1})` } : row;
  });
}

export function goalOf({ goal }: MixDraft): Goal {
  return { n: storedOf(goal.n), p: storedOf(goal.p), k: storedOf(goal.k) };
}

export function readMix(draft: MixDraft, carrierGalPer1k: Given): Mix {
  const typed = namedApart(draft.rows.map(row => readRow(row)));
  const goal = goalOf(draft);
  const goals = Object.values(goal);
  const problem = goals.some(Number.isNaN) ? 'unreadable' : goals.some(Boolean) ? null : 'missing';
  const solution = draft.solving && !problem ? solveMix(typed, goal, carrierGalPer1k) : null;
  return { rows: solution?.rows ?? typed, solution, goalProblem: draft.solving ? problem : null };
}
