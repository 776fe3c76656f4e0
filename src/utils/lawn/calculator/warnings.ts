import { exceeds } from '../../base/numbers';
import { totalTowardLimits, type Dose, type LimitPassed } from '../limits';
import { dissolvingWarnings, RINSE_IN_N_LB_PER_1K, spreadingWarnings } from './guards';
import { bagRatePer1k, knownWeightLb, labelWarnings, type Material } from './material';
import { orBlocked, type Given } from './problems';
import { isPerGallon, productPer1k, rateOrBag, type StartingPoint } from './startingPoint';

/** What the user should know before acting on an answer. */
export type Warning =
  /** `mostProduct` is null where no amount may be suggested, as for a pesticide. */
  | ({ kind: 'overLimit'; mostProduct: number | null } & LimitPassed)
  | { kind: 'limeSplit'; lbPer1k: number; doses: number }
  | { kind: 'veryHeavy'; lbPer1k: number }
  | { kind: 'nutrientsUnchecked'; needs: 'analysis' | 'density' | 'weight' }
  | { kind: 'rinseIn' }
  | { kind: 'aboveLabelRate'; per1k: number; labelPer1k: number }
  | { kind: 'aboveLabelStrength'; perGal: number; labelPerGal: number }
  | { kind: 'labelRateUnknown' }
  | { kind: 'leastArea'; sqFt: number; labelPer1k: number }
  | { kind: 'ratesDisagree' | 'bagRateUnused'; per1k: number; bagPer1k: number }
  | { kind: 'waterSetsDose'; per1k: number; carrierGalPer1k: number }
  | { kind: 'dialNeedsMoreWater'; carrierGalPer1k: number }
  | { kind: 'oddDensity'; lbPerGal: number }
  | { kind: 'oddArea'; sqFt: number; large: boolean }
  | { kind: 'oddBag'; bag: number; bagsToBuy: number }
  | { kind: 'slowOverN' }
  | { kind: 'wontDissolve'; lbPerGal: number; limitLbPerGal: number }
  | { kind: 'tooLightToSpread' };

/** More than this of any product but lime is more likely a slip than a plan. */
const HEAVY_LB_PER_1K = 50;
/** A label rounds its coverage, so its two figures seldom agree more closely than this. */
const LABEL_ROUNDING = 0.05;

/** A dose's own faults. The limits are checked apart, since a mix passes them as a whole. */
export function doseWarnings(dose: Dose, start: StartingPoint, carrierGalPer1k: Given): Warning[] {
  const { material, per1k } = dose;
  const lbPer1k = knownWeightLb(material, per1k);
  const warnings = [...bagRateWarnings(dose, start), ...spreadingWarnings(material, per1k)];
  if (!material.ccePct && exceeds(lbPer1k, HEAVY_LB_PER_1K)) {
    warnings.push({ kind: 'veryHeavy', lbPer1k });
  }
  if (material.form === 'liquid' && carrierGalPer1k) {
    warnings.push(...dissolvingWarnings(material, per1k / carrierGalPer1k));
    if (isPerGallon(start)) {
      warnings.push({ kind: 'waterSetsDose', per1k, carrierGalPer1k });
    }
  }
  return [...warnings, ...labelWarnings(material)];
}

function bagRateWarnings({ material, per1k }: Dose, { by }: StartingPoint): Warning[] {
  const bagPer1k = bagRatePer1k(material);
  return bagPer1k === null || by === 'amount' || Math.abs(per1k / bagPer1k - 1) <= LABEL_ROUNDING
    ? []
    : [{ kind: by === 'rate' ? 'ratesDisagree' : 'bagRateUnused', per1k, bagPer1k }];
}

/** The label caps a pesticide, whatever its amount was worked out from. */
export function labelRateWarnings(
  material: Material,
  per1k: number,
  carrierGalPer1k: Given,
): Warning[] {
  if (!material.pesticide) {
    return [];
  }
  const labelPer1k = orBlocked(() =>
    productPer1k(material, rateOrBag(material, material.labelRate), {
      areaSqFt: null,
      carrierGalPer1k,
    }),
  );
  if (typeof labelPer1k !== 'number') {
    return [{ kind: 'labelRateUnknown' }];
  }
  return exceeds(per1k, labelPer1k) ? [{ kind: 'aboveLabelRate', per1k, labelPer1k }] : [];
}

/** The same for a spot spray, which has no area. A rate by area says how far the tank has to go. */
export function spotLabelWarnings(
  { pesticide, labelRate }: Material,
  perGal: number,
  tankGal: number,
): Warning[] {
  const { value, per } = labelRate;
  if (!pesticide || !value || per === null) {
    return [];
  }
  if (per === 'area') {
    return [{ kind: 'leastArea', sqFt: (1000 * perGal * tankGal) / value, labelPer1k: value }];
  }
  return exceeds(perGal, value) ? [{ kind: 'aboveLabelStrength', perGal, labelPerGal: value }] : [];
}

/** A pesticide's own label says whether it may be rinsed. */
export function rinsingWarnings(doses: readonly Dose[]): Warning[] {
  const sprayed = doses.filter(({ material }) => material.form !== 'granular');
  const scorches = exceeds(totalTowardLimits(sprayed).n, RINSE_IN_N_LB_PER_1K);
  return scorches && !doses.some(({ material }) => material.pesticide) ? [{ kind: 'rinseIn' }] : [];
}
