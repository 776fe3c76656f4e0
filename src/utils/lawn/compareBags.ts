import { pricePerUnit } from './calculator/buying';
import { nutrientsIn, type Material } from './calculator/material';
import { ifGiven, orBlocked, type Given } from './calculator/problems';
import { knownSlowShare } from './localRules/conflicts';
import { forArea } from './nutrients';

export interface NamedMaterial {
  name: string;
  material: Material;
}

export interface RankedBag {
  name: string;
  pricePerLbN: number;
  /** That price as a share of the dearest bag's. */
  shareOfDearest: number;
  /** Null without an area. */
  feedCost: number | null;
  /** Of its N. Null where the label's figure wasn't entered. */
  slowShare: number | null;
}

/** Every bag is priced for the same feed, the one that extension services compare by. */
export const COMPARED_FEED_N_LB_PER_1K = 1;

/** The fertilizers that have nitrogen, a size and a price, the cheapest nitrogen first. */
export function compareBags(products: readonly NamedMaterial[], areaSqFt: Given): RankedBag[] {
  const sqFt = ifGiven(areaSqFt);
  const priced = products.flatMap(({ name, material }) => {
    const price = pricePerUnit(material);
    const lbN = orBlocked(() => nutrientsIn(material, 1).n);
    // A weed-and-feed goes down at its label's rate, never by its nitrogen.
    return price !== null && typeof lbN === 'number' && lbN > 0 && !material.pesticide
      ? { name, pricePerLbN: price / lbN, slowShare: knownSlowShare(material) }
      : [];
  });
  const dearest = Math.max(...priced.map(bag => bag.pricePerLbN));
  return priced
    .sort((a, b) => a.pricePerLbN - b.pricePerLbN)
    .map(bag => ({
      ...bag,
      shareOfDearest: dearest > 0 ? bag.pricePerLbN / dearest : 0,
      feedCost: sqFt && bag.pricePerLbN * forArea(COMPARED_FEED_N_LB_PER_1K, sqFt),
    }));
}
