import { groupBy } from '../../base/lists';
import { sum } from '../../base/numbers';
import { buyingFor, type Buying } from '../calculator/buying';
import type { Row } from '../mix/rows';
import { forArea } from '../nutrients';
import type { Feed } from './feeds';
import { totalOf } from './npk';

export interface ShoppingItem {
  row: Row;
  /** lb, or gal of a liquid. */
  amount: number;
  /** Null without a bag size. */
  buying: Buying | null;
}

export interface ShoppingList {
  items: ShoppingItem[];
  /** Of the whole bags, and of the part of them that gets used. Null when no product has a price. */
  cost: { purchase: number; used: number; ofEveryItem: boolean } | null;
}

/** What the feeds still to come take of each product. */
export function shoppingListFor(feeds: readonly Feed[], areaSqFt: number): ShoppingList {
  const portions = feeds.flatMap(feed => feed.portions);
  const items = [...groupBy(portions, ({ row }) => row.id).values()].map(ofRow => {
    const { row } = ofRow[0]!;
    const amount = forArea(sum(ofRow.map(({ per1k }) => per1k)), areaSqFt);
    const use = { amount, areaSqFt, nLbPer1k: totalOf(ofRow).n };
    return { row, amount, buying: buyingFor(row.material, use) };
  });
  const costs = items.flatMap(({ buying }) => buying?.cost ?? []);
  const cost = {
    purchase: sum(costs.map(({ purchase }) => purchase)),
    used: sum(costs.map(({ application }) => application)),
    ofEveryItem: costs.length === items.length,
  };
  return { items, cost: costs.length > 0 ? cost : null };
}
