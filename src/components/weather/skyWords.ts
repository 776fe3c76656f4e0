import type { Format } from '../../utils/units/format';
import type { IconName } from '../ui/Icon';

interface Sky {
  words: string;
  icon: IconName;
}

/** Each entry runs from its WMO weather code up to the next entry's. */
const SKIES: [from: number, words: string, icon: IconName, night?: IconName][] = [
  [0, 'Clear', 'weather-sunny', 'weather-night'],
  [1, 'Mostly clear', 'weather-sunny', 'weather-night'],
  [2, 'Partly cloudy', 'weather-partly-cloudy', 'weather-night-partly-cloudy'],
  [3, 'Overcast', 'weather-cloudy'],
  [45, 'Fog', 'weather-fog'],
  [51, 'Drizzle', 'weather-partly-rainy', 'weather-rainy'],
  [56, 'Freezing drizzle', 'weather-snowy-rainy'],
  [61, 'Rain', 'weather-rainy'],
  [65, 'Heavy rain', 'weather-pouring'],
  [66, 'Freezing rain', 'weather-snowy-rainy'],
  [71, 'Snow', 'weather-snowy'],
  [80, 'Showers', 'weather-rainy'],
  [85, 'Snow showers', 'weather-snowy'],
  [95, 'Thunderstorms', 'weather-lightning-rainy'],
];

export function skyOf(code: number | null, isDay = true): Sky {
  const sky = SKIES.filter(([from]) => code !== null && code >= from).at(-1);
  if (!sky) {
    return { words: 'Sky unknown', icon: 'cloud-question-outline' };
  }
  const [, words, icon, night = icon] = sky;
  return { words, icon: isDay ? icon : night };
}

export function orUnknown(value: number | null, print: (known: number) => string): string {
  return value === null ? 'unknown' : print(value);
}

/** "68°", for tight rows. */
export function degrees(fahrenheit: number | null, format: Format): string {
  return fahrenheit === null ? '?' : format.temperature(fahrenheit).replace(/ °.$/, '°');
}
