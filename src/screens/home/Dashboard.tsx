import React, { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Section } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { loggedAmount } from '../../components/productWords';
import { NotificationsOff } from '../../components/reminders/NotificationsOff';
import { ReminderRow } from '../../components/reminders/ReminderRow';
import { Text } from '../../components/Text';
import { useGo } from '../../components/useGo';
import type { Application } from '../../types/records/application';
import type { Day } from '../../types/records/fields';
import { formatDay } from '../../utils/dates';
import { lastApplications } from '../../utils/lawn/log/history';
import { selectProductsById } from '../../utils/store/named';
import { useFormat } from '../../utils/store/profile';
import { useRecords } from '../../utils/store/records';
import { selectReminders } from '../../utils/store/reminders';
import { useAppSelector } from '../../utils/store/store';
import { useActiveZones } from '../../utils/store/zones';
import { formatNumber } from '../../utils/units/formatNumber';
import { dotted, listOf } from '../../utils/units/words';

const SHOWN = 4;

export function ComingUp({ today }: { today: Day }): ReactElement {
  const go = useGo();
  const reminders = useAppSelector(selectReminders);
  return (
    <Section
      title="Reminders"
      action={
        reminders.length > SHOWN && (
          <Button
            kind="plain"
            label={`See all ${formatNumber(reminders.length)}`}
            onPress={() => go.navigate('Reminders')}
          />
        )
      }
    >
      {reminders.length === 0 ? (
        <Text tone="muted">
          Nothing is due. Log a product that has a reapply interval, and its next date appears here.
        </Text>
      ) : (
        <NotificationsOff />
      )}
      <View>
        {reminders.slice(0, SHOWN).map(due => (
          <ReminderRow key={due.id} due={due} today={today} />
        ))}
      </View>
    </Section>
  );
}

export function LastApplications(): ReactElement {
  const go = useGo();
  const format = useFormat();
  const zones = useActiveZones();
  const logs = useRecords('application');
  const products = useAppSelector(selectProductsById);
  const latest = useMemo(() => lastApplications(logs), [logs]);
  const nameOf = (log: Application): string =>
    products.get(log.productId)?.name ?? 'Unknown product';
  return (
    <Section title="Last application">
      <View>
        {zones.length === 0 && (
          <ListRow title="Add a zone" icon="plus" onPress={() => go.navigate('ZoneEdit')} />
        )}
        {zones.map(({ id, name }) => {
          const mixed = latest.get(id) ?? [];
          const [log] = mixed;
          return log ? (
            <ListRow
              key={id}
              title={name}
              detail={dotted([
                listOf(mixed.map(nameOf)),
                mixed.length === 1 && loggedAmount(log, format),
                formatDay(log.date),
              ])}
              onPress={() => go.navigate('LogEdit', { id: log.id })}
            />
          ) : (
            <ListRow
              key={id}
              title={name}
              detail="Nothing logged yet"
              onPress={() => go.navigate('LogApplication', { zoneId: id })}
            />
          );
        })}
      </View>
    </Section>
  );
}
