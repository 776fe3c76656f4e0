// Random sequences of what users do, through the real store, against a model of what they have said.
// docs/formulas.md states the six laws.
import fc from 'fast-check';
import { signedInStore } from '../../../../test/account';
import { FORMATS } from '../../../../test/formats';
import { entry } from '../../../../test/questions';
import { product, zone } from '../../../../test/records';
import { foldedFigures } from '../../../components/product/figureWords';
import { keyed } from '../../../types/keyed';
import { TARGETS } from '../../../types/nutrients';
import { sum } from '../../base/numbers';
import { pickedArea, typedArea } from '../../drafts/area';
import { BLANK_MIX, withProductAdded, withRow } from '../../drafts/mix/editMix';
import { withProductEdit, withTarget } from '../../drafts/single/editSingle';
import { questionOf, startFieldsOf, startOf } from '../../drafts/single/readSingle';
import { singleFromLink } from '../../drafts/single/singleLink';
import { FIRST_SPRAYER, readSprayer, SPRAYER_FIELDS } from '../../drafts/sprayer';
import { singleToLog } from '../../drafts/toLog';
import { calculate } from '../../lawn/calculator/calculate';
import { withCarriedConfirmed, withoutCarried } from '../../product/carryOver';
import { productFromLibrary } from '../../product/convert';
import { withControl, withFigure, withGrade, withPicked } from '../../product/editProduct';
import { paramsOf } from '../../product/linkValues';
import { selectFormat, selectProfile } from '../records/profile';
import { writeRecords } from '../records/write';
import { start } from '../session/account';
import { selectCalculation } from './calculation';
import { persistedArea, persistedMix, persistedMode, persistedSprayer } from './drafts';
import { selectMix } from './mix';
import { closeOpened, openLink, startOver } from './open';
import { shownAreas, shownMix, shownSingles, shownSprayers } from './worksheets';

const FORMS = ['granular', 'liquid'];
const RATE_UNITS = { granular: ['lb_1k', 1], liquid: ['floz_1k', 1 / 128] };
const LABELS = FORMS.flatMap(form =>
  ['fertilizer', 'herbicide'].map(category => {
    const units =
      form === 'liquid' ? { bagUnit: 'gal', rateUnit: 'fl oz', densityLbPerGal: 10 } : {};
    return product(`${form}-${category}`, {
      name: `${form} ${category}`,
      form,
      category,
      bagSize: null,
      defaultRatePer1k: 2,
      ...units,
    }).data;
  }),
);
const JUNK = entry('77', 'gal');

const whole = (min, max) => fc.integer({ min, max });
const near = value => expect.closeTo(value, 8);
const look = store => selectCalculation(store.getState());
const editProduct = (model, store, edit) =>
  store.dispatch(shownSingles[model.form].update(draft => withProductEdit(draft, edit)));
const write = (store, type, data) => store.dispatch(writeRecords([{ type, data }]));

/** `old` holds the figures that were there at the last restart, and `stale` those of an earlier product. */
const blankModel = () => ({
  dose: null,
  picked: null,
  category: 'fertilizer',
  n: 0,
  figures: new Set(),
  old: new Set(),
  stale: new Set(),
});

function becomeAnother(mine) {
  mine.picked = null;
  mine.stale = new Set(mine.old);
}

function noteTyped(mine, figure) {
  mine.figures.add(figure);
  mine.old.delete(figure);
  mine.stale.delete(figure);
}

async function restart(model, store) {
  await store.dispatch(start());
  FORMS.forEach(form => (model[form].old = new Set(model[form].figures)));
}

