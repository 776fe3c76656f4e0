import type { MixDraft, RowDraft } from '../../../types/calculatorDraft';
import type { Ground } from '../../lawn/calculator/dose';
import type { Row } from '../../lawn/mix/rows';
import { solveMix, type Goal, type Solution } from '../../lawn/mix/solve';
import { totalsOf, type Totals } from '../../lawn/mix/totals';
import { entryOf, storedOf, unitOf } from '../../units/entries';
import { hasUnitIn, rateUnits, strengthUnits, usualRateUnit } from './fieldUnits';
import { materialOf, nameOf, rateOf } from './readProduct';

export interface Mix {
  /** At the solver's rates while it is on. */
  rows: Row[];
  totals: Totals;
  solution: Solution | null;
  /** Why the solver, though on, has nothing to work with. */
  goalProblem: 'missing' | 'unreadable' | null;
}

function readRows(drafts: readonly RowDraft[]): Row[] {
  const names = drafts.map(nameOf);
  return drafts.map((draft, index) => {
    const name = names[index]!;
    const twinned = names.some((other, at) => at !== index && other === name);
    return {
      id: draft.id,
      // Two rows with one name would be mixed up at the sprayer.
      name: name === '' ? `Product ${index + 1}` : twinned ? `${name} (row ${index + 1})` : name,
      material: materialOf(draft),
      rate: rateOf(draft),
      locked: draft.locked,
      formulation: draft.formulation,
      ingredients: draft.ingredients,
    };
  });
}

export function goalOf({ goal }: MixDraft): Goal {
  return { n: storedOf(goal.n), p: storedOf(goal.p), k: storedOf(goal.k) };
}

export function readMix(draft: MixDraft, ground: Ground): Mix {
  const typed = readRows(draft.rows);
  const goal = goalOf(draft);
  const goals = Object.values(goal);
  const problem = goals.some(Number.isNaN) ? 'unreadable' : goals.some(Boolean) ? null : 'missing';
  const solution = draft.solving && !problem ? solveMix(typed, goal, ground.carrierGalPer1k) : null;
  const rows = solution?.rows ?? typed;
  return {
    rows,
    totals: totalsOf(rows, ground),
    solution,
    goalProblem: draft.solving ? problem : null,
  };
}

/** Writes worked-out rates into the rows' fields, each in its own unit where that can hold it. */
export function withRates(drafts: readonly RowDraft[], rows: readonly Row[]): RowDraft[] {
  return drafts.map(draft => {
    const rate = rows.find(row => row.id === draft.id)?.rate;
    const typed = rateOf(draft);
    if (!rate || (Object.is(rate.value, typed.value) && rate.per === typed.per)) {
      return draft;
    }
    const perSpray = hasUnitIn(draft.rate, strengthUnits(draft));
    const fits = hasUnitIn(draft.rate, rateUnits(draft)) && perSpray === (rate.per === 'spray');
    const entry = entryOf(rate.value, fits ? unitOf(draft.rate) : usualRateUnit(draft));
    return { ...draft, rate: fits ? { ...entry, system: draft.rate.system } : entry };
  });
}
