import * as z from 'zod';
import { placeSchema } from './place';
import { day, instant } from './records/fields';

/** Null where the provider doesn't know. It is never read as 0. */
const reading = z.number().nullable();

/** Rain, its chance and the gust are those of the hour that begins at `at`. */
const hourSchema = z.object({
  /** Milliseconds since 1970. */
  at: z.number(),
  /** `date` and `hour` are what the lawn's own clock says at `at`. */
  date: day,
  hour: z.number(),
  tempF: reading,
  windMph: reading,
  gustMph: reading,
  rainProb: reading,
  rainIn: reading,
  soilTempF: reading,
  /** The sun is up for the whole hour. */
  daylight: z.boolean(),
});
export type WeatherHour = z.infer<typeof hourSchema>;

const pastDaySchema = z.object({
  date: day,
  tmaxF: reading,
  tminF: reading,
  rainIn: reading,
  /** Reference evapotranspiration: what a well-watered grass uses. */
  et0In: reading,
});
export type PastDay = z.infer<typeof pastDaySchema>;

const forecastDaySchema = pastDaySchema.extend({
  windMph: reading,
  gustMph: reading,
  rainProb: reading,
  /** A WMO weather code. */
  weatherCode: reading,
});
export type ForecastDay = z.infer<typeof forecastDaySchema>;

/** The reply of `GET /weather?zip=`. */
export const weatherSchema = placeSchema.extend({
  timezone: z.string(),
  /** When the provider was asked, which a cached copy keeps. */
  fetchedAt: instant,
  /** Made up by the demo. */
  sample: z.boolean(),
  current: z.object({
    tempF: reading,
    humidityPct: reading,
    windMph: reading,
    gustMph: reading,
    weatherCode: reading,
    isDay: z.boolean(),
  }),
  soilTempF: reading,
  daily: z.array(forecastDaySchema),
  hourly: z.array(hourSchema),
  history: z.array(pastDaySchema),
});
export type Weather = z.infer<typeof weatherSchema>;
