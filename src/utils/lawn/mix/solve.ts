import { solve, type Constraint } from 'yalps';
import { keyed } from '../../../types/keyed';
import { TARGETS, type Nutrients, type Target } from '../../../types/nutrients';
import { exceeds, sum } from '../../base/numbers';
import { pricePerUnit } from '../calculator/buying';
import { knownWeightLb } from '../calculator/material';
import { orBlocked, type Given } from '../calculator/problems';
import {
  LIMIT_LB_PER_1K,
  LIMITS,
  totalTowardLimits,
  towardLimits,
  type Dose,
  type Limit,
} from '../limits';
import { hasNpk } from '../nutrients';
import { doseRow, isFixed, nutrientsPerUnit, type DosedRow, type Row } from './rows';

/** lb per 1,000 sq ft. A blank asks for nothing, and allows up to the limit. */
export type Goal = Record<Target, number | null>;

export interface Solution {
  /** Every row, with a rate found for those that the solver may change. */
  rows: Row[];
  solvedIds: string[];
  chosenBy: 'cost' | 'weight';
  short: { target: Target; lbPer1k: number }[];
  /** Goals that the fixed rows pass by themselves. */
  passedByFixed: { target: Target; rows: DosedRow[] }[];
  /** Potash passes its goal only where another goal can't be met without it. */
  spareKLbPer1k: number;
}

/** One lb or gal of a row that the solver may change. */
interface Candidate extends Dose {
  row: Row;
  nutrients: Nutrients;
  price: number | null;
}

/** Smaller gaps than this are the solver's own rounding. */
const NOISE_LB_PER_1K = 1e-6;

/** A soil test counts lime as pure calcium carbonate. */
function towardGoal({ material, per1k, nutrients }: Dose, target: Target): number {
  return target === 'lime'
    ? (knownWeightLb(material, per1k) * (material.ccePct ?? 0)) / 100
    : (nutrients?.[target] ?? 0);
}

export function isGoalPastLimit(goal: Goal): boolean {
  return TARGETS.some(target => exceeds(goal[target] ?? 0, LIMIT_LB_PER_1K[target]));
}

/** A limit is passed only for a goal that passes it. N and P₂O₅ never pass their goals. */
function ceilingsOf(goal: Goal): Record<Limit, number> {
  return {
    ...LIMIT_LB_PER_1K,
    n: goal.n ?? LIMIT_LB_PER_1K.n,
    p: goal.p ?? LIMIT_LB_PER_1K.p,
    k: Math.max(goal.k ?? 0, LIMIT_LB_PER_1K.k),
    lime: exceeds(goal.lime ?? 0, LIMIT_LB_PER_1K.lime) ? Infinity : LIMIT_LB_PER_1K.lime,
  };
}

function candidatesOf(rows: readonly Row[], goal: Goal): Candidate[] {
  return rows
    .filter(row => !isFixed(row))
    .flatMap(row => {
      const { material } = row;
      const nutrients = orBlocked(() => nutrientsPerUnit(row));
      // Sulfur or a surfactant meets no goal, and keeps its own rate.
      return 'kind' in nutrients || !(hasNpk(nutrients) || (goal.lime && material.ccePct))
        ? []
        : { row, material, per1k: 1, nutrients, price: pricePerUnit(material) };
    });
}

export function solvableIds(rows: readonly Row[], goal: Goal): string[] {
  return candidatesOf(rows, goal).map(({ row }) => row.id);
}

interface Problem {
  goal: Goal;
  /** What the fixed rows already bring toward each goal. */
  fixed: Record<Target, number>;
  /** What they leave under each ceiling. */
  room: Record<Limit, number>;
  priced: boolean;
}

