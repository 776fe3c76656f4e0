import type { Job } from '../../../types/job';
import type { Day } from '../../../types/records/fields';
import type { Watering, WateringOf } from '../../../types/records/watering';
import type { Weather } from '../../../types/weather';
import { compareDays } from '../../base/lists';
import { entryId } from '../watering/entries';
import { lawnTime } from '../weather/lawnTime';
import { sprayDays } from './sprayDays';
import type { Verdict } from './verdict';

type PlannedSpray = WateringOf<'plannedSpray'>;

export interface JudgedSpray {
  spray: PlannedSpray;
  /** Of its hour, by the latest forecast. */
  verdict: Verdict;
}

/** The planned sprays whose hour is still to come, the soonest first. */
export function upcomingSprays(
  weather: Weather,
  now: number,
  entries: readonly Watering[],
): JudgedSpray[] {
  const today = lawnTime(weather, now).date;
  return entries
    .filter(entry => entry.kind === 'plannedSpray')
    .filter(({ date }) => date >= today)
    .sort((a, b) => compareDays(a.date, b.date) || a.hour - b.hour)
    .flatMap(spray => {
      const day = sprayDays(weather, now, spray.jobs).find(one => one.forecast.date === spray.date);
      const rated = day?.hours.length
        ? day.hours.find(one => one.hour === spray.hour)
        : day?.window;
      return rated ? [{ spray, verdict: rated.verdict }] : [];
    });
}

export function plannedSprayOf(date: Day, hour: number, jobs: readonly Job[]): PlannedSpray {
  const id = entryId('plannedSpray', date, `${hour}.${jobs.join('.')}`);
  return { id, kind: 'plannedSpray', date, hour, jobs: [...jobs] };
}

const covers = (whole: PlannedSpray, part: PlannedSpray): boolean =>
  part.jobs.every(job => whole.jobs.includes(job));

/** How a spray that the user is looking at stands to those already planned. */
type SprayOffer =
  | { kind: 'planned' | 'new'; replaces?: undefined }
  /** It would take the place of a plan for another time, or for a part of the mix. */
  | { kind: 'move' | 'widen'; replaces: PlannedSpray };

export function offerFor(spray: PlannedSpray, upcoming: readonly JudgedSpray[]): SprayOffer {
  const planned = upcoming.map(one => one.spray);
  const sameTime = planned.filter(({ date, hour }) => date === spray.date && hour === spray.hour);
  if (sameTime.some(other => covers(other, spray))) {
    return { kind: 'planned' };
  }
  const replaces = [...sameTime, ...planned].find(other => covers(spray, other));
  return replaces
    ? { kind: covers(replaces, spray) ? 'move' : 'widen', replaces }
    : { kind: 'new' };
}

export function isPoor({ verdict }: JudgedSpray): boolean {
  return verdict.rating === 'poor';
}
