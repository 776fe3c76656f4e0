import React, { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Stack } from './Layout';
import { Text } from './Text';
import { space } from './theme';

/** Numbered instructions. */
export function Steps({ steps }: { steps: readonly string[] }): ReactElement {
  return (
    <Stack gap="s">
      {steps.map((step, index) => (
        <View key={step} style={styles.step}>
          <Text variant="strong" tone="action">{`${index + 1}.`}</Text>
          <Text style={styles.words}>{step}</Text>
        </View>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: space.s },
  words: { flex: 1 },
});
