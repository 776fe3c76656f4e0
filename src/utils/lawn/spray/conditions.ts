import type { ForecastDay, WeatherHour } from '../../../types/weather';
import { sum } from '../../base/numbers';
import { hundredths, known, likelyRainIn, type Reading } from '../weather/readings';

/** A figure over a span of hours. With a gap in the span, the true one is at least `value`. */
interface Measure {
  value: Reading;
  whole: boolean;
}

/** What the rules need to know of one hour, and of the hours after it. */
export interface Conditions {
  windMph: Measure;
  gustMph: Measure;
  tempF: Measure;
  soilTempF: Measure;
  rainIn: Measure;
  rainProb6h: Measure;
  rainProb24h: Measure;
  highF24h: Measure;
  rainIn48h: Measure;
  likelyRainIn3Days: number;
}

const single = (value: Reading): Measure => ({ value, whole: value !== null });
const highest = (values: number[]): number => Math.max(...values);
const total = (values: number[]): number => hundredths(sum(values));

function over<Row>(
  rows: readonly Row[],
  count: number,
  read: (row: Row) => Reading,
  combine: (values: number[]) => number,
): Measure {
  const values = known(rows.slice(0, count).map(read));
  return { value: values.length > 0 ? combine(values) : null, whole: values.length === count };
}

function conditionsAtStartOf(ahead: readonly WeatherHour[]): Conditions {
  const hour = ahead[0]!;
  return {
    windMph: single(hour.windMph),
    gustMph: single(hour.gustMph),
    tempF: single(hour.tempF),
    soilTempF: single(hour.soilTempF),
    rainIn: single(hour.rainIn),
    rainProb6h: over(ahead, 6, ({ rainProb }) => rainProb, highest),
    rainProb24h: over(ahead, 24, ({ rainProb }) => rainProb, highest),
    // The 24 hours run to the instant at which the 25th begins.
    highF24h: over(ahead, 25, ({ tempF }) => tempF, highest),
    rainIn48h: over(ahead, 48, ({ rainIn }) => rainIn, total),
    likelyRainIn3Days: total(ahead.map(likelyRainIn)),
  };
}

/** They are the same for every job, and Home rates a job for each of its reminders. */
const workedOut = new WeakMap<readonly WeatherHour[], Conditions[]>();

export function hourConditions(hourly: readonly WeatherHour[], index: number): Conditions {
  const byHour = workedOut.get(hourly) ?? [];
  workedOut.set(hourly, byHour);
  return (byHour[index] ??= conditionsAtStartOf(hourly.slice(index, index + 72)));
}

/** For a day with no hours, its row stands in. `ahead` begins with that day. */
export function dayConditions(ahead: readonly ForecastDay[], soilTempF: Reading): Conditions {
  const day = ahead[0]!;
  return {
    windMph: single(day.windMph),
    gustMph: single(day.gustMph),
    tempF: single(day.tmaxF),
    soilTempF: single(soilTempF),
    rainIn: single(day.rainIn),
    rainProb6h: single(day.rainProb),
    rainProb24h: single(day.rainProb),
    highF24h: single(day.tmaxF),
    rainIn48h: over(ahead, 2, ({ rainIn }) => rainIn, total),
    likelyRainIn3Days: total(ahead.slice(0, 3).map(likelyRainIn)),
  };
}
