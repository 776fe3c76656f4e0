import type * as z from 'zod';
import type { Place } from '../../../src/types/place';
import type { ForecastDay, Weather, WeatherHour } from '../../../src/types/weather';
import { assembleWeather } from '../assembleWeather';
import { localClock } from '../localClock';
import {
  archiveReplySchema,
  cellReader,
  forecastReplySchema,
  inStoredUnits,
  type CURRENT,
  type DAILY,
  type HOURLY,
} from './tables';

/** For a reply that doesn't say when the sun is up. */
const SURE_DAYLIGHT = { from: 8, to: 17 };

export function readDays(body: unknown): ForecastDay[] {
  const { daily, daily_units } = archiveReplySchema.parse(body);
  const cell = cellReader<typeof DAILY>(daily, daily_units);
  return daily.time.map((date, row) => ({
    date,
    tmaxF: cell('temperature_2m_max', row),
    tminF: cell('temperature_2m_min', row),
    rainIn: cell('precipitation_sum', row),
    et0In: cell('et0_fao_evapotranspiration', row),
    windMph: cell('wind_speed_10m_max', row),
    gustMph: cell('wind_gusts_10m_max', row),
    rainProb: cell('precipitation_probability_max', row),
    weatherCode: cell('weather_code', row),
  }));
}

function readHours(reply: z.infer<typeof forecastReplySchema>): WeatherHour[] {
  const cell = cellReader<typeof HOURLY>(reply.hourly, reply.hourly_units);
  const clock = localClock(reply.timezone);
  return reply.hourly.time.map((time, row) => {
    // One offset is applied to the whole reply, even across a clock change.
    const at = Date.parse(`${time}Z`) - reply.utc_offset_seconds * 1000;
    const { date, hour } = clock(at);
    // Rain, its chance and gusts are stamped with the end of their hour.
    const end = row + 1;
    const sunIsUp = cell('is_day', row);
    return {
      at,
      date,
      hour,
      tempF: cell('temperature_2m', row),
      windMph: cell('wind_speed_10m', row),
      soilTempF: cell('soil_temperature_6cm', row),
      gustMph: cell('wind_gusts_10m', end),
      rainProb: cell('precipitation_probability', end),
      rainIn: cell('precipitation', end),
      daylight:
        sunIsUp === null
          ? hour >= SURE_DAYLIGHT.from && hour < SURE_DAYLIGHT.to
          : sunIsUp === 1 && cell('is_day', end) === 1,
    };
  });
}

export function readForecast(body: unknown, place: Place, now: number): Weather {
  const reply = forecastReplySchema.parse(body);
  const current = (name: (typeof CURRENT)[number]): number | null =>
    inStoredUnits(reply.current[name], reply.current_units[name]);
  return assembleWeather(place, now, {
    timezone: reply.timezone,
    sample: false,
    current: {
      tempF: current('temperature_2m'),
      humidityPct: current('relative_humidity_2m'),
      windMph: current('wind_speed_10m'),
      gustMph: current('wind_gusts_10m'),
      weatherCode: current('weather_code'),
      isDay: current('is_day') !== 0,
    },
    hourly: readHours(reply),
    days: readDays(body),
  });
}
