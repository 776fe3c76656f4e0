import { toStored } from '../../units/units';
import { catchCan, isBelievable } from './catchCan';

describe('the catch-can test', () => {
  test('uniformity is the driest can over the mean (glgrabow.github.io/spreval)', () =>
    expect(
      catchCan([47, 42, 45, 24, 13, 26, 33, 34, 27, 30, 40, 44, 32, 12, 12], 60),
    ).toMatchObject({
      rateInPerHr: expect.closeTo(30.733333, 5),
      uniformityPct: expect.closeTo(39.045553, 5),
    }));
  test('10.875 mm in 30 minutes (codingace.net)', () => {
    const { rateInPerHr, minutesPerInch } = catchCan(Array(3).fill(toStored(10.875, 'mm')), 30);
    expect([rateInPerHr * 25.4, (minutesPerInch * 25) / 25.4]).toEqual([
      expect.closeTo(21.75, 5),
      expect.closeTo(68.965517, 5),
    ]);
  });
  test('it needs three cans, each measured', () =>
    expect([catchCan([1, 1], 30), catchCan([1, 1, null], 30), catchCan([0, 0, 0], 30)]).toEqual([
      null,
      null,
      null,
    ]));
});

test('a rate that no lawn sprinkler has is not believed', () => {
  const believed = depthsIn => isBelievable(catchCan(depthsIn, 30).rateInPerHr);
  const [twelveMm, trace] = [toStored(12, 'mm'), toStored(0.1, 'mm')];
  expect(believed([twelveMm, twelveMm, twelveMm])).toBe(true);
  expect(believed([twelveMm, 12, 12])).toBe(false);
  expect(believed([trace, trace, trace])).toBe(false);
});
