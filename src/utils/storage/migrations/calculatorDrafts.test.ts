import { fakeBackend } from '../../../../test/fakeBackend';
import device from '../../../../test/fixtures/v1/calculations.json';
import deviceV2 from '../../../../test/fixtures/v2/calculations.json';
import { answerTo, entry } from '../../../../test/questions';
import { singleDraftSchema } from '../../../types/calculatorDraft';
import { storage } from '../../device/storage';
import { isCalibrated } from '../../drafts/sprayer';
import { fingerprintOf } from '../../lawn/mix/sheet';
import { materialOf } from '../../product/readProduct';
import { selectCalculation } from '../../store/calculator/calculation';
import { persistedMode, persistedSprayer } from '../../store/calculator/drafts';
import { selectMix } from '../../store/calculator/mix';
import { closeOpened } from '../../store/calculator/open';
import { persistedShapes } from '../../store/calculator/shapes';
import { persistedSheetProgress } from '../../store/calculator/sheetProgress';
import { selectSprayer } from '../../store/calculator/sprayer';
import { persistedLogDraft } from '../../store/log/logDraft';
import { selectUnreadable } from '../../store/persisted';
import { selectProfile } from '../../store/records/profile';
import { selectRecord } from '../../store/records/selectors';
import { selectUnsentCount } from '../../store/records/sync';
import { enter, signOut } from '../../store/session/account';
import { createStore } from '../../store/store';
import { migrateSingle, migrateSprayer } from './calculatorDrafts';

const accountOf = fixture => Object.keys(fixture)[0].split('/')[0];
const saved = name => JSON.parse(device[`${accountOf(device)}/kept/calculator.${name}`]);

const store = createStore();
afterEach(() => store.dispatch(signOut()));

async function openOffline(fixture) {
  await storage.setMany(fixture);
  fakeBackend().replies['/sync'] = 503;
  await store.dispatch(
    enter({ token: 't', userId: accountOf(fixture), email: 'a@example.com', profile: null }),
  );
}

function answerIn(mode) {
  store.dispatch(persistedMode.update(() => mode));
  return selectCalculation(store.getState()).outcome;
}

test('every calculation that version 1 saved opens with the answer that it had', async () => {
  await openOffline(device);
  expect(selectUnreadable(store.getState())).toBeUndefined();
  expect(persistedMode.select(store.getState())).toBe('combined');
  expect(answerIn('granular')).toMatchObject({
    amount: expect.closeTo(20.8333, 4),
    release: { slowLbPer1k: 0.5 },
    buying: { cost: { purchase: 32 } },
  });
  expect(answerIn('liquid')).toMatchObject({
    amount: 1.25,
    spray: { sprayGal: 7.5, fills: [{ gal: 4 }, { gal: 3.5 }] },
  });
  expect(answerIn('readyToSpray').amount).toBe(0.5);

  const { totals, draft } = selectMix(store.getState());
  expect(totals.amounts.portions.map(({ name, amount }) => [name, amount])).toEqual([
    ['24-0-6', 10],
    ['Sulfate of potash 0-0-50', 7.5],
    ['Urea 46-0-0', 2],
    ['Ferrous sulfate', 0.625],
    ['Hose feed', 30 / 128],
    ['Three-way', 7.5 / 128],
  ]);
  expect([draft.rows[4].locked, draft.rows[5].productId, totals.clashes.length]).toEqual([
    true,
    'threeWay',
    1,
  ]);
  expect(isCalibrated(selectSprayer(store.getState(), 'liquid'))).toBe(true);
  expect(selectProfile(store.getState()).sprayerGalPer1k).toBe(1.5);
  expect(persistedShapes.select(store.getState())).toMatchObject([
    { a: { typed: '100' }, b: { typed: '50' } },
  ]);
  expect(persistedLogDraft.select(store.getState()).rows).toMatchObject([
    { amount: expect.closeTo(20.8333, 4) },
  ]);
  expect([
    selectRecord(store.getState(), 'zone', 'front').name,
    selectUnsentCount(store.getState()),
  ]).toEqual(['Front yard', 1]);
});

test('so does all that version 2 saves, with an open link and a sheet half done', async () => {
  await openOffline(deviceV2);
  expect(selectUnreadable(store.getState())).toBeUndefined();
  expect(answerIn('readyToSpray').amount).toBe(0.5);
  store.dispatch(closeOpened('readyToSpray'));
  expect(answerIn('granular')).toMatchObject({
    amount: expect.closeTo(20.8333, 4),
    nutrients: { fe: expect.closeTo(0.0833, 4), s: expect.closeTo(0.2083, 4) },
  });
  expect(answerIn('liquid')).toMatchObject({ amount: 1.25, spray: { sprayGal: 7.5 } });
  expect(persistedSprayer.select(store.getState()).hoseCarrier.typed).toBe('5');

  const { amounts } = selectMix(store.getState()).totals;
  expect(amounts.portions.map(({ amount }) => amount)).toEqual([200, 2.5]);
  expect(persistedSheetProgress.select(store.getState())).toMatchObject({
    measures: fingerprintOf(amounts),
    fill: 2,
    done: [{ text: 'Spread 200 lb of Lime' }],
  });
});

test('a hose-end’s water doesn’t stay behind as the tank sprayer’s', () =>
  expect(
    migrateSprayer({ ...saved('sprayer'), hoseEnd: true, carrier: entry('5', 'gal_1k') }),
  ).toMatchObject({
    hoseCarrier: { typed: '5' },
    carrier: { typed: 1.5 },
  }));

test.each([
  ['', 2.5],
  ['32', 0.25],
])('a density from net contents stays, with a bottle size of %j fl oz', (bottle, gal) => {
  const old = {
    ...saved('liquid'),
    densityFrom: 'netContents',
    netWeight: entry('27.5', 'lb'),
    netVolume: entry('2.5', 'gal'),
    bag: entry(bottle, 'floz'),
  };
  expect(materialOf(singleDraftSchema.parse(migrateSingle(old)))).toMatchObject({
    densityLbPerGal: 11,
    bag: gal,
  });
});

test('a potash target stays a potash target', () => {
  const draft = singleDraftSchema.parse(
    migrateSingle({ ...saved('granular'), start: 'k', target: entry('0.3', 'lb_1k') }),
  );
  expect(answerTo(draft, 1000).amount).toBe(5);
});
