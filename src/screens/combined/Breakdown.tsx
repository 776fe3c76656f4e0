import React, { memo } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { nutrientWords } from '../../components/calculator/nutrientWords';
import { Figure, Section } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useLateSelector } from '../../components/afterPaint';
import { useGo } from '../../components/useGo';
import { NUTRIENTS } from '../../utils/lawn/nutrients';
import { useFormat } from '../../utils/store/profile';
import { formatMoney } from '../../utils/units/formatNumber';
import { formatMeasure, formatRate } from '../../utils/units/measures';
import { MixNextSteps } from './MixNextSteps';
import { selectMix } from './useMix';

/** The way on to the mix sheet and the log, and what each product brings. */
export const Breakdown = memo(() => {
  const mix = useLateSelector(selectMix);
  const go = useGo();
  const format = useFormat();
  const { batch } = mix.totals;
  if (batch.kind === 'blocked' || batch.portions.length === 0) {
    return null;
  }
  return (
    <>
      <MixNextSteps mix={mix} batch={batch}>
        <Button
          label="Mix sheet"
          icon="format-list-checks"
          onPress={() => go.navigate('MixSheet')}
        />
      </MixNextSteps>
      <Section title="What each brings">
        {batch.portions.map(({ id, name, amount, per1k, material, nutrients, cost }) => (
          <View key={id}>
            <Figure label={name} value={formatMeasure(amount, material.dry, format)} />
            <Text variant="small" tone="muted">
              {[
                formatRate(per1k, material, format),
                ...NUTRIENTS.filter(nutrient => nutrients[nutrient] > 0).map(nutrient =>
                  nutrientWords(nutrients, nutrient, format),
                ),
                ...(cost === null ? [] : [formatMoney(cost)]),
              ].join(' · ')}
            </Text>
          </View>
        ))}
        {batch.sprayGal !== null && (
          <Figure label="Carrier water" value={format.water(batch.sprayGal)} />
        )}
      </Section>
    </>
  );
});
