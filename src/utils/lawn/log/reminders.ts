import type { Application } from '../../../types/records/application';
import type { Day } from '../../../types/records/fields';
import type { Product } from '../../../types/records/product';
import type { Reminder } from '../../../types/records/reminder';
import type { CareType, Tree, TreeCareLog } from '../../../types/records/tree';
import type { Zone } from '../../../types/records/zone';
import { addDays } from '../../base/dates';
import { compareDays, latestBy } from '../../base/lists';

/** Derived from the logs, so that editing or deleting one recalculates it and logging again ends it. */
export type Due = Pick<Reminder, 'id' | 'targetId' | 'dueDate'> &
  (
    | { targetType: 'application'; product: Product; zone: Zone }
    | { targetType: 'tree'; tree: Tree; care: CareType }
  );

/** dueDate = the latest logged date for that product and zone + reapplyDays */
export function applicationsDue(
  logs: readonly Application[],
  products: ReadonlyMap<string, Product>,
  zones: ReadonlyMap<string, Zone>,
): Due[] {
  return [...latestBy(logs, log => `${log.productId}.${log.zoneId}`)].flatMap(([key, log]) => {
    const [product, zone] = [products.get(log.productId), zones.get(log.zoneId)];
    if (!product?.reapplyDays || product.archived || !zone || zone.archived) {
      return [];
    }
    const dueDate = addDays(log.date, product.reapplyDays);
    return {
      id: `${key}.${dueDate}`,
      targetType: 'application',
      targetId: log.id,
      dueDate,
      product,
      zone,
    };
  });
}

export function treeCareDue(logs: readonly TreeCareLog[], trees: readonly Tree[]): Due[] {
  const byId = new Map(trees.map(tree => [tree.id, tree]));
  return [...latestBy(logs, log => `${log.treeId}.${log.type}`)].flatMap(([key, log]) => {
    const tree = byId.get(log.treeId);
    const days = tree?.careDays?.[log.type];
    if (!tree || !days) {
      return [];
    }
    const dueDate = addDays(log.date, days);
    return {
      id: `${key}.${dueDate}`,
      targetType: 'tree',
      targetId: tree.id,
      dueDate,
      tree,
      care: log.type,
    };
  });
}

/** The soonest first. A dismissal holds for its own due date only. */
export function undismissed(due: readonly Due[], dismissals: readonly Reminder[]): Due[] {
  const dismissed = new Set(
    dismissals.filter(({ state }) => state === 'dismissed').map(({ id }) => id),
  );
  return due
    .filter(({ id }) => !dismissed.has(id))
    .sort((a, b) => compareDays(a.dueDate, b.dueDate));
}

export function stateOf({ dueDate }: Due, today: Day): 'scheduled' | 'due' | 'overdue' {
  return today < dueDate ? 'scheduled' : today === dueDate ? 'due' : 'overdue';
}

export function dismissalOf({ id, targetType, targetId, dueDate }: Due): Reminder {
  return { id, targetType, targetId, dueDate, state: 'dismissed' };
}
