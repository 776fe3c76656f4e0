import fc from 'fast-check';
import { NativeModules } from 'react-native';
import { signedInStore } from '../../../../test/account';
import {
  backupOf,
  contentsOf,
  damagedCopies,
  jpegOf,
  openBackup,
  treePhoto,
} from '../../../../test/backups';
import { log, product, tree, zone } from '../../../../test/records';
import { savePhoto } from '../../device/files';
import { sync } from '../records/sync';
import { writeRecords } from '../records/write';
import { discardPhotos } from './photos';
import { previewRestore, previewUndo } from './preview';
import { addPhotos, restoreBackup, undoRestore } from './restore';
import { selectEveryRecord } from './selectors';

const disk = NativeModules.RNFSManager;
const quiet = () => {};

/** `{ a: 'text' }` as JPEGs by their paths. */
const pictures = contents =>
  Object.fromEntries(
    Object.entries(contents).map(([id, content]) => [`photos/${id}.jpg`, jpegOf(content)]),
  );
const onDevice = () =>
  Object.fromEntries(
    [...disk.files].map(([path, bytes]) => [
      path.replace('/documents/user-1/', ''),
      bytes.toString('base64'),
    ]),
  );
const journal = (...ids) => [tree('maple'), ...ids.map(id => treePhoto(id))];
const opened = async (records, contents) =>
  openBackup((await backupOf(records, pictures(contents))).bytes);

async function deviceWith(records, contents) {
  disk.files.clear();
  disk.capacity = Infinity;
  for (const [path, jpeg] of Object.entries(pictures(contents))) {
    await savePhoto('user-1', path, jpeg);
  }
  const { store, backend } = await signedInStore({ pro: true, records });
  return { dispatch: store.dispatch, backend, held: () => selectEveryRecord(store.getState()) };
}

test('damaged at any byte, a backup is refused or restores the same, and no photo on the device changes', async () => {
  const { dispatch, held } = await deviceWith(journal('both', 'mine'), {
    both: 'good',
    mine: 'mine',
  });
  const { bytes } = await backupOf(
    journal('both', 'theirs'),
    pictures({ both: 'another', theirs: 'theirs' }),
  );
  const whole = await contentsOf(bytes);
  const before = onDevice();
  const outcomes = new Set();
  const damage = [fc.nat(bytes.length - 1), fc.integer({ min: 1, max: 255 })];
  await fc.assert(
    fc.asyncProperty(...damage, async (at, step) => {
      for (const damaged of damagedCopies(bytes, at, step)) {
        const backup = await openBackup(damaged).catch(() => null);
        outcomes.add(backup ? 'restored' : 'refused');
        if (backup) {
          await dispatch(restoreBackup(backup, quiet));
          expect(held().filter(({ type }) => type.startsWith('tree'))).toEqual(whole.records);
          expect(onDevice()).toEqual({ ...before, ...pictures({ theirs: 'theirs' }) });
          await dispatch(undoRestore());
        }
        expect(onDevice()).toEqual(before);
      }
    }),
  );
  expect(outcomes).toEqual(new Set(['restored', 'refused']));
});

test('the preview pulls first, and counts pictures and not their records', async () => {
  const { dispatch, backend } = await deviceWith(journal('a', 'b'), { a: 'a' });
  backend.put(zone('from-elsewhere'));
  const backup = await opened(journal('a', 'b', 'c'), {});
  expect(await dispatch(previewRestore(backup))).toMatchObject({
    synced: true,
    withoutPicture: 3,
    counts: [
      { type: 'zone', incoming: 0, now: 1 },
      { type: 'tree', incoming: 1, now: 1 },
      { type: 'treePhoto', incoming: 0, now: 1 },
    ],
  });
  backend.replies['/sync'] = 503;
  expect((await dispatch(previewRestore(backup))).synced).toBe(false);
});

test('adding only the missing photos changes no record and no other picture', async () => {
  const { dispatch, held } = await deviceWith([zone('newer'), ...journal('a', 'b')], { a: 'mine' });
  const before = held();
  const backup = await opened(journal('a', 'b', 'gone'), { a: 'a', b: 'b', gone: 'gone' });
  await dispatch(addPhotos((await dispatch(previewRestore(backup))).missingPhotos, quiet));
  expect([held(), onDevice()]).toEqual([before, pictures({ a: 'mine', b: 'b' })]);
});

test('undo brings back every record and picture, also one deleted since, here and on the server', async () => {
  const records = [zone('front'), product('food'), log('first'), ...journal('a', 'b')];
  const { dispatch, backend, held } = await deviceWith(records, { a: 'a', b: 'b' });
  const onServer = () =>
    [...backend.records.values()].filter(one => !one.deleted).map(one => one.data);
  const before = [held(), onDevice(), onServer()];

  const backup = await opened([zone('front', { soil: 'clay' }), ...journal('a', 'c')], { c: 'c' });
  await dispatch(restoreBackup(backup, quiet));
  await dispatch(writeRecords([{ ...treePhoto('a'), deleted: true }]));
  await dispatch(discardPhotos(['photos/a.jpg']));
  expect((await dispatch(previewUndo())).counts).toContainEqual({
    type: 'treePhoto',
    incoming: 2,
    now: 1,
  });
  await dispatch(undoRestore());
  await dispatch(sync());
  expect([held(), onDevice(), onServer()]).toEqual(before);
});

test('a restore that fills the disk says so, and leaves the device as it was', async () => {
  const { dispatch, held } = await deviceWith(journal('a'), { a: 'a' });
  const before = [held(), onDevice()];
  const backup = await opened(journal('b', 'c'), { b: Buffer.alloc(600), c: Buffer.alloc(600) });
  disk.capacity = 1000;
  await expect(dispatch(restoreBackup(backup, quiet))).rejects.toThrow('out of storage space');
  expect([held(), onDevice()]).toEqual(before);
});
