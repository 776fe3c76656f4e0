import V1 from '../../../../test/fixtures/v1/watering.json';
import V2 from '../../../../test/fixtures/v2/watering.json';
import { actionsOf, planWith } from '../../../../test/watering';
import { RECORDS } from '../../../types/records';

test.each([...V1, ...V2])('a stored $type, $data.id, opens whole', ({ type, data }) => {
  expect(RECORDS[type].schema.parse(data)).toEqual(data);
});

test('what version 1 was told still counts in the plan', () => {
  const [zone, ...waterings] = V1.map(({ data }) => data);
  const plan = planWith({ zone, waterings });
  // Two gauge readings; and Monday's 0.5 in by hand with Thursday's 0.48 in by the timer.
  expect(plan.zones[0].sum).toMatchObject({ rainIn: 1.1, wateredIn: 0.98 });
  expect(actionsOf(plan).slice(0, 5)).toEqual([
    'timerSet',
    'noRun',
    'held',
    'timerSkip',
    'waterIn',
  ]);
});
