import type { Day } from '../../../types/records/fields';
import type { ForecastDay, PastDay, Weather } from '../../../types/weather';
import { addDays, deviceDay, HOUR_MS } from '../../base/dates';

const STALE_AFTER_MS = 6 * HOUR_MS;

interface LawnTime {
  date: Day;
  hour: number;
}

/** The lawn's own day and hour, wherever the phone is. The weather's hours carry its clock. */
export function lawnTime({ hourly }: Weather, now: number): LawnTime {
  const nearest = hourly.find(({ at }) => at + HOUR_MS > now) ?? hourly.at(-1);
  if (!nearest) {
    return { date: deviceDay(now), hour: new Date(now).getHours() };
  }
  const hours = nearest.hour + Math.floor((now - nearest.at) / HOUR_MS);
  const days = Math.floor(hours / 24);
  return { date: addDays(nearest.date, days), hour: hours - days * 24 };
}

export function ageOf(weather: Weather, now: number): number {
  return Math.max(0, now - Date.parse(weather.fetchedAt));
}

export function isStale(weather: Weather, now: number): boolean {
  return ageOf(weather, now) > STALE_AFTER_MS;
}

/** The forecast for the week from today. It is empty once a copy has run out. */
export function comingDays(weather: Weather, now: number): ForecastDay[] {
  const today = lawnTime(weather, now).date;
  const nextWeek = addDays(today, 7);
  return weather.daily.filter(({ date }) => date >= today && date < nextWeek);
}

/** In an old copy, days that were forecast stand in for the history that it lacks. */
export function daysByDate({ history, daily }: Weather): Map<Day, PastDay> {
  return new Map([...history, ...daily].map(day => [day.date, day]));
}
