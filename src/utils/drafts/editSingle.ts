import type { ProductDraft, SingleDraft } from '../../types/calculatorDraft';
import { isDry, isPesticide } from '../lawn/products';
import { blankSingle } from './blankDrafts';
import { asForm } from '../product/editProduct';

/** The target is the user's own and stays. What described the last bag goes. */
export function singleWithProduct(old: SingleDraft, product: ProductDraft): SingleDraft {
  const blank = blankSingle(product.form, product.dry);
  const keptStart = old.start === 'covers' || isPesticide(old) ? null : old.start;
  return {
    ...blank,
    ...product,
    target: old.target,
    amount: isDry(old) === isDry(product) ? old.amount : blank.amount,
    start: product.rate.typed === '' || old.start === 'amount' ? keptStart : 'rate',
  };
}

export function singleWithDry(old: SingleDraft, dry: boolean): Partial<SingleDraft> {
  return old.dry === dry
    ? {}
    : { ...asForm(old, old.form, dry), amount: blankSingle(old.form, dry).amount };
}
