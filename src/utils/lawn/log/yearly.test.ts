import { log, product, zone } from '../../../../test/records';
import { loggedInYear, yearlyAllowance, yearlyNitrogen } from './yearly';

const ACRE = zone('front', { areaSqFt: 43_560 }).data;
const LB_PER_ACRE_IN_A_KG_PER_HA = 0.8921791;

/** The last of these doses against the maximum, with the others logged. All are lb of product an acre. */
function lastOf(doses, max) {
  const label = product('pre', { yearlyMaxPer1k: max / 43.56 }).data;
  const logs = doses.slice(0, -1).map(amount => log('a', { amount, areaSqFt: 43_560 }).data);
  return yearlyAllowance(label, doses.at(-1) / 43.56, { zone: ACRE, logs });
}

// A label for fertilizer with 0.10% dithiopyr: in New York, at least 250 lb an acre and at most 500 a year.
describe('dithiopyr on fertilizer', () => {
  test('two of the least dose equal the maximum, and pass', () =>
    expect(lastOf([250, 250], 500)).toMatchObject({
      max: expect.closeTo(11.478421, 6),
      left: expect.closeTo(5.73921, 5),
      over: false,
    }));
  test.each([
    [[5.7, 5.7], 0.496584, false],
    [[5.7, 5.7, 5.7], 0.744876, true],
    [[11.5], 0.50094, true],
  ])('the printed %j lb per 1,000 make %d lb of it an acre', (per1k, activeLb, over) => {
    const allowance = lastOf(
      per1k.map(lb => lb * 43.56),
      500,
    );
    expect([allowance.total * 43.56 * 0.001, allowance.over]).toEqual([
      expect.closeTo(activeLb, 6),
      over,
    ]);
  });
});

// Purdue's split applications, in kg a hectare.
test.each([
  ['dithiopyr', 0.28, 0.56, 0.49962],
  ['pendimethalin', 1.68, 3.36, 2.997722],
])('two half rates of %s use up the full one', (_, half, full, lbPerAcre) => {
  const [dose, max] = [half, full].map(kg => kg * LB_PER_ACRE_IN_A_KG_PER_HA);
  const second = lastOf([dose, dose], max);
  expect([second.total * 43.56, second.over]).toEqual([expect.closeTo(lbPerAcre, 5), false]);
  expect(lastOf([dose, dose, dose], max)).toMatchObject({ left: 0, over: true });
});

// NC State: 1.5 lb of prodiamine an acre is 2.307692 lb of a 65% granule, or 48 fl oz of a 4 lb/gal liquid.
test.each([
  [
    { dry: true, rateUnit: 'oz', yearlyMaxPer1k: 0.85 },
    { amount: 1.5 / 0.65 },
    16,
    0.847637,
    false,
  ],
  [{ dry: true, rateUnit: 'oz', yearlyMaxPer1k: 0.83 }, { amount: 1.5 / 0.65 }, 16, 0.847637, true],
  [
    { rateUnit: 'fl oz', yearlyMaxPer1k: 48 / 43.56 },
    { amount: 48, amountUnit: 'fl oz' },
    128,
    1.101928,
    false,
  ],
])('the top rate of prodiamine against a label of %j', (label, applied, ounces, per1k, over) => {
  const logs = [log('a', { ...applied, areaSqFt: undefined }).data];
  const allowance = yearlyAllowance(product('pre', { form: 'liquid', ...label }).data, 0, {
    zone: ACRE,
    logs,
  });
  expect([allowance.used * ounces, allowance.over]).toEqual([expect.closeTo(per1k, 6), over]);
});

test('pounds are never counted as gallons', () => {
  const liquid = product('pre', { form: 'liquid', rateUnit: 'fl oz', yearlyMaxPer1k: 1 }).data;
  expect(yearlyAllowance(liquid, 0, { zone: ACRE, logs: [log('a').data] })).toMatchObject({
    used: 0,
    uncounted: 1,
  });
});

test('yearly N goes by calendar date, and says what it couldn’t count', () => {
  const logs = [
    { date: '2026-12-31' },
    { date: '2027-01-01' },
    { date: '2027-03-01', nDelivered: null },
    { date: '2027-04-01', zoneId: 'back' },
  ].map(fields => log('a', fields).data);
  expect(
    yearlyNitrogen(loggedInYear(logs, 'front', '2027-06-01'), 0.5, { yearlyNLbPer1k: [0.5, 1] }),
  ).toEqual({
    logged: 0.6,
    added: 0.5,
    total: 1.1,
    over: true,
    uncounted: 1,
  });
});
