import fc from 'fast-check';
import { readNumber } from './readNumber';
import { readQuantity, readSigned } from './readQuantity';
import { AREA_UNITS, DEPTH_UNITS, LENGTH_UNITS, UNITS, VOLUME_UNITS, WEIGHT_UNITS } from './units';

const DRY_RATES = ['lb_1k', 'oz_1k', 'g_1k', 'lb_acre', 'oz_acre', 'g_m2', 'g_100m2', 'oz_gal'];
const LIQUID_RATES = ['floz_1k', 'tsp_1k', 'pt_acre', 'mL_100m2', 'floz_gal', 'tbsp_gal', 'pct'];
const PICKERS = {
  area: AREA_UNITS,
  length: LENGTH_UNITS,
  depth: DEPTH_UNITS,
  weight: WEIGHT_UNITS,
  volume: VOLUME_UNITS,
  'dry rate': DRY_RATES,
  'liquid rate': LIQUID_RATES,
};

function read(text, field, picked = PICKERS[field][0], mark = '.') {
  const reading = readQuantity(text, { units: PICKERS[field], picked }, mark);
  return reading.why ?? [readNumber(reading.number, mark).value, reading.unit];
}

test.each([
  ['50 lb.', 'weight', 50, 'lb'],
  ['50-LBS', 'weight', 50, 'lb'],
  ['22.7kg', 'weight', 22.7, 'kg'],
  ['1 lb 4 oz', 'weight', 1.25, 'lb'],
  ['1 lb. 2 oz.', 'weight', 1.125, 'lb'],
  ['2.5 gal', 'volume', 2.5, 'gal'],
  ['32 oz', 'volume', 32, 'floz'],
  ['32 fl. oz.', 'volume', 32, 'floz'],
  ['1 1/2 Tbsp', 'volume', 1.5, 'tbsp'],
  ['1 gal 16 fl oz', 'volume', 1.125, 'gal'],
  ['3500 sq/ft', 'area', 3500, 'sqft'],
  ['3,500 square feet', 'area', 3500, 'sqft'],
  ['1/4 acre', 'area', 0.25, 'acre'],
  ['¼ acre', 'area', 0.25, 'acre'],
  ['230 m²', 'area', 230, 'm2'],
  ['5k', 'area', 5000, 'sqft'],
  ['1.1K sq ft', 'area', 1100, 'sqft'],
  [`10' 6"`, 'length', 10.5, 'ft'],
  ['22 in', 'length', 22, 'inch'],
  ['1/2"', 'depth', 0.5, 'in'],
  ['2.9 lbs per 1,000 sq. ft.', 'dry rate', 2.9, 'lb_1k'],
  ['8 oz/1000', 'dry rate', 8, 'oz_1k'],
  ['8 oz', 'dry rate', 8, 'oz_1k'],
  ['125 lb/A', 'dry rate', 125, 'lb_acre'],
  ['2 oz/gal', 'liquid rate', 2, 'floz_gal'],
  ['2 tablespoons per gallon', 'liquid rate', 2, 'tbsp_gal'],
  ['2%', 'liquid rate', 2, 'pct'],
])('%j as a %s is %d %s', (text, field, value, unit) => {
  expect(read(text, field)).toEqual([value, unit]);
});

test.each([
  ['2-4', 'weight', 'range'],
  ['2 lb – 4 lb', 'weight', 'range'],
  ['0.75 to 1.5 fl oz', 'liquid rate', 'range'],
  ['1/2-1', 'volume', 'range'],
  ['5 gal', 'weight', 'unit'],
  ['5 fl oz', 'weight', 'unit'],
  ['5 k', 'weight', 'unit'],
  ['5 m', 'area', 'unit'],
  ['50 x 100', 'area', 'unit'],
  ['1 lb 4', 'weight', 'unit'],
  ['1 lb .5 oz', 'weight', 'unit'],
  ['4 oz 1 lb', 'weight', 'unit'],
  ['1 qt 32 fl oz', 'volume', 'unit'],
  ['1 gal 3.78 L', 'volume', 'unit'],
  ['1/2 lb 8 oz', 'weight', 'unit'],
  ['2 oz per 500 sq ft', 'dry rate', 'unit'],
  ['2 pints', 'liquid rate', 'per'],
  ['-5 lb', 'weight', 'number'],
  ['about 5 lb', 'weight', 'number'],
])('%j as a %s is refused for its %s', (text, field, why) => {
  expect(read(text, field)).toBe(why);
});

test('a pesticide’s rate gets no basis that the user didn’t give', () => {
  expect(read('2 oz', 'liquid rate', null)).toBe('per');
  expect(read('2', 'liquid rate', null)).toEqual([2, null]);
  expect(read('2 oz', 'liquid rate', 'tbsp_gal')).toEqual([2, 'floz_gal']);
});

test.each([
  ['$24.98', '$', '24.98'],
  ['24.98 $', '$', '24.98'],
  ['24%', '%', '24'],
  ['9.5 %', '% of the product', '9.5'],
  ['20 minutes', 'min', '20'],
  ['$20-$25', '$', 'range'],
  ['$24', '%', 'unit'],
  ['6 weeks', 'days', 'unit'],
  ['6 lb', '', 'unit'],
])('%j in a field of %j gives %j', (text, sign, expected) => {
  const reading = readSigned(text, sign, '.');
  expect(reading.number ?? reading.why).toBe(expected);
});

const anyMark = fc.constantFrom('.', ',');
const anyField = fc.constantFrom(...Object.keys(PICKERS)).chain(field => {
  const offered = fc.constantFrom(...PICKERS[field]);
  return fc.record({ field: fc.constant(field), unit: offered, picked: fc.option(offered) });
});

test('a number with an offered unit’s own label is read as that, whatever was picked', () =>
  fc.assert(
    fc.property(anyField, fc.nat(999_999), anyMark, ({ field, unit, picked }, cents, mark) => {
      const text = `${String(cents / 100).replace('.', mark)} ${UNITS[unit].label}`;
      expect(read(text, field, picked, mark)).toEqual([cents / 100, unit]);
    }),
    { numRuns: 500 },
  ));

test('typing a unit key by key never changes the number', () =>
  fc.assert(
    fc.property(anyField, fc.integer({ min: 1, max: 999 }), ({ field, unit, picked }, value) => {
      const { label } = UNITS[unit];
      const readings = [...label].map((_, at) =>
        read(`${value} ${label.slice(0, at + 1)}`, field, picked),
      );
      expect(new Set(readings.filter(Array.isArray).map(([one]) => one))).toEqual(new Set([value]));
    }),
  ));

test('pounds and ounces add up in any locale', () =>
  fc.assert(
    fc.property(fc.nat(2000), fc.nat(15), anyMark, (lb, oz, mark) => {
      expect(read(`${lb} lb ${oz} oz`, 'weight', 'kg', mark)).toEqual([lb + oz / 16, 'lb']);
    }),
  ));

test('whatever is read is a plain number in a unit that the picker offers', () => {
  const piece = fc.constantFrom(...'15 .,-/k$%½', ' lb', ' oz', ' gal', ' sq ft', ' per ');
  fc.assert(
    fc.property(anyField, fc.string({ unit: piece, maxLength: 6 }), ({ field, unit }, text) => {
      const reading = readQuantity(text, { units: PICKERS[field], picked: unit }, '.');
      fc.pre(reading.kind === 'read');
      expect(readNumber(reading.number, '.').kind).not.toBe('invalid');
      expect(PICKERS[field]).toContain(reading.unit);
    }),
    { numRuns: 500 },
  );
});
