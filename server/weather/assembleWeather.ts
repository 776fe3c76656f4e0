import type { Place } from '../../src/types/place';
import type { ForecastDay, PastDay, Weather } from '../../src/types/weather';
import { localClock } from './localClock';
import { ProviderFailure, SHOWN_DAYS } from './provider';

type Parts = Pick<Weather, 'timezone' | 'sample' | 'current' | 'hourly'> & { days: ForecastDay[] };

export function asPastDay({ date, tmaxF, tminF, rainIn, et0In }: PastDay): PastDay {
  return { date, tmaxF, tminF, rainIn, et0In };
}

/** Parts a provider's days into past and coming, at the lawn's own midnight. */
export function assembleWeather(place: Place, now: number, { days, ...parts }: Parts): Weather {
  const today = localClock(parts.timezone)(now).date;
  const daily = days.filter(({ date }) => date >= today).slice(0, SHOWN_DAYS);
  if (daily.length === 0) {
    throw new ProviderFailure(`The forecast ends before ${today}.`);
  }
  return {
    ...place,
    ...parts,
    fetchedAt: new Date(now).toISOString(),
    soilTempF: parts.hourly.filter(({ at }) => at <= now).at(-1)?.soilTempF ?? null,
    daily,
    history: days.filter(({ date }) => date < today).map(asPastDay),
  };
}
