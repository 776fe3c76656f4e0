import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { PROFILE, proUntil } from '../../../../test/account';
import {
  backupOf,
  contentsOf,
  CREATED_AT,
  damagedCopies,
  jpegOf,
  treePhoto,
} from '../../../../test/backups';
import { log, ONE_OF_EACH } from '../../../../test/records';
import { RECORD_TYPES, RECORDS } from '../../../types/records';

const CONTENTS = {
  createdAt: CREATED_AT,
  records: [{ type: 'profile', data: { ...PROFILE, id: 'owner' } }, ...ONE_OF_EACH],
  photos: { 'photos/leaf.jpg': jpegOf('leaf') },
};

/** The backup unpacked, changed, and zipped again with compression. */
async function repacked(change) {
  const files = unzipSync((await backupOf(CONTENTS.records, CONTENTS.photos)).bytes);
  return zipSync(Object.fromEntries(change(Object.entries(files))));
}
const replacing = (from, to) => files =>
  files.map(([name, bytes]) => [name, strToU8(strFromU8(bytes, true).replace(from, to), true)]);
const without = lost => files => files.filter(([name]) => name !== lost);

test('a file of this version opens whole', async () => {
  const bytes = readFileSync('test/fixtures/v2/backup.zip');
  const files = unzipSync(bytes);
  const saved = Object.entries(files)
    .filter(([name]) => name.startsWith('records/'))
    .flatMap(([name, page]) =>
      JSON.parse(strFromU8(page)).map(data => ({ type: name.split('/')[1], data })),
    );
  const { records, photos } = await contentsOf(bytes);
  expect(saved).toHaveLength(14);
  expect(records).toMatchObject(saved);
  expect(photos).toEqual({
    'photos/leaf.jpg': Buffer.from(files['photos/leaf.jpg']).toString('base64'),
  });
});

test('every record type round-trips', async () => {
  expect(new Set(CONTENTS.records.map(({ type }) => type))).toEqual(
    new Set(RECORD_TYPES.filter(type => RECORDS[type].sinceBackup !== null)),
  );
  const { bytes } = await backupOf(CONTENTS.records, CONTENTS.photos);
  expect(await contentsOf(bytes)).toEqual(CONTENTS);
});

test('any text, number and photo round-trips, also a photo that holds a ZIP’s own markers', async () => {
  const notes = fc.string({ unit: 'grapheme' }).filter(text => !text.includes('\0'));
  const amount = fc.double({ min: 1e-9, max: 1e6, noNaN: true });
  const marker = fc.constantFrom('PK\x01\x02', 'PK\x03\x04', 'PK\x05\x06', 'PK\x07\x08');
  const picture = fc.array(
    fc.oneof(
      fc.uint8Array(),
      marker.map(text => Buffer.from(text)),
    ),
  );
  await fc.assert(
    fc.asyncProperty(fc.record({ notes, amount }), picture, async (fields, parts) => {
      const records = [log('a', fields), treePhoto('b')];
      const photos = { 'photos/b.jpg': jpegOf(Buffer.concat(parts)) };
      const { bytes } = await backupOf(records, photos);
      expect(await contentsOf(bytes)).toEqual({ createdAt: CREATED_AT, records, photos });
    }),
  );
});

test('damage at each byte in turn is refused in plain words, or changes nothing that is read', async () => {
  const { bytes } = await backupOf([treePhoto('leaf')], CONTENTS.photos);
  const outcomes = new Set();
  for (const [at, step] of fc.sample(fc.integer({ min: 1, max: 255 }), bytes.length).entries()) {
    for (const damaged of damagedCopies(bytes, at, step)) {
      outcomes.add(
        await contentsOf(damaged).then(JSON.stringify, error => error.message.split(':')[0]),
      );
    }
  }
  expect(outcomes).toEqual(
    new Set([
      JSON.stringify(await contentsOf(bytes)),
      'This backup is damaged',
      'This file isn’t a Lawn Calculator backup.',
    ]),
  );
});

test('a file of 5 MB is written and read in pieces of under 200 kB', async () => {
  const journal = Array.from({ length: 45 }, (_, index) => treePhoto(`p${index}`));
  const records = [...Array.from({ length: 2501 }, (_, index) => log(`l${index}`)), ...journal];
  const photos = Object.fromEntries(
    journal.map(({ data }) => [data.storagePath, jpegOf(Buffer.alloc(100_000, data.id))]),
  );
  const { bytes, pieces } = await backupOf(records, photos);
  const sizes = pieces.map(piece => piece.length);
  expect(await contentsOf(bytes, size => sizes.push(size))).toEqual({
    createdAt: CREATED_AT,
    records,
    photos,
  });
  expect(bytes.length).toBeGreaterThan(5e6);
  expect(Math.max(...sizes)).toBeLessThan(200_000);
});

test('the file names no owner and carries no purchase', async () => {
  const { bytes } = await backupOf([
    { type: 'profile', data: { ...PROFILE, proUntil: '2999-01-01T00:00:00Z' } },
    proUntil('2999-01-01T00:00:00Z'),
  ]);
  expect(String(bytes)).toContain('"zip":"11772"');
  expect(String(bytes)).not.toMatch(/user-1|2999-|entitlement/);
});

test('photos that are absent, unreadable or past the size limit are reported, and the newest kept', async () => {
  const journal = ['old', 'absent', 'ruined', 'new'].map((id, index) =>
    treePhoto(id, `202${index}-06-01`),
  );
  const jpeg = jpegOf(Buffer.alloc(10_000));
  const photos = {
    'photos/old.jpg': jpeg,
    'photos/ruined.jpg': jpeg.slice(1),
    'photos/new.jpg': jpeg,
  };
  const { bytes, leftOut } = await backupOf(journal, photos, 15_000);
  expect(leftOut).toMatchObject({
    missing: [{ id: 'ruined' }, { id: 'absent' }],
    overLimit: [{ id: 'old' }],
  });
  expect((await contentsOf(bytes)).photos).toEqual({ 'photos/new.jpg': jpeg });
});

test('it opens after a Mac has unpacked it and compressed the folder', async () => {
  const bytes = await repacked(files => [
    ['__MACOSX/Café lawn/._backup.json', Uint8Array.of(0, 5)],
    ['Café lawn/.DS_Store', Uint8Array.of(0)],
    ...files.map(([name, content]) => [`Café lawn/${name}`, content]).reverse(),
  ]);
  expect(await contentsOf(bytes)).toEqual(CONTENTS);
});

test.each([
  ['the tree photo of Jun 1, 2026 is missing or was changed', replacing('\xffleaf', '\xffeaf')],
  ['the tree photo of Jun 1, 2026 is missing or was changed', without('photos/leaf.jpg')],
  ['part of it is missing or was changed', replacing('"id":"maple"', '"id":"mapel"')],
  ['part of it is missing or was changed', without('records/application/1.json')],
  ['from a newer app', replacing('"version":2', '"version":3')],
  ['isn’t a Lawn Calculator backup', without('backup.json')],
])('changed and zipped again, it is refused: %s', async (cause, change) => {
  await expect(contentsOf(await repacked(change))).rejects.toThrow(cause);
});
