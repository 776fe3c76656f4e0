import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
import fastify, { type FastifyInstance } from 'fastify';
import { accountRoutes } from './auth/accountRoutes';
import { userIdOf } from './auth/sessions';
import { signInRoutes } from './auth/signInRoutes';
import type { Database } from './database/tables';
import { replyWithError } from './errors';
import { healthRoute } from './health';
import { recordRoutes } from './records/routes';
import type { Settings } from './settings';
import { treeRoutes } from './trees/routes';
import { weatherRoutes } from './weather/routes';

/** The backend's routes. Closing the app closes the database. */
export async function buildApp(settings: Settings, db: Database): Promise<FastifyInstance> {
  const app = fastify({
    logger: { level: 'warn' },
    bodyLimit: 16_384,
    trustProxy: settings.TRUST_PROXY,
    routerOptions: { maxParamLength: 400 },
  });
  app.setErrorHandler(replyWithError);
  app.addHook('onClose', () => db.destroy());
  await app.register(helmet, {
    // A home server on plain http has to work too.
    contentSecurityPolicy: {
      directives: {
        imgSrc: ["'self'", 'data:', 'blob:'],
        upgradeInsecureRequests: null,
      },
    },
    strictTransportSecurity: settings.PUBLIC_URL?.startsWith('https:')
      ? { includeSubDomains: false }
      : false,
  });

  healthRoute(app, db, settings.demo);
  await signInRoutes(app, db, settings);

  await app.register(async signedIn => {
    await signedIn.register(compress, {
      encodings: ['gzip'],
      zlibOptions: { level: 1 },
      globalDecompression: false,
    });
    signedIn.decorateRequest('userId', '');
    signedIn.addHook('onRequest', async (request, reply) => {
      reply.header('cache-control', 'no-store');
      request.userId = await userIdOf(db, request);
    });
    accountRoutes(signedIn, db);
    recordRoutes(signedIn, db);
    await signedIn.register(weatherRoutes, settings);
    await signedIn.register(treeRoutes, settings);
  });
  return app;
}
