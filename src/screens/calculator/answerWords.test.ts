import fc from 'fast-check';
import { FORMATS } from '../../../test/formats';
import { entry } from '../../../test/questions';
import { blockerReason } from '../../components/calculator/blockerWords';
import { keyed } from '../../types/keyed';
import { TARGETS } from '../../types/nutrients';
import { blankSingle, singleOf } from '../../utils/drafts/single/editSingle';
import { questionOf } from '../../utils/drafts/single/readSingle';
import { FIRST_SPRAYER } from '../../utils/drafts/sprayer';
import { calculate } from '../../utils/lawn/calculator/calculate';
import { genericWithId } from '../../utils/lawn/calculator/generics';
import { productFromGeneric } from '../../utils/product/convert';
import { amountUnits, rateUnits } from '../../utils/product/fieldUnits';
import { storedOf } from '../../utils/units/entries';
import { answerNotices, answerWords } from './answerWords';
import { sprayTables, tableText } from './sprayTableWords';
import { workingSteps } from './workingSteps';

function answer(draft, area, sprayer = FIRST_SPRAYER, format = FORMATS.imperial) {
  const question = questionOf(draft, storedOf(area), sprayer);
  const outcome = calculate(question);
  return outcome.kind === 'blocked'
    ? { outcome, reason: blockerReason(outcome.blocker, format) }
    : {
        outcome,
        ...answerWords(outcome, draft, format),
        warnings: answerNotices(outcome, draft, draft.start === 'amount', format),
        tables: outcome.spray && sprayTables(outcome, outcome.spray, format).map(tableText),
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
  expect(answer(draft, entry('3,200', 'sqft')).headline).toBe('Weigh 0.592 oz (16.8 g)');
  expect(answer({ ...draft, rate: entry('0.44', 'oz_1k') }, entry('5000', 'sqft'))).toMatchObject({
    headline: 'Weigh 2.2 oz (62 g)',
    line: 'By weight · fill to 5 gal · 0.44 oz per gallon',
  });
});

test('with several fills the headline is one fill’s measure, never the total', () => {
  const draft = { ...blankSingle('liquid'), n: '0', rate: entry('2', 'floz_1k') };
  const { headline, line, tables } = answer(draft, entry('10000', 'sqft'), {
    ...FIRST_SPRAYER,
    tank: entry('4', 'gal'),
  });
  expect([headline, line, ...tables]).toEqual([
    'Add 8 fl oz per fill',
    'Fill to 4 gal · 3 fills, the last smaller',
    'Each of the first 2 fills: product 8 fl oz · fill with water to 4 gal · covers 4,000 sq ft',
    'The last fill: product 4 fl oz · fill with water to 2 gal · covers 2,000 sq ft',
    'In all, on 10,000 sq ft: product 20 fl oz · spray 10 gal · strength 2 fl oz per gallon',
  ]);
});

test('a value just over the limit prints with enough digits to differ from it', () => {
  const draft = { ...blankSingle('granular'), n: '25', targets: { n: entry('1.0004', 'lb_1k') } };
  expect(answer(draft, entry('1000', 'sqft')).warnings[0].text).toMatch(
    /^1\.0004 lb N per 1,000 sq ft is over the 1\.0 lb limit/,
  );
});

test('a powder’s spoons per gallon give spoons per fill, and no nutrients', () => {
  const draft = {
    ...blankSingle('liquid', true),
    n: '20',
    p: '20',
    k: '20',
    rate: entry('1', 'tbsp_gal'),
  };
  expect(
    answer(draft, entry('8000', 'sqft'), { ...FIRST_SPRAYER, tank: entry('4', 'gal') }),
  ).toMatchObject({
    headline: 'Add 4 tbsp per fill',
    outcome: { nutrients: null },
    warnings: [{ tone: 'water' }, { flag: 'Nutrients aren’t checked' }],
  });
});

test('a bag’s share is said as plainly as its pounds, and never rounds a pesticide up', () => {
  const bag = {
    ...blankSingle('granular'),
    n: '32',
    bag: entry('12.5', 'lb'),
    covers: entry('5000', 'sqft'),
  };
  expect(answer(bag, entry('3500', 'sqft'))).toMatchObject({
    headline: 'Spread 8.75 lb,',
    byEye: 'about ⅔ of the bag',
  });
  expect(answer({ ...bag, category: 'herbicide' }, entry('9400', 'sqft')).byEye).toBe(
    'about 1¾ bags',
  );
});

test('a small amount is given in cups for a built-in, and for no typed product of its grade', () => {
  const urea = {
    ...singleOf(productFromGeneric(genericWithId('urea'), 'granular')),
    rate: entry('2', 'lb_1k'),
  };
  expect(
    [urea, { ...urea, genericId: null }].map(draft => answer(draft, entry('500', 'sqft')).byEye),
  ).toEqual(['about 2.6 cups', undefined]);
});

test('too much that is already spread says what to do now', () => {
  const draft = { ...blankSingle('granular'), n: '30', start: 'amount', amount: entry('10', 'lb') };
  const text = answer(draft, entry('1000', 'sqft'))
    .warnings.map(warning => warning.text)
    .join(' ');
  expect(text).toMatch(/^3 lb N per 1,000 sq ft is over.*water/is);
  expect(text).not.toContain('split the feed');
});

test('the working has the user’s own numbers and units', () => {
  const draft = {
    ...blankSingle('granular'),
    n: '24',
    p: '0',
    k: '6',
    targets: { n: entry('43.56', 'lb_acre') },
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
        const sprayer = { ...FIRST_SPRAYER, carrier: entry(20, 'gal_1k') };
        const inMetric = {
          ...blankSingle('liquid'),
          n,
          targets: { n: entry(gramsN, 'g_m2') },
          density: { from: 'typed', typed: entry(kgPerL, 'kg_L') },
        };
        const inImperial = {
          ...inMetric,
          targets: { n: entry(gramsN * 0.2048163, 'lb_1k') },
          density: { from: 'typed', typed: entry(kgPerL * 8.345404, 'lb_gal') },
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
    fc.oneof({ weight: 16, arbitrary: plausible(min, max) }, { weight: 1, arbitrary: odd });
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
        start: fc.constantFrom(null, 'n', 'p', 'k', 'lime', 'rate', 'covers', 'amount', 'spot'),
        category: fc.constantFrom('fertilizer', 'herbicide'),
        n: typed(0, 40),
        p: typed(0, 30),
        k: typed(0, 30),
        slowN: typed(0, 20),
        density: quantity(6, 16, ['lb_gal']).map(figure => ({ from: 'typed', typed: figure })),
        cce: fc.oneof(fc.constant(''), typed(50, 110)),
        targets: fc.record(keyed(TARGETS, () => quantity(0, 2, ['lb_1k', 'g_m2']))),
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
    hoseCarrier: quantity(0, 5, ['gal_1k']),
    spotTank: quantity(0, 5, ['gal']),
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
