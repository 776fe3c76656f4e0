import { sketchWeather } from '../server/weather/sample/sketchWeather';

const PATCHOGUE = { zip: '11772', lat: 40.76, lon: -72.99, city: 'Patchogue', state: 'NY' };

const DRY_DAY = {
  tminF: 60,
  tmaxF: 78,
  windMph: [5, 5],
  soilTempF: 68,
  et0In: 0.18,
  weatherCode: 0,
};

/** A Monday, before dawn on the lawn. */
export const MONDAY = Date.parse('2027-06-14T06:00-04:00');

/** Dry, mild weather. `every` changes all its days, and `days` each by its distance from today. */
export function weatherWith({
  now = MONDAY,
  every = {},
  days = {},
  zone = 'America/New_York',
} = {}) {
  const sketch = offset => ({ ...DRY_DAY, ...every, ...days[offset] });
  return { ...sketchWeather(PATCHOGUE, zone, now, sketch), sample: false };
}

/** Sets the same readings on each hour that `where` picks. */
export function withHours(weather, readings, where = () => true) {
  const hourly = weather.hourly.map(hour => (where(hour) ? { ...hour, ...readings } : hour));
  return { ...weather, hourly };
}

export function rain(inches, { from = 12, to = 16, chance = 90 } = {}) {
  return { rain: { from, to, inches, chance }, weatherCode: 63 };
}
