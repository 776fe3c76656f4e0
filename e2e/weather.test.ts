import { later, on, plannedSpray } from '../test/watering';
import { MONDAY, rain, weatherWith } from '../test/weather';
import { audit } from './support/audit';
import { fill, pick } from './support/fields';
import { expect, test } from './support/fixtures';

const HOUR_MS = 3_600_000;
const FRONT = { id: 'front', name: 'Front', areaSqFt: 5000 };
const CANS = { canDepthsIn: [0.2, 0.2, 0.2], minutes: 15, rateInPerHr: 0.8, uniformityPct: 100 };
const LAWN = [
  { type: 'zone', data: FRONT },
  { type: 'calibration', data: { id: 'cans', zoneId: 'front', date: on(-30), ...CANS } },
];

const mild = days => weatherWith({ every: { et0In: 0.15 }, days });

const answerWeather = (page, handler) => page.route('**/weather?*', handler);

/** Monday at 6 am on the lawn, in the given weather. */
async function given(page, weather = mild()) {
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
  await press(page, 'Retry');
  await expect(page.getByText(/That didn’t help. The server can’t be reached/)).toBeVisible();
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
  await expect(page.getByText(/Sample weather/).first()).toBeVisible();
  await expect(page.getByRole('link', { name: 'Weather data by Open-Meteo.com' })).toBeVisible();
  for (const rating of ['Good', 'Marginal', 'Poor', 'Unknown']) {
    await expect(
      page.getByTestId('spray-day').getByText(rating, { exact: true }).first(),
    ).toBeVisible();
  }
  await audit(page);
  await show(page, 'Watering');
  await expect(page.getByTestId('water-answer')).toContainText('Water ½ inch');
  await page.getByRole('button', { name: /Watering settings/ }).click();
  await audit(page);
  await show(page, 'Forecast');
  await expect(page.getByText(/Right for seeding cool-season grass/)).toBeVisible();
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
    weatherWith({ every: { windMph: [10, 10], et0In: 0.1 }, days: { 0: { windMph: [5, 5] } } }),
  );
  await app.seed(LAWN);
  await app.open('/forecast');
  const tomorrow = page.getByTestId('spray-day').nth(1);
  await expect(tomorrow).toContainText('Marginal');
  await page.getByRole('radio', { name: 'Weed killer' }).click();
  await expect(tomorrow).toContainText('Too windy');
  await press(page, 'I’ll spray then');
  await expect(page.getByText('Water ½ inch Wednesday morning: 38 min')).toBeVisible();
  await page.getByRole('button', { name: /^Remove: Weed killer/ }).click();
  await expect(page.getByText('Water ½ inch this morning: 38 min')).toBeVisible();
});

test('a planned spray that turns poor is flagged on Home, and its move can be undone', async ({
  page,
  app,
}) => {
  await given(page, mild({ 2: rain(0.5) }));
  await app.seed([...LAWN, { type: 'watering', data: plannedSpray(2, 'weedKiller') }]);
  await app.open('/');
  await expect(page.getByText(/Now poor: move the weed killer.*90% chance/)).toBeVisible();
  await press(page, 'Pick another time');
  await press(page, 'Move it to then');
  const planned = page.getByRole('button', { name: /^Remove: Weed killer/ });
  await expect(planned).toHaveAccessibleName(/today at 7 am/);
  await press(page, 'Undo');
  await expect(planned).toHaveAccessibleName(/Wednesday at 9 am/);
});

test('a watering and a gauge reading change the plan, and can be undone', async ({ page, app }) => {
  await given(page, mild({ [-1]: rain(0.1) }));
  await app.seed(LAWN);
  await app.open('/forecast?view=water');
  const answer = page.getByTestId('water-answer');
  await expect(answer).toContainText('Water ½ inch this morningRun it 38 min · 1,560 gal');
  await press(page, 'I watered');
  await expect(answer).toContainText('Water 0.4 inch Thursday morningRun it 30 min');
  await press(page, 'Undo');
  await expect(answer).toContainText('this morning');

  await press(page, 'Add a gauge reading');
  await press(page, 'Save');
  await expect(page.getByText('Enter a depth.', { exact: true })).toBeVisible();
  await page.getByRole('textbox', { name: 'Rain in the gauge' }).fill('1 1/4');
  await audit(page);
  await press(page, 'Save');
  await expect(page.getByTestId('water-sum')).toContainText('Rain, last 7 days− 1.25 in');
  await page.getByRole('button', { name: /^Remove: Rain gauge/ }).click();

  await press(page, 'Yes');
  await page.getByRole('combobox', { name: 'Day' }).selectOption('Friday');
  await page.getByRole('textbox', { name: 'The sprinkler ran for' }).fill('45');
  await press(page, 'Save');
  await expect(answer).toContainText('Water 0.3 inch this morning');
  await expect(page.getByText('Was the lawn watered this week?')).toBeHidden();
});

