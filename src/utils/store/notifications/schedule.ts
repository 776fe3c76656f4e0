import { deviceTime } from '../../base/dates';
import { cancelEveryNotification, scheduleOnly, type Scheduled } from '../../device/notifications';
import { groupBy } from '../../base/lists';
import type { Due } from '../../lawn/log/reminders';
import { createQueue } from '../../base/queue';

const MORNING_HOUR = 8;
/** iOS keeps 64 and Android 50. The rest are scheduled as these pass. */
const MOST_SCHEDULED = 48;
const MOST_NAMED = 4;

/** One for each day on which something falls due. `due` is in date order. */
export function notificationsFor(
  due: readonly Due[],
  titleOf: (due: Due) => string,
  now: number,
): Scheduled[] {
  return [...groupBy(due, one => one.dueDate)]
    .map(([day, jobs]) => ({ day, jobs, at: deviceTime(day, MORNING_HOUR).getTime() }))
    .filter(({ at }) => at > now)
    .slice(0, MOST_SCHEDULED)
    .map(({ day, jobs, at }) => ({
      id: `due-${day}`,
      at,
      title: 'Due today',
      body: [
        ...jobs.slice(0, MOST_NAMED).map(titleOf),
        ...(jobs.length > MOST_NAMED ? [`${jobs.length - MOST_NAMED} more`] : []),
      ].join('; '),
    }));
}

// Or an earlier list could be scheduled over a later one.
const enqueue = createQueue();

export function reconcileNotifications(wanted: readonly Scheduled[]): Promise<void> {
  return enqueue(() => scheduleOnly(wanted));
}

export function cancelNotifications(): Promise<void> {
  return enqueue(cancelEveryNotification);
}
