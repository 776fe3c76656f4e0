import type { AmountUnit, Product } from '../../../types/records/product';
import { fromStored, toStored, type UnitId } from '../../units/units';
import type { Material } from '../calculator/material';
import { isDry, isPesticide } from '../products';

const UNIT_IDS: Record<AmountUnit, UnitId> = { lb: 'lb', oz: 'oz', 'fl oz': 'floz', gal: 'gal' };

export function isWeight(unit: AmountUnit): boolean {
  return unit === 'lb' || unit === 'oz';
}

/** In lb, or in gal of a liquid. */
export function storedAmount({
  amount,
  amountUnit,
}: {
  amount: number;
  amountUnit: AmountUnit;
}): number {
  return toStored(amount, UNIT_IDS[amountUnit]);
}

/** Records count a dry product in lb and a liquid in fl oz. */
export function recordedAmount(
  stored: number,
  dry: boolean,
): { amount: number; amountUnit: AmountUnit } {
  return dry
    ? { amount: stored, amountUnit: 'lb' }
    : { amount: fromStored(stored, 'floz'), amountUnit: 'fl oz' };
}

type Label = Omit<Product, 'id'>;

/** Null too where the saved unit measures the wrong thing, such as lb of a liquid. */
export function storedRatePer1k(product: Label): number | null {
  const { defaultRatePer1k: amount, rateUnit: amountUnit } = product;
  return amount === null || isWeight(amountUnit) !== isDry(product)
    ? null
    : storedAmount({ amount, amountUnit });
}

export function storedBag(product: Label): number | null {
  const { bagSize, bagUnit } = product;
  const dry = isDry(product);
  const fits = bagUnit === 'oz' || dry === (bagUnit === 'lb' || bagUnit === 'kg');
  return bagSize === null || !fits
    ? null
    : toStored(bagSize, bagUnit === 'oz' && !dry ? 'floz' : bagUnit);
}

export function materialOfProduct(product: Label): Material {
  const { form, n, p, k, slowNPct = null, densityLbPerGal, price } = product;
  return {
    form,
    dry: isDry(product),
    analysis: { n, p, k },
    slowNPct,
    densityLbPerGal,
    pesticide: isPesticide(product),
    bag: storedBag(product),
    price,
    solubilityLbPerGal: null,
  };
}
