import { act, screen, waitFor, waitForElementToBeRemoved } from '@testing-library/react-native';
import * as z from 'zod';
import { signedInStore } from '../../../test/account';
import { renderApp } from '../../../test/renderApp';
import { storage } from '../device/storage';
import { definePersisted, selectUnreadable } from './persisted';
import { start } from './session/account';

const tankSchema = z.object({ gal: z.number(), nozzle: z.string().default('fan') });
const BLANK = { gal: 0, nozzle: 'fan' };
const tank = definePersisted('test.tank', tankSchema, BLANK, { label: 'tank size' });
const cached = definePersisted('test.cache', z.number(), 0, { cache: true });

const KEY = 'user-1/kept/test.tank';
const setGal = gal => tank.update(old => ({ ...old, gal }));

test('a change made just before a restart is there after it', async () => {
  const { store } = await signedInStore();
  store.dispatch(setGal(4));
  await store.dispatch(start());
  expect(tank.select(store.getState())).toEqual({ gal: 4, nozzle: 'fan' });
});

test('an older value migrates through its schema, and an unreadable cache goes unsaid', async () => {
  await storage.setMany({ [KEY]: '{"gal":2}', 'user-1/kept/test.cache': '"stale"' });
  const state = (await signedInStore()).store.getState();
  expect([tank.select(state), cached.select(state), selectUnreadable(state)]).toEqual([
    { gal: 2, nozzle: 'fan' },
    0,
    undefined,
  ]);
});

test.each(['{"gal":"two"}', '{"gal":'])('%s is reported, and kept until an edit', async json => {
  await storage.setMany({ [KEY]: json });
  const { store } = await renderApp({ path: '/more' });
  expect(await screen.findByText(/Your saved tank size can’t be read/)).toBeTruthy();

  act(() => {
    store.dispatch(tank.update(same => same));
    store.dispatch(cached.update(() => 1));
  });
  await waitFor(async () => expect(await storage.getItem('user-1/kept/test.cache')).toBe('1'));
  expect(await storage.getItem(KEY)).toBe(json);

  act(() => store.dispatch(setGal(3)));
  expect(screen.queryByText(/can’t be read/)).toBeNull();
  await waitFor(async () => expect(await storage.getItem(KEY)).toBe('{"gal":3,"nozzle":"fan"}'));
});

test('a failed save is shown, and is tried again with the next', async () => {
  const { store } = await renderApp({ path: '/more' });
  const full = jest.spyOn(storage, 'setMany').mockRejectedValue(new Error('The disk is full.'));
  act(() => store.dispatch(setGal(3)));
  expect(await screen.findByText(/could not be saved. The disk is full/)).toBeTruthy();

  full.mockRestore();
  act(() => store.dispatch(cached.update(() => 1)));
  await waitForElementToBeRemoved(() => screen.queryByText(/could not be saved/));
  expect(await storage.getItem(KEY)).toBe('{"gal":3,"nozzle":"fan"}');
});
