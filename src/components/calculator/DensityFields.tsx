import React from 'react';
import { isDry } from '../../utils/lawn/products';
import { densityOf } from '../../utils/product/readProduct';
import { useFormat } from '../../utils/store/records/profile';
import { formatDensity } from '../../utils/units/measures';
import { DENSITY_UNITS, VOLUME_UNITS, WEIGHT_UNITS } from '../../utils/units/units';
import { OneOf } from '../fields/Choices';
import { optionsOf } from '../fields/options';
import { QuantityField } from '../fields/QuantityField';
import { Columns } from '../ui/Layout';
import { Text } from '../ui/Text';
import { productFields } from './productFields';

const SOURCES = optionsOf({
  typed: 'Density',
  netContents: 'Net weight',
  weightPerVolume: 'Says w/v',
});

export const DensityFields = productFields(
  ['form', 'dry', 'densityFrom', 'density', 'netWeight', 'netVolume'],
  ({ draft, change, error }) => {
    const format = useFormat();
    if (isDry(draft)) {
      return null;
    }
    const lbPerGal = densityOf(draft);
    const note =
      draft.densityFrom === 'weightPerVolume'
        ? 'Percentages marked w/v are already per volume, so no density is needed.'
        : lbPerGal
          ? `That is ${formatDensity(lbPerGal, format)}.`
          : 'Both are on the front of the bottle.';
    return (
      <>
        <OneOf
          label="What the label gives for its weight"
          options={SOURCES}
          value={draft.densityFrom}
          onChange={densityFrom => change({ densityFrom })}
        />
        {draft.densityFrom === 'netContents' && (
          <Columns>
            <QuantityField
              label="Net weight"
              units={WEIGHT_UNITS}
              value={draft.netWeight}
              onChange={netWeight => change({ netWeight })}
            />
            <QuantityField
              label="Net volume"
              units={VOLUME_UNITS}
              value={draft.netVolume}
              onChange={netVolume => change({ netVolume })}
            />
          </Columns>
        )}
        {draft.densityFrom === 'typed' ? (
          <QuantityField
            label="Density"
            units={DENSITY_UNITS}
            value={draft.density}
            onChange={density => change({ density })}
            hint="Needed only if it holds N, P or K."
            error={error}
          />
        ) : (
          <Text variant="small" tone={error ? 'danger' : 'muted'}>
            {error ?? note}
          </Text>
        )}
      </>
    );
  },
);
