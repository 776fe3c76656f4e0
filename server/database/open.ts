import { Kysely, PostgresDialect, type PostgresPool } from 'kysely';
import pg from 'pg';
import type { Settings } from '../settings';
import { embeddedPool } from './embedded';
import { migrate } from './migrations';
import type { Database, Tables } from './tables';

export async function databaseOver(pool: PostgresPool): Promise<Database> {
  const db = new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });
  await migrate(db);
  return db;
}

export async function openDatabase({
  DATABASE_URL,
  DATA_DIR,
}: Pick<Settings, 'DATABASE_URL' | 'DATA_DIR'>): Promise<Database> {
  if (!DATABASE_URL) {
    return databaseOver(await embeddedPool(DATA_DIR));
  }
  const pool = new pg.Pool({ connectionString: DATABASE_URL, connectionTimeoutMillis: 10_000 });
  // An idle connection that drops is replaced; unheard, its error would end the process.
  pool.on('error', error => console.error(`Database connection lost: ${error.message}`));
  return databaseOver(pool);
}
