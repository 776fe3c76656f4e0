import React, { type ReactElement } from 'react';
import { View } from 'react-native';
import { loggedAmount } from '../../components/product/productWords';
import { NotificationsOff } from '../../components/reminders/NotificationsOff';
import { ReminderRow } from '../../components/reminders/ReminderRow';
import { Button } from '../../components/ui/Button';
import { Section } from '../../components/ui/Layout';
import { ListRow } from '../../components/ui/ListRow';
import { Text } from '../../components/ui/Text';
import { useNavigate } from '../../components/useNavigate';
import type { Application } from '../../types/records/application';
import type { Day } from '../../types/records/fields';
import { formatDay } from '../../utils/base/dates';
import { dotted, listOf } from '../../utils/base/text';
import { lastApplications } from '../../utils/lawn/log/history';
import { useAppSelector } from '../../utils/store/hooks';
import { selectReminders } from '../../utils/store/log/reminders';
import { selectProductsById, useActiveZones } from '../../utils/store/records/productsAndZones';
import { useFormat } from '../../utils/store/records/profile';
import { useRecords } from '../../utils/store/records/selectors';

const SHOWN = 4;

export function ComingUp({ today }: { today: Day }): ReactElement {
  const format = useFormat();
  const navigation = useNavigate();
  const reminders = useAppSelector(selectReminders);
  return (
    <Section
      title="Reminders"
      action={
        reminders.length > SHOWN && (
          <Button
            kind="plain"
            label={`See all ${format.number(reminders.length)}`}
            onPress={() => navigation.navigate('Reminders')}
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
  const navigation = useNavigate();
  const format = useFormat();
  const zones = useActiveZones();
  const logs = useRecords('application');
  const products = useAppSelector(selectProductsById);
  const latest = lastApplications(logs);
  const nameOf = (log: Application): string =>
    products.get(log.productId)?.name ?? 'Unknown product';
  return (
    <Section title="Last application">
      <View>
        {zones.length === 0 && (
          <ListRow title="Add a zone" icon="plus" onPress={() => navigation.navigate('ZoneEdit')} />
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
              onPress={() => navigation.navigate('LogEdit', { id: log.id })}
            />
          ) : (
            <ListRow
              key={id}
              title={name}
              detail="Nothing logged yet"
              onPress={() => navigation.navigate('LogApplication', { zoneId: id })}
            />
          );
        })}
      </View>
    </Section>
  );
}
