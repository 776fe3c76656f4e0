import { randomBytes } from 'node:crypto';
import { backupOf, jpegOf } from '../test/backups';
import { log, ONE_OF_EACH, tree, zone } from '../test/records';
import { newAccount } from './support/account';
import { audit } from './support/audit';
import { press } from './support/fields';
import { choose, download, PHOTO } from './support/files';
import { expect, signIn, test } from './support/fixtures';

const VERSION_1 = 'test/fixtures/v1/backup.json';

async function everyRecordOf(account) {
  const types = new Set(ONE_OF_EACH.map(({ type }) => type));
  const lists = await Promise.all([...types].map(account.held));
  return lists.map(records => records.sort((a, b) => a.id.localeCompare(b.id)));
}

const pictureOn = page => page.locator('img[src^="data:image/jpeg"]').getAttribute('src');

test('acceptance 11: a backup restores into an empty account on a cleared device', async ({
  app,
  page,
  browser,
  server,
}) => {
  await app.makePro();
  await app.seed(ONE_OF_EACH);
  await app.open('/tree/maple');
  await choose(page, 'Choose a photo', PHOTO);
  const picture = await pictureOn(page);
  await page.goto('/backup');
  const file = await download(page, 'Create a backup');
  await expect(page.getByText('Red maple: 1 photo, Jun 1, 2026')).toBeVisible();

  const empty = await newAccount(server.url);
  await empty.makePro();
  const cleared = await (await browser.newContext()).newPage();
  await signIn(cleared, empty);
  await cleared.goto('/backup');
  await choose(cleared, 'Restore from a file', file.subarray(0, -100));
  await expect(cleared.getByText(/cut short.*weren’t changed/)).toBeVisible();
  await choose(cleared, 'Restore from a file', file);
  await expect(cleared.getByRole('dialog')).toContainText('on all your devices');
  await expect(cleared.getByRole('dialog')).toContainText('Tree photos: 1 in the file, 0 now');
  await press(cleared, 'Restore');
  await expect(cleared.getByText('Restored.')).toBeVisible();

  await expect.poll(() => everyRecordOf(empty)).toEqual(await everyRecordOf(app));
  await cleared.goto('/tree/maple');
  expect(await pictureOn(cleared)).toBe(picture);
  await expect(cleared.getByText('isn’t on this device')).toHaveCount(1);
});

test('after a restart, undoing a version 1 restore gives the server back what it had', async ({
  app,
  page,
}) => {
  await app.makePro();
  await app.seed([zone('front', { name: 'Mine' }), tree('oak')]);
  await app.open('/backup');
  await app.seed([zone('from-elsewhere')]);
  const before = await everyRecordOf(app);
  await choose(page, 'Restore from a file', VERSION_1);
  await expect(page.getByRole('dialog')).toContainText('Zones: 1 in the file, 2 now');
  await audit(page);
  await press(page, 'Restore');
  await expect.poll(() => app.held('zone')).toMatchObject([{ name: 'Front', soil: 'loam' }]);

  await page.reload();
  await press(page, 'Undo restore');
  await press(page, 'Undo it');
  await expect.poll(() => everyRecordOf(app)).toEqual(before);
});

test('a browser with no room for the photos, or for the records, says so', async ({
  app,
  page,
  server,
}) => {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Storage.overrideQuotaForOrigin', { origin: server.url, quotaSize: 1e6 });
  await app.makePro();
  const wordy = Array.from({ length: 600 }, (_, index) =>
    log(`log${index}`, { notes: randomBytes(3000).toString('base64') }),
  );
  for (const { bytes } of [
    await backupOf(ONE_OF_EACH, { 'photos/leaf.jpg': jpegOf(randomBytes(2e6)) }),
    await backupOf(wordy),
  ]) {
    await app.open('/backup');
    await choose(page, 'Restore from a file', bytes);
    await press(page, 'Restore');
    await expect(page.getByText(/out of storage space.*weren’t changed/)).toBeVisible();
  }
});
