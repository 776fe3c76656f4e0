import * as z from 'zod';
import type { Entry, Typed } from '../../types/entry';
import { keyed } from '../../types/keyed';
import { NUTRIENTS } from '../../types/nutrients';
import type {
  LabelFigure,
  LabelFigures,
  ProductDraft,
  ProductKind,
} from '../../types/productDraft';
import {
  formulationSchema,
  ingredientSchema,
  MAX_NAME_LENGTH,
  type ProductLabel,
} from '../../types/records/product';
import type { LinkParams } from '../../types/routes/calculator';
import { genericWithId } from '../lawn/calculator/generics';
import type { Given } from '../lawn/calculator/problems';
import { storedBag } from '../lawn/productRecord';
import { isDry } from '../lawn/products';
import { entryOf, numberOf, storedOf } from '../units/entries';
import { readableAmountUnit } from './fieldUnits';
import {
  blankRate,
  inLabelUnit,
  labelRateEntry,
  rateFromRecord,
  rateInLink,
  rateToRecord,
  savedRateEntry,
  savedRateFromRecord,
} from './labelRate';
import {
  flagParam,
  linkFlag,
  linkList,
  linkNumber,
  linkText,
  linkValue,
  numberParam,
} from './linkValues';
import { bagOf, densityOf, measureOf, nameOf, yearlyMaxOf } from './readProduct';

// The one description of a product: for each figure on its label, how that stands in the fields, in
// the library's record and in a link. A figure of the draft or a field of the record that is left out
// here fails to compile.

export interface Conversions<Value, Saved = Partial<ProductLabel>> {
  blank(kind: ProductKind): Value;
  fromRecord(product: ProductLabel & ProductKind): Value;
  toRecord(draft: ProductDraft): Saved;
  fromLink(params: LinkParams, kind: ProductKind): Value;
  /** Names all of its keys, also those that it has no value for. */
  toLink(draft: ProductDraft): LinkParams;
}

type PlainFigure = {
  [Key in LabelFigure]: Typed extends LabelFigures[Key] ? Key : never;
}[LabelFigure];
type NumberField = {
  [Key in keyof ProductLabel]-?: number extends ProductLabel[Key] ? Key : never;
}[keyof ProductLabel];

/** A number with no unit to pick. */
function plain<Field extends NumberField>(
  figure: PlainFigure,
  field: Field,
  key: string,
): Conversions<Typed, Record<Field, number | undefined>> {
  return {
    blank: () => '',
    fromRecord: product => product[field] ?? '',
    toRecord: draft => keyed([field], () => numberOf(draft[figure]) ?? undefined),
    fromLink: params => linkNumber(params, key) ?? '',
    toLink: draft => ({ [key]: numberParam(numberOf(draft[figure])) }),
  };
}

const bagEntry = (kind: ProductKind, stored: number | null = null): Entry =>
  entryOf(stored, readableAmountUnit(kind, stored));

const typedDensity = (lbPerGal?: number | null): LabelFigures['density'] => ({
  from: 'typed',
  typed: entryOf(lbPerGal, 'lb_gal'),
  netWeight: entryOf(null, 'lb'),
});

/** It has no default unit, since it is mostly a pesticide's. */
const yearlyMaxEntry = (kind: ProductKind, amount?: number | null, spooned = false): Entry =>
  amount == null
    ? entryOf(null, null)
    : labelRateEntry(kind, { amount, spooned, perGallon: false });

const yearlyMaxAmount = (draft: ProductDraft): Given =>
  inLabelUnit(measureOf(draft), yearlyMaxOf(draft));

const NO_INGREDIENTS = 'none';

