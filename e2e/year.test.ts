import { product, zone } from '../test/records';
import { audit } from './support/audit';
import { fill, pick, press, tab } from './support/fields';
import { expect, test } from './support/fixtures';

const NEW_JERSEY = { zip: '08901', lat: 40.49, lon: -74.45 };
const TEXAS = { zip: '77005', lat: 29.72, lon: -95.43 };

test.use({ viewport: { width: 320, height: 640 } });
test.beforeEach(({ page }) => page.clock.setFixedTime('2027-01-09T12:00-05:00'));

const shown = locator => locator.filter({ visible: true });
const result = page => shown(page.getByTestId('result')).last();
const feeds = page => page.getByRole('list', { name: 'Feeds' }).getByRole('listitem');
const button = (page, name) => page.getByRole('button', { name });

async function liveIn(app, place, grassType) {
  const [profile] = await app.held('profile');
  await app.seed([
    { type: 'profile', data: { ...profile, ...place } },
    zone('front', { grassType }),
  ]);
}

async function openHomeOn(page, day) {
  await page.clock.setFixedTime(`${day}T12:00-05:00`);
  await page.goto('/');
}

test('a free user plans tall fescue in New Jersey from a soil test, and follows it', async ({
  app,
  page,
}) => {
  await liveIn(app, NEW_JERSEY, 'Tall fescue');
  await app.open('/');
  await button(page, 'Plan the year’s feeding').click();
  await fill(page, { N: '24', P: '0', K: '6' });
  // The usual 3 lb in feeds under the state's 0.9: 0.75 ÷ 24% × 5.
  await expect(result(page)).toContainText('4 feeds in 2027');
  await expect(result(page)).toContainText('15.6 lb');

  await fill(page, { 'N goal': '3.2', 'P₂O₅ goal': '0.7', 'K₂O goal': '0.8' });
  await expect(result(page)).toContainText('Short of the phosphate goal');
  await button(page, 'Add Triple superphosphate').click();
  await expect(result(page)).not.toContainText('Short');
  await audit(page);
  await press(page, 'I have a soil test');
  await expect(page.getByText('bans phosphorus')).toBeHidden();

  await press(page, 'Start over');
  await openHomeOn(page, '2027-05-03');
  await button(page, 'Feed was due Apr 27').click();
  await audit(page);
  await press(page, 'Not yet');
  await button(page, /^Today/).click();
  await expect(page.getByRole('heading', { name: 'Mix sheet' })).toBeVisible();
  await expect(shown(page.getByText('16.7 lb')).last()).toBeVisible();

  await openHomeOn(page, '2027-05-04');
  await button(page, 'Feed was due May 3').click();
  await press(page, 'Yes');
  await press(page, 'Save');
  await expect(result(page)).toContainText('3 feeds to go');
  await expect(feeds(page)).toHaveText([
    /Done today/,
    /Sep 1.*16\.7/,
    /Oct 2.*16\.7/,
    /Nov 2.*16\.7/,
  ]);

  await openHomeOn(page, '2027-12-01');
  await expect(button(page, 'Next feed: Apr 27, 2028')).toBeVisible();
});

test('a Pro user plans St. Augustine in Texas from the library, and logs a feed', async ({
  app,
  page,
}) => {
  await liveIn(app, TEXAS, null);
  await app.makePro();
  await app.seed([
    product('food', { price: 32, reapplyDays: null }),
    product('dear', { name: 'Big Brand', n: 32, k: 4, bagSize: 12.5, price: 28 }),
  ]);
  await app.open('/year');
  await press(page, 'Start a plan');
  await expect(result(page)).toContainText('Pick your grass');
  await pick(page, 'Grass', 'St. Augustine');
  await expect(feeds(page)).toHaveText([/Apr 2.*20\.8/, /Jun 25.*20\.8/, /Sep 17.*20\.8/]);
  await expect(page.getByText('2 bags · $64.00')).toBeVisible();
  await button(page, 'Compare bags').click();
  await expect(page.getByText(/per lb of N/)).toHaveText([/3\.33/, /7\.00/]);
  await audit(page);

  await openHomeOn(page, '2027-04-02');
  await button(page, 'Next feed: today').click();
  await button(page, /^Today/).click();
  await expect(result(page)).toContainText('Spread 20.8 lb');
  await press(page, 'Log this');
  await press(page, 'Save');
  await expect.poll(() => app.held('application')).toHaveLength(1);
  await tab(page, 'Home');
  await button(page, 'Next feed: Jun 25').click();
  await expect(feeds(page)).toHaveText([/Logged today/, /Jun 25.*20\.8/, /Sep 17.*20\.8/]);
});

test('on Long Island in January, the calculator names the county’s ban and changes nothing', async ({
  app,
  page,
}) => {
  await app.open('/calculator?area=5000&n=24&p=0&k=6&by=n&value=1');
  await expect(result(page)).toContainText('Spread 20.8 lb');
  await button(page, /^Suffolk County bans lawn fertilizer/).click();
  await expect(page.getByText(/Local Law 41.*Our sources date from 2007/)).toBeVisible();
  await press(page, 'Close');

  await page.clock.setFixedTime('2027-04-02T12:00-04:00');
  await page.reload();
  await expect(result(page)).toContainText('Spread 20.8 lb');
  await expect(page.getByText('Suffolk County')).toBeHidden();
});
