import { randomUUID } from 'node:crypto';
import { openMailbox } from '../server/testing/mailbox';
import { zone } from '../test/records';
import { newAccount, PASSWORD } from './support/account';
import { audit } from './support/audit';
import { field, fill, press, result, tab } from './support/fields';
import { expect, test } from './support/fixtures';
import { startServer } from './support/server';

async function enter(page, email, button, password = PASSWORD) {
  await page.getByLabel('E-mail').fill(email);
  await page.getByLabel('Password').fill(password);
  await press(page, button);
}

async function addZone(page, Name) {
  await press(page, 'Add a zone');
  await fill(page, { Name, Area: '900' });
  await press(page, 'Save');
  await expect(page.getByRole('button', { name: Name })).toBeVisible();
}

const keysLeft = () =>
  new Promise(resolve => {
    indexedDB.open('lawn').onsuccess = ({ target: { result: db } }) => {
      const [table] = db.objectStoreNames;
      db.transaction(table).objectStore(table).getAllKeys().onsuccess = ({ target }) =>
        resolve(target.result);
    };
  });

test.describe(() => {
  test.use({ serviceWorkers: 'allow' });

  test('sign up, work offline, reconnect, and see the work in a second browser profile', async ({
    page,
    context,
    browser,
  }) => {
    const email = `${randomUUID()}@example.com`;
    await page.goto('/zones');
    await enter(page, email, 'Create an account', 'short');
    await expect(page.getByText('Use at least 8 characters.')).toBeVisible();
    await audit(page);
    await enter(page, email, 'Create an account');
    await fill(page, { 'ZIP code': '00000', Area: '5,000' });
    await press(page, 'Start');
    await expect(page.getByText(/No place has/)).toBeVisible();
    await audit(page);
    await fill(page, { 'ZIP code': '00601' });
    await press(page, 'Start');
    await expect(page.getByText('5,000 sq ft')).toBeVisible();

    await page.evaluate(() => navigator.serviceWorker.ready);
    await context.setOffline(true);
    await addZone(page, 'Made offline');
    await page.goto('/settings');
    await press(page, 'Sign out');
    await expect(page.getByRole('dialog')).toContainText('not reached the server');
    await press(page, 'Cancel');
    await context.setOffline(false);
    await expect(page.getByText('Everything is synced.')).toBeVisible();

    const second = await (await browser.newContext()).newPage();
    await second.goto('/zones');
    await enter(second, email, 'Sign in', 'not the password');
    await expect(second.getByText('The e-mail address or the password is wrong.')).toBeVisible();
    await enter(second, ` ${email.toUpperCase()} `, 'Sign in');
    await expect(second.getByRole('button', { name: /^Made offline/ })).toBeVisible();
  });
});

test('a second tab takes over, and loses nothing', async ({ app, page, context }) => {
  await app.open('/zones');
  await context.route('**/records', route => route.abort());
  await addZone(page, 'From the first');
  const second = await context.newPage();
  await second.goto('/zones');
  await expect(page.getByText('Open in another tab')).toBeVisible();
  await addZone(second, 'From the second');
  await press(page, 'Use it here');
  await expect(page.getByRole('button', { name: /^From the/ })).toHaveCount(2);
});

test('with mail on, a link waits for a choice, and confirming keeps the password', async ({
  page,
  browser,
}) => {
  test.slow();
  const mailbox = await openMailbox();
  const server = await startServer({ env: { SMTP_URL: mailbox.url } });
  const linkTo = async email => {
    await expect.poll(() => mailbox.linksTo(email)).toHaveLength(1);
    return mailbox.linksTo(email)[0];
  };
  const openElsewhere = async ({ email }) => {
    const other = await (await browser.newContext()).newPage();
    await other.goto(await linkTo(email));
    return other;
  };
  const signInStatus = async ({ email }) =>
    (
      await page.request.post(`${server.url}/auth/signin`, { data: { email, password: PASSWORD } })
    ).status();
  try {
    await test.step('the page hands the app a token that is not yet spent', async () => {
      await page.goto(server.url);
      await enter(page, 'link@example.com', 'Send me a magic link', '');
      await expect(page.getByText('Check your e-mail')).toBeVisible();
      const link = await linkTo('link@example.com');
      const token = link.split('=')[1];

      const mailApp = await openElsewhere({ email: 'link@example.com' });
      const devtools = await mailApp.context().newCDPSession(mailApp);
      await devtools.send('Page.enable');
      const opened = new Promise(resolve =>
        devtools.once('Page.frameRequestedNavigation', resolve),
      );
      await press(mailApp, 'Open in the app');
      expect((await opened).url).toBe(`lawncalculator://sign-in#token=${token}`);

      await page.goto(link);
      await press(page, 'Continue here');
      await expect(field(page, 'ZIP code')).toBeVisible();
      expect(page.url() + server.output()).not.toContain(token);
    });

    await test.step('the right password keeps the phone signed in', async () => {
      const phone = await newAccount(server.url);
      const laptop = await openElsewhere(phone);
      await laptop.getByLabel('The password you signed up with').fill('a slip');
      await press(laptop, 'Confirm');
      await expect(laptop.getByText('That isn’t the password')).toBeVisible();
      await audit(laptop);
      await laptop.getByLabel('The password you signed up with').fill(PASSWORD);
      await press(laptop, 'Confirm');
      await expect(laptop.getByText('Your address is confirmed.')).toBeVisible();
      expect(await phone.held('profile')).toHaveLength(1);
      expect(await signInStatus(phone)).toBe(200);
    });

    await test.step('“I didn’t set one” shuts out whoever did', async () => {
      const stranger = await newAccount(server.url);
      const owner = await openElsewhere(stranger);
      await expect(owner.getByRole('dialog')).toContainText('signs out every other device');
      await press(owner, 'I didn’t set one');
      await expect(owner.getByRole('tab', { name: 'Home' })).toBeVisible();
      await expect(stranger.held('profile')).rejects.toThrow('401');
      expect(await signInStatus(stranger)).toBe(401);
    });
  } finally {
    await server.stop();
    await mailbox.close();
  }
});

