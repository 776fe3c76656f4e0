import type { Place } from '../../../src/types/place';
import { daysBetween, daysFrom, newYearsDay } from '../../../src/utils/base/dates';
import type { WeatherProvider } from '../provider';
import { sketchWeather, type DaySketch } from './sketchWeather';

const FAIR: DaySketch = {
  tminF: 48,
  tmaxF: 70,
  windMph: [4, 8],
  soilTempF: 53,
  et0In: 0.17,
  weatherCode: 2,
};

/** A spring week in any season, by distance from today. It holds every spray rating. */
const WEEK: Record<number, Partial<DaySketch>> = {
  [-10]: { rain: { from: 4, to: 10, inches: 0.7, chance: 90 }, et0In: 0.06 },
  [-5]: { rain: { from: 14, to: 17, inches: 0.2, chance: 70 }, et0In: 0.1 },
  0: { tmaxF: 68, windMph: [11, 14] },
  1: { tminF: 51, tmaxF: 74, windMph: [3, 12], weatherCode: 0 },
  2: { tminF: 53, tmaxF: 71, windMph: [10.5, 14], weatherCode: 1 },
  3: { tminF: 50, tmaxF: 64, windMph: [16, 21], weatherCode: 3 },
  4: {
    tminF: 47,
    tmaxF: 58,
    weatherCode: 63,
    et0In: 0.05,
    rain: { from: 12, to: 20, inches: 0.3, chance: 80 },
  },
  5: { tminF: 41, tmaxF: 66, windMph: [2, 7], weatherCode: 0 },
  6: { tmaxF: 72, windMph: null },
};

/** The ZIP table has no time zones. Longitude gives one that is near enough for a sample. */
function timezoneNear({ lon }: Place): string {
  const mainland: [eastOf: number, zone: string][] = [
    [-86, 'America/New_York'],
    [-102, 'America/Chicago'],
    [-115, 'America/Denver'],
    [-130, 'America/Los_Angeles'],
  ];
  const hoursWest = Math.round(-lon / 15);
  const fixed = `Etc/GMT${hoursWest < 0 ? '' : '+'}${hoursWest}`;
  return (lon < -67 && mainland.find(([eastOf]) => lon > eastOf)?.[1]) || fixed;
}

/** The stand-in that `--demo` serves. */
export const sampleProvider: WeatherProvider = {
  forecast: async (place, now) =>
    sketchWeather(place, timezoneNear(place), now, offset => ({ ...FAIR, ...WEEK[offset] })),
  archive: async (_place, from, to) =>
    daysFrom(from, to).map(date => {
      const sinceColdest = daysBetween(newYearsDay(date), date) - 20;
      const meanF = Math.round(53 - 22 * Math.cos((sinceColdest / 365) * 2 * Math.PI));
      return { date, tmaxF: meanF + 9, tminF: meanF - 9, rainIn: null, et0In: null };
    }),
};
