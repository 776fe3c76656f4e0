import moment from 'moment';
import type { Day } from '../../types/records/fields';

const DAY = 'YYYY-MM-DD';
export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const NOON = 12;

// Days are counted in UTC, where none is 23 or 25 hours long. Date.parse reads a bare day as UTC,
// and is fast enough for loops over years of records.
export function addDays(day: Day, count: number): Day {
  return new Date(Date.parse(day) + count * DAY_MS).toISOString().slice(0, 10);
}

/** Negative when `to` is the earlier day. */
export function daysBetween(from: Day, to: Day): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

/** Each day of a span, both ends included. None when `last` is the earlier day. */
export function daysFrom(first: Day, last: Day): Day[] {
  return Array.from({ length: daysBetween(first, last) + 1 }, (_, count) => addDays(first, count));
}

/** Short names, from Sunday. */
export const WEEKDAYS: readonly string[] = moment.weekdaysShort();

/** 0 for Sunday. */
export function weekdayOf(day: Day): number {
  return new Date(day).getUTCDay();
}

export function yearOf(day: Day): number {
  return Number(day.slice(0, 4));
}

/** January 1 of that day's year. */
export function newYearsDay(day: Day): Day {
  return `${day.slice(0, 4)}-01-01`;
}

/** The day on this device's calendar. */
export function deviceDay(at: Date | number): Day {
  return moment(at).format(DAY);
}

/** That hour of that day on this device's clock. */
export function deviceTime(day: Day, hour: number): Date {
  return moment(day, DAY).hour(hour).toDate();
}

/** `pattern` takes moment's tokens. */
export function formatDay(day: Day, pattern = 'MMM D, YYYY'): string {
  return moment.utc(day, DAY).format(pattern);
}

/** "5 minutes", "8 hours", "2 days". */
export function formatDuration(ms: number): string {
  return moment.duration(ms).humanize();
}
