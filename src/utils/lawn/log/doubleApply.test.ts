import { log } from '../../../../test/records';
import { tooCloseTo } from './doubleApply';

const APRIL_FIRST = log('first', { date: '2027-04-01' }).data;
const stops = (entry, days = 42) =>
  tooCloseTo({ ...APRIL_FIRST, ...entry }, days, [APRIL_FIRST]) !== undefined;

test('the guard looks both ways, up to the day before the interval', () =>
  expect(
    ['2027-02-18', '2027-02-19', '2027-05-12', '2027-05-13'].map(date => stops({ date })),
  ).toEqual([false, true, true, false]));

test('with no interval it stops only the same date', () =>
  expect(['2027-04-01', '2027-04-02'].map(date => stops({ date }, null))).toEqual([true, false]));

test('it ignores another zone and another product', () =>
  expect([stops({ zoneId: 'back' }), stops({ productId: 'lime' })]).toEqual([false, false]));
