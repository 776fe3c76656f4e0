import { log } from '../../../../test/records';
import { lastApplications } from './history';

test('a zone’s last application is its latest entry, or the whole of that entry’s mix', () => {
  const logs = [
    ['urea', 'front', '2027-05-01', 'tank'],
    ['iron', 'front', '2027-05-01', 'tank'],
    ['backdated', 'front', '2027-04-01', null],
    ['mixed', 'back', '2027-05-01', 'tank'],
    ['lime', 'back', '2027-05-20', null],
    ['potash', 'back', '2027-06-01', null],
  ].map(([id, zoneId, date, mixId]) => log(id, { zoneId, date, mixId }).data);
  const idsOn = zone =>
    lastApplications(logs)
      .get(zone)
      .map(({ id }) => id);
  expect(idsOn('front')).toEqual(['urea', 'iron']);
  expect(idsOn('back')).toEqual(['potash']);
});
