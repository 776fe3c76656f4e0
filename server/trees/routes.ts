import type { FastifyPluginAsync } from 'fastify';
import type { Settings } from '../settings';

export const treeRoutes: FastifyPluginAsync<Settings> = async () => {};
