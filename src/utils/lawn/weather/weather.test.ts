import { MONDAY, weatherWith, withHours } from '../../../../test/weather';
import { addDays, daysFrom, HOUR_MS } from '../../base/dates';
import { dailyGdd, gddOf } from './gdd';
import { isStale, lawnTime } from './lawnTime';
import { soilOf } from './soil';

/** Weather whose every day, from the last December on, adds 10 degree days. */
function tenADay(today) {
  const now = Date.parse(`${today}T17:00Z`);
  const day = { tminF: 50, tmaxF: 70 };
  const history = daysFrom('2026-12-01', addDays(today, -1)).map(date => ({ date, ...day }));
  return [{ ...weatherWith({ now, every: day }), history }, now];
}

describe('growing degree days', () => {
  test('a day adds its mean over 50 °F, and a cold one takes nothing away', () => {
    expect([dailyGdd(75, 50), dailyGdd(55, 30)]).toEqual([12.5, 0]);
  });

  test('the total starts again on January 1', () => {
    expect(gddOf(...tenADay('2027-01-01'))).toMatchObject({ total: 0, missingDays: 0 });
    expect(gddOf(...tenADay('2027-01-02')).total).toBe(10);
  });

  test.each([
    [19, ['upcoming', 'upcoming', 'upcoming']],
    [20, ['active', 'upcoming', 'upcoming']],
    [35, ['active', 'upcoming', 'upcoming']],
    [36, ['passed', 'upcoming', 'upcoming']],
    [40, ['passed', 'active', 'upcoming']],
    [90, ['passed', 'active', 'active']],
    [110, ['passed', 'active', 'active']],
    [111, ['passed', 'active', 'passed']],
  ])('after %i such days, crabgrass, dollar spot and grubs are %j', (days, states) => {
    const { stages } = gddOf(...tenADay(addDays('2027-01-01', days)));
    expect(stages.map(({ state }) => state)).toEqual(states);
  });

  test('a window that the forecast reaches has its date', () => {
    const [crabgrass, dollarSpot] = gddOf(...tenADay('2027-01-17')).stages;
    expect(crabgrass).toMatchObject({ state: 'upcoming', toGo: 40, opensOn: '2027-01-20' });
    expect(dollarSpot.opensOn).toBeUndefined();
  });

  test('missing days are counted, and no date is claimed', () => {
    const [weather, now] = tenADay('2027-02-01');
    const history = weather.history
      .filter(({ date }) => date !== '2027-01-05')
      .map(day => (day.date === '2027-01-09' ? { ...day, tminF: null } : day));
    const gdd = gddOf({ ...weather, history }, now);
    expect(gdd).toMatchObject({ total: 290, missingDays: 2 });
    expect(gdd.stages[0].opensOn).toBeUndefined();
  });
});

describe('soil', () => {
  test.each([
    [49.9, 'tooCold', 'tooCold'],
    [50, 'inRange', 'inRange'],
    [55, 'inRange', 'inRange'],
    [55.1, 'tooWarm', 'inRange'],
    [65, 'tooWarm', 'inRange'],
    [65.1, 'tooWarm', 'tooWarm'],
  ])('at %d °F it is %s for pre-emergent and %s for seed', (soilTempF, preEmergent, seeding) => {
    const { hints } = soilOf(
      withHours(weatherWith({ every: { tminF: 40 } }), { soilTempF }),
      MONDAY,
    );
    expect(hints).toEqual({ preEmergent, seeding });
  });

  test.each([
    [19, 'inRange'],
    [20, 'sprouting'],
    [36, 'sprouted'],
  ])('after %i days of 10 GDD, soil at 52 °F is %s for pre-emergent', (days, hint) => {
    const [weather, now] = tenADay(addDays('2027-01-01', days));
    expect(soilOf(withHours(weather, { soilTempF: 52 }), now).hints.preEmergent).toBe(hint);
  });

  test('the mean is of the last 120 hours', () => {
    const cold = withHours(weatherWith(), { soilTempF: 40 });
    const lastDay = ({ at }) => at > MONDAY - 24 * HOUR_MS;
    const weather = withHours(cold, { soilTempF: 60 }, lastDay);
    expect(soilOf(weather, MONDAY)).toMatchObject({ nowF: 60, meanF: 44 });
  });

  test('unknown soil gives no hint', () => {
    const weather = withHours(weatherWith(), { soilTempF: null });
    expect(soilOf(weather, MONDAY)).toEqual({ nowF: null, meanF: null, hints: null });
  });
});

test('a copy is stale after 6 hours', () => {
  const ages = [6 * HOUR_MS, 6 * HOUR_MS + 1];
  expect(ages.map(age => isStale(weatherWith(), MONDAY + age))).toEqual([false, true]);
});

test('the lawn’s clock follows a clock change, and runs on past the last hour', () => {
  const weather = weatherWith({ now: Date.parse('2027-11-06T12:00Z') });
  const at = time => lawnTime(weather, Date.parse(time));
  expect(at('2027-11-07T04:30Z')).toEqual({ date: '2027-11-07', hour: 0 });
  expect(at('2027-11-08T04:30Z')).toEqual({ date: '2027-11-07', hour: 23 });
  expect(at('2027-12-01T04:30Z')).toEqual({ date: '2027-11-30', hour: 23 });
});
