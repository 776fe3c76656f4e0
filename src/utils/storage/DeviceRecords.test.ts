import fc from 'fast-check';
import { memoryStorage } from '../../../test/memoryStorage';
import { log, zone } from '../../../test/records';
import { DeviceRecords } from './DeviceRecords';
import { changesIn, editUpdates, pullUpdates, restoreUpdates } from './updates';

const open = storage => DeviceRecords.open(storage, 'me');
const write = (deviceRecords, changes) => deviceRecords.update(() => editUpdates(changes));
const live = deviceRecords =>
  Object.fromEntries(
    changesIn(deviceRecords.tables)
      .filter(({ deleted }) => !deleted)
      .map(({ type, data }) => [`${type}/${data.id}`, data]),
  );
const many = (count, make) => Array.from({ length: count }, (_, index) => make(`r${index}`));

test('records lie in small pages, and an edit rewrites only its own', async () => {
  const storage = memoryStorage();
  await write(await open(storage), many(1200, log));
  const before = new Map(storage.values);
  const deviceRecords = await open(storage);
  await write(deviceRecords, [log('r700', { notes: 'edited' })]);
  expect([...before.keys()]).toEqual([
    'me/1/application/0',
    'me/1/application/1',
    'me/1/application/2',
  ]);
  expect(
    [...storage.values].filter(([key, text]) => text !== before.get(key)).map(([key]) => key),
  ).toEqual(['me/1/application/1']);
});

test('a page that long notes make too large is split, and nothing is lost', async () => {
  const storage = memoryStorage();
  const deviceRecords = await open(storage);
  await write(deviceRecords, many(700, log));
  await write(
    deviceRecords,
    many(900, id => log(id, { notes: 'é'.repeat(5000) })),
  );
  expect(Math.max(...[...storage.values.values()].map(text => text.length))).toBeLessThanOrEqual(
    500_000,
  );
  expect(live(await open(storage))).toEqual(live(deviceRecords));
  expect(Object.keys(live(deviceRecords))).toHaveLength(900);
});

test('a failed write is reported and shows nothing as saved', async () => {
  const storage = memoryStorage();
  const deviceRecords = await open(storage);
  storage.failIn = 0;
  await expect(write(deviceRecords, [zone('lost')])).rejects.toThrow('disk is full');
  storage.failIn = Infinity;
  await write(deviceRecords, [zone('saved')]);
  expect([Object.keys(live(deviceRecords)), Object.keys(live(await open(storage)))]).toEqual([
    ['zone/saved'],
    ['zone/saved'],
  ]);
});

test('a failed read is an error, never "no data"', async () => {
  await expect(open(memoryStorage({ 'me/1/zone/0': '[{"data":' }))).rejects.toThrow();
  await expect(open(memoryStorage({ 'me/meta': '{"format":3}' }))).rejects.toThrow('newer version');
});

test('what a newer app wrote survives an edit here', async () => {
  const deviceRecords = await open(memoryStorage());
  const pulled = (type, data) => ({
    type,
    id: data.id,
    data,
    deleted: false,
    version: 1,
    revision: 1,
  });
  await deviceRecords.update(() =>
    pullUpdates([
      pulled('zone', { ...zone('a').data, soil: 'clay', slopePct: 4 }),
      pulled('zone', { ...zone('b').data, soil: 'peat' }),
      pulled('mowing', { id: 'c' }),
    ]),
  );
  await write(deviceRecords, [zone('a', { name: 'Renamed' })]);
  expect(live(deviceRecords)).toEqual({
    'zone/a': { ...zone('a', { name: 'Renamed' }).data, slopePct: 4 },
  });
  expect([deviceRecords.tables.zone.get('b').data.soil, deviceRecords.tables.mowing.size]).toEqual([
    'peat',
    1,
  ]);
});

test('a restore interrupted at any write leaves the old records or the new, whole', async () => {
  const records = fc
    .tuple(fc.subarray([...'abcde']), fc.constantFrom(0, 3, 600), fc.nat(99))
    .map(([ids, logs, mark]) => [
      ...ids.map(id => zone(id, { name: `Zone ${mark}` })),
      ...many(logs, id => log(id, { amount: mark + 1 })),
    ]);
  const keyed = changes =>
    Object.fromEntries(changes.map(({ type, data }) => [`${type}/${data.id}`, data]));
  await fc.assert(
    fc.asyncProperty(records, records, records, async (old, abandoned, wanted) => {
      for (let writes = 0, done = false; !done; writes += 1) {
        const storage = memoryStorage();
        await write(await open(storage), old);
        const restore = async (changes, failIn) => {
          const deviceRecords = await open(storage);
          storage.failIn = failIn;
          const outcome = await deviceRecords
            .replace(tables => restoreUpdates(tables, changes), true)
            .then(
              () => true,
              () => false,
            );
          storage.failIn = Infinity;
          return outcome;
        };
        // An earlier attempt got as far as writing its pages.
        await restore(abandoned, 2);
        done = await restore(wanted, writes);
        const reopened = await open(storage);
        expect(live(reopened)).toEqual(keyed(done ? wanted : old));
        expect(await reopened.readUndo().then(tables => tables && live({ tables }))).toEqual(
          done ? keyed(old) : null,
        );
      }
    }),
    { numRuns: 10 },
  );
});
