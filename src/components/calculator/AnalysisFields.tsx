import React, { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Typed } from '../../types/entry';
import { NPK, type MajorNutrient } from '../../types/nutrients';
import { unpicked } from '../../utils/product/editProduct';
import { readTyped } from '../../utils/units/entries';
import { readAnalysis } from '../../utils/units/readAnalysis';
import { NumberField } from '../fields/NumberField';
import { Stack } from '../ui/Layout';
import { Text } from '../ui/Text';
import { space } from '../ui/theme';
import { productFields, type ProductFieldsProps } from './productFields';

interface Props extends Pick<ProductFieldsProps, 'change'> {
  nutrient: MajorNutrient;
  value: Typed;
}

const PercentField = memo(({ nutrient, value, change }: Props) => {
  // A whole analysis stays as it is typed until the field is left, or 10-10-1 would take its 0 as N.
  const [whole, setWhole] = useState<{ text: string; mine: string } | null>(null);
  const type = (typed: Typed): void => {
    const text = typeof typed === 'object' ? typed.text : String(typed);
    const parts = readTyped(text).kind === 'invalid' ? readAnalysis(text, nutrient === 'n') : null;
    const patch = parts ? { n: parts[0], p: parts[1], k: parts[2] } : { [nutrient]: text };
    setWhole(parts && { text, mine: patch[nutrient]! });
    change(draft => ({ ...unpicked(draft), ...patch }));
  };
  return (
    <View style={styles.field}>
      <NumberField
        label={nutrient.toUpperCase()}
        suffix="%"
        value={value}
        shown={whole?.mine === value ? whole.text : undefined}
        onChange={type}
        onBlur={() => setWhole(null)}
      />
    </View>
  );
});

export const AnalysisFields = productFields(NPK, ({ draft, change, error }) => (
  <Stack gap="xs">
    <View style={styles.row}>
      {NPK.map(nutrient => (
        <PercentField key={nutrient} nutrient={nutrient} value={draft[nutrient]} change={change} />
      ))}
    </View>
    <Text variant="small" tone={error ? 'danger' : 'muted'}>
      {error ?? 'From the label, such as 24-0-6 or 0-0-0.'}
    </Text>
  </Stack>
));

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.s },
  field: { flex: 1 },
});
