import React, { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { categorySchema, type Category } from '../../types/records/product';
import { CATEGORY_LABELS } from './productWords';
import { Text } from '../ui/Text';
import { PALETTES, space } from '../ui/theme';

export function CategoryChip({ category }: { category: Category }): ReactElement {
  // The light tints of the dark palette carry dark text in both themes.
  const backgroundColor = PALETTES.dark.series[categorySchema.options.indexOf(category)];
  return (
    <View style={[styles.chip, { backgroundColor }]}>
      <Text variant="label" tone="onMarking">
        {CATEGORY_LABELS[category]}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    alignSelf: 'flex-start',
    paddingHorizontal: space.s,
    paddingVertical: 1,
    borderRadius: 4,
  },
});
