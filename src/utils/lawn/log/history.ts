import type { Application } from '../../../types/records/application';
import { groupBy, latestBy, newestFirst } from '../../base/lists';

export type HistoryItem =
  { kind: 'product'; id: string; count: number } | { kind: 'entry'; id: string; log: Application };

/** Each product's heading and then its entries, the most recently used product first. */
export function groupedByProduct(logs: readonly Application[]): HistoryItem[] {
  return [...groupBy(newestFirst(logs), log => log.productId)].flatMap(
    ([id, own]): HistoryItem[] => [
      { kind: 'product', id, count: own.length },
      ...own.map(log => ({ kind: 'entry' as const, id: log.id, log })),
    ],
  );
}

/** Every log of the mix that this one is part of, on all zones. A log that wasn't mixed stands alone. */
export function mixOf(log: Application, logs: readonly Application[]): Application[] {
  return log.mixId
    ? logs.filter(other => other.mixId === log.mixId && other.date === log.date)
    : [log];
}

/** By zone, its latest entry and any that were mixed with it. */
export function lastApplications(logs: readonly Application[]): Map<string, Application[]> {
  const latest = latestBy(logs, log => log.zoneId);
  const isLast = (log: Application): boolean => {
    const last = latest.get(log.zoneId)!;
    return log === last || (last.mixId !== null && log.mixId === last.mixId);
  };
  return groupBy(logs.filter(isLast), log => log.zoneId);
}
