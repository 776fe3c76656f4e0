import React, { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { dotted } from '../../utils/base/text';
import type { Given } from '../../utils/lawn/calculator/problems';
import {
  compareBags,
  COMPARED_FEED_N_LB_PER_1K,
  type NamedMaterial,
  type RankedBag,
} from '../../utils/lawn/compareBags';
import { useFormat } from '../../utils/store/records/profile';
import type { Format } from '../../utils/units/format';
import { toStored } from '../../utils/units/units';
import { Fold } from '../ui/Fold';
import { Stack } from '../ui/Layout';
import { Text } from '../ui/Text';
import { space } from '../ui/theme';
import { ShareBar } from '../ui/ShareBar';

interface Props {
  products: readonly NamedMaterial[];
  areaSqFt: Given;
}

function priceWords({ pricePerLbN }: RankedBag, format: Format): string {
  const unit = format.system === 'metric' ? 'kg' : 'lb';
  return `${format.money(pricePerLbN * toStored(1, unit))} per ${unit} of N`;
}

function slowWords({ slowShare }: RankedBag): string {
  if (slowShare === null) {
    return 'Slow-release not entered';
  }
  return slowShare === 0 ? 'All quick-release' : `${Math.round(slowShare * 100)}% slow-release`;
}

/** Priced products, the cheapest nitrogen first. Nothing until there are two to compare. */
export function CompareBags({ products, areaSqFt }: Props): ReactElement | null {
  const format = useFormat();
  const bags = compareBags(products, areaSqFt);
  const [best, second] = bags;
  if (!best || !second) {
    return null;
  }
  return (
    <Fold title="Compare bags" summary={`Best buy: ${best.name}, ${priceWords(best, format)}`}>
      {bags.map((bag, index) => (
        <Stack key={index} gap="xs">
          <View style={styles.head}>
            <Text variant="strong" style={styles.name}>{`${index + 1}. ${bag.name}`}</Text>
            <Text variant="heading">{priceWords(bag, format)}</Text>
          </View>
          <ShareBar share={bag.shareOfDearest} color={index === 0 ? 'action' : 'edge'} />
          <Text variant="small" tone="muted">
            {dotted([
              bag.feedCost !== null && `${format.money(bag.feedCost)} a feed`,
              slowWords(bag),
            ])}
          </Text>
        </Stack>
      ))}
      <Text variant="small" tone="muted">
        {areaSqFt
          ? `A feed here is ${format.nutrient(COMPARED_FEED_N_LB_PER_1K)} of nitrogen per ${format.nutrientBasis}, on ${format.area(areaSqFt)}. `
          : ''}
        Slow-release costs more, but it feeds for longer and is less likely to burn.
      </Text>
    </Fold>
  );
}

const styles = StyleSheet.create({
  head: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.m },
  name: { flexGrow: 1, flexShrink: 1 },
});
