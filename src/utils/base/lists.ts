import type { Day } from '../../types/records/fields';

/** For sorting, the earlier first. */
export function compareDays(a: Day, b: Day): number {
  return Number(a > b) - Number(a < b);
}

/** The latest of each group. Of two on one day, the later saved. */
export function latestBy<Dated extends { date: Day }>(
  records: readonly Dated[],
  keyOf: (record: Dated) => string,
): Map<string, Dated> {
  const latest = new Map<string, Dated>();
  for (const record of records) {
    const key = keyOf(record);
    if (record.date >= (latest.get(key)?.date ?? '')) {
      latest.set(key, record);
    }
  }
  return latest;
}

export function newestFirst<Dated extends { date: Day }>(records: readonly Dated[]): Dated[] {
  return [...records].reverse().sort((a, b) => compareDays(b.date, a.date));
}

/** The groups stand in the order of their first items. Node 20 has no Map.groupBy. */
export function groupBy<Item, Key = string>(
  items: readonly Item[],
  keyOf: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key) ?? [];
    group.push(item);
    groups.set(key, group);
  }
  return groups;
}

export function unique<Item>(items: readonly Item[]): Item[] {
  return [...new Set(items)];
}
