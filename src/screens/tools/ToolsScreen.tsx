import React, { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { QuantityField } from '../../components/fields/QuantityField';
import { Figure, Section } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useGo } from '../../components/useGo';
import { formatDay } from '../../utils/dates';
import { latestBy } from '../../utils/lawn/lists';
import { useFormat } from '../../utils/store/profile';
import { useRecords } from '../../utils/store/records';
import { useActiveZones } from '../../utils/store/zones';
import { entryOf, storedOf } from '../../utils/units/entries';
import { formatFixed, formatNumber } from '../../utils/units/formatNumber';
import { AREA_UNITS, fromStored, UNITS } from '../../utils/units/units';

function Converter(): ReactElement {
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
              : formatNumber(fromStored(sqFt, unit), { digits: 4 })
          }
        />
      ))}
    </Section>
  );
}

export function ToolsScreen(): ReactElement {
  const go = useGo();
  const format = useFormat();
  const zones = useActiveZones();
  const latest = latestBy(useRecords('calibration'), test => test.zoneId);
  return (
    <Screen title="Tools">
      <Converter />
      <Section title="Sprinkler calibration">
        <Text tone="muted">A catch-can test turns the watering plan’s depths into minutes.</Text>
        <View>
          {zones.map(({ id, name }) => {
            const test = latest.get(id);
            const detail = test
              ? `${format.depth(test.rateInPerHr)} an hour · ${formatFixed(test.uniformityPct, 0)}% uniform · ${formatDay(test.date)}`
              : 'Not tested yet';
            return (
              <ListRow
                key={id}
                title={name}
                detail={detail}
                onPress={() => go.navigate('CatchCan', { zoneId: id })}
              />
            );
          })}
        </View>
        <Button
          icon="cup-water"
          label="Run a catch-can test"
          onPress={() => go.navigate('CatchCan')}
        />
      </Section>
    </Screen>
  );
}
