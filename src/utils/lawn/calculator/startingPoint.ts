import type { MajorNutrient } from '../../../types/nutrients';
import { exceeds } from '../../base/numbers';
import { perThousand, productLbPer1k } from '../nutrients';
import { analysisOf, bagRatePer1k, lbPerUnit, type Material } from './material';
import { block, need, type Given } from './problems';

/** A label's rate: per 1,000 sq ft, or per gallon of spray. */
export interface Rate {
  by: 'rate';
  value: Given;
  /** Null until a unit is picked. */
  per: 'area' | 'spray' | null;
}

/** What the user knows, from which the rest follows. */
export type StartingPoint =
  | { by: 'target'; nutrient: MajorNutrient; lbPer1k: Given }
  | Rate
  | { by: 'lime'; lbPer1k: Given }
  | { by: 'covers' }
  | { by: 'amount'; amount: Given }
  /** A pesticide's rate that is left over from another product. */
  | { by: 'unconfirmed' };

export interface Ground {
  areaSqFt: Given;
  carrierGalPer1k: Given;
}

export function isPerGallon(start: StartingPoint): boolean {
  return start.by === 'rate' && start.per === 'spray';
}

/** The rate, or the bag's own where that is blank. */
export function rateOrBag(material: Material, rate: Rate): StartingPoint {
  return rate.value === null && bagRatePer1k(material) !== null ? { by: 'covers' } : rate;
}

function fromTarget(material: Material, nutrient: MajorNutrient, targetLbPer1k: Given): number {
  if (material.pesticide) {
    block({ kind: 'pesticideFromTarget', field: 'target' });
  }
  const nutrientPct = analysisOf(material)[nutrient];
  if (material.analysis[nutrient] === null) {
    block({ kind: 'missing', field: 'analysis' });
  }
  if (nutrientPct === 0) {
    block({ kind: 'lacksNutrient', field: 'analysis', nutrient });
  }
  // For a liquid, product gal = product lb ÷ density.
  return productLbPer1k(need(targetLbPer1k, 'target'), nutrientPct) / lbPerUnit(material);
}

function fromRate(material: Material, { value, per }: Rate, carrierGalPer1k: Given): number {
  const rate = need(value, 'rate');
  if (per === null) {
    block({ kind: 'missing', field: 'rateUnit' });
  }
  if (per === 'spray' && !material.dry && exceeds(rate, 1)) {
    block({ kind: 'moreProductThanCarrier', field: 'rate', productGalPer1k: null });
  }
  return per === 'area' ? rate : rate * need(carrierGalPer1k, 'carrier');
}

/** The product's lb, or gal, per 1,000 sq ft. */
export function productPer1k(material: Material, start: StartingPoint, ground: Ground): number {
  switch (start.by) {
    case 'target':
      return fromTarget(material, start.nutrient, start.lbPer1k);
    case 'lime':
      // product = the soil test's lb × 100 ÷ CCE
      return (
        productLbPer1k(need(start.lbPer1k, 'target'), need(material.ccePct, 'cce')) /
        lbPerUnit(material)
      );
    case 'unconfirmed':
      return block({ kind: 'unconfirmed', field: 'rate' });
    case 'rate':
      return fromRate(material, start, ground.carrierGalPer1k);
    case 'covers':
      return perThousand(need(material.bag, 'bag'), need(material.coversSqFt, 'covers'));
    case 'amount':
      return perThousand(need(start.amount, 'amount'), need(ground.areaSqFt, 'area'));
  }
}
