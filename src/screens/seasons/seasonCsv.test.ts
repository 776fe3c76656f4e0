import { parse } from 'papaparse';
import { log, product, zone } from '../../../test/records';
import { seasonCsv } from './seasonCsv';

function rowsOf(logs, name = 'Engrais été, 24', system = 'imperial') {
  const names = {
    products: new Map([['food', product('food', { name }).data]]),
    zones: new Map([['front', zone('front').data]]),
  };
  const text = seasonCsv(
    logs.map(fields => log('a', fields).data),
    names,
    system,
  );
  expect(text[0]).toBe('\ufeff');
  return parse(text, { header: true }).data;
}
const rowOf = (notes, ...rest) => rowsOf([{ notes }], ...rest)[0];

test('accents, commas and line breaks survive, and units are named', () => {
  expect(rowOf('Dry, "windy"\nthen rain')).toMatchObject({
    Date: '2026-04-01',
    Product: 'Engrais été, 24',
    'Area (sq ft)': '5000',
    Amount: '12.5',
    'Amount unit': 'lb',
    'N (lb/1,000 sq ft)': '0.6',
    Notes: 'Dry, "windy"\nthen rain',
  });
  expect(rowOf('', 'A', 'metric')).toMatchObject({
    Amount: '5.6699',
    'Amount unit': 'kg',
    'N (g/m²)': '2.92945',
  });
});

test.each(['=1+1', '=SUM(A1)\nand more', '+1', '-2', '@x', ' =1'])('%j stays text', notes =>
  expect(rowOf(notes).Notes).toBe(`'${notes}`),
);

test('a product named by its analysis doesn’t become a date', () =>
  expect(rowOf('', '10-10-10').Product).toBe('NPK 10-10-10'));

test('iron and sulfur get columns, at the end, only when a log gives them', () => {
  expect(Object.keys(rowOf('')).slice(-3)).toEqual([
    'P2O5 (lb/1,000 sq ft)',
    'K2O (lb/1,000 sq ft)',
    'Notes',
  ]);
  expect(
    rowsOf([{ feDelivered: 0.05, sDelivered: 0.03 }, {}]).map(row => Object.entries(row).slice(-2)),
  ).toEqual([
    [
      ['Fe (lb/1,000 sq ft)', '0.05'],
      ['S (lb/1,000 sq ft)', '0.03'],
    ],
    [
      ['Fe (lb/1,000 sq ft)', ''],
      ['S (lb/1,000 sq ft)', ''],
    ],
  ]);
});

test('an unknown nutrient isn’t written as 0', () =>
  expect(rowsOf([{ nDelivered: null }])[0]['N (lb/1,000 sq ft)']).toBe('unknown'));
