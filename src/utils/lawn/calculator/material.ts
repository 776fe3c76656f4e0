import type { Form } from '../../../types/records/product';
import { toStored } from '../../units/units';
import { exceeds } from '../../base/numbers';
import {
  hasNutrients,
  mapNpk,
  NUTRIENTS,
  nutrientsDelivered,
  type Npk,
  type Nutrient,
} from '../nutrients';
import { block, need, type Given, type Warning } from './problems';

/** A product, as its label describes it. Its amounts are lb when it is dry and gal when not. */
export interface Material {
  form: Form;
  dry: boolean;
  analysis: Record<Nutrient, Given>;
  slowNPct: Given;
  densityLbPerGal: Given;
  pesticide: boolean;
  bag: Given;
  price: Given;
  /** How much dissolves in cold water, where that is known. */
  solubilityLbPerGal: number | null;
}

/** A label's "% w/v" counts grams in 100 mL, as if the liquid weighed 1 kg/L. */
export const WEIGHT_PER_VOLUME_LB_PER_GAL = toStored(1, 'kg_L');

// Water is 8.34 lb/gal and the heaviest common fertilizer 11.65; solvent-based products are lighter.
const POSSIBLE_LB_PER_GAL = { min: 6, max: 16 };
const USUAL_LB_PER_GAL = { min: 8, max: 13 };

export function isPossibleDensity(lbPerGal: number): boolean {
  return lbPerGal >= POSSIBLE_LB_PER_GAL.min && lbPerGal <= POSSIBLE_LB_PER_GAL.max;
}

export function densityFromLabel(netLb: Given, netGal: Given): Given {
  return netLb === null || netGal === null ? null : netGal > 0 ? netLb / netGal : NaN;
}

export function unstatedNutrients(material: Material): Nutrient[] {
  return NUTRIENTS.filter(nutrient => material.analysis[nutrient] === null);
}

/** The analysis to calculate with. Whoever shows the result says which nutrients were left blank. */
export function analysisOf(material: Material): Npk {
  const analysis = mapNpk(nutrient => material.analysis[nutrient] ?? 0);
  const totalPct = analysis.n + analysis.p + analysis.k;
  if (Number.isNaN(totalPct)) {
    block({ kind: 'unreadable', field: 'analysis' });
  }
  if (exceeds(totalPct, 100)) {
    block({ kind: 'analysisOver100', field: 'analysis', totalPct });
  }
  return analysis;
}

/** What one unit of the product weighs. No density is ever assumed. */
export function lbPerUnit(material: Material): number {
  if (material.dry) {
    return 1;
  }
  const lbPerGal = need(material.densityLbPerGal, 'density');
  if (!isPossibleDensity(lbPerGal)) {
    block({ kind: 'impossibleDensity', field: 'density', lbPerGal });
  }
  return lbPerGal;
}

export function lacksDensity(material: Material): boolean {
  return !material.dry && material.densityLbPerGal === null && hasNutrients(analysisOf(material));
}

/** delivered = amount × density × analysis */
export function nutrientsIn(material: Material, amount: number): Npk {
  const analysis = analysisOf(material);
  return nutrientsDelivered(analysis, hasNutrients(analysis) ? amount * lbPerUnit(material) : 0);
}

/** Labels print slow-release N as a share of the bag: 15% in a 30-5-10 is half the N. */
export function slowShareOfN({ slowNPct, analysis: { n } }: Material): number {
  return slowNPct && n && slowNPct <= n ? slowNPct / n : 0;
}

export function labelWarnings(material: Material): Warning[] {
  const { dry, densityLbPerGal: lbPerGal, slowNPct, analysis } = material;
  const warnings: Warning[] = [];
  if (!dry && lbPerGal && (lbPerGal < USUAL_LB_PER_GAL.min || lbPerGal > USUAL_LB_PER_GAL.max)) {
    warnings.push({ kind: 'oddDensity', lbPerGal });
  }
  if (slowNPct && slowNPct > (analysis.n ?? 0)) {
    warnings.push({ kind: 'slowOverN' });
  }
  return warnings;
}
