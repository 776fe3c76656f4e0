import React, { type ReactElement } from 'react';
import type { ProductDraft } from '../../types/productDraft';
import { MAX_NAME_LENGTH } from '../../types/records/product';
import { isDry, isPesticide } from '../../utils/lawn/products';
import { figureEdit, type ProductEdit } from '../../utils/product/editProduct';
import { amountUnits, perGallonUnits, rateUnits } from '../../utils/product/fieldUnits';
import { useFormat } from '../../utils/store/records/profile';
import { storedOf } from '../../utils/units/entries';
import { AREA_UNITS } from '../../utils/units/units';
import type { FieldErrors } from '../calculator/blockerWords';
import { NumberField } from '../fields/NumberField';
import { QuantityField } from '../fields/QuantityField';
import { TextField } from '../fields/TextField';
import { Columns } from '../ui/Layout';
import { entryWords } from './measureWords';

export interface ProductFieldsProps {
  draft: ProductDraft;
  edit(change: ProductEdit): void;
  errors: FieldErrors;
}

export function NameField({
  draft,
  edit,
  error,
}: Omit<ProductFieldsProps, 'errors'> & { error?: string }): ReactElement {
  return (
    <TextField
      label="Name"
      maxLength={MAX_NAME_LENGTH}
      value={draft.name}
      onChange={name => edit(figureEdit('name', name))}
      error={error}
    />
  );
}

export function BagFields({ draft, edit, errors }: ProductFieldsProps): ReactElement {
  return (
    <Columns minWidth={135}>
      <QuantityField
        label={isDry(draft) ? 'Bag size' : 'Bottle size'}
        units={amountUnits(draft)}
        value={draft.bag}
        onChange={bag => edit(figureEdit('bag', bag))}
        error={errors.bag}
      />
      <QuantityField
        label="It covers"
        units={AREA_UNITS}
        value={draft.covers}
        onChange={covers => edit(figureEdit('covers', covers))}
        error={errors.covers}
      />
    </Columns>
  );
}

export function CceField({ draft, edit, errors }: ProductFieldsProps): ReactElement {
  return (
    <NumberField
      label="Lime’s CCE"
      suffix="%"
      hint="For lime only: its calcium carbonate equivalent, from the bag."
      value={draft.cce}
      onChange={cce => edit(figureEdit('cce', cce))}
      error={errors.cce}
    />
  );
}

interface RateProps extends ProductFieldsProps {
  perGallon?: boolean;
  label?: string;
  hint?: string;
}

export function RateField({
  draft,
  edit,
  errors,
  perGallon,
  label,
  hint,
}: RateProps): ReactElement {
  const format = useFormat();
  const { rate, savedRate } = draft;
  const differs = savedRate.typed !== '' && storedOf(savedRate) !== storedOf(rate);
  return (
    <QuantityField
      label={label ?? (isPesticide(draft) || perGallon ? 'Label rate' : 'Rate')}
      fractions
      units={perGallon ? perGallonUnits(draft) : rateUnits(draft)}
      value={rate}
      onChange={entry => edit(figureEdit('rate', entry))}
      hint={differs ? `The rate saved for this product is ${entryWords(savedRate, format)}.` : hint}
      error={errors.rate}
    />
  );
}
