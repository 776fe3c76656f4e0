import {
  actionsOf,
  at,
  confirmed,
  FRONT,
  gauge,
  inchesOf,
  later,
  on,
  planWith,
  watered,
} from '../../../../test/watering';
import { MONDAY, rain, weatherWith, withHours } from '../../../../test/weather';
import { HOUR_MS } from '../../base/dates';
import { nextGaugeFrom } from './entries';
import { nextSteps } from './nextSteps';

const sumOf = given => planWith(given).zones[0].sum;
const withDays = days => ({ weather: weatherWith({ days }) });

describe('the weekly sum', () => {
  test('is 1 in, less rain, watering and forecast rain', () => {
    const given = withDays({ [-3]: rain(0.3), 1: rain(0.15) });
    expect(sumOf({ ...given, waterings: [watered(-5, 0.2)] })).toMatchObject({
      wantedIn: 1,
      rainIn: 0.3,
      wateredIn: 0.2,
      forecastIn: 0.15,
      needIn: 0.35,
    });
  });

  test('covers today and the six days before, and never goes below 0', () => {
    expect(sumOf(withDays({ [-7]: rain(2) })).needIn).toBe(1);
    expect(sumOf(withDays({ [-6]: rain(2) })).needIn).toBe(0);
  });

  test.each([
    [1, 49, 0],
    [1, 50, 0.4],
    [2, 100, 0],
  ])('rain in %i days at %i%% counts as %d in', (offset, chance, forecastIn) => {
    expect(sumOf(withDays({ [offset]: rain(0.4, { chance }) })).forecastIn).toBe(forecastIn);
  });

  test('rain across midnight counts once, whenever it is asked', () => {
    const days = { 0: rain(0.2, { from: 22, to: 24 }), 1: rain(0.2, { from: 0, to: 2 }) };
    const terms = [
      [0, 21],
      [0, 23],
      [1, 0.5],
      [1, 1],
      [1, 3],
    ].map(([offset, hour]) => {
      const { rainIn, forecastIn } = sumOf(later(offset, hour, { days }));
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
    expect(sumOf({ ...given, now: MONDAY + 24 * HOUR_MS }).rainIn).toBe(0);
  });

  test('an old copy’s likely rain stays a forecast, and is said to be unconfirmed', () => {
    const plan = planWith({ ...withDays({ 0: rain(0.6) }), now: at(1, 6) });
    expect(plan.zones[0].sum).toMatchObject({ rainIn: 0, forecastIn: 0.6 });
    expect(plan.unconfirmedRainIn).toBe(0.6);
  });

  test('the 25 hours of a clock change’s day all count', () => {
    const now = Date.parse('2027-11-08T07:00-05:00');
    const weather = withHours(weatherWith({ now }), { rainIn: 0.01 }, h => h.date === '2027-11-07');
    expect(sumOf({ weather, now }).rainIn).toBe(0.25);
  });

  test('on January 1 it reaches back into December', () => {
    const now = Date.parse('2028-01-01T07:00-05:00');
    const weather = weatherWith({ now, days: { [-2]: rain(0.6) } });
    expect(sumOf({ weather, now }).needIn).toBe(0.4);
  });

  test('unknown rain is stated, until a gauge reading covers it', () => {
    const weather = withHours(weatherWith(), { rainIn: null }, ({ date }) => date === on(-2));
    expect(planWith({ weather }).unknownDays.rain).toBe(1);
    expect(planWith({ weather, waterings: [gauge(-2, -2, 0.3, 23)] }).unknownDays.rain).toBe(0);
  });
});

describe('a gauge reading', () => {
  const given = withDays({ [-4]: rain(0.2), [-2]: rain(0.1), [-1]: rain(0.3) });

  test('replaces the rain of its own days only', () => {
    expect(sumOf({ ...given, waterings: [gauge(-2, 0, 0.8)] }).rainIn).toBe(1);
    expect(sumOf({ ...given, waterings: [gauge(-2, 0, 0)] }).rainIn).toBe(0.2);
  });

  test('covers the time since the last one, and never erases it', () => {
    const monday = gauge(-1, 0, 1);
    const tuesday = later(1, 6);
    expect(nextGaugeFrom(planWith({ ...later(3, 6), waterings: [monday] }))).toBe(on(0));
    expect(sumOf({ ...tuesday, waterings: [gauge(0, 1, 0.1), monday] }).rainIn).toBe(1.1);
    expect(sumOf({ ...tuesday, waterings: [monday, gauge(-3, 1, 0.1)] }).rainIn).toBe(1.1);
    expect(sumOf({ ...tuesday, waterings: [monday, gauge(-1, 0, 0.1)] }).rainIn).toBe(1.1);
  });

  test('leaves the rain that comes after it was read', () => {
    const evening = later(0, 18, { days: { 0: rain(0.5) } });
    expect(sumOf({ ...evening, waterings: [gauge(0, 0, 0.1)] }).rainIn).toBe(0.6);
  });
});

describe('the soil', () => {
  // After a soaking that ends at midnight, cool-season grass uses 0.2 × 0.8 = 0.16 in a day.
  const soaked = offset => weatherWith({ every: { et0In: 0.2 }, days: { [offset]: rain(3) } });

  test.each([
    ['sand', 0.8],
    ['sandyLoam', 1.25],
    [undefined, 1.5],
    ['clay', 1.7],
  ])('%s holds %d in, and loses the rest of a storm', (soil, holdsIn) => {
    expect(planWith({ weather: soaked(-3), zone: { soil } }).zones[0].soil).toEqual({
      holdsIn,
      level: expect.closeTo(1 - 0.32 / holdsIn, 6),
    });
  });

  test('guards the sum: a storm six days ago buys nothing today', () => {
    const [zone] = planWith({ weather: soaked(-6) }).zones;
    expect(zone.sum.needIn).toBe(0);
    expect(zone.days[0]).toMatchObject({ action: 'water', inches: 0.8, need: { by: 'soil' } });
  });

  test('a hot week gets what the grass uses, and never drops below half', () => {
    const weather = weatherWith({ every: { et0In: 0.34 }, days: { [-1]: rain(3) } });
    const plan = planWith({ weather });
    // Three days use 3 × 0.34 × 0.8 = 0.82 in.
    expect(inchesOf(plan)).toEqual([0, 0, 0, 0.85, 0, 0, 0.85]);
    expect(plan.zones[0]).toMatchObject({ thirst: 'high', weeklyUseIn: 1.9 });
  });

  test('forecast rain puts a watering off only while the soil can wait for it to fail', () => {
    const today = et0In =>
      inchesOf(planWith({ weather: weatherWith({ every: { et0In }, days: { 1: rain(1) } }) }))[0];
    expect(today(0.1)).toBe(0);
    // Six days leave 0.96 in missing, and room is left for half of the likely inch.
    expect(today(0.2)).toBe(0.5);
  });

  test.each([
    ['Tall fescue', [0.65, 0, 0, 0, 0.65, 0, 0]],
    ['Bermuda', [0, 0, 0.75, 0, 0, 0, 0]],
  ])('following the weather, %s is refilled as it nears half', (grassType, inches) => {
    const profile = { wateringMethod: 'followWeather' };
    expect(inchesOf(planWith({ profile, weather: soaked(-5), zone: { grassType } }))).toEqual(
      inches,
    );
  });
});

describe('the week’s plan in mild weather', () => {
  const every = { et0In: 0.15 };
  const mild = ({ days, ...given } = {}) =>
    planWith({ weather: weatherWith({ every, days }), ...given });

  test('is the sum’s own: 0.5 in today and 0.5 in three days on', () => {
    const plan = mild();
    expect(inchesOf(plan)).toEqual([0.5, 0, 0, 0.5, 0, 0, 0]);
    expect(plan.zones[0].days[0].run).toMatchObject({ minutes: 38, cycles: 1 });
    expect(plan.zones[0].shortfall).toBeUndefined();
  });

  test('stays at an inch a week when it is followed for a month', () => {
    const waterings = [];
    for (let offset = 0; offset < 28; offset += 1) {
      const [inches] = inchesOf(planWith({ ...later(offset, 6, { every }), waterings }));
      waterings.push(...(inches > 0 ? [watered(offset, inches)] : []));
    }
    expect(waterings.map(({ inches }) => inches)).toEqual(Array(8).fill(0.5));
  });

  test('in the afternoon it starts tomorrow, unless today is the week’s one chance', () => {
    const now = at(0, 14);
    expect(actionsOf(mild({ now })).slice(0, 2)).toEqual(['morningOver', 'water']);
    expect(inchesOf(mild({ now, profile: { wateringDays: [1] } }))[0]).toBe(1);
  });

  test('“I watered” moves it on', () => {
    expect(inchesOf(mild({ waterings: confirmed(mild()) }))).toEqual([0, 0, 0, 0.5, 0, 0, 0]);
  });

  test('a need under 0.25 in is skipped', () => {
    expect(inchesOf(mild({ days: { [-4]: rain(0.76) } }))[0]).toBe(0);
    expect(inchesOf(mild({ days: { [-4]: rain(0.75) } }))[0]).toBe(0.25);
  });

  test.each(['weeklyInch', 'followWeather'])(
    'a storm is one storm across midnight (%s)',
    method => {
      const days = { [-1]: rain(0.2, { from: 22, to: 24 }), 0: rain(0.4, { from: 0, to: 4 }) };
      expect(actionsOf(mild({ days, profile: { wateringMethod: method } }))[0]).toBe('damp');
    },
  );

  test('nothing is watered in likely rain, unless no other day will do', () => {
    const days = { 0: rain(0.12, { from: 3, to: 9 }) };
    expect(actionsOf(mild({ days })).slice(0, 2)).toEqual(['rain', 'water']);
    const [today] = mild({ days, profile: { wateringDays: [1] } }).zones[0].days;
    expect(today).toMatchObject({ action: 'water', afterRain: true });
  });

  test('nothing is watered within 24 hours of a freeze, though the soil is warm', () => {
    const plan = mild({ days: { 1: { tminF: 20, tmaxF: 31 } } });
    expect(actionsOf(plan).slice(0, 3)).toEqual(['freeze', 'freeze', 'water']);
  });

  test.each([
    [{ wateringDays: [3] }, [2]],
    [{ wateringDays: [2, 5] }, [1, 4]],
    // Monday is the 14th.
    [{ wateringDates: 'even' }, [0, 4]],
    [{ wateringDates: 'odd' }, [1, 3]],
    [{ wateringDates: 'odd', wateringDays: [1, 4] }, [3]],
  ])('under the rule %j it waters on days %j', (profile, days) => {
    expect(inchesOf(mild({ profile })).flatMap((inches, day) => (inches ? day : []))).toEqual(days);
  });

  test('with no day allowed, the shortfall is stated', () => {
    // By Sunday 12 days have used 1.44 in, which is 0.69 past half.
    expect(mild({ profile: { wateringDays: [] } }).zones[0].shortfall).toEqual({
      from: on(1),
      inches: 0.69,
      obstacle: 'notAllowed',
    });
  });

  test('the soil is filled before days away, and a trip that outlasts it is stated', () => {
    const away = to => ({ days: { [-1]: rain(2) }, profile: { away: { from: on(4), to } } });
    expect(inchesOf(mild(away(on(8))))).toEqual([0, 0, 0, 0.4, 0, 0, 0]);
    expect(mild(away(on(8))).zones[0].shortfall).toBeUndefined();
    expect(mild(away(on(13))).zones[0].shortfall).toMatchObject({ from: on(10), obstacle: 'away' });
  });

  test('a light watering on the last day before a trip is topped up', () => {
    const profile = { away: { from: on(1), to: on(7) } };
    const waterings = [watered(0, 0.3)];
    const plan = mild({ profile, waterings });
    expect(inchesOf(plan)[0]).toBe(0.7);
    expect(actionsOf(mild({ profile, waterings: [...waterings, ...confirmed(plan)] }))[0]).toBe(
      'done',
    );
  });

  test('each zone has its own water, and its own latest test or kind of sprinkler', () => {
    const { zones } = mild({
      zones: [
        { ...FRONT, sprinkler: 'spray' },
        { ...FRONT, id: 'back', sprinkler: 'spray' },
        { ...FRONT, id: 'side' },
      ],
      waterings: [watered(-4, 0.7, 'side')],
      calibrations: [
        { zoneId: 'front', date: '2027-06-01', rateInPerHr: 0.5 },
        { zoneId: 'front', date: '2026-06-01', rateInPerHr: 2 },
        { zoneId: 'back', date: '2026-06-01', rateInPerHr: 16.3 },
      ],
    });
    expect(
      zones.map(({ days: [day] }) => [day.inches, day.run?.minutes, day.run?.estimated]),
    ).toEqual([
      [0.5, 60, false],
      [0.5, 20, true],
      [0.3, undefined, undefined],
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
