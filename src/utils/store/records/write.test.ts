import { PROFILE, proUntil, signedInStore } from '../../../../test/account';
import { log, product, season, zone } from '../../../../test/records';
import { replaceRecords, undoRestore } from '../backup/restore';
import { selectProducts } from './productsAndZones';
import { selectRecords } from './selectors';
import { selectRefusal, sync } from './sync';
import { writeRecords } from './write';

const idsOf = (store, type) => selectRecords(store.getState(), type).map(({ id }) => id);
const pushedIds = backend =>
  backend.calls
    .filter(call => call.url === '/records')
    .map(call => JSON.parse(call.data).writes.map(({ id }) => id));

test('a refused write stays on its record and isn’t sent again with the next', async () => {
  const { store, backend } = await signedInStore();
  backend.replies['/records'] = () => ({
    results: [{ error: 'invalid', message: 'name: No.' }],
    head: 'h',
  });
  await store.dispatch(writeRecords([zone('refused')]));
  await store.dispatch(sync());
  delete backend.replies['/records'];
  await store.dispatch(writeRecords([zone('next')]));
  await store.dispatch(sync());
  expect([selectRefusal(store.getState()), pushedIds(backend)]).toEqual([
    'name: No.',
    [['refused'], ['next']],
  ]);
});

test('after a lapse the store refuses Pro writes and restores, and loses nothing', async () => {
  const { store } = await signedInStore({
    records: [proUntil('2020-01-01T00:00:00Z'), product('food'), log('first')],
  });
  for (const job of [
    writeRecords([log('second')]),
    writeRecords([{ ...product('food'), deleted: true }]),
    replaceRecords([]),
  ]) {
    await expect(store.dispatch(job)).rejects.toThrow('needs Pro');
  }
  await store.dispatch(writeRecords([zone('free')]));
  expect(['product', 'application', 'zone'].map(type => idsOf(store, type))).toEqual([
    ['food'],
    ['first'],
    ['free'],
  ]);
});

test('a closed season’s logs are frozen', async () => {
  const { store } = await signedInStore({ pro: true, records: [season(2026), log('first')] });
  for (const change of [
    log('first', { amount: 1 }),
    log('first', { seasonId: 'season-2027' }),
    { ...log('first'), deleted: true },
  ]) {
    await expect(store.dispatch(writeRecords([change]))).rejects.toThrow('2026 season is closed');
  }
});

test('a deleted product that another device’s log uses shows as archived', async () => {
  const { store } = await signedInStore({
    records: [
      { ...product('food'), deleted: true },
      { ...product('unused'), deleted: true },
      log('first'),
    ],
  });
  expect(selectProducts(store.getState())).toMatchObject([{ id: 'food', archived: true }]);
});

test('a restore keeps this account’s id and Pro, and can be undone', async () => {
  const { store } = await signedInStore({ pro: true, records: [zone('mine')] });
  await store.dispatch(
    replaceRecords([
      zone('theirs'),
      { type: 'profile', data: { ...PROFILE, id: 'owner', units: 'metric' } },
      proUntil('2020-01-01T00:00:00Z'),
    ]),
  );
  expect([idsOf(store, 'zone'), selectRecords(store.getState(), 'profile')]).toMatchObject([
    ['theirs'],
    [{ id: 'user-1', units: 'metric' }],
  ]);
  await store.dispatch(undoRestore());
  expect([idsOf(store, 'zone'), selectRecords(store.getState(), 'profile')]).toMatchObject([
    ['mine'],
    [{ units: 'imperial' }],
  ]);
});
