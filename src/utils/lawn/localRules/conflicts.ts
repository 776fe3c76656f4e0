import type { Day } from '../../../types/records/fields';
import { slowShareOfN, type Material } from '../calculator/material';
import { exceeds, sum } from '../../base/numbers';
import { isWithin } from './closures';
import type { LocalRule } from './regions';
import type { Regulated, Rule } from './table';

/** One product of an application, and the lb per 1,000 sq ft that it delivers. */
export interface Applied {
  material: Material;
  nutrients: Record<Regulated, number>;
}

/**
 * The share of a product's N that is slow-release, or null where the user left that blank. A plain
 * salt such as urea is known to have none.
 */
export function knownSlowShare(material: Material): number | null {
  const known = material.slowNPct !== null || material.solubilityLbPerGal !== null;
  return known ? slowShareOfN(material) : null;
}

function runsInto(rule: Rule, applied: readonly Applied[], day: Day): boolean {
  const nitrogen = (shareOf: (material: Material) => number): number =>
    sum(applied.map(({ material, nutrients }) => nutrients.n * shareOf(material)));
  const allN = nitrogen(() => 1);
  switch (rule.kind) {
    case 'closed':
    case 'oftenClosed':
      return (
        isWithin(day, rule) &&
        applied.some(({ nutrients }) => rule.bars.some(barred => nutrients[barred] > 0))
      );
    case 'nitrogenCap':
      return (!rule.during || isWithin(day, rule.during)) && exceeds(allN, rule.lbPer1k);
    case 'quickNitrogenCap':
      return exceeds(allN - nitrogen(slowShareOfN), rule.lbPer1k);
    case 'slowShare': {
      // Lawn fertilizers sold in such a state meet its share, so a blank is taken to.
      const slowN = nitrogen(material => knownSlowShare(material) ?? rule.leastShare);
      return exceeds(allN * rule.leastShare, slowN);
    }
    case 'phosphorus':
      return applied.some(
        ({ material, nutrients }) => nutrients.p > 0 && (material.analysis.p ?? 0) > rule.abovePct,
      );
  }
}

/** The rules that an application runs into on that day. Of two of a kind, the first speaks for both. */
export function conflictsOf(
  applied: readonly Applied[],
  rules: readonly LocalRule[],
  day: Day,
): LocalRule[] {
  return firstOfEachKind(rules.filter(rule => runsInto(rule, applied, day)));
}

function firstOfEachKind(rules: readonly LocalRule[]): LocalRule[] {
  return rules.filter(rule => rule === rules.find(({ kind }) => kind === rule.kind));
}
