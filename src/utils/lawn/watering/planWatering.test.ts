import { FRONT, inchesOf, on, planWith, watered } from '../../../../test/watering';
import { MONDAY, rain, weatherWith, withHours } from '../../../../test/weather';
import { HOUR_MS } from '../../base/dates';
import { entryFor, nextSteps } from './nextSteps';
import { runTime } from './runTime';

const balanceOf = given => planWith(given).zones[0].balance;
const withDays = days => ({ weather: weatherWith({ days }) });
const gauge = (from, to, inches, readAt = MONDAY) => ({
  kind: 'gauge',
  from: on(from),
  date: on(to),
  inches,
  readAt: new Date(readAt).toISOString(),
});

describe('the weekly sum', () => {
  test('is 1 in, less rain, watering and forecast rain', () => {
    const given = withDays({ [-3]: rain(0.3), 1: rain(0.15) });
    expect(balanceOf({ ...given, waterings: [watered(-5, 0.2)] })).toMatchObject({
      wantedIn: 1,
      rainIn: 0.3,
      wateredIn: 0.2,
      forecastIn: 0.15,
      needIn: 0.35,
    });
  });

  test('covers today and the six days before, and never goes below 0', () => {
    expect(balanceOf(withDays({ [-7]: rain(2) })).needIn).toBe(1);
    expect(balanceOf(withDays({ [-6]: rain(2) })).needIn).toBe(0);
  });

  test.each([
    [1, 49, 0],
    [1, 50, 0.4],
    [2, 100, 0],
  ])('rain in %i days at %i%% counts as %d in', (offset, chance, forecastIn) => {
    expect(balanceOf(withDays({ [offset]: rain(0.4, { chance }) })).forecastIn).toBe(forecastIn);
  });

  test('rain across midnight counts once, whenever it is asked', () => {
    const days = { 0: rain(0.2, { from: 22, to: 24 }), 1: rain(0.2, { from: 0, to: 2 }) };
    const terms = [15, 17, 18.5, 19, 21].map(hours => {
      const { rainIn, forecastIn } = balanceOf({
        ...withDays(days),
        now: MONDAY + hours * HOUR_MS,
      });
      return [rainIn, forecastIn];
    });
    expect(terms).toEqual([
      [0, 0.4],
      [0.1, 0.3],
      [0.2, 0.2],
      [0.3, 0.1],
      [0.4, 0],
    ]);
  });

  test('an old copy’s unlikely rain does not turn into fallen rain', () => {
    const given = withDays({ 0: rain(0.6, { chance: 20 }) });
    expect(balanceOf({ ...given, now: MONDAY + 24 * HOUR_MS }).rainIn).toBe(0);
  });

  test('the 25 hours of a clock change’s day all count', () => {
    const now = Date.parse('2027-11-08T07:00-05:00');
    const weather = withHours(weatherWith({ now }), { rainIn: 0.01 }, h => h.date === '2027-11-07');
    expect(balanceOf({ weather, now }).rainIn).toBe(0.25);
  });

  test('on January 1 it reaches back into December', () => {
    const now = Date.parse('2028-01-01T07:00-05:00');
    const weather = weatherWith({ now, days: { [-2]: rain(0.6) } });
    expect(balanceOf({ weather, now }).needIn).toBe(0.4);
  });

  test('unknown rain is stated, until a gauge reading covers it', () => {
    const weather = withHours(weatherWith(), { rainIn: null }, ({ date }) => date === on(-2));
    expect(planWith({ weather }).unknownDays.rain).toBe(1);
    expect(planWith({ weather, waterings: [gauge(-2, -2, 0.3)] }).unknownDays.rain).toBe(0);
  });
});

describe('a gauge reading', () => {
  const given = withDays({ [-4]: rain(0.2), [-2]: rain(0.1), [-1]: rain(0.3) });

  test('replaces the rain of its own days only', () => {
    expect(balanceOf({ ...given, waterings: [gauge(-2, 0, 0.8)] }).rainIn).toBe(1);
    expect(balanceOf({ ...given, waterings: [gauge(-2, 0, 0)] }).rainIn).toBe(0.2);
  });

  test('counts where the model saw no rain, and a later reading stands over it', () => {
    const first = gauge(-1, 0, 0.6, MONDAY - HOUR_MS);
    expect(balanceOf({ waterings: [first] }).rainIn).toBe(0.6);
    expect(balanceOf({ waterings: [gauge(-1, 0, 0.4), first] }).rainIn).toBe(0.4);
  });

  test('leaves the rain that comes after it was read', () => {
    const later = { ...withDays({ 0: rain(0.5) }), now: MONDAY + 12 * HOUR_MS };
    expect(balanceOf({ ...later, waterings: [gauge(0, 0, 0.1)] }).rainIn).toBe(0.6);
  });
});

