import { at, on } from '../../../../test/watering';
import { MONDAY, rain, weatherWith } from '../../../../test/weather';
import { offerFor, plannedSprayOf, upcomingSprays } from './plannedSprays';

const weedKiller = plannedSprayOf(on(2), 9, ['weedKiller']);
const upcoming = (weather, now = MONDAY) => upcomingSprays(weather, now, [weedKiller]);

test('a planned spray is rated by the latest forecast until its hour has passed', () => {
  expect(upcoming(weatherWith())[0].verdict.rating).toBe('good');
  expect(upcoming(weatherWith({ days: { 2: rain(0.5) } }))[0].verdict.rating).toBe('poor');
  expect(upcoming(weatherWith(), at(2, 10))).toEqual([]);
});

test.each([
  [2, 9, ['weedKiller'], 'planned'],
  [2, 11, ['weedKiller'], 'move'],
  [4, 9, ['weedKiller'], 'move'],
  [2, 9, ['weedKiller', 'preEmergentSpray'], 'widen'],
  [2, 9, ['granularFertilizer'], 'new'],
])('beside it, day %i at %i for %j is offered as: %s', (offset, hour, jobs, kind) => {
  expect(offerFor(plannedSprayOf(on(offset), hour, jobs), upcoming(weatherWith())).kind).toBe(kind);
});
