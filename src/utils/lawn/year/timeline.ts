import type { Day } from '../../../types/records/fields';
import { daysBetween } from '../../base/dates';
import { DAYS_BETWEEN_FEEDS } from './calendar';
import type { Feed } from './feeds';
import { isFeed, type Fed, type PastFeed } from './history';
import type { YearPlan } from './planYear';

/** One entry on the year's timeline. Feeds are numbered from the year's first, and lime is not. */
export type Stop = { number: number | null } & (
  { state: 'done'; feed: PastFeed } | { state: 'next' | 'later'; feed: Feed }
);

export function timelineOf({ done, feeds }: YearPlan): Stop[] {
  const numbered: Fed[] = [...done, ...feeds].filter(isFeed);
  const numberOf = (feed: Fed): number | null => numbered.indexOf(feed) + 1 || null;
  return [
    ...done
      .filter(feed => isFeed(feed) || feed.lime > 0)
      .map((feed): Stop => ({ state: 'done', feed, number: numberOf(feed) })),
    ...feeds.map((feed, index): Stop => ({
      state: index === 0 ? 'next' : 'later',
      feed,
      number: numberOf(feed),
    })),
  ];
}

/** Today is the safe guess, since the next feed waits from it. A feed long past was likelier on time. */
export function likelyDoneOn({ date }: Feed, today: Day): Day {
  return daysBetween(date, today) < DAYS_BETWEEN_FEEDS ? today : date;
}
