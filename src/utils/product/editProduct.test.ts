import { answerTo, entry } from '../../../test/questions';
import { singleDraftSchema } from '../../types/calculatorDraft';
import { blankSingle, withProductEdit, withTarget } from '../drafts/single/editSingle';
import { genericWithId } from '../lawn/calculator/generics';
import { entryOf } from '../units/entries';
import { toStored } from '../units/units';
import { filledFigures, withCarriedConfirmed, withoutCarried } from './carryOver';
import { productFromGeneric } from './convert';
import { withControl, withFigure, withForm, withGrade, withPicked } from './editProduct';

const PRE_EMERGENT = { category: 'preEmergent', pesticide: false };
const generic = (id, form = 'granular') => productFromGeneric(genericWithId(id), form);
const typing = (figure, value) => draft => withFigure(draft, figure, value);
const grade = (n, p, k) => draft => withGrade(draft, { n, p, k });
const marking =
  (control, system = 'imperial') =>
  draft =>
    withControl(draft, control, system);
const picking = picked => draft => withPicked(draft, picked, 'imperial');
const restart = draft => singleDraftSchema.parse(JSON.parse(JSON.stringify(draft)));
const after = (first, ...edits) =>
  edits.reduce(withProductEdit, typeof first === 'string' ? blankSingle(first) : first);

describe('the next product', () => {
  const oldBag = after(
    'granular',
    grade('6', '4', '0'),
    typing('bag', entry('32', 'lb')),
    typing('covers', entry('2500', 'sqft')),
  );
  const next = after(oldBag, restart, grade('0', '0', '7'), marking(PRE_EMERGENT));

  test('as a pesticide, gets no dose from the last one’s bag', () => {
    expect(answerTo(oldBag, 5000).amount).toBe(64);
    expect([next.carried, answerTo(next, 5000).blocker.kind]).toEqual([
      ['bag', 'covers'],
      'unconfirmed',
    ]);
  });
  test('takes its own rate, and no share of the old bag', () =>
    expect(answerTo(after(next, typing('rate', entry('3', 'lb_1k'))), 5000)).toMatchObject({
      amount: 15,
      buying: null,
      warnings: [],
    }));
  test('may clear the old figures, or confirm them', () => {
    expect(answerTo(after(next, withoutCarried), 5000).blocker).toEqual({
      kind: 'missing',
      field: 'rate',
    });
    expect(answerTo(after(next, withCarriedConfirmed), 5000).amount).toBe(64);
  });
  test('is noticed without a restart, and when only its kind differs', () => {
    const grubKiller = after(
      next,
      withCarriedConfirmed,
      marking({ ...PRE_EMERGENT, category: 'insecticide' }),
    );
    expect([after(oldBag, grade('0', '0', '7')).carried, grubKiller.carried]).toEqual([
      ['bag', 'covers'],
      ['bag', 'covers'],
    ]);
  });
  test('isn’t suspected while a first one is being typed, in any order', () =>
    expect(
      after(
        'granular',
        typing('bag', entry('32', 'lb')),
        grade('2', '', ''),
        grade('28', '', ''),
        grade('28', '0', '3'),
        marking(PRE_EMERGENT),
      ).carried,
    ).toEqual([]));
});

describe('what is typed wins', () => {
  const bottle = [typing('bag', entry('32', 'floz')), typing('covers', entry('16000', 'sqft'))];
  test('over a bottle’s coverage, and the two are said to disagree', () => {
    const draft = after(
      'liquid',
      marking(PRE_EMERGENT),
      typing('rate', entry('0.75', 'floz_1k')),
      ...bottle,
    );
    expect(answerTo(draft, 3200)).toMatchObject({
      amount: expect.closeTo(2.4 / 128, 9),
      warnings: [{ kind: 'ratesDisagree' }],
    });
  });
  test('for a target too, until it is emptied', () => {
    const typed = withTarget(after('granular', grade('25', '0', '0')), 'n', entry('1', 'lb_1k'));
    const draft = after(
      typed,
      typing('bag', entry('10', 'lb')),
      typing('covers', entry('5000', 'sqft')),
    );
    expect(
      [draft, withTarget(draft, 'n', entry('', 'lb_1k'))].map(one => answerTo(one, 1000).amount),
    ).toEqual([4, 2]);
  });
  test('over a built-in that is picked afterward', () =>
    expect(
      answerTo(
        after('granular', typing('rate', entry('2', 'lb_1k')), picking(generic('mop'))),
        1000,
      ).amount,
    ).toBe(2));
  test('but a liquid’s rate is never read as a powder’s', () =>
    expect(
      after('liquid', typing('rate', entry('2', 'floz_1k')), picking(generic('fas', 'liquid')))
        .rate,
    ).toMatchObject({ typed: '2', unit: null }));
});

describe('marking weed control', () => {
  test('takes away the default unit, typed in or not', () => {
    expect(after('granular', marking(PRE_EMERGENT)).rate.unit).toBeNull();
    const draft = after('granular', typing('rate', entry('3', 'lb_1k')), marking(PRE_EMERGENT));
    expect(answerTo(draft, 1000).blocker).toEqual({ kind: 'missing', field: 'rateUnit' });
  });
  test('keeps the figure that a metric user sees', () => {
    const linked = { ...blankSingle('granular'), rate: entryOf(toStored(20, 'g_m2'), 'lb_1k') };
    expect(after(linked, marking(PRE_EMERGENT, 'metric')).rate.typed).toBeCloseTo(20, 9);
  });
});

test('ferrous sulfate with another N still holds iron', () =>
  expect(after('liquid', picking(generic('fas', 'liquid')), grade('1', 0, 0))).toMatchObject({
    genericId: null,
    fe: 20,
    ingredients: ['iron', 'sulfate'],
    carried: expect.arrayContaining(['fe', 'ingredients']),
  }));

test('a fertilizer typed over lime isn’t dosed as lime', () => {
  const lime = withTarget(
    after('granular', picking(generic('lime'))),
    'lime',
    entry('40', 'lb_1k'),
  );
  expect(
    [lime, after(lime, grade('35', '0', '0'))].map(draft => answerTo(draft, 1000).amount),
  ).toEqual([40, 2]);
});

test('a bottle’s figures don’t become a bag’s', () => {
  const bottle = after(
    'liquid',
    typing('bag', entry('32', 'floz')),
    typing('price', '25'),
    typing('covers', entry('5000', 'sqft')),
  );
  expect(
    filledFigures(after(bottle, draft => withForm(draft, { form: 'liquid', dry: true }))),
  ).toEqual([]);
});

test('a jug’s one size gives both its density and what to buy', () => {
  const density = { from: 'netWeight', typed: entry('', 'lb_gal'), netWeight: entry('25', 'lb') };
  const jug = after(
    'liquid',
    grade('20', '0', '0'),
    typing('bag', entry('2.5', 'gal')),
    typing('density', density),
  );
  expect(answerTo(jug, 10_000)).toMatchObject({ amount: 1.25, buying: { bagsToBuy: 1 } });
});
