import type { Job } from '../../../types/job';
import type { Day } from '../../../types/records/fields';
import type { ForecastDay, Weather, WeatherHour } from '../../../types/weather';
import { HOUR_MS } from '../../base/dates';
import { groupBy } from '../../base/lists';
import { closureOn } from '../localRules/closures';
import { comingDays } from '../weather/lawnTime';
import { known, type Reading } from '../weather/readings';
import { dayConditions, hourConditions, type Conditions } from './conditions';
import { isFeeding, rainChanceRead } from './rules';
import { verdictOn, type Breach, type Verdict } from './verdict';

export interface SprayHour extends WeatherHour {
  conditions: Conditions;
  /** The highest chance of rain in the hours that the job needs dry. */
  rainChance: Reading;
  verdict: Verdict;
}

type Range = [low: number, high: number];

export interface SprayWindow {
  date: Day;
  /** Its first hour and the hour at which it ends. Null where the day has no hourly forecast. */
  hours: { from: number; to: number; begun: boolean } | null;
  /** That of its worst hour. */
  verdict: Verdict;
  /** What is wrong with the whole of its day, in the order that each begins. */
  spoilers: Spoiler[];
  windMph: Range | null;
  tempF: Range | null;
  rainProb: Range | null;
}

/** One thing that makes some of a day's hours poor, at its worst. */
interface Spoiler extends Breach {
  /** From the first of those hours to the end of the last. Null where it spoils them all. */
  hours: { from: number; to: number } | null;
}

export interface SprayDay {
  forecast: ForecastDay;
  /** The daylight hours still to come. */
  hours: SprayHour[];
  /** Null when fewer than two daylight hours are left. */
  window: SprayWindow | null;
}

type Rated = Pick<SprayHour, 'conditions' | 'rainChance' | 'verdict'>;

function spoilersOf(day: readonly SprayHour[]): Spoiler[] {
  const broken = day
    .filter(({ verdict }) => verdict.rating === 'poor')
    .flatMap(({ hour, verdict }) => verdict.breaches.map(breach => ({ hour, breach })));
  const excess = ({ value, limit }: Breach): number => Math.abs(value - limit);
  return [...groupBy(broken, ({ breach }) => breach.factor).values()].map(alike => ({
    ...alike.map(({ breach }) => breach).reduce((a, b) => (excess(b) > excess(a) ? b : a)),
    hours: alike.length < day.length ? { from: alike[0]!.hour, to: alike.at(-1)!.hour + 1 } : null,
  }));
}

function windowOf(
  date: Day,
  run: readonly Rated[],
  hours: SprayWindow['hours'],
  spoilers: Spoiler[],
): SprayWindow {
  const range = (read: (hour: Rated) => Reading): Range | null => {
    const values = known(run.map(read));
    return values.length > 0 ? [Math.min(...values), Math.max(...values)] : null;
  };
  const { verdict } = run.reduce((a, b) => (b.verdict.score > a.verdict.score ? b : a));
  return {
    date,
    hours,
    verdict,
    spoilers,
    windMph: range(({ conditions }) => conditions.windMph.value),
    tempF: range(({ conditions }) => conditions.tempF.value),
    rainProb: range(({ rainChance }) => rainChance),
  };
}

/** The longest run that is as good throughout as the day's best two hours in a row. */
function bestRun(hours: readonly SprayHour[]): SprayHour[] {
  const follows = (index: number): boolean => hours[index - 1]?.at === hours[index]!.at - HOUR_MS;
  const bar = Math.min(
    ...hours.map(({ verdict }, index) =>
      follows(index) ? Math.max(verdict.score, hours[index - 1]!.verdict.score) : Infinity,
    ),
  );
  let best: SprayHour[] = [];
  let run: SprayHour[] = [];
  hours.forEach((hour, index) => {
    run = hour.verdict.score > bar ? [] : [...(follows(index) ? run : []), hour];
    best = run.length > best.length ? run : best;
  });
  return best.length >= 2 ? best : [];
}

/** Each day from today, rated by its best run of two or more daylight hours still to come. */
export function sprayDays(weather: Weather, now: number, jobs: readonly Job[]): SprayDay[] {
  const chanceRead = rainChanceRead(jobs);
  const days = comingDays(weather, now);
  const hasHours = new Set(weather.hourly.map(({ date }) => date));
  return days.map((forecast, dayIndex) => {
    const { date } = forecast;
    const closure = jobs.some(isFeeding) ? closureOn(weather.zip, date) : null;
    const rate = (conditions: Conditions): Rated => ({
      conditions,
      rainChance: conditions[chanceRead].value,
      verdict: verdictOn(conditions, jobs, closure),
    });
    if (!hasHours.has(date)) {
      const rated = rate(dayConditions(days.slice(dayIndex), weather.soilTempF));
      const spoilers = rated.verdict.breaches.map(breach => ({ ...breach, hours: null }));
      return { forecast, hours: [], window: windowOf(date, [rated], null, spoilers) };
    }
    const hours = weather.hourly.flatMap((hour, index) =>
      // The hour under way counts while most of it is left.
      hour.date === date && hour.daylight && hour.at + HOUR_MS / 2 > now
        ? [Object.assign(rate(hourConditions(weather.hourly, index)), hour)]
        : [],
    );
    const run = bestRun(hours);
    const [first, last] = [run[0], run.at(-1)];
    const span = first && last && { from: first.hour, to: last.hour + 1, begun: first.at < now };
    return { forecast, hours, window: span ? windowOf(date, run, span, spoilersOf(hours)) : null };
  });
}

const windowsOf = (days: readonly SprayDay[]): SprayWindow[] =>
  days.flatMap(({ window }) => window ?? []);

/** The week's best, or its least bad. Of equals, the soonest. */
export function bestWindow(days: readonly SprayDay[]): SprayWindow | undefined {
  return windowsOf(days).sort((a, b) => a.verdict.score - b.verdict.score)[0];
}

export function nextGoodWindow(days: readonly SprayDay[]): SprayWindow | undefined {
  return windowsOf(days).find(({ verdict }) => verdict.rating === 'good');
}

/** Today's, or once daylight has run out, the next day's. */
export function nearestWindow(days: readonly SprayDay[]): SprayWindow | undefined {
  return windowsOf(days)[0];
}
