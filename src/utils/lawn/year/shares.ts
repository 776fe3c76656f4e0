import { keyed } from '../../../types/keyed';
import { NPK, type MajorNutrient } from '../../../types/nutrients';
import { groupBy } from '../../base/lists';
import { exceeds, sum } from '../../base/numbers';
import { LIMIT_LB_PER_1K } from '../limits';
import type { Cap } from './caps';
import type { Fertilizer } from './fertilizers';
import { minus, Model, type Terms } from './model';
import { poundsOf, type Npk } from './npk';

/** What the year should deliver, and what it has so far, in lb per 1,000 sq ft. */
export interface Need {
  goal: Npk;
  /** False where the user set no goal for potash, so that whatever the products bring is fine. */
  mindsSpareK: boolean;
  soFar: Npk;
  /** For each feed. */
  caps: readonly Cap[];
}

/** One product's part in several feeds: its lb or gal per 1,000 sq ft in all, and in how many of them. */
export interface Share {
  fertilizer: Fertilizer;
  per1k: number;
  trips: number;
}

/** The rest of the year in outline: how many feeds, and how much of which products. */
export interface Outline {
  feeds: number;
  shares: Share[];
}

/** Holds a spring feed of cool-season grass, with the N before it, to what comes after it. */
export interface SpringRoom {
  fedN: number;
  mostN: number;
}

/**
 * What the planner weighs against what. One more trip over the lawn is worth making for 0.05 lb of
 * P₂O₅ or K₂O, and price only decides between plans that are otherwise about as good.
 */
const COST = {
  lbShort: { n: 60, p: 40, k: 40 },
  lbOver: { n: 300, p: 300, k: 10 },
  feed: 2,
  trip: 2,
  secondNitrogenBag: 3,
  lbUnevenN: 2,
  dearestLb: 0.4,
  lbPutOff: { p: 0.02, k: 0.01 },
};

/** A log rounded to three digits can overstate a feed by this much. That must not undo the rest. */
const LOG_ROUNDING = 1.005;

/** A share whose figures are still the model's variables. */
type Unknown = Share;

function delivered(shares: readonly Unknown[], nutrient: MajorNutrient): Terms {
  return shares.map(share => [share.per1k, share.fertilizer.nutrients[nutrient]]);
}

function trips(shares: readonly Unknown[]): Terms {
  return shares.map(share => [share.trips, 1]);
}

function isNitrogenBag({ fertilizer: { nutrients } }: Unknown): boolean {
  return nutrients.n * 3 >= poundsOf(nutrients);
}

/** By price where every product has one, or else by weight. */
function costsOf(fertilizers: readonly Fertilizer[]): number[] {
  const priced = fertilizers.every(({ price }) => price !== null);
  // A trace of the weight settles ties, such as between two free bags.
  const spend = ({ price, lb }: Fertilizer): number => (priced ? price! + lb * 1e-4 : lb);
  const dearest = Math.max(...fertilizers.map(one => spend(one) / poundsOf(one.nutrients)));
  return fertilizers.map(one => (COST.dearestLb * spend(one)) / dearest);
}

/** Adds a group of feeds, as many as the variable `feeds`, which together keep to the caps. */
// prettier-ignore
function addFeeds(
  model: Model,
  feeds: number,
  fertilizers: readonly Fertilizer[],
  caps: readonly Cap[],
): Unknown[] {
  const costs = costsOf(fertilizers);
  const shares = fertilizers.map((fertilizer, index) => {
    const share = { fertilizer, per1k: model.amount(costs[index]!), trips: model.count(0) };
    model.require([[share.per1k, 1], [share.trips, -fertilizer.least]], { min: 0 });
    model.require([[share.per1k, 1], [share.trips, -fertilizer.most]], { max: 0 });
    model.require([[share.trips, 1], [feeds, -1]], { max: 0 });
    return share;
  });
  caps.forEach((cap, index) => {
    const reach = sum(fertilizers.map(one => Math.max(0, one.towardCaps[index]!) * one.most));
    if (reach > cap.most) {
      const counted: Terms = shares.map(share => [share.per1k, share.fertilizer.towardCaps[index]!]);
      model.require([...counted, [feeds, -cap.most]], { max: 0 });
    }
  });
  model.require([...trips(shares), [feeds, -1]], { min: 0 });
  const spareBags: Terms = [...trips(shares.filter(isNitrogenBag)), [feeds, -1]];
  model.discourageOver(spareBags, 0, COST.secondNitrogenBag);
  return shares;
}

