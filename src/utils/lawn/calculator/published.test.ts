// Worked examples from extension services and the trade, against their unrounded results.
import { ask, COVERS, dry, liquid, powder, rate, target } from '../../../../test/questions';
import { fromStored, toStored } from '../../units/units';
import { sprayerGalPer1k, spreaderAdvice } from './calibrate';
import { inFill } from './fills';
import { nutrientsIn, slowShareOfN, WEIGHT_PER_VOLUME_LB_PER_GAL } from './material';
import { shapeAreaSqFt, totalAreaSqFt } from './shapes';

// The sources give six decimals, or six figures.
const near = (actual, exact) =>
  expect(Math.abs(actual - exact)).toBeLessThan(Math.max(1e-6, exact * 3e-6));
const kgPerHa = ({ n, p, k }) => [n, p, k].map(lbPer1k => fromStored(lbPer1k, 'kg_ha'));
const allNear = (actual, exact) => exact.forEach((value, index) => near(actual[index], value));

describe('granular from a nitrogen target', () => {
  test('28-3-6 on 6,000 sq ft (byf.unl.edu)', () => {
    const { per1k, amount } = ask(dry(28, 3, 6), target(1), { areaSqFt: 6000 });
    allNear([per1k, amount], [3.571429, 21.428571]);
  });
  test('20-5-10 at 0.9 (landscape-business.com)', () =>
    near(ask(dry(20, 5, 10), target(0.9)).per1k, 4.5));
  test('33-0-0 per 100 sq ft (ext.colostate.edu)', () => {
    const on100 = lbPer100 => ask(dry(33), target(lbPer100 * 10), { areaSqFt: 100 }).amount;
    allNear([ask(dry(33), target(1)).per1k, on100(0.1), on100(0.2)], [3.030303, 0.30303, 0.606061]);
  });
});

describe('nutrients from a bag or a rate', () => {
  test('60 lb of 30-4-4 (extension.umn.edu)', () =>
    allNear(Object.values(nutrientsIn(dry(30, 4, 4), 60)), [18, 2.4, 2.4]));
  test('36 lb of 4-3-0 (thelawncarenut.com)', () =>
    allNear(
      Object.values(ask(dry(4, 3, 0), { by: 'amount', amount: 36 }).nutrients),
      [1.44, 1.08, 0],
    ));
  test('14-0-0 at 35 g/m² (icl-growingsolutions.com)', () => {
    const { nutrients, per1k } = ask(dry(14), rate(toStored(35, 'g_m2')));
    allNear(
      [fromStored(per1k, 'kg_ha'), nutrients.n, ...kgPerHa(nutrients)],
      [350, 1.0036, 49, 0, 0],
    );
  });
  test('5-5-15 at 25 g/m² (indigrow.com)', () =>
    allNear(kgPerHa(ask(dry(5, 5, 15), rate(toStored(25, 'g_m2'))).nutrients), [12.5, 12.5, 37.5]));
  test('7% slow N in 15-0-15 (jacksonville.com)', () =>
    near(100 * slowShareOfN(dry(15, 0, 15, { slowNPct: 7 })), 46.666667));
});

describe('bags and cost', () => {
  test('30-0-0 on 0.4 ha (calcutotal.com)', () => {
    const { per1k, amount, buying } = ask(dry(30, 0, 0, { bag: 50 }), target(1.5), {
      areaSqFt: toStored(4000, 'm2'),
    });
    allNear(
      [per1k, buying.bagCoversSqFt, amount, buying.bagsUsed, buying.bagsToBuy],
      [5, 10000, 215.278, 4.30556, 5],
    );
  });
  test.each([
    ['theflorencemill.org', dry(26, 5, 10, { bag: 50 }), 3.846154, 13000],
    ['news-journal.com', dry(46, 0, 0, { bag: 50 }), 2.173913, 23000],
  ])('what 50 lb covers (%s)', (_, material, per1k, covers) => {
    const answer = ask(material, target(1));
    allNear([answer.per1k, answer.buying.bagCoversSqFt], [per1k, covers]);
  });
  test.each([
    [46, 412, 920, 0.447826],
    [34, 370, 680, 0.544118],
  ])('a ton of %d-0-0 at $%d (noble.org)', (n, price, nLb, perLbN) => {
    const material = dry(n, 0, 0, { bag: 2000, price });
    allNear(
      [nutrientsIn(material, 2000).n, ask(material, target(1)).buying.cost.perLbN],
      [nLb, perLbN],
    );
  });
  test.each([
    [16, 32, 2500, 0.5, 6.4],
    [65, 45, 15000, 1.444444, 4.333333],
  ])('$%d for %d lb that covers %d (jimmylewismows.com)', (price, bag, sqFt, perLb, per1k) => {
    const { amount, buying } = ask(dry(6, 0, 0, { bag, price, coversSqFt: sqFt }), COVERS);
    allNear([buying.cost.application / amount, buying.cost.per1k], [perLb, per1k]);
  });
});

test('75 lb of lime at a CCE of 80% is 93.75 lb, in two doses (agsci.psu.edu)', () => {
  const { per1k, doses, warnings } = ask(dry(null, null, null, { ccePct: 80 }), {
    by: 'lime',
    lbPer1k: 75,
  });
  allNear([warnings[0].lbPer1k, doses, per1k], [93.75, 2, 46.875]);
  expect(warnings).toHaveLength(1);
});

