import type { AmountUnit } from '../../../types/records/product';
import { fromStored, toStored, type UnitId } from '../../units/units';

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
