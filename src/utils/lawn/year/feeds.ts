import { keyed } from '../../../types/keyed';
import { NPK } from '../../../types/nutrients';
import type { Day } from '../../../types/records/fields';
import { addDays } from '../../base/dates';
import { sum } from '../../base/numbers';
import { conflictsOf } from '../localRules/conflicts';
import type { LocalRule } from '../localRules/regions';
import type { Row } from '../mix/rows';
import { DAYS_BETWEEN_FEEDS, feedsThatFit, pacedDate, periodsFrom, type Period } from './calendar';
import type { Fertilizer } from './fertilizers';
import { isFeed, LIGHTEST_FEED_LB_PER_1K, type Fed } from './history';
import { totalOf, type Npk } from './npk';
import { firstFeedOf, outlineOf, type Need, type Share } from './shares';

export interface FeedPortion {
  row: Row;
  /** lb, or gal of a liquid. */
  per1k: number;
  nutrients: Npk;
}

/** A feed, or a dose of lime, that is still to come. */
export interface Feed extends Fed {
  portions: FeedPortion[];
}

/** The whole year's need, and what there is to meet it with. */
export interface Supply extends Omit<Need, 'soFar'> {
  fertilizers: readonly Fertilizer[];
}

/** Smaller differences than this are the solver's own rounding. */
const NOISE_LB_PER_1K = 1e-7;

function feedOf(date: Day, shares: readonly Share[]): Feed {
  const portions = shares.map(({ fertilizer: { row, nutrients }, per1k }) => ({
    row,
    per1k,
    nutrients: keyed(NPK, nutrient => nutrients[nutrient] * per1k),
  }));
  return { date, portions, nutrients: totalOf(portions), lime: 0 };
}

function lastFedOn(fed: readonly Fed[]): Day | undefined {
  return fed.filter(isFeed).at(-1)?.date;
}

/** What is left of the periods once the lawn has had time to use its last feed. */
export function periodsAfter(periods: readonly Period[], fed: readonly Fed[]): readonly Period[] {
  const last = lastFedOn(fed);
  return last ? periodsFrom(periods, addDays(last, DAYS_BETWEEN_FEEDS)) : periods;
}

/** How many of the feeds to come belong in the first of the periods. */
function feedsIn([period, ...later]: readonly Period[], feeds: number, fedN: number): number {
  const unfed = fedN < LIGHTEST_FEED_LB_PER_1K;
  if (period!.isSpring) {
    // Fall comes first. Spring takes the second feed, and any for which fall has no room.
    return Math.max(unfed && feeds > 1 ? 1 : 0, feeds - sum(later.map(feedsThatFit)));
  }
  const afterSummerBan = later.length > 0 && (feeds > 1 || !unfed) ? 1 : 0;
  return feeds - afterSummerBan;
}

/**
 * Picks the next feed with the whole rest of the year in view, counts it as fed, and goes on from
 * there. So when the user does log that feed, planning again gives the same rest.
 */
export function planFeeds(supply: Supply, periods: readonly Period[], fed: readonly Fed[]): Feed[] {
  const open = periodsAfter(periods, fed);
  const [period, ...later] = open;
  if (!period) {
    return [];
  }
  const soFar = totalOf(fed);
  const need = { ...supply, soFar };
  const outline = outlineOf(supply.fertilizers, need, sum(open.map(feedsThatFit)));
  if (outline.feeds === 0) {
    return [];
  }
  const count = Math.min(feedsThatFit(period), feedsIn(open, outline.feeds, soFar.n));

  const startingHere = (mostN: number): Feed[] | null => {
    const shares = firstFeedOf(outline, need, period.isSpring ? { fedN: soFar.n, mostN } : null);
    const feed = feedOf(pacedDate(period, lastFedOn(fed), count), shares);
    return shares.length > 0 ? [feed, ...planFeeds(supply, open, [...fed, feed])] : null;
  };
  const springExcess = (feeds: readonly Feed[]): number =>
    soFar.n + sum(feeds.map(({ date, nutrients: { n } }) => (date <= period.last ? n : -n)));
  const isBalanced = (feeds: readonly Feed[]): boolean =>
    !period.isSpring || springExcess(feeds) < NOISE_LB_PER_1K;

  let feeds = count > 0 ? startingHere(Infinity) : null;
  // An outline can promise the fall more N than its feeds turn out to hold. Spring then gives way.
  if (feeds && !isBalanced(feeds)) {
    feeds = startingHere(feeds[0]!.nutrients.n - springExcess(feeds));
  }
  return feeds && isBalanced(feeds) ? feeds : planFeeds(supply, later, fed);
}

/** The planner keeps to every rule but that on phosphorus, which only the user can answer. */
export function conflictsIn(feeds: readonly Feed[], rules: readonly LocalRule[]): LocalRule[] {
  const met = feeds.flatMap(({ date, portions }) => {
    const applied = portions.map(({ row, nutrients }) => ({ material: row.material, nutrients }));
    return conflictsOf(applied, rules, date);
  });
  return [...new Set(met)];
}

export function lockedRowsIn(feeds: readonly Feed[]): Row[] {
  const rows = feeds.flatMap(feed => feed.portions.map(({ row }) => row));
  return [...new Set(rows)].filter(row => row.locked);
}
