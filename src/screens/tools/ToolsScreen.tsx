import React, { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { QuantityField } from '../../components/fields/QuantityField';
import { Button } from '../../components/ui/Button';
import { Figure, Section } from '../../components/ui/Layout';
import { ListRow } from '../../components/ui/ListRow';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { useNavigate } from '../../components/useNavigate';
import { formatDay } from '../../utils/base/dates';
import { latestBy } from '../../utils/base/lists';
import { useActiveZones } from '../../utils/store/records/productsAndZones';
import { useFormat, useProfile } from '../../utils/store/records/profile';
import { useRecords } from '../../utils/store/records/selectors';
import { entryOf, storedOf } from '../../utils/units/entries';
import { formatCarrier } from '../../utils/units/measures';
import { AREA_UNITS, fromStored, UNITS } from '../../utils/units/units';

function Converter(): ReactElement {
  const format = useFormat();
  const [area, setArea] = useState(entryOf(null, 'sqft'));
  const sqFt = storedOf(area);
  return (
    <Section title="Area converter">
      <QuantityField label="Area" units={AREA_UNITS} value={area} onChange={setArea} />
      {AREA_UNITS.map(unit => (
        <Figure
          key={unit}
          label={UNITS[unit].label}
          value={
            sqFt === null || Number.isNaN(sqFt)
              ? '–'
              : format.number(fromStored(sqFt, unit), { digits: 4 })
          }
        />
      ))}
    </Section>
  );
}

export function ToolsScreen(): ReactElement {
  const navigation = useNavigate();
  const format = useFormat();
  const zones = useActiveZones();
  const sprayerGalPer1k = useProfile()?.sprayerGalPer1k;
  const latest = latestBy(useRecords('calibration'), test => test.zoneId);
  return (
    <Screen title="Tools">
      <Converter />
      <Section title="Measure and calibrate">
        <View>
          <ListRow
            icon="ruler-square"
            title="Measure the lawn"
            detail="Its area, from simple shapes"
            onPress={() => navigation.navigate('MeasureArea')}
          />
          <ListRow
            icon="tune"
            title="Calibrate the spreader"
            detail="Find and save the setting for a product"
            onPress={() => navigation.navigate('CalibrateSpreader')}
          />
          <ListRow
            icon="spray"
            title="Calibrate the sprayer"
            detail={
              sprayerGalPer1k
                ? `It puts down ${formatCarrier(sprayerGalPer1k, format)}`
                : 'Find how much water it puts down'
            }
            onPress={() => navigation.navigate('CalibrateSprayer')}
          />
        </View>
      </Section>
      <Section title="Sprinkler calibration">
        <Text tone="muted">A catch-can test turns the watering plan’s depths into minutes.</Text>
        <View>
          {zones.map(({ id, name }) => {
            const test = latest.get(id);
            const detail = test
              ? `${format.depth(test.rateInPerHr)} an hour · ${format.fixed(test.uniformityPct, 0)}% uniform · ${formatDay(test.date)}`
              : 'Not tested yet';
            return (
              <ListRow
                key={id}
                title={name}
                detail={detail}
                onPress={() => navigation.navigate('CatchCan', { zoneId: id })}
              />
            );
          })}
        </View>
        <Button
          icon="cup-water"
          label="Run a catch-can test"
          onPress={() => navigation.navigate('CatchCan')}
        />
      </Section>
    </Screen>
  );
}
