import React, { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { OneOf } from '../../../components/fields/Choices';
import { namedOptions } from '../../../components/fields/options';
import { SelectField } from '../../../components/fields/SelectField';
import { Card, Columns, Section } from '../../../components/ui/Layout';
import { Text } from '../../../components/ui/Text';
import { useWateringEntries } from '../../../components/weather/useWatering';
import { entryId, nextSteps } from '../../../utils/lawn/watering/nextSteps';
import { WHOLE_LAWN, type WateringPlan } from '../../../utils/lawn/watering/planWatering';
import { EntryRow } from '../EntryRow';
import { GaugeSheet } from './GaugeSheet';
import { PlanNotices, ZoneNotices } from './PlanNotices';
import { WaterChart } from './WaterChart';
import { WateredSheet } from './WateredSheet';
import { WaterSettings } from './WaterSettings';
import { WaterSum } from './WaterSum';
import { WeekPlan } from './WeekPlan';

const MOST_ZONE_KEYS = 4;

export function WaterView({ plan }: { plan: WateringPlan }): ReactElement {
  const entries = useWateringEntries();
  const [sheet, setSheet] = useState<'watered' | 'gauge'>();
  const [pickedId, setZoneId] = useState<string>();
  // Until one is picked, the zone shown is the one that the answer is about.
  const zoneId = pickedId ?? nextSteps(plan)[0]?.plan.zone.id;
  const zonePlan = plan.zones.find(({ zone }) => zone.id === zoneId) ?? plan.zones[0]!;
  const ZonePicker = plan.zones.length > MOST_ZONE_KEYS ? SelectField<string> : OneOf<string>;
  const listed = plan.entries.filter(
    entry =>
      entry.kind !== 'notWatered' &&
      [undefined, WHOLE_LAWN.id, zonePlan.zone.id].includes(entry.zoneId),
  );
  const sayNotWatered = (): unknown =>
    entries.add(
      [
        {
          id: entryId('notWatered', plan.today, WHOLE_LAWN.id),
          kind: 'notWatered',
          date: plan.today,
        },
      ],
      'The plan starts from rain alone.',
    );
  return (
    <>
      {plan.askIfWatered && (
        <Card>
          <Text variant="heading">Was the lawn watered this week?</Text>
          <Text>The plan knows the rain, but not your sprinkler.</Text>
          <Columns minWidth={100}>
            <Button label="Yes" onPress={() => setSheet('watered')} />
            <Button label="No" onPress={sayNotWatered} />
          </Columns>
        </Card>
      )}
      <PlanNotices plan={plan} />
      {plan.zones.length > 1 && (
        <ZonePicker
          label="Zone"
          options={namedOptions(plan.zones.map(({ zone }) => zone))}
          value={zonePlan.zone.id}
          onChange={setZoneId}
        />
      )}
      <Section title="Last week and the next">
        <WaterChart days={zonePlan.chart} today={plan.today} />
      </Section>
      {!plan.resting && (
        <>
          <Section title={`The week’s plan for ${zonePlan.zone.name}`}>
            <WeekPlan zonePlan={zonePlan} today={plan.today} />
            <ZoneNotices zonePlan={zonePlan} method={plan.method} />
          </Section>
          <Section title="Today’s sum">
            <WaterSum balance={zonePlan.balance} method={plan.method} />
          </Section>
        </>
      )}
      <Section title="What you told the plan">
        {listed.length > 0 && (
          <View>
            {listed.map(entry => (
              <EntryRow key={entry.id} entry={entry} plan={plan} />
            ))}
          </View>
        )}
        <Columns minWidth={220}>
          <Button
            icon="sprinkler-variant"
            label="Add a watering"
            onPress={() => setSheet('watered')}
          />
          <Button icon="cup-water" label="Add a gauge reading" onPress={() => setSheet('gauge')} />
        </Columns>
      </Section>
      <WaterSettings zone={zonePlan.zone} />
      {sheet === 'watered' && (
        <WateredSheet plan={plan} zoneId={zonePlan.zone.id} onClose={() => setSheet(undefined)} />
      )}
      {sheet === 'gauge' && <GaugeSheet today={plan.today} onClose={() => setSheet(undefined)} />}
    </>
  );
}
