import { NPK, type MajorNutrient, type Nutrient } from '../../types/nutrients';
import type { Npk } from '../../utils/lawn/nutrients';
import type { Format } from '../../utils/units/format';

export const NUTRIENT_NAMES: Record<Nutrient, string> = {
  n: 'N',
  p: 'P₂O₅',
  k: 'K₂O',
  fe: 'Fe',
  s: 'S',
};

/** "0.25 lb K₂O". */
export function nutrientWords(lbPer1k: Npk, nutrient: MajorNutrient, format: Format): string {
  return `${format.nutrient(lbPer1k[nutrient])} ${NUTRIENT_NAMES[nutrient]}`;
}

/** What is delivered, leaving out what the label doesn't state. Empty if that is all three. */
export function nutrientsLine(
  lbPer1k: Npk,
  format: Format,
  unstated: readonly MajorNutrient[] = [],
): string {
  const each = NPK.filter(nutrient => !unstated.includes(nutrient)).map(nutrient =>
    nutrientWords(lbPer1k, nutrient, format),
  );
  return each.length > 0 ? `Per ${format.nutrientBasis}: ${each.join(', ')}` : '';
}
