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

/** By zone, its latest entry and any that were mixed with it. */
export function lastApplications(logs: readonly Application[]): Map<string, Application[]> {
  const latest = latestBy(logs, log => log.zoneId);
  const isLast = (log: Application): boolean => {
    const last = latest.get(log.zoneId)!;
    return log === last || (last.mixId !== null && log.mixId === last.mixId);
  };
  return groupBy(logs.filter(isLast), log => log.zoneId);
}
