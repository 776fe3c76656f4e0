import fc from 'fast-check';
import { ask, dry, liquid, powder, rate, target } from '../../../../test/questions';
import { sum } from '../../base/numbers';
import { fillsFor, inFill } from './fills';
import { zoneShares } from './zoneShares';

const kinds = answer => answer.warnings.map(warning => warning.kind);
const between = (min, max) => fc.double({ min, max, noNaN: true });

describe('starting points', () => {
  test('a 12.5 lb bag of 32-0-4 that covers 5,000 gives 8.0 lb on 3,200', () => {
    const answer = ask(
      dry(32, 0, 4, { bag: 12.5 }),
      { by: 'covers', sqFt: 5000 },
      { areaSqFt: 3200 },
    );
    expect(answer.amount).toBeCloseTo(8, 9);
    expect(answer.buying).toMatchObject({ bagsToBuy: 1, leftOver: expect.closeTo(4.5, 9) });
  });
  test('a potash target uses the potash share', () =>
    expect(ask(dry(0, 0, 50), target(1, 'k')).amount).toBe(2));
  test('a weed-and-feed can’t be dosed from an N target', () =>
    expect(ask(dry(28, 0, 3, { pesticide: true }), target(0.7)).blocker.kind).toBe(
      'pesticideFromTarget',
    ));
  test('a spot spray needs no area', () => {
    const answer = ask(liquid(null, null, null, null), rate(2 / 128, 'spray'), {
      areaSqFt: null,
      tankGal: 1.5,
    });
    expect(answer).toMatchObject({ kind: 'spot', amount: 3 / 128 });
  });
  test('ready-to-spray is volume × density × analysis, with no water', () => {
    const answer = ask(liquid(20, 0, 0, 10, { form: 'readyToSpray', bag: 0.25 }), {
      by: 'covers',
      sqFt: 2500,
    });
    expect(answer.nutrients.n).toBeCloseTo(0.2, 9);
    expect(answer.spray).toBeNull();
  });
  test('exactly one bag is one bag', () => {
    const { buying } = ask(
      dry(30, 0, 0, { bag: 14.3 }),
      { by: 'covers', sqFt: 4900 },
      { areaSqFt: 4900 },
    );
    expect(buying).toMatchObject({ bagsToBuy: 1, leftOver: 0 });
  });
  test('15% slow N in a 30-5-10 is half the N', () =>
    expect(ask(dry(30, 5, 10, { slowNPct: 15 }), target(0.9)).release).toEqual({
      quickLbPer1k: expect.closeTo(0.45, 9),
      slowLbPer1k: expect.closeTo(0.45, 9),
    }));
});

describe('guards', () => {
  test('the nitrogen warning never fires at exactly 1.0', () =>
    fc.assert(
      fc.property(
        between(1, 60),
        n => !kinds(ask(dry(n), target(1))).includes('nitrogenOverLimit'),
      ),
    ));
  test('just over 1.0 it names the most that may go down', () =>
    expect(ask(dry(25), target(1.001), { areaSqFt: 5000 }).warnings).toEqual([
      {
        kind: 'nitrogenOverLimit',
        lbPer1k: expect.closeTo(1.001, 9),
        mostProduct: expect.closeTo(20, 9),
      },
    ]));
  test('it fires for a pesticide too, without suggesting a rate', () =>
    expect(ask(dry(30, 0, 0, { pesticide: true }), rate(4)).warnings).toMatchObject([
      { kind: 'nitrogenOverLimit', mostProduct: null },
    ]));
  test('an amount above a pesticide’s label rate warns, and one at it doesn’t', () => {
    const used = (amount, label) =>
      kinds(ask(dry(0, 0, 7, { pesticide: true }), { by: 'amount', amount }, { label }));
    expect([used(3.1, rate(3)), used(3, rate(3)), used(3, rate(3, null))]).toEqual([
      ['aboveLabelRate'],
      [],
      ['labelRateUnknown'],
    ]);
  });
  test('no density is assumed', () => {
    expect(ask(liquid(20, 0, 0, null), target(0.25)).blocker).toEqual({
      kind: 'missing',
      field: 'density',
    });
    expect(ask(liquid(20, 0, 0, null), rate(0.1))).toMatchObject({
      nutrients: null,
      warnings: [{ kind: 'nitrogenUnchecked' }],
    });
    expect(ask(liquid(0, 0, 0, null), rate(0.1)).warnings).toEqual([]);
  });
  test.each([
    ['analysisOver100', dry(50, 30, 21), target(1), {}],
    ['impossibleDensity', liquid(20, 0, 0, 1.2), target(0.25), {}],
    ['areaTooLarge', dry(20), target(1), { areaSqFt: 5_000_001 }],
    ['moreProductThanCarrier', liquid(2, 0, 0, 9), target(0.25), {}],
    ['analysisOver100', liquid(90, 20, 0, 10), rate(0.01, 'spray'), { areaSqFt: null, tankGal: 1 }],
    ['zero', dry(20), target(1), { areaSqFt: 0 }],
    ['unreadable', dry(20, NaN, 0), target(1), {}],
    ['missing', dry(null), target(1), {}],
  ])('%s leaves no answer', (kind, material, dose, rest) =>
    expect(ask(material, dose, rest).blocker.kind).toBe(kind),
  );
  test.each([
    [['wontDissolve'], powder(0, 0, 50, { solubilityLbPerGal: 0.67 }), target(0.5, 'k'), {}],
    [['tooLightToSpread'], dry(46), target(0.5), {}],
    [[], dry(20), rate(1.5), {}],
    [['oddArea'], dry(20), target(1), { areaSqFt: 0.25 }],
    [['oddDensity'], liquid(20, 0, 0, 14), target(0.25), {}],
    [['rinseIn'], powder(46, 0, 0), target(0.6), {}],
    [['slowOverN'], dry(20, 0, 0, { slowNPct: 50 }), target(1), {}],
  ])('warns %j', (expected, material, dose, rest) =>
    expect(kinds(ask(material, dose, rest))).toEqual(expected),
  );
});

