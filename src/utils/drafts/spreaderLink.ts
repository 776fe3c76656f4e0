import type { ProductDraft } from '../../types/productDraft';
import type { SpreaderParams } from '../../types/routes/tools';
import type { SpreadProduct } from '../lawn/calculator/spreader';
import { gradeOf } from '../product/readProduct';

export function spreadProductOf(draft: ProductDraft): SpreadProduct {
  const { productId, genericId, name } = draft;
  return { productId, genericId, name, grade: gradeOf(draft) };
}

/** The product and rate that a spreader is to be calibrated for, as its screen's link has them. */
export function spreaderParams(product: SpreadProduct, lbPer1k: number): SpreaderParams {
  const { productId, genericId, name, grade } = product;
  return {
    ...(productId && { productId }),
    ...(genericId && { genericId }),
    name,
    grade,
    rate: String(lbPer1k),
  };
}

export function readSpreaderParams(params: SpreaderParams = {}): {
  product: SpreadProduct | null;
  lbPer1k: number | null;
} {
  const { productId = null, genericId = null, name = '', grade } = params;
  const rate = Number(params.rate);
  return {
    product: grade === undefined ? null : { productId, genericId, name, grade },
    lbPer1k: Number.isFinite(rate) && rate > 0 ? rate : null,
  };
}
