import type { RecordChange } from '../../../types/records';
import type { Application } from '../../../types/records/application';
import type { Day } from '../../../types/records/fields';
import type { Snapshot } from '../../../types/records/season';
import { yearOf } from '../../base/dates';
import { sum } from '../../base/numbers';
import { groupBy } from '../../base/lists';
import { seasonIdOf } from '../seasons';

type Names = ReadonlyMap<string, { name: string }>;

export function hasBegun(year: number, today: Day): boolean {
  return year <= yearOf(today);
}

/** The season's logs, parted into those that it keeps and those dated after its year, which move on. */
export function partedAtClose(
  year: number,
  logs: readonly Application[],
): { staying: Application[]; moving: Application[] } {
  const own = logs.filter(log => log.seasonId === seasonIdOf(year));
  return {
    staying: own.filter(log => yearOf(log.date) <= year),
    moving: own.filter(log => yearOf(log.date) > year),
  };
}

function groupsOf(
  logs: readonly Application[],
  key: 'zoneId' | 'productId',
  names: Names,
): { name: string; logs: Application[] }[] {
  return [...groupBy(logs, log => log[key])].map(([id, own]) => ({
    name: names.get(id)?.name ?? 'Unknown',
    logs: own,
  }));
}

export function snapshotOf(logs: readonly Application[], zones: Names, products: Names): Snapshot {
  return {
    logs: logs.length,
    zones: groupsOf(logs, 'zoneId', zones).map(({ name, logs: own }) => ({
      name,
      n: sum(own.map(log => log.nDelivered)),
      p: sum(own.map(log => log.pDelivered)),
      k: sum(own.map(log => log.kDelivered)),
    })),
    products: groupsOf(logs, 'productId', products).map(({ name, logs: own }) => ({
      name,
      logs: own.length,
    })),
  };
}

/** One write, so that an interruption leaves the season either open or closed. */
export function closing(
  year: number,
  snapshotJson: Snapshot,
  moving: readonly Application[],
  closedAt: string,
): RecordChange[] {
  return [
    ...moving.map((log): RecordChange => ({
      type: 'application',
      data: { ...log, seasonId: seasonIdOf(year + 1) },
    })),
    {
      type: 'season',
      data: { id: seasonIdOf(year), year, state: 'archived', snapshotJson, closedAt },
    },
  ];
}
