import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useToday } from '../../utils/device/useNow';
import { useAppDispatch, useAppSelector } from '../../utils/store/hooks';
import { persistedPermission } from '../../utils/store/notifications/permission';
import { reconcileNotifications, type WordsFor } from '../../utils/store/notifications/schedule';
import { useAttempt } from '../ui/Toast';
import { dueTitle } from './reminderWords';

/** Long enough to stay out of the way of the start, or the save, that set it off. */
const SETTLE_MS = 400;
const MOST_NAMED = 4;

const wordsFor: WordsFor = due => {
  const named = due.slice(0, MOST_NAMED).map(dueTitle).join('; ');
  const others = due.length - MOST_NAMED;
  return { title: 'Due today', body: others > 0 ? `${named}; ${others} more` : named };
};

/** Keeps the phone's notifications equal to the reminders, after every change, sync and restore. */
export function Notifier(): null {
  const dispatch = useAppDispatch();
  const attempt = useAttempt();
  const tables = useAppSelector(state => state.records.tables);
  const allowed = useAppSelector(state => persistedPermission.select(state).allowed);
  const today = useToday();

  useEffect(() => {
    const reconcile = (): void => void attempt(() => dispatch(reconcileNotifications(wordsFor)));
    const timer = setTimeout(reconcile, SETTLE_MS);
    // The permission or the time zone may have changed while the app was away.
    const foreground = AppState.addEventListener(
      'change',
      state => state === 'active' && reconcile(),
    );
    return () => {
      clearTimeout(timer);
      foreground.remove();
    };
  }, [allowed, attempt, dispatch, tables, today]);
  return null;
}
