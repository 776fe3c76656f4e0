import fc from 'fast-check';
import { dry, liquid, rate, rowsOf } from '../../../../test/questions';
import { sum } from '../../base/numbers';
import { solveMix } from './solve';
import { totalsOf } from './totals';

const NONE = { n: null, p: null, k: null, lime: null };

function solved(rows, goal, areaSqFt = 1000) {
  const solution = solveMix(rows, { ...NONE, ...goal }, 1);
  const totals = totalsOf(solution.rows, { areaSqFt, carrierGalPer1k: 1 });
  return { ...solution, ...totals, rates: totals.dosed.map(row => row.per1k) };
}

test('three bags meet a soil test (ask.extension.org/questions/603771)', () => {
  const { amounts, short, overLimits } = solved(
    rowsOf([dry(21, 22, 4)], [dry(32, 0, 4)], [dry(0, 0, 60)]),
    { n: 1, p: 0.5, k: 1 },
    3500,
  );
  expect(amounts.portions.map(portion => portion.amount)).toEqual(
    [7.954545, 5.71733, 4.921875].map(lb => expect.closeTo(lb, 5)),
  );
  expect([short, overLimits]).toEqual([[], []]);
});

test('a K₂O goal of 1 with only 32-0-4 stops at 1.0 lb N and reports the shortfall', () => {
  const { nutrients, short, overLimits } = solved(rowsOf([dry(32, 0, 4)]), { k: 1 });
  expect(nutrients.n).toBeCloseTo(1, 7);
  expect(overLimits).toEqual([]);
  expect(short).toEqual([{ target: 'k', lbPer1k: expect.closeTo(0.875, 7) }]);
});

test('it is the cheapest where all have prices, and otherwise the least product', () => {
  const [urea, cheap] = [
    dry(46, 0, 0, { bag: 50, price: 60 }),
    dry(21, 0, 0, { bag: 50, price: 10 }),
  ];
  expect(solved(rowsOf([urea], [cheap]), { n: 0.42 }).rates).toEqual([0, expect.closeTo(2, 7)]);
  expect(solved(rowsOf([urea], [dry(21)]), { n: 0.46 }).rates).toEqual([expect.closeTo(1, 7), 0]);
});

test('pesticide and locked rows stay fixed, and their nutrients count', () => {
  const rows = rowsOf(
    [dry(10, 0, 0, { pesticide: true }), rate(3)],
    [dry(20), rate(1), { locked: true }],
    [liquid(20, 0, 0, 10), rate(9)],
  );
  expect(solved(rows, { n: 0.9 }).rates).toEqual([3, 1, expect.closeTo(0.2, 7)]);
});

test('fixed rows that pass a goal are named, and no more of it is added', () => {
  const { passedByFixed, rates } = solved(
    rowsOf([dry(10, 20, 0), rate(3), { locked: true }], [dry(18, 46, 0)], [dry(40)]),
    { n: 0.7, p: 0.5 },
  );
  expect(passedByFixed).toMatchObject([{ target: 'p', rows: [{ id: '1' }] }]);
  expect(rates).toEqual([3, 0, expect.closeTo(1, 7)]);
});

test('it passes the K₂O goal only when it must, and then stops at the limit', () => {
  const goal = { n: 1, p: 0, k: 0 };
  expect(solved(rowsOf([dry(13, 0, 44)], [dry(12)]), goal).rates).toEqual([
    0,
    expect.closeTo(1 / 0.12, 6),
  ]);
  expect(solved(rowsOf([dry(13, 0, 44)]), goal)).toMatchObject({
    spareKLbPer1k: expect.closeTo(1.5, 6),
    short: [{ target: 'n' }],
  });
});

test('it passes a limit for a goal that does', () =>
  expect(solved(rowsOf([dry(0, 0, 50)]), { k: 2 })).toMatchObject({
    rates: [expect.closeTo(4, 6)],
    overLimits: [{ limit: 'k' }],
  }));

test('lime meets its goal by its CCE', () =>
  expect(solved(rowsOf([dry(null, null, null, { ccePct: 80 })]), { lime: 30 }).rates).toEqual([
    expect.closeTo(37.5, 6),
  ]));

test('it never loses to a brute-force grid, and never passes a limit or an N or P goal', () => {
  const pct = fc.oneof(fc.constant(0), fc.integer({ min: 4, max: 33 }));
  const bag = fc
    .tuple(pct, pct, pct, fc.integer({ min: 5, max: 80 }))
    .filter(([n, p, k]) => n + p + k > 0);
  const wish = fc.option(
    fc.integer({ min: 0, max: 6 }).map(quarters => quarters / 4),
    { freq: 3 },
  );
  const steps = Array.from({ length: 17 }, (_, index) => index / 2);
  fc.assert(
    fc.property(
      fc.array(bag, { minLength: 1, maxLength: 3 }),
      fc.record({ n: wish, p: wish, k: wish }),
      fc.boolean(),
      (bags, goal, priced) => {
        const score = rates => {
          const [n, p, k, cost] = [0, 1, 2, 3].map(column =>
            sum(rates.map((lb, index) => (lb * bags[index][column]) / 100)),
          );
          const shortfall = sum(
            Object.entries({ n, p, k }).map(([nutrient, lb]) =>
              goal[nutrient] ? Math.max(0, 1 - lb / goal[nutrient]) : 0,
            ),
          );
          return {
            allowed: n <= (goal.n ?? 1) + 1e-12 && p <= (goal.p ?? 1.5) + 1e-12 && k <= 1.5 + 1e-12,
            spareK: Math.max(0, k - (goal.k ?? Infinity)),
            shortfall,
            spend: priced ? cost : sum(rates),
          };
        };
        const rows = rowsOf(
          ...bags.map(([n, p, k, price]) => [dry(n, p, k, priced ? { bag: 100, price } : {})]),
        );
        const ours = score(solved(rows, goal).rates);
        const grid = bags.reduce(
          mixes => mixes.flatMap(mix => steps.map(lb => [...mix, lb])),
          [[]],
        );
        const better = grid
          .map(score)
          .filter(
            ({ allowed, shortfall, spareK, spend }) =>
              allowed &&
              (shortfall < ours.shortfall - 1e-6 ||
                (shortfall <= ours.shortfall + 1e-12 &&
                  (spareK < ours.spareK - 1e-6 ||
                    (spareK <= ours.spareK + 1e-12 && spend < ours.spend - 1e-5)))),
          );
        expect([ours.allowed, better]).toEqual([true, []]);
      },
    ),
    { numRuns: 150 },
  );
});
