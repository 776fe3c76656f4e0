import type { MajorNutrient } from '../../../types/nutrients';

/** A number from a field: null when blank, NaN when unreadable. */
export type Given = number | null;

export type Field =
  | 'area'
  | 'analysis'
  | 'density'
  | 'target'
  | 'rate'
  | 'rateUnit'
  | 'amount'
  | 'bag'
  | 'covers'
  | 'carrier'
  | 'tank'
  | 'price'
  | 'slowN'
  | 'cce'
  | 'yearlyMax'
  | 'goal';

/** Why there is no answer. */
export type Blocker = { field: Field } & (
  | { kind: 'missing' | 'unreadable' | 'zero' | 'areaTooLarge' | 'pesticideFromTarget' }
  | { kind: 'unconfirmed' | 'impossibleCce' | 'pastTopDial' }
  | { kind: 'analysisOver100'; totalPct: number }
  | { kind: 'lacksNutrient'; nutrient: MajorNutrient }
  | { kind: 'impossibleDensity'; lbPerGal: number }
  | { kind: 'moreProductThanCarrier'; productGalPer1k: number | null }
);

export interface Blocked {
  kind: 'blocked';
  blocker: Blocker;
}

class Stop {
  constructor(readonly blocker: Blocker) {}
}

/** Ends the calculation that `orBlocked` is running, so that formulas read without detours. */
export function block(blocker: Blocker): never {
  throw new Stop(blocker);
}

export function orBlocked<Answer>(calculate: () => Answer): Answer | Blocked {
  try {
    return calculate();
  } catch (thrown) {
    if (thrown instanceof Stop) {
      return { kind: 'blocked', blocker: thrown.blocker };
    }
    throw thrown;
  }
}

/** A value that the answer can't do without. */
export function need(value: Given, field: Field): number {
  if (value === null) {
    return block({ kind: 'missing', field });
  }
  return value > 0 ? value : block({ kind: value === 0 ? 'zero' : 'unreadable', field });
}

/** A value that may be left blank, but is never ignored once it is typed. */
export function optional(value: Given, field: Field): number | null {
  return value === null ? null : need(value, field);
}

/** The value if it can be used, for code that has no way to report it. */
export function ifGiven(value: Given): number | null {
  return value !== null && value > 0 ? value : null;
}