test('with no mail, the link is printed, and one for another account asks before switching', async ({
  app,
  page,
  server,
  browser,
}) => {
  const other = await (await browser.newContext()).newPage();
  await other.goto('/');
  await enter(other, 'console@example.com', 'Send me a magic link', '');
  await expect(other.getByText('printed on its console')).toBeVisible();
  await expect.poll(server.output).toContain('#token=');
  await app.open(
    server
      .output()
      .match(/http\S+#token=\S+/g)
      .at(-1),
  );
  await expect(page.getByRole('dialog')).toContainText('console@example.com');
  await press(page, 'Cancel');
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test('with no sign-in and no server, the calculator and combined mode still open', async ({
  page,
}) => {
  await page.route('**/health', route => route.abort());
  await page.goto('/calculator?area=5000&n=24&by=n&value=1');
  await press(page, 'Open the calculator');
  await expect(result(page)).toContainText('Spread 20.8 lb');
  await page.getByRole('tab', { name: 'Combined' }).click();
  await expect(page.getByText('Find the rates for me')).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Home' })).toHaveCount(0);
});

test('units and the ZIP code change in Settings, and no stored value does', async ({
  app,
  page,
}) => {
  await app.seed([zone('front')]);
  await app.open('/settings');
  await page.getByRole('radio', { name: 'Metric' }).click();
  await page.getByRole('button', { name: 'ZIP code' }).click();
  await fill(page, { 'ZIP code': ' 02134-1234 ' });
  await press(page, 'Save');
  await expect.poll(() => app.held('profile')).toMatchObject([{ zip: '02134', units: 'metric' }]);
  await press(page, 'Back');
  await tab(page, 'More');
  await page.getByRole('button', { name: 'Zones' }).click();
  await page.getByRole('button', { name: '465 m²' }).click();
  await fill(page, { Name: 'Renamed' });
  await press(page, 'Save');
  await expect.poll(() => app.held('zone')).toMatchObject([{ name: 'Renamed', areaSqFt: 5000 }]);
});

test('a sign-out made offline reaches the server, and Sign in can remove what it left', async ({
  app,
  page,
  context,
}) => {
  await app.open('/settings');
  await context.route('**/auth/signout', route => route.abort());
  await press(page, 'Sign out');
  await expect(page.getByText(app.email)).toBeVisible();
  await audit(page);
  expect(await app.held('profile')).toHaveLength(1);

  await context.setOffline(true);
  await context.unroute('**/auth/signout');
  await context.setOffline(false);
  await expect(() => expect(app.held('profile')).rejects.toThrow('401')).toPass();

  await page.getByRole('button', { name: 'Remove from this device' }).click();
  await press(page, 'Remove');
  await expect(page.getByText(app.email)).toHaveCount(0);
  expect(await page.evaluate(keysLeft)).toEqual([]);
  await expect.poll(() => page.evaluate(() => localStorage.getItem('lawn.signedOut'))).toBeNull();
});

test('deleting the account empties the server and the device', async ({ app, page }) => {
  await app.seed([zone('front')]);
  await app.open('/settings');
  await press(page, 'Delete account');
  await press(page, 'Delete everything');
  await expect(page.getByText('has been deleted')).toBeVisible();
  await expect(app.held('zone')).rejects.toThrow('410');
  expect(await page.evaluate(keysLeft)).toEqual([]);
});
