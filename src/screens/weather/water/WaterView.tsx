import React, { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { OneOf } from '../../../components/fields/Choices';
import { namedOptions } from '../../../components/fields/options';
import { SelectField } from '../../../components/fields/SelectField';
import { Button } from '../../../components/ui/Button';
import { Columns, Section } from '../../../components/ui/Layout';
import { Text } from '../../../components/ui/Text';
import { Alerts, useWateringAlerts } from '../../../components/weather/Alerts';
import { levelWord } from '../../../components/weather/reasonWords';
import { gallonsWord } from '../../../components/weather/stepWords';
import { nextSteps } from '../../../utils/lawn/watering/nextSteps';
import { WHOLE_LAWN, type WateringPlan } from '../../../utils/lawn/watering/planWatering';
import { useFormat } from '../../../utils/store/records/profile';
import { EntryRow } from '../EntryRow';
import { AwaySheet } from './AwaySheet';
import { GaugeSheet } from './GaugeSheet';
import { WeatherGaps, ZoneNotices } from './PlanNotices';
import { Questions } from './Questions';
import { SoilChart } from './SoilChart';
import { SprinklerNotice } from './SprinklerNotice';
import { WateredSheet } from './WateredSheet';
import { WaterSettings } from './WaterSettings';
import { WaterSum } from './WaterSum';
import { WeekPlan } from './WeekPlan';

const MOST_ZONE_KEYS = 4;

export function WaterView({ plan }: { plan: WateringPlan }): ReactElement {
  const format = useFormat();
  const alerts = useWateringAlerts(plan);
  const [sheet, setSheet] = useState<'watered' | 'gauge' | 'away'>();
  const [pickedId, setZoneId] = useState<string>();
  // Until one is picked, the zone shown is the one that the answer is about.
  const zoneId = pickedId ?? nextSteps(plan)[0]?.plan.zone.id;
  const zonePlan = plan.zones.find(({ zone }) => zone.id === zoneId) ?? plan.zones[0]!;
  const { zone } = zonePlan;
  const ZonePicker = plan.zones.length > MOST_ZONE_KEYS ? SelectField : OneOf;
  const listed = plan.entries.filter(
    entry =>
      entry.kind !== 'notWatered' && [undefined, WHOLE_LAWN.id, zone.id].includes(entry.zoneId),
  );
  const gallons = gallonsWord(
    zonePlan.days.map(day => ({ plan: zonePlan, day })),
    format,
  );
  const sheetProps = { plan, onClose: () => setSheet(undefined) };
  return (
    <>
      <Alerts alerts={alerts} />
      {plan.zones.length > 1 && (
        <ZonePicker
          label="Zone"
          options={namedOptions(plan.zones.map(other => other.zone))}
          value={zone.id}
          onChange={setZoneId}
        />
      )}
      {(!plan.resting || zonePlan.waterIns.length > 0) && (
        <Section
          title="The week’s plan"
          action={
            gallons && (
              <Text variant="small" tone="muted">
                {gallons} in all
              </Text>
            )
          }
        >
          <WeekPlan zonePlan={zonePlan} plan={plan} />
        </Section>
      )}
      <Questions plan={plan} onWatered={() => setSheet('watered')} />
      {!plan.resting && (
        <>
          <ZoneNotices zonePlan={zonePlan} plan={plan} />
          <Section
            title="Water in the soil"
            action={<Text variant="strong">{levelWord(zonePlan.soil.level)} now</Text>}
          >
            <SoilChart zonePlan={zonePlan} today={plan.today} />
          </Section>
          <SprinklerNotice zonePlan={zonePlan} />
          <Section title="Today’s numbers">
            <WaterSum zonePlan={zonePlan} plan={plan} />
            <WeatherGaps plan={plan} />
          </Section>
        </>
      )}
      <Section title="What you told the plan">
        {listed.length > 0 && (
          <View>
            {listed.map(entry => (
              <EntryRow key={entry.id} entry={entry} today={plan.today} />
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
      <WaterSettings zone={zone} plan={plan} onAway={() => setSheet('away')} />
      {sheet === 'watered' && <WateredSheet zoneId={zone.id} {...sheetProps} />}
      {sheet === 'gauge' && <GaugeSheet {...sheetProps} />}
      {sheet === 'away' && <AwaySheet {...sheetProps} />}
    </>
  );
}
