import fastify, { type FastifyInstance } from 'fastify';
import { replyWithError } from './errors';
import type { Settings } from './settings';
import { treeRoutes } from './trees/routes';
import { weatherRoutes } from './weather/routes';
import { serveWebBuild } from './webBuild';

export async function buildApp(settings: Settings): Promise<FastifyInstance> {
  const app = fastify({ logger: { level: 'warn' } });
  app.setErrorHandler(replyWithError);
  app.get('/health', () => ({ status: 'ok' }));
  await app.register(weatherRoutes, settings);
  await app.register(treeRoutes, settings);
  await serveWebBuild(app);
  return app;
}
