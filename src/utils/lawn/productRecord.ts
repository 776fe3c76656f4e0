import { keyed } from '../../types/keyed';
import { NUTRIENTS } from '../../types/nutrients';
import type { ProductLabel } from '../../types/records/product';
import { toStored } from '../units/units';
import type { Material } from './calculator/material';
import { isWeight, storedAmount } from './log/amounts';
import { perThousand } from './nutrients';
import { isDry, isPesticide } from './products';

// A product record's figures in stored units: lb of a dry product, and gal of a liquid.

export function storedBag(product: ProductLabel): number | null {
  const { bagSize, bagUnit } = product;
  const dry = isDry(product);
  const fits = bagUnit === 'oz' || dry === (bagUnit === 'lb' || bagUnit === 'kg');
  return bagSize === null || !fits
    ? null
    : toStored(bagSize, bagUnit === 'oz' && !dry ? 'floz' : bagUnit);
}

/** Null too where `rateUnit` measures the wrong thing, such as lb of a liquid. */
function inRateUnit(product: ProductLabel, amount: number | null | undefined): number | null {
  return amount && isWeight(product.rateUnit) === isDry(product)
    ? storedAmount({ amount, amountUnit: product.rateUnit })
    : null;
}

/** The label's rate by area: as it was entered, or else from what the bag covers. */
export function storedRatePer1k(product: ProductLabel): number | null {
  const bag = product.ratePerGal ? null : storedBag(product);
  const byBag = bag && product.coversSqFt ? perThousand(bag, product.coversSqFt) : null;
  return inRateUnit(product, product.defaultRatePer1k) ?? byBag;
}

export function materialOfProduct(product: ProductLabel): Material {
  const perGal = inRateUnit(product, product.ratePerGal);
  return {
    form: product.form,
    dry: isDry(product),
    spooned: false,
    analysis: keyed(NUTRIENTS, nutrient => product[nutrient] ?? null),
    slowNPct: product.slowNPct ?? null,
    ccePct: product.ccePct ?? null,
    densityLbPerGal: product.densityLbPerGal,
    pesticide: isPesticide(product),
    bag: storedBag(product),
    coversSqFt: product.coversSqFt ?? null,
    price: product.price,
    labelRate: {
      by: 'rate',
      value: perGal ?? storedRatePer1k(product),
      per: perGal ? 'spray' : 'area',
    },
    yearlyMaxPer1k: inRateUnit(product, product.yearlyMaxPer1k),
    solubilityLbPerGal: null,
  };
}
