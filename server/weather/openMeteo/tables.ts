import * as z from 'zod';
import { KM_PER_MILE, toStored } from '../../../src/utils/units/units';
import { ProviderFailure } from '../provider';

const value = z.number().nullable();
const units = z.record(z.string(), z.string());
const localMinute = z.iso.datetime({ local: true, precision: -1 });

type Columns = Partial<Record<string, (number | null)[]>>;
type Variable<Names extends readonly string[]> = Names[number];

export const CURRENT = [
  'temperature_2m',
  'relative_humidity_2m',
  'wind_speed_10m',
  'wind_gusts_10m',
  'weather_code',
  'is_day',
] as const;
export const HOURLY = [
  'temperature_2m',
  'wind_speed_10m',
  'wind_gusts_10m',
  'precipitation',
  'precipitation_probability',
  'soil_temperature_6cm',
  'is_day',
] as const;
export const ARCHIVE = ['temperature_2m_max', 'temperature_2m_min'] as const;
export const DAILY = [
  ...ARCHIVE,
  'weather_code',
  'precipitation_sum',
  'precipitation_probability_max',
  'wind_speed_10m_max',
  'wind_gusts_10m_max',
  'et0_fao_evapotranspiration',
] as const;

const each = <Schema>(names: readonly string[], schema: Schema): Record<string, Schema> =>
  Object.fromEntries(names.map(name => [name, schema]));

/** Parallel arrays beside `time`. A variable that is left out is unknown throughout. */
function table(
  names: readonly string[],
  time: z.ZodType<string>,
): z.ZodType<{ time: string[]; columns: Columns }> {
  return z
    .intersection(
      z.object({ time: z.array(time) }),
      z.object(each(names, z.array(value).optional())),
    )
    .transform(({ time: times, ...columns }) => ({ time: times, columns }))
    .refine(
      read => Object.values(read.columns).every(column => column?.length === read.time.length),
      'A column and its times differ in length.',
    );
}

export const archiveReplySchema = z.object({
  daily_units: units,
  daily: table(DAILY, z.iso.date()),
});

export const forecastReplySchema = archiveReplySchema.extend({
  timezone: z.string(),
  utc_offset_seconds: z.number(),
  current_units: units,
  current: z.object(each(CURRENT, value.optional())),
  hourly_units: units,
  hourly: table(HOURLY, localMinute),
});

const same = (given: number): number => given;

/** By the unit that the reply states, so that one which ignores our request is not misread. */
const TO_STORED: Partial<Record<string, (given: number) => number>> = {
  '°F': same,
  'mp/h': same,
  inch: same,
  '%': same,
  'wmo code': same,
  '': same,
  '°C': celsius => (celsius * 9) / 5 + 32,
  'km/h': kmh => kmh / KM_PER_MILE,
  mm: mm => toStored(mm, 'mm'),
};

export function inStoredUnits(given: number | null | undefined, unit?: string): number | null {
  if (given == null) {
    return null;
  }
  const convert = unit === undefined ? undefined : TO_STORED[unit];
  if (!convert) {
    throw new ProviderFailure(`Open-Meteo answered in an unknown unit: ${unit}`);
  }
  return convert(given);
}

/** Reads one cell of a table in stored units. A row past the end is unknown. */
export function cellReader<Names extends readonly string[]>(
  { columns }: { columns: Columns },
  unitOf: Record<string, string>,
): (name: Variable<Names>, row: number) => number | null {
  return (name, row) => inStoredUnits(columns[name]?.[row], unitOf[name]);
}
