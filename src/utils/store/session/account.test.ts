import notifee from '@notifee/react-native';
import { PROFILE, proUntil, signedInStore } from '../../../../test/account';
import { log, product, season, zone } from '../../../../test/records';
import { storage } from '../../device/storage';
import { enter, start } from './account';
import { selectProducts } from '../records/productsAndZones';
import { selectRecords } from '../records/selectors';
import { replaceRecords, undoRestore } from '../backup/restore';
import { selectRefusal, selectUnsentCount, syncNow } from './selectors';
import { writeRecords } from '../records/write';

const statusOf = store => store.getState().session.now.status;
const idsOf = (store, type) => selectRecords(store.getState(), type).map(({ id }) => id);
const until = (store, status) =>
  new Promise(resolve =>
    statusOf(store) === status
      ? resolve()
      : store.subscribe(() => statusOf(store) === status && resolve()),
  );
const signIn = (store, id, token) =>
  store
    .dispatch(enter({ token, userId: id, email: 'a@example.com', profile: { ...PROFILE, id } }))
    .then(() => store.dispatch(syncNow()));
const pushes = backend =>
  backend.calls
    .filter(call => call.url === '/records')
    .map(call => [call.headers.Authorization, JSON.parse(call.data).writes.map(({ id }) => id)]);

test('an expired token keeps unsent work, and signing in as someone else doesn’t leak it', async () => {
  const { store, backend } = await signedInStore();
  backend.replies['/sync'] = 401;
  await store.dispatch(writeRecords([zone('private')]));
  await until(store, 'signedOut');
  delete backend.replies['/sync'];

  await signIn(store, 'user-2', 'other');
  expect([idsOf(store, 'zone'), pushes(backend)]).toEqual([[], []]);
  expect(notifee.cancelAllNotifications).toHaveBeenCalled();

  await signIn(store, 'user-1', 'renewed');
  expect([idsOf(store, 'zone'), pushes(backend)]).toEqual([
    ['private'],
    [['Bearer renewed', ['private']]],
  ]);
});

test('a saved sign-in opens with no server, and the queue is still there', async () => {
  const { store, backend } = await signedInStore();
  backend.replies['/sync'] = 503;
  await store.dispatch(writeRecords([zone('offline')]));
  await store.dispatch(start());
  expect([statusOf(store), idsOf(store, 'zone'), selectUnsentCount(store.getState())]).toEqual([
    'signedIn',
    ['offline'],
    1,
  ]);
});

test('a deleted account’s 410 wipes it from the device', async () => {
  const { store, backend } = await signedInStore({ records: [zone('front')] });
  backend.replies['/sync'] = 410;
  await store.dispatch(syncNow());
  await until(store, 'signedOut');
  expect(await storage.getAllKeys()).toEqual([]);
});

test('a refused write stays on its record and isn’t sent again with the next', async () => {
  const { store, backend } = await signedInStore();
  backend.replies['/records'] = () => ({
    results: [{ error: 'invalid', message: 'name: No.' }],
    head: 'h',
  });
  await store.dispatch(writeRecords([zone('refused')]));
  await new Promise(resolve =>
    store.subscribe(() => store.getState().session.sync.kind === 'synced' && resolve()),
  );
  delete backend.replies['/records'];
  await store.dispatch(writeRecords([zone('next')]));
  await new Promise(resolve =>
    store.subscribe(() => store.getState().session.sync.kind === 'synced' && resolve()),
  );
  expect([selectRefusal(store.getState()), pushes(backend).map(([, ids]) => ids)]).toEqual([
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
