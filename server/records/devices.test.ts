import { describe, expect, test } from 'vitest';
import { byCreation } from '../../src/utils/storage/storedRecord';
import { restoreUpdates } from '../../src/utils/storage/updates';
import { log, product, tree, zone } from '../../test/records';
import { onEachDatabase } from '../testing/backend';
import { accountOn, backUp, deviceOf, heldBy, settle } from '../testing/devices';

const PATCHOGUE = { zip: '11772', lat: 40.77, lon: -72.99 };
const DENVER = { zip: '80202', lat: 39.75, lon: -104.99 };
const profile = ({ userId }, place = PATCHOGUE) => ({
  type: 'profile',
  data: { id: userId, ...place, units: 'imperial', createdAt: '2027-01-01T00:00:00Z' },
});

/** Syncs them in this order, checks that all agree, and returns what they hold. */
async function agreed(user, devices) {
  await settle(devices);
  const held = await heldBy(user);
  devices.forEach(device => expect(device.held()).toEqual(held));
  return held;
}

const logOrder = device =>
  [...device.records.tables.application.values()].sort(byCreation).map(({ data }) => data.id);

onEachDatabase(backend => {
  async function twoDevices(recordsOf) {
    const { user, devices } = await accountOn(backend, 2, recordsOf);
    return [user, ...devices];
  }

  test('a device that was offline undoes none of another’s edits', async () => {
    const [user, a, b] = await twoDevices(me => [
      profile(me),
      log('first', { amount: 10 }),
      product('food'),
    ]);
    await a.edit('profile', user.userId, { units: 'metric' });
    await a.edit('application', 'first', { notes: 'Windy' });
    await a.edit('product', 'food', { price: 32 });
    await b.edit('profile', user.userId, DENVER);
    await b.edit('application', 'first', { amount: 12 });
    await b.edit('product', 'food', { reapplyDays: 30 });
    expect(await agreed(user, [b, a])).toMatchObject({
      [user.userId]: { units: 'metric', ...DENVER },
      first: { notes: 'Windy', amount: 12 },
      food: { price: 32, reapplyDays: 30 },
    });
  });

  test('fields that mean something only together never come from two devices', async () => {
    const [user, a, b] = await twoDevices(() => [
      log('first'),
      product('food', { defaultRatePer1k: 3 }),
    ]);
    const liquid = {
      form: 'liquid',
      bagSize: 1,
      bagUnit: 'gal',
      defaultRatePer1k: 9,
      rateUnit: 'fl oz',
    };
    await a.edit('application', 'first', { amount: 200, amountUnit: 'oz' });
    await a.edit('product', 'food', { n: 60, ...liquid, notes: 'Smells' });
    await b.edit('application', 'first', { amount: 25, nDelivered: 1.2 });
    await b.edit('product', 'food', { k: 60, bagSize: 50 });
    expect(await agreed(user, [a, b])).toMatchObject({
      first: { amount: 25, amountUnit: 'lb', nDelivered: 1.2 },
      food: product('food', { k: 60, bagSize: 50, defaultRatePer1k: 3, notes: 'Smells' }).data,
    });
  });

  test('neither an open form nor an offline edit revives a deleted tree', async () => {
    const [user, a, b] = await twoDevices(() => [tree('maple'), tree('oak')]);
    const save = a.openForm('tree', 'maple');
    await a.edit('tree', 'oak', { nickname: 'Old' });
    await b.write({ ...tree('maple'), deleted: true }, { ...tree('oak'), deleted: true });
    await settle([b, a]);
    await expect(save({ nickname: 'Red' })).rejects.toThrow('This tree was deleted');
    expect(await agreed(user, [a, b])).toMatchObject({
      maple: { deleted: true },
      oak: { deleted: true },
    });
  });

  test('an edit whose reply was lost isn’t made again over a later one', async () => {
    const [user, a, b] = await twoDevices(() => [zone('front')]);
    await a.edit('zone', 'front', { name: 'First' });
    await expect(a.sync(() => Promise.reject(new Error('lost')))).rejects.toThrow('lost');
    await b.sync();
    await b.edit('zone', 'front', { name: 'Second' });
    await a.edit('zone', 'front', { areaSqFt: 900 });
    expect((await agreed(user, [b, a])).front).toMatchObject({ name: 'Second', areaSqFt: 900 });
  });

  test('logs are listed in one order everywhere, and an edit doesn’t change it', async () => {
    const [user, a, b] = await twoDevices();
    await a.write(log('z'), log('m'));
    await b.write(log('y'), log('k'));
    await settle([b, a]);
    await a.edit('application', 'y', { notes: 'Edited' });
    const devices = [a, b, await deviceOf(user)];
    await settle(devices);
    expect(devices.map(logOrder)).toEqual(Array(3).fill(['y', 'k', 'z', 'm']));
  });

  test('of two devices that set an account up at once, the first stands', async () => {
    const [user, a, b] = await twoDevices();
    const ifAbsent = changes => changes.map(change => ({ ...change, ifAbsent: true }));
    await a.write(...ifAbsent([profile(user), zone('lawn', { areaSqFt: 5000 })]));
    await b.write(...ifAbsent([profile(user, DENVER), zone('lawn', { areaSqFt: 900 })]));
    expect(Object.values(await agreed(user, [a, b]))).toMatchObject([
      PATCHOGUE,
      { areaSqFt: 5000 },
    ]);
  });

  test('a restored backup reaches the other devices, and the next sync doesn’t undo it', async () => {
    const [user, a, b] = await twoDevices(() => [
      zone('a', { soil: 'clay' }),
      zone('b'),
      { ...zone('c'), deleted: true },
    ]);
    const file = [zone('a', { name: 'Restored' }), zone('c')];
    await a.records.replace(tables => restoreUpdates(tables, file), true);
    expect(await agreed(user, [a, b])).toEqual({
      a: { ...file[0].data, deleted: false },
      b: { ...zone('b').data, deleted: true },
      c: { ...file[1].data, deleted: false },
    });
  });

  describe('after the server’s database is restored', () => {
    test.each([
      [0, 1],
      [1, 0],
    ])('it is refilled, and a stale device doesn’t win (%#)', async (...order) => {
      const [user, fresh, stale] = await twoDevices(() => [zone('a'), zone('b')]);
      const restoreServer = await backUp(backend, user);
      await fresh.edit('zone', 'a', { name: 'Middle' });
      await settle([fresh, stale]);
      await fresh.edit('zone', 'a', { name: 'Front' });
      await fresh.write({ ...zone('b'), deleted: true }, zone('c'));
      await fresh.sync();

      await restoreServer();
      expect(
        await agreed(
          user,
          order.map(index => [fresh, stale][index]),
        ),
      ).toMatchObject({
        a: { name: 'Front' },
        b: { deleted: true },
        c: { deleted: false },
      });
    });

    test('two old edits don’t beat one made since, and their other fields come back', async () => {
      const [user, a, b] = await twoDevices(() => [zone('front')]);
      const restoreServer = await backUp(backend, user);
      for (const patch of [{ name: 'Old' }, { name: 'Older', areaSqFt: 900 }]) {
        await a.edit('zone', 'front', patch);
        await a.sync();
      }
      await restoreServer();
      await b.edit('zone', 'front', { name: 'Since' });
      expect((await agreed(user, [b, a])).front).toMatchObject({ name: 'Since', areaSqFt: 900 });
    });

    test('a lost write is noticed even when it was acknowledged but never pulled back', async () => {
      const [user, a, b] = await twoDevices(() => [zone('front')]);
      const restoreServer = await backUp(backend, user);
      await a.write(zone('front', { name: 'Renamed' }), zone('back'));
      await a.sync(() => restoreServer());
      expect(await agreed(user, [a, b])).toMatchObject({
        front: { name: 'Renamed' },
        back: { deleted: false },
      });
    });
  });
});
