import { MONDAY, rain, weatherWith, withHours } from '../../../../test/weather';
import { HOUR_MS } from '../../base/dates';
import { byStrictness } from './rules';
import { bestWindow, nextGoodWindow, sprayDays } from './sprayDays';

const MILD = withHours(weatherWith(), { tempF: 70, gustMph: 8 });

const today = (weather, jobs = ['anySpray'], now = MONDAY) =>
  sprayDays(weather, now, jobs)[0].window;
const verdictAt = (readings, job = 'anySpray') => today(withHours(MILD, readings), [job]).verdict;
const at =
  (date, ...hours) =>
  hour =>
    hour.date === date && hours.includes(hour.hour);

describe('any spray', () => {
  test.each([
    [{ windMph: 9.9 }, 'good'],
    [{ windMph: 10 }, 'marginal'],
    [{ windMph: 15 }, 'marginal'],
    [{ windMph: 15.1 }, 'poor'],
    [{ rainProb: 29 }, 'good'],
    [{ rainProb: 30 }, 'poor'],
    [{ tempF: 44.9 }, 'poor'],
    [{ tempF: 45 }, 'good'],
    [{ tempF: 85 }, 'good'],
    [{ tempF: 85.1 }, 'poor'],
    [{ windMph: 12, rainProb: 100 }, 'poor'],
    [{ windMph: null }, 'unknown'],
    [{ windMph: 12, rainProb: null }, 'unknown'],
    [{ windMph: null, tempF: 90 }, 'poor'],
  ])('%j is %s', (readings, rating) => {
    expect(verdictAt(readings).rating).toBe(rating);
  });

  test('the reason is the worst factor, not a lesser one', () => {
    const { breaches } = verdictAt({ windMph: 12, rainProb: 100, tempF: 86 });
    expect(breaches.map(({ factor }) => factor)).toEqual(['rainChance', 'hot']);
  });

  test('rain counts against the 24 hours before it, and no more', () => {
    const weather = withHours(MILD, { rainProb: 60 }, at('2027-06-15', 10));
    expect(today(weather).hours).toMatchObject({ from: 7, to: 11 });
  });

  test('one good hour is not a window', () => {
    const windy = withHours(MILD, { windMph: 20 });
    const lull = (...hours) => today(withHours(windy, { windMph: 5 }, at('2027-06-14', ...hours)));
    expect(lull(9, 11).verdict.rating).toBe('poor');
    expect(lull(2, 3, 4).verdict.rating).toBe('poor');
    expect(lull(9, 10)).toMatchObject({ verdict: { rating: 'good' }, hours: { from: 9, to: 11 } });
  });

  test.each([
    [{ windMph: 2.9 }, 'calm'],
    [{ gustMph: 15.1 }, 'gusty'],
  ])('%j stays good, but ranks lower as %s', (readings, caution) => {
    const weather = withHours(MILD, readings, hour => hour.date === '2027-06-14');
    const days = sprayDays(weather, MONDAY, ['anySpray']);
    expect(nextGoodWindow(days)).toMatchObject({
      date: '2027-06-14',
      verdict: { cautions: [caution] },
    });
    expect(bestWindow(days).date).toBe('2027-06-15');
  });

  test('with no good day, the least bad is the one nearest the limits', () => {
    const gale = withHours(MILD, { windMph: 25 });
    const weather = withHours(gale, { windMph: 16 }, at('2027-06-17', 8, 9));
    expect(bestWindow(sprayDays(weather, MONDAY, ['anySpray']))).toMatchObject({
      date: '2027-06-17',
      hours: { from: 8, to: 10 },
      verdict: { rating: 'poor', breaches: [{ factor: 'wind', value: 16 }] },
    });
  });

  test('a day with no hours is rated by its row', () => {
    const weather = {
      ...weatherWith({ days: { 1: { windMph: [4, 12] }, 2: rain(1) } }),
      hourly: [],
    };
    const ratings = sprayDays(weather, Date.parse('2027-06-14T11:00Z'), ['anySpray'])
      .filter(({ forecast }) => ['2027-06-15', '2027-06-16', '2027-06-17'].includes(forecast.date))
      .map(({ window }) => window.verdict.rating);
    expect(ratings).toEqual(['marginal', 'poor', 'good']);
  });
});