describe('liquids', () => {
  test('6 fl oz of 4% N at 10.68 lb/gal (asianturfgrass.com)', () =>
    near(ask(liquid(4, 0, 0, 10.68), rate(6 / 128)).nutrients.n, 0.020025));
  test('a gallon of 26-3-4 at 11 lb/gal (turfsupplies.com)', () =>
    allNear(Object.values(nutrientsIn(liquid(26, 3, 4, 11), 1)), [2.86, 0.33, 0.44]));
  test('60 L/ha of 12-4-6 at 1.18 kg/L (icl-growingsolutions.com)', () =>
    allNear(
      kgPerHa(ask(liquid(12, 4, 6, toStored(1.18, 'kg_L')), rate(toStored(60, 'L_ha'))).nutrients),
      [8.496, 2.832, 4.248],
    ));
  test('40 L/ha of 18-9-9 w/v (indigrow.com)', () =>
    allNear(
      kgPerHa(
        ask(liquid(18, 9, 9, WEIGHT_PER_VOLUME_LB_PER_GAL), rate(toStored(40, 'L_ha'))).nutrients,
      ),
      [7.2, 3.6, 3.6],
    ));
  test('10 kg/ha of soluble 32-5-10 (indigrow.com)', () =>
    allNear(kgPerHa(ask(powder(32, 5, 10), rate(toStored(10, 'kg_ha'))).nutrients), [3.2, 0.5, 1]));
});

describe('tank loads', () => {
  test('a 4 gal backpack (obsessedlawn.com)', () => {
    const { spray, amount } = ask(liquid(0, 0, 0, null), rate(2 / 128), {
      areaSqFt: 10000,
      tankGal: 4,
    });
    allNear([inFill(spray.fills[0], 10000), inFill(spray.fills[0], amount) * 128], [4000, 8]);
  });
  test('3.5 acres (what-when-how.com)', () => {
    const { spray, amount } = ask(powder(0, 0, 0), rate(toStored(3, 'lb_acre')), {
      areaSqFt: toStored(3.5, 'acre'),
      carrierGalPer1k: toStored(15, 'gal_acre'),
    });
    allNear([spray.sprayGal, amount], [52.5, 10.5]);
  });
});

describe('areas', () => {
  const area = (kind, aFt, bFt = null) => shapeAreaSqFt({ kind, aFt, bFt, subtract: false });
  test('a rectangle and a circle (ucanr.edu)', () =>
    allNear([area('rectangle', 80, 60), area('circle', 40)], [4800, 1256.637061]));
  test('a triangle (vaturf.org)', () => near(area('triangle', 40, 80), 1600));
  test('parts of a circle of radius 6 (sodsource.com)', () =>
    allNear(
      [area('circle', 12), area('halfCircle', 12), area('quarterCircle', 6)],
      [113.097336, 56.548668, 28.274334],
    ));
  test('a bed is subtracted, and an unmeasured one leaves no total', () => {
    const lawn = { kind: 'rectangle', aFt: 80, bFt: 60, subtract: false };
    near(
      totalAreaSqFt([lawn, { kind: 'circle', aFt: 40, bFt: null, subtract: true }]),
      3543.362939,
    );
    expect(
      totalAreaSqFt([lawn, { kind: 'circle', aFt: null, bFt: null, subtract: true }]),
    ).toBeNull();
  });
});

describe('calibration', () => {
  test('half a pound on 50 sq ft (consumerreports.org)', () => {
    const advice = spreaderAdvice({ widthFt: 2, lengthFt: 25, caughtLb: 0.5, wantedLbPer1k: 5 });
    near(advice.actualLbPer1k, 10);
    expect(advice.change).toEqual({ turn: 'close', share: 0.5 });
  });
  test('a 2 by 50 ft strip (greenviewfertilizer.com)', () => {
    const { per1k } = ask(dry(20, 0, 0, { bag: 25, coversSqFt: 5000 }), COVERS);
    const strip = { widthFt: 2, lengthFt: 50, wantedLbPer1k: per1k };
    near(spreaderAdvice({ ...strip, caughtLb: null }).wantedLb, 0.5);
    expect(spreaderAdvice({ ...strip, caughtLb: 0.4 }).change).toEqual({
      turn: 'open',
      share: 0.25,
    });
    expect(spreaderAdvice({ ...strip, caughtLb: 0.51 }).change.turn).toBe('leave');
  });
  test.each([
    ['christmastrees.ces.ncsu.edu', 7.5 / 128, 340, toStored(8, 'floz_acre'), 7.506893, 1.065687],
    ['lists.ibiblio.org', 1.5, 1000, toStored(3, 'pt_acre'), 65.34, 0.734619],
    ['chemicalwarehouse.com', 1, 1000, toStored(32, 'floz_acre'), 43.56, 0.734619],
  ])('a sprayer’s test patch (%s)', (_, usedGal, patchSqFt, per1k, galPerAcre, flOzPerGal) => {
    const carrierGalPer1k = sprayerGalPer1k(usedGal, patchSqFt);
    const { spray } = ask(liquid(0, 0, 0, null), rate(per1k), { carrierGalPer1k });
    allNear(
      [fromStored(carrierGalPer1k, 'gal_acre'), spray.perGal * 128],
      [galPerAcre, flOzPerGal],
    );
  });
  test('a 3 gal tank after that test (christmastrees.ces.ncsu.edu)', () => {
    const ground = {
      carrierGalPer1k: sprayerGalPer1k(7.5 / 128, 340),
      tankGal: 3,
      areaSqFt: 43560,
    };
    const { spray, amount } = ask(liquid(0, 0, 0, null), rate(toStored(8, 'floz_acre')), ground);
    const perTank = inFill(spray.fills[0], amount);
    allNear([perTank * 128, fromStored(perTank, 'mL')], [3.197062, 94.548299]);
  });
});
