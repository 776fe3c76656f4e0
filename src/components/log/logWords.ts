import type { LoggedProduct } from '../../types/logDraft';
import { listOf } from '../../utils/base/text';
import { asMeasured } from '../../utils/lawn/log/asMeasured';
import type { TotalDelivered } from '../../utils/lawn/log/delivered';
import type { Allowance } from '../../utils/lawn/log/yearly';
import { materialOfProduct } from '../../utils/lawn/productRecord';
import type { Format } from '../../utils/units/format';
import { rateAndLimit } from '../product/labelWords';
import { nutrientFigures } from '../product/nutrientWords';

/** "0.6 lb N, 0.15 lb K₂O per 1,000 sq ft". Empty where nothing is known to have been delivered. */
export function deliveredLine(lbPer1k: TotalDelivered['lbPer1k'], format: Format): string {
  const each = nutrientFigures(lbPer1k, format);
  return each.length > 0 ? `${each.join(', ')} per ${format.nutrientBasis}` : '';
}

export function namesOf(records: readonly { name: string }[]): string {
  return listOf(records.map(({ name }) => name));
}

export function productName({ name }: LoggedProduct): string {
  return name || 'this product';
}

export function loggedRateAndLimit(
  per1k: number,
  limitPer1k: number,
  product: LoggedProduct,
  format: Format,
): [rate: string, limit: string] {
  return rateAndLimit(per1k, limitPer1k, materialOfProduct(asMeasured(product)), format);
}

export function overYearlyMaxWords(
  { total, max }: Allowance,
  product: LoggedProduct,
  format: Format,
): string {
  const [rate, limit] = loggedRateAndLimit(total, max, product, format);
  return `This brings ${productName(product)} to ${rate} for the year, over the label’s yearly maximum of ${limit}.`;
}
