import type { Day } from '../../../types/records/fields';
import type { Profile } from '../../../types/records/profile';
import type { WateringOf } from '../../../types/records/watering';
import type { Weather } from '../../../types/weather';
import { addDays, daysFrom, NOON, weekdayOf } from '../../base/dates';
import { sum } from '../../base/numbers';
import { daysByDate, lawnTime } from '../weather/lawnTime';
import type { Reading } from '../weather/readings';
import { rainHours, type RainHour } from './rain';

/** Today's place in an outlook's days: two weeks lie on each side of it. */
export const TODAY = 14;
export const WEEK = 7;

export interface OutlookDay {
  date: Day;
  weekday: number;
  allowed: boolean;
  fallenIn: number;
  forecastIn: number;
  rainUnknown: boolean;
  et0In: Reading;
}

/** What the plans of all zones share. The rules name a day by its index in `days`. */
export interface Outlook {
  days: OutlookDay[];
  rain: RainHour[];
  /** From noon on, today's timers have run too. */
  morningOver: boolean;
}

export function outlookOf(
  weather: Weather,
  now: number,
  wateringDays: Profile['wateringDays'],
  gauges: readonly WateringOf<'gauge'>[],
): Outlook {
  const { date: today, hour } = lawnTime(weather, now);
  const dates = daysFrom(addDays(today, -TODAY), addDays(today, TODAY));
  const rain = rainHours(weather, now, dates, today, gauges);
  const rows = daysByDate(weather);
  const days = dates.map(date => {
    const hours = rain.filter(other => other.date === date);
    const total = (fallen: boolean): number =>
      sum(hours.map(other => (other.fallen === fallen ? (other.inches ?? 0) : 0)));
    const weekday = weekdayOf(date);
    return {
      date,
      weekday,
      allowed: wateringDays?.includes(weekday) ?? true,
      fallenIn: total(true),
      forecastIn: total(false),
      rainUnknown: hours.some(({ inches }) => inches === null),
      et0In: rows.get(date)?.et0In ?? null,
    };
  });
  return { days, rain, morningOver: hour >= NOON };
}

export function rainOn({ fallenIn, forecastIn }: OutlookDay): number {
  return fallenIn + forecastIn;
}

/** The indexes from `first` to `last`, both included. */
export function span(first: number, last: number): number[] {
  const indexes = [];
  for (let index = first; index <= last; index += 1) {
    indexes.push(index);
  }
  return indexes;
}
