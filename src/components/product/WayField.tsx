import React, { type ReactElement } from 'react';
import { withForm } from '../../utils/product/editProduct';
import { optionsOf } from '../fields/options';
import { SelectField } from '../fields/SelectField';
import type { ProductFieldsProps } from './figureFields';
import { formOf, WAY_LABELS, wayOf } from './productWords';

const WAYS = optionsOf(WAY_LABELS);

export function WayField({ draft, edit }: Omit<ProductFieldsProps, 'errors'>): ReactElement {
  return (
    <SelectField
      label="How it goes on"
      options={WAYS}
      value={wayOf(draft)}
      onChange={way => edit(old => withForm(old, formOf(way)))}
    />
  );
}
