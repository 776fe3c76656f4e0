import React, { memo, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAfterPaint } from '../../components/afterPaint';
import { namedOptions } from '../../components/fields/options';
import { SelectField } from '../../components/fields/SelectField';
import { CategoryChip } from '../../components/product/CategoryChip';
import { loggedAmount } from '../../components/product/productWords';
import { Button, IconButton } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { Columns, Section } from '../../components/ui/Layout';
import { ListRow } from '../../components/ui/ListRow';
import { ListScreen } from '../../components/ui/ListScreen';
import { Text } from '../../components/ui/Text';
import { space } from '../../components/ui/theme';
import { useNavigate } from '../../components/useNavigate';
import type { Application } from '../../types/records/application';
import type { ScreenProps } from '../../types/routes';
import { formatDay } from '../../utils/base/dates';
import { dotted } from '../../utils/base/text';
import { groupedByProduct } from '../../utils/lawn/log/history';
import { seasonIdOf } from '../../utils/lawn/seasons';
import { useAppSelector } from '../../utils/store/hooks';
import { selectActiveSeasonYear, selectClosedSeasons } from '../../utils/store/log/seasons';
import {
  selectProductsById,
  selectZones,
  selectZonesById,
} from '../../utils/store/records/productsAndZones';
import { useFormat } from '../../utils/store/records/profile';
import { useRecords, useRefusal } from '../../utils/store/records/selectors';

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
  const go = useNavigate();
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
  const go = useNavigate();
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
