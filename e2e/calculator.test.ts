import { audit } from './support/audit';
import { expect, signIn, test } from './support/fixtures';
import { field, fill, paste, pick, result } from './support/fields';

const zone = (id, name, areaSqFt) => ({ type: 'zone', data: { id, name, areaSqFt } });
const mode = (page, name) => page.getByRole('tab', { name, exact: true }).click();

test('acceptance 1: 24-0-6 at 1.0 lb N on a 5,000 sq ft zone is 20.8 lb', async ({ app, page }) => {
  await app.seed([zone('front', 'Front', 5000), zone('back', 'Back', 800)]);
  await app.open('/calculator');
  await expect(result(page)).toContainText('Enter the area');
  await page.getByRole('checkbox', { name: 'Front' }).click();
  await fill(page, { N: '24', P: '0', K: '6', 'Target N': '1.0' });
  await expect(result(page)).toContainText('Spread 20.8 lb');
  await expect(result(page)).toContainText('0.25 lb K₂O');
  await expect(result(page)).not.toContainText('over the');
  await audit(page);
});

test('acceptance 2: 20-0-0 at 10 lb/gal is 0.25 gal, at 16 fl oz per gallon', async ({
  app,
  page,
}) => {
  await app.open('/calculator');
  await mode(page, 'Liquid');
  await fill(page, {
    Area: '1000',
    N: '20',
    P: '0',
    K: '0',
    Density: '10',
    'Target N': '0.5',
    'Carrier water': '2',
  });
  await expect(result(page)).toContainText('0.25 gal');
  await expect(result(page)).toContainText('16 fl oz per gallon');
  await audit(page);
});

test('numbers are read as people type them, and never rewritten', async ({ app, page }) => {
  await app.open('/calculator?n=24&by=n&value=1');
  const forms = {
    '5,000': '5,000',
    '5 000': '5,000',
    '0,5': '0.5',
    '.5': '0.5',
    '1,25': '1.25',
    '1/2': '0.5',
    '1 1/2': '1.5',
    '½': '0.5',
    ' 750 ': '750',
  };
  for (const [typed, read] of Object.entries(forms)) {
    await field(page, 'Area').fill('');
    await field(page, 'Area').pressSequentially(typed);
    await expect(field(page, 'Area')).toHaveValue(typed);
    await expect(result(page)).toContainText(`On ${read} sq ft`);
  }
  await field(page, 'Area').fill('0.');
  await expect(field(page, 'Area')).toHaveValue('0.');
  await field(page, 'Area').fill('lots');
  await expect(page.getByText('Type a number, such as')).toBeVisible();
  await expect(result(page)).toContainText('Check the area');
});

test('an analysis can be pasted or typed whole', async ({ app, page }) => {
  const values = () => Promise.all(['N', 'P', 'K'].map(name => field(page, name).inputValue()));
  await app.open('/calculator');
  await paste(page, 'N', '24 – 0 – 6');
  await expect.poll(values).toEqual(['24', '0', '6']);
  await field(page, 'N').fill('');
  await field(page, 'N').pressSequentially('10-10-10');
  await field(page, 'N').blur();
  await expect.poll(values).toEqual(['10', '10', '10']);
});

test('a bag’s own rate is the starting point, and it all survives a restart', async ({
  app,
  page,
}) => {
  await app.open('/calculator');
  await fill(page, { Area: '3200', N: '32', P: '0', K: '4' });
  await field(page, 'Bag size').fill('12.5');
  await field(page, 'It covers').pressSequentially('5000');
  await expect(field(page, 'It covers')).toHaveValue('5000');
  await page.getByRole('button', { name: 'Price and more' }).click();
  await field(page, 'Price').fill('25');
  await expect(result(page)).toContainText('Spread 8 lb, about ⅔ of the bag');
  await page.reload();
  await expect(result(page)).toContainText('Spread 8 lb, about ⅔ of the bag');
  await expect(page.getByText('$16.00')).toBeVisible();
});

test('a weed-and-feed takes only its label’s rate, in a unit that the user picks', async ({
  app,
  page,
}) => {
  await app.open('/calculator?area=5000&n=28&k=3');
  await page.getByRole('checkbox', { name: 'Contains weed' }).click();
  await expect(page.getByLabel('Start from').locator('option')).toHaveText([
    'The label’s rate',
    'What this bag covers',
    'An amount that I used',
  ]);
  await fill(page, { 'Label rate': '2.9' });
  await expect(result(page)).toContainText('Pick the rate’s unit');
  await pick(page, 'Label rate unit', 'lb/1,000 sq ft');
  await expect(result(page)).toContainText('Spread 14.5 lb');
  await pick(page, 'Start from', 'An amount that I used');
  await fill(page, { 'Amount used': '16' });
  await expect(page.getByText('above the label’s 2.9 lb')).toBeVisible();
});