describe('the week’s plan', () => {
  test('a dry week is 0.5 in today and 0.5 in three days on', () => {
    const plan = planWith();
    expect(inchesOf(plan)).toEqual([0.5, 0, 0, 0.5, 0, 0, 0]);
    expect(plan.zones[0].days[0].run).toMatchObject({ minutes: 38, cycles: 1 });
    expect(plan.zones[0].shortfallIn).toBe(0);
  });

  test('in the afternoon it starts tomorrow, unless today is the week’s one chance', () => {
    const now = MONDAY + 8 * HOUR_MS;
    expect(inchesOf(planWith({ now }))).toEqual([0, 0.5, 0, 0, 0.5, 0, 0]);
    expect(inchesOf(planWith({ now, profile: { wateringDays: [1] } }))[0]).toBe(1);
  });

  test('“I watered” moves it on', () => {
    const plan = planWith();
    const waterings = nextSteps(plan).map(step => entryFor(step, plan.today));
    expect(inchesOf(planWith({ waterings }))).toEqual([0, 0, 0, 0.5, 0, 0, 0]);
  });

  test('a need under 0.25 in is skipped', () => {
    expect(inchesOf(planWith(withDays({ [-4]: rain(0.76) })))[0]).toBe(0);
    expect(inchesOf(planWith(withDays({ [-4]: rain(0.75) })))[0]).toBe(0.25);
  });

  test('a soaking rain is given days to dry', () => {
    expect(inchesOf(planWith(withDays({ [-1]: rain(0.5) })))).toEqual([0, 0, 0.5, 0, 0, 0, 0.5]);
  });

  test('later rain counts as the plan reaches it', () => {
    expect(inchesOf(planWith(withDays({ 4: rain(1) })))).toEqual([0.5, 0, 0, 0, 0, 0, 0]);
  });

  test.each([
    [[3], [0, 0, 1, 0, 0, 0, 0], 0],
    [[2, 5], [0, 0.5, 0, 0, 0.5, 0, 0], 0],
    [[6, 0], [0, 0, 0, 0, 0, 0.5, 0.5], 0],
    [[], [0, 0, 0, 0, 0, 0, 0], 1],
  ])('allowed weekdays %j give %j, %d in short', (wateringDays, inches, shortfallIn) => {
    const plan = planWith({ profile: { wateringDays } });
    expect([inchesOf(plan), plan.zones[0].shortfallIn]).toEqual([inches, shortfallIn]);
  });

  test('each zone has its own water and its own latest calibration', () => {
    const { zones } = planWith({
      zones: [FRONT, { ...FRONT, id: 'back' }, { ...FRONT, id: 'side' }],
      waterings: [watered(-4, 0.7, 'side')],
      calibrations: [
        { zoneId: 'front', date: '2027-06-01', rateInPerHr: 0.5 },
        { zoneId: 'front', date: '2026-06-01', rateInPerHr: 2 },
      ],
    });
    expect(zones.map(({ days: [day] }) => [day.inches, day.run?.minutes])).toEqual([
      [0.5, 60],
      [0.5, undefined],
      [0.3, undefined],
    ]);
  });

  test.each([
    [{ soilTempF: 44.9 }, 'soil'],
    [{ soilTempF: 45 }, undefined],
    [{ soilTempF: null, tempF: 20 }, 'air'],
  ])('with %j the lawn rests by: %s', (readings, of) => {
    const plan = planWith({ weather: withHours(weatherWith(), readings) });
    expect([plan.resting?.of, nextSteps(plan).length]).toEqual([of, of ? 0 : 1]);
  });

  test('the first-use question is asked until it is answered', () => {
    const asks = waterings => planWith({ waterings }).askIfWatered;
    const no = { kind: 'notWatered', date: on(-60) };
    expect([asks([]), asks([no]), asks([watered(-60, 1)])]).toEqual([true, false, false]);
  });
});

