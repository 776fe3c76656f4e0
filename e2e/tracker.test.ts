import { readFile } from 'node:fs/promises';
import Papa from 'papaparse';
import { log, product, zone } from '../test/records';
import { audit } from './support/audit';
import { fill, pick, press, result, tab } from './support/fields';
import { expect, signIn, test } from './support/fixtures';

const LAWN = [zone('front', { grassType: 'Fine fescue' }), product('food')];
const APRIL_FIRST = log('first', { date: '2027-04-01', seasonId: 'season-2027' });

test.beforeEach(({ page }) => page.clock.setFixedTime('2027-04-11T12:00-04:00'));

async function logByHand(page, date) {
  await press(page, 'Log an application');
  await pick(page, 'Product', 'Turf Food');
  await fill(page, { 'Amount used': '12.5' });
  await page.getByLabel('Date').fill(date);
  await press(page, 'Save');
}

async function expectAmounts(page, amounts) {
  for (const name of amounts) {
    await expect(result(page).getByRole('group', { name })).toBeVisible();
  }
}

test('acceptance 4: a 42-day product logged on 1 April is due on 13 May', async ({ app, page }) => {
  await app.makePro();
  await app.seed(LAWN);
  await app.open('/history');
  await logByHand(page, '2027-04-01');
  await expect(page.getByText('0.6 lb N, 0.15 lb K₂O per 1,000 sq ft')).toBeVisible();
  await tab(page, 'Home');
  await expect(page.getByRole('button', { name: /^Turf Food on Front/ })).toContainText(
    'Due May 13, 2027',
  );
});

test('acceptance 5: deleting a log recomputes its reminder, and then removes it', async ({
  app,
  page,
}) => {
  await app.makePro();
  await app.seed([...LAWN, log('earlier', { date: '2027-02-01' }), APRIL_FIRST]);
  await app.open('/');
  await expect(page.getByText('Due May 13, 2027')).toBeVisible();
  for (const afterwards of ['Overdue by 27 days, since Mar 15, 2027', 'Nothing is due']) {
    await page.getByRole('button', { name: /^Front Turf Food/ }).click();
    await press(page, 'Delete');
    await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
    await expect(page.getByText(afterwards)).toBeVisible();
  }
});

test('acceptance 6: a second log 10 days later asks before saving', async ({ app, page }) => {
  await app.makePro();
  await app.seed([...LAWN, APRIL_FIRST]);
  await app.open('/history');
  await logByHand(page, '2027-04-11');
  await expect(page.getByRole('dialog')).toContainText(
    'Turf Food was also logged on Front on Apr 1, 2027',
  );
  await audit(page);
  await press(page, 'Cancel');
  expect(await app.held('application')).toHaveLength(1);
  await press(page, 'Save');
  await press(page, 'Log anyway');
  await expect(page.getByText('Turf Food (2)')).toBeVisible();
});

test('acceptance 9: a free user meets the Paywall, and a sandbox purchase opens the library', async ({
  app,
  page,
}) => {
  await app.open('/');
  await expect(page.getByRole('button', { name: 'See Pro' })).toBeVisible();
  await tab(page, 'More');
  await page.getByRole('button', { name: 'Product Library' }).click();
  await press(page, 'One year: $19.99');
  await press(page, 'Cancel');
  await expect(page.getByText('No money is taken, and nothing renews')).toBeVisible();
  await press(page, 'One year: $19.99');
  await press(page, 'Buy');
  await expect(page.getByRole('heading', { name: 'Product Library' })).toBeVisible();
  await expect
    .poll(async () => (await app.held('profile'))[0].proUntil)
    .toBe('2028-04-10T16:00:00.000Z');
});

test('a typed product is logged through the trial, saved, and then known to the calculator', async ({
  app,
  page,
}) => {
  await app.seed([LAWN[0]]);
  await app.open('/calculator?n=24&p=0&k=6&by=n&value=1');
  await press(page, 'Log this');
  await press(page, 'Start the 14-day free trial');
  await fill(page, { Name: 'Green Max', 'Reapply every': '42' });
  await press(page, 'Save');
  await expect(
    page.getByText('Front: 1 lb N logged this year per 1,000 sq ft, counting this feed'),
  ).toBeVisible();
  await expect(page.getByText('Green Max isn’t due on Front until May 23, 2027.')).toBeVisible();
  await fill(page, { N: '10' });
  await pick(page, 'Pick a product', 'Green Max');
  await expect(result(page)).toContainText('Spread 20.8 lb');
});

