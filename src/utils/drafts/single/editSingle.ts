import type { SingleDraft, Start } from '../../../types/calculatorDraft';
import type { Entry } from '../../../types/entry';
import { keyed } from '../../../types/keyed';
import { TARGETS, type Target } from '../../../types/nutrients';
import type { ProductDraft } from '../../../types/productDraft';
import type { Form } from '../../../types/records/product';
import { isDry } from '../../lawn/products';
import { blankProduct } from '../../product/convert';
import type { ProductEdit } from '../../product/editProduct';
import { usualAmountUnit } from '../../product/fieldUnits';
import { entryOf } from '../../units/entries';
import { typedStartOf } from './readSingle';

const STARTING_N_LB_PER_1K = { spread: 0.7, sprayed: 0.25 };

const blankAmountOf = (product: ProductDraft): Entry => entryOf(null, usualAmountUnit(product));

export function singleOf(product: ProductDraft): SingleDraft {
  const n = STARTING_N_LB_PER_1K[product.form === 'granular' ? 'spread' : 'sprayed'];
  return {
    ...product,
    start: null,
    targets: keyed(TARGETS, target => entryOf(target === 'n' ? n : null, 'lb_1k')),
    amount: blankAmountOf(product),
  };
}

export function blankSingle(form: Form, dry = false): SingleDraft {
  return singleOf(blankProduct({ form, dry }));
}

/** Typing a target chooses it. Emptying one leaves the choice open again, where its field would stay. */
export function withTarget(draft: SingleDraft, target: Target, entry: Entry): SingleDraft {
  const withdrawn = entry.typed === '' && target === typedStartOf(draft);
  return {
    ...draft,
    targets: { ...draft.targets, [target]: entry },
    start: withdrawn ? null : target,
  };
}

/** A rate that is typed takes over from any other choice. */
const RATE_STARTS: readonly (Start | null)[] = ['rate', 'spot', 'amount'];

/** Keeps the calculation in step with an edit of its product. The targets are the user's own, and stay. */
export function withProductEdit(draft: SingleDraft, edit: ProductEdit): SingleDraft {
  const next = edit(draft);
  const typedRate = next.rate !== draft.rate && next.steps.at(-1) === 'rate';
  const lost = (figure: 'rate' | 'covers'): boolean =>
    draft.start === figure &&
    draft[figure].typed !== '' &&
    next[figure].typed === '' &&
    next.steps.at(-1) !== figure;
  return {
    ...next,
    start:
      (typedRate && !RATE_STARTS.includes(draft.start)) || lost('rate') || lost('covers')
        ? null
        : draft.start,
    amount: isDry(next) === isDry(draft) ? draft.amount : blankAmountOf(next),
  };
}
