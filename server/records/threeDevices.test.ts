import fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';
import { log, product, tree, zone } from '../../test/records';
import { onEachDatabase } from '../testing/backend';
import { accountOn, backUp, heldBy, settle } from '../testing/devices';

afterEach(() => vi.useRealTimers());

/** Ways for a sync to go. `edit` makes one more edit on the same device. */
const SYNCS = {
  sync: ({ device }) => device.sync(),
  loseReply: ({ device }) =>
    device
      .sync(() => Promise.reject(new Error('lost')))
      .catch(error => expect(error.message).toBe('lost')),
  repeat: ({ device }) => device.sync(send => send()),
  editDuringPush: ({ device, edit }) => device.sync(() => edit()),
  otherSyncsDuringPush: ({ device, other }) => device.sync(() => other.sync()),
  async dieWhileSaving({ device, skewDays }) {
    device.storage.failIn = Math.abs(skewDays) % 5;
    await device.sync().catch(error => expect(error.message).toBe('The disk is full.'));
    device.storage.failIn = Infinity;
    await device.restart();
  },
};

function forAnySteps(acts, run) {
  const step = fc.record({
    on: fc.nat(2),
    pick: fc.nat(11),
    skewDays: fc.integer({ min: -4000, max: 4000 }),
    act: fc.constantFrom(...acts, ...Object.keys(SYNCS)),
  });
  const steps = fc.array(step, { minLength: 15, maxLength: 45, size: 'max' });
  return fc.assert(fc.asyncProperty(steps, run), { seed: 20270106, numRuns: 25 });
}

async function withWrongClock(skewDays, job) {
  vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + skewDays * 86_400_000 });
  await job();
  vi.useRealTimers();
}

/** A record, and what each of the three devices changes in it at step `n`. */
const SHARED = [
  [
    zone('front'),
    n => ({ name: `Zone ${n}` }),
    n => ({ areaSqFt: 100 + n }),
    n => ({ soil: ['clay', 'sand', undefined][n % 3] }),
  ],
  [product('food'), n => ({ price: n }), n => ({ reapplyDays: 50 + n }), n => ({ n, k: 50 - n })],
  [
    log('first'),
    n => ({ notes: `Note ${n}` }),
    n => ({ amount: 1 + n, nDelivered: n / 50 }),
    n => ({ date: `${2030 + n}-04-01` }),
  ],
  [
    tree('maple'),
    n => ({ nickname: `Tree ${n}` }),
    (n, { careDays }) => ({ careDays: { ...careDays, water: 20 + n } }),
    (n, { careDays }) => ({ careDays: { ...careDays, feed: 1 + n } }),
  ],
];

onEachDatabase(backend => {
  test('three devices edit different fields of the same records, and no edit is lost', () =>
    forAnySteps(['edit', 'edit', 'edit', 'saveOldForm', 'backUp', 'restoreServer'], async steps => {
      const { user, devices } = await accountOn(backend, 3, () => SHARED.map(([record]) => record));
      const expected = await heldBy(user);
      // Each form opens right after its device's last edit of that record.
      const forms = devices.map(() => SHARED.map(([record]) => record.data));
      let restoreServer = await backUp(backend, user);

      for (const [n, { on, pick, skewDays, act }] of steps.entries()) {
        const [device, other, which] = [devices[on], devices[(on + 1) % 3], pick % SHARED.length];
        const [
          {
            type,
            data: { id },
          },
          ...patches
        ] = SHARED[which];
        const patched = old => ({ ...old, ...patches[on](n, old) });
        const edit = async from => {
          const data = patched(from ?? device.get(type, id));
          await withWrongClock(skewDays, () => device.write({ type, data, from }));
          expected[id] = patched(expected[id]);
          forms[on][which] = device.get(type, id);
        };
        const acts = {
          ...SYNCS,
          edit: () => edit(),
          saveOldForm: () => edit(forms[on][which]),
          backUp: async () => (restoreServer = await backUp(backend, user)),
          restoreServer: () => restoreServer(),
        };
        await acts[act]({ device, other, edit, skewDays });
      }
      await settle(devices);

      expect(await heldBy(user)).toEqual(expected);
      devices.forEach(device => expect(device.held()).toEqual(expected));
    }));

  test('of three devices’ edits to one field, the last to reach the server stands on all', () =>
    forAnySteps(['edit', 'edit', 'remove'], async steps => {
      const accepted = [];
      const { user, devices } = await accountOn(backend, 3, undefined, accepted);
      const lastNames = new Map();
      for (const [n, { on, pick, skewDays, act }] of steps.entries()) {
        const [device, other, id] = [devices[on], devices[(on + 1) % 3], 'abc'[pick % 3]];
        const edit = async () => {
          await withWrongClock(skewDays, () => device.write(zone(id, { name: `Edit ${n}` })));
          lastNames.set(`${on}/${id}`, `Edit ${n}`);
        };
        const acts = { ...SYNCS, edit, remove: () => device.write({ ...zone(id), deleted: true }) };
        await acts[act]({ device, other, edit, skewDays });
      }
      await settle(devices);

      const expected = {};
      for (const { id, data, deleted, changed } of accepted.sort((a, b) => a.version - b.version)) {
        const counts = ([field]) => !expected[id] || !changed || changed.includes(field);
        const fields = Object.entries({ ...data, deleted }).filter(counts);
        expected[id] = { ...expected[id], ...Object.fromEntries(fields) };
      }
      expect(await heldBy(user)).toEqual(expected);
      devices.forEach(device => expect(device.held()).toEqual(expected));
      expect(accepted.map(({ data }) => data.name)).toEqual(
        expect.arrayContaining([...lastNames.values()]),
      );
    }));
});
