import { keyed } from '../../../types/keyed';
import { NUTRIENTS, type Nutrient, type Nutrients } from '../../../types/nutrients';
import {
  DELIVERED_FIELDS,
  deliveredField,
  type Delivered,
} from '../../../types/records/application';
import type { ProductLabel } from '../../../types/records/product';
import { sum } from '../../base/numbers';
import { isPossibleDensity } from '../calculator/material';
import { isDry } from '../products';

export interface TotalDelivered {
  lbPer1k: Nutrients;
  /** How many of the logs have nutrients that aren't known, and so aren't in the total. */
  unknown: number;
}

function deliveredOf(lbPer1kOf: (nutrient: Nutrient) => number | null | undefined): Delivered {
  const fields = NUTRIENTS.map(nutrient => [deliveredField(nutrient), lbPer1kOf(nutrient)]);
  return Object.fromEntries(fields) as Delivered;
}

/** Null where a volume can't be turned into a weight. No density is ever assumed. */
function weightLb(product: ProductLabel, amount: number, weighed: boolean): number | null {
  if (weighed) {
    return amount;
  }
  const lbPerGal = isDry(product) ? null : product.densityLbPerGal;
  return lbPerGal && isPossibleDensity(lbPerGal) ? amount * lbPerGal : null;
}

/** delivered = lb of product per 1,000 × % / 100 */
export function deliveredBy(product: ProductLabel, per1k: number, weighed: boolean): Delivered {
  const lbPer1k = weightLb(product, per1k, weighed);
  return deliveredOf(nutrient => {
    const pct = product[nutrient];
    if (!pct) {
      return pct;
    }
    return lbPer1k === null ? null : (lbPer1k * pct) / 100;
  });
}

/** An edited log scales its own frozen figures. Only what it never knew is taken from `current`. */
export function rescaled(log: Delivered, factor: number, current: Delivered): Delivered {
  return deliveredOf(nutrient => {
    const frozen = log[deliveredField(nutrient)];
    return frozen === null ? current[deliveredField(nutrient)] : frozen && frozen * factor;
  });
}

export function hasUnknownNutrients(log: Delivered): boolean {
  return DELIVERED_FIELDS.some(field => log[field] === null);
}

export function totalDelivered(logs: readonly Delivered[]): TotalDelivered {
  return {
    lbPer1k: keyed(NUTRIENTS, nutrient => {
      const field = deliveredField(nutrient);
      return sum(logs.map(log => log[field] ?? 0));
    }),
    unknown: logs.filter(hasUnknownNutrients).length,
  };
}
