import type { Place } from '../../../src/types/place';
import type { Day } from '../../../src/types/records/fields';
import type { ForecastDay, Weather, WeatherHour } from '../../../src/types/weather';
import { addDays, daysBetween, daysFrom, HOUR_MS } from '../../../src/utils/base/dates';
import { sum } from '../../../src/utils/base/numbers';
import { assembleWeather } from '../assembleWeather';
import { localClock } from '../localClock';
import { DAYS_AHEAD, PAST_DAYS } from '../provider';

/** A day in a few figures, from which its hours are drawn. */
export interface DaySketch {
  tminF: number;
  tmaxF: number;
  /** At dawn and in mid-afternoon. Null leaves the wind unknown. */
  windMph: [number, number] | null;
  soilTempF: number;
  et0In: number;
  weatherCode: number;
  rain?: { from: number; to: number; inches: number; chance: number };
}

const DAYLIGHT = { from: 7, to: 19 };
const WARMEST_HOUR = 15;
const GUST_FACTOR = 1.4;
const DRY_CHANCE = 5;

const tenths = (value: number): number => Math.round(value * 10) / 10;

function drawHour(sketch: DaySketch, hour: number): Omit<WeatherHour, 'at' | 'date' | 'hour'> {
  const warmth = (1 + Math.cos(((hour - WARMEST_HOUR) / 12) * Math.PI)) / 2;
  const between = (low: number, high: number): number => tenths(low + (high - low) * warmth);
  const windMph = sketch.windMph && between(...sketch.windMph);
  const rain = sketch.rain && hour >= sketch.rain.from && hour < sketch.rain.to && sketch.rain;
  return {
    tempF: between(sketch.tminF, sketch.tmaxF),
    windMph,
    gustMph: windMph && tenths(windMph * GUST_FACTOR),
    rainProb: rain ? rain.chance : DRY_CHANCE,
    rainIn: rain ? rain.inches / (rain.to - rain.from) : 0,
    soilTempF: between(sketch.soilTempF - 2, sketch.soilTempF + 2),
    daylight: hour >= DAYLIGHT.from && hour < DAYLIGHT.to,
  };
}

function drawDay(sketch: DaySketch, date: Day, hours: WeatherHour[]): ForecastDay {
  const { tminF, tmaxF, et0In, weatherCode, rain } = sketch;
  const windMph = sketch.windMph && Math.max(...sketch.windMph);
  return {
    date,
    tminF,
    tmaxF,
    et0In,
    weatherCode,
    windMph,
    gustMph: windMph && tenths(windMph * GUST_FACTOR),
    rainProb: rain?.chance ?? DRY_CHANCE,
    rainIn: sum(hours.filter(hour => hour.date === date).map(hour => hour.rainIn ?? 0)),
  };
}

/** Made-up weather around `now`. `sketchOf` is given the day's distance from today. */
export function sketchWeather(
  place: Place,
  timezone: string,
  now: number,
  sketchOf: (offset: number) => DaySketch,
): Weather {
  const clock = localClock(timezone);
  const { date: today, hour: thisHour } = clock(now);
  const dates = daysFrom(addDays(today, -PAST_DAYS), addDays(today, DAYS_AHEAD));
  const sketchAt = (date: Day): DaySketch => sketchOf(daysBetween(today, date));
  const start = (Math.floor(now / HOUR_MS) - (PAST_DAYS + 2) * 24) * HOUR_MS;
  const hourly = Array.from({ length: (dates.length + 3) * 24 }, (_, index) => {
    const at = start + index * HOUR_MS;
    return { at, ...clock(at) };
  })
    .filter(({ date }) => dates.includes(date))
    .map(time => ({ ...time, ...drawHour(sketchAt(time.date), time.hour) }));
  const { tempF, windMph, gustMph, daylight } = drawHour(sketchOf(0), thisHour);
  const { weatherCode } = sketchOf(0);
  return assembleWeather(place, now, {
    timezone,
    sample: true,
    current: { tempF, windMph, gustMph, weatherCode, humidityPct: 55, isDay: daylight },
    hourly,
    days: dates.map(date => drawDay(sketchAt(date), date, hourly)),
  });
}