describe('jobs', () => {
  test.each([
    ['weedKiller', { windMph: 9.9 }, 'good'],
    ['weedKiller', { windMph: 10 }, 'poor'],
    ['weedKiller', { gustMph: 15 }, 'good'],
    ['weedKiller', { gustMph: 15.1 }, 'poor'],
    ['granularFertilizer', { rainProb: 100 }, 'good'],
    ['granularFertilizer', { windMph: 12 }, 'marginal'],
    ['granularFertilizer', { soilTempF: 32 }, 'poor'],
    ['granularPestControl', { rainProb: 100 }, 'good'],
    ['leafFeed', { windMph: 12 }, 'marginal'],
    ['preEmergent', { soilTempF: 33, rainIn: 0.01 }, 'good'],
    ['preEmergentSpray', { rainIn: 0.01 }, 'poor'],
    ['preEmergentSpray', { windMph: 10 }, 'poor'],
  ])('%s in %j is %s', (job, readings, rating) => {
    expect(verdictAt(readings, job).rating).toBe(rating);
  });

  test('a cool morning before a hot afternoon suits any spray, but not weed killer', () => {
    const weather = weatherWith({ every: { tmaxF: 90 } });
    expect(today(weather).verdict.rating).toBe('good');
    expect(today(weather, ['weedKiller']).verdict.breaches).toMatchObject([{ factor: 'hotLater' }]);
  });

  test.each([
    [0.24, 'good', false],
    [0.25, 'good', true],
    [0.5, 'good', true],
    [0.99, 'good', false],
    [1, 'poor', false],
  ])('granules before %d in of rain are %s (watered in: %s)', (inches, rating, rainWatersIn) => {
    const { verdict } = today(weatherWith({ days: { 1: rain(inches) } }), ['preEmergent']);
    expect(verdict).toMatchObject({ rating, rainWatersIn });
  });

  test('a leaf feed needs 6 dry hours and no heat within 24', () => {
    const showers = withHours(MILD, { rainProb: 60 }, at('2027-06-14', 16));
    expect(today(showers, ['leafFeed'])).toMatchObject({
      hours: { from: 7, to: 11 },
      verdict: { rating: 'good' },
      rainProb: [5, 5],
    });
    expect(today(weatherWith({ every: { tmaxF: 90 } }), ['leafFeed']).verdict.rating).toBe('poor');
  });

  test('a season that is closed to fertilizer makes feeding poor, and nothing else', () => {
    const now = Date.parse('2027-11-15T06:00-05:00');
    const verdictFor = job => today(weatherWith({ now }), [job], now).verdict;
    expect(verdictFor('granularFertilizer').closure).toMatchObject({ place: 'Suffolk County' });
    const jobs = ['granularFertilizer', 'leafFeed', 'otherGranules', 'anySpray'];
    expect(jobs.map(job => verdictFor(job).rating)).toEqual(['poor', 'poor', 'good', 'good']);
  });

  test('a mix must suit each of its jobs, and takes the strictest one’s name', () => {
    const jobs = byStrictness(['preEmergentSpray', 'anySpray', 'anySpray']);
    expect(jobs).toEqual(['anySpray', 'preEmergentSpray']);
    expect(today(withHours(MILD, { windMph: 12 }), jobs).verdict.rating).toBe('poor');
    expect(today(withHours(MILD, { rainProb: 40 }), jobs).verdict.rating).toBe('poor');
  });
});

describe('time', () => {
  test('a stale copy offers no hour that has passed', () => {
    expect(today(MILD, ['anySpray'], MONDAY + 8 * HOUR_MS).hours).toMatchObject({
      from: 14,
      to: 19,
    });
    expect(today(MILD, ['anySpray'], MONDAY + 12 * HOUR_MS)).toBeNull();
    const days = sprayDays(MILD, MONDAY + 48 * HOUR_MS, ['anySpray']);
    expect([days.length, days[0].forecast.date]).toEqual([5, '2027-06-16']);
  });

  test('the hour under way counts until half of it has gone', () => {
    const from = time => today(MILD, ['anySpray'], Date.parse(`2027-06-14T${time}-04:00`)).hours;
    expect(from('09:29')).toMatchObject({ from: 9, begun: true });
    expect(from('09:30')).toMatchObject({ from: 10, begun: false });
  });

  test('days and hours are the lawn’s, wherever the phone is', () => {
    const now = Date.parse('2027-06-14T23:00Z');
    const windowIn = zone => today(weatherWith({ now, zone }), ['anySpray'], now);
    expect(windowIn('Pacific/Honolulu')).toMatchObject({ date: '2027-06-14', hours: { from: 13 } });
    expect(windowIn('Pacific/Guam')).toMatchObject({ date: '2027-06-15', hours: { from: 9 } });
  });

  test('across a clock change, 24 hours ahead is 25 on the dial', () => {
    const now = Date.parse('2027-03-13T06:00-05:00');
    const weather = withHours(weatherWith({ now }), { rainProb: 60 }, at('2027-03-14', 11));
    expect(today(weather, ['anySpray'], now).hours).toMatchObject({ from: 7, to: 11 });
  });
});
