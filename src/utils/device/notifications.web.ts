import type * as Native from './notifications';

// A page can notify only while it is open, so timers stand in for the phone's schedule.

const LONGEST_TIMER_MS = 2 ** 31 - 1;
let timers: number[] = [];

export const mayNotify: typeof Native.mayNotify = async () =>
  window.Notification?.permission === 'granted';

export const askToNotify: typeof Native.askToNotify = async () =>
  (await window.Notification?.requestPermission()) === 'granted';

export const openSystemSettings: typeof Native.openSystemSettings = async () => {
  throw new Error('Allow notifications for this site in the browser’s settings.');
};

export const scheduleOnly: typeof Native.scheduleOnly = async wanted => {
  timers.forEach(clearTimeout);
  timers = wanted
    .filter(({ at }) => at > Date.now() && at - Date.now() < LONGEST_TIMER_MS)
    .map(({ id, at, title, body }) =>
      window.setTimeout(
        async () =>
          (await navigator.serviceWorker.ready).showNotification(title, { body, tag: id }),
        at - Date.now(),
      ),
    );
};

export const cancelEveryNotification: typeof Native.cancelEveryNotification = () =>
  scheduleOnly([]);
