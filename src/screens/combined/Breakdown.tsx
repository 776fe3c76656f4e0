import React, { type ReactNode } from 'react';
import { View } from 'react-native';
import { NextSteps } from '../../components/calculator/NextSteps';
import { Notices } from '../../components/calculator/Notices';
import { rateWords } from '../../components/product/measureWords';
import { nutrientFigures } from '../../components/product/nutrientWords';
import { Button } from '../../components/ui/Button';
import { Figure, Section } from '../../components/ui/Layout';
import { Text } from '../../components/ui/Text';
import { useNavigate } from '../../components/useNavigate';
import { dotted } from '../../utils/base/text';
import { selectMixLog, useMix } from '../../utils/store/calculator/mix';
import { useFormat } from '../../utils/store/records/profile';
import { useMixNotices } from './useMixNotices';

/** The warnings, the way on to the mix sheet and the log, and what each product brings. */
export function Breakdown(): ReactNode {
  const navigation = useNavigate();
  const format = useFormat();
  const {
    totals: { amounts },
    area: { zones },
  } = useMix();
  const notices = useMixNotices();
  if (amounts.kind === 'blocked' || amounts.portions.length === 0) {
    return <Notices notices={notices} />;
  }
  const allPriced = amounts.portions.every(({ cost }) => cost !== null);
  return (
    <>
      <Notices notices={notices} />
      <NextSteps selectLog={selectMixLog} doses={amounts.portions} zones={zones}>
        <Button
          label="Mix sheet"
          icon="format-list-checks"
          onPress={() => navigation.navigate('MixSheet')}
        />
      </NextSteps>
      <Section title="What each brings">
        {amounts.portions.map(({ id, name, per1k, material, nutrients, cost }) => (
          <View key={id}>
            <Figure label={name} value={rateWords(per1k, material, format)} />
            <Text variant="small" tone="muted">
              {dotted([...nutrientFigures(nutrients, format), cost !== null && format.money(cost)])}
            </Text>
          </View>
        ))}
        {amounts.sprayGal !== null && (
          <Figure label="Carrier water" value={format.water(amounts.sprayGal)} />
        )}
        {amounts.cost !== null && (
          <Figure
            label={allPriced ? 'Cost' : 'Cost of those with a price'}
            value={format.money(amounts.cost)}
          />
        )}
      </Section>
    </>
  );
}
