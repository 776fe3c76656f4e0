import React, { memo } from 'react';
import { View } from 'react-native';
import type { Entry } from '../../types/entry';
import { OptionPicker } from '../../utils/device/OptionPicker';
import { useFormat } from '../../utils/store/profile';
import { inSystem, unitOf } from '../../utils/units/entries';
import { UNITS, type UnitId } from '../../utils/units/units';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { shape, space, themedStyles } from '../theme';
import { NumberField, type NumberFieldProps } from './NumberField';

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
  const styles = useStyles();
  const { system } = useFormat();
  const shown = inSystem(value, system);
  const unit = units.find(offered => offered === unitOf(shown)) ?? null;
  const isForeign = (id: UnitId): number => Number(UNITS[id].metric !== (system === 'metric'));
  const options = [...units]
    .sort((a, b) => isForeign(a) - isForeign(b))
    .map(id => ({ value: id, label: UNITS[id].label }));
  return (
    <NumberField
      {...rest}
      error={rest.error && unit === null && shown.typed !== '' ? 'Pick its unit.' : rest.error}
      value={shown.typed}
      onChange={typed => onChange({ ...shown, typed, system })}
      suffix={
        <View style={styles.picker}>
          <OptionPicker
            label={`${rest.label} unit`}
            value={unit}
            options={options}
            onChange={picked => onChange({ ...shown, unit: picked, system })}
          >
            <View style={styles.face}>
              <Text variant="label" tone={unit ? 'text' : 'caution'} style={styles.unit}>
                {unit ? UNITS[unit].label : 'Pick unit'}
              </Text>
              <Icon name="menu-down" tone="action" />
            </View>
          </OptionPicker>
        </View>
      }
    />
  );
});

const useStyles = themedStyles(colors => ({
  picker: { maxWidth: '64%', justifyContent: 'center', backgroundColor: colors.goodGround },
  face: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: shape.target,
    paddingLeft: space.s + 2,
    paddingRight: 2,
  },
  unit: { flexShrink: 1 },
}));
