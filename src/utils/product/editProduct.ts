import type { ProductDraft } from '../../types/calculatorDraft';
import type { Category, Form, Product } from '../../types/records/product';
import { genericsFor, type Generic } from '../lawn/calculator/generics';
import { storedBag, storedRatePer1k } from '../lawn/productRecord';
import { isDry, isPesticide } from '../lawn/products';
import { entryOf, unitOf } from '../units/entries';
import { UNITS } from '../units/units';
import { blankProduct } from './blankProduct';
import {
  hasUnitIn,
  rateUnits,
  readableAmountUnit,
  readableRateUnit,
  usualRateUnit,
} from './fieldUnits';

// Each function returns the fields to change, for the calculator and for a row of a mix alike.
export type Patch = Partial<ProductDraft>;

/** With another analysis it is no longer the product that was picked. */
export function unpicked(draft: ProductDraft): Patch {
  return draft.genericId || draft.productId
    ? { name: '', genericId: null, productId: null, slowN: '', formulation: null, ingredients: [] }
    : {};
}

export function asForm(draft: ProductDraft, form: Form, dry: boolean): Patch {
  const blank = blankProduct(form, dry);
  const sameMeasure = isDry(draft) === isDry(blank);
  const keepsRate = draft.rate.typed !== '' && hasUnitIn(draft.rate, rateUnits(blank));
  const stillGeneric = sameMeasure && genericsFor(form).some(({ id }) => id === draft.genericId);
  return {
    ...(stillGeneric ? {} : unpicked(draft)),
    form,
    dry,
    bag: sameMeasure ? draft.bag : blank.bag,
    rate: keepsRate ? draft.rate : isPesticide(draft) ? entryOf(null, null) : blank.rate,
  };
}

/** A pesticide's rate has no default unit: lb read for oz is a sixteenfold dose. */
export function asControl(draft: ProductDraft, category: Category): Patch {
  const usual = usualRateUnit(draft);
  const unit = unitOf(draft.rate);
  const pesticide = isPesticide({ category });
  const marked = pesticide && !isPesticide(draft) && (unit === usual || unit === UNITS[usual].twin);
  const unmarked = !pesticide && unit === null && draft.rate.typed === '';
  return {
    category,
    pesticide: false,
    productId: null,
    rate: marked ? { ...draft.rate, unit: null } : unmarked ? entryOf(null, usual) : draft.rate,
  };
}

export function fromGeneric(generic: Generic, form: Form): ProductDraft {
  const { id, name, n, p, k, slowNPct, densityLbPerGal, ingredients = [] } = generic;
  return {
    ...blankProduct(form, form === 'liquid' && !densityLbPerGal),
    genericId: id,
    name,
    n,
    p,
    k,
    slowN: slowNPct ?? '',
    density: entryOf(densityLbPerGal, 'lb_gal'),
    formulation: densityLbPerGal ? 'liquidFertilizer' : 'conditioner',
    ingredients,
  };
}

export function fromLibrary(product: Product): ProductDraft {
  const { form, dry = false, name, category, pesticide = false, n, p, k } = product;
  const blank = blankProduct(form, dry);
  const [bag, rate] = [storedBag(product), storedRatePer1k(product)];
  const noRate = isPesticide(product) ? entryOf(null, null) : blank.rate;
  return {
    ...blank,
    productId: product.id,
    name,
    category,
    pesticide,
    n,
    p,
    k,
    slowN: product.slowNPct ?? '',
    density: entryOf(product.densityLbPerGal, 'lb_gal'),
    bag: entryOf(bag, readableAmountUnit(product, bag)),
    price: product.price ?? '',
    rate: rate === null ? noRate : entryOf(rate, readableRateUnit(product, rate)),
    formulation: product.formulation ?? null,
    ingredients: product.ingredients ?? [],
  };
}
