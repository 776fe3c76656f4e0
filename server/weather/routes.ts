import type { FastifyPluginAsync } from 'fastify';
import type { Place } from '../../src/types/place';
import { HttpError, TryLater } from '../errors';
import { findPlace } from '../places/findPlace';
import { placeRoutes } from '../places/routes';
import type { Settings } from '../settings';
import { openMeteo } from './openMeteo/openMeteo';
import { PlaceWeather } from './PlaceWeather';
import { ProviderFailure } from './provider';
import { sampleProvider } from './sample/sampleProvider';
import { createZipLimit } from './zipLimit';

const MAX_PLACES = 1000;

function refusalOf(error: unknown): HttpError {
  return error instanceof ProviderFailure && error.waitMs
    ? new TryLater(503, 'weatherBusy', 'The weather service is busy.', error.waitMs)
    : new HttpError(502, 'weatherFailed', 'The weather service did not answer. Try again.');
}

export const weatherRoutes: FastifyPluginAsync<Settings> = async (app, settings) => {
  const provider = settings.demo ? sampleProvider : openMeteo(settings);
  const places = new Map<string, PlaceWeather>();
  const countZip = createZipLimit();
  const logFailure = (error: Error): void => app.log.warn({ err: error }, 'Weather call failed');

  /** A Map keeps its order, so the first key is the place that was asked for longest ago. */
  function weatherAt(place: Place): PlaceWeather {
    const held = places.get(place.zip) ?? new PlaceWeather(place, provider, logFailure);
    places.delete(place.zip);
    places.set(place.zip, held);
    if (places.size > MAX_PLACES) {
      places.delete(places.keys().next().value!);
    }
    return held;
  }

  await app.register(placeRoutes);

  app.get<{ Querystring: { zip?: unknown } }>('/weather', async request => {
    const place = await findPlace(request.query.zip);
    const now = Date.now();
    if (!settings.demo && !places.get(place.zip)?.isFresh(now)) {
      countZip(request.userId, place.zip, now);
    }
    try {
      return await weatherAt(place).read(now);
    } catch (error) {
      throw refusalOf(error);
    }
  });
};
