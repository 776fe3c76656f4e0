import type { Day } from '../../../types/records/fields';
import type { Profile } from '../../../types/records/profile';
import { addDays, daysBetween } from '../../base/dates';
import type { GrassSeason } from '../grasses';
import type { Rule, Span } from '../localRules/table';

type Location = Pick<Profile, 'lat' | 'lon'>;

/** What decides when a lawn may be fed. */
export interface Site {
  season: GrassSeason;
  location: Location | null;
  rules: readonly Rule[];
}

/** A run of days on which the lawn may be fed, both ends included. */
export interface Period {
  first: Day;
  last: Day;
  /** Cool-season grass takes at most half of its year's N in such a period. */
  isSpring: boolean;
}

/** Feeds of 1 lb N belong a month apart (Purdue). */
export const DAYS_BETWEEN_FEEDS = 28;
/** Two feeds of warm-season grass fall in May and July (K-State). */
const MOST_DAYS_BETWEEN_FEEDS = 84;
/** Left free at a period's end, so that a rainy week doesn't cost a feed. */
const SPARE_DAYS = 10;

type ByLatitude = readonly (readonly [lat: number, first: string, last: string])[];

// docs/year.md gives the source of each row.
const COOL_SPRING: ByLatitude = [
  [34, '03-15', '04-30'],
  [40, '04-25', '06-15'],
  [45, '05-20', '06-20'],
];
const COOL_FALL: ByLatitude = [
  [34, '09-15', '11-30'],
  [40, '09-01', '11-15'],
  [45, '09-01', '10-20'],
  [49, '09-01', '10-05'],
  [60, '09-01', '09-10'],
];
const WARM: ByLatitude = [
  [26, '03-01', '10-31'],
  [29.5, '04-01', '10-01'],
  [34, '05-01', '08-31'],
  [39, '05-15', '08-15'],
  [43, '06-01', '08-15'],
];
const LIMING: readonly Span[] = [
  { from: '04-15', to: '05-31' },
  { from: '10-01', to: '11-30' },
];

/** The middle of each grass's range, for a user with no account and so no ZIP code. */
const USUAL_LATITUDE: Record<GrassSeason, number> = { cool: 40, warm: 34 };

function latitudeFor(season: GrassSeason, location: Location | null): number {
  if (!location) {
    return USUAL_LATITUDE[season];
  }
  // West of the Cascades, grass grows for as long as it does much farther south.
  const mild = season === 'cool' && location.lon < -121.8 && location.lat < 50;
  return mild ? Math.min(location.lat, USUAL_LATITUDE.cool) : location.lat;
}

function interpolated(table: ByLatitude, lat: number, year: number): Omit<Period, 'isSpring'> {
  const south = table.filter(row => row[0] <= lat).at(-1) ?? table[0]!;
  const north = table.find(row => row[0] > lat) ?? south;
  const share = north === south ? 0 : (lat - south[0]) / (north[0] - south[0]);
  const between = (column: 1 | 2): Day => {
    const southern = `${year}-${south[column]}`;
    return addDays(southern, Math.round(share * daysBetween(southern, `${year}-${north[column]}`)));
  };
  return { first: between(1), last: between(2) };
}

function latest(...days: Day[]): Day {
  return days.reduce((a, b) => (a > b ? a : b));
}

function earliest(...days: Day[]): Day {
  return days.reduce((a, b) => (a < b ? a : b));
}

function outside(period: Period, { from, to }: Span, year: number): Period[] {
  const last = earliest(period.last, addDays(`${year}-${from}`, -1));
  // Counted from the 1st, since a span may end on a February 29 that this year lacks.
  const first = latest(period.first, addDays(`${year}-${to.slice(0, 2)}-01`, Number(to.slice(3))));
  const parts =
    from <= to
      ? [
          { ...period, last },
          { ...period, first },
        ]
      : [{ ...period, first, last }];
  return parts.filter(part => part.first <= part.last);
}

function whileOpen(periods: Period[], rules: readonly Rule[], year: number): Period[] {
  return rules
    .filter(rule => rule.kind === 'closed' || rule.kind === 'oftenClosed')
    .reduce((open, span) => open.flatMap(period => outside(period, span, year)), periods);
}

/** The days of a year that no rule closes. */
export function unclosedPeriods(rules: readonly Rule[], year: number): Period[] {
  return whileOpen(
    [{ first: `${year}-01-01`, last: `${year}-12-31`, isSpring: false }],
    rules,
    year,
  );
}

/** When that grass grows there, less the dates that are closed or often closed. */
export function feedingPeriods({ season, location, rules }: Site, year: number): Period[] {
  const lat = latitudeFor(season, location);
  const growing = (season === 'cool' ? [COOL_SPRING, COOL_FALL] : [WARM]).map(table => ({
    ...interpolated(table, lat, year),
    isSpring: table === COOL_SPRING,
  }));
  return whileOpen(growing, rules, year);
}

/** Lime goes down in mild weather on unfrozen ground, whatever the grass. */
export function limingPeriods({ rules }: Site, year: number): Period[] {
  const mild = LIMING.map(({ from, to }) => ({
    first: `${year}-${from}`,
    last: `${year}-${to}`,
    isSpring: false,
  }));
  return whileOpen(mild, rules, year);
}

/** What is left of the periods from that day on. */
export function periodsFrom(periods: readonly Period[], day: Day): Period[] {
  return periods
    .filter(period => period.last >= day)
    .map(period => ({ ...period, first: latest(period.first, day) }));
}

export function feedsThatFit({ first, last }: Period): number {
  return Math.floor(daysBetween(first, last) / DAYS_BETWEEN_FEEDS) + 1;
}

/** The first of `count` feeds that share out the time from the last feed to the period's end. */
export function pacedDate(period: Period, lastFedOn: Day | undefined, count: number): Day {
  if (!lastFedOn) {
    return period.first;
  }
  const even = Math.floor((daysBetween(lastFedOn, period.last) - SPARE_DAYS) / count);
  const paced = addDays(lastFedOn, Math.min(even, MOST_DAYS_BETWEEN_FEEDS));
  return latest(period.first, paced);
}

/** Where a day falls in its year, from 0 to 1. A day of another year is at that end of this one. */
export function shareOfYear(day: Day, year: number): number {
  const newYear = `${year}-01-01`;
  return Math.max(
    0,
    Math.min(1, daysBetween(newYear, day) / daysBetween(newYear, `${year}-12-31`)),
  );
}
