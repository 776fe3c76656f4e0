import type { Application } from '../../../types/records/application';
import { newestFirst } from './applications';

export type HistoryItem =
  { kind: 'product'; id: string; count: number } | { kind: 'entry'; id: string; log: Application };

/** Each product's heading and then its entries, the most recently used product first. */
export function groupedByProduct(logs: readonly Application[]): HistoryItem[] {
  const groups = new Map<string, HistoryItem[]>();
  for (const log of newestFirst(logs)) {
    const group = groups.get(log.productId) ?? [];
    group.push({ kind: 'entry', id: log.id, log });
    groups.set(log.productId, group);
  }
  return [...groups].flatMap(([id, entries]) => [
    { kind: 'product' as const, id, count: entries.length },
    ...entries,
  ]);
}
