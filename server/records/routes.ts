import type { FastifyInstance } from 'fastify';
import * as z from 'zod';
import { FIRST_CURSOR, MAX_BODY_BYTES, MAX_WRITES_PER_BATCH } from '../../src/types/sync';
import type { Database } from '../database/tables';
import { HttpError, parseBody } from '../errors';
import { pull } from './pull';
import { push } from './push';

const pullQuery = z.object({
  since: z
    .string()
    .regex(/^\d{1,9}(\.[\w-]{1,32})?$/, 'Send 0, or the cursor of the last pull.')
    .default(FIRST_CURSOR),
  head: z
    .string()
    .regex(/^[\w-]{1,32}$/, 'Send the head of the last push.')
    .optional(),
});
const batchBody = z.object({
  writes: z
    .array(z.unknown(), 'Send a list of writes.')
    .max(MAX_WRITES_PER_BATCH, `Send at most ${MAX_WRITES_PER_BATCH} writes at once.`),
});
const oneBody = z.looseObject({}, 'Send the write as an object.');

export function recordRoutes(app: FastifyInstance, db: Database): void {
  const large = { bodyLimit: MAX_BODY_BYTES };

  app.get('/sync', request => {
    const { since, head } = parseBody(pullQuery, request.query);
    return pull(db, request.userId, since, head);
  });

  app.put('/records', large, request =>
    push(db, request.userId, parseBody(batchBody, request.body).writes),
  );

  app.put('/records/:type/:id', { bodyLimit: 2 ** 20 }, async request => {
    const { results } = await push(db, request.userId, [
      { ...parseBody(oneBody, request.body), ...(request.params as object) },
    ]);
    const result = results[0]!;
    if ('error' in result) {
      throw new HttpError(400, result.error, result.message, result.fields);
    }
    return { version: result.version, revision: result.revision };
  });
}
