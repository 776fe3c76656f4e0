import { addDays } from '../src/utils/base/dates';
import { planWatering } from '../src/utils/lawn/watering/planWatering';
import { MONDAY, weatherWith } from './weather';

export const FRONT = { id: 'front', name: 'Front', grassType: null };

/** The day that many days after MONDAY. */
export const on = offset => addDays('2027-06-14', offset);

export const watered = (offset, inches, zoneId = 'front') => ({
  id: `watered${offset}${zoneId}`,
  kind: 'watered',
  zoneId,
  date: on(offset),
  inches,
});

export const plannedSpray = (offset, ...jobs) => ({
  id: `spray${offset}`,
  kind: 'plannedSpray',
  date: on(offset),
  hour: 9,
  jobs,
});

/** The plan for one zone whose sprinkler gives 0.8 in an hour, in dry weather on MONDAY. */
export function planWith({ weather = weatherWith(), now = MONDAY, zone = {}, ...records } = {}) {
  return planWatering(weather, now, {
    profile: {},
    zones: [{ ...FRONT, ...zone }],
    calibrations: [{ zoneId: 'front', date: '2027-05-01', rateInPerHr: 0.8 }],
    waterings: [],
    applications: [],
    products: [],
    ...records,
  });
}

/** The first zone's inches on each of the seven days. */
export const inchesOf = plan => plan.zones[0].days.map(({ inches }) => inches);