/** Least summed relative shortfall first, then least potash past its goal, then least money or weight. */
function bestRates(candidates: Candidate[], { goal, fixed, room, priced }: Problem): number[] {
  const constraints: Record<string, Constraint> = {};
  const variables: Record<string, Record<string, number>> = {};
  for (const limit of LIMITS.filter(capped => room[capped] < Infinity)) {
    constraints[limit] = { max: room[limit] };
  }
  for (const target of TARGETS.filter(wanted => goal[wanted])) {
    constraints[`${target}Goal`] = { min: goal[target]! - fixed[target] };
    variables[`${target}Short`] = { [`${target}Goal`]: goal[target]!, shortfall: 1 };
  }
  if (goal.k !== null) {
    constraints.wantedK = { max: Math.max(0, goal.k - fixed.k) };
    variables.kOver = { wantedK: -1, spareK: 1 };
  }
  candidates.forEach((candidate, index) => {
    const counted = towardLimits(candidate);
    const lb = knownWeightLb(candidate.material, 1);
    if (!LIMITS.some(limit => room[limit] === 0 && counted[limit] > 0)) {
      variables[index] = {
        ...counted,
        ...Object.fromEntries(
          TARGETS.map(target => [`${target}Goal`, towardGoal(candidate, target)]),
        ),
        wantedK: counted.k,
        // A trace of the weight settles ties, such as between two free bags.
        spend: priced ? candidate.price! + lb * 1e-7 : lb,
      };
    }
  });

  let found = new Map<string, number>();
  for (const objective of ['shortfall', 'spareK', 'spend']) {
    const best = solve(
      { direction: 'minimize', objective, constraints, variables },
      { precision: 1e-11 },
    );
    if (best.status === 'optimal') {
      constraints[objective] = { max: best.result + 1e-10 };
      found = new Map(best.variables);
    }
  }
  const rates = candidates
    .map((_, index) => found.get(String(index)) ?? 0)
    .map(rate => (rate > NOISE_LB_PER_1K ? rate : 0));
  // The solver rounds, and a ceiling is never passed, even by that much.
  const used = (limit: Limit): number =>
    sum(rates.map((rate, index) => rate && rate * variables[index]![limit]!));
  const trim = Math.min(
    1,
    ...LIMITS.map(limit => (used(limit) > 0 ? room[limit] / used(limit) : 1)),
  );
  return rates.map(rate => rate * trim);
}

export function solveMix(rows: readonly Row[], goal: Goal, carrierGalPer1k: Given): Solution {
  const candidates = candidatesOf(rows, goal);
  const solvedIds = candidates.map(({ row }) => row.id);
  const fixedRows = rows
    .filter(row => !solvedIds.includes(row.id))
    .map(row => doseRow(row, carrierGalPer1k))
    .filter(row => row.kind === 'dosed');
  const fixed = keyed(TARGETS, target => sum(fixedRows.map(row => towardGoal(row, target))));
  const [ceilings, taken] = [ceilingsOf(goal), totalTowardLimits(fixedRows)];
  const room = keyed(LIMITS, limit => Math.max(0, ceilings[limit] - taken[limit]));
  const priced = candidates.length > 0 && candidates.every(({ price }) => price !== null);

  const rates = bestRates(candidates, { goal, fixed, room, priced });
  const gap = keyed(TARGETS, target => {
    const added = sum(
      candidates.map((candidate, index) => towardGoal(candidate, target) * rates[index]!),
    );
    return (goal[target] ?? NaN) - fixed[target] - added;
  });
  return {
    rows: rows.map(row => {
      const value = rates[solvedIds.indexOf(row.id)];
      return value === undefined ? row : { ...row, rate: { by: 'rate', per: 'area', value } };
    }),
    solvedIds,
    chosenBy: priced ? 'cost' : 'weight',
    short: TARGETS.filter(target => gap[target] > NOISE_LB_PER_1K).map(target => ({
      target,
      lbPer1k: gap[target],
    })),
    passedByFixed: TARGETS.filter(target => exceeds(fixed[target], goal[target] ?? Infinity)).map(
      target => ({
        target,
        rows: fixedRows.filter(row => towardGoal(row, target) > 0),
      }),
    ),
    spareKLbPer1k: gap.k < -NOISE_LB_PER_1K ? -gap.k : 0,
  };
}
