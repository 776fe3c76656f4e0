import fastify from 'fastify';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import zipcodes from 'zipcodes';
import { weatherSchema } from '../../src/types/weather';
import { replyWithError } from '../errors';
import { readSettings } from '../settings';
import { fakeOpenMeteo, refusal } from '../testing/fakeOpenMeteo';
import { endpointsOf } from './openMeteo/openMeteo';
import { weatherRoutes } from './routes';

let upstream;
let app;

const serve = (env = {}, demo = false) =>
  fastify()
    .setErrorHandler(replyWithError)
    .addHook('onRequest', async request => void (request.userId = request.headers.user))
    .register(weatherRoutes, readSettings({ ...upstream.env, ...env }, demo));
const ask = (zip = '11772') => app.inject(`/weather?zip=${zip}`);
const weather = async zip => weatherSchema.parse((await ask(zip)).json());
const callsTo = api => upstream.calls.filter(call => call.api === api);
const setCell = (table, variable, time, value) => {
  table[variable][table.time.indexOf(time)] = value;
};

beforeEach(async () => {
  vi.useFakeTimers({ toFake: ['Date'], now: new Date('2027-06-15T10:20-04:00') });
  upstream = await fakeOpenMeteo();
  app = serve();
});
afterEach(() => {
  upstream.close();
  vi.useRealTimers();
});

describe('the adapter', () => {
  test('gives seven days, hours from 14 days back to 8 ahead, and the year so far', async () => {
    const { daily, hourly, history, ...rest } = await weather();
    expect(rest).toMatchObject({
      zip: '11772',
      timezone: 'America/New_York',
      sample: false,
      soilTempF: 55,
      current: { tempF: 60, windMph: 5, humidityPct: 40 },
    });
    expect(daily).toHaveLength(7);
    expect(daily[0]).toMatchObject({ date: '2027-06-15', tmaxF: 70, tminF: 50, windMph: 8 });
    expect([hourly[0].date, hourly.at(-1).date]).toEqual(['2027-06-01', '2027-06-23']);
    expect([history[0].date, history.at(-1).date]).toEqual(['2027-01-01', '2027-06-14']);
    expect(history.filter(day => day.tmaxF === 70)).toHaveLength(165);
    expect(upstream.calls).toMatchObject([
      { api: 'forecast', latitude: '40.7609', timezone: 'auto', precipitation_unit: 'inch' },
      { api: 'archive', start_date: '2027-01-01', end_date: '2027-05-31' },
    ]);
  });

  test('rain stamped midnight fell in the last hour of the day before', async () => {
    upstream.forecast = ({ hourly }) => setCell(hourly, 'precipitation', '2027-06-15T00:00', 0.3);
    const wet = (await weather()).hourly.filter(hour => hour.rainIn > 0);
    expect(wet).toMatchObject([{ date: '2027-06-14', hour: 23, rainIn: 0.3 }]);
  });

  test('hours after a clock change are on the new clock, though the reply has one offset', async () => {
    vi.setSystemTime(new Date('2027-03-12T12:00-05:00'));
    upstream.offsetHours = -5;
    upstream.forecast = ({ hourly }) => setCell(hourly, 'temperature_2m', '2027-03-14T08:00', 99);
    const sunday = (await weather()).hourly.filter(hour => hour.date === '2027-03-14');
    expect(sunday).toHaveLength(23);
    expect(sunday.find(hour => hour.tempF === 99)).toMatchObject({
      hour: 9,
      at: Date.parse('2027-03-14T13:00Z'),
    });
  });

  test('an hour in which the sun sets is not daylight', async () => {
    upstream.forecast = ({ hourly }) => setCell(hourly, 'is_day', '2027-06-15T21:00', 0);
    const dark = (await weather()).hourly.filter(h => h.date === '2027-06-15' && !h.daylight);
    expect(dark.map(({ hour }) => hour)).toEqual([20, 21]);
  });

  test('a null stays null, and so does a variable that the model lacks', async () => {
    upstream.forecast = reply => {
      reply.current.temperature_2m = null;
      reply.hourly.soil_temperature_6cm.fill(null);
      reply.hourly_units.soil_temperature_6cm = 'undefined';
      setCell(reply.daily, 'precipitation_sum', '2027-06-15', null);
    };
    const { current, soilTempF, daily } = await weather();
    expect([current.tempF, soilTempF, daily[0].rainIn]).toEqual([null, null, null]);
  });

  test('a reply in metric units is converted', async () => {
    upstream.forecast = reply => {
      Object.assign(reply.current_units, { temperature_2m: '°C', wind_speed_10m: 'km/h' });
      Object.assign(reply.current, { temperature_2m: 20, wind_speed_10m: 16.09344 });
    };
    expect((await weather()).current).toMatchObject({ tempF: 68, windMph: expect.closeTo(10) });
  });

  test('on January 1 the archive is not asked, and history is the last 14 days', async () => {
    vi.setSystemTime(new Date('2028-01-01T00:30-05:00'));
    upstream.offsetHours = -5;
    const { history } = await weather();
    expect([history[0].date, history.at(-1).date]).toEqual(['2027-12-18', '2027-12-31']);
    expect(callsTo('archive')).toEqual([]);
  });

  test('a key is sent with each call, and picks the paid hosts', async () => {
    app = serve({ OPEN_METEO_KEY: 'k&y' });
    await ask();
    expect(upstream.calls.map(call => call.apikey)).toEqual(['k&y', 'k&y']);
    expect(endpointsOf({ OPEN_METEO_KEY: 'key' })).toEqual({
      forecast: 'https://customer-api.open-meteo.com/v1/forecast',
      archive: 'https://customer-archive-api.open-meteo.com/v1/archive',
    });
  });

  test('without a key, calls for different places go one at a time', async () => {
    upstream.delayMs = 20;
    vi.setSystemTime(new Date('2027-01-10T12:00Z'));
    await Promise.all(['11772', '02134', '10001'].map(ask));
    expect([upstream.calls.length, upstream.mostAtOnce]).toEqual([3, 1]);
  });
});

