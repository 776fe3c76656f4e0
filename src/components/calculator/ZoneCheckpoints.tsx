import React, { type ReactNode } from 'react';
import { View } from 'react-native';
import type { Zone } from '../../types/records/zone';
import { zoneShares } from '../../utils/lawn/calculator/zoneShares';
import { Figure, Section } from '../ui/Layout';
import { Text } from '../ui/Text';

interface Props {
  title?: string;
  zones: readonly Zone[];
  /** Of product to spread, or of spray. */
  total: number;
  fillSize?: number;
  print(amount: number): string;
}

/** Each zone's share, and what should be left when it is done. */
export function ZoneCheckpoints({
  title = 'Zone by zone',
  zones,
  total,
  fillSize = total,
  print,
}: Props): ReactNode {
  return (
    zones.length > 1 && (
      <Section title={title}>
        {zoneShares(zones, total, fillSize).map(({ zone, amount, fill, left }) => (
          <View key={zone.id}>
            <Figure label={zone.name} value={print(amount)} />
            <Text variant="small" tone="muted">
              {`When it is done: ${left > 0 ? print(left) : 'none'} left${fillSize < total ? ` in fill ${fill}` : ''}`}
            </Text>
          </View>
        ))}
      </Section>
    )
  );
}
