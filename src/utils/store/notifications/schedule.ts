import { deviceDay, deviceTime } from '../../base/dates';
import { groupBy } from '../../base/lists';
import { createQueue } from '../../base/queue';
import { cancelEveryNotification, scheduleOnly, type Scheduled } from '../../device/notifications';
import type { Due } from '../../lawn/log/reminders';
import { selectReminders } from '../log/reminders';
import type { AppThunk } from '../store';
import { askToBeNotified, checkPermission } from './permission';

const MORNING_HOUR = 8;
/** iOS keeps 64 and Android 50. The rest are scheduled as these pass. */
const MOST_SCHEDULED = 48;

export type WordsFor = (dueThatDay: readonly Due[]) => Pick<Scheduled, 'title' | 'body'>;

/** One for each day, from today on, on which something falls due. `due` is in date order. */
function notificationsFor(due: readonly Due[], wordsFor: WordsFor): Scheduled[] {
  const today = deviceDay(Date.now());
  return [...groupBy(due, one => one.dueDate)]
    .filter(([day]) => day >= today)
    .slice(0, MOST_SCHEDULED)
    .map(([day, dueThatDay]) => ({
      id: `due-${day}`,
      at: deviceTime(day, MORNING_HOUR).getTime(),
      ...wordsFor(dueThatDay),
    }));
}

// Or an earlier list could be scheduled over a later one.
const enqueue = createQueue();

/** Makes the waiting notifications match the reminders. It asks to notify once there are any. */
export function reconcileNotifications(wordsFor: WordsFor): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { asked, allowed } = await dispatch(checkPermission());
    if (allowed) {
      await enqueue(() => scheduleOnly(notificationsFor(selectReminders(getState()), wordsFor)));
    } else if (!asked && selectReminders(getState()).length > 0) {
      await dispatch(askToBeNotified());
    }
  };
}

export function cancelNotifications(): Promise<void> {
  return enqueue(cancelEveryNotification);
}
