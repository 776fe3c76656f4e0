import type { WateringOf } from '../../../types/records/watering';
import type { Weather } from '../../../types/weather';
import { NOON } from '../../base/dates';
import { groupBy } from '../../base/lists';
import { sum } from '../../base/numbers';
import { daysByDate } from '../weather/lawnTime';
import { likelyRainIn, type Reading } from '../weather/readings';
import { timeOf, TODAY, type Calendar } from './calendar';

/** An hour's rain, which is either fallen or forecast and never both. */
export interface RainHour {
  day: number;
  time: number;
  /** An hour that has passed since the weather was fetched is still known only as a forecast. */
  fallen: boolean;
  /** Forecast rain is here only if it is likely. */
  inches: Reading;
  /** A gauge doesn't say when its rain fell: this part may have come at any time from `since`. */
  untimed?: { inches: number; since: number };
}

function modeledRain(weather: Weather, calendar: Calendar): RainHour[] {
  const knownUntil = Math.min(calendar.now, calendar.timeAt(weather.fetchedAt));
  const hoursByDate = groupBy(weather.hourly, ({ date }) => date);
  const rows = daysByDate(weather);
  return calendar.dates.flatMap((date, day): RainHour[] => {
    const hours = hoursByDate.get(date)?.map(hour => {
      const time = timeOf(day, hour.hour);
      const fallen = time < knownUntil;
      const inches = fallen || hour.rainIn === null ? hour.rainIn : likelyRainIn(hour);
      return { day, time, fallen, inches };
    });
    const forecast = weather.daily.find(row => row.date === date);
    const inches = forecast ? likelyRainIn(forecast) : (rows.get(date)?.rainIn ?? null);
    return hours ?? [{ day, time: timeOf(day, NOON), fallen: !forecast && day < TODAY, inches }];
  });
}

/** The reading is spread as the model spread its rain, or put last if the model saw none. */
function spreadReading(inches: number, hours: readonly RainHour[]): void {
  const modeledIn = inchesIn(hours);
  for (const hour of hours) {
    const before = hour.inches ?? 0;
    hour.inches = inches * (modeledIn > 0 ? before / modeledIn : Number(hour === hours.at(-1)));
    hour.untimed = { inches: Math.max(0, hour.inches - before), since: hours[0]!.time };
    hour.fallen = true;
  }
}

/** A reading replaces the model's rain in the hours that no earlier reading covers. */
function applyGauge(rain: RainHour[], gauge: WateringOf<'gauge'>, calendar: Calendar): void {
  const [first, last] = [calendar.dayOf(gauge.from), calendar.dayOf(gauge.date)];
  const readAt = calendar.timeAt(gauge.readAt);
  const named = rain
    .filter(({ day }) => day >= first && day <= last)
    .filter(({ time }, index) => index === 0 || time <= readAt);
  const unread = named.filter(hour => !hour.untimed);
  const latest = named.at(-1);
  if (unread.length > 0) {
    spreadReading(gauge.inches, unread);
  } else if (latest) {
    latest.inches! += gauge.inches;
    latest.untimed = { inches: latest.untimed!.inches + gauge.inches, since: named[0]!.time };
  }
}

/** Every hour's rain, in order. A day that the weather has no hours for is one entry, at noon. */
export function rainHours(
  weather: Weather,
  calendar: Calendar,
  gauges: readonly WateringOf<'gauge'>[],
): RainHour[] {
  const rain = modeledRain(weather, calendar);
  [...gauges]
    .sort((a, b) => Date.parse(a.readAt) - Date.parse(b.readAt))
    .forEach(gauge => applyGauge(rain, gauge, calendar));
  return rain;
}

export function inchesIn(hours: readonly RainHour[]): number {
  return sum(hours.map(({ inches }) => inches ?? 0));
}

/** The part of an hour's rain that is sure to come after that time. */
export function inchesAfter({ time, inches, untimed }: RainHour, after: number): number {
  if (time <= after) {
    return 0;
  }
  return (inches ?? 0) - (untimed && untimed.since <= after ? untimed.inches : 0);
}
