// Ordinary sequences in which a figure could be left over, overridden or taken from someone else.
import { audit } from './support/audit';
import { field, fill, paste, pick, press, result, tab } from './support/fields';
import { expect, test } from './support/fixtures';

const zone = (id, name, areaSqFt) => ({ type: 'zone', data: { id, name, areaSqFt } });
const WEED_KILLER = {
  id: 'weeds',
  name: 'Three-way',
  category: 'herbicide',
  form: 'liquid',
  ...{ n: 0, p: 0, k: 0, bagUnit: 'gal', defaultRatePer1k: 1.5, rateUnit: 'fl oz' },
};
const control = page => page.getByRole('checkbox', { name: 'Contains weed' }).click();
const choose = (page, name) => page.getByRole('radio', { name }).click();

async function restart(page, answer) {
  await expect(result(page)).toContainText(answer);
  await page.reload();
  await expect(result(page)).toContainText(answer);
}

test('five products in a row, with restarts and no Start over, carry nothing unseen', async ({
  app,
  page,
}) => {
  await app.open('/calculator');
  await paste(page, 'N', '6-4-0');
  await fill(page, { Area: '5000', 'Bag size': '32', 'It covers': '2500' });
  await restart(page, 'Spread 64 lb');

  await paste(page, 'N', '0-0-7');
  await control(page);
  await pick(page, 'It controls', 'Weed seeds (pre-emergent)');
  await expect(result(page)).toContainText('Enter this label’s rate');
  await page.getByTestId('flag').click();
  await expect(page.getByRole('dialog')).toContainText('its package size and coverage');
  await page.getByRole('dialog').getByRole('button', { name: 'New product' }).click();
  await fill(page, { 'Bag size': '45', 'It covers': '15000' });
  await restart(page, 'Spread 15 lb, about ⅓ of the bag');

  await pick(page, 'It controls', 'Insects or grubs');
  await expect(result(page)).toContainText('Enter this label’s rate');
  await fill(page, { 'Bag size': '14.35', 'It covers': '5000' });
  await restart(page, 'the whole bag');

  await pick(page, 'Pick a product', 'Lime');
  await fill(page, { 'Lime needed': '75', 'Lime’s CCE': '80' });
  await expect(result(page).getByRole('alert')).toContainText('split in 2');
  await restart(page, 'Spread 234 lb now');

  await paste(page, 'N', '25-0-0');
  await expect(result(page)).toContainText('Carried over: CCE');
  await press(page, 'New product');
  await restart(page, 'Spread 14 lb');
  await expect(page.getByTestId('flag')).toBeHidden();
});

test('a typed rate outranks the bottle, and the two are said to disagree', async ({
  app,
  page,
}) => {
  await app.open('/calculator?mode=liquid&area=3200');
  await control(page);
  await fill(page, { 'Label rate': '0.75' });
  await pick(page, 'Label rate unit', 'fl oz/1,000 sq ft');
  await fill(page, { 'Bottle size': '32', 'It covers': '16000' });
  await expect(result(page)).toContainText('Add 2.4 fl oz');
  await expect(result(page)).toContainText('The rate and the bottle disagree');
});

test.describe('in metric', () => {
  test.use({ units: 'metric' });
  test('a link’s 20 g/m² is still 20 once it is marked as weed control', async ({ app, page }) => {
    await app.open('/calculator?area=1076.39&n=10&by=rate&value=4.09632');
    await control(page);
    await pick(page, 'Label rate unit', 'g/m²');
    await expect(field(page, 'Label rate')).toHaveValue('20');
    await expect(result(page)).toContainText('Spread 2 kg');
  });
});

test('a typed area doesn’t return when the zone picked after it is deleted', async ({
  app,
  page,
}) => {
  await app.seed([zone('front', 'Front', 5000), zone('back', 'Back', 2000)]);
  await app.open('/calculator');
  await fill(page, { Area: '9,500', N: '35' });
  await page.getByRole('checkbox', { name: 'Back' }).click();
  await restart(page, 'Spread 4 lb');
  await app.seed([{ ...zone('back', 'Back', 2000), deleted: true }]);
  await page.reload();
  await expect(result(page)).toContainText('Enter the area');
});