const STEPS = {
  'switch mode': [
    fc.constantFrom(...FORMS),
    (form, model, store) => store.dispatch(persistedMode.update(() => (model.form = form))),
  ],
  'switch units': [
    fc.constantFrom('metric', 'imperial'),
    (units, _, store) => write(store, 'profile', { ...selectProfile(store.getState()), units }),
  ],
  restart: [fc.constant(), (_, model, store) => restart(model, store)],
  'type an area': [
    whole(500, 9000),
    (sqFt, model, store) =>
      store.dispatch(
        shownAreas[model.form].update(() => typedArea(entry(String((model.sqFt = sqFt)), 'sqft'))),
      ),
  ],
  'pick the zone': [
    fc.constant(5000),
    (sqFt, model, store) => {
      model.sqFt = sqFt;
      store.dispatch(shownAreas[model.form].update(() => pickedArea(['front'])));
    },
  ],
  'type a grade': [
    fc.constantFrom(0, 6, 24),
    (n, model, store, mine) => {
      editProduct(model, store, draft => withGrade(draft, { n: String(n) }));
      if (n !== mine.n) {
        becomeAnother(mine);
      }
      mine.n = n;
      mine.dose = mine.dose?.target && n === 0 ? null : mine.dose;
    },
  ],
  'choose a kind': [
    fc.constantFrom('fertilizer', 'herbicide', 'preEmergent'),
    (category, model, store, mine) => {
      const { system } = selectFormat(store.getState());
      editProduct(model, store, draft =>
        withControl(draft, { category, pesticide: false }, system),
      );
      if (category !== mine.category) {
        becomeAnother(mine);
        mine.dose = mine.category === 'fertilizer' ? null : mine.dose;
      }
      mine.category = category;
    },
  ],
  'type the package': [
    fc.tuple(whole(5, 40), whole(2500, 15_000)),
    ([size, sqFt], model, store, mine) => {
      const figures = {
        bag: entry(String(size), model.form === 'liquid' ? 'floz' : 'lb'),
        covers: entry(String(sqFt), 'sqft'),
        price: '25',
        ...(model.form === 'liquid' && {
          density: { from: 'typed', typed: entry('10', 'lb_gal'), netWeight: entry('', 'lb') },
        }),
      };
      for (const [figure, value] of Object.entries(figures)) {
        editProduct(model, store, draft => withFigure(draft, figure, value));
        noteTyped(mine, figure);
      }
    },
  ],
  'type in the dose’s field': [
    whole(1, 6),
    (figure, model, store, mine) => {
      const [unit, size] = RATE_UNITS[model.form];
      if (startFieldsOf(look(store).draft)[0] === 'n') {
        store.dispatch(
          shownSingles[model.form].update(draft =>
            withTarget(draft, 'n', entry(`0.${figure}`, 'lb_1k')),
          ),
        );
        mine.dose = { target: figure / 10 };
      } else {
        editProduct(model, store, draft => withFigure(draft, 'rate', entry(String(figure), unit)));
        mine.dose = { rate: figure * size };
        noteTyped(mine, 'rate');
      }
    },
  ],
  'choose a start': [
    fc.constantFrom('rate', 'covers'),
    (picked, model, store, mine) => {
      store.dispatch(shownSingles[model.form].update(draft => ({ ...draft, start: picked })));
      mine.dose = null;
    },
  ],
  'pick from the library': [
    fc.constantFrom('fertilizer', 'herbicide'),
    (category, model, store) => {
      const label = model.library[`${model.form}-${category}`];
      editProduct(model, store, draft => withPicked(draft, productFromLibrary(label), 'imperial'));
      const dose =
        category === 'fertilizer' && model[model.form].dose?.target ? model[model.form].dose : null;
      const figures = new Set(look(store).draft.overridden.includes('rate') ? [] : ['rate']);
      model[model.form] = {
        ...blankModel(),
        dose,
        picked: label.id,
        category,
        n: label.n,
        figures,
        old: new Set(figures),
      };
    },
  ],
  'correct the library': [
    fc.tuple(fc.constantFrom(...LABELS), whole(1, 5)),
    ([{ id }, figure], model, store) =>
      write(
        store,
        'product',
        (model.library[id] = { ...model.library[id], defaultRatePer1k: figure, k: figure }),
      ),
  ],
  'say what was carried over is new, or the same': [
    fc.boolean(),
    (isNew, model, store, mine) => {
      const { carried } = look(store).draft;
      editProduct(model, store, isNew ? withoutCarried : withCarriedConfirmed);
      for (const figure of carried) {
        noteTyped(mine, figure);
        if (isNew) {
          mine.figures.delete(figure);
          mine.dose = figure === 'rate' && mine.dose?.rate ? null : mine.dose;
        }
      }
    },
  ],
  'start over': [
    fc.constant(),
    (_, model, store) => {
      store.dispatch(startOver(model.form));
      model[model.form] = blankModel();
    },
  ],
  'set up a sprayer': [
    fc.tuple(fc.constantFrom('tank', 'hoseEnd', 'spot'), whole(1, 5)),
    ([kind, figure], model, store) => {
      const { carrier, tank } = SPRAYER_FIELDS[kind];
      const typed = {
        ...(carrier && { [carrier]: entry(String(figure), 'gal_1k') }),
        ...(tank && { [tank]: entry(String(figure), 'gal') }),
      };
      store.dispatch(
        shownSprayers.liquid.update(old => ({ ...old, ...typed, hoseEnd: kind === 'hoseEnd' })),
      );
      model.sprayers[kind] = {
        carrierGalPer1k: kind === 'spot' ? null : figure,
        tankGal: kind === 'hoseEnd' ? null : figure,
      };
    },
  ],
  'open a link, work on it, and go back': [
    fc.tuple(whole(1, 9), fc.boolean()),
    async ([flOz, restarts], model, store) => {
      const before = look(store).outcome;
      const link = paramsOf(
        `mode=liquid&area=8000&pesticide=1&by=rate&value=${flOz}&carrier=0.5&tank=2`,
      );
      store.dispatch(openLink(own => singleFromLink(link, own)));
      if (restarts) {
        await restart(model, store);
      }
      expect(look(store).outcome).toMatchObject({
        amount: near((8 * flOz) / 128),
        spray: { hoseEnd: null, fills: [{ count: 2, gal: 2 }] },
      });
      store.dispatch(shownSprayers.liquid.update(old => ({ ...old, tank: JUNK })));
      store.dispatch(shownAreas.liquid.update(() => typedArea(entry('77', 'sqft'))));
      const back = store.dispatch(closeOpened('liquid'));
      store.dispatch(persistedMode.update(() => back));
      expect(look(store).outcome).toEqual(before);
    },
  ],
  'add the weed killer to the mix': [
    fc.option(whole(1, 3), { freq: 2 }),
    (flOz, model, store) => {
      const picked = productFromLibrary(model.library['liquid-herbicide']);
      store.dispatch(
        shownMix.update(mix =>
          withProductAdded(
            mix,
            flOz ? withFigure(picked, 'rate', entry(String(flOz), 'floz_1k')) : picked,
          ),
        ),
      );
      model.mixed = [...model.mixed, flOz].slice(0, 5);
    },
  ],
  'turn the solver on or off': [
    fc.boolean(),
    (solving, _, store) =>
      store.dispatch(
        shownMix.update(mix => ({
          ...mix,
          solving,
          goal: { ...mix.goal, n: entry('0.9', 'lb_1k') },
        })),
      ),
  ],
};

