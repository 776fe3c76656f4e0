import type { Day } from '../../../types/records/fields';
import type { Parity } from '../../../types/records/zone';
import type { Weather } from '../../../types/weather';
import { addDays, daysBetween, weekdayOf } from '../../base/dates';
import { lawnTime } from '../weather/lawnTime';

/** The watering rules number the days from two weeks ago, which is as far back as rain is known. */
export const TODAY = 14;
export const WEEK = 7;
/** Two weeks are planned, and the last of those days looks two more ahead. */
export const LAST_PLANNED = TODAY + 2 * WEEK - 1;
const LAST_DAY = LAST_PLANNED + 2 * WEEK;

export const DAY_HOURS = 24;

/** A moment, in hours of the lawn's clock since day 0 began. */
export function timeOf(day: number, hour: number): number {
  return day * DAY_HOURS + hour;
}

/** Turns dates and instants into the rules' days and times. */
export interface Calendar {
  today: Day;
  now: number;
  /** The date of each day. */
  dates: readonly Day[];
  dayOf(date: Day): number;
  timeAt(instant: string): number;
}

export function calendarOf(weather: Weather, nowMs: number): Calendar {
  const clock = lawnTime(weather, nowMs);
  const dayOf = (date: Day): number => TODAY + daysBetween(clock.date, date);
  return {
    today: clock.date,
    now: timeOf(TODAY, clock.hour),
    dates: span(0, LAST_DAY).map(day => addDays(clock.date, day - TODAY)),
    dayOf,
    timeAt(instant) {
      const { date, hour } = lawnTime(weather, Date.parse(instant));
      return timeOf(dayOf(date), hour);
    },
  };
}

/** The days from `first` to `last`, both included. */
export function span(first: number, last: number): number[] {
  const days = [];
  for (let day = first; day <= last; day += 1) {
    days.push(day);
  }
  return days;
}

/** A town's watering days, or a timer's. A part that is absent limits nothing. */
export interface Schedule {
  weekdays?: readonly number[];
  dates?: Parity;
}

export function isScheduled({ weekdays, dates }: Schedule, date: Day): boolean {
  const parity: Parity = Number(date.slice(-2)) % 2 === 1 ? 'odd' : 'even';
  return (dates ?? parity) === parity && (weekdays?.includes(weekdayOf(date)) ?? true);
}
