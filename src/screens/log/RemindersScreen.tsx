import React, { type ReactElement } from 'react';
import { NotificationsOff } from '../../components/reminders/NotificationsOff';
import { ReminderRow } from '../../components/reminders/ReminderRow';
import { EmptyState } from '../../components/ui/EmptyState';
import { ListScreen } from '../../components/ui/ListScreen';
import { useToday } from '../../utils/device/useNow';
import { useAppSelector } from '../../utils/store/hooks';
import { selectReminders } from '../../utils/store/log/reminders';

export function RemindersScreen(): ReactElement {
  const today = useToday();
  return (
    <ListScreen
      title="Reminders"
      header={<NotificationsOff />}
      items={useAppSelector(selectReminders)}
      keyOf={due => due.id}
      renderRow={due => <ReminderRow due={due} today={today} />}
      empty={
        <EmptyState
          icon="bell-outline"
          title="No reminders"
          text="Give a product a reapply interval and log it. Its next date appears here."
        />
      }
    />
  );
}
