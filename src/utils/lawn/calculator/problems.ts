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
  | 'tank';

/** Why there is no answer. */
export type Blocker = { field: Field } & (
  | { kind: 'missing' | 'unreadable' | 'zero' | 'areaTooLarge' | 'pesticideFromTarget' }
  | { kind: 'analysisOver100'; totalPct: number }
  | { kind: 'lacksNutrient'; nutrient: MajorNutrient }
  | { kind: 'impossibleDensity'; lbPerGal: number }
  | { kind: 'moreProductThanCarrier'; productGalPer1k: number | null }
);

/** What the user should know before acting on an answer. */
export type Warning =
  | { kind: 'nitrogenOverLimit'; lbPer1k: number; mostProduct: number | null }
  | { kind: 'nitrogenUnchecked'; needs: 'analysis' | 'density' }
  | { kind: 'rinseIn' }
  | { kind: 'aboveLabelRate'; per1k: number; labelPer1k: number }
  | { kind: 'labelRateUnknown' }
  | { kind: 'oddDensity'; lbPerGal: number }
  | { kind: 'oddArea'; sqFt: number; large: boolean }
  | { kind: 'slowOverN' }
  | { kind: 'wontDissolve'; lbPerGal: number; limitLbPerGal: number }
  | { kind: 'tooLightToSpread'; pesticide: boolean };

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

/** A value that only adds detail. Its own field reports it if it is unreadable. */
export function ifGiven(value: Given): number | null {
  return value !== null && value > 0 ? value : null;
}
