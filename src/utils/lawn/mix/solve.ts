import { solve, type Constraint } from 'yalps';
import { NPK, type MajorNutrient } from '../../../types/nutrients';
import { exceeds, sum } from '../../base/numbers';
import { pricePerUnit } from '../calculator/buying';
import { lbPerUnit } from '../calculator/material';
import { orBlocked, type Given } from '../calculator/problems';
import { hasNutrients, mapNpk, N_LIMIT_LB_PER_1K, type Npk } from '../nutrients';
import { doseRow, isFixed, nutrientsPerUnit, type DosedRow, type Row } from './rows';
import { nutrientsOf } from './totals';

/** lb per 1,000 sq ft. A blank N means "at most the limit"; another blank means "don't care". */
export type Goal = Record<MajorNutrient, number | null>;

export interface Solution {
  /** Every row, with a rate found for those that the solver may change. */
  rows: Row[];
  solvedIds: string[];
  chosenBy: 'cost' | 'weight';
  short: { nutrient: MajorNutrient; lbPer1k: number }[];
  /** Goals that the fixed rows pass by themselves. */
  passedByFixed: { nutrient: MajorNutrient; rows: DosedRow[] }[];
  /** Potash may pass its goal where the products bring it along. */
  spareKLbPer1k: number;
}

interface Candidate {
  row: Row;
  /** In one lb or gal. */
  nutrients: Npk;
  lb: number;
  price: number | null;
}

/** Smaller gaps than this are the solver's own rounding. */
const NOISE_LB_PER_1K = 1e-6;
const CAPPED = ['n', 'p'] as const;

function candidatesOf(rows: readonly Row[]): Candidate[] {
  return rows.flatMap(row => {
    const nutrients = isFixed(row) ? null : orBlocked(() => nutrientsPerUnit(row));
    // Iron or a surfactant has nothing to solve for, and keeps its own rate.
    return nutrients && !('kind' in nutrients) && hasNutrients(nutrients)
      ? { row, nutrients, lb: lbPerUnit(row.material), price: pricePerUnit(row.material) }
      : [];
  });
}

/** Least summed relative shortfall first; among the mixes that reach it, the lowest `spend`. */
function bestRates(
  candidates: Candidate[],
  goal: Goal,
  fixed: Npk,
  room: Npk,
  spendOf: (candidate: Candidate) => number,
): number[] {
  const wanted = NPK.filter(nutrient => goal[nutrient]);
  const constraints: Record<string, Constraint> = {};
  const variables: Record<string, Record<string, number>> = {};
  for (const nutrient of CAPPED.filter(capped => room[capped] < Infinity)) {
    constraints[`${nutrient}Cap`] = { max: room[nutrient] };
  }
  for (const nutrient of wanted) {
    constraints[nutrient] = { min: goal[nutrient]! - fixed[nutrient] };
    variables[`${nutrient}Short`] = { [nutrient]: goal[nutrient]!, shortfall: 1 };
  }
  candidates.forEach((candidate, index) => {
    const { n, p, k } = candidate.nutrients;
    if (!CAPPED.some(capped => room[capped] === 0 && candidate.nutrients[capped] > 0)) {
      variables[index] = { n, p, k, nCap: n, pCap: p, spend: spendOf(candidate) };
    }
  });
  const model = { direction: 'minimize', constraints, variables } as const;
  const options = { precision: 1e-11 };
  const closest = solve({ ...model, objective: 'shortfall' }, options);
  constraints.shortfall = { max: closest.result + 1e-10 };
  const best = solve({ ...model, objective: 'spend' }, options);
  const found = new Map((best.status === 'optimal' ? best : closest).variables);
  return candidates
    .map((_, index) => found.get(String(index)) ?? 0)
    .map(rate => (rate > NOISE_LB_PER_1K ? rate : 0));
}

export function solveMix(rows: readonly Row[], goal: Goal, carrierGalPer1k: Given): Solution {
  const candidates = candidatesOf(rows);
  const solvedIds = candidates.map(({ row }) => row.id);
  const fixedRows = rows
    .filter(row => !solvedIds.includes(row.id))
    .map(row => doseRow(row, carrierGalPer1k))
    .filter(row => row.kind === 'dosed');
  const fixed = nutrientsOf(fixedRows);
  const most: Npk = {
    n: goal.n ?? N_LIMIT_LB_PER_1K,
    p: goal.p ?? Infinity,
    k: goal.k ?? Infinity,
  };
  const room = mapNpk(nutrient => Math.max(0, most[nutrient] - fixed[nutrient]));
  const priced = candidates.length > 0 && candidates.every(({ price }) => price !== null);

  // A trace of the weight settles ties, such as between two free bags.
  const rates = bestRates(candidates, goal, fixed, room, ({ price, lb }) =>
    priced ? price! + lb * 1e-7 : lb,
  );
  const added = mapNpk(nutrient =>
    sum(candidates.map(({ nutrients }, index) => nutrients[nutrient] * rates[index]!)),
  );
  // The solver rounds, and a cap is never passed, even by that much.
  const trim = Math.min(
    1,
    ...CAPPED.map(capped => (added[capped] > 0 ? room[capped] / added[capped] : 1)),
  );
  const gap = mapNpk(
    nutrient => (goal[nutrient] ?? NaN) - fixed[nutrient] - added[nutrient] * trim,
  );

  return {
    rows: rows.map(row => {
      const rate = rates[solvedIds.indexOf(row.id)];
      return rate === undefined
        ? row
        : { ...row, rate: { by: 'rate', per: 'area', value: rate * trim } };
    }),
    solvedIds,
    chosenBy: priced ? 'cost' : 'weight',
    short: NPK.filter(nutrient => gap[nutrient] > NOISE_LB_PER_1K).map(nutrient => ({
      nutrient,
      lbPer1k: gap[nutrient],
    })),
    passedByFixed: NPK.filter(nutrient => exceeds(fixed[nutrient], most[nutrient])).map(
      nutrient => ({
        nutrient,
        rows: fixedRows.filter(row => row.nutrients[nutrient] > 0),
      }),
    ),
    spareKLbPer1k: gap.k < -NOISE_LB_PER_1K ? -gap.k : 0,
  };
}