describe('a hose-end sprayer', () => {
  const hose = (flOzPer1k, areaSqFt, carrierGalPer1k) =>
    ask(liquid(0, 0, 0, null), rate(flOzPer1k / 128), { areaSqFt, carrierGalPer1k, hoseEnd: true })
      .spray.hoseEnd;
  test('25 fl oz in 10 gal is dial 2½ and a jar of 25 fl oz', () =>
    expect(hose(5, 5000, 2)).toMatchObject({
      dial: { flOzPerGal: 2.5 },
      jars: [{ count: 1, gal: 25 / 128 }],
    }));
  test('more than a jar holds is split', () =>
    expect(hose(8, 10000, 2).jars).toMatchObject([
      { count: 2, gal: 0.25 },
      { count: 1, gal: 0.125 },
    ]));
  test('past the top setting it says how much water would do', () =>
    expect(hose(32, 1000, 2)).toEqual({ kind: 'tooStrong', leastCarrierGalPer1k: 4 }));
});

test('each zone’s checkpoint says what is left in the fill', () => {
  const zones = [3200, 1500, 2300].map(areaSqFt => ({ areaSqFt }));
  expect(zoneShares(zones, 7, 4).map(({ fill, left }) => [fill, left])).toEqual([
    [1, expect.closeTo(0.8, 9)],
    [2, expect.closeTo(2.3, 9)],
    [2, 0],
  ]);
});

describe('properties', () => {
  test('target → amount → target returns', () =>
    fc.assert(
      fc.property(
        between(5, 46),
        between(0.01, 2),
        between(1, 5e6),
        fc.option(between(8, 13)),
        fc.constantFrom('n', 'p', 'k'),
        (pct, lbPer1k, areaSqFt, density, nutrient) => {
          const material = {
            ...(density ? liquid(0, 0, 0, density) : dry(0)),
            analysis: { n: 1, p: 1, k: 1, fe: null, s: null, [nutrient]: pct },
          };
          const ground = { areaSqFt, carrierGalPer1k: 10 };
          const { amount } = ask(material, target(lbPer1k, nutrient), ground);
          expect(ask(material, { by: 'amount', amount }, ground).nutrients[nutrient]).toBeCloseTo(
            lbPer1k,
            9,
          );
        },
      ),
    ));
  test('fills add up to the total, and none overfills the tank', () =>
    fc.assert(
      fc.property(between(0.01, 500), between(0.1, 30), (sprayGal, tankGal) => {
        const fills = fillsFor(sprayGal, tankGal);
        expect(sum(fills.map(fill => fill.count * inFill(fill, 100)))).toBeCloseTo(100, 6);
        expect(Math.max(...fills.map(fill => fill.gal))).toBeLessThanOrEqual(tankGal);
      }),
    ));
});
