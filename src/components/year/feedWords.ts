import { NPK, type Target } from '../../types/nutrients';
import type { Day } from '../../types/records/fields';
import { DAY_MS, daysBetween, formatDay, formatDuration, yearOf } from '../../utils/base/dates';
import { capital, dotted, listOf, plural } from '../../utils/base/text';
import { forArea } from '../../utils/lawn/nutrients';
import type { Feed, FeedPortion } from '../../utils/lawn/year/feeds';
import { isFeed, type Fed } from '../../utils/lawn/year/history';
import type { YearPlan } from '../../utils/lawn/year/planYear';
import type { ShoppingItem } from '../../utils/lawn/year/shopping';
import type { LiveYear } from '../../utils/store/year/plan';
import type { Format } from '../../utils/units/format';
import { formatBagShare, formatMeasure, formatRate } from '../../utils/units/measures';
import { NUTRIENT_NAMES } from '../product/nutrientWords';

export const GOAL_NAMES: Record<Target, string> = {
  n: 'nitrogen',
  p: 'phosphate',
  k: 'potash',
  lime: 'lime',
};

/** "Apr 28", with its year where that isn't this one. */
export function dateWords(date: Day, today: Day): string {
  return date === today
    ? 'today'
    : formatDay(date, yearOf(date) === yearOf(today) ? 'MMM D' : undefined);
}

/** "in 3 months", "5 days ago". Nothing for today. */
export function distanceWords(date: Day, today: Day): string {
  const days = daysBetween(today, date);
  const distance = formatDuration(Math.abs(days) * DAY_MS);
  return (
    ['yesterday', '', 'tomorrow'][days + 1] ?? (days > 0 ? `in ${distance}` : `${distance} ago`)
  );
}

/** "15.6 lb of 24-0-6". Without an area it is the rate. */
function portionWords(
  { row, per1k }: FeedPortion,
  areaSqFt: number | null,
  format: Format,
): string {
  return areaSqFt === null
    ? `${row.name} at ${formatRate(per1k, row.material, format)}`
    : `${formatMeasure(forArea(per1k, areaSqFt), row.material.dry, format)} of ${row.name}`;
}

export function instructionWords(
  portion: FeedPortion,
  areaSqFt: number | null,
  format: Format,
): string {
  const { form, bag } = portion.row.material;
  const amount = portionWords(portion, areaSqFt, format);
  if (form !== 'granular') {
    return `Spray ${amount}`;
  }
  const bags = areaSqFt && bag && forArea(portion.per1k, areaSqFt) / bag;
  return `Spread ${amount}${bags ? `, ${formatBagShare(bags, 'bag', format)}` : ''}`;
}

export function feedWords({ portions }: Feed, areaSqFt: number | null, format: Format): string {
  return listOf(portions.map(portion => portionWords(portion, areaSqFt, format)));
}

/** "0.75 lb N · 0.19 lb K₂O", without the basis. */
export function deliveredWords({ nutrients, lime }: Fed, format: Format): string {
  return dotted([
    ...NPK.map(
      nutrient =>
        nutrients[nutrient] > 0 &&
        `${format.nutrient(nutrients[nutrient], 2)}\u00a0${NUTRIENT_NAMES[nutrient]}`,
    ),
    lime > 0 && `${format.nutrient(lime)}\u00a0lime`,
  ]);
}

export function headlineWords({ year, feeds, done }: YearPlan): string {
  const count = feeds.filter(isFeed).length;
  if (done.some(isFeed)) {
    return count > 0 ? `${plural(count, 'feed')} to go` : `Fed for ${year}`;
  }
  return count > 0
    ? `${plural(count, 'feed')} in ${year}`
    : feeds.length > 0
      ? `${plural(feeds.length, 'dose')} of lime`
      : 'No feeds planned';
}

/** When the first thing in the plan is due. */
export function dueWords(feed: Feed, today: Day): string {
  const what = isFeed(feed) ? 'feed' : 'lime';
  const when = dateWords(feed.date, today);
  return feed.date < today ? `${capital(what)} was due ${when}` : `Next ${what}: ${when}`;
}

export function purchaseWords({ row, buying }: ShoppingItem, format: Format): string {
  const container = row.material.dry ? 'bag' : 'bottle';
  return buying
    ? dotted([
        plural(buying.bagsToBuy, container),
        buying.cost && format.money(buying.cost.purchase),
      ])
    : '';
}

/** The plan as lines of text, to send or keep. */
export function planLines({ plan, question, areaSqFt }: LiveYear, format: Format): string[] {
  return [
    dotted([
      `Lawn feeding for ${plan.year}`,
      question.grass.name,
      areaSqFt && format.area(areaSqFt),
    ]),
    ...plan.feeds.map(feed => `${formatDay(feed.date)}: ${feedWords(feed, areaSqFt, format)}`),
  ];
}
