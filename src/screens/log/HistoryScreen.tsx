import React, { memo, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, IconButton } from '../../components/Button';
import { CategoryChip } from '../../components/CategoryChip';
import { EmptyState } from '../../components/EmptyState';
import { namedOptions } from '../../components/fields/options';
import { SelectField } from '../../components/fields/SelectField';
import { Columns, Section } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { ListScreen } from '../../components/ListScreen';
import { loggedAmount } from '../../components/productWords';
import { Text } from '../../components/Text';
import { space } from '../../components/theme';
import { useAfterPaint } from '../../components/afterPaint';
import { useGo } from '../../components/useGo';
import type { Application } from '../../types/records/application';
import type { ScreenProps } from '../../types/routes';
import { formatDay } from '../../utils/dates';
import { groupedByProduct } from '../../utils/lawn/log/history';
import { seasonIdOf } from '../../utils/lawn/seasons';
import { selectProductsById, selectZones, selectZonesById } from '../../utils/store/named';
import { useFormat } from '../../utils/store/profile';
import { useRecords, useRefusal } from '../../utils/store/records';
import { selectActiveSeasonYear, selectClosedSeasons } from '../../utils/store/seasons';
import { useAppSelector } from '../../utils/store/store';
import { dotted } from '../../utils/units/words';

const ALL = 'all';

const ProductHeading = memo(({ id, count }: { id: string; count: number }) => {
  const product = useAppSelector(state => selectProductsById(state).get(id));
  return (
    <View style={styles.heading}>
      <Section
        title={`${product?.name ?? 'Unknown product'} (${count})`}
        action={product && <CategoryChip category={product.category} />}
      />
    </View>
  );
});

const EntryRow = memo(({ log }: { log: Application }) => {
  const go = useGo();
  const format = useFormat();
  const zone = useAppSelector(state => selectZonesById(state).get(log.zoneId));
  const refusal = useRefusal('application', log.id);
  const detail = [
    loggedAmount(log, format),
    log.nDelivered > 0 && `${format.nutrient(log.nDelivered)} N per ${format.nutrientBasis}`,
    log.mixId && 'in a mix',
  ];
  return (
    <ListRow
      title={`${formatDay(log.date)} · ${zone?.name ?? 'Unknown zone'}`}
      detail={dotted(detail)}
      onPress={() => go.navigate('LogEdit', { id: log.id })}
    >
      {log.notes !== '' && (
        <Text variant="small" numberOfLines={2}>
          {log.notes}
        </Text>
      )}
      {refusal && <Text variant="small" tone="danger">{`Not synced: ${refusal}`}</Text>}
    </ListRow>
  );
});

export function HistoryScreen({ route, navigation }: ScreenProps<'Log'>): ReactElement {
  const go = useGo();
  // Regrouping years of logs waits until a save has been answered.
  const logs = useAfterPaint(useRecords('application'));
  const zones = useAppSelector(selectZones);
  const activeYear = useAppSelector(selectActiveSeasonYear);
  const closed = useAppSelector(selectClosedSeasons);
  const [zoneId, setZoneId] = useState(ALL);
  const seasons = [
    { value: seasonIdOf(activeYear), label: String(activeYear) },
    ...closed.map(({ id, year }) => ({ value: id, label: `${year}, closed` })),
    { value: ALL, label: 'All seasons' },
  ];
  const seasonId = (seasons.find(({ value }) => value === route.params?.season) ?? seasons[0]!)
    .value;
  const items = useMemo(
    () =>
      groupedByProduct(
        logs.filter(
          log =>
            (zoneId === ALL || log.zoneId === zoneId) &&
            (seasonId === ALL || log.seasonId === seasonId),
        ),
      ),
    [logs, seasonId, zoneId],
  );
  return (
    <ListScreen
      title="History"
      actions={
        <IconButton
          icon="bell-outline"
          label="Reminders"
          tone="onEnamel"
          onPress={() => go.navigate('Reminders')}
        />
      }
      header={
        logs.length > 0 && (
          <Columns>
            <SelectField
              label="Zone"
              options={[{ value: ALL, label: 'All zones' }, ...namedOptions(zones)]}
              value={zoneId}
              onChange={setZoneId}
            />
            <SelectField
              label="Season"
              options={seasons}
              value={seasonId}
              onChange={season => navigation.setParams({ season })}
            />
          </Columns>
        )
      }
      items={items}
      keyOf={item => `${item.kind}/${item.id}`}
      renderRow={item =>
        item.kind === 'product' ? (
          <ProductHeading id={item.id} count={item.count} />
        ) : (
          <EntryRow log={item.log} />
        )
      }
      empty={
        <EmptyState
          icon="clipboard-text-outline"
          title={logs.length > 0 ? 'Nothing logged here' : 'Nothing logged yet'}
          text="Tap “Log this” in the calculator, or log an application below."
        />
      }
      footer={
        <Button
          kind="main"
          icon="plus"
          label="Log an application"
          onPress={() => go.navigate('LogApplication')}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ heading: { paddingTop: space.l } });
