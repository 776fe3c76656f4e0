import { fill, result, tab } from './support/fields';
import { expect, test } from './support/fixtures';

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
  await expect(result(page)).toContainText('10 lb of 20-0-0');
});

test.describe('with no service worker, as over plain http', () => {
  test.use({ serviceWorkers: 'block' });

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
    await expect(page.getByText('Area converter and sprinkler test')).toBeVisible();
  });
});
