import fc from 'fast-check';
import { FORMATS } from '../../../test/formats';
import { entryOf, inSystem, storedOf, withoutUnit } from './entries';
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
  [8.75 / 12.5, 'about ⅔ of the bag'],
  [1, 'the whole bag'],
  [0.96, '96% of the bag'],
  [0.05, '5% of the bag'],
  [1.52, 'about 1½ bags'],
  [1.04, 'about 1.04 bags'],
])('%d bags is %s', (bags, text) =>
  expect(formatBagShare(bags, 'bag', FORMATS.imperial)).toBe(text),
);

const pesticideShare = bags => formatBagShare(bags, 'bag', imperial, { roundDown: true });

test.each([
  [1.88, 'about 1¾ bags'],
  [1.999, 'about 1.99 bags'],
  [0.1 * 3 * (10 / 3), 'the whole bag'],
  [0.999, '99% of the bag'],
  [0.64, '64% of the bag'],
  [0.29, '29% of the bag'],
])('%d bags of a pesticide is %s', (bags, text) => expect(pesticideShare(bags)).toBe(text));

test('a pesticide’s share never reads as more than it is, nor a tenth less', () => {
  const GLYPHS = { '⅛': 1 / 8, '¼': 1 / 4, '⅓': 1 / 3, '½': 1 / 2, '⅔': 2 / 3, '¾': 3 / 4 };
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 50_000 }), count => {
      const text = pesticideShare(count / 10_000).replace('the whole', '1');
      const [, digits, mark] = /^(?:about )?([\d.]*)(\S?)/.exec(text);
      const said = mark === '%' ? digits / 100 : Number(digits) + (GLYPHS[mark] ?? 0);
      expect((said * 10_000) / count).toBeLessThan(1 + 1e-9);
      expect((said * 10_000) / count).toBeGreaterThan(0.9);
    }),
    { numRuns: 1000 },
  );
});

test.each([
  [0.5, '½ inch', '13 mm'],
  [0.3, '0.3 inch', '7.6 mm'],
  [1.002, '1 inch', '25 mm'],
  [1.15, '1.15 inches', '29 mm'],
  [1.25, '1¼ inches', '32 mm'],
  [1.9, '1.9 inches', '48 mm'],
  [0, '0 inches', '0 mm'],
])('in a sentence, %d in is %s or %s', (inches, ...texts) => {
  expect([imperial.depthInWords(inches), metric.depthInWords(inches)]).toEqual(texts);
});

test('a rate that loses its unit keeps the figure that was on screen', () => {
  const fromLink = entryOf((20 * 1000) / 10.7639 / 453.59237, 'lb_1k');
  expect(withoutUnit(fromLink, 'metric').typed).toBeCloseTo(20, 9);
  expect(withoutUnit(fromLink, 'imperial').typed).toBeCloseTo(4.096, 3);
});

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
