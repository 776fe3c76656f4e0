import { signedInStore } from '../../../../test/account';
import { checkForDemo, loadPlans, purchase } from './slice';

const buy = (store, planId) => store.dispatch(purchase({ planId, approve: async () => true }));
const daysLeft = ({ proUntil }) => Math.round((Date.parse(proUntil) - Date.now()) / 86_400_000);

test('a device that hasn’t heard of the trial can’t start a second', async () => {
  const { store, backend } = await signedInStore();
  const trial = { trialStartedAt: '2020-03-01T00:00:00Z', proUntil: '2020-03-15T00:00:00Z' };
  backend.put({ type: 'entitlement', data: { id: 'entitlement', planId: null, ...trial } });
  expect(await buy(store, 'trial').unwrap()).toEqual({ state: 'lapsed', proUntil: trial.proUntil });
});

test('the trial starts with no server', async () => {
  const { store, backend } = await signedInStore();
  backend.replies['/sync'] = 503;
  expect(daysLeft(await buy(store, 'trial').unwrap())).toBe(14);
});

test('a double tap buys once', async () => {
  const { store } = await signedInStore();
  await Promise.all([buy(store, 'monthly'), buy(store, 'yearly')]);
  expect(daysLeft(await buy(store, 'monthly').unwrap())).toBe(60);
});

test('only the demo has the one-minute plan', async () => {
  const { store, backend } = await signedInStore();
  const planIds = async () => {
    await store.dispatch(checkForDemo());
    return (await store.dispatch(loadPlans()).unwrap()).map(({ id }) => id);
  };
  expect(await planIds()).toEqual(['trial', 'yearly', 'monthly']);
  expect((await buy(store, 'minute').unwrap()).state).toBe('lapsed');

  backend.replies['/health'] = () => ({ status: 'ok', demo: true });
  expect(await planIds()).toContain('minute');
  expect((await buy(store, 'minute').unwrap()).state).toBe('active');
});
