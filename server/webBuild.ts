import { fileURLToPath } from 'node:url';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { HttpError } from './errors';

/** Serves the browser build, which stands beside the built server. */
export async function serveWebBuild(app: FastifyInstance): Promise<void> {
  await app.register(fastifyStatic, {
    root: fileURLToPath(new URL('../web', import.meta.url)),
    preCompressed: true,
    cacheControl: false,
    // A file under assets/ has its content's hash in its name.
    setHeaders: (reply, path) =>
      reply.header(
        'cache-control',
        /[\\/]assets[\\/][^\\/]+$/.test(path) ? 'max-age=31536000, immutable' : 'no-cache',
      ),
  });

  app.setNotFoundHandler((request, reply) => {
    // Any link of the app opens the one page, which routes it.
    const wantsPage =
      !request.url.startsWith('/assets/') &&
      !request.headers.accept?.startsWith('application/json');
    if (request.method === 'GET' && wantsPage) {
      return reply.sendFile('index.html');
    }
    throw new HttpError(404, 'notFound', 'There is no such route.');
  });
}
