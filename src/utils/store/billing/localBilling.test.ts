import { localBilling } from './localBilling';

const DAY = 86_400_000;

function sandbox() {
  const world = {
    now: Date.parse('2027-03-01T00:00:00Z'),
    approves: true,
    held: undefined,
    elsewhere: undefined,
  };
  const billing = localBilling({
    now: () => world.now,
    read: () => world.held,
    write: async entitlement => void (world.held = entitlement),
    pull: async () => void (world.held = world.elsewhere ?? world.held),
    approve: async () => world.approves,
  });
  return { world, billing };
}

test('the trial lasts 14 days, once', async () => {
  const { world, billing } = sandbox();
  expect(await billing.getStatus()).toEqual({ state: 'lapsed', proUntil: null });
  const proUntil = '2027-03-15T00:00:00.000Z';
  expect(await billing.startPurchase('trial')).toEqual({ state: 'trial', proUntil });
  world.now += 14 * DAY;
  expect(await billing.startPurchase('trial')).toEqual({ state: 'lapsed', proUntil });
});

test('a cancelled purchase changes nothing, and a purchase adds to the time held', async () => {
  const { world, billing } = sandbox();
  const trial = await billing.startPurchase('trial');
  world.approves = false;
  expect(await billing.startPurchase('monthly')).toEqual(trial);
  world.approves = true;
  expect(await billing.startPurchase('monthly')).toEqual({
    state: 'active',
    proUntil: '2027-04-14T00:00:00.000Z',
  });
});

test('restore finds what the account bought elsewhere', async () => {
  const { world, billing } = sandbox();
  world.elsewhere = { proUntil: '2028-01-01T00:00:00Z', planId: 'yearly' };
  expect((await billing.restore()).state).toBe('active');
});
