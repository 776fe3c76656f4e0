import { exceeds } from '../../base/numbers';
import { pricePerUnit } from '../calculator/buying';
import { LIGHTEST_SPREAD_LB_PER_1K, solubilityOf } from '../calculator/guards';
import { lbPerUnit, nutrientsIn } from '../calculator/material';
import { orBlocked } from '../calculator/problems';
import { doseRow, nutrientsPerUnit, type Row } from '../mix/rows';
import type { Cap } from './caps';
import { LIGHTEST_FEED_LB_PER_1K } from './history';
import { poundsOf, type Npk } from './npk';

/** A row that the year can be fed from. */
export interface Fertilizer {
  row: Row;
  /** These four are of one lb or gal. */
  nutrients: Npk;
  price: number | null;
  lb: number;
  towardCaps: number[];
  /** The lb or gal per 1,000 sq ft that one feed of it can be. */
  least: number;
  most: number;
  /** Alone, it has less slow-release N than a local rule asks for. */
  needsSlowRelease: boolean;
}

/** Why a row can be part of no plan. */
export type Unfit = 'pesticide' | 'incomplete' | 'noNutrients' | 'noRateFits';

/** Enough over the lightest feed that a planned spray still counts as one when it is logged short. */
const LIGHTEST_PORTION_LB_PER_1K = 1.2 * LIGHTEST_FEED_LB_PER_1K;

/** A locked row is used at its own rate or not at all. A liquid is never planned above its own rate. */
export function fertilizerOf(
  row: Row,
  caps: readonly Cap[],
  carrierGalPer1k: number,
): Fertilizer | Unfit {
  const { material } = row;
  if (material.pesticide) {
    return 'pesticide';
  }
  const nutrients = orBlocked(() => nutrientsPerUnit(row));
  const dosed = doseRow(row, carrierGalPer1k);
  const ownPer1k = dosed.kind === 'dosed' ? dosed.per1k : null;
  if (!('kind' in nutrients) && poundsOf(nutrients) === 0) {
    return 'noNutrients';
  }
  if ('kind' in nutrients) {
    return 'incomplete';
  }
  if (row.locked && ownPer1k === null) {
    return 'noRateFits';
  }
  const spread = material.form === 'granular';
  const towardCaps = caps.map(cap => cap.countOf(material, nutrientsIn(material, 1)));
  const least = Math.max(
    row.locked ? ownPer1k! : 0,
    spread ? LIGHTEST_SPREAD_LB_PER_1K : 0,
    LIGHTEST_PORTION_LB_PER_1K / poundsOf(nutrients),
  );
  const most = Math.min(
    row.locked || !material.dry ? (ownPer1k ?? Infinity) : Infinity,
    material.dry && !spread ? solubilityOf(material) * carrierGalPer1k : Infinity,
    ...caps.map((cap, index) => (cap.most > 0 ? cap.most / towardCaps[index]! : Infinity)),
  );
  const price = pricePerUnit(material);
  const needsSlowRelease = caps.some((cap, index) => cap.most === 0 && towardCaps[index]! > 0);
  return exceeds(least, most)
    ? 'noRateFits'
    : { row, nutrients, price, lb: lbPerUnit(material), towardCaps, least, most, needsSlowRelease };
}
