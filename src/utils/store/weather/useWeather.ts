import { useCallback, useEffect, useState } from 'react';
import * as z from 'zod';
import { weatherSchema, type Weather } from '../../../types/weather';
import { callApi, type ApiFailure } from '../../api/client';
import { useNow } from '../../device/useNow';
import { comingDays } from '../../lawn/weather/lawnTime';
import { useAppDispatch, useAppSelector } from '../hooks';
import { definePersisted } from '../persisted';
import { selectProfile } from '../records/profile';
import type { AppStore } from '../store';

const REFRESH_AFTER_MS = 15 * 60_000;
const RETRY_AFTER_MS = 50_000;

/** `receivedAt` paces the requests. The age that users see is the payload's own `fetchedAt`. */
const weatherCache = definePersisted(
  'weather',
  z.object({ receivedAt: z.number(), payload: weatherSchema }).nullable(),
  null,
);

interface Attempt {
  zip: string;
  at: number;
  outcome: Promise<ApiFailure | undefined>;
}

/** Each store's running or failed request, which all that show weather share. */
const attempts = new WeakMap<AppStore['dispatch'], Attempt>();

function fetchWeather(dispatch: AppStore['dispatch'], zip: string, force: boolean): Attempt {
  const last = attempts.get(dispatch);
  if (!force && last?.zip === zip && Math.abs(Date.now() - last.at) < RETRY_AFTER_MS) {
    return last;
  }
  const attempt: Attempt = {
    zip,
    at: Date.now(),
    outcome: callApi({ url: '/weather', params: { zip } }, weatherSchema).then(
      payload => {
        // A slow reply for an earlier ZIP code must not replace the newer one's.
        if (attempts.get(dispatch) === attempt) {
          attempts.delete(dispatch);
          dispatch(weatherCache.update(() => ({ receivedAt: Date.now(), payload })));
        }
        return undefined;
      },
      (failure: ApiFailure) => failure,
    ),
  };
  attempts.set(dispatch, attempt);
  return attempt;
}

export interface WeatherState {
  /** Absent with no copy for the profile's ZIP code, or with one whose forecast has run out. */
  weather?: Weather;
  now: number;
  zip?: string;
  unknownZip: boolean;
  /** Why the last request failed. */
  failure?: string;
  refreshing: boolean;
  refresh(): void;
}

/** The cached weather at once, renewed in the background while it is on screen. */
export function useWeather(): WeatherState {
  const dispatch = useAppDispatch();
  const now = useNow();
  const zip = useAppSelector(state => selectProfile(state)?.zip);
  const kept = useAppSelector(weatherCache.select);
  const cache = kept?.payload.zip === zip ? kept : null;
  const [failed, setFailed] = useState<{ zip: string; failure?: ApiFailure; cache: unknown }>();
  const [refreshing, setRefreshing] = useState(false);

  const load = useCallback(
    async (force: boolean) => {
      if (zip) {
        setRefreshing(force);
        setFailed({ zip, cache, failure: await fetchWeather(dispatch, zip, force).outcome });
        setRefreshing(false);
      }
    },
    [dispatch, zip, cache],
  );

  useEffect(() => {
    if (!cache || Math.abs(Date.now() - cache.receivedAt) >= REFRESH_AFTER_MS) {
      void load(false);
    }
  }, [cache, load, now]);

  const failure = failed?.zip === zip && failed?.cache === cache ? failed?.failure : undefined;
  const runOut = cache !== null && comingDays(cache.payload, now).length === 0;
  const unknownZip = failure?.status === 404 && failure.fields?.zip !== undefined;
  return {
    weather: runOut || unknownZip ? undefined : cache?.payload,
    now,
    zip,
    unknownZip,
    failure: failure?.message ?? (runOut ? 'The saved forecast has run out.' : undefined),
    refreshing,
    refresh: () => void load(true),
  };
}
