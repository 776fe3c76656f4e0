import React, { type ReactElement } from 'react';
import { View } from 'react-native';
import { Figure, Section } from '../../components/ui/Layout';
import { Text } from '../../components/ui/Text';
import type { Answer } from '../../utils/lawn/calculator/calculate';
import type { Spray } from '../../utils/lawn/calculator/spray';
import { useFormat } from '../../utils/store/records/profile';
import { sprayTables } from './sprayTableWords';

export function SprayTables({ answer, spray }: { answer: Answer; spray: Spray }): ReactElement {
  const format = useFormat();
  return (
    <Section title="At the sprayer">
      {sprayTables(answer, spray, format).map(({ title, figures }, index) => (
        <View key={index}>
          <Text variant="label" tone="action">
            {title}
          </Text>
          {figures.map(({ label, value }) => (
            <Figure key={label} label={label} value={value} />
          ))}
        </View>
      ))}
      {spray.hoseEnd && (
        <Text variant="small" tone="muted">
          Spray each jar evenly over its area until it is empty.
        </Text>
      )}
    </Section>
  );
}