/** N and P₂O₅ stop at their goals. Potash that products bring along may pass its own by one feed's worth, or match the N. */
function roomIn({ goal, soFar }: Need): Npk {
  const most = { ...goal, k: Math.max(goal.k + LIMIT_LB_PER_1K.k, goal.n) };
  return keyed(NPK, nutrient => Math.max(0, most[nutrient] * LOG_ROUNDING - soFar[nutrient]));
}

/** The most of a product whose nutrients all fit within those. */
function amountWithin(lb: Npk, { nutrients }: Fertilizer): number {
  return Math.min(...NPK.map(one => (nutrients[one] > 0 ? lb[one] / nutrients[one] : Infinity)));
}

function addNeed(model: Model, shares: readonly Unknown[], need: Need): void {
  const room = roomIn(need);
  for (const nutrient of NPK) {
    const lb = delivered(shares, nutrient);
    const left = Math.max(0, need.goal[nutrient] - need.soFar[nutrient]);
    model.require(lb, { max: room[nutrient] });
    model.discourageUnder(lb, left, COST.lbShort[nutrient]);
    if (nutrient !== 'k' || need.mindsSpareK) {
      model.discourageOver(lb, left, COST.lbOver[nutrient]);
    }
  }
  for (const ofRow of groupBy(shares, share => share.fertilizer.row.id).values()) {
    const { fertilizer } = ofRow[0]!;
    const { yearlyMaxPer1k } = fertilizer.row.material;
    if (yearlyMaxPer1k) {
      // Whatever the lawn has had that could have come from this product is taken to have.
      const max = Math.max(0, yearlyMaxPer1k - amountWithin(need.soFar, fertilizer));
      model.require(
        ofRow.map(share => [share.per1k, 1]),
        { max },
      );
    }
  }
}

function solved(shares: readonly Unknown[], values: readonly number[]): Share[] {
  return shares
    .map(share => ({ ...share, per1k: values[share.per1k]!, trips: values[share.trips]! }))
    .filter(share => share.trips > 0);
}

export function outlineOf(
  fertilizers: readonly Fertilizer[],
  need: Need,
  mostFeeds: number,
): Outline {
  const model = new Model();
  const feeds = model.count(COST.feed);
  model.require([[feeds, 1]], { max: mostFeeds });
  // Narrowing each product's range to what is still needed spares the solver most of its search.
  const room = roomIn(need);
  const usable = fertilizers
    .map(one => ({ ...one, most: Math.min(one.most, amountWithin(room, one)) }))
    .filter(({ least, most }) => !exceeds(least, most));
  const shares = addFeeds(model, feeds, usable, need.caps);
  addNeed(model, shares, need);
  model.discourageOver(trips(shares), 0, COST.trip);
  const values = model.solve();
  return { feeds: values[feeds]!, shares: solved(shares, values) };
}

/** The first feed of an outline: an even part of its N, and its phosphate and potash early. */
export function firstFeedOf(outline: Outline, need: Need, spring: SpringRoom | null): Share[] {
  const model = new Model();
  const fertilizers = outline.shares.map(share => share.fertilizer);
  const [first, rest] = [1, outline.feeds - 1].map(most => {
    const feeds = model.amount(0);
    model.require([[feeds, 1]], { max: most });
    return addFeeds(model, feeds, fertilizers, need.caps);
  }) as [Unknown[], Unknown[]];
  addNeed(model, [...first, ...rest], need);
  model.require(trips(first), { min: 1 });

  const firstN = delivered(first, 'n');
  const allN = sum(outline.shares.map(share => share.per1k * share.fertilizer.nutrients.n));
  model.aimAt(firstN, allN / outline.feeds, COST.lbUnevenN);
  outline.shares.forEach((share, index) => {
    const { p, k } = share.fertilizer.nutrients;
    const cost = p * COST.lbPutOff.p + k * COST.lbPutOff.k;
    model.aimAt([[first[index]!.per1k, 1]], share.per1k / share.trips, cost);
    // Only trips beyond the outline's cost anything, so the solver needn't look for fewer again.
    model.discourageOver(trips([first[index]!, rest[index]!]), share.trips, COST.trip);
  });
  if (spring) {
    model.require(firstN, { max: spring.mostN });
    model.require([...delivered(rest, 'n'), ...minus(firstN)], { min: spring.fedN });
  }
  // The solver rounds, and a product's range holds even against that.
  return solved(first, model.solve()).map(share => {
    const { least, most } = share.fertilizer;
    return { ...share, per1k: Math.max(least, Math.min(most, share.per1k)) };
  });
}
