import React, { type ReactElement } from 'react';
import { View } from 'react-native';
import type { Option } from '../../utils/device/OptionPicker';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { shape, space, themedStyles } from './theme';

interface Props<Value extends string> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

/** The views of a screen, as keys on its enamel panel. */
export function PanelTabs<Value extends string>({
  label,
  options,
  value,
  onChange,
}: Props<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="tablist" aria-label={label} style={styles.keys}>
      {options.map(option => {
        const chosen = option.value === value;
        return (
          <Tappable
            key={option.value}
            role="tab"
            aria-selected={chosen}
            onPress={() => onChange(option.value)}
            style={[styles.key, chosen && styles.chosen]}
          >
            <Text
              variant="heading"
              tone={chosen ? 'onMarking' : 'onEnamel'}
              style={options.length > 3 && styles.crowded}
            >
              {option.label}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  keys: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: shape.radius,
    backgroundColor: colors.enamelInset,
  },
  key: {
    flexGrow: 1,
    alignItems: 'center',
    paddingHorizontal: space.xs,
    borderRadius: shape.radius,
  },
  chosen: { backgroundColor: colors.marking },
  crowded: { fontSize: 15 },
}));
