import type { Target } from '../../../types/nutrients';
import type { Day } from '../../../types/records/fields';
import { yearOf } from '../../base/dates';
import { compareDays } from '../../base/lists';
import { sum, wholeNeeded } from '../../base/numbers';
import { ifGiven, type Given } from '../calculator/problems';
import type { Grass } from '../grasses';
import { LIMIT_LB_PER_1K } from '../limits';
import type { Row } from '../mix/rows';
import type { Goal } from '../mix/solve';
import {
  feedingPeriods,
  feedsThatFit,
  limingPeriods,
  periodsFrom,
  type Period,
  type Site,
} from './calendar';
import { capsFor } from './caps';
import { periodsAfter, planFeeds, type Feed } from './feeds';
import { fertilizerOf, type Fertilizer, type Unfit } from './fertilizers';
import { isFeed, limeOf, type Fed, type PastFeed } from './history';
import { isLime, planLime } from './lime';
import { totalOf } from './npk';

export interface YearQuestion extends Omit<Site, 'season'> {
  rows: readonly Row[];
  /** lb per 1,000 sq ft. A blank N is the grass's usual, a blank K₂O is any, and the others are none. */
  goal: Goal;
  grass: Grass;
  carrierGalPer1k: Given;
  /** What the lawn has had, oldest first. */
  history: readonly PastFeed[];
  today: Day;
  /** No feed is planned before this day. It is before today while the user has yet to say whether they made one. */
  from: Day;
  /** A soil test asks for lime once, not yearly, so all lime from this year on counts toward it. */
  limeGoalYear: number;
}

export type WhyUnused = Unfit | 'hasPhosphate' | 'tooQuick' | 'noLimeGoal' | 'notNeeded';

export interface YearPlan {
  /** Next year, once this one's season is over. */
  year: number;
  periods: Period[];
  /** The part of them that was left to plan in. */
  openPeriods: readonly Period[];
  goal: Record<Target, number>;
  /** What the lawn has had of the goal. */
  done: PastFeed[];
  /** Feeds and doses of lime, by date. */
  feeds: Feed[];
  /** Done and planned together. */
  total: Record<Target, number>;
  unused: { row: Row; why: WhyUnused }[];
}

const USUAL_CARRIER_GAL_PER_1K = 1;

/** The middle of the grass's range. */
export function usualNLbPer1k({ yearlyNLbPer1k }: Grass): number {
  return sum(yearlyNLbPer1k) / 2;
}

function whyUnused(row: Row, fit: Fertilizer | Unfit, goal: YearPlan['goal']): WhyUnused {
  if (isLime(row)) {
    return goal.lime > 0 ? 'notNeeded' : 'noLimeGoal';
  }
  if (typeof fit === 'string') {
    return fit;
  }
  if (fit.least * fit.nutrients.p > goal.p) {
    return 'hasPhosphate';
  }
  return fit.needsSlowRelease ? 'tooQuick' : 'notNeeded';
}

/**
 * A first feed late in the season doesn't make up for the months gone by. It leaves the part of the
 * year's N that belongs to the dates still open, rounded up to whole feeds.
 */
function nitrogenFor(
  goalN: number,
  periods: readonly Period[],
  from: Day,
  fed: readonly Fed[],
): number {
  const datesIn = (some: readonly Period[]): number => sum(some.map(feedsThatFit));
  const share = datesIn(periodsFrom(periods, from)) / datesIn(periods);
  const underWay = fed.some(feed => isFeed(feed) && feed.date < from);
  const { n: fullFeed } = LIMIT_LB_PER_1K;
  return underWay ? goalN : Math.min(goalN, wholeNeeded((goalN * share) / fullFeed) * fullFeed);
}

export function planYear(question: YearQuestion): YearPlan {
  const { rows, grass, rules, history, today, from } = question;
  const site = { ...question, season: grass.season };
  const thisYear = yearOf(today);
  const inSeason = periodsFrom(feedingPeriods(site, thisYear), today).length > 0;
  const year = inSeason ? thisYear : thisYear + 1;
  const { n, p, k, lime } = question.goal;
  const goal = { n: n ?? usualNLbPer1k(grass), p: p ?? 0, k: k ?? 0, lime: lime ?? 0 };

  const carrierGalPer1k = ifGiven(question.carrierGalPer1k) ?? USUAL_CARRIER_GAL_PER_1K;
  const caps = capsFor(rules, carrierGalPer1k);
  const fits = rows.map(row => fertilizerOf(row, caps, carrierGalPer1k));
  const fertilizers = fits.filter(fit => typeof fit !== 'string');
  const periods = feedingPeriods(site, year);
  const fed = history.filter(({ date }) => yearOf(date) === year);
  const openPeriods = periodsAfter(periodsFrom(periods, from), fed);
  const aim = { ...goal, n: nitrogenFor(goal.n, periods, from, fed) };
  const supply = { fertilizers, caps, goal: aim, mindsSpareK: k !== null };
  const feeds = planFeeds(supply, openPeriods, fed);

  const limeRow = rows.find(isLime);
  const limed = history.filter(one => one.lime > 0 && yearOf(one.date) >= question.limeGoalYear);
  const limeDates = [...new Set([thisYear, year])].flatMap(one => limingPeriods(site, one));
  const doses = limeRow ? planLime(limeRow, goal.lime, periodsFrom(limeDates, from), limed) : [];

  const planned = [...feeds, ...doses].sort((a, b) => compareDays(a.date, b.date));
  const used = new Set(planned.flatMap(feed => feed.portions.map(({ row }) => row)));
  return {
    year,
    periods,
    openPeriods,
    goal,
    done: fed,
    feeds: planned,
    total: { ...totalOf([...fed, ...feeds]), lime: limeOf([...limed, ...doses]) },
    unused: rows.flatMap((row, index) =>
      used.has(row) ? [] : { row, why: whyUnused(row, fits[index]!, goal) },
    ),
  };
}
