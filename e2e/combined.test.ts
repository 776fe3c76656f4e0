import { audit } from './support/audit';
import { field, fill, paste, pick, press, result } from './support/fields';
import { expect, test } from './support/fixtures';

const expectRows = (page, names) =>
  Promise.all(
    names.map((name, index) =>
      expect(
        page.getByRole('button', { name: `Row ${index + 1}, ${name}`, exact: true }),
      ).toBeVisible(),
    ),
  );

test('acceptance 3: two rows totalling 1.2 lb N show the over-limit warning', async ({
  app,
  page,
}) => {
  await app.open('/calculator');
  await page.getByRole('tab', { name: 'Combined' }).click();
  await expect(page).toHaveURL(/\/combined$/);
  await fill(page, { Area: '5000', Rate: '2.5' });
  await paste(page, 'N', '24-0-6');
  await press(page, 'Add a product');
  await expect(result(page)).toContainText('Partial total');
  await paste(page, 'N', '20-0-0');
  await fill(page, { Rate: '3' });
  await expect(page.getByRole('alert')).toContainText([
    '1.2 lb N is over the limit',
    '1.2 lb N per 1,000 sq ft is over the 1.0 lb limit',
  ]);
  await audit(page);

  await press(page, 'Scale down to the limit');
  await expectRows(page, ['24-0-6, 10.4 lb', '20-0-0, 12.5 lb']);
  await expect(result(page)).not.toContainText('over the');
  await page.reload();
  await expectRows(page, ['24-0-6, 10.4 lb', '20-0-0, 12.5 lb']);
});

test('the solver meets a soil test, and offers what would close a gap', async ({ app, page }) => {
  await app.open('/combined?area=3500&rows=21-22-4,32-0-4,0-0-60&goal=1-0.5-1');
  await expect(result(page)).toContainText('1 7.95 lb 2 5.72 lb 3 4.92 lb');
  await page.goto('/combined?area=1000&rows=32-0-4&goal=--1');
  await expect(result(page)).toContainText('K₂O falls short by 0.875 lb');
  await press(page, 'Add sulfate of potash');
  await expectRows(page, ['32-0-4, None', 'Sulfate of potash 0-0-50, 2 lb']);
});

test('a three-product tank is mixed from the sheet', async ({ app, page }) => {
  await app.open(
    '/combined?area=9000&tank=4&carrier=1&rows=--:1.5:mode=liquid:pesticide=herbicide:name=Amine:is=solubleLiquid:has=amine',
  );
  for (const [product, rate] of [
    ['Urea 46-0-0', '8'],
    ['Ferrous sulfate', '2'],
  ]) {
    await press(page, 'Add a product');
    await pick(page, 'Pick a product', product);
    await fill(page, { Rate: rate });
  }
  await expect(result(page)).toContainText('Two products clash');
  await press(page, 'Mix sheet');
  await expect(page.getByRole('alert')).toContainText(
    'The iron in Ferrous sulfate is known to clash',
  );
  await expect(page.getByRole('button', { name: 'Calibrate the sprayer' })).toBeVisible();
  const tasks = page.getByRole('checkbox');
  const fillShown = page.getByRole('heading', { name: /^Fill/ });
  await expect(fillShown).toHaveText('Fill 1 of 3');
  await expect(tasks).toContainText([
    'Add 2 lb (907 g) of Urea',
    'Add 8 oz (227 g) of Ferrous sulfate, by weight',
    'Add 6 fl oz of Amine',
    'Fill to 4 gal',
    '4,000 sq ft',
  ]);
  await tasks.first().click();
  await page.getByRole('button', { name: 'Start fill 2' }).dblclick();
  await expect(fillShown).toHaveText('Fill 2 of 3');
  await expect(tasks.first()).not.toBeChecked();
  await tasks.nth(3).click();
  await expect(tasks.nth(3)).toBeChecked();

  await page.reload();
  await expect(fillShown).toHaveText('Fill 2 of 3');
  await expect(tasks.nth(3)).toBeChecked();
  await press(page, 'Start fill 3');
  await expect(tasks).toContainText([
    'Add 8 oz (227 g) of Urea',
    'Add 2 oz (57 g) of Ferrous sulfate',
    'Add 3 tbsp (44.4 mL) of Amine',
    'Fill to 1 gal',
    '1,000 sq ft',
  ]);
  await press(page, 'Back');
  await page.goto('/combined/sheet');
  await press(page, 'Previous fill');
  await expect(tasks.nth(3)).toBeChecked();
  await audit(page);
});

test('six rows and the totals share a small phone’s screen', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await app.open('/combined?area=5000&rows=5-0-6:2,6-4-0:2,0-0-50:2,10-10-10:2,3-15-0:2,9-0-0:2');
  const rows = page.getByRole('button', { name: /^Row \d/ });
  await rows.first().evaluate(row => row.scrollIntoView());
  for (const part of [result(page), rows.first(), rows.last()]) {
    await expect(part).toBeInViewport({ ratio: 0.99 });
  }
  await audit(page);
});

test('six solved rows, their amounts and one shared warning fit a small phone', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 680 });
  const fixed = '0-0-0:2:locked=1:name=';
  await app.open(
    `/combined?area=2000&goal=0.46-0.9-0.6&rows=46-0-0,0-45-0,0-0-60,${fixed}Lime,${fixed}Sulfur,${fixed}Gypsum`,
  );
  await expect(result(page)).toContainText(/1\s+2 lb\s+2\s+4 lb\s+3\s+2 lb\s+4\s+4 lb/, {
    useInnerText: true,
  });
  await expect(page.getByText('46-0-0 and 0-0-60: Under 1.5 lb')).toBeVisible();
  const rows = page.getByRole('button', { name: /^Row \d/ });
  await rows.first().evaluate(row => row.scrollIntoView());
  for (const part of [result(page), rows.first(), rows.last()]) {
    await expect(part).toBeInViewport({ ratio: 0.99 });
  }
  await audit(page);
});

test('a goal stays in view when its answer makes the panel grow', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.open('/combined?area=3500&rows=21-22-4,32-0-4,0-0-60');
  await page.getByRole('checkbox', { name: 'Find the rates for me' }).click();
  const goal = field(page, 'K₂O goal');
  await goal.evaluate(input => input.scrollIntoView({ block: 'end' }));
  await goal.press('1');
  await expect(result(page)).toContainText('3 5.83 lb');
  await expect(goal).toBeInViewport({ ratio: 0.99 });
});

test('a row is locked at the solver’s rate, and a removed row can be brought back', async ({
  app,
  page,
}) => {
  await app.open('/combined?area=2000&rows=25-0-0,0-0-50&goal=1--1');
  const row = page.getByRole('button', { name: /^Row 1/ });
  await row.click();
  await page.getByRole('checkbox', { name: 'Lock the rate of row 1' }).click();
  await fill(page, { 'N goal': '0.5', 'K₂O goal': '2' });
  await expect(row).toHaveAccessibleName('Row 1, 25-0-0, 8 lb');
  await expect(page.getByRole('button', { name: 'Row 2, 0-0-50, 8 lb' })).toBeVisible();
  await expect(page.getByText('25-0-0 already passes the N goal')).toBeVisible();

  await press(page, 'Remove this product');
  await expect(row).toHaveAccessibleName('Row 1, 0-0-50, 8 lb');
  await press(page, 'Undo');
  await expect(row).toHaveAccessibleName('Row 1, 25-0-0, 8 lb');
});
