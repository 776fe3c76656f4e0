import type { Day } from '../../types/records/fields';
import { daysBetween, formatDay } from '../../utils/base/dates';

const NEAR: Partial<Record<number, string>> = { [-1]: 'yesterday', 0: 'today', 1: 'tomorrow' };

/** "today", "Thursday", or further than a week off, "Jun 3". */
export function dayWord(date: Day, today: Day): string {
  const distance = daysBetween(today, date);
  return NEAR[distance] ?? formatDay(date, Math.abs(distance) < 7 ? 'dddd' : 'MMM D');
}

/** "today", or "on Thursday". */
export function onDay(date: Day, today: Day): string {
  return NEAR[daysBetween(today, date)] ?? `on ${dayWord(date, today)}`;
}

const onDial = (hour: number): number => hour % 12 || 12;
const halfOf = (hour: number): string => (hour % 24 < 12 ? 'am' : 'pm');

export function hourWord(hour: number): string {
  return `${onDial(hour)} ${halfOf(hour)}`;
}

/** "8–11 am", "11 am–2 pm" or "now–2 pm". */
export function hoursWord({
  from,
  to,
  begun,
}: {
  from: number;
  to: number;
  begun?: boolean;
}): string {
  const start = halfOf(from) === halfOf(to) ? onDial(from) : hourWord(from);
  return `${begun ? 'now' : start}–${hourWord(to)}`;
}

/** "Thursday at 9 am" */
export function timeWord({ date, hour }: { date: Day; hour: number }, today: Day): string {
  return `${dayWord(date, today)} at ${hourWord(hour)}`;
}
