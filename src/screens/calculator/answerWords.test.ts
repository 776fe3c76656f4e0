import fc from 'fast-check';
import { FORMATS } from '../../../test/formats';
import { blockerReason } from '../../components/calculator/problemWords';
import { blankSingle } from '../../utils/drafts/blankDrafts';
import { questionOf } from '../../utils/drafts/readSingle';
import { calculate } from '../../utils/lawn/calculator/calculate';
import { amountUnits, rateUnits } from '../../utils/product/fieldUnits';
import { storedOf } from '../../utils/units/entries';
import { answerWords } from './answerWords';
import { workingSteps } from './workingSteps';

const entry = (typed, unit, system = 'imperial') => ({ typed, unit, system });
const BACKPACK = { carrier: entry('1', 'gal_1k'), tank: entry('', 'gal'), hoseEnd: false };

function answer(draft, area, sprayer = BACKPACK, format = FORMATS.imperial) {
  const question = questionOf(draft, storedOf(area), sprayer);
  const outcome = calculate(question);
  return outcome.kind === 'blocked'
    ? { outcome, reason: blockerReason(outcome.blocker, format) }
    : {
        outcome,
        ...answerWords(outcome, question, format),
        working: workingSteps(outcome, question, draft, format),
      };
}

test('0.185 oz per 1,000 of a dry pre-emergent on 3,200 gives 0.592 oz (16.8 g)', () => {
  const draft = {
    ...blankSingle('liquid', true),
    category: 'preEmergent',
    n: '0',
    rate: entry('0.185', 'oz_1k'),
  };
  expect(answer(draft, entry('3,200', 'sqft')).headline).toBe('Add 0.592 oz (16.8 g)');
});

test('with several fills the headline is one fill’s measure, never the total', () => {
  const draft = { ...blankSingle('liquid'), n: '0', rate: entry('2', 'floz_1k') };
  const { headline, lines } = answer(draft, entry('10000', 'sqft'), {
    ...BACKPACK,
    tank: entry('4', 'gal'),
  });
  expect([headline, lines[0]]).toEqual([
    'Add 8 fl oz per fill',
    'Then fill to 4 gal. The last of 3 fills takes 4 fl oz, filled to 2 gal.',
  ]);
});

test('a value just over the limit prints with enough digits to differ from it', () => {
  const draft = { ...blankSingle('granular'), n: '25', target: entry('1.0004', 'lb_1k') };
  expect(answer(draft, entry('1000', 'sqft')).warnings[0].text).toMatch(
    /^1\.0004 lb N per 1,000 sq ft is over the 1\.0 lb limit/,
  );
});

test('the working has the user’s own numbers and units', () => {
  const draft = {
    ...blankSingle('granular'),
    n: '24',
    p: '0',
    k: '6',
    target: entry('43.56', 'lb_acre'),
  };
  expect(answer(draft, entry('5000', 'sqft')).working.map(step => step.numbers)).toEqual([
    '43.56 lb per acre ÷ 24% = 4.17 lb per 1,000 sq ft',
    '4.17 lb per 1,000 sq ft × 5,000 sq ft = 20.8 lb',
    '4.17 lb per 1,000 sq ft × 24% = 1 lb per 1,000 sq ft',
    '4.17 lb per 1,000 sq ft × 6% = 0.25 lb per 1,000 sq ft',
  ]);
});

test('metric and imperial agree', () => {
  const between = (min, max) => fc.double({ min, max, noNaN: true });
  fc.assert(
    fc.property(
      between(5, 46),
      between(0.5, 8),
      between(5, 5000),
      between(1, 1.5),
      (n, gramsN, m2, kgPerL) => {
        const litres = (gramsN * m2) / (n / 100) / 1000 / kgPerL;
        const sprayer = { ...BACKPACK, carrier: entry(20, 'gal_1k') };
        const inMetric = {
          ...blankSingle('liquid'),
          n,
          target: entry(gramsN, 'g_m2'),
          density: entry(kgPerL, 'kg_L'),
        };
        const inImperial = {
          ...inMetric,
          target: entry(gramsN * 0.2048163, 'lb_1k'),
          density: entry(kgPerL * 8.345404, 'lb_gal'),
        };
        for (const { outcome } of [
          answer(inMetric, entry(m2, 'm2'), sprayer),
          answer(inImperial, entry(m2 * 10.7639, 'sqft'), sprayer),
        ]) {
          expect((outcome.amount * 3.785411784) / litres).toBeCloseTo(1, 5);
        }
      },
    ),
  );
});

test('no input prints NaN, Infinity or a negative amount', () => {
  const plausible = (min, max) =>
    fc.integer({ min: min * 100, max: max * 100 }).map(hundredths => String(hundredths / 100));
  const odd = fc.oneof(
    fc.constantFrom('', '0', '.', '-1', '1/0', 'x', '0.00000000000000000001', '9'.repeat(24)),
    fc.string({ maxLength: 4 }),
  );
  const typed = (min, max) =>
    fc.oneof({ weight: 8, arbitrary: plausible(min, max) }, { weight: 1, arbitrary: odd });
  const quantity = (min, max, units) =>
    fc.record({
      typed: typed(min, max),
      unit: fc.constantFrom(...units),
      system: fc.constant('imperial'),
    });
  const drafts = fc
    .constantFrom(['granular'], ['liquid'], ['liquid', true], ['readyToSpray'])
    .chain(kind => {
      const blank = blankSingle(...kind);
      const fields = fc.record({
        start: fc.constantFrom(null, 'n', 'p', 'k', 'rate', 'covers', 'amount', 'spot'),
        category: fc.constantFrom('fertilizer', 'herbicide'),
        n: typed(0, 40),
        p: typed(0, 30),
        k: typed(0, 30),
        slowN: typed(0, 20),
        density: quantity(6, 16, ['lb_gal']),
        target: quantity(0, 2, ['lb_1k', 'g_m2']),
        rate: quantity(0, 9, rateUnits(blank)),
        bag: quantity(0, 50, amountUnits(blank)),
        amount: quantity(0, 50, amountUnits(blank)),
        covers: quantity(0, 9000, ['sqft']),
      });
      return fields.map(given => ({ ...blank, ...given }));
    });
  const sprayers = fc.record({
    carrier: quantity(0, 5, ['gal_1k']),
    tank: quantity(0, 5, ['gal']),
    hoseEnd: fc.boolean(),
  });
  let answered = 0;
  fc.assert(
    fc.property(
      drafts,
      quantity(0, 9000, ['sqft', 'm2']),
      sprayers,
      fc.constantFrom(...Object.values(FORMATS)),
      (...given) => {
        const { outcome, ...words } = answer(...given);
        answered += outcome.kind === 'blocked' ? 0 : 1;
        expect(JSON.stringify(words)).not.toMatch(/NaN|Infinity|undefined|[ "]-\d|\de[+-]\d/);
      },
    ),
    { numRuns: 3000 },
  );
  expect(answered).toBeGreaterThan(1000);
});
