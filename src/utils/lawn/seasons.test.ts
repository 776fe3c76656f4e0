import { log, product, season, zone } from '../../../test/records';
import { MAX_RECORD_CHARACTERS } from '../../types/sync';
import { newId } from '../base/ids';
import { closing, hasBegun } from './log/closeSeason';
import { namesIn } from './log/seasonNames';
import { seasonTotals } from './log/seasonTotals';
import { closedSeasonsOf, seasonsOf } from './seasons';

const on = (date, rest) => log(date, { date, ...rest }).data;
const byId = changes => new Map(changes.map(({ data }) => [data.id, data]));
const namesOf = (zones, products) => ({ zones: byId(zones), products: byId(products) });
const AT_CLOSE = namesOf([zone('front')], [product('food')]);
const RENAMED = namesOf(
  [zone('front', { name: 'Street side' })],
  [product('food', { name: 'Old bag', category: 'other' })],
);

const seasons = (logs, ...closed) => seasonsOf(logs, closedSeasonsOf(closed), 2027);
const filed = (...given) =>
  seasons(...given).map(({ year, logs }) => [year, logs.map(({ id }) => id)]);
const closing2026 = logs =>
  closing(
    seasons(logs).find(({ year }) => year === 2026),
    AT_CLOSE,
    '2027-01-06T00:00:00Z',
  );
const closed2026 = logs => closing2026(logs).at(-1).data;

test('a log is in its date’s year, wherever version 1 filed it', () =>
  expect(
    filed([
      on('2026-10-01', { seasonId: 'season-2027' }),
      on('2027-01-02', { seasonId: 'season-2026' }),
    ]),
  ).toEqual([
    [2027, ['2027-01-02']],
    [2026, ['2026-10-01']],
  ]));

test('a log that arrives after the close goes in the next open season, which says so', () => {
  const logs = [on('2026-04-01'), on('2026-09-01')];
  const closed = [closed2026([logs[0]]), season(2027).data];
  expect(filed(logs, ...closed)).toEqual([
    [2028, ['2026-09-01']],
    [2027, []],
    [2026, ['2026-04-01']],
  ]);
  expect(seasonTotals(seasons(logs, ...closed)[0], AT_CLOSE).carriedOver).toBe(1);
});

test('a correction that arrives after the close is in the totals as it is in the list', () => {
  const logs = [on('2026-04-01'), on('2026-09-01')];
  const [, closed] = seasons([logs[0], { ...logs[1], nDelivered: 0.4 }], closed2026(logs));
  expect(seasonTotals(closed, AT_CLOSE)).toMatchObject({
    logs: 2,
    zones: [{ lbPer1k: { n: 1, k: 0.3 } }],
  });
});

test('a closed season keeps its names, and an open one follows a rename', () => {
  const logs = [on('2026-04-01'), on('2027-01-02')];
  const [open, closed] = seasons(logs, closed2026(logs)).map(one => namesIn(one, RENAMED));
  expect(
    [open, closed].map(({ zones, products }) => [zones.get('front'), products.get('food')]),
  ).toMatchObject([
    [{ name: 'Street side' }, { name: 'Old bag', category: 'other' }],
    [{ name: 'Front' }, { name: 'Turf Food', category: 'fertilizer' }],
  ]);
});

test('a season that version 1 closed keeps its logs and its names', () => {
  const snapshotJson = {
    logs: 3,
    zones: [
      { name: 'Back', n: 0.6, p: 0, k: 0.15 },
      { name: 'Front', n: 1.2, p: 0, k: 0.3 },
    ],
    products: [{ name: 'Turf Food', logs: 3 }],
  };
  const logs = [on('2025-11-01'), on('2026-04-01'), on('2026-05-01', { zoneId: 'back' })];
  const [, closed] = seasons([...logs, on('2027-01-02')], { ...season(2026).data, snapshotJson });
  const zones = byId([zone('front', { name: 'A' }), zone('back', { name: 'B' })]);
  const names = namesIn(closed, { ...RENAMED, zones });
  expect(closed.logs).toEqual(logs);
  expect([...names.zones.values(), ...names.products.values()].map(({ name }) => name)).toEqual([
    'Front',
    'Back',
    'Turf Food',
  ]);
});

test.each([4000, 10_000])('a season of %d logs closes in a record that can sync', count => {
  const first = on('2026-04-01', { seasonId: 'season-2027' });
  const changes = closing2026(Array.from({ length: count }, () => ({ ...first, id: newId() })));
  const records = changes.map(({ data }) => data);
  const closed = records.pop();
  expect(JSON.stringify(closed).length).toBeLessThan(MAX_RECORD_CHARACTERS);
  expect(seasons(records, closed).map(({ logs }) => logs.length)).toEqual([0, count]);
});

test('a year can be closed once it has begun', () =>
  expect([hasBegun(2027, '2027-01-01'), hasBegun(2028, '2027-12-31')]).toEqual([true, false]));
