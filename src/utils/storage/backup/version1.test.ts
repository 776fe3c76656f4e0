import { contentsOf, openBackup, VERSION_1 } from '../../../../test/backups';
import { RECORD_TYPES } from '../../../types/records';
import { orphansIn } from './records';

const SAVED = JSON.parse(VERSION_1);
const JPEG = SAVED.photos['photos/leaf.jpg'];
const withRecords = lists => JSON.stringify({ ...SAVED, records: { ...SAVED.records, ...lists } });

test('a released file opens whole, though record types have been added since', async () => {
  expect(RECORD_TYPES.filter(type => !(type in SAVED.records))).toContain('savedMix');
  const { records, photos } = await contentsOf(VERSION_1);
  expect(records).toMatchObject(
    Object.entries(SAVED.records).flatMap(([type, list]) => list.map(data => ({ type, data }))),
  );
  expect([photos, orphansIn(records)]).toEqual([SAVED.photos, []]);
});

test('re-saved with a byte-order mark, indents, accents and other line ends, it reads the same', async () => {
  const resaved = `\ufeff${JSON.stringify(SAVED, null, 2).replaceAll('\n', '\r\n')}\r\n`;
  expect(await contentsOf(resaved)).toEqual(await contentsOf(VERSION_1));
});

test.each([
  ['cut short', VERSION_1.slice(0, -20)],
  ['save it again as UTF-8', Buffer.from(`\ufeff${VERSION_1}`, 'utf16le')],
  ['save it again as UTF-8', Buffer.from(VERSION_1.replace('\\u00e9', 'é'), 'latin1')],
  ['its date can’t be read', JSON.stringify({ ...SAVED, createdAt: 'Monday' })],
  ['isn’t a Lawn Calculator backup', ''],
  ['isn’t a Lawn Calculator backup', 'Date,Product\n'],
  ['isn’t a Lawn Calculator backup', '{"name":"package"}'],
  ['from a newer app', JSON.stringify({ ...SAVED, version: 3 })],
  ['from a newer app', withRecords({ mowing: [] })],
  ['“Area” is missing or wrong in the zone “Front”', VERSION_1.replace(':5000', ':-1')],
  ['wrong in the pH reading of Mar 10, 2026', VERSION_1.replace('"ph":6.4', '"ph":64')],
  ['its list of products can’t be read', withRecords({ product: undefined })],
  [
    'the log entry of Apr 1, 2026 repeats another',
    withRecords({ application: Array(2).fill(SAVED.records.application[0]) }),
  ],
  ['the tree photo of Jun 1, 2026 was changed', VERSION_1.replace('SkZJRg', 'SkZJR')],
  ['wrong in the tree photo of Jun 1, 2026', VERSION_1.replaceAll('photos/leaf', '../leaf')],
])('a refusal says %j', async (cause, text) => {
  await expect(openBackup(text)).rejects.toThrow(cause);
});

test('half a photo is left out, and records whose tree is gone are counted', async () => {
  const { records, photos, partialPhotos } = await openBackup(
    VERSION_1.replace(JPEG, JPEG.slice(0, 200)).replace('"id":"maple"', '"id":"mapel"'),
  );
  expect([photos.size, partialPhotos]).toEqual([0, 1]);
  expect(orphansIn(records)).toEqual([
    { type: 'treeCareLog', target: 'tree', count: 1 },
    { type: 'treePhoto', target: 'tree', count: 1 },
  ]);
});