test('a typed mix is matched to the library by its owner, logged under one id, with one guard, and reopens', async ({
  app,
  page,
}) => {
  await app.makePro();
  await app.seed([
    ...LAWN,
    zone('back', { name: 'Back', areaSqFt: 2500 }),
    product('potash', { name: 'Potash', n: 0, k: 50 }),
    APRIL_FIRST,
    log('second', { date: '2027-04-02', productId: 'potash' }),
  ]);
  await app.open('/combined?rows=24-0-6:2,0-0-50:2');
  for (const name of ['Front', 'Back']) {
    await page.getByRole('checkbox', { name }).click();
    await expect(page.getByText(new RegExp(`^${name}: .* logged this year`))).toBeVisible();
  }
  await press(page, 'Log this');
  await pick(page, 'Product 1', 'Turf Food');
  await pick(page, 'Product 2', 'Potash');
  await press(page, 'Save');
  await expect(page.getByRole('dialog')).toContainText(
    /Turf Food was also logged.*Potash was also logged/s,
  );
  await press(page, 'Log anyway');
  const mixed = async () => (await app.held('application')).filter(entry => entry.mixId);
  await expect
    .poll(async () => (await mixed()).map(({ zoneId, amount }) => `${zoneId} ${amount}`).sort())
    .toEqual(['back 5', 'back 5', 'front 10', 'front 10']);
  expect(new Set((await mixed()).map(({ mixId }) => mixId)).size).toBe(1);

  await page.goto(`/history/${(await mixed())[0].id}`);
  await press(page, 'Open this mix in the calculator');
  await expectAmounts(page, ['15 lb of Turf Food', '15 lb of Potash']);
});

test('a product is created, found, and archived once a log uses it', async ({ app, page }) => {
  await app.makePro();
  await app.seed([...LAWN, APRIL_FIRST]);
  await app.open('/products');
  await press(page, 'Add a product');
  await fill(page, { Name: 'Prodiamine 65', 'Label rate': '0.185' });
  await pick(page, 'Category', 'Pre-emergent');
  await press(page, 'Save');
  await expect(page.getByText('Pick its unit.')).toBeVisible();
  await pick(page, 'Label rate unit', 'oz/1,000 sq ft');
  await press(page, 'Save');
  await fill(page, { Search: 'PRE-EMER' });
  await expect(page.getByRole('button', { name: /Prodiamine|Turf Food/ })).toHaveText([
    /Prodiamine 65/,
  ]);

  await fill(page, { Search: '24-0-6' });
  await page.getByRole('button', { name: 'Turf Food' }).click();
  await press(page, 'Delete');
  await press(page, 'Archive');
  await expect(page.getByRole('button', { name: 'Turf Food' })).toContainText('Archived');
});

test('an edit keeps the nutrients that were logged, and leaving a changed form asks first', async ({
  app,
  page,
}) => {
  await app.makePro();
  await app.seed([zone('front', { areaSqFt: 9000 }), product('food', { n: 40 }), APRIL_FIRST]);
  await app.open('/history/first');
  await fill(page, { 'Amount used': '10' });
  await press(page, 'Back');
  await press(page, 'Keep editing');
  await press(page, 'Save');
  await expect
    .poll(() => app.held('application'))
    .toMatchObject([{ amount: 10, areaSqFt: 5000, nDelivered: expect.closeTo(0.48, 9) }]);
});

test('three products on four zones make one reminder, which moves with the mix and opens it', async ({
  app,
  page,
}) => {
  const zones = ['A', 'B', 'C', 'D'];
  const products = ['Iron', 'Potash', 'Urea'];
  await app.makePro();
  await app.seed([
    ...zones.map(name => zone(name, { name, areaSqFt: 1000 })),
    ...products.map(name => product(name, { name, n: 5 })),
    ...products.flatMap(productId =>
      zones.map(zoneId =>
        log(productId + zoneId, {
          productId,
          zoneId,
          date: '2027-04-01',
          amount: 2,
          areaSqFt: 1000,
          nDelivered: 0.1,
          mixId: 'mix',
        }),
      ),
    ),
  ]);
  await app.open('/history/PotashB');
  await page.getByLabel('Date').fill('2027-04-03');
  await press(page, 'Save');
  await expect(page.getByText('Saved.')).toBeVisible();
  await page.goto('/reminders');
  await expect(page.getByRole('button', { name: /^Dismiss/ })).toHaveCount(1);
  await page
    .getByRole('button', { name: /^Iron, Potash and Urea on A, B, C and D Due May 15/ })
    .click();
  await expectAmounts(
    page,
    products.map(name => `8 lb of ${name}`),
  );
  await expect(
    page.getByText('Iron, Potash and Urea aren’t due on A, B, C and D until May 15'),
  ).toBeVisible();
});

