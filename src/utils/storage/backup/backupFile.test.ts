import fc from 'fast-check';
import { PROFILE, proUntil } from '../../../../test/account';
import { ONE_OF_EACH } from '../../../../test/records';
import { RECORD_TYPES } from '../../../types/records';
import { backupText, fitsInBackup, MAX_BACKUP_BYTES, readBackup } from './backupFile';

const createdAt = '2027-01-06T12:00:00.000Z';
const BACKUP = {
  createdAt,
  records: [{ type: 'profile', data: { ...PROFILE, id: 'owner' } }, ...ONE_OF_EACH],
  photos: { 'photos/leaf.jpg': '/9j/4AAQ' },
};
const TEXT = backupText(BACKUP);
const edited = change => JSON.stringify(change(JSON.parse(TEXT)));

test('every record type round-trips', () => {
  expect(BACKUP.records.map(({ type }) => type)).toEqual(
    RECORD_TYPES.filter(type => type !== 'entitlement'),
  );
  const words = fc
    .string({ unit: 'grapheme', maxLength: 8 })
    .filter(text => text.length <= 38 && !text.includes('\0'));
  const figure = fc.double({ min: 3, max: 10, noNaN: true });
  const varied = ({ type, data }) =>
    fc.array(fc.tuple(fc.uuid(), words, figure), { maxLength: 3 }).map(list =>
      list.map(([id, text, number]) => {
        const mine = {
          id,
          notes: text,
          caption: text,
          nickname: text,
          name: `a${text}z`,
          amount: number,
          ph: number,
          areaSqFt: number,
          inches: number,
          price: number,
          rateInPerHr: number,
        };
        return {
          type,
          data: Object.fromEntries(
            Object.entries(data).map(([field, value]) => [field, mine[field] ?? value]),
          ),
        };
      }),
    );
  fc.assert(
    fc.property(fc.tuple(...ONE_OF_EACH.map(varied)), fc.base64String(), (lists, photo) => {
      const backup = {
        createdAt,
        records: [BACKUP.records[0], ...lists.flat()],
        photos: { 'photos/a.jpg': `/9j/${photo}` },
      };
      expect(readBackup(backupText(backup))).toEqual(backup);
    }),
  );
});

test('the file names no owner and carries no purchase', () => {
  const text = backupText({
    createdAt,
    photos: {},
    records: [
      { type: 'profile', data: { ...PROFILE, proUntil: '2999-01-01T00:00:00Z' } },
      proUntil('2999-01-01T00:00:00Z'),
    ],
  });
  expect(text).toContain('11772');
  expect(text).not.toMatch(/user-1|2999|entitlement/);
});

test('re-saved with a byte-order mark and other line ends, it restores the same', () => {
  expect(
    readBackup(`\ufeff${JSON.stringify(JSON.parse(TEXT), null, 2).replaceAll('\n', '\r\n')}\r\n`),
  ).toEqual(BACKUP);
});

test.each([
  ['cut short', TEXT.slice(0, -20)],
  ['isn’t JSON', 'Date,Product\n'],
  ['isn’t a Lawn Calculator backup', '{"name":"package"}'],
  ['isn’t a Lawn Calculator backup', 'null'],
  ['newer app', edited(file => ({ ...file, version: 2 }))],
  ['zone 1. Area', TEXT.replace('"areaSqFt":5000', '"areaSqFt":-1')],
  [
    '“product” is missing',
    edited(file => ({ ...file, records: { ...file.records, product: undefined } })),
  ],
  ['photos', edited(file => ({ ...file, photos: { '../escape.jpg': '/9j/' } }))],
  ['(mowing)', edited(file => ({ ...file, records: { ...file.records, mowing: [] } }))],
])('a refusal says %j', (cause, text) => expect(() => readBackup(text)).toThrow(cause));

test('what export lets through, restore accepts', () => {
  const withPhoto = size =>
    backupText({ ...BACKUP, photos: { 'photos/leaf.jpg': `/9j/${'A'.repeat(size)}` } });
  const [largest, over] = [
    withPhoto(MAX_BACKUP_BYTES - TEXT.length - 8),
    withPhoto(MAX_BACKUP_BYTES),
  ];
  expect([fitsInBackup(largest), fitsInBackup(over)]).toEqual([true, false]);
  expect(readBackup(largest).records).toEqual(BACKUP.records);
  expect(() => readBackup(over)).toThrow('larger than 64 MB');
});
