import { Migrator, sql, type Migration } from 'kysely';
import type { Database } from './tables';

const OWNER = 'user_id uuid not null references users on delete cascade';

// Only ever add to this list: a released migration is never edited.
const STATEMENTS: Record<string, string[]> = {
  '001-accounts-and-records': [
    `create table users (
      id uuid primary key,
      email text not null unique,
      password_hash text,
      verified boolean not null,
      version integer not null default 0,
      record_count integer not null default 0)`,
    `create table sessions (
      token_hash text primary key,
      user_id uuid references users on delete set null,
      last_used_at timestamptz not null)`,
    'create index on sessions (user_id)',
    `create table magic_links (
      token_hash text primary key,
      email text not null,
      expires_at timestamptz not null)`,
    `create table records (
      ${OWNER},
      type text not null,
      id text not null,
      version integer not null,
      revision integer not null,
      deleted boolean not null,
      data text,
      batch text not null,
      primary key (user_id, type, id))`,
    'create index on records (user_id, version)',
    `create table writes (
      ${OWNER},
      write_id text not null,
      version integer not null,
      revision integer not null,
      primary key (user_id, write_id))`,
    `create table batches (${OWNER}, batch text not null, primary key (user_id, batch))`,
  ],
  '002-stamps': [
    'alter table records add column stamps text',
    'alter table writes add column stamp double precision',
  ],
};

function migrationOf(statements: string[]): Migration {
  return {
    async up(db) {
      for (const statement of statements) {
        await sql.raw(statement).execute(db);
      }
    },
  };
}

export async function migrate(db: Database): Promise<void> {
  const migrations = Object.fromEntries(
    Object.entries(STATEMENTS).map(([name, statements]) => [name, migrationOf(statements)]),
  );
  const { error } = await new Migrator({
    db,
    provider: { getMigrations: async () => migrations },
  }).migrateToLatest();
  if (error) {
    throw error;
  }
}
