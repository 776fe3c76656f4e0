import { toStored } from '../../units/units';
import { catchCan } from './catchCan';
import { runTime } from './runTime';

test('half an inch at 0.8 in/h is 38 minutes, in cycles on clay', () => {
  // Clay takes 60 × 0.15 ÷ (0.8 − 0.08) = 12.5 minutes at a time.
  expect([runTime(0.5, 0.8), runTime(0.5, 0.8, 'clay')]).toMatchObject([
    { minutes: 38, cycles: 1 },
    { minutes: 38, cycles: 3 },
  ]);
});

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
