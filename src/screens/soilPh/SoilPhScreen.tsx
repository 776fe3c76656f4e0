import React, { type ReactElement } from 'react';
import { namedOptions } from '../../components/fields/options';
import { SelectField } from '../../components/fields/SelectField';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { ListRow } from '../../components/ui/ListRow';
import { ListScreen } from '../../components/ui/ListScreen';
import { Text } from '../../components/ui/Text';
import { useNavigate } from '../../components/useNavigate';
import type { ScreenProps } from '../../types/routes';
import { formatDay } from '../../utils/base/dates';
import { newestFirst } from '../../utils/base/lists';
import { dotted } from '../../utils/base/text';
import { standingOf } from '../../utils/lawn/soilPh';
import { useFormat } from '../../utils/store/records/profile';
import { useRecords } from '../../utils/store/records/selectors';
import { PhChart } from './PhChart';
import { useZoneChoices } from './useZoneChoices';

export function SoilPhScreen({ route, navigation }: ScreenProps<'SoilPh'>): ReactElement {
  const format = useFormat();
  const { navigate } = useNavigate();
  const zones = useZoneChoices(route.params?.zoneId);
  const all = useRecords('phReading');
  const zone =
    zones.find(({ id }) => id === (route.params?.zoneId ?? all.at(-1)?.zoneId)) ?? zones[0];
  const readings = newestFirst(all.filter(reading => reading.zoneId === zone?.id));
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
          title={`pH ${format.number(ph)}, ${standingOf(ph)} the band`}
          detail={dotted([formatDay(date), notes])}
          onPress={() => navigate('PhEdit', { id })}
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
          onPress={() => (zone ? navigate('PhEdit', { zoneId: zone.id }) : navigate('ZoneEdit'))}
        />
      }
    />
  );
}
