import { exceeds, wholeNeeded } from '../../base/numbers';
import { LIMIT_LB_PER_1K, limitsPassed, type Dose } from '../limits';
import { forArea } from '../nutrients';
import { buyingFor, type Buying } from './buying';
import { areaWarnings, bagWarnings, checkedArea, dissolvingWarnings } from './guards';
import { LEAST_HOSE_GAL_PER_1K } from './hoseEnd';
import {
  checkLabel,
  knownWeightLb,
  lacksDensity,
  nutrientsIn,
  printsAnalysis,
  slowShareOfN,
  type Material,
} from './material';
import { need, orBlocked, type Blocked, type Given } from './problems';
import { sprayFor, type Spray } from './spray';
import { productPer1k, type Ground, type StartingPoint } from './startingPoint';
import {
  doseWarnings,
  labelRateWarnings,
  rinsingWarnings,
  spotLabelWarnings,
  type Warning,
} from './warnings';

export interface Question extends Ground {
  material: Material;
  start: StartingPoint;
  tankGal: Given;
  hoseEnd: boolean;
}

/** Amounts are lb of a dry product and gal of a liquid. */
export interface Answer extends Dose {
  kind: 'answer';
  areaSqFt: number;
  amount: number;
  /** How many times this amount goes down. Only a soil test's lime is ever split. */
  doses: number;
  release: { quickLbPer1k: number; slowLbPer1k: number } | null;
  buying: Buying | null;
  spray: Spray | null;
  warnings: Warning[];
}

/** One sprayer-full at the label's strength, for no particular area. */
export interface SpotAnswer {
  kind: 'spot';
  material: Material;
  tankGal: number;
  perGal: number;
  amount: number;
  warnings: Warning[];
}

export type Outcome = Answer | SpotAnswer | Blocked;

function spotSpray(question: Question): SpotAnswer {
  const { material, start } = question;
  checkLabel(material);
  // In one gallon for each 1,000 sq ft, the rate by area is the rate per gallon.
  const perGal = productPer1k(material, start, { areaSqFt: null, carrierGalPer1k: 1 });
  const tankGal = need(question.tankGal, 'tank');
  const warnings = [
    ...spotLabelWarnings(material, perGal, tankGal),
    ...dissolvingWarnings(material, perGal),
  ];
  return { kind: 'spot', material, tankGal, perGal, amount: perGal * tankGal, warnings };
}

function limitWarnings(dose: Dose, amount: number): Warning[] {
  const passed = limitsPassed([dose]);
  const share = Math.min(...passed.map(({ limit, lbPer1k }) => LIMIT_LB_PER_1K[limit] / lbPer1k));
  const mostProduct = dose.material.pesticide ? null : amount * share;
  return passed.map(limit => ({ kind: 'overLimit', ...limit, mostProduct }));
}

function uncheckedWarnings({ material, nutrients }: Dose): Warning[] {
  if (nutrients === null) {
    return [{ kind: 'nutrientsUnchecked', needs: material.spooned ? 'weight' : 'density' }];
  }
  return material.analysis.n === null && printsAnalysis(material)
    ? [{ kind: 'nutrientsUnchecked', needs: 'analysis' }]
    : [];
}

function overArea(question: Question): Answer {
  const { material, start } = question;
  const areaSqFt = checkedArea(question.areaSqFt);
  checkLabel(material);
  const typedCarrier = question.carrierGalPer1k;
  const carrierGalPer1k = typedCarrier ?? (question.hoseEnd ? LEAST_HOSE_GAL_PER_1K : null);
  const wantedPer1k = productPer1k(material, start, { areaSqFt, carrierGalPer1k });
  const limeLbPer1k = start.by === 'lime' ? knownWeightLb(material, wantedPer1k) : 0;
  const doses = Math.max(1, wholeNeeded(limeLbPer1k / LIMIT_LB_PER_1K.lime));

  const per1k = wantedPer1k / doses;
  const amount = forArea(per1k, areaSqFt);
  const nutrients = lacksDensity(material) ? null : nutrientsIn(material, per1k);
  const dose = { material, per1k, nutrients };
  const nLbPer1k = nutrients?.n ?? 0;
  const slowLbPer1k = nLbPer1k * slowShareOfN(material);
  const buying = buyingFor(material, { amount, areaSqFt, nLbPer1k });
  const spray =
    material.form === 'liquid' ? sprayFor({ ...question, carrierGalPer1k }, per1k, areaSqFt) : null;
  const water = spray?.carrierGalPer1k ?? null;

  const warnings = [
    ...labelRateWarnings(material, per1k, water),
    ...limitWarnings(dose, amount),
    ...doseWarnings(dose, start, water),
    ...uncheckedWarnings(dose),
    ...rinsingWarnings([dose]),
    ...bagWarnings(material, buying),
    ...areaWarnings(areaSqFt),
  ];
  if (doses > 1) {
    warnings.unshift({ kind: 'limeSplit', lbPer1k: limeLbPer1k, doses });
  }
  if (water && typedCarrier && exceeds(water, typedCarrier)) {
    warnings.push({ kind: 'dialNeedsMoreWater', carrierGalPer1k: water });
  }
  const release = nLbPer1k > 0 ? { quickLbPer1k: nLbPer1k - slowLbPer1k, slowLbPer1k } : null;
  return { kind: 'answer', ...dose, areaSqFt, amount, doses, release, buying, spray, warnings };
}

/** With no area, a rate per gallon can still fill a tank. */
export function isSpotSpray({ material, start, areaSqFt, hoseEnd }: Question): boolean {
  const byArea = start.by === 'rate' ? start.per === 'area' : start.by !== 'unconfirmed';
  return material.form === 'liquid' && !hoseEnd && areaSqFt === null && !byArea;
}

export function calculate(question: Question): Outcome {
  return orBlocked(() => (isSpotSpray(question) ? spotSpray(question) : overArea(question)));
}
