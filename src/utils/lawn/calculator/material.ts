import { keyed } from '../../../types/keyed';
import {
  NPK,
  NUTRIENTS,
  type MajorNutrient,
  type Nutrient,
  type Nutrients,
} from '../../../types/nutrients';
import { MAX_CCE_PCT, type Form } from '../../../types/records/product';
import { exceeds, sum } from '../../base/numbers';
import { toStored } from '../../units/units';
import { hasNutrients, nutrientsDelivered, perThousand } from '../nutrients';
import { block, need, optional, type Given } from './problems';
import type { Rate } from './startingPoint';
import type { Warning } from './warnings';

/** A product, as its label describes it. Its amounts are lb when it is dry and gal when not. */
export interface Material {
  form: Form;
  dry: boolean;
  /** A powder that is measured by the spoon. Its amounts are volumes, so it doesn't count as dry. */
  spooned: boolean;
  analysis: Record<Nutrient, Given>;
  slowNPct: Given;
  /** Only lime has one. */
  ccePct: Given;
  densityLbPerGal: Given;
  pesticide: boolean;
  bag: Given;
  coversSqFt: Given;
  price: Given;
  labelRate: Rate;
  yearlyMaxPer1k: Given;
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

export function unstatedNutrients(material: Material): MajorNutrient[] {
  return NPK.filter(nutrient => material.analysis[nutrient] === null);
}

/** The analysis to calculate with. Whoever shows the result says which nutrients were left blank. */
export function analysisOf(material: Material): Nutrients {
  const analysis = keyed(NUTRIENTS, nutrient => material.analysis[nutrient] ?? 0);
  const totalPct = sum(Object.values(analysis));
  if (Number.isNaN(totalPct)) {
    block({ kind: 'unreadable', field: 'analysis' });
  }
  if (exceeds(totalPct, 100)) {
    block({ kind: 'analysisOver100', field: 'analysis', totalPct });
  }
  return analysis;
}

/** Stops at the first figure that is typed but can't be right, whether or not the dose needs it. */
export function checkLabel(material: Material): void {
  analysisOf(material);
  optional(material.bag, 'bag');
  optional(material.coversSqFt, 'covers');
  optional(material.yearlyMaxPer1k, 'yearlyMax');
  if (material.densityLbPerGal !== null) {
    lbPerUnit(material);
  }
  if (exceeds(optional(material.ccePct, 'cce') ?? 0, MAX_CCE_PCT)) {
    block({ kind: 'impossibleCce', field: 'cce' });
  }
  if (Number.isNaN(material.price) || Number.isNaN(material.slowNPct)) {
    block({ kind: 'unreadable', field: Number.isNaN(material.price) ? 'price' : 'slowN' });
  }
}

/** Lime and a pesticide concentrate print no N-P-K. */
export function printsAnalysis({ ccePct, pesticide, form }: Material): boolean {
  return !ccePct && !(pesticide && form === 'liquid');
}

export function bagRatePer1k({ bag, coversSqFt }: Material): number | null {
  return bag && coversSqFt ? perThousand(bag, coversSqFt) : null;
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

/** 0 for a liquid with no density. */
export function knownWeightLb({ dry, densityLbPerGal }: Material, amount: number): number {
  return amount * (dry ? 1 : densityLbPerGal || 0);
}

/** No sulfate holds more than 26% sulfur, so a share over 30% is the element itself. */
export function hasElementalSulfur({ analysis }: Material): boolean {
  return (analysis.s ?? 0) > 30;
}

export function lacksDensity(material: Material): boolean {
  return !material.dry && material.densityLbPerGal === null && hasNutrients(analysisOf(material));
}

/** delivered = amount × density × analysis */
export function nutrientsIn(material: Material, amount: number): Nutrients {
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
