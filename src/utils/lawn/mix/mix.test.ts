import fc from 'fast-check';
import { ask, dry, liquid, powder, rate, rowsOf } from '../../../../test/questions';
import { sum } from '../../base/numbers';
import { scaledToLimits } from './overLimit';
import { sheetFor } from './sheet';
import { totalsOf } from './totals';

const GROUND = { areaSqFt: 5000, carrierGalPer1k: 1 };
const between = (min, max) => fc.double({ min, max, noNaN: true });
const pct = fc.integer({ min: 0, max: 33 });
const anyRow = fc.oneof(
  fc.tuple(
    fc.tuple(pct, pct, pct).map(npk => dry(...npk)),
    between(0.1, 10).map(value => rate(value)),
  ),
  fc.tuple(
    fc.tuple(pct, pct, pct).map(npk => powder(...npk)),
    between(0.01, 1).map(value => rate(value, 'spray')),
  ),
  fc.tuple(
    fc.tuple(pct, pct, pct, between(8, 13)).map(label => liquid(...label)),
    between(0.001, 0.15).map(value => rate(value)),
  ),
);
const anyRows = fc.array(anyRow, { minLength: 1, maxLength: 6 }).map(rows => rowsOf(...rows));

describe('the limits', () => {
  const scaledRates = rows =>
    scaledToLimits(totalsOf(rows, GROUND).dosed).map(row => row.rate.value);
  test('rows totaling exactly 1.0 lb N do not warn', () => {
    // Summed as floats, these come to 1.0000000000000002.
    const rows = rowsOf([dry(11), rate(3)], [dry(28), rate(2)], [dry(11), rate(1)]);
    expect(totalsOf(rows, GROUND).overLimits).toEqual([]);
  });
  test('scaling brings N to 1.0, and leaves the pesticide and the potash alone', () => {
    const rows = rowsOf(
      [dry(20, 0, 0, { pesticide: true }), rate(2)],
      [dry(40), rate(3)],
      [dry(0, 0, 50), rate(2)],
    );
    expect(totalsOf(rows, GROUND).overLimits[0].causes.map(row => row.id)).toEqual(['2', '1']);
    expect(scaledRates(rows)).toEqual([2, expect.closeTo(1.5, 9), 2]);
  });
  test('pesticides that pass one alone can’t be scaled', () => {
    const rows = rowsOf([dry(30, 0, 0, { pesticide: true }), rate(4)], [dry(10), rate(2)]);
    expect(totalsOf(rows, GROUND).overLimits[0].scale).toBeNull();
    expect(scaledRates(rows)).toEqual([4, 2]);
  });
  test('scaling meets the limits of lime, sulfur and sprayed iron too', () =>
    expect(
      scaledRates(
        rowsOf(
          [dry(0, 0, 0, { ccePct: 90 }), rate(125)],
          [dry(0, 0, 0, { s: 80 }), rate(10)],
          [powder(0, 0, 0, { fe: 20 }), rate(1.5)],
        ),
      ),
    ).toEqual([50, 6.25, 0.5].map(lb => expect.closeTo(lb, 9))));
  test('after scaling any mix, no limit is passed and no rate has risen', () =>
    fc.assert(
      fc.property(anyRows, rows => {
        const scaled = scaledToLimits(totalsOf(rows, GROUND).dosed);
        const { n, p, k } = totalsOf(scaled, GROUND).nutrients;
        expect(Math.max(n, p / 1.5, k / 1.5)).toBeLessThan(1 + 1e-8);
        scaled.forEach((row, index) =>
          expect(row.rate.value).toBeLessThanOrEqual(rows[index].rate.value),
        );
      }),
    ));
});

test('a pesticide in two rows is held to its label by their sum', () => {
  const weedKiller = liquid(0, 0, 0, null, { pesticide: true, labelRate: rate(1.5 / 128) });
  const warned = (flOz, identity) =>
    totalsOf(
      rowsOf(...[1, 2].map(() => [weedKiller, rate(flOz / 128), { identity }])),
      GROUND,
    ).warnings.map(({ warning }) => warning);
  expect([warned(1.5, 'same'), warned(0.75, 'same'), warned(1.5, null)]).toEqual([
    [{ kind: 'aboveLabelRate', per1k: 3 / 128, labelPer1k: 1.5 / 128 }],
    [],
    [],
  ]);
});

