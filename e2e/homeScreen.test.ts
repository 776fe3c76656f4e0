import { fill, press, result, tab } from './support/fields';
import { expect, signIn, test } from './support/fixtures';

test.use({ serviceWorkers: 'allow' });

test('the browser build can be installed, and then opens with no network', async ({
  app,
  page,
  context,
}) => {
  await app.open('/');
  await page.evaluate(() => navigator.serviceWorker.ready);
  const devtools = await context.newCDPSession(page);
  const { errors, data } = await devtools.send('Page.getAppManifest');
  expect(errors).toEqual([]);
  expect(JSON.parse(data)).toMatchObject({ name: 'Lawn Calculator', display: 'standalone' });

  await context.setOffline(true);
  await page.goto('/combined?area=1000&rows=20-0-0:2');
  await fill(page, { Area: '5000' });
  await expect(result(page).getByRole('group', { name: '10 lb of 20-0-0' })).toBeVisible();
});

test.describe('with no service worker, as over plain http', () => {
  test.use({ serviceWorkers: 'block' });

  test('in a tab left open through a release, “Try again” finds the new code', async ({
    app,
    context,
  }) => {
    // A page of its own, since React reports the missing file on the console.
    const page = await context.newPage();
    await signIn(page, app);
    await page.route('**/PasswordEditScreen-*', route => route.fulfill({ status: 404 }));
    await page.getByRole('button', { name: 'Set a password' }).click();
    await expect(page.getByText('This screen didn’t open')).toBeVisible();

    // Only a page that is loaded anew knows the file's new name.
    await page.route('**/settings/password', async route => {
      await page.unroute('**/PasswordEditScreen-*');
      await route.continue();
    });
    await press(page, 'Try again');
    await expect(page.getByLabel('New password')).toBeVisible();
  });

  test('a tab opens for the first time after the network has gone', async ({
    app,
    page,
    context,
  }) => {
    await app.open('/calculator');
    await page.waitForResponse('**/MoreScreen-*');
    await page.waitForTimeout(1000);
    await context.setOffline(true);
    await tab(page, 'More');
    await expect(page.getByText('Measure and convert areas')).toBeVisible();
  });
});