test('the week’s plan is on the first screen, under the answer', async ({ page, app }) => {
  await page.setViewportSize({ width: 390, height: 844 });
  await given(page);
  await app.seed(LAWN);
  await app.open('/forecast?view=water');
  await expect(page.getByTestId('week-plan')).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('img', { name: /^The soil is 52% full now/ })).toBeVisible();
});

test('a double tap skips one run, and Home says when that advice changes', async ({
  page,
  app,
}) => {
  await given(page, mild({ [-1]: rain(2), 2: rain(1) }));
  const timer = { weekdays: [2, 5], minutes: 36 };
  await app.seed([{ type: 'zone', data: { ...FRONT, timer } }, LAWN[1]]);
  await app.open('/forecast?view=water');
  await page.getByRole('button', { name: 'I’ll skip it tomorrow' }).dblclick({ delay: 80 });
  await expect(page.getByTestId('water-answer')).toContainText('Skip Friday’s timer run');
  await press(page, 'I’ll skip it Friday');
  await expect(page.getByText('Timer skipped')).toHaveCount(2);

  const friday = later(4, 5, { days: { [-1]: rain(2) } });
  await page.clock.setFixedTime(friday.now);
  await answerWeather(page, route => route.fulfill({ json: friday.weather }));
  await page.goto('/');
  await expect(page.getByText(/The advice has changed.*Put back today’s timer run/)).toBeVisible();
  await audit(page);
});

test('new seed gets light watering, and weed killer warns of it', async ({ page, app }) => {
  await given(page);
  await app.seed([LAWN[0]]);
  await app.open('/forecast?view=water');
  await page.getByText('Front: timer, soil, new seed or sod').click();
  await page.getByRole('radio', { name: 'New seed' }).click();
  await pick(page, 'Kind of sprinkler', 'Pop-up, fixed spray');
  await audit(page);
  await press(page, 'Save');
  await expect(page.getByTestId('water-answer')).toContainText(
    'Water the new seed twice today0.1 inch, about 4 min each time',
  );
  await show(page, 'Spray days');
  await page.getByRole('radio', { name: 'Weed killer' }).click();
  await expect(page.getByRole('alert')).toContainText('weed killer can kill seedlings');
  await page.goto('/calculator?mode=liquid&pesticide=herbicide&by=rate&value=1.5');
  await expect(page.getByTestId('flag')).toContainText('This can harm new seed');
});

test('catch cans share one unit, and an impossible rate is not saved', async ({ page, app }) => {
  await given(page);
  await app.seed([LAWN[0]]);
  await app.open('/forecast?view=water');
  await press(page, 'Run a catch-can test');
  await pick(page, 'Can 1 unit', 'mm');
  await fill(page, { 'Run time': '30', 'Can 1': '0.1', 'Can 2': '0.1', 'Can 3': '0.1' });
  await press(page, 'Save for this zone');
  await expect(page.getByText(/No lawn sprinkler gives those depths/)).toBeVisible();
  await fill(page, { 'Can 1': '12.7', 'Can 2': '12.7', 'Can 3': '12.7' });
  await press(page, 'Save for this zone');
  await expect(page.getByTestId('water-answer')).toContainText('Run it 30 min');
});

test.describe('a metric phone in Tokyo', () => {
  test.use({ units: 'metric', timezoneId: 'Asia/Tokyo' });

  test('gets the lawn’s own morning, in millimeters', async ({ page, app }) => {
    await given(page);
    await app.seed(LAWN);
    await app.open('/forecast');
    await expect(page.getByTestId('spray-answer')).toContainText('today 7 am–7 pm');
    await expect(page.getByTestId('spray-answer')).toContainText('Wind 8 km/h');
    await page.getByText('Water 13 mm this morning: 38 min').click();
    await press(page, 'I watered');
    await expect(page.getByTestId('water-sum')).toContainText(
      /25.4.mm.*12.7.mm.*Still needed12.7.mm/,
    );
  });
});
