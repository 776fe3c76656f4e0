import { randomUUID } from 'node:crypto';
import { log, product, zone } from '../test/records';
import { PASSWORD } from './support/account';
import { field, fill, press } from './support/fields';
import { expect, signIn, test } from './support/fixtures';

async function reachOnboarding(page, email, button) {
  await page.goto('/zones');
  await page.getByLabel('E-mail').fill(email);
  await page.getByLabel('Password').fill(PASSWORD);
  await press(page, button);
  await expect(field(page, 'ZIP code')).toBeVisible();
}

async function edit(page, path, values) {
  await page.goto(path);
  await fill(page, values);
  await press(page, 'Save');
  await expect(page.getByRole('button', { name: 'Save', exact: true })).toBeHidden();
}

for (const [locale, units, typed, shown] of [
  ['en-US', 'Metric', '230', '230 m²'],
  ['en-CA', 'Imperial', '5000', '5,000 sq ft'],
]) {
  test.describe(() => {
    test.use({ locale });

    test(`Onboarding in ${locale} reads ${typed} after "${units}" as ${shown}`, async ({
      page,
    }) => {
      await reachOnboarding(page, `${randomUUID()}@example.com`, 'Create an account');
      await page.getByRole('radio', { name: units }).click();
      await fill(page, { 'ZIP code': '11772', Area: typed });
      await press(page, 'Start');
      await expect(page.getByRole('button', { name: /^Lawn/ })).toContainText(shown);
    });
  });
}

test('Onboarding on a second device keeps what the first set up', async ({ page, browser }) => {
  const email = `${randomUUID()}@example.com`;
  const second = await (await browser.newContext()).newPage();
  await reachOnboarding(page, email, 'Create an account');
  await reachOnboarding(second, email, 'Sign in');
  await fill(page, { 'ZIP code': '11772', Area: '5000' });
  await fill(second, { 'ZIP code': '80202', Area: '900' });

  await second.route('**/sync?*', route => route.abort());
  await press(page, 'Start');
  await page.waitForResponse('**/records');
  await press(second, 'Start');
  await expect(second.getByRole('button', { name: /^Lawn/ })).toBeVisible();
  await second.unrouteAll();

  await expect(second.getByRole('button', { name: /^Lawn/ })).toContainText('5,000 sq ft');
  await second.goto('/settings');
  await expect(second.getByText('11772')).toBeVisible();
  await second.context().close();
});

test('a log’s form left open, and saved offline, keeps another device’s correction', async ({
  app,
  page,
  browser,
}) => {
  await app.makePro();
  await app.seed([
    zone('front'),
    product('food'),
    log('first', { amount: 10, nDelivered: 0.48, kDelivered: 0.12 }),
  ]);
  const second = await (await browser.newContext()).newPage();
  await signIn(second, app);
  await app.open('/history/first');
  await fill(page, { Notes: 'Windy' });
  await page.route('**/sync?*', route => route.abort());

  await edit(second, '/history/first', { 'Amount used': '12' });
  await expect.poll(() => app.held('application')).toMatchObject([{ amount: 12 }]);
  await press(page, 'Save');
  await page.unrouteAll();
  await expect.poll(() => app.held('application')).toMatchObject([{ amount: 12, notes: 'Windy' }]);
  await second.context().close();
});

test('an open device shows another’s edit unasked, and says when it synced', async ({
  app,
  page,
}) => {
  await page.clock.install();
  await app.open('/zones');
  await expect(page.getByRole('button', { name: 'Add a zone' })).toBeVisible();
  await page.waitForLoadState('networkidle');
  await app.seed([zone('back', { name: 'Back yard' })]);
  await page.clock.fastForward(15_000);
  await expect(page.getByRole('button', { name: /^Back yard/ })).toBeVisible();
  await page.goto('/settings');
  await expect(page.getByText('Last synced a few seconds ago.')).toBeVisible();
});
