import { on } from '../test/watering';
import { MONDAY, rain, weatherWith } from '../test/weather';
import { audit } from './support/audit';
import { expect, test } from './support/fixtures';

const HOUR_MS = 3_600_000;
const FRONT = { id: 'front', name: 'Front', areaSqFt: 5000 };
const CANS = { canDepthsIn: [0.2, 0.2, 0.2], minutes: 15, rateInPerHr: 0.8, uniformityPct: 100 };
const LAWN = [
  { type: 'zone', data: FRONT },
  { type: 'calibration', data: { id: 'cans', zoneId: 'front', date: on(-30), ...CANS } },
];

const answerWeather = (page, handler) => page.route('**/weather?*', handler);

/** Monday at 6 am on the lawn, in the given weather. */
async function given(page, weather = weatherWith()) {
  await page.clock.setFixedTime(MONDAY);
  await answerWeather(page, route => route.fulfill({ json: weather }));
}

const press = (page, name) => page.getByRole('button', { name, exact: true }).first().click();
const show = (page, name) => page.getByRole('tab', { name, exact: true }).click();

test('acceptance 7: offline with an 8-hour-old cache, weather is stale and the calculator works', async ({
  page,
  context,
  app,
}) => {
  await given(page);
  await app.open('/calculator?mode=granular&area=5000&n=24&p=0&k=6&by=n&value=1');
  await expect(page.getByTestId('result')).toContainText('20.8 lb');
  await page.getByText('Good for granular fertilizer: today 7 am').click();
  await expect(page.getByTestId('spray-answer')).toContainText('Best: today 7 am–7 pm');

  await page.clock.setFixedTime(MONDAY + 8 * HOUR_MS);
  await answerWeather(page, route => route.abort('internetdisconnected'));
  await page.reload();
  await expect(page.getByText(/Stale, from 8 hours ago/)).toBeVisible();
  await expect(page.getByTestId('spray-answer')).toContainText('Best: today 2–7 pm');
  await audit(page);

  await page.goto('/calculator?mode=granular&area=5000&n=24&p=0&k=6&by=n&value=1');
  await expect(page.getByTestId('result')).toContainText('20.8 lb');
  await context.setOffline(true);
  await page
    .getByRole('textbox', { name: /area|size/i })
    .first()
    .fill('2500');
  await expect(page.getByTestId('result')).toContainText('10.4 lb');
});

test('with no cache, a failure offers a retry, and an unknown ZIP code asks again', async ({
  page,
  app,
}) => {
  await answerWeather(page, route => route.abort());
  await app.open('/forecast');
  await expect(page.getByText('Weather unavailable')).toBeVisible();
  await audit(page);
  const message = 'No place has the ZIP code 11772.';
  const json = { error: 'unknownZip', message, fields: { zip: message } };
  await answerWeather(page, route => route.fulfill({ status: 404, json }));
  await press(page, 'Retry');
  await expect(page.getByRole('button', { name: 'Change ZIP code' })).toBeVisible();
});

test('the demo shows every rating and a watering plan, on a small phone in the dark', async ({
  page,
  app,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await page.emulateMedia({ colorScheme: 'dark' });
  await app.open('/forecast');
  await expect(page.getByText(/Sample weather/)).toBeVisible();
  await expect(page.getByRole('link', { name: 'Weather data by Open-Meteo.com' })).toBeVisible();
  for (const rating of ['Good', 'Marginal', 'Poor', 'Unknown']) {
    await expect(
      page.getByTestId('spray-day').getByText(rating, { exact: true }).first(),
    ).toBeVisible();
  }
  await audit(page);
  await show(page, 'Watering');
  await expect(page.getByTestId('water-answer')).toContainText('Water the lawn 0.5 in');
  await page.getByRole('button', { name: /Watering settings/ }).click();
  await audit(page);
  await show(page, 'Forecast');
  await expect(page.getByText(/Right for spring pre-emergent/)).toBeVisible();
  await audit(page);
  await page.getByText(/GDD since January 1/).click();
  await expect(page.getByText('Pressure timeline')).toBeVisible();
  await audit(page);
});

test('the job changes the verdict, and a planned spray holds the watering', async ({
  page,
  app,
}) => {
  await given(
    page,
    weatherWith({ every: { windMph: [10, 10] }, days: { 0: { windMph: [5, 5] } } }),
  );
  await app.seed(LAWN);
  await app.open('/forecast');
  const tomorrow = page.getByTestId('spray-day').nth(1);
  await expect(tomorrow).toContainText('Marginal');
  await page.getByRole('radio', { name: 'Weed killer' }).click();
  await expect(tomorrow).toContainText('Too windy');
  await press(page, 'I’ll spray then');
  await expect(page.getByTestId('water-answer')).toContainText(
    'Water Front 0.5 in Wednesday morning',
  );
  await page.getByRole('button', { name: /^Remove: Weed killer/ }).click();
  await expect(page.getByTestId('water-answer')).toContainText('this morning: 38 min');
});

test('a watering and a gauge reading change the plan, and can be undone', async ({ page, app }) => {
  await given(page, weatherWith({ days: { [-1]: rain(0.1) } }));
  await app.seed(LAWN);
  await app.open('/forecast?view=water');
  const answer = page.getByTestId('water-answer');
  await expect(answer).toContainText('Water Front 0.5 in this morning: 38 min');
  await press(page, 'I watered');
  await expect(answer).toContainText('Water Front 0.4 in Thursday morning: 30 min');
  await press(page, 'Undo');
  await expect(answer).toContainText('this morning');

  await press(page, 'Add a gauge reading');
  await press(page, 'Save');
  await expect(page.getByText('Enter a depth.')).toBeVisible();
  await page.getByRole('textbox', { name: 'Rain in the gauge' }).fill('1 1/4');
  await audit(page);
  await press(page, 'Save');
  await expect(page.getByTestId('water-sum')).toContainText('Rain, last 7 days− 1.25 in');
  await page.getByRole('button', { name: /^Remove: Rain gauge/ }).click();

  await press(page, 'Yes');
  await page.getByRole('combobox', { name: 'Day' }).selectOption('Friday');
  await page.getByRole('textbox', { name: 'The sprinkler ran for' }).fill('45');
  await press(page, 'Save');
  await expect(answer).toContainText('Water Front 0.3 in this morning');
  await expect(page.getByText('Was the lawn watered this week?')).toBeHidden();
});

test.describe('a metric phone in Tokyo', () => {
  test.use({ units: 'metric', timezoneId: 'Asia/Tokyo' });

  test('gets the lawn’s own morning, in millimetres', async ({ page, app }) => {
    await given(page);
    await app.seed(LAWN);
    await app.open('/forecast');
    await expect(page.getByTestId('spray-answer')).toContainText('today 7 am–7 pm');
    await expect(page.getByTestId('spray-answer')).toContainText('Wind 8 km/h');
    await expect(page.getByTestId('water-answer')).toContainText('13 mm this morning: 38 min');
  });
});
