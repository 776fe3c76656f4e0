import React, { memo } from 'react';
import type { Entry } from '../../types/entry';
import { useFormat } from '../../utils/store/records/profile';
import { inSystem, unitOf } from '../../utils/units/entries';
import type { UnitId } from '../../utils/units/units';
import { useSteady } from '../useSteady';
import { NumberField, type NumberFieldProps } from './NumberField';
import { UnitPicker } from './UnitPicker';

export interface QuantityFieldProps extends Omit<
  NumberFieldProps,
  'value' | 'onChange' | 'suffix'
> {
  value: Entry;
  onChange(entry: Entry): void;
  units: readonly UnitId[];
}

/** A number with its unit picker beside it. The picker's accessible name is "<label> unit". */
export const QuantityField = memo(({ value, onChange, units, ...rest }: QuantityFieldProps) => {
  const { system } = useFormat();
  const shown = inSystem(value, system);
  const unit = units.find(offered => offered === unitOf(shown)) ?? null;
  const pickUnit = useSteady((picked: string) => onChange({ ...shown, unit: picked, system }));
  return (
    <NumberField
      {...rest}
      error={rest.error && unit === null && shown.typed !== '' ? 'Pick its unit.' : rest.error}
      value={shown.typed}
      onChange={typed => onChange({ ...shown, typed, system })}
      suffix={
        <UnitPicker label={`${rest.label} unit`} unit={unit} units={units} onChange={pickUnit} />
      }
    />
  );
});
