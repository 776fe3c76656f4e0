import fc from 'fast-check';
import { readAnalysis, readPartialGrade } from './analysis';

const gradesIn = text => readAnalysis(text).candidates.map(({ n, p, k }) => `${n}-${p}-${k}`);

test.each([
  '24-0-6',
  '24–0–6',
  '24 — 0 — 6',
  '24 -0-6',
  '24 0 6',
  '24, 0, 6',
  ' 24−0−6 ',
  '24:0:6',
  '24/0/6',
  '24%-0%-6%',
  '24-0-6%',
  'NPK 24-0-6 + 2% Fe',
  'N 24 P 0 K 6',
  'N: 24%, P2O5: 0%, K2O: 6%',
  '24N-0P-6K',
  '24% N, 0% P₂O₅, 6% K₂O 50 lb',
  'Step 1 N 24 P 0 K 6',
  'Total Nitrogen (N) ..... 24% Available Phosphate (P2O5) ..... 0% Soluble Potash (K2O) ..... 6%',
])('%j is 24-0-6', text => expect(gradesIn(text)).toEqual(['24-0-6']));

test.each([
  ['Crabgrass Stop 0.21% 18-0-10', '18-0-10', 'Crabgrass Stop 0.21%'],
  ['0.21%-18-0-10', '18-0-10', '0.21%'],
  ['Step 1 28-0-7', '28-0-7', 'Step 1'],
  ['Step 1-28-0-7', '28-0-7', 'Step 1'],
  ['Step 1 28 0 7', '28-0-7', 'Step 1'],
  ['50 lbs. 18-0-18', '18-0-18', '50 lbs.'],
  ['50 lbs.18-0-18', '18-0-18', '50 lbs.'],
  ['Turf Food 24-0-11 - 50 lb', '24-0-11', 'Turf Food - 50 lb'],
  ['Lawn Food (32-0-4), 12.5 lb, 5,000 sq ft', '32-0-4', 'Lawn Food, 12.5 lb, 5,000 sq ft'],
  ['Iron Plus 12-0-0 Quart', '12-0-0', 'Iron Plus Quart'],
  ['3-in-1 with 2,4-D 28-0-3', '28-0-3', '3-in-1 with 2,4-D'],
  ['Sulfate 21-0-0-24S', '21-0-0', 'Sulfate -24S'],
  ['NPK 15.5-0-0', '15.5-0-0', ''],
  ['60-30-20', '60-30-20', ''],
])('%j is %s, named %j', (text, grade, name) => {
  expect(gradesIn(text)).toEqual([grade]);
  expect(readAnalysis(text).candidates[0].name).toBe(name);
});

test.each([
  ['Bundle: 32-0-4 and 24-25-4', ['32-0-4', '24-25-4']],
  ['1-28-0-7', ['1-28-0', '28-0-7']],
  ['16-4-8 Lawn Food 16-4-8', ['16-4-8']],
  ['24-0 6', []],
  ['Step 1 28 0', []],
  ['18 0 50 lb', []],
  ['10-10-10,40 lb', []],
  [`Nitrogen ${'.'.repeat(70)} 24%`, []],
  ['Lawn Food', []],
])('%j offers %j', (text, grades) => expect(gradesIn(text)).toEqual(grades));

test.each([
  ['Crabgrass Stop 0.21% 18-0-10', 'preEmergent'],
  ['0-0-7 Weed Preventer', 'preEmergent'],
  ['Weed & Feed 28-0-3', 'herbicide'],
  ['Crabgrass Killer', 'herbicide'],
  ['GrubEx 0-0-7', 'insecticide'],
  ['Lawn Fungus Control', 'fungicide'],
  ['Seaweed Plant Food 0-0-1', null],
  ['Step 1 28-0-7', null],
])('%j speaks of %s', (text, control) => expect(readAnalysis(text).control).toBe(control));

test('a grade can be half typed', () => {
  expect(['24-', '24-0', '24-0.', '24-0-', '24', 'Step 1 '].map(readPartialGrade)).toEqual([
    { n: '24', p: '', k: '' },
    { n: '24', p: '0', k: '' },
    { n: '24', p: '0.', k: '' },
    { n: '24', p: '0', k: '' },
    null,
    null,
  ]);
});

test('a percentage, weight or step number beside a grade is no part of it', () => {
  const share = fc.integer({ min: 0, max: 330 }).map(tenths => String(tenths / 10));
  const small = fc.integer({ min: 1, max: 50 });
  const beside = fc.array(
    fc.oneof(
      fc.constantFrom('Lawn Food', 'Pro', 'with Iron'),
      small.map(lb => `${lb} lbs.`),
      small.map(step => `Step ${step}`),
      small.map(pct => `${pct / 100}% Fe`),
      small.map(thousands => `${thousands},000 sq ft`),
    ),
    { maxLength: 3 },
  );
  const percent = fc.constantFrom([], ['0.21%']);
  const separator = fc.constantFrom('-', '–', ' - ', ' ', ':', '/');
  const grade = fc.tuple(share, share, share);
  fc.assert(
    fc.property(beside, percent, grade, separator, beside, (before, pct, npk, gap, after) => {
      const text = [...before, ...pct, npk.join(gap), ...after].join(' ');
      expect(gradesIn(text)).toEqual([npk.join('-')]);
    }),
    { numRuns: 1000 },
  );
});
