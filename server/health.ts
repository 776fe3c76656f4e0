import { setTimeout as sleep } from 'node:timers/promises';
import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import type { Health } from '../src/types/api';
import { databaseDown } from './database/failures';
import type { Database } from './database/tables';

const TIMEOUT_MS = 5000;

export function healthRoute(app: FastifyInstance, db: Database, demo: boolean): void {
  app.get('/health', async (_, reply): Promise<Health> => {
    reply.header('cache-control', 'no-store');
    const answer = await Promise.race([
      sql`select 1`.execute(db),
      sleep(TIMEOUT_MS, null, { ref: false }),
    ]);
    if (!answer) {
      throw databaseDown();
    }
    return demo ? { status: 'ok', demo } : { status: 'ok' };
  });
}
