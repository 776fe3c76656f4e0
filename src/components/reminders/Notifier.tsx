import { useEffect } from 'react';
import {
  notificationsFor,
  reconcileNotifications,
} from '../../utils/services/reminderNotifications';
import { useToday } from '../../utils/services/useNow';
import { selectReminders } from '../../utils/store/reminders';
import { useAppSelector } from '../../utils/store/store';
import { useAttempt } from '../Toast';
import { dueTitle } from './reminderWords';
import { useNotifying } from './useNotifying';

/** Keeps the phone's notifications equal to the reminders, after every change, sync and restore. */
export function Notifier(): null {
  const reminders = useAppSelector(selectReminders);
  const { allowed, asked, ask } = useNotifying();
  const attempt = useAttempt();
  const today = useToday();

  // Asked only once there is something to be reminded of.
  const shouldAsk = reminders.length > 0 && !asked && !allowed;
  useEffect(() => void (shouldAsk && attempt(ask)), [ask, attempt, shouldAsk]);

  useEffect(() => {
    if (allowed) {
      void attempt(() => reconcileNotifications(notificationsFor(reminders, dueTitle, Date.now())));
    }
  }, [allowed, attempt, reminders, today]);
  return null;
}
