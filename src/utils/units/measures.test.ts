import fc from 'fast-check';
import { FORMATS } from '../../../test/formats';
import { entryOf, inSystem, storedOf } from './entries';
import { formatBagShare, formatMeasure } from './measures';
import { UNITS } from './units';

const { imperial, metric } = FORMATS;

test.each([
  [20.8333, '20.8'],
  [0.25, '0.25'],
  [0.059234, '0.0592'],
  [100, '100'],
  [99.96, '100'],
  [12345.6, '12,346'],
  [0, '0'],
])('%d prints as %s', (value, text) => expect(FORMATS.imperial.number(value)).toBe(text));

test.each([
  [0.25, '1½ tsp (7.39 mL)'],
  [0.5, '1 tbsp (14.8 mL)'],
  [0.75, '1½ tbsp (22.2 mL)'],
  [2 / 3, '4 tsp (19.7 mL)'],
  [0.1, '0.1 fl oz (2.96 mL)'],
  [16, '16 fl oz'],
  [192, '1.5 gal'],
])('%d fl oz is measured as %s', (flOz, text) =>
  expect(formatMeasure(flOz / 128, false, imperial)).toBe(text),
);

test('a small dry amount shows grams too', () => {
  expect([0.592 / 16, 0.5, 8].map(lb => formatMeasure(lb, true, imperial))).toEqual([
    '0.592 oz (16.8 g)',
    '8 oz',
    '8 lb',
  ]);
  expect([0.592 / 16, 8].map(lb => formatMeasure(lb, true, metric))).toEqual(['16.8 g', '3.63 kg']);
});

test.each([
  [0.64, 'about ⅔ of the bag'],
  [1, 'the whole bag'],
  [0.96, '96% of the bag'],
  [0.05, '5% of the bag'],
  [1.52, 'about 1½ bags'],
  [1.04, 'about 1.04 bags'],
])('%d bags is %s', (bags, text) =>
  expect(formatBagShare(bags, 'bag', FORMATS.imperial)).toBe(text),
);

test('switching units never changes a stored value', () =>
  fc.assert(
    fc.property(
      fc.constantFrom(...Object.keys(UNITS)),
      fc.double({ min: 1e-3, max: 1e6, noNaN: true }),
      (unit, stored) => {
        expect(storedOf(inSystem(entryOf(stored, unit), 'metric')) / stored).toBeCloseTo(1, 12);
      },
    ),
  ));
