import { care, log, product, tree, zone } from '../../../../test/records';
import {
  deliveredBy,
  libraryMatch,
  nitrogenInYear,
  rescaled,
  splitOverZones,
  tooCloseTo,
} from './applications';
import { closing, hasBegun, partedAtClose, snapshotOf } from './closeSeason';
import { applicationsDue, dismissalOf, stateOf, treeCareDue, undismissed } from './reminders';

const byId = (...changes) => new Map(changes.map(({ data }) => [data.id, data]));
const on = (date, rest) => log(date, { date, ...rest }).data;
const due = (logs, food = {}) =>
  applicationsDue(logs, byId(product('food', food)), byId(zone('front'), zone('back')));
const dueDates = (...given) => due(...given).map(({ dueDate }) => dueDate);

describe('a reminder', () => {
  test.each([
    ['2027-04-01', '2027-05-13'],
    ['2027-02-20', '2027-04-03'], // The clocks go forward in between.
    ['2027-10-10', '2027-11-21'], // And back.
    ['2027-12-15', '2028-01-26'],
    ['2028-02-01', '2028-03-14'], // A leap year.
  ])('for a log of %s is due on %s', (date, expected) =>
    expect(dueDates([on(date)])).toEqual([expected]),
  );

  test('follows the latest date, so a backdated log changes nothing', () =>
    expect(dueDates([on('2027-04-01'), on('2027-02-01')])).toEqual(['2027-05-13']));
  test('is one for each zone, across seasons', () =>
    expect(
      dueDates([
        on('2027-04-01', { seasonId: 'season-2027' }),
        on('2026-12-01', { zoneId: 'back' }),
      ]),
    ).toEqual(['2027-05-13', '2027-01-12']));
  test('follows a changed interval, and ends without one', () =>
    expect(
      [{ reapplyDays: 30 }, { reapplyDays: null }, { archived: true }].map(food =>
        dueDates([on('2027-04-01')], food),
      ),
    ).toEqual([['2027-05-01'], [], []]));
  test('is scheduled, then due, then overdue', () =>
    expect(
      ['2027-05-12', '2027-05-13', '2027-05-14'].map(today =>
        stateOf(due([on('2027-04-01')])[0], today),
      ),
    ).toEqual(['scheduled', 'due', 'overdue']));
  test('that was dismissed returns when its log is edited to another date', () => {
    const dismissals = due([on('2027-04-01')]).map(dismissalOf);
    expect(
      [on('2027-04-01'), on('2027-04-02')].map(
        entry => undismissed(due([entry]), dismissals).length,
      ),
    ).toEqual([0, 1]);
  });
  test('for a tree is its last log of that kind plus its interval', () => {
    const logs = [
      care('a', { date: '2027-06-10' }),
      care('b', { date: '2027-06-01' }),
      care('c', { type: 'feed', date: '2027-03-01' }),
      care('d', { type: 'prune' }),
    ];
    expect(
      treeCareDue(
        logs.map(({ data }) => data),
        [tree('maple').data],
      ).map(one => [one.care, one.dueDate]),
    ).toEqual([
      ['water', '2027-06-24'],
      ['feed', '2028-02-29'],
    ]);
  });
});

describe('the double-apply guard', () => {
  const logs = [on('2027-04-01')];
  const stops = (entry, days = 42) => tooCloseTo(entry, days, logs) !== undefined;
  test('looks both ways, up to the day before the interval', () =>
    expect(
      ['2027-02-18', '2027-02-19', '2027-05-12', '2027-05-13'].map(date => stops(on(date))),
    ).toEqual([false, true, true, false]));
  test('with no interval stops only the same date', () =>
    expect(
      [on('2027-04-01', { id: 'again' }), on('2027-04-02')].map(entry => stops(entry, null)),
    ).toEqual([true, false]));
  test('ignores another zone, and the entry being edited', () =>
    expect(
      [on('2027-04-02', { zoneId: 'back' }), { ...logs[0], date: '2027-04-02' }].map(entry =>
        stops(entry),
      ),
    ).toEqual([false, false]));
});

test('one amount over several zones is split by area', () => {
  const food = product('food').data;
  const zones = [zone('front', { areaSqFt: 3000 }).data, zone('back', { areaSqFt: 1000 }).data];
  expect(splitOverZones(food, 10, zones, 4000, deliveredBy(food, 10, 4000))).toMatchObject([
    { zoneId: 'front', amount: 7.5, areaSqFt: 3000, nDelivered: 0.6, kDelivered: 0.15 },
    { zoneId: 'back', amount: 2.5, areaSqFt: 1000, nDelivered: 0.6 },
  ]);
});

test('a liquid with nutrients and no density can’t be logged as if it had none', () =>
  expect(deliveredBy(product('uan', { form: 'liquid' }).data, 1, 1000).blocker.field).toBe(
    'density',
  ));

test('an edited amount scales the nutrients that were frozen', () =>
  expect(rescaled(on('2027-04-01'), 5000, 25, 5000)).toEqual({ n: 1.2, p: 0, k: 0.3 }));

test('a typed product matches on form and N-P-K, but never a weed-and-feed', () => {
  const library = [
    product('weed', { category: 'herbicide' }),
    product('wet', { form: 'liquid' }),
    product('food'),
    product('iron', { name: 'Iron', n: 0, k: 0 }),
  ].map(({ data }) => data);
  const match = typed =>
    libraryMatch({ ...product('typed').data, name: '', ...typed }, library)?.id;
  expect([match({}), match({ n: 25 }), match({ n: 0, k: 0 })]).toEqual([
    'food',
    undefined,
    undefined,
  ]);
});

test('yearly N goes by calendar date', () =>
  expect(
    nitrogenInYear(
      [on('2026-12-31'), on('2027-01-01'), on('2027-04-01', { zoneId: 'back' })],
      'front',
      '2027-06-01',
    ),
  ).toBe(0.6));

test('at a close, logs dated after the year move on, and a year not yet begun stays open', () => {
  const { staying, moving } = partedAtClose(2026, [
    on('2026-04-01'),
    on('2026-09-01'),
    on('2027-01-02'),
    on('2025-05-01', { seasonId: 'season-2025' }),
  ]);
  const snapshot = snapshotOf(staying, byId(zone('front')), byId(product('food')));
  expect(snapshot).toEqual({
    logs: 2,
    zones: [{ name: 'Front', n: 1.2, p: 0, k: 0.3 }],
    products: [{ name: 'Turf Food', logs: 2 }],
  });
  expect(closing(2026, snapshot, moving, '2027-01-06T00:00:00Z')).toMatchObject([
    { data: { date: '2027-01-02', seasonId: 'season-2027' } },
    { data: { id: 'season-2026' } },
  ]);
  expect([hasBegun(2027, '2027-01-01'), hasBegun(2028, '2027-12-31')]).toEqual([true, false]);
});
