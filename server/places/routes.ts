import type { FastifyPluginAsync } from 'fastify';
import { findPlace } from './findPlace';

export const placeRoutes: FastifyPluginAsync = async app => {
  app.get<{ Params: { zip: string } }>('/places/:zip', request => findPlace(request.params.zip));
};
