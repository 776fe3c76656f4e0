import type { FastifyPluginAsync } from 'fastify';
import { placeRoutes } from '../places/routes';
import type { Settings } from '../settings';

export const weatherRoutes: FastifyPluginAsync<Settings> = async app => {
  await app.register(placeRoutes);
};