test('the solver leaves a typed rate of iron alone', async ({ app, page }) => {
  await app.open('/combined?area=1000&rows=46-0-0::mode=liquid:dry=1');
  await press(page, 'Add a product');
  await paste(page, 'N', '0-0-2');
  await fill(page, { Density: '10', Rate: '4' });
  await page.getByRole('checkbox', { name: 'Find the rates for me' }).click();
  await fill(page, { 'N goal': '0.5', 'K₂O goal': '0.25' });
  await expect(page.getByRole('button', { name: 'Row 2, 0-0-2, 4 fl oz' })).toBeVisible();
  await expect(page.getByRole('checkbox', { name: 'Lock the rate of row 2' })).toBeChecked();
  await expect(result(page)).toContainText('K₂O falls short');
  await fill(page, { 'N goal': 'half' });
  await expect(result(page)).toContainText('Check the goal');
});

test('a mix follows a correction in the library, and is held to its label', async ({
  app,
  page,
}) => {
  await app.makePro();
  await app.seed([{ type: 'product', data: WEED_KILLER }]);
  await app.open('/combined');
  await fill(page, { Area: '4000' });
  await pick(page, 'How it goes on', 'Liquid, in the tank');
  await pick(page, 'Pick a product', 'Three-way');
  await restart(page, '6 fl oz');
  await app.seed([{ type: 'product', data: { ...WEED_KILLER, defaultRatePer1k: 1.25 } }]);
  await page.reload();
  await expect(result(page)).toContainText(' 5 fl oz');
  await fill(page, { 'Label rate': '15' });
  await press(page, 'Mix sheet');
  await expect(page.getByRole('alert')).toContainText('above the label’s 1.25 fl oz');
});

test('each sprayer keeps its settings, and a link changes none of them', async ({ app, page }) => {
  await app.open('/calculator');
  await tab(page, 'Liquid');
  await fill(page, { Area: '10000', N: '0', Rate: '2', 'Tank size': '4' });
  await choose(page, 'Hose-end');
  await fill(page, { 'Carrier water': '5' });
  await choose(page, 'Tank or backpack');
  await pick(page, 'Start from', 'A spot spray (no area)');
  await fill(page, { 'Tank size': '0.25' });
  await pick(page, 'Start from', 'The label’s rate');
  const mine = 'Add 8 fl oz per fill Fill to 4 gal · 3 fills';
  await restart(page, mine);

  await page.goto('/calculator?utm_source=x');
  await expect(result(page)).toContainText(mine);
  await page.goto(
    '/calculator?mode=liquid&area=1000&n=20&density=10&by=n&value=0.5&carrier=2&tank=1',
  );
  await restart(page, 'Add 16 fl oz per fill');
  await press(page, 'Back to my calculation');
  await expect(result(page)).toContainText(mine);
});

test('a pasted name gives its grade, and asks about weed control', async ({ app, page }) => {
  await app.open('/calculator?area=5000');
  await paste(page, 'N', 'Crabgrass Stop 0.21% 18-0-10');
  await expect(field(page, 'N')).toHaveValue('18');
  await expect(result(page)).toContainText('Is it a pesticide?');
  await audit(page);
  await press(page, 'Yes, it does');
  await expect(result(page)).toContainText('Enter the label’s rate');

  await press(page, 'Start over');
  await paste(page, 'N', '24-0-6 or 16-4-8');
  await press(page, '16-4-8');
  await expect(field(page, 'P')).toHaveValue('4');
});

test('a double tap on Start over can still be undone', async ({ app, page }) => {
  await app.open('/calculator');
  await fill(page, { Area: '1000', N: '35' });
  await page.getByRole('button', { name: 'Start over' }).dblclick();
  await expect(result(page)).toContainText('Enter the label’s N-P-K');
  await press(page, 'Undo');
  await expect(result(page)).toContainText('Spread 2 lb');
});

test('the library takes a whole grade, iron and a typed price', async ({ app, page }) => {
  await app.makePro();
  await app.open('/product');
  await press(page, 'Save');
  await expect(page.getByText('Enter a name.')).toBeVisible();
  await paste(page, 'N', '16-4-8');
  await fill(page, { Name: 'Green', 'Iron (Fe)': '2%', Price: '$24.98', 'Bag size': '50 lb.' });
  await press(page, 'Save');
  await expect
    .poll(() => app.held('product'))
    .toMatchObject([{ n: 16, p: 4, k: 8, fe: 2, price: 24.98, bagSize: 50 }]);
  await page.goto('/calculator?area=1000&by=n&value=0.8');
  await pick(page, 'Pick a product', 'Green');
  await expect(result(page)).toContainText('0.1 lb Fe');
});
