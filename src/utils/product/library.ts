import { keyed } from '../../types/keyed';
import type { LabelFigure, ProductDraft } from '../../types/productDraft';
import type { Product } from '../../types/records/product';
import { isDry } from '../lawn/products';
import { filledFigures, usablePart } from './carryOver';
import { productFromLibrary } from './convert';
import { FIGURES } from './figures';
import { queryOf } from './linkValues';

/** The library's products by id. One that was deleted still has its last figures. */
export type Library = ReadonlyMap<string, { product: Product; deleted: boolean }>;

/** A picked product as the library now has it, with what the user has typed over that. */
export function following<Draft extends ProductDraft>(draft: Draft, library: Library): Draft {
  if (draft.productId === null) {
    return draft;
  }
  const held = library.get(draft.productId);
  if (!held) {
    return { ...draft, productId: null, overridden: [] };
  }
  const saved = productFromLibrary(held.product);
  const overridden = isDry(saved) === isDry(draft) ? draft.overridden : [];
  return {
    ...draft,
    ...saved,
    ...keyed(overridden, figure => draft[figure]),
    productId: held.deleted ? null : draft.productId,
    overridden: held.deleted ? [] : overridden,
    carried: draft.carried.filter(figure => overridden.includes(figure)),
    steps: draft.steps,
  };
}

/** The user has said, in the log, that what they typed is this product. Figures that differ stay as typed. */
export function identifiedAs<Draft extends ProductDraft>(draft: Draft, product: Product): Draft {
  const saved = productFromLibrary(product);
  const written = (figure: LabelFigure, label: ProductDraft): string =>
    queryOf(FIGURES[figure].toLink(label));
  const overridden = filledFigures(usablePart(draft)).filter(
    figure => figure !== 'name' && written(figure, draft) !== written(figure, saved),
  );
  return product.form === draft.form
    ? { ...draft, productId: product.id, genericId: null, overridden }
    : draft;
}
