import fc from 'fast-check';
import { splitAtFigures } from './figures';

test.each([
  ['Spread 20.8 lb of 46-0-0', ['20.8 lb', '46-0-0']],
  ['Best from 6–11 am, or 11 am–2 pm', ['6–11 am', '11 am–2 pm']],
  ['1.5 fl oz per 1,000 sq ft', ['1.5 fl oz', '1,000 sq ft']],
  ['Add 1½ tsp (7.39 mL)', ['1½ tsp', '7.39 mL']],
  ['Water ½ inch at 45–85 °F', ['½ inch', '45–85 °F']],
  ['From Jul 1, or Sep 5–19', ['Jul 1', 'Sep 5–19']],
  ['fl oz/gal', ['fl oz']],
  ['2 grasses and 3 logs', []],
])('%j keeps %j together', (text, figures) => {
  const found = splitAtFigures(text).filter(run => run.figure);
  expect(found.map(run => run.text)).toEqual(figures);
});

test('no character is lost or changed', () => {
  const piece = fc.constantFrom('1', '0.5', '½', ' ', '-', '–', 'lb', 'sq ft', 'am', 'of', '$');
  fc.assert(
    fc.property(fc.string({ unit: piece }), text => {
      expect(splitAtFigures(text).reduce((all, run) => all + run.text, '')).toBe(text);
    }),
  );
});
