import * as z from 'zod';
import type { Suggestion } from '../../src/types/identify';
import { HOUR_MS } from '../../src/utils/base/dates';
import { HttpError, TryLater } from '../errors';
import { readJson, retryAfterMs } from '../providerReply';

export type Identify = (photo: Blob) => Promise<Suggestion[]>;

/** Inside the app's own 10 s, so that the app hears why. */
const TIMEOUT_MS = 8000;
const WANTED = 3;

const replySchema = z.object({
  results: z.array(
    z.object({
      score: z.number().min(0).max(1),
      species: z.object({
        scientificNameWithoutAuthor: z.string(),
        commonNames: z.array(z.string()).default([]),
      }),
    }),
  ),
});

const notAPlantSchema = z.object({ message: z.literal('Species not found') });

function quotaSpent(waitMs: number): HttpError {
  return new TryLater(503, 'identifyBusy', 'Photo identification has used up its quota.', waitMs);
}

/** `log` gets the provider's status alone, since its URL holds the key. */
export function plantNet(origin: string, key: string, log: (problem: string) => void): Identify {
  const url = `${origin}/v2/identify/all?${new URLSearchParams({ 'api-key': key, lang: 'en', 'nb-results': String(WANTED) })}`;
  let limitedUntil = 0;
  return async photo => {
    if (Date.now() < limitedUntil) {
      throw quotaSpent(limitedUntil - Date.now());
    }
    const body = new FormData();
    body.append('images', photo, photo.type === 'image/png' ? 'photo.png' : 'photo.jpg');
    body.append('organs', 'auto');
    const response = await fetch(url, {
      method: 'POST',
      body,
      signal: AbortSignal.timeout(TIMEOUT_MS),
    }).catch(() => null);
    const json = response && (await readJson(response).catch(() => null));
    if (response?.status === 404 && notAPlantSchema.safeParse(json).success) {
      return [];
    }
    const reply = response?.ok ? replySchema.safeParse(json).data : undefined;
    if (!reply) {
      log(`Pl@ntNet gave ${response ? `an unusable ${response.status}` : 'no answer'}`);
      if (response?.status === 429) {
        const waitMs = retryAfterMs(response, Date.now()) ?? HOUR_MS;
        limitedUntil = Date.now() + waitMs;
        throw quotaSpent(waitMs);
      }
      // Never its own status: a 401 would sign our user out.
      throw new HttpError(502, 'identifyFailed', 'The identification service did not answer.');
    }
    return reply.results
      .slice(0, WANTED)
      .map(({ score, species: { scientificNameWithoutAuthor: species, commonNames } }) => ({
        species,
        commonName: commonNames[0] ?? species,
        confidence: score,
      }));
  };
}
