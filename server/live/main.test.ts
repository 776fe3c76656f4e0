import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { fakeOpenMeteo, refusal } from '../testing/fakeOpenMeteo';
import { openMailbox } from '../testing/mailbox';

const OWNER = 'owner@example.com';
const PHOTO = ['--photo', 'web/public/icon-192.png'];

let weather, plantNet, mailbox;
beforeEach(async () => {
  weather = await fakeOpenMeteo();
  // The stand-in says that it is in New York, and the check holds it to that.
  const offset = { timeZone: 'America/New_York', timeZoneName: 'shortOffset' };
  weather.offsetHours = Number(new Date().toLocaleString('en-US', offset).split('GMT')[1]);
  mailbox = await openMailbox({
    onRcptTo: ({ address }, _, done) => done(address === OWNER ? null : new Error('No such user')),
  });
  plantNet = createServer((request, response) => {
    const maple = { score: 0.9, species: { scientificNameWithoutAuthor: 'Acer rubrum' } };
    const status = request.url.includes('api-key=right') ? 200 : 401;
    request.resume();
    response.writeHead(status).end(JSON.stringify({ results: [maple] }));
  });
  await once(plantNet.listen(0, '127.0.0.1'), 'listening');
});
afterEach(() => Promise.all([weather, plantNet, mailbox].map(server => server.close())));

/** Every provider is a loopback stand-in. */
function checkLive(args, settings = {}) {
  const env = {
    ...weather.env,
    PLANTNET_URL: `http://127.0.0.1:${plantNet.address().port}`,
    PLANTNET_KEY: 'right',
    SMTP_URL: mailbox.url,
    ...settings,
  };
  const command = ['--import', 'tsx', 'server/live/main.ts', ...args];
  return new Promise(resolve =>
    execFile(process.execPath, command, { env }, (error, stdout, stderr) =>
      resolve({ code: error?.code ?? 0, lines: `${stdout}${stderr}`.trim().split('\n') }),
    ),
  );
}

test('providers that answer as we expect all agree', async () => {
  expect(await checkLive([...PHOTO, '--mail-to', OWNER])).toEqual({
    code: 0,
    lines: ['Open-Meteo forecast', 'Open-Meteo archive', 'Pl@ntNet', 'Mail'].map(
      service => `${service}: agrees`,
    ),
  });
  expect(mailbox.linksTo(OWNER)).toHaveLength(1);
});

test('each disagreement is named, and fails the check', async () => {
  weather.forecast = ({ hourly, daily }) => {
    hourly.soil_temperature_6cm.fill(null);
    hourly.temperature_2m[36] = 15.5;
    hourly.precipitation[60] = 2.54;
    daily.et0_fao_evapotranspiration[15] = 3.8;
  };
  weather.archive = refusal(403, 'Not in your plan');
  const args = [...PHOTO, '--mail-to', 'nobody@example.com'];
  expect(await checkLive(args, { PLANTNET_KEY: 'wrong' })).toEqual({
    code: 1,
    lines: [
      'Open-Meteo forecast: DISAGREES',
      '  The hourly soilTempF is missing from 552 of 552 rows.',
      '  The daily et0In is 3.8, outside 0 to 0.8.',
      expect.stringContaining('runs from 50 to 70 °F, but has an hour of 15.5 °F.'),
      expect.stringContaining('has 0 in of rain, but its hours have 2.54 in.'),
      'Open-Meteo archive: DISAGREES',
      expect.stringContaining('403: Not in your plan'),
      'Pl@ntNet: DISAGREES',
      expect.stringContaining('401'),
      'Mail: DISAGREES',
      expect.stringContaining('No such user'),
    ],
  });
});

test('a provider that isn’t set is reported as not checked', async () => {
  const { lines } = await checkLive([], { PLANTNET_KEY: '', SMTP_URL: '' });
  expect(lines.slice(2)).toEqual([
    expect.stringContaining('Pl@ntNet: not checked'),
    expect.stringContaining('Mail: not checked'),
  ]);
});

test('in CI it calls nothing', async () => {
  expect((await checkLive([], { CI: 'true' })).code).toBe(1);
  expect(weather.calls).toEqual([]);
});
