import fc from 'fast-check';
import { FRONT, inchesOf, on, plannedSpray, planWith, watered } from '../../../../test/watering';
import { MONDAY, rain, weatherWith } from '../../../../test/weather';
import { HOUR_MS, weekdayOf } from '../../base/dates';
import { sum } from '../../base/numbers';
import { aftercarePlan } from './treatments';

const PRODUCTS = [
  { id: 'weeds', category: 'herbicide', form: 'liquid' },
  { id: 'barrier', category: 'preEmergent', form: 'granular' },
  { id: 'grubs', category: 'insecticide', form: 'liquid', aftercare: 'waterIn' },
  { id: 'lime', category: 'other', form: 'granular', aftercare: 'none' },
];
const logged = (offset, ...ids) => ({
  products: PRODUCTS,
  applications: ids.map(productId => ({ productId, zoneId: 'front', date: on(offset) })),
});
const WET = weatherWith({ days: { [-1]: rain(1.5) } });

describe('keep dry', () => {
  test('a planned spray holds watering to the end of the next day', () => {
    const plan = planWith({ waterings: [plannedSpray(0, 'weedKiller')] });
    expect(inchesOf(plan)).toEqual([0, 0, 0.5, 0, 0, 0.5, 0]);
  });

  test('a logged one does the same, in its own zone only', () => {
    const { zones } = planWith({
      ...logged(-1, 'weeds'),
      zones: [FRONT, { ...FRONT, id: 'back' }],
    });
    expect(zones.map(({ days }) => days.findIndex(day => day.inches > 0))).toEqual([1, 0]);
  });

  test('a timer is told to skip', () => {
    const zone = { timer: { weekdays: [1, 4], minutes: 36 } };
    const [today] = planWith({ ...logged(-1, 'weeds'), zone }).zones[0].days;
    expect(today).toMatchObject({ action: 'timerSkip', why: 'held' });
  });

  test('a product that needs no aftercare changes nothing', () => {
    expect(inchesOf(planWith(logged(0, 'lime')))).toEqual(inchesOf(planWith()));
  });
});

describe('water in', () => {
  test.each(['barrier', 'grubs'])('%s asks for 0.25 in, even after a wet week', id => {
    expect(inchesOf(planWith({ weather: WET, ...logged(0, id) })).slice(0, 4)).toEqual([
      0.25, 0, 0, 0,
    ]);
  });

  test('it asks for 0.5 in on a dry lawn, and that counts for the week', () => {
    const plan = planWith({ waterings: [plannedSpray(0, 'granularFertilizer')] });
    expect(inchesOf(plan)).toEqual([0.5, 0, 0, 0.5, 0, 0, 0]);
    expect(plan.zones[0].days[0].action).toBe('waterIn');
  });

  test('rain within 3 days does it, and so does a logged watering', () => {
    const rainIn = offset => weatherWith({ days: { [-1]: rain(1.5), [offset]: rain(0.3) } });
    const asks = given => inchesOf(planWith({ ...logged(0, 'barrier'), ...given }))[0];
    expect(asks({ weather: rainIn(3) })).toBe(0);
    expect(asks({ weather: rainIn(4) })).toBe(0.25);
    expect(asks({ weather: WET, waterings: [watered(0, 0.25)] })).toBe(0);
  });

  test('the timer’s run before it went down does not', () => {
    const zone = { timer: { weekdays: [1], minutes: 75 } };
    const plan = planWith({ ...logged(0, 'barrier'), zone, now: MONDAY + 8 * HOUR_MS });
    expect(plan.zones[0].days[0]).toMatchObject({ action: 'waterIn', inches: 0.25 });
  });

  test('in a mix, keep-dry comes first and water-in follows', () => {
    const planned = { waterings: [plannedSpray(0, 'weedKiller', 'preEmergentSpray')] };
    for (const given of [planned, logged(0, 'weeds', 'barrier')]) {
      expect(inchesOf(planWith({ weather: WET, ...given })).slice(0, 4)).toEqual([0, 0, 0.25, 0]);
    }
  });

  test('it warns, beforehand too, when neither rain nor an allowed day comes in time', () => {
    const spray = plannedSpray(0, 'preEmergent');
    const friday = planWith({ profile: { wateringDays: [5] }, waterings: [spray] });
    expect(friday.zones[0].unmetWaterIns).toEqual([on(3)]);
    expect(aftercarePlan(friday.outlook, spray).waterIn).toEqual({ by: 'nothing' });
    const thursday = planWith({ profile: { wateringDays: [4] }, waterings: [spray] });
    expect(thursday.zones[0].unmetWaterIns).toEqual([]);
    expect(aftercarePlan(thursday.outlook, spray).waterIn).toEqual({ by: 'watering', date: on(3) });
  });
});

describe('following the plan for four dry weeks', () => {
  const mornings = Array.from({ length: 34 }, (_, offset) => {
    const now = MONDAY + offset * 24 * HOUR_MS;
    return { now, weather: weatherWith({ now }) };
  });

  function follow(start, profile, sprays = []) {
    const done = [];
    for (let offset = start; offset < start + 28; offset += 1) {
      const [inches] = inchesOf(
        planWith({ ...mornings[offset], profile, waterings: [...sprays, ...done] }),
      );
      done.push(...(inches > 0 ? [watered(offset, inches)] : []));
    }
    return done;
  }

  test('averages 0.9–1.1 in a week, for every choice of allowed days', () => {
    for (let choice = 1; choice < 128; choice += 1) {
      const wateringDays = [0, 1, 2, 3, 4, 5, 6].filter(day => Math.floor(choice / 2 ** day) % 2);
      const done = follow(0, { wateringDays });
      const weekly = sum(done.map(({ inches }) => inches)) / 4;
      expect({ wateringDays, inRange: weekly >= 0.9 && weekly <= 1.1 }).toMatchObject({
        inRange: true,
      });
    }
  });

  test('never waters during a hold, on a barred day, or more than 1 in at once', () => {
    const spray = fc.tuple(
      fc.nat(33),
      fc.subarray(['weedKiller', 'anySpray', 'preEmergent'], { minLength: 1 }),
    );
    const story = fc.record({
      start: fc.nat(6),
      wateringDays: fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
      wateringMethod: fc.constantFrom('weeklyInch', 'followWeather'),
      sprays: fc.array(spray, { maxLength: 5 }),
    });
    fc.assert(
      fc.property(story, ({ start, sprays, ...profile }) => {
        const held = sprays
          .filter(([, jobs]) => jobs.some(job => job !== 'preEmergent'))
          .flatMap(([offset]) => [on(offset), on(offset + 1)]);
        const planned = sprays.map(([offset, jobs]) => plannedSpray(offset, ...jobs));
        for (const { date, inches } of follow(start, profile, planned)) {
          expect(held).not.toContain(date);
          expect(profile.wateringDays).toContain(weekdayOf(date));
          expect(inches).toBeLessThanOrEqual(1);
        }
      }),
      { numRuns: 40 },
    );
  });
});
