import React, { type ReactElement } from 'react';
import { View } from 'react-native';
import { UNITS, type UnitId } from '../../utils/units/units';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { shape, space, themedStyles } from '../ui/theme';
import { useFieldFormat } from './FieldUnits';
import { Picker } from './Picker';

interface Props {
  label: string;
  unit: UnitId | null;
  units: readonly UnitId[];
  onChange(unit: UnitId): void;
}

/** Offers the user's own system's units first. */
export function UnitPicker({ label, unit, units, onChange }: Props): ReactElement {
  const styles = useStyles();
  const { system } = useFieldFormat();
  const isForeign = (id: UnitId): number => Number(UNITS[id].metric !== (system === 'metric'));
  const options = [...units]
    .sort((a, b) => isForeign(a) - isForeign(b))
    .map(id => ({ value: id, label: UNITS[id].label }));
  return (
    <View style={styles.picker}>
      <Picker label={label} value={unit} options={options} onChange={onChange}>
        <View style={styles.face}>
          <Text variant="label" tone={unit ? 'text' : 'caution'} style={styles.unit}>
            {unit ? UNITS[unit].label : 'Pick unit'}
          </Text>
          <Icon name="menu-down" tone="action" />
        </View>
      </Picker>
    </View>
  );
}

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
