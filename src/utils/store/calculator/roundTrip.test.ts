import fc from 'fast-check';
import { signedInStore } from '../../../../test/account';
import { entry } from '../../../../test/questions';
import { product, zone } from '../../../../test/records';
import { keyed } from '../../../types/keyed';
import { MINOR_NUTRIENTS, NPK } from '../../../types/nutrients';
import { categorySchema } from '../../../types/records/product';
import { logChanges } from '../../drafts/log/logChanges';
import { valuesOfDraft } from '../../drafts/log/logValues';
import { readLog } from '../../drafts/log/readLog';
import { blankSingle, singleOf } from '../../drafts/single/editSingle';
import { singleFromLink, singleToLink } from '../../drafts/single/singleLink';
import { singleToLog } from '../../drafts/toLog';
import { storedAmount } from '../../lawn/log/amounts';
import { productFromLibrary } from '../../product/convert';
import { rateUnits, usualAmountUnit } from '../../product/fieldUnits';
import { paramsOf, queryOf } from '../../product/linkValues';
import { draftLogged } from '../log/logDraft';
import { selectLogContext } from '../log/selectors';
import { selectRecord, selectRecords } from '../records/selectors';
import { writeRecords } from '../records/write';
import { selectCalculation } from './calculation';
import { persistedMode, persistedSingles } from './drafts';
import { selectMix } from './mix';
import { openApplications, openLink, startOver } from './open';

const TODAY = '2026-06-01';
/** A link keeps twelve figures, which must not tip a round number the other way. */
const NO_TIES = 1 + 1e-9;
const text = (min, max) =>
  fc.integer({ min: min * 4, max: max * 4 }).map(quarters => String(quarters / 4));
const orBlank = typed => fc.option(typed, { nil: '', freq: 2 });
const quantity = (typed, units) =>
  fc.tuple(typed, fc.constantFrom(...units)).map(pair => entry(...pair));

const anyDraft = fc
  .constantFrom(['granular'], ['liquid'], ['liquid', true], ['readyToSpray'])
  .chain(way => {
    const blank = blankSingle(...way);
    const units = rateUnits(blank).filter(unit => /^(lb_1k|oz|floz|g_|t|mL_L|mL_100)/.test(unit));
    return fc
      .record({
        category: fc.constantFrom(...categorySchema.options),
        ...keyed(NPK, () => text(0, 20)),
        ...keyed(MINOR_NUTRIENTS, () => orBlank(text(1, 10))),
        density: quantity(text(9, 12), ['lb_gal']).map(typed => ({ ...blank.density, typed })),
        bag: quantity(text(1, 40), [usualAmountUnit(blank)]),
        covers: quantity(text(500, 5000), ['sqft', 'm2']),
        rate: quantity(orBlank(text(1, 6)), units),
        price: orBlank(text(5, 80)),
      })
      .map(typed => ({ ...blank, ...typed }));
  });

/** As "Log this" and Save do. Returns what was logged. */
async function logShown(store) {
  const { draft, outcome, area } = selectCalculation(store.getState());
  const context = selectLogContext(store.getState(), TODAY);
  const values = valuesOfDraft(singleToLog(draft, outcome, area.zones), context);
  const { changes, identified } = logChanges(
    readLog(values, context),
    context,
    `${TODAY}T12:00:00Z`,
  );
  await store.dispatch(writeRecords(changes));
  store.dispatch(draftLogged(identified));
  return changes.filter(({ type }) => type === 'application').map(({ data }) => data);
}

function show(store, draft) {
  store.dispatch(startOver(draft.form));
  store.dispatch(persistedSingles[draft.form].update(() => draft));
  store.dispatch(persistedMode.update(() => draft.form));
}

test('any product gives the same dose as typed, logged, picked, reopened and shared', async () => {
  const { store } = await signedInStore({
    pro: true,
    records: [zone('front', { areaSqFt: 3200 })],
  });
  const dose = () => {
    const { amount, nutrients, buying } = selectCalculation(store.getState()).outcome;
    return JSON.stringify({ amount, nutrients, buying }, (_, value) =>
      typeof value === 'number' ? (value * NO_TIES).toPrecision(7) : value,
    );
  };
  let count = 0;
  await fc.assert(
    fc.asyncProperty(anyDraft, async typed => {
      show(store, { ...typed, name: `Brand ${(count += 1)}` });
      const { outcome, sprayer } = selectCalculation(store.getState());
      expect(outcome.kind).toBe('answer');
      const first = dose();
      const link = paramsOf(queryOf(singleToLink(typed, 3200, sprayer)));

      const logs = await logShown(store);
      expect([dose(), storedAmount(logs[0])]).toEqual([first, expect.closeTo(outcome.amount, 9)]);
      show(
        store,
        singleOf(productFromLibrary(selectRecord(store.getState(), 'product', logs[0].productId))),
      );
      expect(dose()).toBe(first);
      store.dispatch(openApplications(logs));
      expect(dose()).toBe(first);
      store.dispatch(openLink(own => singleFromLink(link, own)));
      expect(dose()).toBe(first);
    }),
  );
});

describe('with a weed killer saved at 1.5 fl oz', () => {
  const WEED_KILLER = product('weeds', {
    category: 'herbicide',
    form: 'liquid',
    n: 0,
    k: 0,
    bagSize: null,
    defaultRatePer1k: 1.5,
    rateUnit: 'fl oz',
  });
  const overdose = {
    productId: 'weeds',
    zoneId: 'front',
    areaSqFt: 5000,
    amount: 75,
    amountUnit: 'fl oz',
  };
  const above = {
    kind: 'aboveLabelRate',
    per1k: expect.closeTo(15 / 128, 9),
    labelPer1k: 1.5 / 128,
  };
  const open = () =>
    signedInStore({ pro: true, records: [zone('front'), WEED_KILLER, product('food')] });

  test('a logged overdose reopens as an amount above the label, not as the label’s rate', async () => {
    const { store } = await open();
    store.dispatch(openApplications([overdose]));
    const { draft, outcome } = selectCalculation(store.getState());
    expect([draft.rate.typed, outcome.warnings]).toEqual([1.5, [above]]);
  });

  test('so does one in a mix', async () => {
    const { store } = await open();
    store.dispatch(
      openApplications([
        overdose,
        { ...overdose, productId: 'food', amount: 10, amountUnit: 'lb' },
      ]),
    );
    const { draft, totals } = selectMix(store.getState());
    expect([draft.rows[0].logged, totals.warnings]).toMatchObject([true, [{ warning: above }]]);
  });

  test('logging a typed product twice makes one product', async () => {
    const { store } = await open();
    show(store, { ...blankSingle('granular'), n: '10', p: '10', k: '10' });
    const [[first], [second]] = [await logShown(store), await logShown(store)];
    expect([second.productId, selectRecords(store.getState(), 'product').length]).toEqual([
      first.productId,
      3,
    ]);
  });
});
