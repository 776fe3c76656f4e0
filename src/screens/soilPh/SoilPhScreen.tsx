import React, { useMemo, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { namedOptions } from '../../components/fields/options';
import { SelectField } from '../../components/fields/SelectField';
import { ListRow } from '../../components/ListRow';
import { ListScreen } from '../../components/ListScreen';
import { Text } from '../../components/Text';
import { useGo } from '../../components/useGo';
import type { ScreenProps } from '../../types/routes';
import { formatDay } from '../../utils/dates';
import { newestFirst } from '../../utils/lawn/lists';
import { standingOf } from '../../utils/lawn/soilPh';
import { selectZones } from '../../utils/store/named';
import { useRecords } from '../../utils/store/records';
import { useAppSelector } from '../../utils/store/store';
import { formatNumber } from '../../utils/units/formatNumber';
import { dotted } from '../../utils/units/words';
import { PhChart } from './PhChart';

export function SoilPhScreen({ route, navigation }: ScreenProps<'SoilPh'>): ReactElement {
  const go = useGo();
  const zones = useAppSelector(selectZones);
  const all = useRecords('phReading');
  const zone =
    zones.find(({ id }) => id === (route.params?.zoneId ?? all.at(-1)?.zoneId)) ??
    zones.find(({ archived }) => !archived);
  const readings = useMemo(
    () => newestFirst(all.filter(reading => reading.zoneId === zone?.id)),
    [all, zone],
  );
  return (
    <ListScreen
      title="Soil pH"
      header={
        zone && (
          <>
            <SelectField
              label="Zone"
              options={namedOptions(zones)}
              value={zone.id}
              onChange={zoneId => navigation.setParams({ zoneId })}
            />
            {readings.length > 0 && <PhChart readings={[...readings].reverse()} />}
            {zone.grassType === 'Centipede' && (
              <Text tone="muted">
                Centipede grass prefers pH 5 to 6, so a reading below the band suits it.
              </Text>
            )}
          </>
        )
      }
      items={readings}
      keyOf={reading => reading.id}
      renderRow={({ id, ph, date, notes }) => (
        <ListRow
          title={`pH ${formatNumber(ph)}, ${standingOf(ph)} the band`}
          detail={dotted([formatDay(date), notes])}
          onPress={() => go.navigate('PhEdit', { id })}
        />
      )}
      empty={
        <EmptyState
          icon="test-tube"
          title="No readings yet"
          text={
            zone
              ? 'Add the pH from a soil test or a meter to start the chart.'
              : 'Readings belong to a zone, so add one first.'
          }
        />
      }
      footer={
        <Button
          kind="main"
          icon="plus"
          label={zone ? 'Add a reading' : 'Add a zone'}
          onPress={() =>
            zone ? go.navigate('PhEdit', { zoneId: zone.id }) : go.navigate('ZoneEdit')
          }
        />
      }
    />
  );
}
