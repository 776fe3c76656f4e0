import type { Application } from '../../../types/records/application';
import type { Day } from '../../../types/records/fields';
import type { Product } from '../../../types/records/product';
import type { Reminder } from '../../../types/records/reminder';
import type { CareType, Tree, TreeCareLog } from '../../../types/records/tree';
import type { Zone } from '../../../types/records/zone';
import { addDays } from '../../base/dates';
import { compareDays, groupBy, latestBy, unique } from '../../base/lists';

/** When a job falls due. It is derived from the latest log, so any change to the logs renews it. */
type NextDate = Pick<Reminder, 'id' | 'targetId' | 'dueDate'> & { logId: string };

export interface NextApplication extends NextDate {
  targetType: 'application';
  log: Application;
  product: Product;
  zone: Zone;
}

interface TreeCareDue extends NextDate {
  targetType: 'tree';
  tree: Tree;
  care: CareType;
}

/** One product on one zone, or a whole mix on all of its zones. */
export interface ApplicationDue extends NextDate {
  targetType: 'application';
  /** What doing it again repeats. */
  logs: Application[];
  products: Product[];
  zones: Zone[];
  /** The date of each product on each zone. The soonest is the reminder's. */
  parts: NextApplication[];
}

/** A reminder as the user sees it. */
export type Due = ApplicationDue | TreeCareDue;

const byDueDate = (a: NextDate, b: NextDate): number => compareDays(a.dueDate, b.dueDate);

/** dueDate = the latest logged date for that product and zone + reapplyDays */
export function nextApplications(
  logs: readonly Application[],
  products: ReadonlyMap<string, Product>,
  zones: ReadonlyMap<string, Zone>,
): NextApplication[] {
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
      logId: log.id,
      dueDate,
      log,
      product,
      zone,
    };
  });
}

export function treeCareDue(logs: readonly TreeCareLog[], trees: readonly Tree[]): TreeCareDue[] {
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
      logId: log.id,
      dueDate,
      tree,
      care: log.type,
    };
  });
}

/** A dismissal holds for its own log and due date only. */
export function undismissed<Next extends NextDate>(
  dates: readonly Next[],
  reminders: readonly Reminder[],
): Next[] {
  const dismissals = new Map(
    reminders.filter(({ state }) => state === 'dismissed').map(one => [one.id, one]),
  );
  return dates.filter(({ id, logId, targetId }) => {
    const dismissal = dismissals.get(id);
    // One from version 1 names only its target.
    return dismissal?.logId ? dismissal.logId !== logId : dismissal?.targetId !== targetId;
  });
}

/** The dates that come from one mix make one reminder. */
export function applicationsDue(
  dates: readonly NextApplication[],
  logs: readonly Application[],
  products: ReadonlyMap<string, Product>,
): ApplicationDue[] {
  const mixes = groupBy(
    logs.filter(log => log.mixId),
    log => log.mixId,
  );
  return [...groupBy(dates, ({ log }) => log.mixId ?? log.id).values()].map(parts => {
    const { id, targetType, targetId, logId, dueDate, log } = [...parts].sort(byDueDate)[0]!;
    const zones = unique(parts.map(part => part.zone));
    const repeated = log.mixId
      ? mixes.get(log.mixId)!.filter(({ zoneId }) => zones.some(zone => zone.id === zoneId))
      : [log];
    return {
      id,
      targetType,
      targetId,
      logId,
      dueDate,
      logs: repeated,
      products: unique(repeated.flatMap(({ productId }) => products.get(productId) ?? [])),
      zones,
      parts,
    };
  });
}

export function soonestFirst(reminders: readonly Due[]): Due[] {
  return [...reminders].sort(byDueDate);
}

export function stateOf({ dueDate }: Due, today: Day): 'scheduled' | 'due' | 'overdue' {
  return today < dueDate ? 'scheduled' : today === dueDate ? 'due' : 'overdue';
}

/** The parts of a mix that have a longer interval, and still have to wait when the rest is due. */
export function waitingParts({ parts, dueDate }: ApplicationDue, today: Day): NextApplication[] {
  return parts.filter(part => part.dueDate > dueDate && part.dueDate > today);
}

function partsDue(due: ApplicationDue, today: Day): NextApplication[] {
  const waiting = waitingParts(due, today);
  return due.parts.filter(part => !waiting.includes(part));
}

/** A reminder never urges a product before its own interval is up. */
export function productsDue(due: ApplicationDue, today: Day): Product[] {
  const ready = partsDue(due, today).map(part => part.product);
  return due.products.filter(product => !product.reapplyDays || ready.includes(product));
}

/** What still has to wait keeps its reminder. */
export function dismissalsOf(due: Due, today: Day): Reminder[] {
  const dismissed = due.targetType === 'tree' ? [due] : partsDue(due, today);
  return dismissed.map(({ id, targetType, targetId, logId, dueDate }) => ({
    id,
    targetType,
    targetId,
    logId,
    dueDate,
    state: 'dismissed',
  }));
}