describe('failures', () => {
  test.each([
    ['a 200 that breaks off', reply => [200, `${JSON.stringify(reply).slice(0, 900)}Error`], 502],
    ['a huge reply', reply => void (reply.padding = ' '.repeat(3_000_000)), 502],
    ['a short column', reply => void reply.hourly.precipitation.pop(), 502],
    ['an unknown unit', reply => void (reply.hourly_units.wind_speed_10m = 'kn'), 502],
    ['an unknown time zone', reply => void (reply.timezone = 'Mars/Olympus'), 502],
    ['a bad key', refusal(400, 'The supplied API key is invalid.'), 502],
    ['an overload', refusal(503, 'The service is overloaded'), 503],
    ['a request limit', refusal(429, 'Too many concurrent requests'), 503],
  ])('%s is refused, and the next request recovers', async (_name, fault, status) => {
    upstream.forecast = fault;
    expect((await ask()).statusCode).toBe(status);
    upstream.forecast = undefined;
    expect((await ask()).statusCode).toBe(200);
  });

  test('after an hourly limit, nothing is sent until the hour turns', async () => {
    upstream.forecast = refusal(429, 'Hourly API request limit exceeded. Please try again.');
    await ask();
    upstream.forecast = undefined;
    vi.setSystemTime(new Date('2027-06-15T10:59-04:00'));
    expect([(await ask()).statusCode, upstream.calls.length]).toEqual([503, 1]);
    vi.setSystemTime(new Date('2027-06-15T11:00-04:00'));
    expect((await ask()).statusCode).toBe(200);
  });

  // It is 14:20 UTC, and the daily counter clears at midnight UTC.
  test.each([
    ['Daily API request limit exceeded.', undefined, 34_800, '10 hours'],
    ['Daily API request limit exceeded.', '7200', 7200, '2 hours'],
    ['Too many concurrent requests', 'Tue, 15 Jun 2027 14:25:00 GMT', 300, '5 minutes'],
    ['Too many concurrent requests', '99999999', 86_400, '24 hours'],
  ])(
    '“%s” with Retry-After %s is waited out, and says so',
    async (reason, after, seconds, words) => {
      upstream.forecast = refusal(429, reason, after && { 'retry-after': after });
      const refused = await ask();
      expect(refused.headers['retry-after']).toBe(String(seconds));
      expect(refused.json().message).toContain(`Try again in ${words}.`);
      upstream.forecast = undefined;
      vi.setSystemTime(Date.now() + (seconds - 1) * 1000);
      expect([(await ask()).headers['retry-after'], upstream.calls.length]).toEqual(['1', 1]);
      vi.setSystemTime(Date.now() + 1000);
      expect((await ask()).statusCode).toBe(200);
    },
  );

  test('a daily counter that clears a little late does not cost another day', async () => {
    vi.setSystemTime(new Date('2027-06-16T00:00:20Z'));
    upstream.forecast = refusal(429, 'Daily API request limit exceeded.');
    expect((await ask()).headers['retry-after']).toBe('40');
  });

  test('the last good copy is served with its true age', async () => {
    const first = await weather();
    upstream.forecast = refusal(503, 'The service is overloaded');
    vi.setSystemTime(new Date('2027-06-16T09:00-04:00'));
    expect(await weather()).toEqual(first);
    await ask();
    expect(callsTo('forecast')).toHaveLength(2);
  });

  test('when only the archive fails, its days are unknown until it recovers', async () => {
    upstream.archive = refusal(403, 'This API needs the Professional plan');
    const { daily, history } = await weather();
    expect(daily).toHaveLength(7);
    expect(history.filter(day => day.tmaxF === null)).toHaveLength(151);
    upstream.archive = undefined;
    vi.setSystemTime(new Date('2027-06-15T11:00-04:00'));
    expect((await weather()).history.filter(day => day.tmaxF === null)).toEqual([]);
  });

  test('an archive that hangs does not hold up the forecast', async () => {
    upstream.archive = () => new Promise(() => {});
    expect((await weather()).daily).toHaveLength(7);
  });

  test.each([
    ['00000', 404],
    ['117', 400],
    ['11772&zip=10001', 400],
  ])('the ZIP code %s is %i, with no call upstream', async (zip, status) => {
    expect([(await ask(zip)).statusCode, upstream.calls]).toEqual([status, []]);
  });
});

