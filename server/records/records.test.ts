import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { ONE_OF_EACH, zone } from '../../test/records';
import { onEachDatabase } from '../testing/backend';
import { MAX_RECORDS_PER_ACCOUNT } from './WriteBatch';

const writeOf = ({ type, data }) => ({ type, id: data.id, writeId: randomUUID(), data });
const front = name => zone('front', { name }).data;

onEachDatabase(backend => {
  test('every record type comes back as it was sent', async () => {
    const user = await backend.signUp();
    await user.call('PUT', '/records', { writes: ONE_OF_EACH.map(writeOf) });
    expect((await user.records()).map(({ type, data }) => ({ type, data }))).toEqual(ONE_OF_EACH);
  });

  test('account B can’t read, overwrite or delete A’s record, even knowing its id', async () => {
    const [a, b] = [await backend.signUp(), await backend.signUp()];
    await a.put('zone', 'front', front('Mine'), 'same-write');
    expect(await b.records()).toEqual([]);
    await b.put('zone', 'front', { ...front('Theirs'), userId: a.userId }, 'same-write');
    await b.call('PUT', '/records/zone/front', { writeId: 'gone', deleted: true });
    expect(await a.records()).toMatchObject([{ deleted: false, data: { name: 'Mine' } }]);
    expect(await b.records()).toEqual([
      expect.objectContaining({ deleted: true, data: front('Theirs') }),
    ]);
    const { cursor } = (await a.call('GET', '/sync')).body;
    expect((await b.call('GET', `/sync?since=${cursor}`)).status).toBe(409);
  });

  test('a repeated write has no second effect, even after a later one', async () => {
    const user = await backend.signUp();
    const first = await user.put('zone', 'front', front('First'), 'w1');
    await user.put('zone', 'front', front('Second'), 'w2');
    expect(await user.put('zone', 'front', front('First'), 'w1')).toEqual(first);
    expect(await user.records()).toMatchObject([{ version: 2, data: { name: 'Second' } }]);
  });

  test('a refused write names its field and doesn’t block the others', async () => {
    const user = await backend.signUp();
    const bad = [
      { areaSqFt: -1 },
      { name: 'x'.repeat(41) },
      { name: 'a\0b' },
      { grassType: '\ud800' },
      { extra: 'x'.repeat(250_000) },
    ];
    const writes = [
      ...bad.map(data => writeOf({ type: 'zone', data: { ...front('A'), ...data } })),
      { ...writeOf(zone('z')), type: 'constructor' },
      null,
      writeOf(zone('good')),
    ];
    const { results } = (await user.call('PUT', '/records', { writes })).body;
    expect(results.map(result => Object.keys(result.fields ?? {})[0])).toEqual([
      'areaSqFt',
      'name',
      'name',
      'grassType',
      'data',
      'type',
      'data',
      undefined,
    ]);
    expect(await user.records()).toMatchObject([{ id: 'good' }]);
    expect(await user.put('zone', 'z', { name: 'A' })).toMatchObject({
      status: 400,
      body: { fields: { areaSqFt: 'Enter a number.' } },
    });
  });

  test('JSON nested 6,000 deep fails only its own write', async () => {
    const user = await backend.signUp();
    const writes = [{ ...front('A'), extra: 'DEEP' }, front('B')].map(data =>
      writeOf({ type: 'zone', data }),
    );
    const body = JSON.stringify({ writes }).replace('"DEEP"', '['.repeat(6000) + ']'.repeat(6000));
    const headers = { authorization: `Bearer ${user.token}`, 'content-type': 'application/json' };
    expect(await backend.call('PUT', '/records', body, user.token, { headers })).toMatchObject({
      status: 200,
      body: { results: [{ message: expect.stringContaining('nested') }, { version: 1 }] },
    });
  });

  test('a write changes the fields that it names, and a plain one replaces the record', async () => {
    const user = await backend.signUp();
    await user.put('zone', 'front', { ...front('First'), soil: 'clay' });
    const data = { ...front('Second'), areaSqFt: 900 };
    await user.call('PUT', '/records/zone/front', { writeId: 'w', data, changed: ['areaSqFt'] });
    expect((await user.records())[0].data).toEqual({
      ...front('First'),
      soil: 'clay',
      areaSqFt: 900,
    });
    await user.call('PUT', '/records/zone/front', { writeId: 'gone', deleted: true });
    expect((await user.put('zone', 'front', data)).body).toEqual({ version: 4, revision: 4 });
    expect(await user.records()).toEqual([expect.objectContaining({ data, deleted: false })]);
  });

  test('past a limit it refuses', async () => {
    const user = await backend.signUp();
    expect((await user.call('PUT', '/records', { writes: Array(501).fill({}) })).status).toBe(400);
    expect((await user.call('PUT', '/records', { writes: ['x'.repeat(9e6)] })).status).toBe(413);
    expect((await user.call('GET', '/sync?since=-1')).status).toBe(400);
    await user.put('zone', 'front', front('A'));
    await backend.db
      .updateTable('users')
      .set({ record_count: MAX_RECORDS_PER_ACCOUNT })
      .where('id', '=', user.userId)
      .execute();
    expect([
      (await user.put('zone', 'back', front('B'))).body.error,
      (await user.put('zone', 'front', front('B'))).status,
    ]).toEqual(['accountFull', 200]);
  });

  test('fields from a newer app are kept', async () => {
    const user = await backend.signUp();
    await user.put('zone', 'front', { ...front('A'), slope: { pct: 4, note: 'a\0b' } });
    expect((await user.records())[0].data.slope).toEqual({ pct: 4, note: 'a\0b' });
  });

  test('entitlements merge, and the profile mirrors them whatever it is sent', async () => {
    const user = await backend.signUp();
    const profile = {
      zip: '11772',
      lat: 40,
      lon: -73,
      units: 'metric',
      createdAt: '2027-01-01T00:00:00Z',
      proUntil: '2999-01-01T00:00:00Z',
    };
    const held = async type => (await user.records()).find(record => record.type === type).data;
    await user.put('profile', user.userId, profile);
    expect((await held('profile')).proUntil).toBeNull();
    await user.put('entitlement', 'entitlement', {
      trialStartedAt: '2027-02-01T00:00:00Z',
      proUntil: '2028-02-01T00:00:00Z',
      planId: 'yearly',
    });
    await user.put('entitlement', 'entitlement', {
      trialStartedAt: '2027-01-05T00:00:00Z',
      proUntil: '2027-01-19T00:00:00Z',
    });
    expect(await held('entitlement')).toMatchObject({
      trialStartedAt: '2027-01-05T00:00:00Z',
      proUntil: '2028-02-01T00:00:00Z',
      planId: 'yearly',
    });
    expect((await held('profile')).proUntil).toBe('2028-02-01T00:00:00Z');
  });

  test.each([
    ['03', '04'],
    ['04', '03'],
  ])('a second trial adds no time (%#)', async (...months) => {
    const user = await backend.signUp();
    const trial = month => ({
      trialStartedAt: `2027-${month}-01T00:00:00Z`,
      proUntil: `2027-${month}-15T00:00:00Z`,
      planId: null,
    });
    for (const month of months) {
      await user.put('entitlement', 'entitlement', trial(month));
    }
    expect(await user.records()).toMatchObject([{ data: trial('03') }]);

    const purchase = { planId: 'monthly', proUntil: '2027-05-15T00:00:00Z' };
    await user.put('entitlement', 'entitlement', { ...trial('04'), ...purchase });
    expect(await user.records()).toMatchObject([{ data: { ...trial('03'), ...purchase } }]);
  });

  async function pullToEnd(user, seen, since = '0') {
    const { records, cursor, more } = (await user.call('GET', `/sync?since=${since}`)).body;
    records.forEach(record => seen.add(record.id));
    return more ? pullToEnd(user, seen, cursor) : cursor;
  }

  test('a long pull comes in pages, by count and by size', async () => {
    const user = await backend.signUp();
    for (let batch = 0; batch < 7; batch += 1) {
      const padding = 'x'.repeat(batch === 6 ? 9000 : 0);
      await user.call('PUT', '/records', {
        writes: Array.from({ length: 500 }, (_, index) =>
          writeOf({ type: 'zone', data: { ...zone(`z${batch}-${index}`).data, padding } }),
        ),
      });
    }
    const seen = new Set();
    await pullToEnd(user, seen);
    expect([(await user.records()).length, seen.size]).toEqual([2500, 3500]);
  });

  test('writes racing a pull are never skipped', async () => {
    const user = await backend.signUp();
    let writing = true;
    const writer = async name => {
      for (let count = 0; count < 25; count += 1) {
        await user.put('zone', `${name}-${count}`, front('A'));
      }
    };
    const writers = Promise.all([...'abcdefgh'].map(writer)).finally(() => (writing = false));
    const seen = new Set();
    let cursor;
    while (writing) {
      // PGlite answers without leaving the microtask queue, which would starve the writers.
      await setImmediate();
      cursor = await pullToEnd(user, seen, cursor);
    }
    await writers;
    await pullToEnd(user, seen, cursor);
    expect(seen.size).toBe(200);
  });
});
