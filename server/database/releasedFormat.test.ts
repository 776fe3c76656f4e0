import { readFileSync } from 'node:fs';
import { PGlite } from '@electric-sql/pglite';
import { expect, test } from 'vitest';
import backup from '../../test/fixtures/v1/backup.json';
import device from '../../test/fixtures/v1/device.json';
import { buildApp } from '../app';
import { readSettings } from '../settings';
import { clientOf, PASSWORD } from '../testing/backend';
import { poolOver } from './embedded';
import { databaseOver } from './open';

test('a version 1 database migrates, and its account signs in and syncs', async () => {
  const pglite = await PGlite.create();
  await pglite.exec(readFileSync('test/fixtures/v1/server.sql', 'utf8'));
  // A newer PostgreSQL can't open an older one's data folder, so updating PGlite needs a migration too.
  expect((await pglite.query('show server_version')).rows[0].server_version).toMatch(/^19\./);
  const app = await buildApp(readSettings({}), await databaseOver(poolOver(pglite)));
  const { call, session } = clientOf(app);
  const user = session(
    (await call('POST', '/auth/signin', { email: 'version1@example.com', password: PASSWORD }))
      .body,
  );

  const records = await user.records();
  expect(records).toHaveLength(13);
  Object.entries(backup.records).forEach(([type, saved]) =>
    expect(records.filter(record => record.type === type).map(({ data }) => data)).toMatchObject(
      saved,
    ),
  );
  const { cursor } = JSON.parse(device[`${user.userId}/meta`]);
  expect((await user.call('GET', `/sync?since=${cursor}`)).body).toEqual({
    records: [],
    cursor,
    more: false,
  });
  await app.close();
});