test('one account can’t spend everyone’s quota, and keeps the ZIP codes that it has', async () => {
  vi.setSystemTime(new Date('2027-01-10T12:00Z'));
  const zips = zipcodes.lookupByName('Denver', 'CO').map(({ zip }) => zip);
  const statusOf = async (user, zip) =>
    (await app.inject({ url: `/weather?zip=${zip}`, headers: { user } })).statusCode;
  const statuses = [];
  for (const zip of zips.slice(0, 22)) {
    statuses.push(await statusOf('greedy', zip));
  }
  expect(statuses).toEqual([...Array(20).fill(200), 429, 429]);
  expect(upstream.calls).toHaveLength(20);

  expect([await statusOf('other', zips[20]), await statusOf('greedy', zips[20])]).toEqual([
    200, 200,
  ]);
  vi.setSystemTime(new Date('2027-01-10T23:00Z'));
  expect([await statusOf('greedy', zips[0]), await statusOf('greedy', zips[21])]).toEqual([
    200, 429,
  ]);
  vi.setSystemTime(new Date('2027-01-11T00:00Z'));
  expect(await statusOf('greedy', zips[21])).toBe(200);
});

describe('the cache', () => {
  test('simultaneous requests share one call to each API', async () => {
    const replies = await Promise.all(Array.from({ length: 50 }, () => ask()));
    expect(new Set(replies.map(reply => reply.body)).size).toBe(1);
    expect(upstream.calls).toHaveLength(2);
  });

  test('a copy lasts 30 minutes, and never past the lawn’s midnight', async () => {
    const callsAt = async time => {
      vi.setSystemTime(new Date(`2027-06-${time}-04:00`));
      await ask();
      return callsTo('forecast').length;
    };
    const counts = [];
    for (const time of ['15T23:20', '15T23:49', '15T23:50', '16T00:01']) {
      counts.push(await callsAt(time));
    }
    expect(counts).toEqual([1, 1, 2, 3]);
  });

  test('only the history that is not yet held is fetched', async () => {
    await ask();
    vi.setSystemTime(new Date('2027-06-20T12:00-04:00'));
    await ask();
    vi.setSystemTime(new Date('2027-07-10T12:00-04:00'));
    await ask();
    expect(callsTo('archive').slice(1)).toMatchObject([
      { start_date: '2027-06-20', end_date: '2027-06-25' },
    ]);
  });
});

test.each(['11772', '96910', '96799', '00601'])(
  'the demo serves sample weather for %s, dated from today, with no call upstream',
  async zip => {
    app = serve({}, true);
    const { sample, daily, history } = await weather(zip);
    expect([sample, daily.length, upstream.calls]).toEqual([true, 7, []]);
    expect(daily[0].date).toMatch(/^2027-06-1[56]$/);
    expect(history.every(day => day.tmaxF !== null)).toBe(true);
  },
);
