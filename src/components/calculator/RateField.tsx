import React from 'react';
import { isPesticide } from '../../utils/lawn/products';
import { rateUnits } from '../../utils/product/fieldUnits';
import { QuantityField } from '../fields/QuantityField';
import { productFields } from './productFields';

export const RateField = productFields(
  ['form', 'dry', 'rate', 'category', 'pesticide'],
  ({ draft, change, error }) => (
    <QuantityField
      label={isPesticide(draft) ? 'Label rate' : 'Rate'}
      fractions
      units={rateUnits(draft)}
      value={draft.rate}
      onChange={rate => change({ rate })}
      error={error}
    />
  ),
);
