import fc from 'fast-check';
import { ask, dry, liquid, powder, rate, rowsOf } from '../../../../test/questions';
import { sum } from '../../base/numbers';
import { sheetFor } from './sheet';
import { scaledToLimit, totalsOf } from './totals';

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

describe('the nitrogen limit', () => {
  test('rows totalling exactly 1.0 do not warn', () => {
    // Summed as floats, these come to 1.0000000000000002.
    const rows = rowsOf([dry(11), rate(3)], [dry(28), rate(2)], [dry(11), rate(1)]);
    expect(totalsOf(rows, GROUND).overLimit).toBeNull();
  });
  test('scaling brings it to 1.0, and leaves the pesticide and the potash alone', () => {
    const rows = rowsOf(
      [dry(20, 0, 0, { pesticide: true }), rate(2)],
      [dry(40), rate(3)],
      [dry(0, 0, 50), rate(2)],
    );
    const { overLimit } = totalsOf(rows, GROUND);
    expect(overLimit.causes.map(row => row.id)).toEqual(['2', '1']);
    expect(scaledToLimit(overLimit)).toMatchObject([
      { id: '2', rate: { value: expect.closeTo(1.5, 9) } },
    ]);
  });
  test('pesticides that pass it alone can’t be scaled', () => {
    const { overLimit } = totalsOf(
      rowsOf([dry(30, 0, 0, { pesticide: true }), rate(4)], [dry(10), rate(2)]),
      GROUND,
    );
    expect(overLimit.scale).toBeNull();
    expect(scaledToLimit(overLimit)).toEqual([]);
  });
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
    [liquid(7, 21, 7, 11.2), rate(0.05)],
  );
  const sheet = sheetFor(totalsOf(rows, GROUND).amounts, 4);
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
      sheet.clashes.map(clash => [...clash.ingredients, ...clash.rows.map(row => row.id)]),
    ).toEqual([
      ['iron', 'phosphate', '3', '4'],
      ['iron', 'amine', '3', '2'],
    ]));
  test('names the row that isn’t described', () =>
    expect(sheet.undescribed.map(row => row.id)).toEqual(['4']));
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
          expect([a.amounts.sprayGal, a.overLimit === null]).toEqual([
            b.amounts.sprayGal,
            b.overLimit === null,
          ]);
        },
      ),
    ));
  test('the fills add up to each product’s total', () =>
    fc.assert(
      fc.property(anyRows, between(0.5, 25), (rows, tankGal) => {
        const { tank, loads } = sheetFor(totalsOf(rows, GROUND).amounts, tankGal);
        tank.forEach((row, index) =>
          expect(sum(loads.map(load => load.count * load.measures[index].amount))).toBeCloseTo(
            row.amount,
            7,
          ),
        );
      }),
    ));
});