test('the area can be measured, and the sprayer calibrated', async ({ app, page }) => {
  await app.open('/calculator?mode=liquid&dry=1&n=46&by=n&value=0.23&tank=4');
  await page.getByRole('button', { name: 'Measure by shapes' }).click();
  await fill(page, { Length: '100', Width: '50' });
  await audit(page);
  await page.getByRole('button', { name: 'Use this area' }).click();
  await page.getByRole('button', { name: 'Calibrate' }).click();
  await fill(page, { 'Patch area': '500', 'Water used': '1' });
  await audit(page);
  await page.getByRole('button', { name: 'Use this rate' }).click();
  await expect(result(page)).toContainText('Weigh 1 lb (454 g) per fill');
  await page.reload();
  await expect(page.getByText('From your calibration.')).toBeVisible();
  await expect(page.getByText('The last fill').locator('..')).toContainText(
    /8 oz \(227 g\).*2 gal/,
  );
});

test('a sprayer calibrated on one phone is offered on the next', async ({ app, page, browser }) => {
  await app.open('/calculator/sprayer');
  await fill(page, { 'Patch area': '400', 'Water used': '1' });
  await page.getByRole('button', { name: 'Use this rate' }).click();
  await expect.poll(async () => (await app.held('profile'))[0].sprayerGalPer1k).toBe(2.5);

  const next = await (await browser.newContext()).newPage();
  await signIn(next, app);
  await next.goto('/calculator?mode=liquid&dry=1&area=2000&n=46&by=n&value=0.23');
  await expect(next.getByText('This isn’t what your sprayer was measured')).toBeVisible();
  await next.getByRole('button', { name: 'Use my 2.5 gal per 1,000 sq ft' }).click();
  await expect(result(next)).toContainText('fill to 5 gal');
  await expect(next.getByText('From your calibration.')).toBeVisible();
});

test('the last calculation never shows as a link’s answer', async ({ app, page }) => {
  await app.open('/calculator?area=5000&n=24&p=0&k=6&by=n&value=1');
  await expect(page.getByText('On the lawn', { exact: true })).toBeVisible();
  await page.addInitScript(() => {
    window.seen = new Set();
    new MutationObserver(() =>
      window.seen.add(/Spread \S+ lb/.exec(document.body?.textContent)?.[0]),
    ).observe(document, { childList: true, characterData: true, subtree: true });
  });
  await page.goto('/calculator?area=1000&n=25&p=0&k=0&by=n&value=1');
  await expect(result(page)).toContainText('Spread 4 lb');
  expect(await page.evaluate(() => [...window.seen].filter(Boolean))).toEqual(['Spread 4 lb']);
});

test('a shared calculation opens from its link', async ({ app, page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await app.open('/calculator?mode=granular&area=5000&n=24&p=0&k=6&by=n&value=1&bag=40&price=32');
  await page.getByRole('button', { name: 'Share' }).click();
  await expect(page.getByText('Copied')).toBeVisible();
  const text = await page.evaluate(() => navigator.clipboard.readText());
  expect(text).toContain('Spread 20.8 lb');
  await fill(page, { Area: '1', N: '1' });
  await page.goto(text.split('\n').at(-1));
  await expect(result(page)).toContainText('Spread 20.8 lb');
  await page.goto('/calculator?area=lots');
  await expect(page.getByRole('dialog')).toContainText('“area” is not a plain number');
});

test.describe('in metric, on a phone that writes decimal commas', () => {
  test.use({ units: 'metric', locale: 'de-DE' });
  test('a link’s values are converted, and typed ones read by the locale', async ({
    app,
    page,
  }) => {
    await app.open('/calculator?area=5000&n=24&p=0&k=6&by=n&value=1');
    await expect(result(page)).toContainText('Spread 9,45 kg');
    await expect(field(page, 'Area')).toHaveValue('464,5');
    await fill(page, { Area: '1.000', 'Target N': '2,4' });
    await expect(result(page)).toContainText('Spread 10 kg');
    await expect(result(page)).toContainText('On 1.000 m² · 10 g per m²');
  });
});
