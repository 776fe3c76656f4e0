import Papa from 'papaparse';
import { log, product, tree, zone } from '../test/records';
import { audit } from './support/audit';
import { fill, pick, press, tab } from './support/fields';
import { choose, download, PHOTO } from './support/files';
import { expect, test } from './support/fixtures';

test('acceptance 8: three pH readings plot as three points with the 6.0–7.0 band', async ({
  app,
  page,
}) => {
  await app.makePro();
  await app.seed([zone('front')]);
  await app.open('/soil-ph');
  for (const [date, pH] of [
    ['2026-01-01', '6'],
    ['2026-01-11', '5,5'],
    ['2026-02-10', '7'],
  ]) {
    await press(page, 'Add a reading');
    await fill(page, { pH });
    await page.getByLabel('Date').fill(date);
    await press(page, 'Save');
  }
  await expect(page.getByTestId('ph-point')).toHaveCount(3);
  await expect(page.getByText('Optimal 6.0–7.0')).toBeVisible();
  const [first, second, third] = await page
    .getByTestId('ph-point')
    .evaluateAll(points => points.map(({ cx, cy }) => [cx.baseVal.value, cy.baseVal.value]));
  const band = await page
    .getByTestId('ph-band')
    .evaluate(({ y, height }) => [y.baseVal.value, y.baseVal.value + height.baseVal.value]);
  // 10 days of 40, and the readings of 7 and 6 on the band's two edges.
  expect((second[0] - first[0]) / (third[0] - first[0])).toBeCloseTo(0.25, 3);
  expect(band).toEqual([expect.closeTo(third[1], 2), expect.closeTo(first[1], 2)]);
});

test('acceptance 10: closing a season of 5 logs exports 5 rows, empties it and keeps the products', async ({
  app,
  page,
}) => {
  const year = 2027;
  await page.clock.setFixedTime('2027-11-20T12:00-05:00');
  const logs = [1, 2, 3, 4, 5].map(day =>
    log(`log${day}`, { date: `${year}-01-0${day}`, seasonId: `season-${year}` }),
  );
  await app.makePro();
  await app.seed([zone('front'), product('food'), ...logs]);
  await app.open('/seasons');
  await press(page, `Close ${year} and export`);
  const csv = String(await download(page, 'Close the season'));
  expect(Papa.parse(csv, { header: true }).data.map(row => row.Date)).toEqual(
    logs.map(({ data }) => data.date),
  );
  expect(String(await download(page, `Export CSV of ${year}`))).toBe(csv);
  await expect(page.getByRole('button', { name: `Close ${year + 1} and export` })).toBeDisabled();

  await press(page, `View logs of ${year}`);
  await expect(page.getByText('Turf Food (5)')).toBeVisible();
  await pick(page, 'Season', String(year + 1));
  await expect(page.getByText('Nothing logged here')).toBeVisible();
  await page.goto('/products');
  await expect(page.getByRole('button', { name: /^Turf Food 24-0-6/ })).toBeVisible();
});

test('acceptance 12: a photo identified at 0.3 opens the species list', async ({ app, page }) => {
  await app.makePro();
  await app.open('/trees');
  await press(page, 'Add a tree');
  const [reply] = await Promise.all([
    page.waitForResponse('**/trees/identify'),
    choose(page, 'Choose a photo', PHOTO),
  ]);
  expect((await reply.json()).suggestions[0].confidence).toBe(0.3);
  await expect(page.getByRole('heading', { name: 'Pick the species' })).toBeVisible();
  await fill(page, { Search: 'white oak' });
  await page.getByRole('button', { name: 'Quercus alba' }).click();
  await press(page, 'Save');
  await expect(page.getByRole('heading', { name: 'Trees' })).toBeVisible();
  await expect
    .poll(() => app.held('tree'))
    .toMatchObject([{ commonName: 'White oak', idSource: 'library', careDays: { water: 14 } }]);
});

test('a tree’s reminder follows what is logged', async ({ app, page }) => {
  await page.clock.setFixedTime('2027-06-01T12:00-04:00');
  await app.makePro();
  await app.seed([tree('maple')]);
  await app.open('/tree/maple');
  await press(page, 'Log care');
  await page.getByRole('radio', { name: 'pH' }).click();
  await press(page, 'Save');
  await expect(page.getByText('Enter a pH from 3 to 10.')).toBeVisible();
  await page.getByRole('radio', { name: 'Water' }).click();
  await press(page, 'Save');
  await expect(page.getByRole('button', { name: 'Due Jun 15, 2027, in 14 days' })).toBeVisible();
});

test('zones are added, tested with cans, and shared out in the calculator', async ({
  app,
  page,
}) => {
  await app.seed([zone('front', { areaSqFt: 3200 })]);
  await app.open('/zones');
  await press(page, 'Add a zone');
  await fill(page, { Name: 'Back', Area: '800' });
  await press(page, 'Save');
  await press(page, 'Back');
  await tab(page, 'More');
  await page.getByRole('button', { name: 'Tools' }).click();
  await fill(page, { Area: '21,780' });
  await expect(page.getByText('0.5', { exact: true })).toBeVisible();
  await page.getByRole('button', { name: /^Front/ }).click();
  await fill(page, { 'Run time': '15', 'Can 1': '1/4', 'Can 2': '0.2', 'Can 3': '.3' });
  await expect(page.getByText('60 min a week')).toBeVisible();
  await audit(page);
  await press(page, 'Save for this zone');
  await expect(page.getByText('1 in an hour · 80% uniform')).toBeVisible();

  await page.goto('/calculator?mode=liquid&n=0&by=rate&value=2&carrier=1&tank=4');
  for (const name of ['Front', 'Back']) {
    await page.getByRole('checkbox', { name }).click();
  }
  await expect(page.getByText('When it is done: 0.8 gal left')).toBeVisible();
});
