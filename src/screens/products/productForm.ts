import { formOf, wayOf, type Way } from '../../components/product/productWords';
import type { Entry, Typed } from '../../types/entry';
import type {
  Aftercare,
  Category,
  Formulation,
  Ingredient,
  Product,
} from '../../types/records/product';
import { recordedAmount } from '../../utils/lawn/log/amounts';
import { storedBag, storedRatePer1k } from '../../utils/lawn/productRecord';
import { isDry } from '../../utils/lawn/products';
import {
  amountUnits,
  perAreaUnits,
  readableAmountUnit,
  readableRateUnit,
} from '../../utils/product/fieldUnits';
import { entryOf, numberOf, requiredIn, storedOf } from '../../utils/units/entries';

export interface ProductValues {
  name: string;
  category: Category;
  way: Way;
  n: Typed;
  p: Typed;
  k: Typed;
  pesticide: boolean;
  densityLbPerGal: Entry;
  bagSize: Entry;
  price: Typed;
  defaultRatePer1k: Entry;
  reapplyDays: Typed;
  slowNPct: Typed;
  formulation: Formulation | null;
  ingredients: Ingredient[];
  aftercare: Aftercare | 'usual';
  notes: string;
  archived: boolean;
}

export function valuesOf(product: Product | undefined): ProductValues {
  const [bag, rate] = product ? [storedBag(product), storedRatePer1k(product)] : [null, null];
  return {
    name: product?.name ?? '',
    category: product?.category ?? 'fertilizer',
    way: product ? wayOf(product) : 'granular',
    n: product?.n ?? '',
    p: product?.p ?? '',
    k: product?.k ?? '',
    pesticide: product?.pesticide ?? false,
    densityLbPerGal: entryOf(product?.densityLbPerGal, 'lb_gal'),
    bagSize: entryOf(bag, product ? readableAmountUnit(product, bag) : 'lb'),
    price: product?.price ?? '',
    // No default unit, since this may be a pesticide's rate.
    defaultRatePer1k: entryOf(rate, product && rate ? readableRateUnit(product, rate) : null),
    reapplyDays: product?.reapplyDays ?? '',
    slowNPct: product?.slowNPct ?? '',
    formulation: product?.formulation ?? null,
    ingredients: product?.ingredients ?? [],
    aftercare: product?.aftercare ?? 'usual',
    notes: product?.notes ?? '',
    archived: product?.archived ?? false,
  };
}

export function recordOf({ way, ...values }: ProductValues, id: string): unknown {
  const kind = formOf(way);
  const dry = isDry(kind);
  const rate = requiredIn(values.defaultRatePer1k, perAreaUnits(kind));
  const { amount, amountUnit } = recordedAmount(rate ?? 0, dry);
  // A fertilizer has to state its analysis. Other labels often print none.
  const percent = (typed: Typed): number | null =>
    numberOf(typed) ?? (values.category === 'fertilizer' ? null : 0);
  return {
    ...values,
    ...kind,
    id,
    n: percent(values.n),
    p: percent(values.p),
    k: percent(values.k),
    densityLbPerGal: dry ? null : storedOf(values.densityLbPerGal),
    bagSize: requiredIn(values.bagSize, amountUnits(kind)),
    bagUnit: dry ? 'lb' : 'gal',
    price: numberOf(values.price),
    defaultRatePer1k: rate === null ? null : amount,
    rateUnit: amountUnit,
    reapplyDays: numberOf(values.reapplyDays),
    slowNPct: numberOf(values.slowNPct) ?? undefined,
    formulation: values.formulation ?? undefined,
    aftercare: values.aftercare === 'usual' ? undefined : values.aftercare,
  };
}
