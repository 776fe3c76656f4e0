import type { Entry } from '../../types/entry';
import type { Product } from '../../types/records/product';
import type { Material } from '../../utils/lawn/calculator/material';
import { isDry } from '../../utils/lawn/products';
import { inSystem, storedOf, textOf, unitOf } from '../../utils/units/entries';
import type { Format } from '../../utils/units/format';
import {
  formatBagShare,
  formatMeasure,
  formatPer,
  formatRate,
  formatStrength,
} from '../../utils/units/measures';

type Measure = Pick<Material, 'form' | 'dry' | 'spooned'>;

export function packageOf(product: Pick<Product, 'form' | 'dry'>): 'bag' | 'bottle' {
  return isDry(product) ? 'bag' : 'bottle';
}

/** An amount of product as it is measured out. A powder for a tank has grams, so that nobody takes a cup to it. */
export function measureWords(
  amount: number,
  { form, dry, spooned }: Measure,
  format: Format,
): string {
  const plain = formatMeasure(amount, dry, format);
  if (format.system === 'metric' || plain.endsWith(')')) {
    return plain;
  }
  if (spooned) {
    return format.inUnit(amount, 'tbsp');
  }
  return dry && form === 'liquid' ? `${plain} (${format.inUnit(amount, 'g', 2)})` : plain;
}

export function rateWords(per1k: number, material: Measure, format: Format): string {
  return material.spooned
    ? formatPer(per1k, 'tbsp_1k', format)
    : formatRate(per1k, material, format);
}

export function strengthWords(
  perGal: number,
  material: Measure,
  format: Format,
  digits?: number,
): string {
  return material.spooned
    ? formatPer(perGal, 'tbsp_gal', format, digits)
    : formatStrength(perGal, material.dry, format, digits);
}

/** A pesticide's share is never rounded up. */
export function bagShareWords(bags: number, material: Material, format: Format): string {
  return formatBagShare(bags, packageOf(material), format, { roundDown: material.pesticide });
}

/** A field's figure in the unit that the user sees it in. */
export function entryWords(entry: Entry, format: Format): string {
  const shown = inSystem(entry, format.system);
  const [stored, unit] = [storedOf(shown), unitOf(shown)];
  return stored && unit ? formatPer(stored, unit, format, 4) : textOf(shown.typed, format.locale);
}
