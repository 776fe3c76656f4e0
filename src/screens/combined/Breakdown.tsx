import React, { memo } from 'react';
import { View } from 'react-native';
import { useLateSelector } from '../../components/afterPaint';
import { nutrientWords } from '../../components/product/nutrientWords';
import { Button } from '../../components/ui/Button';
import { Figure, Section } from '../../components/ui/Layout';
import { Text } from '../../components/ui/Text';
import { useNavigate } from '../../components/useNavigate';
import { NPK } from '../../types/nutrients';
import { selectMix } from '../../utils/store/calculator/mix';
import { useFormat } from '../../utils/store/records/profile';
import { formatMeasure, formatRate } from '../../utils/units/measures';
import { MixNextSteps } from './MixNextSteps';

/** The way on to the mix sheet and the log, and what each product brings. */
export const Breakdown = memo(() => {
  const mix = useLateSelector(selectMix);
  const navigation = useNavigate();
  const format = useFormat();
  const { amounts } = mix.totals;
  if (amounts.kind === 'blocked' || amounts.portions.length === 0) {
    return null;
  }
  return (
    <>
      <MixNextSteps mix={mix} amounts={amounts}>
        <Button
          label="Mix sheet"
          icon="format-list-checks"
          onPress={() => navigation.navigate('MixSheet')}
        />
      </MixNextSteps>
      <Section title="What each brings">
        {amounts.portions.map(({ id, name, amount, per1k, material, nutrients, cost }) => (
          <View key={id}>
            <Figure label={name} value={formatMeasure(amount, material.dry, format)} />
            <Text variant="small" tone="muted">
              {[
                formatRate(per1k, material, format),
                ...NPK.filter(nutrient => nutrients[nutrient] > 0).map(nutrient =>
                  nutrientWords(nutrients, nutrient, format),
                ),
                ...(cost === null ? [] : [format.money(cost)]),
              ].join(' · ')}
            </Text>
          </View>
        ))}
        {amounts.sprayGal !== null && (
          <Figure label="Carrier water" value={format.water(amounts.sprayGal)} />
        )}
      </Section>
    </>
  );
});
