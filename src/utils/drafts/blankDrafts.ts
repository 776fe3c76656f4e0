import type { MixDraft, ProductDraft, RowDraft, SingleDraft } from '../../types/calculatorDraft';
import type { Form } from '../../types/records/product';
import { blankProduct } from '../product/blankProduct';
import { entryOf } from '../units/entries';

const STARTING_N_LB_PER_1K = { spread: 0.7, sprayed: 0.25 };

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

const noGoal = entryOf(null, 'lb_1k');

export const BLANK_MIX: MixDraft = {
  rows: [rowOf(blankProduct('granular'), '1')],
  solving: false,
  goal: { n: noGoal, p: noGoal, k: noGoal },
};
