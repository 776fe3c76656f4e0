import {
  actionsOf,
  applied,
  at,
  confirmed,
  FRONT,
  gauge,
  inchesOf,
  later,
  on,
  plannedSpray,
  planWith,
  recordsWith,
  watered,
} from '../../../../test/watering';
import { MONDAY, rain, weatherWith } from '../../../../test/weather';
import { waterOrderEntry } from './entries';
import { previewSpray } from './previewSpray';

const SOAKED = { [-1]: rain(1.5) };
const WET = weatherWith({ days: SOAKED });
const logged = (offset, ...ids) => ({ applications: ids.map(id => applied(id, offset)) });
const waterInOf = given => planWith(given).zones[0].waterIns[0];

describe('keep dry', () => {
  test('a planned spray holds watering to the end of the next day', () => {
    const plan = planWith({ waterings: [plannedSpray(0, 'weedKiller')] });
    expect(actionsOf(plan).slice(0, 3)).toEqual(['held', 'held', 'water']);
  });

  test('soil that would not last through the hold is watered before it', () => {
    const plan = planWith({ weather: WET, waterings: [plannedSpray(4, 'weedKiller')] });
    expect(inchesOf(plan)).toEqual([0, 0, 0, 0.45, 0, 0, 0.5]);
  });

  test('a logged one holds its own zone only', () => {
    const { zones } = planWith({
      ...logged(-1, 'weeds'),
      zones: [FRONT, { ...FRONT, id: 'back' }],
    });
    expect(zones.map(({ days }) => days.findIndex(day => day.inches > 0))).toEqual([1, 0]);
  });

  test('a product that needs no aftercare changes nothing', () => {
    expect(inchesOf(planWith(logged(0, 'lime')))).toEqual(inchesOf(planWith()));
  });
});

describe('water in', () => {
  test.each(['barrier', 'grubs'])('%s asks for 0.25 in, even after a wet week', id => {
    expect(inchesOf(planWith({ weather: WET, ...logged(0, id) })).slice(0, 2)).toEqual([0.25, 0]);
  });

  test('it asks for 0.5 in on a dry lawn, and 0.25 in on one that is resting', () => {
    const today = weather => planWith({ weather, ...logged(0, 'barrier') }).zones[0].days[0];
    expect(today(weatherWith())).toMatchObject({ action: 'waterIn', inches: 0.5 });
    expect(today(weatherWith({ every: { soilTempF: 42 } })).inches).toBe(0.25);
  });

  test('in a mix, keep-dry comes first and water-in follows', () => {
    const planned = { waterings: [plannedSpray(0, 'weedKiller', 'preEmergentSpray')] };
    for (const given of [planned, logged(0, 'weeds', 'barrier')]) {
      expect(inchesOf(planWith({ weather: WET, ...given })).slice(0, 4)).toEqual([0, 0, 0.25, 0]);
    }
  });

  test('a timer’s later run does it, and its run that morning does not', () => {
    const zone = { timer: { weekdays: [1], minutes: 75 } };
    expect(actionsOf(planWith({ ...logged(0, 'barrier'), zone, now: at(0, 14) }))[0]).toBe(
      'waterIn',
    );
    const plan = planWith({ ...logged(-1, 'barrier'), zone });
    expect([actionsOf(plan)[0], plan.zones[0].waterIns[0].met.on]).toEqual(['timerRun', on(0)]);
  });

  test('it is late, and that is told beforehand, when no rain or allowed day comes in time', () => {
    const spray = plannedSpray(0, 'preEmergent');
    const preview = weekday =>
      previewSpray(
        weatherWith(),
        MONDAY,
        recordsWith({ profile: { wateringDays: [weekday] } }),
        spray,
      ).waterIn;
    expect(preview(4)).toMatchObject({ late: false, met: { by: 'watering', on: on(3) } });
    expect(preview(5)).toMatchObject({ late: true, dueOn: on(3), met: { on: on(4) } });
  });
});

describe('only water that came after the product counts', () => {
  const afternoon = { ...later(0, 17), applications: [applied('barrier', 0, 16.5)] };

  test.each([
    ['that morning’s watering', confirmed(planWith())],
    ['a gauge reading from before', [gauge(-1, 0, 0.6)]],
    ['a gauge reading that spans it', [gauge(-1, 0, 0.6, 17)]],
  ])('%s does not, and the user is asked', (_, waterings) => {
    const plan = planWith({ ...afternoon, waterings });
    expect([actionsOf(plan)[0], plan.zones[0].waterIns[0].orderUnknown]).toEqual(['waterIn', true]);
  });

  test('the answer settles it, but not for a product that is logged afterwards', () => {
    const answered = (cameAfter, hour) => ({
      ...afternoon,
      waterings: [
        watered(0, 0.5),
        waterOrderEntry(on(0), cameAfter, new Date(at(0, hour)).toISOString()),
      ],
    });
    expect(waterInOf(answered(true, 17))).toBeUndefined();
    expect(waterInOf(answered(false, 17)).orderUnknown).toBe(false);
    expect(waterInOf(answered(true, 9)).orderUnknown).toBe(true);
  });

  test('with two products that day, it has to come after the later, in whichever order they are listed', () => {
    const waterings = confirmed(planWith(afternoon), afternoon.now);
    const both = [applied('barrier', 0, 16.5), applied('barrier', 0, 18)];
    for (const applications of [both, [...both].reverse()]) {
      expect(waterInOf({ ...later(0, 19), applications, waterings }).orderUnknown).toBe(true);
    }
    expect(waterInOf({ ...later(0, 19), applications: [both[0]], waterings })).toBeUndefined();
  });

  test('“I watered” does it, and keeps the morning’s watering too', () => {
    const morning = confirmed(planWith());
    const evening = confirmed(planWith({ ...afternoon, waterings: morning }), afternoon.now);
    expect(evening[0].id).not.toBe(morning[0].id);
    expect(waterInOf({ ...afternoon, waterings: [...morning, ...evening] })).toBeUndefined();
  });

  test('rain counts from the hour after the log', () => {
    const rainFrom = from => later(0, 22, { days: { 0: rain(0.4, { from, to: from + 2 }) } });
    expect(waterInOf({ ...afternoon, ...rainFrom(14) })).toMatchObject({ orderUnknown: true });
    expect(waterInOf({ ...afternoon, ...rainFrom(17) })).toBeUndefined();
  });
});

describe('left to Thursday’s rain', () => {
  const days = { ...SOAKED, 3: rain(0.3) };
  const barrier = logged(0, 'barrier');

  test('it says so, unless the lawn could not be watered if that rain failed', () => {
    const weather = weatherWith({ days });
    expect(waterInOf({ ...barrier, weather }).met).toEqual({ by: 'rain', on: on(3) });
    const profile = { wateringDays: [2] };
    expect(waterInOf({ ...barrier, weather, profile }).met).toEqual({ by: 'watering', on: on(1) });
  });

  test('when the rain fails it is asked for, and still is once it is overdue', () => {
    const dry = (offset, hour) =>
      planWith({ ...barrier, ...later(offset, hour, { days: SOAKED }) });
    expect(actionsOf(dry(3, 17))[0]).toBe('waterIn');
    expect([actionsOf(dry(5, 6))[0], dry(5, 6).zones[0].waterIns[0].late]).toEqual([
      'waterIn',
      true,
    ]);
  });
});
