import fc from 'fast-check';
import { ask, COVERS, dry, liquid, powder, rate, target } from '../../../../test/questions';
import { sum } from '../../base/numbers';
import { fillsFor, inFill } from './fills';
import { zoneShares } from './zoneShares';

const kinds = answer => answer.warnings.map(warning => warning.kind);
const between = (min, max) => fc.double({ min, max, noNaN: true });

describe('starting points', () => {
  test('a 12.5 lb bag of 32-0-4 that covers 5,000 gives 8.0 lb on 3,200', () => {
    const answer = ask(dry(32, 0, 4, { bag: 12.5, coversSqFt: 5000 }), COVERS, { areaSqFt: 3200 });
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
    const answer = ask(
      liquid(20, 0, 0, 10, { form: 'readyToSpray', bag: 0.25, coversSqFt: 2500 }),
      COVERS,
    );
    expect(answer.nutrients.n).toBeCloseTo(0.2, 9);
    expect(answer.spray).toBeNull();
  });
  test('exactly one bag is one bag', () => {
    const { buying } = ask(dry(30, 0, 0, { bag: 14.3, coversSqFt: 4900 }), COVERS, {
      areaSqFt: 4900,
    });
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
      fc.property(between(1, 60), n => !kinds(ask(dry(n), target(1))).includes('overLimit')),
    ));
  test('just over 1.0 it names the most that may go down', () =>
    expect(ask(dry(25), target(1.001), { areaSqFt: 5000 }).warnings).toEqual([
      {
        kind: 'overLimit',
        limit: 'n',
        lbPer1k: expect.closeTo(1.001, 9),
        mostProduct: expect.closeTo(20, 9),
      },
    ]));
  test('it fires for a pesticide too, without suggesting a rate', () =>
    expect(
      ask(dry(30, 0, 0, { pesticide: true, labelRate: rate(4) }), rate(4)).warnings,
    ).toMatchObject([{ kind: 'overLimit', mostProduct: null }]));
  test('an amount above a pesticide’s label rate warns, and one at it doesn’t', () => {
    const used = (amount, labelRate) =>
      kinds(ask(dry(0, 0, 7, { pesticide: true, labelRate }), { by: 'amount', amount }));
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
      warnings: [{ kind: 'nutrientsUnchecked' }],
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
    ['zero', powder(46, 0, 0), target(0.25), { tankGal: 0 }],
    ['unreadable', powder(46, 0, 0), target(0.25), { tankGal: NaN }],
    ['unreadable', dry(20, 0, 0, { bag: NaN }), target(1), {}],
    ['unreadable', dry(20, 0, 0, { price: NaN }), target(1), {}],
    ['impossibleCce', dry(0, 0, 0, { ccePct: 950 }), rate(20), {}],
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
    [['veryHeavy'], dry(0, 0, 0), rate(51), {}],
    [['oddBag'], liquid(20, 0, 0, 10, { bag: 2.5 / 128 }), target(0.25), { areaSqFt: 10_000 }],
    [['ratesDisagree'], dry(0, 0, 7, { bag: 32, coversSqFt: 16_000 }), rate(3), {}],
    [[], dry(0, 0, 7, { bag: 14.3, coversSqFt: 5000 }), rate(2.9), {}],
    [['slowOverN'], dry(20, 0, 0, { slowNPct: 50 }), target(1), {}],
  ])('warns %j', (expected, material, dose, rest) =>
    expect(kinds(ask(material, dose, rest))).toEqual(expected),
  );
});

describe('the table of limits', () => {
  const passed = (...question) =>
    ask(...question)
      .warnings.filter(({ kind }) => kind === 'overLimit')
      .map(({ limit }) => limit);
  test.each([
    ['k', dry(0, 0, 60), 2.5],
    ['p', dry(0, 50, 0), 3],
    ['lime', dry(0, 0, 0, { ccePct: 80 }), 50],
    ['elementalSulfur', dry(0, 0, 0, { s: 80 }), 6.25],
    ['sprayedIron', powder(0, 0, 0, { fe: 20 }), 0.5],
  ])('%s warns just past its limit, and not at it', (limit, material, lbPer1k) =>
    expect([passed(material, rate(lbPer1k)), passed(material, rate(lbPer1k * 1.001))]).toEqual([
      [],
      [limit],
    ]),
  );
  test('iron in granules and sulfur in a sulfate have none', () =>
    expect([
      passed(dry(6, 4, 0, { fe: 2.5 }), rate(12.8)),
      passed(dry(0, 0, 0, { s: 17 }), rate(40)),
    ]).toEqual([[], []]));
  test('the most that may go down meets the tightest limit', () =>
    expect(ask(dry(10, 0, 40), rate(12)).warnings.map(({ mostProduct }) => mostProduct)).toEqual([
      expect.closeTo(3.75, 9),
      expect.closeTo(3.75, 9),
    ]));
});

