import { zoneSchemaAmong } from '../../types/records/zone';
import { zoneOf, zoneValues } from './zoneForm';

const FRONT_ZONE = { id: 'front', name: 'Front', areaSqFt: 900, grassType: null, archived: false };

function saved(id, typed, zones = [FRONT_ZONE]) {
  const values = { ...zoneValues(FRONT_ZONE, '2027-06-14'), ...typed };
  const { data, error } = zoneSchemaAmong(zones).safeParse(zoneOf(id, values));
  return data ?? error.issues.map(({ path }) => path.join('.'));
}

test('a zone can’t take another’s name, and keeps one that it already shares', () => {
  expect(saved('new', { name: ' front ' })).toEqual(['name']);
  expect(saved('front', {}, [{ ...FRONT_ZONE, id: 'twin' }, FRONT_ZONE])).toEqual(FRONT_ZONE);
});

test('half a timer asks for the other half', () => {
  const timer = typed =>
    saved('front', { timer: { weekdays: [], dates: 'any', minutes: '', ...typed } });
  expect(timer({ minutes: 20 })).toEqual(['timer.weekdays']);
  expect(timer({ dates: 'odd' })).toEqual(['timer.minutes']);
  expect(timer({ dates: 'odd', minutes: 20 }).timer.weekdays).toHaveLength(7);
});
