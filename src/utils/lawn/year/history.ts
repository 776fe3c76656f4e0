import { keyed } from '../../../types/keyed';
import { NPK } from '../../../types/nutrients';
import type { Application } from '../../../types/records/application';
import type { Day } from '../../../types/records/fields';
import type { Product } from '../../../types/records/product';
import type { Zone } from '../../../types/records/zone';
import type { DoneFeed } from '../../../types/year';
import { daysBetween } from '../../base/dates';
import { compareDays, groupBy } from '../../base/lists';
import { sum } from '../../base/numbers';
import { storedAmount } from '../log/amounts';
import { perThousand } from '../nutrients';
import { poundsOf, totalOf, type Npk } from './npk';

/** What the lawn got on one day, or is to get, in lb per 1,000 sq ft. */
export interface Fed {
  date: Day;
  nutrients: Npk;
  /** As a soil test counts it: pure calcium carbonate. */
  lime: number;
}

/** The same for one zone. The zone is null for a feed that was only marked as done. */
interface ZoneFed extends Fed {
  zoneId: string | null;
}

/** A feed in the lawn's history. */
export interface PastFeed extends Fed {
  /** The days of the marks among its entries, which the user can take back. */
  markedOn: Day[];
}

/** Less N, P₂O₅ and K₂O than this, taken together, is no feed: a spray of iron, say, or a patch. */
export const LIGHTEST_FEED_LB_PER_1K = 0.1;
/** The front yard on Saturday and the back on Sunday are one feed. */
const DAYS_OF_ONE_FEED = 7;

export function isFeed({ nutrients }: Fed): boolean {
  return poundsOf(nutrients) >= LIGHTEST_FEED_LB_PER_1K;
}

export function limeOf(fed: readonly Fed[]): number {
  return sum(fed.map(({ lime }) => lime));
}

/** A log that covered part of its zone counts for that part. */
function fedByLog(log: Application, zone: Zone, product: Product | undefined): ZoneFed {
  const treatedSqFt = log.areaSqFt ?? zone.areaSqFt;
  const share = Math.min(1, treatedSqFt / zone.areaSqFt);
  const limeLb = (storedAmount(log) * (product?.ccePct ?? 0)) / 100;
  return {
    zoneId: zone.id,
    date: log.date,
    nutrients: keyed(NPK, nutrient => (log[`${nutrient}Delivered`] ?? 0) * share),
    lime: perThousand(limeLb, treatedSqFt) * share,
  };
}

/** Each feed counts for the zone that got the most, so that none is overfed. */
function asFeeds(entries: readonly ZoneFed[]): PastFeed[] {
  const feeds: ZoneFed[][] = [];
  const dated = entries
    .filter(entry => poundsOf(entry.nutrients) + entry.lime > 0)
    .sort((a, b) => compareDays(a.date, b.date));
  for (const entry of dated) {
    const open = feeds.at(-1);
    if (open && daysBetween(open[0]!.date, entry.date) <= DAYS_OF_ONE_FEED) {
      open.push(entry);
    } else {
      feeds.push([entry]);
    }
  }
  return feeds.map(feed => {
    const zones = [...groupBy(feed, entry => entry.zoneId ?? '').values()];
    return {
      date: (feed.filter(isFeed).at(-1) ?? feed[0]!).date,
      nutrients: keyed(NPK, nutrient => Math.max(...zones.map(zone => totalOf(zone)[nutrient]))),
      lime: Math.max(...zones.map(limeOf)),
      markedOn: feed.filter(({ zoneId }) => zoneId === null).map(({ date }) => date),
    };
  });
}

interface Records {
  logs: readonly Application[];
  products: ReadonlyMap<string, Product>;
  marks: readonly DoneFeed[];
}

/** What these zones have been fed, oldest first. A feed both marked and logged counts once. */
export function historyOf(zones: readonly Zone[], { logs, products, marks }: Records): PastFeed[] {
  const logged = zones.flatMap(zone =>
    logs
      .filter(log => log.zoneId === zone.id)
      .map(log => fedByLog(log, zone, products.get(log.productId))),
  );
  const marked = marks
    .filter(({ zoneIds }) => zoneIds.length === 0 || zones.some(({ id }) => zoneIds.includes(id)))
    .map(mark => ({ ...mark, zoneId: null }));
  return asFeeds([...logged, ...marked]);
}
