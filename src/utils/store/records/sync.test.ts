import { signedInStore } from '../../../../test/account';
import { system } from '../../../../test/mocks/system';
import { zone } from '../../../../test/records';
import { signOut, start } from '../session/account';
import { selectRecords } from './selectors';
import { sync } from './sync';

const pulls = backend => backend.calls.filter(call => call.url === '/sync').length;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('an open device fetches another’s edit by itself, and remembers when', async () => {
  const { store, backend } = await signedInStore();
  backend.put(zone('theirs'));
  await jest.advanceTimersByTimeAsync(15_000);
  expect(selectRecords(store.getState(), 'zone')).toMatchObject([{ id: 'theirs' }]);

  const syncedAt = Date.now();
  backend.replies['/sync'] = 503;
  await jest.advanceTimersByTimeAsync(60_000);
  await store.dispatch(start());
  expect(store.getState().records.syncedAt).toBe(syncedAt);
});

test('it rests in the background, and starts again in front', async () => {
  const { backend } = await signedInStore();
  system.setAppState('background');
  const before = pulls(backend);
  await jest.advanceTimersByTimeAsync(600_000);
  expect(pulls(backend)).toBe(before);

  system.setAppState('active');
  await jest.advanceTimersByTimeAsync(20_000);
  expect(pulls(backend)).toBe(before + 2);
});

test('failures are retried ever more slowly, until sign-out', async () => {
  const { store, backend } = await signedInStore();
  const before = pulls(backend);
  backend.replies['/sync'] = 503;
  await store.dispatch(sync());
  // The waits are 2, 4, 8, 16, 32 and 64 seconds, each cut by up to half.
  await jest.advanceTimersByTimeAsync(62_500);
  expect(pulls(backend)).toBe(before + 6);

  await store.dispatch(signOut());
  await jest.advanceTimersByTimeAsync(600_000);
  expect(pulls(backend)).toBe(before + 6);
});