test('an incomplete row is named and left out', () => {
  const totals = totalsOf(
    rowsOf(
      [dry(24, 0, 6), rate(2.5)],
      [liquid(20, 0, 0, null), rate(0.1)],
      [dry(null, null, null), rate(2)],
    ),
    GROUND,
  );
  expect(totals.incomplete.map(({ id, blocker }) => [id, blocker.field])).toEqual([
    ['2', 'density'],
    ['3', 'analysis'],
  ]);
  expect(totals.nutrients.n).toBeCloseTo(0.6, 9);
});

test('tank rows share one carrier, and ready-to-spray adds no water', () => {
  const ready = [liquid(10, 0, 0, 9, { form: 'readyToSpray' }), rate(0.1)];
  expect(
    totalsOf(
      rowsOf([powder(46, 0, 0), rate(0.5)], [liquid(0, 0, 0, null), rate(0.01)], ready),
      GROUND,
    ).amounts.sprayGal,
  ).toBe(5);
  expect(totalsOf(rowsOf(ready), GROUND).amounts.sprayGal).toBeNull();
});

test('liquids that fit one by one can overflow together', () => {
  const half = [liquid(0, 0, 0, null), rate(0.6)];
  expect(totalsOf(rowsOf(half, half), GROUND).amounts.blocker.kind).toBe('moreProductThanCarrier');
});

describe('the sheet', () => {
  const rows = rowsOf(
    [liquid(0, 0, 0, null), rate(0.0025, 'spray'), { formulation: 'surfactant' }],
    [
      liquid(0, 0, 0, null, { pesticide: true }),
      rate(1.5 / 128),
      { formulation: 'solubleLiquid', ingredients: ['amine'] },
    ],
    [
      powder(0, 0, 0),
      rate(0.125),
      { formulation: 'conditioner', ingredients: ['iron', 'sulfate'] },
    ],
    [liquid(7, 21, 7, 11.2), rate(0.05), { formulation: 'liquidFertilizer', ingredients: null }],
  );
  const totals = totalsOf(rows, GROUND, 4);
  const sheet = sheetFor(totals.amounts);
  test('lists the tank in mixing order', () =>
    expect(sheet.tank.map(row => row.id)).toEqual(['3', '2', '1', '4']));
  test('gives each fill its measures and its area', () =>
    expect(
      sheet.loads.map(({ areaSqFt, measures }) => [areaSqFt, measures[1].amount * 128]),
    ).toEqual([
      [4000, expect.closeTo(6, 9)],
      [1000, expect.closeTo(1.5, 9)],
    ]));
  test('scales the jar test to a pint', () =>
    expect(sheet.jarTest[1].amount * 128).toBeCloseTo(1.5 / 8, 9));
  test('finds known clashes, taking phosphate from the analysis', () =>
    expect(
      totals.clashes.map(clash => [...clash.ingredients, ...clash.rows.map(row => row.id)]),
    ).toEqual([
      ['iron', 'phosphate', '3', '4'],
      ['iron', 'amine', '3', '2'],
    ]));
  test('a formulation alone doesn’t clear a row of clashes', () =>
    expect(totals.unchecked.map(row => row.id)).toEqual(['4']));
});

describe('properties', () => {
  test('one row equals the single calculator', () =>
    fc.assert(
      fc.property(anyRow, row => {
        const { nutrients, amounts } = totalsOf(rowsOf(row), GROUND);
        const single = ask(...row, GROUND);
        expect([nutrients, amounts.portions[0].amount, amounts.sprayGal]).toEqual([
          single.nutrients,
          single.amount,
          single.spray?.sprayGal ?? null,
        ]);
      }),
    ));
  test('row order changes no total', () =>
    fc.assert(
      fc.property(
        anyRows.chain(rows =>
          fc.tuple(fc.constant(rows), fc.shuffledSubarray(rows, { minLength: rows.length })),
        ),
        ([rows, shuffled]) => {
          const [a, b] = [totalsOf(rows, GROUND), totalsOf(shuffled, GROUND)];
          ['n', 'p', 'k'].forEach(nutrient =>
            expect(a.nutrients[nutrient]).toBeCloseTo(b.nutrients[nutrient], 9),
          );
          expect([a.amounts.sprayGal, a.overLimits.length]).toEqual([
            b.amounts.sprayGal,
            b.overLimits.length,
          ]);
        },
      ),
    ));
  test('the fills add up to each product’s total', () =>
    fc.assert(
      fc.property(anyRows, between(0.5, 25), (rows, tankGal) => {
        const { tank, loads } = sheetFor(totalsOf(rows, GROUND, tankGal).amounts);
        tank.forEach((row, index) =>
          expect(sum(loads.map(load => load.count * load.measures[index].amount))).toBeCloseTo(
            row.amount,
            7,
          ),
        );
      }),
    ));
});
