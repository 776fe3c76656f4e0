import { dry, liquid, rate, rowsOf } from '../../../../test/questions';
import { log, product, zone } from '../../../../test/records';
import { yearQuestion } from '../../../../test/years';
import { gapsIn } from './gaps';
import { historyOf } from './history';
import { planYear } from './planYear';
import { shoppingListFor } from './shopping';

const FOOD = dry(24, 0, 6);
const UREA = dry(46, 0, 0, { solubilityLbPerGal: 6.5 });
const lime = ccePct => dry(0, 0, 0, { ccePct });

const round = (value, places = 6) => Number(value.toFixed(places));
const plan = (...parts) => planYear(yearQuestion(...parts));
const nitrogenByDate = ({ feeds }) =>
  feeds.map(({ date, nutrients }) => [date, round(nutrients.n, 2)]);
const ratesOf = ({ feeds }) =>
  feeds.flatMap(feed => feed.portions.map(({ per1k }) => round(per1k)));
const totals = ({ total }) => [total.n, total.p, total.k].map(lb => round(lb));
const fed = (date, n) => ({ date, nutrients: { n, p: 0, k: 0 }, lime: 0 });

describe('published years', () => {
  test('two feeds of 18-24-12 at 1 lb N (Michigan State)', () => {
    const year = plan('lansing', 'cool', [dry(18, 24, 12)], { n: 2, p: 3 });
    expect(ratesOf(year)).toEqual([5.555556, 5.555556]);
    expect(totals(year)).toEqual([2, 2.666667, 1.333333]);
  });

  test('that report’s own goals are met without passing its 0.7 lb of phosphate', () => {
    const bags = [dry(18, 24, 12), UREA, dry(0, 0, 50)];
    expect(totals(plan('lansing', 'cool', bags, { n: 3.5, p: 0.7, k: 1.3 }))).toEqual([
      3.5, 0.7, 1.3,
    ]);
  });

  test('centipede gets 5 lb of 12-4-8 after green-up and again in July (Georgia)', () => {
    const year = plan('atlanta', 'centipede', [dry(12, 4, 8)], { n: 1.2, p: 0.4 });
    expect(ratesOf(year)).toEqual([5, 5]);
    expect(totals(year)).toEqual([1.2, 0.4, 0.8]);
    expect(year.feeds.map(({ date }) => date)).toEqual(['2027-04-30', '2027-07-23']);
  });

  test('75 lb of lime at a CCE of 80% is two doses, six months apart (Penn State)', () => {
    const year = plan('pittsburgh', 'cool', [lime(80)], { n: 0, lime: 75 });
    expect(ratesOf(year)).toEqual([46.875, 46.875]);
    expect(year.feeds.map(({ date }) => date)).toEqual(['2027-04-15', '2027-10-12']);
  });
});

describe('with no soil test', () => {
  test('tall fescue gets 3 lb of N: in spring, September and November', () => {
    expect(nitrogenByDate(plan('columbus', 'tallFescue', [FOOD]))).toEqual([
      ['2027-04-25', 1],
      ['2027-09-01', 1],
      ['2027-11-05', 1],
    ]);
  });

  test.each([
    ['newBrunswick', [0.75, 0.75, 0.75, 0.75]],
    ['baltimore', [0.6, 0.6, 0.6, 0.6, 0.6]],
  ])('the cap in %s makes that more and lighter feeds', (town, expected) => {
    expect(nitrogenByDate(plan(town, 'tallFescue', [FOOD])).map(([, n]) => n)).toEqual(expected);
  });

  test('the season is longer in the far South', () => {
    const span = town =>
      plan(town, 'bermuda', [FOOD]).periods.map(({ first, last }) => [first, last]);
    expect(span('wichita')).toEqual([['2027-05-11', '2027-08-19']]);
    expect(span('houston')).toEqual([['2027-04-02', '2027-09-29']]);
    expect(span('miami')).toEqual([
      ['2027-03-01', '2027-05-31'],
      ['2027-10-01', '2027-10-31'],
    ]);
  });

  test('each product that is left out has its reason', () => {
    const bags = [
      dry(10, 10, 10),
      dry(28, 0, 3, { pesticide: true }),
      UREA,
      liquid(18, 0, 1, null),
      dry(0, 0, 0, { fe: 20 }),
      lime(90),
      [FOOD, rate(8), { locked: true }],
      dry(0, 0, 50),
      FOOD,
    ];
    expect(plan('newBrunswick', 'cool', bags).unused.map(({ why }) => why)).toEqual([
      'hasPhosphate',
      'pesticide',
      'tooQuick',
      'incomplete',
      'noNutrients',
      'noLimeGoal',
      'noRateFits',
      'notNeeded',
    ]);
  });
});

