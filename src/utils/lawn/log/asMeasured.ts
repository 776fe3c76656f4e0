import type { ProductLabel } from '../../../types/records/product';
import { isWeight } from './amounts';

/** A powder whose label is in spoons is held against that label by volume, as a liquid is. */
export function asMeasured<Label extends ProductLabel>(product: Label): Label {
  return product.dry && !isWeight(product.rateUnit)
    ? { ...product, dry: false, bagSize: null, densityLbPerGal: null }
    : product;
}
