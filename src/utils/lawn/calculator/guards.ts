import { MAX_AREA_SQ_FT } from '../../../types/records/zone';
import { exceeds } from '../../base/numbers';
import { SQ_FT_PER_ACRE } from '../../units/units';
import type { Buying } from './buying';
import type { Material } from './material';
import { block, need, type Given } from './problems';
import type { Warning } from './warnings';

/** Below this, a spreader can't lay a product evenly. */
export const LIGHTEST_SPREAD_LB_PER_1K = 1.5;
/** Above this, nitrogen left on the leaf can scorch it. */
export const RINSE_IN_N_LB_PER_1K = 0.5;
/** Urea's, the most soluble product that we have a figure for. */
const HIGHEST_SOLUBILITY_LB_PER_GAL = 6.5;
const USUAL_AREA_SQ_FT = { min: 25, max: 5 * SQ_FT_PER_ACRE };
const TINY_BAG_LB = 4;
const TINY_BOTTLE_GAL = 1 / 16;
const FEW_BAGS = 5;

export function checkedArea(areaSqFt: Given): number {
  const sqFt = need(areaSqFt, 'area');
  return exceeds(sqFt, MAX_AREA_SQ_FT) ? block({ kind: 'areaTooLarge', field: 'area' }) : sqFt;
}

export function areaWarnings(sqFt: number): Warning[] {
  const large = exceeds(sqFt, USUAL_AREA_SQ_FT.max);
  return large || sqFt < USUAL_AREA_SQ_FT.min ? [{ kind: 'oddArea', sqFt, large }] : [];
}

/** Many tiny packages mean a size in the wrong unit, such as a 2.5 gal jug typed as fl oz. */
export function bagWarnings({ bag, dry }: Material, buying: Buying | null): Warning[] {
  const tiny = bag !== null && bag < (dry ? TINY_BAG_LB : TINY_BOTTLE_GAL);
  return tiny && buying && buying.bagsToBuy > FEW_BAGS
    ? [{ kind: 'oddBag', bag, bagsToBuy: buying.bagsToBuy }]
    : [];
}

export function solubilityOf(material: Material): number {
  return material.solubilityLbPerGal ?? HIGHEST_SOLUBILITY_LB_PER_GAL;
}

export function dissolvingWarnings(material: Material, lbPerGal: number): Warning[] {
  const limitLbPerGal = solubilityOf(material);
  return material.dry && exceeds(lbPerGal, limitLbPerGal)
    ? [{ kind: 'wontDissolve', lbPerGal, limitLbPerGal }]
    : [];
}

export function spreadingWarnings({ form }: Material, lbPer1k: number): Warning[] {
  const light = form === 'granular' && lbPer1k > 0 && exceeds(LIGHTEST_SPREAD_LB_PER_1K, lbPer1k);
  return light ? [{ kind: 'tooLightToSpread' }] : [];
}

/** Carrier is the whole volume sprayed, so the liquids have to fit inside it. */
export function checkFitsInCarrier(productGalPer1k: number, carrierGalPer1k: number): void {
  if (exceeds(productGalPer1k, carrierGalPer1k)) {
    block({ kind: 'moreProductThanCarrier', field: 'carrier', productGalPer1k });
  }
}