test('a second 0.55 oz against a yearly 0.83 warns in the log and in the calculator', async ({
  app,
  page,
}) => {
  const label = {
    name: 'Prodiamine',
    category: 'preEmergent',
    form: 'liquid',
    dry: true,
    n: 0,
    k: 0,
  };
  await app.makePro();
  await app.seed([
    LAWN[0],
    product('pre', { ...label, rateUnit: 'oz', defaultRatePer1k: 0.55, yearlyMaxPer1k: 0.83 }),
    log('first', {
      productId: 'pre',
      date: '2027-02-01',
      amount: 2.75,
      amountUnit: 'oz',
      nDelivered: 0,
      kDelivered: 0,
    }),
  ]);
  const OVER = /Front: This brings Prodiamine to 1.1 oz .* maximum of 0.83 oz/;
  await app.open('/log?productId=pre');
  await fill(page, { 'Amount used': '2.75 oz' });
  await press(page, 'Save');
  await expect(page.getByRole('dialog')).toContainText(OVER);
  await page.goto('/history/first');
  await press(page, 'Open in the calculator');
  await expect(page.getByText(OVER)).toContainText('Only 0.28 oz');
  await expect(page.getByTestId('flag')).toContainText('Over the label’s yearly maximum');
});

test('a mix is saved by name, opened after a restart, and deleted', async ({ app, page }) => {
  await app.seed([LAWN[0]]);
  await app.open('/combined?rows=24-0-6:2,0-0-50:1.5');
  await page.getByRole('button', { name: 'Saved mixes' }).click();
  await press(page, 'Save this mix');
  await fill(page, { 'Name of the mix': 'Fall feed' });
  await page.getByRole('button', { name: 'Save', exact: true }).dblclick();
  await expect.poll(() => app.held('savedMix')).toMatchObject([{ name: 'Fall feed' }]);

  await page.goto('/combined?rows=46-0-0:2');
  await page.getByRole('button', { name: 'Saved mixes' }).click();
  await press(page, 'Fall feed');
  await expectAmounts(page, ['10 lb of 24-0-6', '7.5 lb of 0-0-50']);
  await press(page, 'Delete Fall feed');
  await press(page, 'Delete');
  await expect.poll(() => app.held('savedMix')).toEqual([]);
});

test('a closed season’s card and CSV agree after an offline device’s logs, edits and rename', async ({
  app,
  page,
  browser,
}) => {
  await app.makePro();
  await app.seed([LAWN[0], product('food', { reapplyDays: null }), APRIL_FIRST]);
  await app.open('/history');
  await page.route('**/{records,sync}*', route => route.abort());
  await logByHand(page, '2027-04-05');
  await page.getByRole('button', { name: 'Apr 1, 2027' }).click();
  await fill(page, { 'Amount used': '10' });
  await press(page, 'Save');
  await expect(page.getByText('0.48 lb N')).toBeVisible();

  const other = await (await browser.newContext()).newPage();
  await other.clock.setFixedTime('2027-04-11T12:00-04:00');
  await signIn(other, app);
  await other.goto('/seasons');
  await press(other, 'Close 2027 and export');
  await press(other, 'Close the season');
  await expect.poll(() => app.held('season')).toHaveLength(1);
  await app.seed([zone('front', { name: 'Street side' })]);

  await page.unrouteAll();
  await app.open('/seasons');
  await expect(page.getByRole('main').last()).toContainText(
    /2028, active1 log.*Street side0.6 lb N.*2027, closed1 log.*Front0.48 lb N/,
  );
  const downloading = page.waitForEvent('download');
  await press(page, 'Export CSV of 2027');
  const csv = await readFile(await (await downloading).path(), 'utf8');
  expect(Papa.parse(csv, { header: true }).data).toMatchObject([
    { Zone: 'Front', 'N (lb/1,000 sq ft)': '0.48' },
  ]);

  await page.goto('/history');
  await page.getByRole('button', { name: 'Apr 5, 2027' }).click();
  await expect(
    page.getByText('The 2027 season is closed, so this entry goes in 2028’s.'),
  ).toBeVisible();
  await fill(page, { Notes: 'Late' });
  await press(page, 'Save');
  await expect(page.getByRole('button', { name: 'Apr 5, 2027' })).toContainText('Late');
});

test('History stops filtering on a zone that is deleted', async ({ app, page }) => {
  await app.makePro();
  await app.seed([...LAWN, zone('side', { name: 'Side' }), APRIL_FIRST]);
  await app.open('/history');
  await pick(page, 'Zone', 'Side');
  await expect(page.getByText('Nothing logged here')).toBeVisible();
  await tab(page, 'More');
  await page.getByRole('button', { name: /^Zones/ }).click();
  await page.getByRole('button', { name: /^Side/ }).click();
  await press(page, 'Delete');
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect(page).toHaveURL(/zones$/);
  await press(page, 'Back');
  await tab(page, 'Log');
  await expect(page.getByText('Turf Food (1)')).toBeVisible();
});
