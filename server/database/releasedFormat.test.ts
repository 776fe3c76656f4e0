import { readFileSync } from 'node:fs';
import { PGlite } from '@electric-sql/pglite';
import { expect, onTestFinished, test } from 'vitest';
import backup from '../../test/fixtures/v1/backup.json';
import deviceV1 from '../../test/fixtures/v1/device.json';
import deviceV2 from '../../test/fixtures/v2/device.json';
import { memoryStorage } from '../../test/memoryStorage';
import { buildApp } from '../app';
import { readSettings } from '../settings';
import { clientOf, PASSWORD } from '../testing/backend';
import { deviceOf, heldBy, settle } from '../testing/devices';
import { poolOver } from './embedded';
import { databaseOver } from './open';

async function signInTo(dump) {
  const pglite = await PGlite.create();
  await pglite.exec(readFileSync(dump, 'utf8'));
  // A newer PostgreSQL can't open an older one's data folder, so updating PGlite needs a migration too.
  expect((await pglite.query('show server_version')).rows[0].server_version).toMatch(/^19\./);
  const app = await buildApp(readSettings({}), await databaseOver(poolOver(pglite)));
  onTestFinished(() => app.close());
  const { call, session } = clientOf(app);
  const signIn = { email: 'version1@example.com', password: PASSWORD };
  return session((await call('POST', '/auth/signin', signIn)).body);
}

test('a version 1 database migrates, and its device carries on where it was', async () => {
  const user = await signInTo('test/fixtures/v1/server.sql');
  const records = await user.records();
  expect(records).toHaveLength(13);
  Object.entries(backup.records).forEach(([type, saved]) =>
    expect(records.filter(record => record.type === type).map(({ data }) => data)).toMatchObject(
      saved,
    ),
  );
  const { cursor } = JSON.parse(deviceV1[`${user.userId}/meta`]);
  expect((await user.call('GET', `/sync?since=${cursor}`)).body).toEqual({
    records: [],
    cursor,
    more: false,
  });

  const [old, fresh] = [
    await deviceOf(user, { storage: memoryStorage(deviceV1) }),
    await deviceOf(user),
  ];
  await fresh.sync();
  await fresh.edit('product', 'food', { price: 32 });
  await old.edit('product', 'food', { reapplyDays: 30 });
  await settle([fresh, old]);
  const held = await heldBy(user);
  expect(held).toMatchObject({
    unsent: { name: 'Not yet sent' },
    food: { price: 32, reapplyDays: 30 },
  });
  expect([old.held(), fresh.held()]).toEqual([held, held]);
});

test('a version 1 device gives back what a restored database lacks', async () => {
  const user = await signInTo('test/fixtures/v1/server.sql');
  // The device as it would be after two more edits: one synced, and one already marked to refill.
  const storage = memoryStorage(deviceV1);
  const change = (key, from, to) =>
    storage.values.set(
      `${user.userId}/${key}`,
      storage.values.get(`${user.userId}/${key}`).replace(from, to),
    );
  change('meta', '"14.6fqtn1mFookh"', '"16.lost"');
  change('1/phReading/0', '"ph":6.4', '"ph":6.8');
  change('1/phReading/0', '"version":8,"revision":1', '"version":15,"revision":2');
  change('1/product/0', '"price":null', '"price":32');
  change(
    '1/product/0',
    '"version":5,"revision":1',
    '"version":0,"revision":2,"unsent":"w","refill":true',
  );

  const [old, fresh] = [await deviceOf(user, { storage }), await deviceOf(user)];
  await fresh.sync();
  await fresh.edit('product', 'food', { name: 'Renamed since' });
  await settle([fresh, old]);
  expect(await heldBy(user)).toMatchObject({
    ph: { ph: 6.8 },
    food: { price: 32, name: 'Renamed since' },
  });
});

test('a version 2 database and device open, and the unsent edits arrive', async () => {
  const user = await signInTo('test/fixtures/v2/server.sql');
  const device = await deviceOf(user, { storage: memoryStorage(deviceV2) });
  const before = Object.values(device.held()).map(record => ({ ...record, unsent: undefined }));
  await device.sync();
  const held = await heldBy(user);
  expect(before.map(({ id }) => held[id])).toEqual(before);
  expect(held.front).toMatchObject({ name: 'Not yet sent', areaSqFt: 5200, soil: 'clay' });
  expect(device.held()).toEqual(held);
});
