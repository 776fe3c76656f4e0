import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'react-redux';
import { useToday } from '../../utils/device/useNow';
import { useAppSelector } from '../../utils/store/hooks';
import { selectReminders } from '../../utils/store/log/reminders';
import {
  askToBeNotified,
  checkPermission,
  persistedPermission,
} from '../../utils/store/notifications/permission';
import { notificationsFor, reconcileNotifications } from '../../utils/store/notifications/schedule';
import type { AppStore } from '../../utils/store/store';
import { useAttempt } from '../ui/Toast';
import { dueTitle } from './reminderWords';

/** Long enough to stay out of the way of the start, or the save, that set it off. */
const SETTLE_MS = 400;

/** Keeps the phone's notifications equal to the reminders, after every change, sync and restore. */
export function Notifier(): null {
  const store = useStore() as AppStore;
  const attempt = useAttempt();
  const tables = useAppSelector(state => state.records.tables);
  const wasAllowed = useAppSelector(state => persistedPermission.select(state).allowed);
  const today = useToday();

  useEffect(() => {
    let current = true;
    const reconcile = async (): Promise<void> => {
      const reminders = selectReminders(store.getState());
      const { asked, allowed } = await store.dispatch(checkPermission());
      if (current && allowed) {
        await reconcileNotifications(notificationsFor(reminders, dueTitle, Date.now()));
      } else if (current && !asked && reminders.length > 0) {
        // Asked only once there is something to be reminded of.
        await store.dispatch(askToBeNotified());
      }
    };
    const timer = setTimeout(() => attempt(reconcile), SETTLE_MS);
    return () => {
      current = false;
      clearTimeout(timer);
    };
  }, [attempt, store, tables, today, wasAllowed]);

  // The user may have changed the permission in the system's settings.
  useEffect(() => {
    const foreground = AppState.addEventListener('change', () => store.dispatch(checkPermission()));
    return () => foreground.remove();
  }, [store]);
  return null;
}
