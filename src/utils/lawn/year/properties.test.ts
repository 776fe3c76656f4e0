import fc from 'fast-check';
import { dry, liquid, powder } from '../../../../test/questions';
import { TOWNS, yearQuestion } from '../../../../test/years';
import { addDays, daysBetween, yearOf } from '../../base/dates';
import { sum } from '../../base/numbers';
import { nutrientsIn } from '../calculator/material';
import { limitsPassed } from '../limits';
import { conflictsOf } from '../localRules/conflicts';
import { planYear } from './planYear';
import { shoppingListFor } from './shopping';

const tenths = (min, max) => fc.integer({ min: min * 10, max: max * 10 }).map(value => value / 10);
const pct = max => fc.oneof(fc.constant(0), fc.integer({ min: 1, max }));

const product = fc.oneof(
  fc.constantFrom(
    dry(46, 0, 0, { solubilityLbPerGal: 6.5 }),
    dry(32, 0, 4, { slowNPct: 9 }),
    dry(24, 0, 6),
    dry(18, 24, 12),
    dry(6, 4, 0, { slowNPct: 4.8, fe: 2.5 }),
    dry(0, 0, 50, { s: 18 }),
    dry(0, 45, 0),
    dry(0, 0, 0, { ccePct: 90 }),
    dry(28, 0, 3, { pesticide: true }),
    powder(21, 0, 0, { solubilityLbPerGal: 5.9 }),
    powder(0, 0, 50, { solubilityLbPerGal: 0.67 }),
    liquid(15, 0, 0, 11, { fe: 6 }),
  ),
  fc
    .tuple(
      fc.integer({ min: 1, max: 40 }),
      pct(25),
      pct(30),
      fc.option(tenths(0, 1)),
      tenths(5, 80),
    )
    .map(([n, p, k, slow, price]) => dry(n, p, k, { slowNPct: slow && slow * n, bag: 40, price })),
);

const anyYear = fc
  .tuple(
    fc.constantFrom(...Object.keys(TOWNS)),
    fc.constantFrom('cool', 'warm', 'fineFescue', 'bermuda'),
    fc.array(product, { minLength: 1, maxLength: 6 }),
    fc.record({
      n: fc.option(tenths(0, 6)),
      p: fc.option(tenths(0, 3)),
      k: fc.option(tenths(0, 4)),
      lime: fc.option(fc.integer({ min: 0, max: 150 })),
    }),
    fc.integer({ min: 0, max: 365 }).map(days => ({ today: addDays('2027-01-01', days) })),
  )
  .map(parts => yearQuestion(...parts));

/** The same, for a lawn that had a feed of its owner's own choosing in the last four months. */
const anyFedYear = fc
  .tuple(anyYear, fc.integer({ min: 0, max: 120 }), tenths(0.2, 2), tenths(0, 1))
  .map(([question, daysAgo, n, p]) => ({
    ...question,
    history: [{ date: addDays(question.today, -daysAgo), nutrients: { n, p, k: 0.2 }, lime: 0 }],
  }));

// Every property meets the same questions, so each is planned once.
const plans = {};

function forAnyYear(check) {
  const property = fc.property(fc.oneof(anyYear, anyFedYear), question => {
    check((plans[JSON.stringify(question)] ??= planYear(question)), question);
  });
  fc.assert(property, { seed: 2027, numRuns: 150 });
}

const fertilizing = plan => plan.feeds.filter(feed => feed.lime === 0);
const dosesOf = feed =>
  feed.portions.map(({ row: { material }, per1k }) => ({
    material,
    per1k,
    nutrients: nutrientsIn(material, per1k),
  }));
const nitrogenOf = feeds => sum(feeds.map(feed => feed.nutrients.n));
const monthOf = ({ date }) => Number(date.slice(5, 7));

test('the feeds add up to the year, and to the shopping list', () => {
  forAnyYear(plan => {
    const { items } = shoppingListFor(plan.feeds, 2000);
    for (const nutrient of ['n', 'p', 'k']) {
      const fed = sum(plan.done.map(feed => feed.nutrients[nutrient]));
      const planned = sum(plan.feeds.flatMap(dosesOf).map(dose => dose.nutrients[nutrient]));
      const bought = sum(
        items.map(({ row, amount }) => nutrientsIn(row.material, amount)[nutrient]),
      );
      expect(fed + planned).toBeCloseTo(plan.total[nutrient], 8);
      expect(bought / 2).toBeCloseTo(planned, 8);
      if (nutrient !== 'k' && planned > 0) {
        expect(fed + planned).toBeLessThan(plan.goal[nutrient] * 1.00501);
      }
    }
    expect(plan.total.lime).toBeLessThanOrEqual(plan.goal.lime + 1e-9);
  });
});

test('no feed passes a limit, meets a local rule, holds a pesticide or is too light to spread', () => {
  forAnyYear((plan, { rules }) => {
    for (const feed of plan.feeds) {
      const doses = dosesOf(feed);
      // A goal for phosphate is the soil test that its rule asks for.
      const binding = rules.filter(rule => rule.kind !== 'phosphorus' || plan.goal.p === 0);
      expect(limitsPassed(doses)).toEqual([]);
      expect(conflictsOf(doses, binding, feed.date)).toEqual([]);
      for (const { material, per1k } of doses) {
        expect(material.pesticide).toBe(false);
        expect(per1k).toBeGreaterThanOrEqual(material.form === 'granular' ? 1.5 : 0.01);
      }
    }
  });
});

test('feeds come four weeks or more after the last, and none is in the past', () => {
  forAnyYear((plan, { today, history }) => {
    let last = history[0]?.date;
    for (const { date } of fertilizing(plan)) {
      expect(daysBetween(today, date)).toBeGreaterThanOrEqual(0);
      expect(daysBetween(last ?? '2000-01-01', date)).toBeGreaterThanOrEqual(28);
      last = date;
    }
  });
});

test('each grass is fed in its own season', () => {
  forAnyYear((plan, { grass, location }) => {
    const feeds = fertilizing(plan);
    const months = feeds.map(monthOf);
    if (grass.season === 'warm') {
      const [first, last] = location.lat > 34 ? [5, 8] : [3, 10];
      expect(months.filter(month => month < first || month > last)).toEqual([]);
      return;
    }
    expect(months.filter(month => [1, 2, 7, 8, 12].includes(month))).toEqual([]);
    // Where the owner has already overdone the spring, the plan can only add nothing to it.
    if (months.some(month => month < 9)) {
      const fallN = nitrogenOf(feeds.filter(feed => monthOf(feed) >= 9));
      expect(fallN).toBeGreaterThanOrEqual(plan.total.n / 2 - 1e-6);
    }
  });
});

test('logging a planned feed leaves the rest standing', () => {
  forAnyYear(({ feeds, year }, question) => {
    feeds.forEach(({ date }, index) => {
      const history = [...question.history, ...feeds.slice(0, index + 1)];
      const again = planYear({ ...question, history, today: date });
      // Fall lime can come after the last day for feeding, when the plan has moved on a year.
      const rest = again.feeds.filter(feed => yearOf(feed.date) <= year);
      expect(rest).toEqual(feeds.slice(index + 1));
    });
  });
});
