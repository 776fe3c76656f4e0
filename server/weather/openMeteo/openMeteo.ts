import type { Place } from '../../../src/types/place';
import type { Settings } from '../../settings';
import { asPastDay } from '../assembleWeather';
import { DAYS_AHEAD, PAST_DAYS, type WeatherProvider } from '../provider';
import { Host } from './host';
import { readDays, readForecast } from './readReply';
import { ARCHIVE, CURRENT, DAILY, HOURLY } from './tables';

/** With the wait for the archive, this stays inside the app's own 10 s. */
const FORECAST_TIMEOUT_MS = 6000;
const ARCHIVE_TIMEOUT_MS = 30_000;

type Addresses = Pick<Settings, 'OPEN_METEO_URL' | 'OPEN_METEO_ARCHIVE_URL' | 'OPEN_METEO_KEY'>;

export function endpointsOf(settings: Addresses): { forecast: string; archive: string } {
  const plan = settings.OPEN_METEO_KEY ? 'customer-' : '';
  const forecast = settings.OPEN_METEO_URL ?? `https://${plan}api.open-meteo.com`;
  const archive = settings.OPEN_METEO_ARCHIVE_URL ?? `https://${plan}archive-api.open-meteo.com`;
  return { forecast: `${forecast}/v1/forecast`, archive: `${archive}/v1/archive` };
}

const about = ({ lat, lon }: Place): Record<string, string> => ({
  latitude: String(lat),
  longitude: String(lon),
  timezone: 'auto',
  temperature_unit: 'fahrenheit',
});

export function openMeteo(settings: Addresses): WeatherProvider {
  const urls = endpointsOf(settings);
  const forecastHost = new Host(urls.forecast, settings.OPEN_METEO_KEY, FORECAST_TIMEOUT_MS);
  const archiveHost = new Host(urls.archive, settings.OPEN_METEO_KEY, ARCHIVE_TIMEOUT_MS);
  return {
    async forecast(place, now) {
      const body = await forecastHost.get({
        ...about(place),
        current: CURRENT.join(),
        hourly: HOURLY.join(),
        daily: DAILY.join(),
        wind_speed_unit: 'mph',
        precipitation_unit: 'inch',
        past_days: String(PAST_DAYS),
        // Open-Meteo counts today as the first.
        forecast_days: String(DAYS_AHEAD + 1),
      });
      return readForecast(body, place, now);
    },
    async archive(place, from, to) {
      const body = await archiveHost.get({
        ...about(place),
        daily: ARCHIVE.join(),
        start_date: from,
        end_date: to,
      });
      return readDays(body).map(asPastDay);
    },
  };
}
