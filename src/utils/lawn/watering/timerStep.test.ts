import {
  actionsOf,
  applied,
  inchesOf,
  later,
  on,
  planWith,
  watered,
} from '../../../../test/watering';
import { rain, weatherWith } from '../../../../test/weather';
import { nextSteps } from './nextSteps';

const timer = (minutes, weekdays = [1, 4], dates = undefined) => ({
  timer: { weekdays, minutes, dates },
});
const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];

const runs = given =>
  planWith(given)
    .zones[0].days.filter(day => day.action !== 'none')
    .map(({ action, run }) => [action, run?.minutes]);

test('a timer counts by itself, and is left alone when it is about right', () => {
  expect(planWith({ zone: timer(36) }).zones[0].sum.wateredIn).toBe(0.48);
  expect(runs({ zone: timer(36) })).toEqual(Array(2).fill(['timerRun', 36]));
  expect(runs({ zone: timer(11, EVERY_DAY) })).toEqual(Array(7).fill(['timerRun', 11]));
});

test('it is skipped after rain, or cut', () => {
  const weather = weatherWith({ every: { et0In: 0.15 }, days: { [-1]: rain(0.68) } });
  expect(runs({ zone: timer(36), weather })).toEqual([
    ['timerSkip', undefined],
    ['timerCut', 24],
  ]);
});

test('in a hot week it is not turned down, and one that gives too little is lengthened', () => {
  const first = (minutes, et0In) =>
    runs({ zone: timer(minutes), weather: weatherWith({ every: { et0In } }) })[0][0];
  expect([first(70, 0.15), first(70, 0.3), first(36, 0.3)]).toEqual([
    'timerCut',
    'timerRun',
    'timerAdd',
  ]);
});

test('it can run on odd dates, and is skipped on the dates that the town bars', () => {
  const zone = timer(22, EVERY_DAY, 'odd');
  expect(inchesOf(planWith({ zone })).map(Boolean)).toEqual([0, 1, 0, 1, 0, 1, 0].map(Boolean));
  const [, tuesday] = planWith({ zone, profile: { wateringDates: 'even' } }).zones[0].days;
  expect(tuesday).toMatchObject({ action: 'timerSkip', why: 'notAllowed' });
});

test('while its owner is away it runs as it is set', () => {
  const profile = { away: { from: on(2), to: on(6) } };
  const weather = weatherWith({ days: { 2: rain(2) } });
  expect(runs({ zone: timer(36), profile, weather })[1]).toEqual(['timerRun', 36]);
});

test('the soil is filled before a trip that its runs won’t cover', () => {
  const profile = { away: { from: on(3), to: on(12) } };
  const weather = weatherWith({ every: { et0In: 0.3 }, days: { [-1]: rain(2) } });
  expect(actionsOf(planWith({ zone: timer(36), profile, weather }))[2]).toBe('water');
});

test('a run that was lost to a spray is made up before the soil is half dry', () => {
  const plan = planWith({ zone: timer(36), applications: [applied('weeds', -1)] });
  expect(actionsOf(plan).slice(0, 2)).toEqual(['timerSkip', 'water']);
});

test('with no rate it is taken to give the week’s inch, and is only ever skipped', () => {
  const untested = weather => runs({ zone: timer(30), calibrations: [], weather });
  expect(untested(weatherWith({ every: { et0In: 0.3 } }))).toEqual(Array(2).fill(['timerRun', 30]));
  expect(untested(weatherWith({ days: { [-1]: rain(2) } }))[0][0]).toBe('timerSkip');
});

describe('a confirmed change', () => {
  const zone = timer(36);
  const every = { et0In: 0.15 };
  const sunday = { [-1]: rain(0.68) };
  const timerGives = (offset, inches) => ({ ...watered(offset, inches), kind: 'timerRun' });
  const waterings = [timerGives(0, 0), timerGives(3, 0.32)];
  const thursday = ({ days, ...given } = {}) =>
    planWith({ zone, waterings, ...later(2, 6, { every, days: { ...sunday, ...days } }), ...given })
      .zones[0].days[1];

  test('stands while it is right, and counts once its day has come', () => {
    expect(thursday()).toMatchObject({ action: 'timerSet', inches: 0.32, changed: false });
    expect(planWith({ zone, waterings, ...later(4, 6) }).zones[0].sum.wateredIn).toBe(0.32);
  });

  test.each([
    [{ days: { 1: rain(2) } }, 'enough'],
    [{ applications: [applied('weeds', 2)] }, 'held'],
    [{ days: { 3: { tminF: 25 } } }, 'freeze'],
  ])('is judged again after %j', (news, why) => {
    expect(thursday(news)).toMatchObject({ action: 'timerSkip', why, changed: true });
  });

  test('a skip is taken back when its rain fails', () => {
    const skipped = [timerGives(3, 0)];
    const plan = planWith({ zone, waterings: skipped, ...later(3, 5) });
    expect(nextSteps(plan)[0].day).toMatchObject({ action: 'timerRun', changed: true });
  });
});