describe('choosing among products', () => {
  const namesOf = ({ feeds }) => feeds.map(feed => feed.portions.map(({ row }) => row.id).join());

  test('one bag that fits is preferred to three that add up to it', () => {
    const bags = [UREA, dry(0, 45, 0), dry(0, 0, 60), dry(16, 4, 8)];
    expect(namesOf(plan('houston', 'warm', bags, { n: 4, p: 1, k: 2 }))).toEqual([
      '4',
      '4',
      '4',
      '4',
    ]);
  });

  test('of two that do the job, the cheaper nitrogen wins', () => {
    const bags = [dry(32, 0, 4, { bag: 12.5, price: 28 }), dry(24, 0, 6, { bag: 40, price: 32 })];
    expect(namesOf(plan('columbus', 'cool', bags))).toEqual(['2', '2', '2']);
  });

  test('a weak product stops at 50 lb a feed', () => {
    expect(ratesOf(plan('columbus', 'cool', [dry(1, 0, 0)]))).toEqual([50, 50, 50, 50, 50]);
  });

  test('a locked row keeps its rate', () => {
    expect(ratesOf(plan('columbus', 'cool', [[FOOD, rate(3), { locked: true }]]))).toEqual([
      3, 3, 3, 3,
    ]);
  });

  test('a liquid goes no higher than its own rate, or than the leaf can take', () => {
    const jug = liquid(20, 0, 0, 10);
    const galPer1k = row => new Set(ratesOf(plan('atlanta', 'warm', [row])));
    expect(galPer1k(jug)).toEqual(new Set([0.25]));
    expect(galPer1k([jug, rate(0.125)])).toEqual(new Set([0.125]));
  });

  test('a label’s yearly maximum is never passed', () => {
    expect(ratesOf(plan('columbus', 'cool', [dry(24, 0, 6, { yearlyMaxPer1k: 8 })]))).toEqual([
      4, 4,
    ]);
  });
});

describe('part of a year', () => {
  const from = (today, history = []) => plan('columbus', 'cool', [FOOD], {}, { today, history });

  test('a late start plans what fits and crams nothing', () => {
    expect(nitrogenByDate(from('2027-10-25'))).toEqual([['2027-10-25', 1]]);
    // Three dates are left, but they are under half of the season.
    const texas = plan('houston', 'stAugustine', [FOOD], {}, { today: '2027-08-01' });
    expect(nitrogenByDate(texas)).toEqual([
      ['2027-08-01', 1],
      ['2027-09-19', 1],
    ]);
  });

  test('after the season, the plan is next year’s', () => {
    const year = from('2027-11-16', [fed('2027-09-01', 1)]);
    expect([year.year, year.done, year.feeds[0].date]).toEqual([2028, [], '2028-04-25']);
  });

  test('a feed made early takes the place of the spring one', () => {
    expect(nitrogenByDate(from('2027-03-21', [fed('2027-03-20', 1)]))).toEqual([
      ['2027-09-01', 1],
      ['2027-11-05', 1],
    ]);
  });

  test('a feed logged a few days late and rounded leaves the rest', () => {
    expect(nitrogenByDate(from('2027-05-01', [fed('2027-05-01', 0.96)]))).toEqual([
      ['2027-09-01', 1],
      ['2027-11-05', 1],
    ]);
  });

  test('last year’s lime isn’t planned again', () => {
    const history = [{ ...fed('2027-04-15', 0), lime: 40 }];
    const year = plan(
      'columbus',
      'cool',
      [lime(100)],
      { n: 0, lime: 60 },
      { today: '2028-02-01', history },
    );
    expect(ratesOf(year)).toEqual([20]);
  });
});

