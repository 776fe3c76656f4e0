/* global afterEach */
import { storage } from '../src/utils/device/storage';
import { syncNow } from '../src/utils/store/records/sync';
import { enter, signOut } from '../src/utils/store/session/account';
import { createStore } from '../src/utils/store/store';
import { fakeBackend } from './fakeBackend';

export const PROFILE = {
  id: 'user-1',
  zip: '11772',
  lat: 40.77,
  lon: -72.99,
  units: 'imperial',
  proUntil: null,
  createdAt: '2026-03-01T12:00:00Z',
};

export const proUntil = instant => ({
  type: 'entitlement',
  data: { id: 'entitlement', trialStartedAt: null, proUntil: instant, planId: 'yearly' },
});

const stores = [];

afterEach(async () => {
  await Promise.all(stores.splice(0).map(store => store.dispatch(signOut())));
  await storage.removeMany(await storage.getAllKeys());
});

/** A store signed in to the fake backend, with these records already pulled. */
export async function signedInStore({ records = [], pro = false, profile = {} } = {}) {
  const data = { ...PROFILE, ...profile };
  const backend = fakeBackend([
    { type: 'profile', data },
    ...(pro ? [proUntil('2999-01-01T00:00:00Z')] : []),
    ...records,
  ]);
  const store = createStore();
  stores.push(store);
  await store.dispatch(
    enter({
      token: `token-${data.id}`,
      userId: data.id,
      email: 'owner@example.com',
      profile: data,
    }),
  );
  await store.dispatch(syncNow());
  return { store, backend };
}
