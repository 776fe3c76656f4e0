import { signedInStore } from '../../../../test/account';
import storedYear from '../../../../test/fixtures/v2/year.json';
import { log, product, zone } from '../../../../test/records';
import { storage } from '../../device/storage';
import { typedArea } from '../../drafts/area';
import { mixFromLink } from '../../drafts/mix/mixLink';
import { paramsOf } from '../../product/linkValues';
import { entryOf } from '../../units/entries';
import { selectCalculation } from '../calculator/calculation';
import { persistedMode } from '../calculator/drafts';
import { openFeed } from '../calculator/mix';
import { adoptOpened, openLink, startOver } from '../calculator/open';
import { shownAreas, shownMix } from '../calculator/worksheets';
import { selectUnreadable } from '../persisted';
import { writeRecords } from '../records/write';
import { start } from '../session/account';
import {
  markDone,
  markNotDone,
  openMyYear,
  removeSavedYear,
  saveShownYear,
  unmarkDone,
} from './myYear';
import { selectMyYear, selectShownYear } from './plan';

let store;
let today;

const myYear = () => selectMyYear(store.getState(), today);
const nitrogenByDate = () =>
  myYear().plan.feeds.map(({ date, nutrients }) => [date.slice(5), Number(nutrients.n.toFixed(6))]);
const open = query => store.dispatch(openLink(own => mixFromLink(paramsOf(query), own)));
const showMode = mode => store.dispatch(persistedMode.update(() => mode));
const setNitrogenGoal = lbPer1k =>
  store.dispatch(
    shownMix.update(mix => ({ ...mix, goal: { ...mix.goal, n: entryOf(lbPer1k, 'lb_1k') } })),
  );

/** Suffolk County closes on November 1. */
const USUAL_YEAR = [
  ['04-29', 1],
  ['09-01', 1],
  ['10-21', 1],
];
const FRIENDS_YEAR = 'area=900&rows=32-0-4&goal=2-0-&year=1&grass=cool';

beforeEach(async () => {
  today = '2027-01-09';
  jest.spyOn(Date, 'now').mockImplementation(() => Date.parse(`${today}T12:00`));
  const records = [zone('front', { grassType: 'Tall fescue' }), product('food')];
  ({ store } = await signedInStore({ records, pro: true }));
});
afterEach(() => Date.now.mockRestore());

describe('a year made from the library and the zone', () => {
  beforeEach(() => {
    store.dispatch(openMyYear());
    showMode('combined');
  });

  test('takes each edit, and outlives other mixes and a restart', async () => {
    expect(nitrogenByDate()).toEqual(USUAL_YEAR);
    setNitrogenGoal(1.6);
    store.dispatch(startOver('combined'));
    open('area=100&rows=46-0-0:1');
    await store.dispatch(start());
    expect(nitrogenByDate()).toEqual([
      ['04-29', 0.8],
      ['09-01', 0.8],
    ]);
    store.dispatch(openMyYear());
    setNitrogenGoal(1);
    expect(nitrogenByDate()).toEqual([['09-01', 1]]);
  });

  test('gives way to a friend’s year only when asked', () => {
    open(FRIENDS_YEAR);
    setNitrogenGoal(1);
    expect(selectShownYear(store.getState(), today).isMine).toBe(false);
    expect(nitrogenByDate()).toEqual(USUAL_YEAR);
    store.dispatch(saveShownYear());
    expect(nitrogenByDate()).toEqual([['09-01', 1]]);
  });

  test('keeps its area when a zone is added, or a patch is worked out in another mode', async () => {
    await store.dispatch(writeRecords([zone('back')]));
    expect(myYear().areaSqFt).toBe(5000);
    store.dispatch(openMyYear());
    showMode('granular');
    store.dispatch(shownAreas.granular.update(() => typedArea(entryOf(200, 'sqft'))));
    expect(myYear().areaSqFt).toBe(5000);
  });

  test('follows a correction in the library into the feed that it opens', async () => {
    store.dispatch(startOver('combined'));
    await store.dispatch(writeRecords([product('food', { n: 20 })]));
    const { source, plan } = myYear();
    const [{ row, per1k }] = plan.feeds[0].portions;
    store.dispatch(openFeed(source, [{ rowId: row.id, per1k }]));
    expect(selectCalculation(store.getState()).outcome).toMatchObject({ amount: 25, warnings: [] });
  });

  test('waits for word of a feed whose day has passed', () => {
    today = '2027-05-20';
    expect(nitrogenByDate()).toEqual(USUAL_YEAR);
    const { plan } = myYear();
    store.dispatch(markNotDone(plan.feeds[0], plan, today));
    expect(nitrogenByDate()).toEqual([['05-20', 1], ...USUAL_YEAR.slice(1)]);
  });

  test('counts a feed once, though it is marked twice and logged too', async () => {
    today = '2027-04-29';
    const { plan, zones } = myYear();
    store.dispatch(markDone(plan.feeds[0], today, zones));
    store.dispatch(markDone(plan.feeds[0], today, zones));
    expect(nitrogenByDate()).toEqual(USUAL_YEAR.slice(1));
    await store.dispatch(
      writeRecords([log('first', { date: today, seasonId: 'season-2027', nDelivered: 1 })]),
    );
    expect(nitrogenByDate()).toEqual(USUAL_YEAR.slice(1));
    store.dispatch(unmarkDone(myYear().plan.done[0]));
    expect(myYear().plan.done).toMatchObject([{ markedOn: [], nutrients: { n: 1 } }]);
  });

  test('stays removed', () => {
    store.dispatch(removeSavedYear());
    setNitrogenGoal(2);
    expect(myYear()).toBeNull();
  });
});

test('a first year from a link moves to the user’s own lawn when they make it theirs', () => {
  open(FRIENDS_YEAR);
  store.dispatch(adoptOpened('combined'));
  expect(myYear()).toMatchObject({ areaSqFt: 5000, isMine: true });
});

test('a year that version 2 stored opens with its finished feed and its soil test', async () => {
  today = '2027-05-04';
  await storage.setMany(storedYear);
  await store.dispatch(start());
  expect(selectUnreadable(store.getState())).toBeUndefined();
  const { plan, question } = myYear();
  expect(plan.goal).toEqual({ n: 3.5, p: 0.7, k: 1.3, lime: 60 });
  expect(plan.done.map(({ date }) => date)).toContain(today);
  expect(question.rules.map(({ kind }) => kind)).toEqual(['closed', 'closed']);
});
