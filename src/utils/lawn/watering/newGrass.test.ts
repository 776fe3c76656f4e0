import {
  actionsOf,
  applied,
  confirmed,
  inchesOf,
  on,
  planWith,
  PRODUCTS,
} from '../../../../test/watering';
import { rain, weatherWith } from '../../../../test/weather';
import { lingeringRisk, newGrassRisks } from './newGrassRisks';

const planted = (kind, offset, more = {}) => ({
  grassType: 'Tall fescue',
  planting: { kind, date: on(offset), ...more },
});

describe('watering', () => {
  test.each([
    ['seed', 0, [0.2, 0.2, 0.2, 0.2, 0.2, 0.2, 0.2]],
    ['seed', -12, [0.2, 0.2, 0.25, 0.25, 0.25, 0.25, 0.25]],
    ['seed', -27, [0.25, 0, 0.5, 0, 0.5, 0, 0.5]],
    ['sod', -8, [0.2, 0.2, 0.25, 0.25, 0.25, 0.25, 0.25]],
  ])('%s planted on day %i tapers as %j', (kind, offset, inches) => {
    expect(inchesOf(planWith({ zone: planted(kind, offset) }))).toEqual(inches);
  });

  test('established grass goes back to the usual plan', () => {
    expect(inchesOf(planWith({ zone: planted('seed', -60) }))).toEqual(inchesOf(planWith()));
    expect(inchesOf(planWith({ zone: planted('sod', -27) }))).toEqual(inchesOf(planWith()));
  });

  test('heat adds runs, and each “I watered” takes one off', () => {
    const given = { zone: planted('seed', 0), weather: weatherWith({ every: { et0In: 0.26 } }) };
    const waterings = [];
    const left = [1, 2, 3, 4].map(() => {
      const plan = planWith({ ...given, waterings });
      waterings.push(...confirmed(plan));
      return plan.zones[0].days[0].times ?? actionsOf(plan)[0];
    });
    expect(left).toEqual([3, 2, 1, 'done']);
  });

  test('rain takes today’s place only once it has fallen', () => {
    const today = shower =>
      actionsOf(
        planWith({ zone: planted('seed', -2), weather: weatherWith({ days: { 0: shower } }) }),
      )[0];
    expect([today(rain(1)), today(rain(0.3, { from: 1, to: 4 }))]).toEqual(['newGrass', 'rain']);
  });

  test('barred days stay barred unless the town exempts new grass', () => {
    const wateredDays = anyDay =>
      inchesOf(
        planWith({ zone: planted('seed', 0, { anyDay }), profile: { wateringDays: [2] } }),
      ).filter(Boolean).length;
    expect([wateredDays(false), wateredDays(true)]).toEqual([1, 7]);
  });
});

describe('weed control', () => {
  const { planting } = planted('seed', 0);

  test.each([
    ['weedKiller', 59, on(60)],
    ['weedKiller', 60, undefined],
    ['preEmergentSpray', 0, on(60)],
    ['preEmergent', -121, on(1)],
    ['preEmergent', -122, undefined],
    ['weedKiller', -41, on(1)],
    ['granularFertilizer', 0, undefined],
  ])('%s on day %i is a risk until %s', (job, offset, safeFrom) => {
    expect(newGrassRisks(planting, [job], on(offset))[0]?.safeFrom).toBe(safeFrom);
  });

  test('seeding warns of the longest-lasting product logged on that zone', () => {
    const logs = [applied('weeds', -10), applied('barrier', -60), applied('lime', -1)];
    expect(lingeringRisk({ id: 'front', planting }, logs, PRODUCTS)).toMatchObject({
      control: 'preEmergent',
      safeFrom: on(62),
    });
    expect(lingeringRisk({ id: 'back', planting }, logs, PRODUCTS)).toBeUndefined();
  });
});
