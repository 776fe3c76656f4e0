import { parse } from 'papaparse';
import { log, product, zone } from '../../../test/records';
import { seasonCsv } from './seasonCsv';

function rowOf(notes, name = 'Engrais été, 24', system = 'imperial') {
  const text = seasonCsv(
    [log('a', { notes }).data],
    new Map([['food', product('food', { name }).data]]),
    new Map([['front', zone('front').data]]),
    system,
  );
  expect(text[0]).toBe('\ufeff');
  return parse(text, { header: true }).data[0];
}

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
