import type { Day } from '../../../types/records/fields';
import type { Profile } from '../../../types/records/profile';
import type { WateringOf } from '../../../types/records/watering';
import type { Weather } from '../../../types/weather';
import { NOON } from '../../base/dates';
import { exceeds } from '../../base/numbers';
import { daysByDate } from '../weather/lawnTime';
import { hundredths, meanOf, type Reading } from '../weather/readings';
import { DAY_HOURS, isScheduled, timeOf, TODAY, type Calendar } from './calendar';
import { inchesIn, rainHours, type RainHour } from './rain';

/** The hours in which to water (Maine YardScaping). */
const MORNING = { from: 6, to: 10 };
export const FREEZING_F = 32;
/** This much water within 24 hours soaks a lawn. */
export const SOAKING_IN = 0.5;

export interface OutlookDay {
  date: Day;
  allowed: boolean;
  away: boolean;
  /** 32 °F or less is due that dawn, or within 24 hours of watering. */
  freezing: boolean;
  /** Rain is likely while the sprinkler would run. */
  rainyMorning: boolean;
  /** From the end of the last soaking rain to the time to water. */
  hoursSinceSoaking: number;
  fallenIn: number;
  forecastIn: number;
  /** The part of the day's rain, fallen or forecast, that comes before the time to water. */
  earlyRainIn: number;
  rainUnknown: boolean;
  /** Where the day's own is unknown, the mean of the days that have one. */
  et0In: Reading;
  et0Unknown: boolean;
}

/** What the plans of all zones share. */
export interface Outlook {
  calendar: Calendar;
  days: OutlookDay[];
  /** The hours that have any rain. */
  wetHours: RainHour[];
  /** From noon on, today's timers have run too. */
  morningOver: boolean;
}

export type WateringRules = Pick<Profile, 'wateringDays' | 'wateringDates' | 'away'>;

/** The hours that bring the rain of 24 hours to a soaking, so a storm is one across midnight. */
function soakingTimes(wetHours: readonly RainHour[]): number[] {
  const dayEnding = (end: number): RainHour[] =>
    wetHours.filter(({ time }) => time > end - DAY_HOURS && time <= end);
  return wetHours
    .map(({ time }) => time)
    .filter(end => hundredths(inchesIn(dayEnding(end))) >= SOAKING_IN);
}

/** A day with no hourly temperatures is taken to have its low at dawn. */
function freezingTimes({ hourly, daily }: Weather, { dayOf }: Calendar): number[] {
  const freezes = (tempF: Reading): boolean => tempF !== null && !exceeds(tempF, FREEZING_F);
  const cold = hourly.filter(({ tempF }) => freezes(tempF));
  const coldDays = daily.filter(
    ({ date, tminF }) => freezes(tminF) && !cold.some(hour => hour.date === date),
  );
  return [
    ...cold.map(({ date, hour }) => timeOf(dayOf(date), hour)),
    ...coldDays.map(({ date }) => timeOf(dayOf(date), MORNING.from)),
  ];
}

export function outlookOf(
  weather: Weather,
  calendar: Calendar,
  { wateringDays, wateringDates, away }: WateringRules,
  gauges: readonly WateringOf<'gauge'>[],
): Outlook {
  const rain = rainHours(weather, calendar, gauges);
  const wetHours = rain.filter(({ inches }) => inches);
  const unknownDays = new Set(rain.filter(({ inches }) => inches === null).map(({ day }) => day));
  const soakings = soakingTimes(wetHours);
  const freezes = freezingTimes(weather, calendar);
  const rows = daysByDate(weather);
  const { dates } = calendar;
  const et0s = dates.map(date => rows.get(date)?.et0In ?? null);
  const usualEt0In = meanOf(et0s, 1);

  const days = dates.map((date, day): OutlookDay => {
    const earliest = day === TODAY ? calendar.now : timeOf(day, 0);
    const start = Math.max(timeOf(day, MORNING.from), earliest);
    const end = Math.max(timeOf(day, MORNING.to), start + 1);
    const hours = wetHours.filter(hour => hour.day === day);
    const total = (where: (hour: RainHour) => boolean): number => inchesIn(hours.filter(where));
    return {
      date,
      allowed: isScheduled({ weekdays: wateringDays, dates: wateringDates }, date),
      away: away !== undefined && away.from <= date && date <= away.to,
      freezing: freezes.some(time => time >= earliest && time < end + DAY_HOURS),
      rainyMorning:
        hundredths(total(({ time, fallen }) => !fallen && time >= start && time < end)) > 0,
      hoursSinceSoaking: start - Math.max(...soakings.filter(time => time <= start)),
      fallenIn: total(({ fallen }) => fallen),
      forecastIn: total(({ fallen }) => !fallen),
      earlyRainIn: total(({ time, fallen }) => time < start || (fallen && day === TODAY)),
      rainUnknown: unknownDays.has(day),
      et0In: et0s[day] ?? usualEt0In,
      et0Unknown: et0s[day] === null,
    };
  });
  return { calendar, days, wetHours, morningOver: calendar.now >= timeOf(TODAY, NOON) };
}

/** The day's rain that comes after the time to water. */
export function laterRainOn({ fallenIn, forecastIn, earlyRainIn }: OutlookDay): number {
  return fallenIn + forecastIn - earlyRainIn;
}
