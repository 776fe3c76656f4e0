import { addDays, HOUR_MS } from '../src/utils/base/dates';
import { entriesFor } from '../src/utils/lawn/watering/entries';
import { nextSteps } from '../src/utils/lawn/watering/nextSteps';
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

/** One zone, whose sprinkler gives 0.8 in an hour. */
export const recordsWith = ({ zone = {}, ...records } = {}) => ({
  profile: {},
  zones: [{ ...FRONT, ...zone }],
  calibrations: [{ zoneId: 'front', date: '2027-05-01', rateInPerHr: 0.8 }],
  waterings: [],
  applications: [],
  products: PRODUCTS,
  ...records,
});

/** That zone's plan, in dry weather on MONDAY. */
export const planWith = ({ weather = weatherWith(), now = MONDAY, ...records } = {}) =>
  planWatering(weather, now, recordsWith(records));

/** The first zone's inches on each of the seven days. */
export const inchesOf = plan => plan.zones[0].days.map(({ inches }) => inches);

/** That hour of the lawn's clock, that many days after MONDAY. */
export const at = (offset, hour) => MONDAY + (offset * 24 + hour - 6) * HOUR_MS;

const instantAt = (offset, hour) => new Date(at(offset, hour)).toISOString();

/** Fresh weather at a later time. Its days are still counted from MONDAY. */
export function later(offset, hour, { days = {}, every = {} } = {}) {
  const now = at(offset, hour);
  const moved = Object.entries(days).map(([day, sketch]) => [day - offset, sketch]);
  return { now, weather: weatherWith({ now, every, days: Object.fromEntries(moved) }) };
}

/** Read at that hour of its last day. */
export const gauge = (from, to, inches, hour = 6) => ({
  id: `gauge${to}.${hour}`,
  kind: 'gauge',
  from: on(from),
  date: on(to),
  inches,
  readAt: instantAt(to, hour),
});

export const PRODUCTS = [
  { id: 'weeds', category: 'herbicide', form: 'liquid' },
  { id: 'barrier', category: 'preEmergent', form: 'granular' },
  { id: 'grubs', category: 'insecticide', form: 'liquid', aftercare: 'waterIn' },
  { id: 'lime', category: 'other', form: 'granular', aftercare: 'none' },
];

export const applied = (productId, offset, hour = 5) => ({
  productId,
  zoneId: 'front',
  date: on(offset),
  loggedAt: instantAt(offset, hour),
});

/** The entries that the main button would save. */
export const confirmed = (plan, now = MONDAY) =>
  nextSteps(plan).flatMap(step => entriesFor(plan, step, new Date(now).toISOString()));

/** Each day's action in the first zone, or why it has none. */
export const actionsOf = plan =>
  plan.zones[0].days.map(({ action, why }) => (action === 'none' ? why : action));
