import type { FastifyPluginAsync } from 'fastify';
import type { Settings } from '../settings';

export const weatherRoutes: FastifyPluginAsync<Settings> = async () => {};