describe('what the log adds up to', () => {
  const zones = [zone('front').data, zone('back').data];
  const products = new Map([['lime', product('lime', { n: 0, k: 0, ccePct: 80 }).data]]);
  const feedsOf = (logs, marks = []) =>
    historyOf(zones, { logs: logs.map(fields => log('id', fields).data), products, marks });
  const history = (...logs) =>
    feedsOf(logs).map(({ date, nutrients }) => [date, round(nutrients.n)]);

  test('a feed both marked and logged counts once, and another zone’s not at all', () => {
    const marks = [
      { ...fed('2026-04-01', 0.6), zoneIds: [] },
      { ...fed('2026-06-01', 1), zoneIds: ['side'] },
    ];
    expect(feedsOf([{}, { zoneId: 'side' }], marks).map(feed => feed.nutrients.n)).toEqual([0.6]);
  });

  test('logged lime counts by its CCE', () => {
    const [{ lime: lbPer1k }] = feedsOf([
      { productId: 'lime', amount: 250, nDelivered: 0, kDelivered: 0 },
    ]);
    expect(lbPer1k).toBe(40);
  });

  test('two zones on one weekend are one feed, at the heavier rate', () => {
    const back = { zoneId: 'back', date: '2026-04-02', nDelivered: 0.8 };
    expect(history({}, back)).toEqual([['2026-04-02', 0.8]]);
  });

  test('two products on one zone add up, and a patch counts for its share', () => {
    expect(history({}, {}, { date: '2026-06-01', areaSqFt: 100 })).toEqual([
      ['2026-04-01', 1.2],
      ['2026-06-01', 0.012],
    ]);
  });
});

describe('what can’t be met', () => {
  const BUILT_INS = {
    urea: UREA,
    scu: dry(37, 0, 0, { slowNPct: 37 }),
    ams: dry(21, 0, 0, { solubilityLbPerGal: 5.9 }),
    tsp: dry(0, 45, 0),
    boneMeal: dry(3, 15, 0),
    sop: dry(0, 0, 50),
    lime: lime(90),
  };
  function gaps(...parts) {
    const question = yearQuestion(...parts);
    const builtInRow = id => ({ ...rowsOf([BUILT_INS[id]])[0], id });
    return gapsIn(planYear(question), question, builtInRow).map(gap => [
      gap.target,
      round(gap.lbPer1k),
      gap.builtIn?.id ?? gap.why,
    ]);
  }

  test('each missing nutrient names the built-in that closes it', () => {
    expect(gaps('columbus', 'cool', [UREA], { n: 3, p: 0.7, k: 1.3, lime: 40 })).toEqual([
      ['p', 0.7, 'tsp'],
      ['k', 1.3, 'sop'],
      ['lime', 40, 'lime'],
    ]);
  });

  test('a little phosphate takes a product weak enough to spread', () => {
    expect(gaps('columbus', 'cool', [FOOD], { p: 0.4 })).toEqual([['p', 0.4, 'boneMeal']]);
  });

  test('New Jersey is offered slow-release in place of urea', () => {
    expect(gaps('newBrunswick', 'cool', [UREA])).toEqual([['n', 3, 'scu']]);
  });

  test.each([
    ['is in doubt', [UREA], 37],
    ['is more than its feeds can carry', [UREA, BUILT_INS.sop], 7.9],
  ])('potash that falls far short of a goal that %s is not called too little', (_, bags, k) => {
    expect(gaps('columbus', 'cool', bags, { n: 1, k }, { today: '2027-10-25' })).toEqual([
      ['k', expect.any(Number), 'noDates'],
    ]);
  });

  test('no product is offered where the calendar is what falls short', () => {
    expect(
      gaps('columbus', 'cool', [FOOD, lime(100)], { lime: 80 }, { today: '2027-10-25' }),
    ).toEqual([
      ['n', 2, 'noDates'],
      ['lime', 40, 'noDates'],
    ]);
  });
});

test('the shopping list buys whole bags for the year, not for each feed', () => {
  const { feeds } = plan('columbus', 'cool', [dry(24, 0, 6, { bag: 40, price: 32 })]);
  const { items, cost } = shoppingListFor(feeds, 5000);
  expect([round(items[0].amount), items[0].buying.bagsToBuy]).toEqual([62.5, 2]);
  expect([cost.purchase, round(cost.used)]).toEqual([64, 50]);
});
