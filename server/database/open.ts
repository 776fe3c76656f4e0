import { Kysely, PostgresDialect, type PostgresPool } from 'kysely';
import type { Settings } from '../settings';
import { embeddedPool } from './embedded';
import { migrate } from './migrations';
import { postgresPool } from './postgres';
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
  return databaseOver(DATABASE_URL ? postgresPool(DATABASE_URL) : await embeddedPool(DATA_DIR));
}
