import { NUTRIENTS, type Npk, type Nutrient } from '../../utils/lawn/nutrients';
import type { Format } from '../../utils/units/format';

export const NUTRIENT_NAMES: Record<Nutrient, string> = { n: 'N', p: 'P₂O₅', k: 'K₂O' };

/** "0.25 lb K₂O". */
export function nutrientWords(lbPer1k: Npk, nutrient: Nutrient, format: Format): string {
  return `${format.nutrient(lbPer1k[nutrient])} ${NUTRIENT_NAMES[nutrient]}`;
}

/** What is delivered, leaving out what the label doesn't state. Empty if that is all three. */
export function nutrientsLine(
  lbPer1k: Npk,
  format: Format,
  unstated: readonly Nutrient[] = [],
): string {
  const each = NUTRIENTS.filter(nutrient => !unstated.includes(nutrient)).map(nutrient =>
    nutrientWords(lbPer1k, nutrient, format),
  );
  return each.length > 0 ? `Per ${format.nutrientBasis}: ${each.join(', ')}` : '';
}
