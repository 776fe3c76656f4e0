import * as z from 'zod';
import { usualDensity, type FieldErrors } from '../../components/calculator/blockerWords';
import type { Typed } from '../../types/entry';
import { keyed } from '../../types/keyed';
import { NUTRIENTS } from '../../types/nutrients';
import type { ProductDraft } from '../../types/productDraft';
import { productSchema, type Aftercare, type Product } from '../../types/records/product';
import { exceeds, sum } from '../../utils/base/numbers';
import { isPossibleDensity } from '../../utils/lawn/calculator/material';
import type { Field } from '../../utils/lawn/calculator/problems';
import { blankProduct, productFromRecord, productToRecord } from '../../utils/product/convert';
import { numberOf } from '../../utils/units/entries';
import type { Format } from '../../utils/units/format';

/** The label, in the same fields as in the calculator, and what only the library keeps. */
export interface ProductValues {
  label: ProductDraft;
  reapplyDays: Typed;
  aftercare: Aftercare | 'usual';
  notes: string;
  archived: boolean;
}

export function valuesOf(product: Product | undefined): ProductValues {
  return {
    label: product ? productFromRecord(product) : blankProduct({ form: 'granular' }),
    reapplyDays: product?.reapplyDays ?? '',
    aftercare: product?.aftercare ?? 'usual',
    notes: product?.notes ?? '',
    archived: product?.archived ?? false,
  };
}

export function recordOf(
  { label, reapplyDays, aftercare, notes, archived }: ProductValues,
  id: string,
): Product {
  // A fertilizer has to state its analysis. Other labels often print none.
  const unstated =
    label.category === 'fertilizer' &&
    label.cce === '' &&
    NUTRIENTS.every(nutrient => label[nutrient] === '');
  return {
    ...productToRecord(label),
    ...(unstated && { n: NaN }),
    id,
    name: label.name,
    reapplyDays: numberOf(reapplyDays),
    aftercare: aftercare === 'usual' ? undefined : aftercare,
    notes,
    archived,
  };
}

export function schemaFor(format: Format): z.ZodType<Product> {
  return productSchema
    .refine(
      ({ densityLbPerGal }) => densityLbPerGal === null || isPossibleDensity(densityLbPerGal),
      {
        path: ['densityLbPerGal'],
        message: usualDensity(format),
      },
    )
    .refine(product => !exceeds(sum(NUTRIENTS.map(nutrient => product[nutrient] ?? 0)), 100), {
      path: ['k'],
      message: 'Its nutrients add up to more than 100%. Check the label.',
    });
}

const FIELDS: Partial<Record<keyof Product, Field | 'name'>> = {
  ...keyed(NUTRIENTS, () => 'analysis' as const),
  name: 'name',
  bagSize: 'bag',
  coversSqFt: 'covers',
  densityLbPerGal: 'density',
  defaultRatePer1k: 'rate',
  ratePerGal: 'rate',
  price: 'price',
  slowNPct: 'slowN',
  ccePct: 'cce',
  yearlyMaxPer1k: 'yearlyMax',
};

/** What the record's schema refuses in the label, by the field to show it under. */
export function labelErrors(label: ProductDraft, format: Format): FieldErrors & { name?: string } {
  const { error } = schemaFor(format).safeParse(recordOf({ ...valuesOf(undefined), label }, 'new'));
  return Object.fromEntries(
    error?.issues.map(({ path, message }) => [FIELDS[path[0] as keyof Product], message]) ?? [],
  );
}
