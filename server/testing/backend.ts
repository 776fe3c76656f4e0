import { randomUUID } from 'node:crypto';
import { PGlite } from '@electric-sql/pglite';
import pg from 'pg';
import { afterAll, beforeAll, describe } from 'vitest';
import { buildApp } from '../app';
import { poolOver } from '../database/embedded';
import { databaseOver, openDatabase } from '../database/open';
import { readSettings } from '../settings';

export const PASSWORD = 'a long enough password';
const { TEST_DATABASE_URL } = process.env;

async function emptyPostgres() {
  const name = `lawn_${randomUUID().replaceAll('-', '')}`;
  const admin = new pg.Pool({ connectionString: TEST_DATABASE_URL });
  await admin.query(`create database ${name}`);
  const url = Object.assign(new URL(TEST_DATABASE_URL), { pathname: name });
  const db = await openDatabase({ DATABASE_URL: url.href });
  return {
    db,
    drop: () => admin.query(`drop database ${name}`).then(() => admin.end()),
  };
}

const DATABASES = {
  PGlite: async () => ({ db: await databaseOver(poolOver(await PGlite.create())) }),
  ...(TEST_DATABASE_URL && { PostgreSQL: emptyPostgres }),
};

export function clientOf(app) {
  const call = async (method, url, payload, token, more = {}) => {
    const reply = await app.inject({
      method,
      url,
      payload,
      headers: token && { authorization: `Bearer ${token}` },
      ...more,
    });
    return { status: reply.statusCode, body: reply.body && reply.json() };
  };
  const session = body => ({
    ...body,
    call: (method, url, payload) => call(method, url, payload, body.token),
    put: (type, id, data, writeId = randomUUID()) =>
      call('PUT', `/records/${type}/${id}`, { writeId, data }, body.token),
    records: async () => (await call('GET', '/sync?since=0', undefined, body.token)).body.records,
  });
  const signUp = async (email = `${randomUUID()}@example.com`) =>
    session((await call('POST', '/auth/signup', { email, password: PASSWORD })).body);
  return { call, session, signUp };
}

/** Runs the tests on PGlite, and on PostgreSQL too where TEST_DATABASE_URL names one. */
export function onEachDatabase(tests, demo = false) {
  describe.each(Object.keys(DATABASES))('on %s', name => {
    const backend = {};
    beforeAll(async () => {
      Object.assign(backend, await DATABASES[name]());
      backend.with = async env => clientOf(await buildApp(readSettings(env, demo), backend.db));
      Object.assign(backend, await backend.with({}));
    });
    afterAll(async () => {
      await backend.db.destroy();
      await backend.drop?.();
    });
    tests(backend);
  });
}

const TABLES = ['users', 'sessions', 'magic_links', 'records', 'writes', 'batches'];

export async function dump(db) {
  return Object.fromEntries(
    await Promise.all(
      TABLES.map(async table => [table, await db.selectFrom(table).selectAll().execute()]),
    ),
  );
}