describe('a hose-end sprayer', () => {
  const hose = (material, start, rest) =>
    ask(material, start, { areaSqFt: 5000, carrierGalPer1k: null, hoseEnd: true, ...rest });
  const plain = liquid(0, 0, 0, null);
  const weedKiller = flOzPerGal => {
    const labelRate = rate(flOzPerGal / 128, 'spray');
    return hose(liquid(0, 0, 0, null, { pesticide: true, labelRate }), labelRate);
  };
  test('25 fl oz in 10 gal is dial 2½ and a jar of 25 fl oz, with no water in it', () =>
    expect(hose(plain, rate(5 / 128), { carrierGalPer1k: 2 }).spray).toMatchObject({
      hoseEnd: { dial: { flOzPerGal: 2.5 }, undiluted: true },
      fills: [{ count: 1, gal: 25 / 128 }],
    }));
  test('an 18-0-1 gets the water that the top dial needs, in even jars', () => {
    // 0.25 lb N ÷ 18% ÷ 10 lb/gal × 5 is 88.9 fl oz, which dial 8 draws in 11.1 gal.
    const { spray, warnings } = hose(liquid(18, 0, 1, 10), target(0.25));
    expect(spray).toMatchObject({
      sprayGal: expect.closeTo(11.111, 3),
      hoseEnd: { dial: { flOzPerGal: 8 }, undiluted: true },
      fills: [{ count: 3, gal: expect.closeTo(29.63 / 128, 4) }],
    });
    expect(warnings).toEqual([]);
  });
  test('water past what was typed is said, and changes no dose', () => {
    const answer = hose(plain, rate(32 / 128), { carrierGalPer1k: 2 });
    expect([answer.amount * 128, answer.warnings]).toEqual([
      160,
      [{ kind: 'dialNeedsMoreWater', carrierGalPer1k: 4 }],
    ]);
  });
  test('a label’s rate per gallon is the dial, and the water sets the dose', () =>
    expect(weedKiller(1)).toMatchObject({
      amount: 5 / 128,
      spray: { hoseEnd: { dial: { flOzPerGal: 1 }, undiluted: true } },
      warnings: [{ kind: 'waterSetsDose', per1k: 1 / 128 }],
    }));
  test('a rate per gallon past the top dial is refused, not watered', () =>
    expect(weedKiller(10).blocker.kind).toBe('pastTopDial'));
});

describe('a last fill too small to measure', () => {
  test('is folded into the others', () =>
    expect(fillsFor(8.05, 4)).toEqual([{ count: 2, gal: 4, share: 0.5 }]));
  test('is shared out where the water can’t be spared', () =>
    expect([fillsFor(8.25, 4), fillsFor(8.1, 4, { keepStrength: true })]).toMatchObject([
      [{ count: 3, gal: 2.75 }],
      [{ count: 3, gal: expect.closeTo(2.7, 9) }],
    ]));
});

test('a spot spray is held to its label, per gallon or by area', () => {
  const spot = labelRate =>
    ask(liquid(0, 0, 0, null, { pesticide: true, labelRate }), rate(3 / 128, 'spray'), {
      areaSqFt: null,
      tankGal: 2,
    }).warnings;
  expect([
    spot(rate(3 / 128, 'spray')),
    spot(rate(2 / 128, 'spray')),
    spot(rate(1.5 / 128)),
  ]).toMatchObject([[], [{ kind: 'aboveLabelStrength' }], [{ kind: 'leastArea', sqFt: 4000 }]]);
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
        expect(Math.max(...fills.map(fill => fill.gal))).toBeLessThanOrEqual(tankGal * (1 + 1e-8));
      }),
    ));
});
