import type { Place } from '../../src/types/place';
import type { Day } from '../../src/types/records/fields';
import { weatherSchema, type Weather } from '../../src/types/weather';
import { addDays, DAY_MS, daysFrom, HOUR_MS } from '../../src/utils/base/dates';
import { localClock } from '../weather/localClock';
import { PAST_DAYS, SHOWN_DAYS, type WeatherProvider } from '../weather/provider';

/** What a reading can be on any lawn, by the unit that ends its name. */
const RANGES = [
  { names: /F$/, least: -80, most: 140 },
  { names: /Mph$/, least: 0, most: 200 },
  { names: /(Prob|Pct|Code)$/, least: 0, most: 100 },
  { names: /^rainIn$/, least: 0, most: 30 },
  { names: /^et0In$/, least: 0, most: 0.8 },
];

/** Rounding, and the hour by which a clock change shifts a day. */
const TEMPERATURE_SLACK_F = 5;
const RAIN_SLACK_IN = 0.05;

/** Readings that are missing from most rows, or that can't be in the unit that we asked for. */
function unusableReadings(table: string, rows: readonly Record<string, unknown>[]): string[] {
  return Object.keys(rows[0] ?? {}).flatMap(name => {
    const range = RANGES.find(({ names }) => names.test(name));
    if (!range) {
      return [];
    }
    const known = rows.map(row => row[name]).filter(value => typeof value === 'number');
    if (known.length < rows.length / 2) {
      return `${table} ${name} is missing from ${rows.length - known.length} of ${rows.length} rows.`;
    }
    const wild = known.find(value => value < range.least || value > range.most);
    return wild === undefined
      ? []
      : `${table} ${name} is ${wild}, outside ${range.least} to ${range.most}.`;
  });
}

function missingDays(rows: readonly { date: Day }[], first: Day, last: Day): string[] {
  const missing = daysFrom(first, last).filter(day => !rows.some(({ date }) => date === day));
  return missing.length > 0 ? [`There is no row for ${missing.join(', ')}.`] : [];
}

function missingHours({ hourly }: Weather, now: number): string[] {
  const [from, to] = [now - (PAST_DAYS - 1) * DAY_MS, now + SHOWN_DAYS * DAY_MS];
  const expected = (to - from) / HOUR_MS;
  const given = hourly.filter(({ at }) => at >= from && at < to).length;
  return given === expected ? [] : [`There are ${given} hours where we expect ${expected}.`];
}

/** If the hours don't add up to their days, we have misread a unit or the time stamps. */
function daysUnlikeTheirHours({ history, daily, hourly }: Weather): string[] {
  return [...history, ...daily].flatMap(({ date, tmaxF, tminF, rainIn }) => {
    const hours = hourly.filter(hour => hour.date === date);
    const coldest = (tminF ?? -Infinity) - TEMPERATURE_SLACK_F;
    const hottest = (tmaxF ?? Infinity) + TEMPERATURE_SLACK_F;
    const stray = hours.find(({ tempF }) => tempF !== null && (tempF < coldest || tempF > hottest));
    if (stray) {
      return `${date} runs from ${tminF} to ${tmaxF} °F, but has an hour of ${stray.tempF} °F.`;
    }
    // Open-Meteo's rain day ends at 23:00, and a clock change moves it by another hour.
    const surelyFellIn = hours
      .filter(({ hour }) => hour >= 1 && hour < 22)
      .reduce((sum, hour) => sum + (hour.rainIn ?? 0), 0);
    return rainIn !== null && surelyFellIn > rainIn + RAIN_SLACK_IN
      ? `${date} has ${rainIn} in of rain, but its hours have ${surelyFellIn.toFixed(2)} in.`
      : [];
  });
}

export async function checkForecast(provider: WeatherProvider, place: Place): Promise<string[]> {
  const now = Date.now();
  const weather = weatherSchema.parse(await provider.forecast(place, now));
  const today = localClock(weather.timezone)(now).date;
  return [
    ...missingDays(weather.history, addDays(today, -PAST_DAYS), addDays(today, -1)),
    ...missingDays(weather.daily, today, addDays(today, SHOWN_DAYS - 1)),
    ...missingHours(weather, now),
    ...unusableReadings('The current', [weather.current]),
    ...unusableReadings('The hourly', weather.hourly),
    ...unusableReadings('The daily', weather.daily),
    ...unusableReadings('The past days’', weather.history),
    ...daysUnlikeTheirHours(weather),
  ];
}

/** Asks for the two weeks that end where the forecast's own history begins. */
export async function checkArchive(provider: WeatherProvider, place: Place): Promise<string[]> {
  const last = addDays(localClock('UTC')(Date.now()).date, -PAST_DAYS - 1);
  const first = addDays(last, -13);
  const days = await provider.archive(place, first, last);
  const temperatures = days.map(({ tmaxF, tminF }) => ({ tmaxF, tminF }));
  return [...missingDays(days, first, last), ...unusableReadings('The daily', temperatures)];
}
