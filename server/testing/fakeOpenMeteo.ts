import { once } from 'node:events';
import { createServer } from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';

const HOUR = 3_600_000;
const DAY = 24 * HOUR;

/** Each variable that Open-Meteo knows and we may ask for, with its unit and a constant value. */
const VARIABLES = {
  temperature_2m: ['°F', 60],
  temperature_2m_max: ['°F', 70],
  temperature_2m_min: ['°F', 50],
  soil_temperature_6cm: ['°F', 55],
  relative_humidity_2m: ['%', 40],
  wind_speed_10m: ['mp/h', 5],
  wind_speed_10m_max: ['mp/h', 8],
  wind_gusts_10m: ['mp/h', 9],
  wind_gusts_10m_max: ['mp/h', 14],
  precipitation: ['inch', 0],
  precipitation_sum: ['inch', 0],
  precipitation_probability: ['%', 3],
  precipitation_probability_max: ['%', 7],
  et0_fao_evapotranspiration: ['inch', 0.15],
  weather_code: ['wmo code', 2],
  is_day: ['', 1],
};

const stamps = (start, count, step, length) =>
  Array.from({ length: count }, (_, row) =>
    new Date(start + row * step).toISOString().slice(0, length),
  );

function section(name, query, time) {
  const names = query[name]?.split(',') ?? [];
  const valueOf = variable =>
    Array.isArray(time) ? time.map(() => VARIABLES[variable][1]) : VARIABLES[variable][1];
  const each = read => Object.fromEntries(names.map(variable => [variable, read(variable)]));
  return {
    [`${name}_units`]: { time: 'iso8601', ...each(variable => VARIABLES[variable][0]) },
    [name]: { time, ...each(valueOf) },
  };
}

function replyTo(path, query, offsetHours) {
  const head = { utc_offset_seconds: offsetHours * 3600, timezone: 'America/New_York' };
  if (path === '/v1/archive') {
    const start = Date.parse(query.start_date);
    const days = (Date.parse(query.end_date) - start) / DAY + 1;
    return { ...head, ...section('daily', query, stamps(start, days, DAY, 10)) };
  }
  const localNow = Date.now() + offsetHours * HOUR;
  const start = (Math.floor(localNow / DAY) - Number(query.past_days)) * DAY;
  const days = Number(query.past_days) + Number(query.forecast_days);
  return {
    ...head,
    ...section('current', query, new Date(localNow).toISOString().slice(0, 16)),
    ...section('hourly', query, stamps(start, days * 24, HOUR, 16)),
    ...section('daily', query, stamps(start, days, DAY, 10)),
  };
}

/**
 * A loopback server that answers as Open-Meteo's docs and source say. Set `forecast` or `archive`
 * to a function that edits the reply, or returns `[status, text, headers]` in its place.
 */
export async function fakeOpenMeteo() {
  const fake = { calls: [], offsetHours: -4, delayMs: 0, mostAtOnce: 0 };
  let running = 0;
  const server = createServer(async (request, response) => {
    const { pathname, searchParams } = new URL(request.url, 'http://localhost');
    const query = Object.fromEntries(searchParams);
    const api = pathname.replace('/v1/', '');
    fake.calls.push({ api, ...query });
    fake.mostAtOnce = Math.max(fake.mostAtOnce, (running += 1));
    await sleep(fake.delayMs);
    const reply = replyTo(pathname, query, fake.offsetHours);
    const [status, text, headers] = (await fake[api]?.(reply)) ?? [200, JSON.stringify(reply)];
    running -= 1;
    response.writeHead(status, { 'content-type': 'application/json', ...headers }).end(text);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${server.address().port}`;
  return Object.assign(fake, {
    env: { OPEN_METEO_URL: url, OPEN_METEO_ARCHIVE_URL: url },
    close() {
      server.close();
      server.closeAllConnections();
    },
  });
}

export const refusal = (status, reason, headers) => () => [
  status,
  JSON.stringify({ error: true, reason }),
  headers,
];
