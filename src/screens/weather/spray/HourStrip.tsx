import React, { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { useColors } from '../../../components/ui/theme';
import { RATING_LOOKS } from '../../../components/weather/RatingBadge';
import { hourWord } from '../../../components/weather/timeWords';
import type { SprayHour } from '../../../utils/lawn/spray/sprayDays';

const LABEL_EVERY = 3;

interface Props {
  hours: readonly SprayHour[];
  /** Shared by all days, so that their hours line up. */
  axis: readonly [first: number, last: number];
}

/** A picture of the day's ratings. Its hours are there in words when the day is opened. */
export function HourStrip({ hours, axis: [first, last] }: Props): ReactElement {
  const colors = useColors();
  const slots = Array.from({ length: last - first + 1 }, (_, index) => first + index);
  return (
    <View aria-hidden>
      <View style={styles.cells}>
        {slots.map(slot => {
          const rating = hours.find(({ hour }) => hour === slot)?.verdict.rating;
          const look = rating && RATING_LOOKS[rating];
          const paint = look
            ? { backgroundColor: colors[look.ground] }
            : { borderColor: colors.rule };
          return (
            <View key={slot} style={[styles.cell, paint]}>
              {look && <Icon name={look.icon} tone={look.tone} size={13} />}
            </View>
          );
        })}
      </View>
      <View style={styles.labels}>
        {slots
          .filter((slot, index) => index % LABEL_EVERY === 0 && slot < last)
          .map(slot => (
            <Text
              key={slot}
              tone="muted"
              maxFontSizeMultiplier={1.2}
              style={[styles.label, { left: `${((slot - first) / slots.length) * 100}%` }]}
            >
              {hourWord(slot)}
            </Text>
          ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  cells: { flexDirection: 'row', gap: 2 },
  cell: {
    flex: 1,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 3,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  labels: { height: 18 },
  label: { position: 'absolute', top: 2, fontSize: 12, lineHeight: 16 },
});
