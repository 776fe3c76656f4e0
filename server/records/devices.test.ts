// The app's own storage and sync, against the real routes.
import fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';
import { DeviceRecords } from '../../src/utils/storage/DeviceRecords';
import { editUpdates, restoreUpdates } from '../../src/utils/storage/updates';
import { syncOnce } from '../../src/utils/api/sync/syncOnce';
import { memoryStorage } from '../../test/memoryStorage';
import { zone } from '../../test/records';
import { dump, onEachDatabase, putBack } from '../testing/backend';

afterEach(() => vi.useRealTimers());

async function deviceOf(user, accepted = []) {
  const storage = memoryStorage();
  const call = async (...request) => {
    const { status, body } = await user.call(...request);
    return status === 200
      ? body
      : Promise.reject(Object.assign(new Error(body.message), { status }));
  };
  const device = {
    storage,
    restart: async () => (device.deviceRecords = await DeviceRecords.open(storage, user.userId)),
    edit: (id, name, deleted = false) =>
      device.deviceRecords.update(() => editUpdates([{ ...zone(id, { name }), deleted }])),
    held: () =>
      Object.fromEntries(
        [...(device.deviceRecords.tables.zone ?? [])].map(([id, { data, deleted, unsent }]) => [
          id,
          { name: data.name, deleted, unsent },
        ]),
      ),
    /** `trouble` strikes between the server taking a push and the device hearing so. */
    sync: (trouble = () => {}) =>
      syncOnce(device.deviceRecords, {
        pull: (since, head) => call('GET', `/sync?since=${since}${head ? `&head=${head}` : ''}`),
        async push(writes) {
          const send = () => call('PUT', '/records', { writes });
          const reply = await send();
          accepted.push(
            ...writes.map(({ id, data, deleted }, index) => ({
              id,
              name: data.name,
              deleted,
              ...reply.results[index],
            })),
          );
          await trouble(send);
          return reply;
        },
      }),
  };
  await device.restart();
  return device;
}

const heldBy = async user =>
  Object.fromEntries(
    (await user.records()).map(({ id, data, deleted }) => [id, { name: data.name, deleted }]),
  );

async function settle(devices) {
  for (const device of [...devices, ...devices]) {
    await device.sync();
  }
}

onEachDatabase(backend => {
  test('three devices end equal to the server, with no acknowledged write lost', async () => {
    const step = fc.record({
      on: fc.nat(2),
      id: fc.constantFrom('a', 'b', 'c'),
      skewDays: fc.integer({ min: -4000, max: 4000 }),
      act: fc.constantFrom(
        'edit',
        'edit',
        'delete',
        'sync',
        'loseReply',
        'repeat',
        'editDuringPush',
        'otherSyncsDuringPush',
        'dieWhileSaving',
        'restart',
      ),
    });
    await fc.assert(
      fc.asyncProperty(
        fc.array(step, { minLength: 10, maxLength: 40, size: 'max' }),
        async steps => {
          const user = await backend.signUp();
          const accepted = [];
          const devices = await Promise.all([0, 1, 2].map(() => deviceOf(user, accepted)));
          const lastEdits = new Map();
          for (const [count, { on, id, skewDays, act }] of steps.entries()) {
            const device = devices[on];
            const edit = async deleted => {
              vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + skewDays * 86_400_000 });
              await device.edit(id, `edit ${count}`, deleted);
              vi.useRealTimers();
              lastEdits.set(`${on}/${id}`, `edit ${count}`);
            };
            const acts = {
              edit: () => edit(false),
              delete: () => edit(true),
              sync: () => device.sync(),
              loseReply: () =>
                device
                  .sync(() => Promise.reject(new Error('lost')))
                  .catch(error => expect(error.message).toBe('lost')),
              repeat: () => device.sync(send => send()),
              editDuringPush: () => device.sync(() => edit(false)),
              otherSyncsDuringPush: () => device.sync(() => devices[(on + 1) % 3].sync()),
              async dieWhileSaving() {
                device.storage.failIn = Math.abs(skewDays) % 5;
                await device.sync().catch(error => expect(error.message).toBe('The disk is full.'));
                device.storage.failIn = Infinity;
                await device.restart();
              },
              restart: () => device.restart(),
            };
            await acts[act]();
          }
          await settle(devices);

          const server = await heldBy(user);
          devices.forEach(device => expect(device.held()).toEqual(server));
          const lastToArrive = Object.fromEntries(
            accepted
              .sort((a, b) => a.version - b.version)
              .map(({ id, name, deleted }) => [id, { name, deleted }]),
          );
          expect(server).toEqual(lastToArrive);
          expect(accepted.map(({ name }) => name)).toEqual(
            expect.arrayContaining([...lastEdits.values()]),
          );
        },
      ),
      { seed: 20270106, numRuns: 30 },
    );
  });

  test('a database put back to an earlier state is refilled, and a stale device doesn’t win', async () => {
    const user = await backend.signUp();
    const [fresh, stale] = [await deviceOf(user), await deviceOf(user)];
    await fresh.edit('a', 'old');
    await fresh.edit('b', 'kept');
    await settle([fresh, stale]);
    const earlier = await dump(backend.db);
    await fresh.edit('a', 'middle');
    await settle([fresh, stale]);
    await fresh.edit('a', 'newest');
    await fresh.edit('b', 'kept', true);
    await fresh.edit('c', 'added');
    await fresh.sync();

    await putBack(backend.db, earlier);
    await settle([fresh, stale]);
    const expected = {
      a: { name: 'newest', deleted: false },
      b: { name: 'kept', deleted: true },
      c: { name: 'added', deleted: false },
    };
    expect([await heldBy(user), fresh.held(), stale.held()]).toEqual([
      expected,
      expected,
      expected,
    ]);
  });

  test('a lost write is noticed even when it was acknowledged but never pulled back', async () => {
    const user = await backend.signUp();
    const device = await deviceOf(user);
    const earlier = await dump(backend.db);
    await device.edit('a', 'only here');
    await device.sync(() => putBack(backend.db, earlier));
    await device.sync();
    expect(await heldBy(user)).toEqual({ a: { name: 'only here', deleted: false } });
  });

  test('a restore reaches the other devices, and the next sync doesn’t undo it', async () => {
    const user = await backend.signUp();
    const devices = [await deviceOf(user), await deviceOf(user)];
    await devices[1].edit('a', 'before');
    await devices[1].edit('b', 'before');
    await settle(devices);
    await devices[0].deviceRecords.replace(
      tables => restoreUpdates(tables, [zone('a', { name: 'restored' })]),
      true,
    );
    await settle(devices);
    devices.forEach(device =>
      expect(device.held()).toEqual({
        a: { name: 'restored', deleted: false },
        b: { name: 'before', deleted: true },
      }),
    );
  });
});
