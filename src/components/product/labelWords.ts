import { exceeds } from '../../utils/base/numbers';
import type { Material } from '../../utils/lawn/calculator/material';
import type { Format } from '../../utils/units/format';
import { digitsToDiffer } from '../../utils/units/formatNumber';
import { formatPer, rateUnitFor } from '../../utils/units/measures';
import { fromStored } from '../../utils/units/units';

/** A rate and the label's limit on it, in one unit and with enough digits to differ. */
export function rateAndLimit(
  per1k: number,
  limitPer1k: number,
  material: Material,
  format: Format,
): [rate: string, limit: string] {
  const unit = rateUnitFor(limitPer1k, material, format);
  const digits = exceeds(per1k, limitPer1k)
    ? digitsToDiffer(fromStored(per1k, unit), fromStored(limitPer1k, unit))
    : undefined;
  return [formatPer(per1k, unit, format, digits), formatPer(limitPer1k, unit, format, digits)];
}

export function aboveLabelWords(rate: string, limit: string): string {
  return `${rate} is above the label’s ${limit}. Never apply more than the label says.`;
}
