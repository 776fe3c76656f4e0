import * as z from 'zod';
import type { ProductDraft } from '../../types/calculatorDraft';
import type { Entry } from '../../types/entry';
import {
  categorySchema,
  formSchema,
  formulationSchema,
  ingredientSchema,
} from '../../types/records/product';
import type { LinkParams } from '../../types/routes/calculator';
import type { Rate } from '../lawn/calculator/dose';
import { genericWithId } from '../lawn/calculator/generics';
import type { Given } from '../lawn/calculator/problems';
import { isDry, isPesticide } from '../lawn/products';
import { entryOf, storedOf } from '../units/entries';
import { fromStored, toStored } from '../units/units';
import { blankProduct } from './blankProduct';
import { usualAmountUnit, usualRateUnit } from './fieldUnits';
import { flagParam, linkFlag, linkNumber, numberParam } from './linkValues';
import { materialOf } from './readProduct';

// A product is written the same way in a calculation's link and in a row of a mix.

export const productLinkSchema = z.object({
  mode: z.enum(formSchema.options, 'is not granular, liquid or readyToSpray').default('granular'),
  dry: linkFlag,
  name: z.string().max(80, 'is too long').default(''),
  generic: z.string().optional(),
  pesticide: z.enum(['1', '0', ...categorySchema.options], 'is not a category').optional(),
  n: linkNumber,
  p: linkNumber,
  k: linkNumber,
  slow: linkNumber,
  density: linkNumber,
  wv: linkFlag,
  bag: linkNumber,
  price: linkNumber,
  is: z.enum(formulationSchema.options, 'is not a formulation').optional(),
  has: z
    .string()
    .transform(list => list.split('.'))
    .pipe(z.array(z.enum(ingredientSchema.options, 'is not an ingredient')))
    .optional(),
});

export function productFromLink(link: z.infer<typeof productLinkSchema>): ProductDraft {
  const blank = blankProduct(link.mode, link.dry);
  const marked = link.pesticide !== undefined && link.pesticide !== '0';
  const category = marked
    ? (categorySchema.safeParse(link.pesticide).data ?? 'herbicide')
    : 'fertilizer';
  // Once any of the three is given, the others are 0.
  const unstated = [link.n, link.p, link.k].every(pct => pct === undefined) ? '' : 0;
  const generic = genericWithId(link.generic ?? null);
  return {
    ...blank,
    name: generic?.name ?? link.name,
    genericId: generic?.id ?? null,
    category,
    pesticide: marked && !isPesticide({ category }),
    n: link.n ?? unstated,
    p: link.p ?? unstated,
    k: link.k ?? unstated,
    slowN: link.slow ?? '',
    densityFrom: link.wv ? 'weightPerVolume' : 'typed',
    density: entryOf(link.density, 'lb_gal'),
    bag:
      link.bag === undefined
        ? blank.bag
        : entryOf(link.bag, isDry(blank) ? 'lb' : link.bag < 1 ? 'floz' : 'gal'),
    price: link.price ?? '',
    rate: marked ? entryOf(null, null) : blank.rate,
    formulation: link.is ?? null,
    ingredients: link.has ?? [],
  };
}

export function productParams(draft: ProductDraft): LinkParams {
  const material = materialOf(draft);
  const inTank = draft.form === 'liquid';
  const wv = !material.dry && draft.densityFrom === 'weightPerVolume';
  return {
    mode: draft.form,
    dry: flagParam(inTank && draft.dry),
    n: numberParam(material.analysis.n),
    p: numberParam(material.analysis.p),
    k: numberParam(material.analysis.k),
    slow: numberParam(material.slowNPct),
    density: wv ? undefined : numberParam(material.densityLbPerGal),
    wv: flagParam(wv),
    bag: numberParam(material.bag),
    price: numberParam(material.price),
    pesticide: material.pesticide ? draft.category : undefined,
    generic: draft.genericId ?? undefined,
    name: draft.genericId ? undefined : draft.name || undefined,
    is: (inTank && draft.formulation) || undefined,
    has: (inTank && draft.ingredients.join('.')) || undefined,
  };
}

/** A link counts a dry product in lb and a liquid in fl oz. */
export function amountParam(product: ProductDraft, amount: Given): string | undefined {
  return numberParam(amount && fromStored(amount, usualAmountUnit(product)));
}

export function amountFromLink(product: ProductDraft, value: number | undefined): Entry {
  return entryOf(value && toStored(value, usualAmountUnit(product)), usualAmountUnit(product));
}

export function rateParam(product: ProductDraft, rate: Rate): string | undefined {
  return rate.per === null ? undefined : amountParam(product, rate.value);
}

export function rateFromLink(
  product: ProductDraft,
  value: number | undefined,
  perGal = false,
): Entry {
  const stored = storedOf(amountFromLink(product, value));
  const perGalUnit = isDry(product) ? 'oz_gal' : 'floz_gal';
  return value === undefined
    ? product.rate
    : entryOf(stored, perGal ? perGalUnit : usualRateUnit(product));
}
