import type { Application } from '../../../types/records/application';
import type { Product } from '../../../types/records/product';
import { snapshotSchema, snapshotV1Schema, type SnapshotV1 } from '../../../types/records/season';
import type { Zone } from '../../../types/records/zone';
import { groupBy } from '../../base/lists';
import type { SeasonLogs } from '../seasons';
import { totalDelivered } from './delivered';

type Named = Pick<Zone, 'id' | 'name'>;

/** What the ids in a log stand for. */
export interface Names {
  zones: ReadonlyMap<string, Named>;
  products: ReadonlyMap<string, Named & Pick<Product, 'category'>>;
}

function overlaid<Item extends Named>(
  current: ReadonlyMap<string, Item>,
  saved: readonly Item[],
): Map<string, Item> {
  return new Map([...current, ...saved.map(item => [item.id, item] as const)]);
}

/** A record that has been renamed had the one saved name that is now unused and has its total. */
function formerNames<Item extends Named>(
  current: ReadonlyMap<string, Item>,
  logsById: ReadonlyMap<string, Application[]>,
  totalOf: (logs: Application[]) => number,
  saved: readonly { name: string; total: number }[],
): Item[] {
  const used = [...logsById.keys()].flatMap(id => current.get(id) ?? []);
  const unused = saved.filter(({ name }) => !used.some(item => item.name === name));
  return used
    .filter(item => !saved.some(({ name }) => name === item.name))
    .flatMap(item => {
      const own = totalOf(logsById.get(item.id)!);
      const [match, rival] = unused.filter(({ total }) => Math.abs(total - own) < 1e-9);
      return match && !rival ? { ...item, name: match.name } : [];
    });
}

function namesOfV1(saved: SnapshotV1, logs: readonly Application[], current: Names): Names {
  const zones = formerNames(
    current.zones,
    groupBy(logs, log => log.zoneId),
    own => totalDelivered(own).lbPer1k.n,
    saved.zones.map(({ name, n }) => ({ name, total: n })),
  );
  const products = formerNames(
    current.products,
    groupBy(logs, log => log.productId),
    own => own.length,
    saved.products.map(({ name, logs: total }) => ({ name, total })),
  );
  return { zones: overlaid(current.zones, zones), products: overlaid(current.products, products) };
}

/** A closed season keeps the names that it had at the close. */
export function namesIn({ closed, logs }: SeasonLogs, current: Names): Names {
  const saved = snapshotSchema.safeParse(closed?.snapshotJson).data;
  if (saved) {
    return {
      zones: overlaid(current.zones, saved.zones),
      products: overlaid(current.products, saved.products),
    };
  }
  const savedByV1 = snapshotV1Schema.safeParse(closed?.snapshotJson).data;
  return savedByV1 ? namesOfV1(savedByV1, logs, current) : current;
}
