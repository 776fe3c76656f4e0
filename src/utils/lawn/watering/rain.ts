import type { Day } from '../../../types/records/fields';
import type { WateringOf } from '../../../types/records/watering';
import type { Weather } from '../../../types/weather';
import { HOUR_MS, NOON } from '../../base/dates';
import { sum } from '../../base/numbers';
import { daysByDate } from '../weather/lawnTime';
import { likelyRainIn, type Reading } from '../weather/readings';

/** An hour's rain, which is either fallen or forecast and never both. */
export interface RainHour {
  date: Day;
  hour: number;
  /** When the hour ends. */
  endsAt: number;
  fallen: boolean;
  /** Forecast rain is here only if it is likely. */
  inches: Reading;
}

function modelledRain(
  weather: Weather,
  now: number,
  dates: readonly Day[],
  today: Day,
): RainHour[] {
  const fetchedAt = Date.parse(weather.fetchedAt);
  const hours = weather.hourly.map(({ at, date, hour, rainIn, rainProb }): RainHour => {
    const endsAt = at + HOUR_MS;
    // An hour that has passed since the copy was fetched is still known only as a forecast.
    const observed = endsAt <= Math.min(now, fetchedAt);
    const inches = observed || rainIn === null ? rainIn : likelyRainIn({ rainIn, rainProb });
    return { date, hour, endsAt, fallen: endsAt <= now, inches };
  });
  const hasHours = new Set(hours.map(({ date }) => date));
  const rows = daysByDate(weather);
  const wholeDays = dates
    .filter(date => !hasHours.has(date))
    .map((date): RainHour => {
      const forecast = weather.daily.find(day => day.date === date);
      const inches = forecast ? likelyRainIn(forecast) : (rows.get(date)?.rainIn ?? null);
      return { date, hour: NOON, endsAt: 0, fallen: date < today, inches };
    });
  return [...hours, ...wholeDays];
}

/** The reading is spread as the model spread its rain, or put last if the model saw none. */
function applyGauge(hours: RainHour[], gauge: WateringOf<'gauge'>): void {
  const readAt = Date.parse(gauge.readAt);
  const covered = hours.filter(
    ({ date, endsAt }) => date >= gauge.from && date <= gauge.date && endsAt - HOUR_MS <= readAt,
  );
  const modelled = sum(covered.map(({ inches }) => inches ?? 0));
  const last = covered.at(-1);
  for (const hour of covered) {
    const share = modelled > 0 ? (hour.inches ?? 0) / modelled : Number(hour === last);
    Object.assign(hour, { inches: gauge.inches * share, fallen: true });
  }
}

/** The rain of `dates`. Where gauge readings overlap, the later one stands. */
export function rainHours(
  weather: Weather,
  now: number,
  dates: readonly Day[],
  today: Day,
  gauges: readonly WateringOf<'gauge'>[],
): RainHour[] {
  const hours = modelledRain(weather, now, dates, today);
  [...gauges]
    .sort((a, b) => Date.parse(a.readAt) - Date.parse(b.readAt))
    .forEach(gauge => applyGauge(hours, gauge));
  return hours;
}
