import React, { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { namedOptions } from '../../components/fields/options';
import { SelectField } from '../../components/fields/SelectField';
import { CategoryChip } from '../../components/product/CategoryChip';
import { Button, IconButton } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { Columns, Section } from '../../components/ui/Layout';
import { ListScreen } from '../../components/ui/ListScreen';
import { space } from '../../components/ui/theme';
import { useNavigate } from '../../components/useNavigate';
import type { ScreenProps } from '../../types/routes';
import { yearOf } from '../../utils/base/dates';
import { groupedByProduct } from '../../utils/lawn/log/history';
import { namesIn, type Names } from '../../utils/lawn/log/seasonNames';
import { firstOpenYear, seasonIdOf } from '../../utils/lawn/seasons';
import { useAppSelector } from '../../utils/store/hooks';
import { selectCurrentNames, selectSeasons } from '../../utils/store/log/seasons';
import { HistoryRow } from './HistoryRow';
import { useLogContext } from './useLogContext';

const ALL = 'all';

function ProductHeading({
  id,
  count,
  names,
}: {
  id: string;
  count: number;
  names: Names;
}): ReactElement {
  const product = names.products.get(id);
  return (
    <View style={styles.heading}>
      <Section
        title={`${product?.name ?? 'Unknown product'} (${count})`}
        action={product && <CategoryChip category={product.category} />}
      />
    </View>
  );
}

export function HistoryScreen({ route, navigation }: ScreenProps<'Log'>): ReactElement {
  const { navigate } = useNavigate();
  const { logs, zones, closed, today } = useLogContext();
  const seasons = useAppSelector(state => selectSeasons(state, yearOf(today)));
  const currentNames = useAppSelector(selectCurrentNames);

  const [pickedZoneId, pickZone] = useState(ALL);
  // The zone may have been deleted since it was picked.
  const zoneId = zones.has(pickedZoneId) ? pickedZoneId : ALL;
  const seasonOptions = [
    ...seasons.map(one => ({ value: one.id, label: `${one.year}${one.closed ? ', closed' : ''}` })),
    { value: ALL, label: 'All seasons' },
  ];
  const seasonId =
    seasonOptions.find(({ value }) => value === route.params?.season)?.value ??
    seasonIdOf(firstOpenYear(yearOf(today), closed));
  const season = seasons.find(({ id }) => id === seasonId);

  const names = season ? namesIn(season, currentNames) : currentNames;
  const items = groupedByProduct(
    (season?.logs ?? logs).filter(log => zoneId === ALL || log.zoneId === zoneId),
  );
  return (
    <ListScreen
      title="History"
      actions={
        <IconButton
          icon="bell-outline"
          label="Reminders"
          tone="onEnamel"
          onPress={() => navigate('Reminders')}
        />
      }
      header={
        logs.length > 0 && (
          <Columns>
            <SelectField
              label="Zone"
              options={[{ value: ALL, label: 'All zones' }, ...namedOptions([...zones.values()])]}
              value={zoneId}
              onChange={pickZone}
            />
            <SelectField
              label="Season"
              options={seasonOptions}
              value={seasonId}
              onChange={id => navigation.setParams({ season: id })}
            />
          </Columns>
        )
      }
      items={items}
      keyOf={item => `${item.kind}/${item.id}`}
      renderRow={item =>
        item.kind === 'product' ? (
          <ProductHeading id={item.id} count={item.count} names={names} />
        ) : (
          <HistoryRow log={item.log} names={names} />
        )
      }
      empty={
        <EmptyState
          icon="clipboard-text-outline"
          title={logs.length > 0 ? 'Nothing logged here' : 'Nothing logged yet'}
          text={
            logs.length > 0
              ? 'Pick another zone or season above, or log an application below.'
              : 'Tap “Log this” in the calculator, or log an application below.'
          }
        />
      }
      footer={
        <Button
          kind="main"
          icon="plus"
          label="Log an application"
          onPress={() => navigate('LogApplication')}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ heading: { paddingTop: space.l } });
