import type { MajorNutrient } from '../../../types/nutrients';
import { perThousand, productLbPer1k } from '../nutrients';
import { analysisOf, lbPerUnit, type Material } from './material';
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
  | { by: 'covers'; sqFt: Given }
  | { by: 'amount'; amount: Given };

export interface Ground {
  areaSqFt: Given;
  carrierGalPer1k: Given;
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

function fromRate({ value, per }: Rate, carrierGalPer1k: Given): number {
  const rate = need(value, 'rate');
  if (per === null) {
    block({ kind: 'missing', field: 'rateUnit' });
  }
  return per === 'area' ? rate : rate * need(carrierGalPer1k, 'carrier');
}

/** The product's lb, or gal, per 1,000 sq ft. */
export function productPer1k(material: Material, dose: StartingPoint, ground: Ground): number {
  switch (dose.by) {
    case 'target':
      return fromTarget(material, dose.nutrient, dose.lbPer1k);
    case 'rate':
      return fromRate(dose, ground.carrierGalPer1k);
    case 'covers':
      return perThousand(need(material.bag, 'bag'), need(dose.sqFt, 'covers'));
    case 'amount':
      return perThousand(need(dose.amount, 'amount'), need(ground.areaSqFt, 'area'));
  }
}
