import { AxiosError } from 'axios';
import { PROFILE, signedInStore } from '../../../../test/account';
import savedList from '../../../../test/fixtures/v2/signedOut.json';
import { system } from '../../../../test/mocks/system';
import { zone } from '../../../../test/records';
import { readSecret, writeSecret } from '../../device/keychain';
import { storage } from '../../device/storage';
import { enter, signOut, start } from './account';
import { findStoredAccounts } from './signedOut';

const settle = () => new Promise(setImmediate);
const storedAccounts = store => store.dispatch(findStoredAccounts()).unwrap();

/** Brings the route back, and returns the tokens that it goes on to revoke. */
function acceptSignOuts(backend) {
  const revoked = [];
  backend.replies['/auth/signout'] = ({ headers }) => void revoked.push(headers.Authorization);
  return revoked;
}

async function signedOutOffline(how?) {
  const { store, backend } = await signedInStore({ records: [zone('front')] });
  backend.replies['/auth/signout'] = 503;
  await store.dispatch(signOut(how));
  await settle();
  return { store, backend };
}

beforeEach(() => settle().then(() => writeSecret(null, 'signedOut')));

test('a token signed out offline is revoked on reconnecting, even under another account', async () => {
  const { store, backend } = await signedOutOffline();
  const profile = { ...PROFILE, id: 'user-2' };
  await store.dispatch(
    enter({ token: 'other', userId: 'user-2', email: 'b@example.com', profile }),
  );
  await settle();
  const revoked = acceptSignOuts(backend);
  ['none', 'wifi'].forEach(type => system.setNetwork(type));
  await settle();
  expect(new Set(revoked)).toEqual(new Set(['Bearer token-user-1']));
  expect(store.getState().session.now).toMatchObject({ status: 'signedIn', userId: 'user-2' });
});

test('a saved list of signed-out tokens is revoked at the next start', async () => {
  const { store, backend } = await signedOutOffline();
  await writeSecret(JSON.stringify(savedList), 'signedOut');
  const revoked = acceptSignOuts(backend);
  await store.dispatch(start());
  await settle();
  expect(revoked).toEqual(['Bearer token-user-1']);
});

test('removing the records at sign-out leaves nothing, once the server has been told', async () => {
  const { store, backend } = await signedOutOffline({ removeRecords: true });
  expect(await storage.getAllKeys()).toEqual([]);
  const revoked = acceptSignOuts(backend);
  await store.dispatch(start());
  await settle();
  expect(revoked).toHaveLength(1);
  expect([await readSecret(), await readSecret('signedOut')]).toEqual([null, null]);
});

test('a signed-out device keeps its records until our own server says the account is gone', async () => {
  const { store, backend } = await signedOutOffline();
  const storedAfter = async reply => {
    backend.replies['/auth/signout'] = reply;
    await store.dispatch(start());
    await settle();
    return storedAccounts(store);
  };
  const proxyPage = config => {
    throw new AxiosError('Gone', 'ERR', config, null, { status: 410, data: '<h1>Gone</h1>' });
  };
  const kept = [{ userId: 'user-1', email: 'owner@example.com' }];
  expect(await storedAfter(401)).toEqual(kept);
  expect(await storedAfter(proxyPage)).toEqual(kept);
  expect(await storedAfter(410)).toEqual([]);
  expect([await storage.getAllKeys(), await readSecret('signedOut')]).toEqual([[], null]);
});

test('records that version 1.0 left at a sign-out are listed, without an address', async () => {
  const { store } = await signedOutOffline();
  await writeSecret(null, 'signedOut');
  expect(await storedAccounts(store)).toEqual([{ userId: 'user-1' }]);
});
