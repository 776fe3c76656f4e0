import type { Application } from '../../types/records/application';
import { snapshotSchema, type Season } from '../../types/records/season';
import { yearOf } from '../base/dates';
import { groupBy } from '../base/lists';

export interface ClosedSeason extends Season {
  /** Null where its snapshot doesn't list them. */
  logIds: ReadonlySet<string> | null;
}

/** A season with its logs. Its totals, its list and its CSV are all made from these, so they agree. */
export interface SeasonLogs {
  id: string;
  year: number;
  closed: ClosedSeason | undefined;
  logs: readonly Application[];
}

export function seasonIdOf(year: number): string {
  return `season-${year}`;
}

export function closedSeasonsOf(records: readonly Season[]): ClosedSeason[] {
  return records
    .filter(season => season.state === 'archived')
    .map(season => {
      const logIds = snapshotSchema.safeParse(season.snapshotJson).data?.logIds;
      return { ...season, logIds: logIds ? new Set(logIds) : null };
    });
}

/** That year, or the next one that isn't closed. */
export function firstOpenYear(year: number, closed: readonly ClosedSeason[]): number {
  return closed.some(season => season.year === year) ? firstOpenYear(year + 1, closed) : year;
}

/** A log that arrived from another device after the close is in none. */
export function closedSeasonOf(
  log: Application,
  closed: readonly ClosedSeason[],
): ClosedSeason | undefined {
  return closed.find(({ id, year, logIds }) =>
    logIds ? logIds.has(log.id) : log.seasonId === id && yearOf(log.date) <= year,
  );
}

function seasonYearOf(log: Application, closed: readonly ClosedSeason[]): number {
  return closedSeasonOf(log, closed)?.year ?? firstOpenYear(yearOf(log.date), closed);
}

/** Each season that is closed, has logs, or would take today's. The latest first. */
export function seasonsOf(
  logs: readonly Application[],
  closed: readonly ClosedSeason[],
  thisYear: number,
): SeasonLogs[] {
  const byYear = groupBy(logs, log => seasonYearOf(log, closed));
  const years = new Set([
    firstOpenYear(thisYear, closed),
    ...closed.map(season => season.year),
    ...byYear.keys(),
  ]);
  return [...years]
    .sort((a, b) => b - a)
    .map(year => ({
      id: seasonIdOf(year),
      year,
      closed: closed.find(season => season.year === year),
      logs: byYear.get(year) ?? [],
    }));
}
