import React, { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/ui/Text';
import { PALETTES } from '../../components/ui/theme';

/** A row's number, in the color of its part of the bars. */
export function RowBadge({ index }: { index: number }): ReactElement {
  return (
    <View style={[styles.badge, { backgroundColor: PALETTES.dark.series[index] }]}>
      <Text variant="label" tone="onMarking">
        {index + 1}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 20,
    minHeight: 20,
    borderRadius: 4,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
