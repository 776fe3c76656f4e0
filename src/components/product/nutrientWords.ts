import {
  MINOR_NUTRIENTS,
  NPK,
  NUTRIENTS,
  type Nutrient,
  type Nutrients,
  type Target,
} from '../../types/nutrients';
import type { Format } from '../../utils/units/format';

/** As they stand after a figure. */
export const NUTRIENT_NAMES: Record<Nutrient, string> = {
  n: 'N',
  p: 'P₂O₅',
  k: 'K₂O',
  fe: 'Fe',
  s: 'S',
};

/** As they stand over a field. */
export const NUTRIENT_LABELS: Record<Nutrient, string> = {
  n: 'N',
  p: 'P',
  k: 'K',
  fe: 'Iron (Fe)',
  s: 'Sulfur (S)',
};

export const TARGET_NAMES: Record<Target, string> = { ...NUTRIENT_NAMES, lime: 'Lime' };

/** N, P₂O₅ and K₂O. Where there is iron or sulfur to show, those that are 0 make room. */
export function shownNutrients(lbPer1k: Nutrients): readonly Nutrient[] {
  return MINOR_NUTRIENTS.some(minor => lbPer1k[minor] > 0)
    ? NUTRIENTS.filter(nutrient => lbPer1k[nutrient] > 0)
    : NPK;
}

/** "0.7 lb N" and "0.25 lb K₂O": each nutrient that there is some of. */
export function nutrientFigures(lbPer1k: Nutrients, format: Format): string[] {
  return NUTRIENTS.filter(nutrient => lbPer1k[nutrient] > 0).map(
    nutrient => `${format.nutrient(lbPer1k[nutrient])} ${NUTRIENT_NAMES[nutrient]}`,
  );
}

/** Empty where nothing is delivered. */
export function nutrientsLine(lbPer1k: Nutrients, format: Format): string {
  const figures = nutrientFigures(lbPer1k, format);
  return figures.length > 0 ? `Per ${format.nutrientBasis}: ${figures.join(', ')}` : '';
}
