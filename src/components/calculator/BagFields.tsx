import React from 'react';
import type { ProductDraft } from '../../types/calculatorDraft';
import { isDry } from '../../utils/lawn/products';
import { amountUnits } from '../../utils/product/fieldUnits';
import { NumberField } from '../fields/NumberField';
import { QuantityField } from '../fields/QuantityField';
import { productFields } from './productFields';

export function packageOf(product: Pick<ProductDraft, 'form' | 'dry'>): 'bag' | 'bottle' {
  return isDry(product) ? 'bag' : 'bottle';
}

export const BagField = productFields(['form', 'dry', 'bag'], ({ draft, change, error }) => (
  <QuantityField
    label={isDry(draft) ? 'Bag size' : 'Bottle size'}
    units={amountUnits(draft)}
    value={draft.bag}
    onChange={bag => change({ bag })}
    error={error}
  />
));

export const PriceField = productFields(['price'], ({ draft, change }) => (
  <NumberField label="Price" suffix="$" value={draft.price} onChange={price => change({ price })} />
));
