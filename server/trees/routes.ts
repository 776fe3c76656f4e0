import multipart from '@fastify/multipart';
import type { FastifyPluginAsync, FastifyRequest } from 'fastify';
import { MAX_PHOTO_BYTES } from '../../src/types/identify';
import { HttpError, TryLater } from '../errors';
import { createLimit } from '../limits';
import type { Settings } from '../settings';
import { plantNet, type Identify } from './plantNet';

/** The demo's stand-in, which is never sure. */
const sample: Identify = async () => [
  { species: 'Acer rubrum', commonName: 'Red maple', confidence: 0.3 },
  { species: 'Acer saccharum', commonName: 'Sugar maple', confidence: 0.2 },
  { species: 'Liquidambar styraciflua', commonName: 'Sweetgum', confidence: 0.1 },
];

const TYPES: Record<string, string> = { ffd8ff: 'image/jpeg', '89504e': 'image/png' };

/** Checked here, since a refusal by the provider still uses up its quota. */
async function photoOf(request: FastifyRequest): Promise<Blob> {
  const bytes = request.isMultipart() ? await (await request.file())?.toBuffer() : undefined;
  const type = bytes && TYPES[bytes.toString('hex', 0, 3)];
  if (!type) {
    throw new HttpError(400, 'badPhoto', 'Send one JPEG or PNG photo, as a multipart file.');
  }
  return new Blob([bytes], { type });
}

export const treeRoutes: FastifyPluginAsync<Settings> = async (app, settings) => {
  const { demo, PLANTNET_KEY, PLANTNET_URL } = settings;
  const identify = demo
    ? sample
    : PLANTNET_KEY && plantNet(PLANTNET_URL, PLANTNET_KEY, problem => app.log.warn(problem));
  // Every user draws on one daily quota.
  const limit = createLimit(20, 60);
  await app.register(multipart, { limits: { fileSize: MAX_PHOTO_BYTES, files: 1, parts: 10 } });

  app.post('/trees/identify', async request => {
    if (!identify) {
      throw new HttpError(503, 'noProvider', 'This server has no photo identification.');
    }
    await limit.take(request.userId);
    const photo = await photoOf(request);
    try {
      return { suggestions: await identify(photo) };
    } catch (error) {
      // The provider did no work, so the user has had nothing of the quota.
      if (error instanceof TryLater) {
        await limit.giveBack(request.userId);
      }
      throw error;
    }
  });
};
