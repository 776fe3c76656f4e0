import { NPK, type Nutrients } from '../../../types/nutrients';
import { RINSE_IN_N_LB_PER_1K } from '../calculator/guards';
import { knownWeightLb, slowShareOfN, type Material } from '../calculator/material';
import { LIMIT_LB_PER_1K, LIMITS, towardLimits } from '../limits';
import { knownSlowShare } from '../localRules/conflicts';
import type { Rule } from '../localRules/table';

/** What one feed may not pass, per 1,000 sq ft. */
export interface Cap {
  most: number;
  /** What one lb or gal of a product, which holds those nutrients, counts toward it. */
  countOf(material: Material, nutrients: Nutrients): number;
}

const LIMIT_CAPS = LIMITS.map((limit): Cap => ({
  most: LIMIT_LB_PER_1K[limit],
  countOf: (material, nutrients) => towardLimits({ material, per1k: 1, nutrients })[limit],
}));

/** Past this, the calculator asks the user to check the figures. */
const WEIGHT_CAP: Cap = { most: 50, countOf: material => knownWeightLb(material, 1) };

/** A planned spray is light enough to stay on the leaf with no rinsing. */
const LEAF_CAPS = NPK.map((nutrient): Cap => ({
  most: RINSE_IN_N_LB_PER_1K,
  countOf: ({ form }, nutrients) => (form === 'granular' ? 0 : nutrients[nutrient]),
}));

function localCap(rule: Rule): Cap | [] {
  switch (rule.kind) {
    case 'nitrogenCap':
      // A winter cap falls outside every feeding period.
      return rule.during ? [] : { most: rule.lbPer1k, countOf: (_, { n }) => n };
    case 'quickNitrogenCap':
      return { most: rule.lbPer1k, countOf: (material, { n }) => n * (1 - slowShareOfN(material)) };
    case 'slowShare': {
      const lacking = (material: Material): number =>
        rule.leastShare - (knownSlowShare(material) ?? rule.leastShare);
      return { most: 0, countOf: (material, { n }) => n * lacking(material) };
    }
    default:
      return [];
  }
}

export function capsFor(rules: readonly Rule[], carrierGalPer1k: number): Cap[] {
  const halfWater: Cap = {
    most: carrierGalPer1k / 2,
    countOf: ({ form, dry }) => (form === 'liquid' && !dry ? 1 : 0),
  };
  return [...LIMIT_CAPS, ...LEAF_CAPS, WEIGHT_CAP, halfWater, ...rules.flatMap(localCap)];
}
