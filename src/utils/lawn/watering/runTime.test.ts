import { depthOfRun, gallonsOf, runTime } from './runTime';
import { usualRate } from './sprinklers';

const tested = inPerHr => ({ inPerHr, estimated: false });

test.each([
  // Clay: 60 × 0.15 ÷ (1.5 − 0.08) = 6.3 min a cycle. Loam: 60 × 0.3 ÷ (1.5 − 0.41) = 16.5.
  ['clay', 4, 5],
  ['loam', 2, 10],
  ['sand', 1, 20],
  [undefined, 1, 20],
])('0.5 in at 1.5 in/h on %s is %i cycles of %i min', (soil, cycles, cycleMinutes) => {
  expect(runTime(0.5, tested(1.5), soil)).toMatchObject({ minutes: 20, cycles, cycleMinutes });
});

test('cycles come to the minutes that are printed beside them', () => {
  expect(runTime(0.5, tested(3), 'clay')).toMatchObject({ minutes: 9, cycles: 3, cycleMinutes: 3 });
});

test('a sprinkler on a hose gets a range', () => {
  // 0.5 in at 1 and at 0.2 in/h.
  expect(runTime(0.5, usualRate('hoseOscillating')).rangeMinutes).toEqual([30, 150]);
});

test('10 gal/min on 1,000 sq ft is 0.9625 in/h (kpud.org/sprinklerRates.php)', () => {
  expect(gallonsOf(depthOfRun(1, tested(0.9625)), 1000)).toBeCloseTo(10, 6);
});

test('0.35 in at 85% on 15 × 15 ft, at 3.6 gal/min (wrcc.dri.edu/washoeEt)', () => {
  const inches = 0.35 / 0.85;
  expect(gallonsOf(inches, 225)).toBeCloseTo(57.754011, 5);
  expect(runTime(inches, tested((96.25 * 3.6) / 225)).minutes).toBe(16);
});
