import React, { memo } from 'react';
import { View } from 'react-native';
import { modeSchema, type Mode } from '../../types/calculatorDraft';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import { DISPLAY_FONT, shape, space, themedStyles } from '../theme';
import { useOpenMode } from './useOpenMode';

const LABELS: Record<Mode, string> = {
  granular: 'Granular',
  liquid: 'Liquid',
  readyToSpray: 'Ready-to-spray',
  combined: 'Combined',
};

export const ModeSwitch = memo(({ mode }: { mode: Mode }) => {
  const styles = useStyles();
  const open = useOpenMode();
  return (
    <View role="radiogroup" aria-label="Mode" style={styles.keys}>
      {modeSchema.options.map(option => (
        <Tappable
          key={option}
          role="radio"
          aria-checked={option === mode}
          onPress={() => open(option)}
          style={[styles.key, option === mode && styles.on]}
        >
          <Text tone={option === mode ? 'onMarking' : 'onEnamel'} style={styles.label}>
            {LABELS[option]}
          </Text>
        </Tappable>
      ))}
    </View>
  );
});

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
  on: { backgroundColor: colors.marking },
  label: { fontFamily: DISPLAY_FONT, fontSize: 15 },
}));
