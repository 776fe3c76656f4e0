import { keyed } from '../../types/keyed';
import { NUTRIENTS, type Nutrients } from '../../types/nutrients';

export function hasNpk({ n, p, k }: Nutrients): boolean {
  return n + p + k > 0;
}

export function hasNutrients(analysis: Nutrients): boolean {
  return NUTRIENTS.some(nutrient => analysis[nutrient] > 0);
}

/** delivered = rate per 1,000 × % / 100 */
export function nutrientsDelivered(analysis: Nutrients, rateLbPer1k: number): Nutrients {
  return keyed(NUTRIENTS, nutrient => (rateLbPer1k * analysis[nutrient]) / 100);
}

/** product lb per 1,000 = target ÷ (% / 100) */
export function productLbPer1k(targetLbPer1k: number, nutrientPct: number): number {
  return targetLbPer1k / (nutrientPct / 100);
}

export function forArea(per1k: number, areaSqFt: number): number {
  return per1k * (areaSqFt / 1000);
}

export function perThousand(amount: number, areaSqFt: number): number {
  return amount / (areaSqFt / 1000);
}
