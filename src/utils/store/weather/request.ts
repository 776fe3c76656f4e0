import { createReducer, type Reducer } from '@reduxjs/toolkit';
import * as z from 'zod';
import { weatherSchema } from '../../../types/weather';
import { ApiFailure } from '../../api/client';
import { getWeather } from '../../api/weather';
import { createAppAsyncThunk } from '../hooks';
import { definePersisted } from '../persisted';
import type { AppState } from '../store';
const REFRESH_AFTER_MS = 15 * 60_000;
const RETRY_AFTER_MS = 50_000;

/** `receivedAt` paces the requests. The age that users see is the payload's own `fetchedAt`. */
export const weatherCache = definePersisted(
  'weather',
  z.object({ receivedAt: z.number(), payload: weatherSchema }).nullable(),
  null,
  { cache: true },
);

interface WeatherFailure {
  message: string;
  unknownZip: boolean;
  at: number;
}

/** The latest request, which everything that shows weather shares. */
interface WeatherRequest {
  id?: string;
  zip?: string;
  pending?: boolean;
  failure?: WeatherFailure;
}

// A clock that was set back must not hold off requests.
const isWithin = (ms: number, at = -Infinity): boolean => Math.abs(Date.now() - at) < ms;

/** Renews the cached weather if that is due. `force` is the user's Retry, which always is. */
export const fetchWeather = createAppAsyncThunk<
  void,
  { zip: string; force?: boolean },
  { rejectValue: WeatherFailure }
>(
  'weather/fetch',
  async ({ zip }, { dispatch, getState, rejectWithValue }) => {
    const payload = await getWeather(zip).catch(({ message, status, fields }: ApiFailure) => {
      const unknownZip = status === 404 && fields?.zip !== undefined;
      throw rejectWithValue({ message, unknownZip, at: Date.now() });
    });
    // A slow reply for an earlier ZIP code must not replace the newer one's.
    if (getState().weather.zip === zip) {
      dispatch(weatherCache.update(() => ({ receivedAt: Date.now(), payload })));
    }
  },
  {
    condition({ zip, force }, { getState }) {
      const request = selectWeatherRequest(getState(), zip);
      const cache = weatherCache.select(getState());
      const fresh = cache?.payload.zip === zip && isWithin(REFRESH_AFTER_MS, cache.receivedAt);
      return (
        force || !(fresh || request?.pending || isWithin(RETRY_AFTER_MS, request?.failure?.at))
      );
    },
  },
);

export const weatherReducer: Reducer<WeatherRequest> = createReducer<WeatherRequest>({}, builder =>
  builder
    .addCase(fetchWeather.pending, (last, { meta: { requestId, arg } }) => ({
      id: requestId,
      zip: arg.zip,
      pending: true,
      failure: last.zip === arg.zip ? last.failure : undefined,
    }))
    .addMatcher(fetchWeather.settled, (last, { meta, payload }) =>
      last.id === meta.requestId ? { zip: last.zip, failure: payload ?? undefined } : last,
    ),
);

export function selectWeatherRequest(state: AppState, zip?: string): WeatherRequest | undefined {
  return state.weather.zip === zip ? state.weather : undefined;
}
