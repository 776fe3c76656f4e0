import fc from 'fast-check';
import { readNumber } from './readNumber';

test.each([
  ['5 000', 5000],
  ['5\u202f000,5', 5000.5],
  ['0,5', 0.5],
  ['0,500', 0.5],
  ['.5', 0.5],
  ['0.', 0],
  ['1,25', 1.25],
  ['1234,567', 1234.567],
  ['1,234.5', 1234.5],
  ['1.234,5', 1234.5],
  ['1,000,000', 1e6],
  ['1/2', 0.5],
  ['1 1/2', 1.5],
  ['1-1/2', 1.5],
  ['½', 0.5],
  ['1½', 1.5],
  ['  12 . 5 ', 12.5],
  ['１２', 12],
])('%j is %d in any locale', (text, value) => {
  expect([readNumber(text, '.').value, readNumber(text, ',').value]).toEqual([value, value]);
});

test('the locale decides a mark before exactly three digits', () => {
  expect(['5,000', '1.250'].map(text => readNumber(text, '.').value)).toEqual([5000, 1.25]);
  expect(['5,000', '1.250'].map(text => readNumber(text, ',').value)).toEqual([5, 1250]);
});

test.each([
  'abc',
  '-5',
  '1e3',
  '1/0',
  '1 2',
  '1-3/2',
  '2/1000',
  '12 lb',
  '1,2,3',
  '1,00,000',
  '1.2.3',
  '5²',
  '10₂',
  '0x10',
  'Infinity',
  '9'.repeat(30),
])('%j is an error, not a guess', text => {
  expect(readNumber(text, '.')).toEqual({ kind: 'invalid' });
});

test('a number reads back as each locale prints it', () => {
  const locales = fc.constantFrom(['en-US', '.'], ['de-DE', ','], ['fr-FR', ','], ['en-CA', '.']);
  fc.assert(
    fc.property(fc.nat(), fc.nat(3), locales, (digits, decimals, [name, mark]) => {
      const value = digits / 10 ** decimals;
      expect(readNumber(value.toLocaleString(name), mark).value).toBe(value);
    }),
    { numRuns: 500 },
  );
});
