import { PROFILE, signedInStore } from '../../../../test/account';
import { zone } from '../../../../test/records';
import { storage } from '../../device/storage';
import { selectRecords } from '../records/selectors';
import { selectUnsentCount, syncNow } from '../records/sync';
import { writeRecords } from '../records/write';
import { enter, start } from './account';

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
