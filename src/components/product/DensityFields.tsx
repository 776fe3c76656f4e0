import React, { type ReactElement } from 'react';
import type { LabelFigures } from '../../types/productDraft';
import { withFigure } from '../../utils/product/editProduct';
import { densityOf } from '../../utils/product/readProduct';
import { useFormat } from '../../utils/store/records/profile';
import { formatDensity } from '../../utils/units/measures';
import { DENSITY_UNITS, WEIGHT_UNITS } from '../../utils/units/units';
import { OneOf } from '../fields/Choices';
import { optionsOf } from '../fields/options';
import { QuantityField } from '../fields/QuantityField';
import { Text } from '../ui/Text';
import type { ProductFieldsProps } from './figureFields';

type Density = LabelFigures['density'];

const SOURCES = optionsOf<Density['from']>({
  typed: 'Density',
  netWeight: 'Net weight',
  weightPerVolume: 'Says w/v',
});

export function DensityFields({ draft, edit, errors }: ProductFieldsProps): ReactElement {
  const format = useFormat();
  const { from, typed, netWeight } = draft.density;
  const change = (part: Partial<Density>): void =>
    edit(old => withFigure(old, 'density', { ...old.density, ...part }));
  const lbPerGal = densityOf(draft);
  return (
    <>
      <OneOf
        label="What the label gives for its weight"
        options={SOURCES}
        value={from}
        onChange={picked => change({ from: picked })}
      />
      {from === 'typed' && (
        <QuantityField
          label="Density"
          units={DENSITY_UNITS}
          value={typed}
          onChange={entry => change({ typed: entry })}
          hint="Needed only if it holds nutrients."
          error={errors.density}
        />
      )}
      {from === 'netWeight' && (
        <QuantityField
          label="Net weight"
          units={WEIGHT_UNITS}
          value={netWeight}
          onChange={entry => change({ netWeight: entry })}
          hint={
            lbPerGal
              ? `That is ${formatDensity(lbPerGal, format)}.`
              : 'Of the whole bottle. Enter its size above too.'
          }
          error={errors.density && `${errors.density} Check the bottle’s size too.`}
        />
      )}
      {from === 'weightPerVolume' && (
        <Text variant="small" tone="muted">
          Percentages marked w/v are already per volume, so no density is needed.
        </Text>
      )}
    </>
  );
}
