import type { RecordChange } from '../../../types/records';
import type { Day } from '../../../types/records/fields';
import type { Snapshot } from '../../../types/records/season';
import { yearOf } from '../../base/dates';
import { unique } from '../../base/lists';
import type { SeasonLogs } from '../seasons';
import type { Names } from './seasonNames';

/** Their ids leave room in one record for the names. */
const MOST_LISTED_LOGS = 4000;

export function hasBegun(year: number, today: Day): boolean {
  return year <= yearOf(today);
}

function snapshotOf({ logs }: SeasonLogs, { zones, products }: Names): Snapshot {
  return {
    logIds: logs.length <= MOST_LISTED_LOGS ? logs.map(log => log.id) : null,
    zones: unique(logs.flatMap(log => zones.get(log.zoneId) ?? [])).map(({ id, name }) => ({
      id,
      name,
    })),
    products: unique(logs.flatMap(log => products.get(log.productId) ?? [])).map(
      ({ id, name, category }) => ({ id, name, category }),
    ),
  };
}

/** One write, so that an interruption leaves the season either open or closed. */
export function closing(season: SeasonLogs, names: Names, closedAt: string): RecordChange[] {
  const { id, year, logs } = season;
  const snapshotJson = snapshotOf(season, names);
  return [
    ...logs
      .filter(log => log.seasonId !== id)
      .map((log): RecordChange => ({ type: 'application', data: { ...log, seasonId: id } })),
    { type: 'season', data: { id, year, state: 'archived', snapshotJson, closedAt } },
  ];
}
