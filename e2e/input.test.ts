import { randomUUID } from 'node:crypto';
import { PASSWORD } from './support/account';
import { audit } from './support/audit';
import { field, fill, pick, press, result } from './support/fields';
import { expect, signIn, test } from './support/fixtures';

const unitOf = (page, name) => page.getByRole('combobox', { name: `${name} unit`, exact: true });

test('the first zone can be measured, in the units just chosen', async ({ page }) => {
  await page.goto('/');
  await fill(page, { 'E-mail': `${randomUUID()}@example.com`, Password: PASSWORD });
  await press(page, 'Create an account');
  await fill(page, { 'ZIP code': '117721234' });
  await page.getByRole('radio', { name: 'Metric' }).click();
  await press(page, 'Measure by shapes');
  await fill(page, { Length: '20', Width: '0' });
  await expect(page.getByText('A side of shape 1 can’t be 0')).toBeVisible();
  await fill(page, { Width: '10' });
  await press(page, 'Use this area');
  await press(page, 'Start');
  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('button', { name: /^Zones/ }).click();
  await expect(page.getByRole('button', { name: 'Lawn 200 m²' })).toBeVisible();
});

test('a unit typed with the area sets its picker, and outlasts a restart', async ({
  app,
  page,
}) => {
  await app.open('/calculator?area=1000&n=25&p=0&k=0&by=n&value=1');
  await field(page, 'Area').clear();
  await field(page, 'Area').pressSequentially('1/4 acre');
  await expect(unitOf(page, 'Area')).toHaveValue('acre');
  await expect(result(page)).toContainText('43.6 lb');
  await field(page, 'Area').blur();
  await expect(field(page, 'Area')).toHaveValue('1/4');
  await audit(page);
  await page.goto('/calculator');
  await expect(result(page)).toContainText('43.6 lb');
});

test('an area measured in Tools is saved as one zone', async ({ app, page }) => {
  await app.open('/tools');
  await page.getByRole('button', { name: 'Measure the lawn' }).click();
  await field(page, 'Length').pressSequentially(`40' 6"\n`);
  await page.keyboard.type('20');
  await press(page, 'Save as a zone');
  await fill(page, { 'Zone name': 'Side yard' });
  await page.getByRole('button', { name: 'Save', exact: true }).dblclick();
  await expect(page.getByText('Saved as the zone Side yard.')).toBeVisible();
  await expect.poll(() => app.held('zone')).toMatchObject([{ name: 'Side yard', areaSqFt: 810 }]);
  await press(page, 'Use this area');
  await expect(field(page, 'Area')).toHaveValue('810');
});

test('the sprayer test says why it has no rate to use', async ({ app, page }) => {
  await app.open('/calculator/sprayer');
  await fill(page, { 'Patch area': '0', 'Water used': '2' });
  await expect(page.getByText('The patch’s area can’t be 0.')).toBeVisible();
  await fill(page, { 'Patch area': '1' });
  await expect(page.getByText('far too much water')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Use this rate' })).toBeDisabled();
});

test('a free user’s spreader test is there on the next phone', async ({ app, page, browser }) => {
  await app.open('/calculator/spreader');
  await fill(page, {
    'Rate wanted': '2',
    'Strip width': '5',
    'Strip length': '50',
    'The strip took': '8 oz',
  });
  await expect(page.getByText('Keep this setting')).toBeVisible();
  await pick(page, 'Product in the hopper', 'Urea 46-0-0');
  for (const setting of ['3', '3½']) {
    await press(page, 'Save this setting');
    await fill(page, { 'Spreader setting': setting });
    await press(page, 'Save');
    await expect(page.getByText(`Set it to ${setting}`)).toBeVisible();
  }
  await expect
    .poll(() => app.held('spreaderSetting'))
    .toMatchObject([{ name: 'Urea', setting: '3½', lbPer1k: 2, calibrated: true }]);

  const next = await (await browser.newContext()).newPage();
  await signIn(next, app);
  await next.goto('/calculator/spreader');
  await pick(next, 'Product in the hopper', 'Urea 46-0-0');
  await fill(next, { 'Rate wanted': '2' });
  await expect(next.getByText('Set it to 3½')).toBeVisible();
  await fill(next, { 'Rate wanted': '1.5' });
  await expect(next.getByText('You need less now, so start lower.')).toBeVisible();
  await expect(next.getByText('Set it to')).toBeHidden();
});

test('a setting saved for one brand is never given as another’s', async ({ app, page }) => {
  const link = '/calculator?area=5000&n=32&p=0&k=4&by=rate&value=2.5';
  await app.open(link);
  await expect(page.getByText('start low and cross the lawn in two directions')).toBeVisible();
  await press(page, 'Save my setting');
  await fill(page, { 'Product name': 'Turf Food', 'Spreader setting': '3½' });
  await press(page, 'Save');
  await expect(page.getByText('Setting 3½ is saved.')).toBeVisible();

  await page.goto(link);
  await expect(page.getByText('Turf Food 32-0-4 at 2.5 lb per 1,000 sq ft')).toBeVisible();
  await expect(page.getByText('Set it to')).toBeHidden();
  await page.goto(`${link}&name=Turf%20Food`);
  await expect(page.getByText('Set it to 3½')).toBeVisible();
  await page.goto('/combined?area=5000&rows=32-0-4:2.5:name=Turf%20Food,0-0-50:1.5');
  await press(page, 'Mix sheet');
  await expect(page.getByRole('button', { name: /^Spreader for/ })).toContainText([
    'Set it to 3½',
    'No setting is saved',
  ]);
  await page.goto(`${link}&name=Store%20Brand`);
  await expect(page.getByRole('button', { name: 'Save my setting' })).toBeVisible();
  await expect(page.getByText('3½')).toBeHidden();
});
