import { useEffect } from 'react';
import type { Weather } from '../../../types/weather';
import { useNow } from '../../device/useNow';
import { comingDays } from '../../lawn/weather/lawnTime';
import { useAppDispatch, useAppSelector } from '../hooks';
import { selectProfile } from '../records/profile';
import { fetchWeather, selectWeatherRequest, weatherCache } from './request';

export interface WeatherState {
  /** Absent with no copy for the profile's ZIP code, or with one whose forecast has run out. */
  weather?: Weather;
  now: number;
  zip?: string;
  unknownZip: boolean;
  /** Why the last request failed. */
  failure?: string;
  refresh(): Promise<unknown>;
}

/** The cached weather at once, renewed in the background while it is on screen. */
export function useWeather(): WeatherState {
  const dispatch = useAppDispatch();
  const now = useNow();
  const zip = useAppSelector(state => selectProfile(state)?.zip);
  const cache = useAppSelector(weatherCache.select);
  const failure = useAppSelector(state => selectWeatherRequest(state, zip)?.failure);

  // `now` moves on each minute, and the thunk decides whether a request is due.
  useEffect(() => {
    if (zip) {
      void dispatch(fetchWeather({ zip }));
    }
  }, [dispatch, zip, now]);

  const weather = cache?.payload.zip === zip ? cache?.payload : undefined;
  const runOut = weather !== undefined && comingDays(weather, now).length === 0;
  const unknownZip = failure?.unknownZip ?? false;
  return {
    weather: runOut || unknownZip ? undefined : weather,
    now,
    zip,
    unknownZip,
    failure: failure?.message ?? (runOut ? 'The saved forecast has run out.' : undefined),
    refresh: async () => zip && dispatch(fetchWeather({ zip, force: true })),
  };
}
