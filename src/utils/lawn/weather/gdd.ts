import type { Day } from '../../../types/records/fields';
import type { Weather } from '../../../types/weather';
import { addDays, daysFrom, newYearsDay, yearOf } from '../../base/dates';
import { comingDays, daysByDate, lawnTime } from './lawnTime';

export const GDD_BASE_F = 50;

const THRESHOLDS = [
  { pressure: 'crabgrass', from: 200, to: 350 },
  { pressure: 'dollarSpot', from: 400, to: Infinity },
  { pressure: 'grubs', from: 900, to: 1100 },
] as const;

export type Pressure = (typeof THRESHOLDS)[number]['pressure'];

export interface Stage {
  pressure: Pressure;
  from: number;
  to: number;
  state: 'upcoming' | 'active' | 'passed';
  /** Degree days still to come before it opens. */
  toGo: number;
  /** The day on which the total reached `from`, or is forecast to. Unknown if days are missing. */
  opensOn?: Day;
}

export interface Gdd {
  /** From January 1 to yesterday. With days missing, the true total is at least this. */
  total: number;
  missingDays: number;
  stages: Stage[];
}

export function dailyGdd(tmaxF: number, tminF: number): number {
  return Math.max(0, (tmaxF + tminF) / 2 - GDD_BASE_F);
}

export function gddOf(weather: Weather, now: number): Gdd {
  const today = lawnTime(weather, now).date;
  const days = daysByDate(weather);
  const last = comingDays(weather, now)
    .filter(({ date }) => yearOf(date) === yearOf(today))
    .at(-1);
  const running: { date: Day; total: number }[] = [];
  let [sum, total, missingDays] = [0, 0, 0];
  for (const date of daysFrom(newYearsDay(today), last?.date ?? addDays(today, -1))) {
    const { tmaxF = null, tminF = null } = days.get(date) ?? {};
    if (tmaxF !== null && tminF !== null) {
      sum += dailyGdd(tmaxF, tminF);
      running.push({ date, total: sum });
    } else if (date < today) {
      missingDays += 1;
    }
    if (date < today) {
      total = sum;
    }
  }
  const stages = THRESHOLDS.map(({ pressure, from, to }): Stage => ({
    pressure,
    from,
    to,
    state: total < from ? 'upcoming' : total <= to ? 'active' : 'passed',
    toGo: Math.max(0, from - total),
    opensOn: missingDays > 0 ? undefined : running.find(day => day.total >= from)?.date,
  }));
  return { total, missingDays, stages };
}
