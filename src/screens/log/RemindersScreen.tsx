import React, { type ReactElement } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { ListScreen } from '../../components/ListScreen';
import { NotificationsOff } from '../../components/reminders/NotificationsOff';
import { ReminderRow } from '../../components/reminders/ReminderRow';
import { useToday } from '../../utils/services/useNow';
import { selectReminders } from '../../utils/store/reminders';
import { useAppSelector } from '../../utils/store/store';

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
