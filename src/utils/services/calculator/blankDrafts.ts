import type {
  MixDraft,
  ProductDraft,
  RowDraft,
  ShapeDraft,
  SingleDraft,
} from '../../../types/calculatorDraft';
import type { Form } from '../../../types/records/product';
import { isDry } from '../../lawn/products';
import { entryOf } from '../../units/entries';
import { usualRateUnit } from './fieldUnits';

const STARTING_N_LB_PER_1K = { spread: 0.7, sprayed: 0.25 };

export function blankProduct(form: Form, dry = false): ProductDraft {
  return {
    form,
    dry,
    name: '',
    genericId: null,
    productId: null,
    category: 'fertilizer',
    pesticide: false,
    n: '',
    p: '',
    k: '',
    slowN: '',
    densityFrom: 'typed',
    density: entryOf(null, 'lb_gal'),
    netWeight: entryOf(null, 'lb'),
    netVolume: entryOf(null, 'gal'),
    bag: entryOf(null, isDry({ form, dry }) ? 'lb' : 'floz'),
    price: '',
    rate: entryOf(null, usualRateUnit({ form, dry })),
    formulation: null,
    ingredients: [],
  };
}

export function blankSingle(form: Form, dry = false): SingleDraft {
  const product = blankProduct(form, dry);
  return {
    ...product,
    start: null,
    target: entryOf(STARTING_N_LB_PER_1K[form === 'granular' ? 'spread' : 'sprayed'], 'lb_1k'),
    covers: entryOf(null, 'sqft'),
    amount: product.bag,
  };
}

export function rowOf(product: ProductDraft, id: string): RowDraft {
  return { ...product, id, locked: false };
}

export function blankShape(id: string): ShapeDraft {
  return { id, kind: 'rectangle', subtract: false, a: entryOf(null, 'ft'), b: entryOf(null, 'ft') };
}

/** An id that none of the items has. */
export function nextId(items: readonly { id: string }[]): string {
  return String(Math.max(0, ...items.map(({ id }) => Number(id))) + 1);
}

const noGoal = entryOf(null, 'lb_1k');

export const BLANK_MIX: MixDraft = {
  rows: [rowOf(blankProduct('granular'), '1')],
  solving: false,
  goal: { n: noGoal, p: noGoal, k: noGoal },
};
