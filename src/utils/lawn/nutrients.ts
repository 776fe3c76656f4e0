import { keyed } from '../../types/keyed';
import { NUTRIENTS, type MajorNutrient, type Nutrients } from '../../types/nutrients';
import { exceeds, sum } from '../base/numbers';

/** N, P₂O₅ and K₂O: percent by weight for a product, lb per 1,000 sq ft for an application. */
export type Npk = Record<MajorNutrient, number>;

/** The most nitrogen for one feeding (UC IPM). */
export const N_LIMIT_LB_PER_1K = 1;

export function mapNpk(valueOf: (nutrient: MajorNutrient) => number): Npk {
  return { n: valueOf('n'), p: valueOf('p'), k: valueOf('k') };
}

export function hasNutrients(analysis: Npk): boolean {
  return sum(Object.values(analysis)) > 0;
}

/** delivered = rate per 1,000 × % / 100 */
export function nutrientsDelivered(analysis: Nutrients, rateLbPer1k: number): Nutrients {
  return keyed(NUTRIENTS, nutrient => (rateLbPer1k * analysis[nutrient]) / 100);
}

/** product lb per 1,000 = target ÷ (% / 100) */
export function productLbPer1k(targetLbPer1k: number, nutrientPct: number): number {
  return targetLbPer1k / (nutrientPct / 100);
}

export function isOverNitrogenLimit(nLbPer1k: number): boolean {
  return exceeds(nLbPer1k, N_LIMIT_LB_PER_1K);
}

export function forArea(per1k: number, areaSqFt: number): number {
  return per1k * (areaSqFt / 1000);
}

export function perThousand(amount: number, areaSqFt: number): number {
  return amount / (areaSqFt / 1000);
}