const LAWS = {
  seen(_, { draft, area, sprayer, outcome }) {
    const shown = startFieldsOf(draft);
    const unless = (field, value) => (shown.includes(field) ? value : { ...value, typed: '77' });
    const unseen = {
      ...draft,
      // Beside a bag's own rate, any rate that is typed comes into view.
      rate: startOf(draft) === 'covers' ? draft.rate : unless('rate', draft.rate),
      amount: unless('amount', draft.amount),
      targets: keyed(TARGETS, one => unless(one, draft.targets[one])),
    };
    const others = sprayer.hoseEnd ? { carrier: JUNK, tank: JUNK } : { hoseCarrier: JUNK };
    expect(
      calculate(
        questionOf({ ...unseen, start: startOf(draft) }, area.sqFt, {
          ...sprayer,
          ...others,
          spotTank: JUNK,
        }),
      ),
    ).toEqual(outcome);
    expect(foldedFigures(draft, FORMATS.imperial)).toContain(String(draft.price));
    return outcome.kind === 'answer';
  },
  typedWins(model, { area, outcome }, { totals }) {
    const { dose } = model[model.form];
    expect(area.sqFt).toBe(model.sqFt);
    expect(totals.dosed[0].per1k).toBe(2);
    if (dose && outcome.kind === 'answer') {
      expect(dose.rate ? outcome.per1k : outcome.nutrients.n).toEqual(
        near(dose.rate ?? dose.target),
      );
      return true;
    }
  },
  oneLabel(model, { draft, outcome }) {
    const { stale, category } = model[model.form];
    expect(draft.carried).toEqual(expect.arrayContaining([...stale]));
    if (category !== 'fertilizer' && stale.has(startOf(draft))) {
      expect(outcome.kind).toBe('blocked');
      return true;
    }
  },
  identity(model, { draft, outcome }) {
    const { picked } = model[model.form];
    expect(draft.productId).toBe(picked);
    if (picked && outcome.kind === 'answer') {
      expect(singleToLog(draft, outcome, []).rows).toMatchObject([
        { productId: picked, product: { k: model.library[picked].k } },
      ]);
      return true;
    }
  },
  labelCaps(model, { outcome }, { totals }) {
    const isAbove = ({ kind }) => kind === 'aboveLabelRate';
    const labelFlOz = model.library['liquid-herbicide'].defaultRatePer1k;
    expect(totals.warnings.some(({ warning }) => isAbove(warning))).toBe(
      sum(model.mixed.map(flOz => flOz ?? labelFlOz)) > labelFlOz,
    );
    const { picked, category } = model[model.form];
    if (picked && category === 'herbicide' && outcome.kind === 'answer') {
      const above =
        outcome.per1k > model.library[picked].defaultRatePer1k * RATE_UNITS[model.form][1] + 1e-9;
      expect(outcome.warnings.some(isAbove)).toBe(above);
      return above;
    }
  },
  mineStaysMine(model, { sprayer }) {
    expect(keyed(['tank', 'hoseEnd', 'spot'], kind => readSprayer(sprayer, kind))).toEqual(
      model.sprayers,
    );
    return true;
  },
};

