import React, { type ReactElement } from 'react';
import { View } from 'react-native';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { shape, space, themedStyles } from '../../components/theme';
import type { WeatherView } from '../../types/routes/weather';

export const VIEWS: readonly { value: WeatherView; label: string }[] = [
  { value: 'spray', label: 'Spray days' },
  { value: 'water', label: 'Watering' },
  { value: 'forecast', label: 'Forecast' },
];

interface Props {
  view: WeatherView;
  onChange(view: WeatherView): void;
}

export function ViewKeys({ view, onChange }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View role="tablist" aria-label="Weather views" style={styles.keys}>
      {VIEWS.map(({ value, label }) => (
        <Tappable
          key={value}
          role="tab"
          aria-selected={value === view}
          onPress={() => onChange(value)}
          style={[styles.key, value === view && styles.chosen]}
        >
          <Text variant="heading" tone={value === view ? 'onMarking' : 'onEnamel'}>
            {label}
          </Text>
        </Tappable>
      ))}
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
}));