describe('following the weather', () => {
  const profile = { wateringMethod: 'followWeather' };
  const soaked = offset => weatherWith({ every: { et0In: 0.2 }, days: { [offset]: rain(3) } });

  test.each([
    ['Tall fescue', 0.64, 0.5],
    ['Bermuda', 0.48, 0],
  ])('four days after a soaking, %s is %d in short', (grassType, needIn, inches) => {
    const plan = planWith({ profile, weather: soaked(-5), zone: { grassType } });
    expect([plan.zones[0].balance.needIn, inchesOf(plan)[0]]).toEqual([needIn, inches]);
  });

  test('the shortfall stops at 1 in, and forecast rain comes off it', () => {
    const { weather } = withDays({ 1: rain(0.3) });
    expect(balanceOf({ profile, weather })).toMatchObject({ shortIn: 1, needIn: 0.7 });
  });

  test('a heat wave gets more than the weekly inch, which says so', () => {
    const weather = weatherWith({ every: { et0In: 0.3 } });
    expect(inchesOf(planWith({ profile, weather }))).toEqual([0.72, 0, 0, 0.72, 0, 0, 0.72]);
    expect(planWith({ weather }).zones[0].unusualUse).toEqual({ kind: 'more', weeklyIn: 1.68 });
    expect(planWith().zones[0].unusualUse).toBeUndefined();
    const weekly = planWith({ weather, profile: { ...profile, wateringDays: [1] } });
    expect(weekly.zones[0].shortfallIn).toBe(0.68);
  });
});

describe('a timer', () => {
  const timer = (minutes, weekdays = [1, 4]) => ({ timer: { weekdays, minutes } });
  const runs = given =>
    planWith(given)
      .zones[0].days.filter(day => day.action !== 'none')
      .map(({ action, run }) => [action, run?.minutes]);

  test('counts by itself, and is left alone when it is about right', () => {
    expect(balanceOf({ zone: timer(36) }).wateredIn).toBe(0.48);
    expect(runs({ zone: timer(36) })).toEqual([
      ['timerRun', 36],
      ['timerRun', 36],
    ]);
  });

  test('is skipped after rain, or cut', () => {
    expect(runs({ zone: timer(36), ...withDays({ [-1]: rain(0.68) }) })).toEqual([
      ['timerSkip', undefined],
      ['timerCut', 24],
    ]);
  });

  test('is not turned down in a heat wave', () => {
    const actions = et0In =>
      runs({ zone: timer(54), weather: weatherWith({ every: { et0In } }) }).map(
        ([action]) => action,
      );
    expect(actions(0.18)).toEqual(['timerCut', 'timerCut']);
    expect(actions(0.3)).toEqual(['timerRun', 'timerRun']);
  });

  test('a run that the user skipped no longer counts', () => {
    const skipped = { kind: 'timerRun', zoneId: 'front', date: on(-4), inches: 0 };
    expect(balanceOf({ zone: timer(36), waterings: [skipped] }).wateredIn).toBe(0);
  });

  test('short daily runs that add up to the inch are not skipped', () => {
    expect(runs({ zone: timer(11, [0, 1, 2, 3, 4, 5, 6]) })).toEqual(
      Array(7).fill(['timerRun', 11]),
    );
  });

  test('one that gives too little states its shortfall', () => {
    expect(planWith({ zone: timer(15) }).zones[0].shortfallIn).toBe(0.6);
  });

  test('an uncalibrated one is never topped up by hand', () => {
    expect(inchesOf(planWith({ zone: timer(30), calibrations: [] }))).toEqual(Array(7).fill(0));
  });
});

test.each([
  // Clay: 60 × 0.15 ÷ (1.5 − 0.08) = 6.3 min a cycle. Loam: 60 × 0.3 ÷ (1.5 − 0.41) = 16.5.
  ['clay', 4, 5],
  ['loam', 2, 10],
  ['sand', 1, 20],
  [undefined, 1, 20],
])('0.5 in at 1.5 in/h on %s is %i cycles of %i min', (soil, cycles, cycleMinutes) => {
  expect(runTime(0.5, 1.5, soil)).toEqual({ minutes: 20, cycles, cycleMinutes });
});
