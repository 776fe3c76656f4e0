import { care, log, product, tree, zone } from '../../../../test/records';
import {
  applicationsDue,
  dismissalsOf,
  nextApplications,
  productsDue,
  stateOf,
  treeCareDue,
  undismissed,
} from './reminders';

const byId = (...changes) => new Map(changes.map(({ data }) => [data.id, data]));
const on = (date, rest) => log(date, { date, ...rest }).data;
const ids = records => records.map(({ id }) => id);
const ZONES = ['front', 'back', 'left', 'right'];

function due(logs, products = [product('food')], dismissals = []) {
  const dates = nextApplications(logs, byId(...products), byId(...ZONES.map(id => zone(id))));
  return applicationsDue(undismissed(dates, dismissals), logs, byId(...products));
}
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
        dueDates([on('2027-04-01')], [product('food', food)]),
      ),
    ).toEqual([['2027-05-01'], [], []]));
  test('is scheduled, then due, then overdue', () =>
    expect(
      ['2027-05-12', '2027-05-13', '2027-05-14'].map(today =>
        stateOf(due([on('2027-04-01')])[0], today),
      ),
    ).toEqual(['scheduled', 'due', 'overdue']));
  test('for a tree is its last log of that kind plus its interval', () => {
    const logs = [
      care('a', { date: '2027-06-10' }),
      care('b', { date: '2027-06-01' }),
      care('c', { type: 'feed', date: '2027-03-01' }),
      care('d', { type: 'prune' }),
    ].map(({ data }) => data);
    expect(treeCareDue(logs, [tree('maple').data]).map(one => [one.care, one.dueDate])).toEqual([
      ['water', '2027-06-24'],
      ['feed', '2028-02-29'],
    ]);
  });
});

describe('a dismissal', () => {
  const first = on('2027-04-01');
  const [dismissal] = dismissalsOf(due([first])[0], '2027-05-13');
  const fromVersion1 = {
    id: 'food.front.2027-05-13',
    targetType: 'application',
    targetId: first.id,
    dueDate: '2027-05-13',
    state: 'dismissed',
  };

  test.each([dismissal, fromVersion1])('holds for its own log and date only (%#)', dismissed =>
    expect(
      [first, { ...first, date: '2027-04-02' }, { ...first, id: 'logged-again' }].map(entry =>
        dueDates([entry], undefined, [dismissed]),
      ),
    ).toEqual([[], ['2027-05-14'], ['2027-05-13']]),
  );

  test('does the same for a tree', () => {
    const [watered, again] = ['a', 'b'].map(id =>
      treeCareDue([care(id).data], [tree('maple').data]),
    );
    const dismissals = dismissalsOf(watered[0], '2026-06-15');
    expect([watered, again].map(dates => undismissed(dates, dismissals).length)).toEqual([0, 1]);
  });
});

describe('three products sprayed on four zones', () => {
  const products = [
    product('urea', { reapplyDays: null }),
    product('iron', { reapplyDays: 21 }),
    product('prodiamine', { reapplyDays: 180 }),
  ];
  const spray = ['urea', 'iron', 'prodiamine'].flatMap(productId =>
    ZONES.map(zoneId =>
      on('2027-04-01', { id: productId + zoneId, productId, zoneId, mixId: 'tank' }),
    ),
  );
  const [mix, ...others] = due(spray, products);

  test('make one reminder, which repeats all twelve logs', () =>
    expect([mix.dueDate, ids(mix.zones), mix.logs, others]).toEqual([
      '2027-04-22',
      ZONES,
      spray,
      [],
    ]));
  test('name a product only once its own interval is up', () =>
    expect(['2027-09-27', '2027-09-28'].map(today => ids(productsDue(mix, today)))).toEqual([
      ['urea', 'iron'],
      ['urea', 'iron', 'prodiamine'],
    ]));
  test('keep the reminder of what is not yet due when the rest is dismissed', () =>
    expect(
      ['2027-04-22', '2027-10-01'].map(today =>
        dueDates(spray, products, dismissalsOf(mix, today)),
      ),
    ).toEqual([['2027-09-28'], []]));
  test('leave the other zones due when one is sprayed again', () => {
    const again = spray
      .filter(({ zoneId }) => zoneId === 'front')
      .map(one => ({ ...one, id: `${one.id}2`, date: '2027-04-22', mixId: 'second' }));
    expect(
      due([...spray, ...again], products).map(one => [
        one.dueDate,
        ids(one.zones),
        one.logs.length,
      ]),
    ).toEqual([
      ['2027-05-13', ['front'], 3],
      ['2027-04-22', ['back', 'left', 'right'], 9],
    ]);
  });
});