/** Each run starts from the same account, with a mix whose first row is 2 lb of 20-0-0. */
async function reset(store) {
  await store.dispatch(writeRecords(LABELS.map(data => ({ type: 'product', data }))));
  FORMS.forEach(form => store.dispatch(startOver(form)));
  store.dispatch(persistedMode.update(() => 'granular'));
  store.dispatch(persistedArea.update(() => pickedArea(null)));
  store.dispatch(persistedSprayer.update(() => FIRST_SPRAYER));
  store.dispatch(
    persistedMix.update(() =>
      withRow(BLANK_MIX, '1', row =>
        withFigure(withGrade(row, { n: '20' }), 'rate', entry('2', 'lb_1k')),
      ),
    ),
  );
  const none = { carrierGalPer1k: null, tankGal: null };
  return {
    form: 'granular',
    sqFt: 5000,
    ...keyed(FORMS, blankModel),
    library: Object.fromEntries(LABELS.map(label => [label.id, label])),
    sprayers: { tank: { ...none, carrierGalPer1k: 1 }, hoseEnd: none, spot: none },
    mixed: [],
  };
}

test('the six laws hold after every step', async () => {
  const { store } = await signedInStore({ pro: true, records: [zone('front')] });
  const tried = keyed(Object.keys(LAWS), () => 0);
  const commands = Object.entries(STEPS).map(([name, [given, step]]) =>
    given.map(value => ({
      check: () => true,
      toString: () => `${name} ${JSON.stringify(value)?.slice(0, 40) ?? ''}`,
      async run(model) {
        await step(value, model, store, model[model.form]);
        for (const [law, check] of Object.entries(LAWS)) {
          tried[law] += check(model, look(store), selectMix(store.getState())) ? 1 : 0;
        }
      },
    })),
  );
  await fc.assert(
    fc.asyncProperty(fc.commands(commands, { maxCommands: 60, size: 'max' }), steps =>
      fc.asyncModelRun(async () => ({ model: await reset(store), real: store }), steps),
    ),
    { numRuns: 80 },
  );
  // Or a law could hold only because no run came near it.
  expect(Object.entries(tried).filter(([, times]) => times < 20)).toEqual([]);
});
