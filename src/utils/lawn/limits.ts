import { keyed } from '../../types/keyed';
import type { Nutrients } from '../../types/nutrients';
import { exceeds, sum } from '../base/numbers';
import { hasElementalSulfur, knownWeightLb, type Material } from './calculator/material';

/** The most for one application. docs/formulas.md gives each one's source. */
export const LIMIT_LB_PER_1K = {
  n: 1,
  p: 1.5,
  k: 1.5,
  lime: 50,
  elementalSulfur: 5,
  sprayedIron: 0.1,
};
export type Limit = keyof typeof LIMIT_LB_PER_1K;
export const LIMITS = Object.keys(LIMIT_LB_PER_1K) as Limit[];

/** One product as it goes on 1,000 sq ft. */
export interface Dose {
  material: Material;
  /** lb of a dry product, or gal of a liquid. */
  per1k: number;
  /** Null where they are unknown, as for a liquid with no density. */
  nutrients: Nutrients | null;
}

export interface LimitPassed {
  limit: Limit;
  lbPer1k: number;
}

/** What a dose counts toward each limit. Each figure is in proportion to the dose. */
export function towardLimits({ material, per1k, nutrients }: Dose): Record<Limit, number> {
  const { n = 0, p = 0, k = 0, fe = 0, s = 0 } = nutrients ?? {};
  return {
    n,
    p,
    k,
    lime: material.ccePct ? knownWeightLb(material, per1k) : 0,
    elementalSulfur: hasElementalSulfur(material) ? s : 0,
    sprayedIron: material.form === 'granular' ? 0 : fe,
  };
}

export function totalTowardLimits(doses: readonly Dose[]): Record<Limit, number> {
  const each = doses.map(towardLimits);
  return keyed(LIMITS, limit => sum(each.map(counted => counted[limit])));
}

/** The limits that these doses pass together. Exactly at a limit is not past it. */
export function limitsPassed(doses: readonly Dose[]): LimitPassed[] {
  const total = totalTowardLimits(doses);
  return LIMITS.filter(limit => exceeds(total[limit], LIMIT_LB_PER_1K[limit])).map(limit => ({
    limit,
    lbPer1k: total[limit],
  }));
}
