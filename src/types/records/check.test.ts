import { RECORD_TYPES, RECORDS, referencesOf } from '.';
import { log, ONE_OF_EACH, product, zone } from '../../../test/records';
import { checkNewRecord, checkRecord } from './check';

test('a refusal names a field as the user knows it', () => {
  const profile = { id: 'me', zip: '11772', lat: 40, lon: -73, units: 'metric' };
  expect(
    checkRecord('profile', { ...profile, createdAt: '2027-01-01T00:00:00Z', sprayerGalPer1k: 5e3 }),
  ).toEqual({
    fields: { sprayerGalPer1k: 'That is too large. Check the number and its unit.' },
    message: 'Your sprayer’s water rate: That is too large. Check the number and its unit.',
  });
  expect(checkRecord('product', { ...product('food').data, bagUnit: 'sack' }).message).toBe(
    'This product: A value is missing or can’t be read.',
  );
});

test.each(ONE_OF_EACH)('no refusal of a $type shows a name from the code', ({ type, data }) => {
  const wrong = Object.fromEntries(Object.keys(data).map(field => [field, [[]]]));
  expect(checkRecord(type, wrong).message).not.toMatch(/[a-z]{2}[A-Z]|expected|Invalid/);
});

test('the examples cover every type that an account can have many of', () => {
  expect(new Set(ONE_OF_EACH.map(({ type }) => type))).toEqual(
    new Set(RECORD_TYPES.filter(type => !RECORDS[type].onlyId)),
  );
});

test('a log refers to its product and its zone, and a rain gauge reading to nothing', () => {
  expect(referencesOf(log('first'))).toEqual([
    { type: 'product', id: 'food' },
    { type: 'zone', id: 'front' },
  ]);
  expect(referencesOf({ type: 'watering', data: { id: 'rain', kind: 'gauge' } })).toEqual([]);
});

test.each([
  '['.repeat(6000) + ']'.repeat(6000),
  '{"__proto__": {}}',
  '{"constructor": {"prototype": {}}}',
])('what would fail a whole batch on the server is refused before it is saved (%#)', json => {
  const checked = checkNewRecord('zone', { ...zone('front').data, extra: JSON.parse(json) });
  expect(checked.message).toMatch(/^This zone: It is nested more than 100 levels deep/);
});