export const FIGURES = {
  name: {
    blank: () => '',
    fromRecord: product => product.name,
    toRecord: draft => ({ name: nameOf(draft) }),
    fromLink: params =>
      linkValue(params, 'name', linkText.max(MAX_NAME_LENGTH, 'is too long')) ?? '',
    toLink: ({ name, genericId }) => ({
      name: name === genericWithId(genericId)?.name ? undefined : name || undefined,
    }),
  },
  ...keyed(NUTRIENTS, nutrient => plain(nutrient, nutrient, nutrient)),
  bag: {
    blank: kind => bagEntry(kind),
    fromRecord: product => bagEntry(product, storedBag(product)),
    toRecord: draft => ({ bagSize: bagOf(draft), bagUnit: isDry(draft) ? 'lb' : 'gal' }),
    fromLink: (params, kind) => bagEntry(kind, linkNumber(params, 'bag')),
    toLink: draft => ({ bag: numberParam(bagOf(draft)) }),
  },
  covers: {
    blank: () => entryOf(null, 'sqft'),
    fromRecord: product => entryOf(product.coversSqFt, 'sqft'),
    toRecord: draft => ({ coversSqFt: storedOf(draft.covers) ?? undefined }),
    fromLink: params => entryOf(linkNumber(params, 'covers'), 'sqft'),
    toLink: draft => ({ covers: numberParam(storedOf(draft.covers)) }),
  },
  rate: {
    blank: blankRate,
    fromRecord: rateFromRecord,
    toRecord: rateToRecord,
    ...rateInLink('rate', { amount: 'rate', perGallon: 'perGal', spooned: 'spoons' }),
  },
  savedRate: {
    blank: blankRate,
    fromRecord: savedRateFromRecord,
    toRecord: () => ({}),
    ...rateInLink('savedRate', {
      amount: 'label',
      perGallon: 'labelPerGal',
      spooned: 'labelSpoons',
    }),
  },
  density: {
    blank: () => typedDensity(),
    fromRecord: product => typedDensity(product.densityLbPerGal),
    toRecord: draft => ({ densityLbPerGal: densityOf(draft) }),
    fromLink: params => ({
      ...typedDensity(linkNumber(params, 'density')),
      from: linkFlag(params, 'wv') ? 'weightPerVolume' : 'typed',
    }),
    toLink(draft) {
      const wv = !isDry(draft) && draft.density.from === 'weightPerVolume';
      return { density: wv ? undefined : numberParam(densityOf(draft)), wv: flagParam(wv) };
    },
  },
  price: plain('price', 'price', 'price'),
  slowN: plain('slowN', 'slowNPct', 'slow'),
  cce: plain('cce', 'ccePct', 'cce'),
  yearlyMax: {
    blank: kind => yearlyMaxEntry(kind),
    fromRecord: product =>
      savedRateEntry(product, product.yearlyMaxPer1k) ?? yearlyMaxEntry(product),
    toRecord: draft => ({ yearlyMaxPer1k: yearlyMaxAmount(draft) ?? undefined }),
    fromLink: (params, kind) =>
      yearlyMaxEntry(kind, linkNumber(params, 'max'), linkFlag(params, 'spoons')),
    toLink: draft => ({ max: numberParam(yearlyMaxAmount(draft)) }),
  },
  formulation: {
    blank: () => null,
    fromRecord: product => product.formulation ?? null,
    toRecord: draft => ({ formulation: draft.formulation ?? undefined }),
    fromLink: params =>
      linkValue(params, 'is', z.enum(formulationSchema.options, 'is not a formulation')) ?? null,
    toLink: draft => ({ is: draft.formulation ?? undefined }),
  },
  ingredients: {
    blank: () => null,
    fromRecord: ({ ingredients = [], holdsNone }) =>
      ingredients.length > 0 || holdsNone ? ingredients : null,
    toRecord: ({ ingredients }) => ({
      ingredients: ingredients ?? undefined,
      holdsNone: ingredients?.length === 0 || undefined,
    }),
    fromLink: params =>
      linkList(params, 'has', [...ingredientSchema.options, NO_INGREDIENTS])?.filter(
        word => word !== NO_INGREDIENTS,
      ) ?? null,
    toLink: ({ ingredients }) => ({
      has: ingredients ? ingredients.join('.') || NO_INGREDIENTS : undefined,
    }),
  },
} satisfies { [Key in LabelFigure]: Conversions<LabelFigures[Key]> };
