import { exceeds } from '../../base/numbers';
import { forArea, isOverNitrogenLimit, N_LIMIT_LB_PER_1K, type Npk } from '../nutrients';
import { buyingFor, type Buying } from './buying';
import { productPer1k, type StartingPoint, type Ground, type Rate } from './dose';
import { fillsFor, type Fill } from './fills';
import {
  areaWarnings,
  checkedArea,
  checkFitsInCarrier,
  dissolvingWarnings,
  RINSE_IN_N_LB_PER_1K,
  spreadingWarnings,
} from './guards';
import { hoseEndFor, type HoseEnd } from './hoseEnd';
import {
  analysisOf,
  labelWarnings,
  lacksDensity,
  nutrientsIn,
  slowShareOfN,
  type Material,
} from './material';
import {
  block,
  ifGiven,
  need,
  orBlocked,
  type Blocked,
  type Given,
  type Warning,
} from './problems';

export interface Question extends Ground {
  material: Material;
  dose: StartingPoint;
  /** What a pesticide's label allows, to check an amount against. */
  label: StartingPoint | null;
  tankGal: Given;
  hoseEnd: boolean;
}

export interface Spray {
  carrierGalPer1k: number;
  sprayGal: number;
  /** The product's lb or gal in each gallon sprayed. */
  perGal: number;
  fills: Fill[];
  hoseEnd: HoseEnd | null;
}

/** Amounts are lb of a dry product and gal of a liquid. */
export interface Answer {
  kind: 'answer';
  areaSqFt: number;
  per1k: number;
  amount: number;
  /** Null for a liquid whose density is unknown. */
  nutrients: Npk | null;
  release: { quickLbPer1k: number; slowLbPer1k: number } | null;
  buying: Buying | null;
  spray: Spray | null;
  warnings: Warning[];
}

/** One sprayer-full at the label's strength, for no particular area. */
export interface SpotAnswer {
  kind: 'spot';
  tankGal: number;
  perGal: number;
  amount: number;
  warnings: Warning[];
}

export type Outcome = Answer | SpotAnswer | Blocked;

function spotSpray({ material, tankGal: tank }: Question, rate: Rate): SpotAnswer {
  analysisOf(material);
  const perGal = need(rate.value, 'rate');
  if (rate.per === null) {
    block({ kind: 'missing', field: 'rateUnit' });
  }
  if (!material.dry && exceeds(perGal, 1)) {
    block({ kind: 'moreProductThanCarrier', field: 'rate', productGalPer1k: null });
  }
  const tankGal = need(tank, 'tank');
  const warnings = dissolvingWarnings(material, perGal);
  return { kind: 'spot', tankGal, perGal, amount: perGal * tankGal, warnings };
}

function sprayFor(question: Question, per1k: number, areaSqFt: number): Spray {
  const carrierGalPer1k = need(question.carrierGalPer1k, 'carrier');
  checkFitsInCarrier(question.material.dry ? 0 : per1k, carrierGalPer1k);
  const mixed = {
    carrierGalPer1k,
    sprayGal: forArea(carrierGalPer1k, areaSqFt),
    perGal: per1k / carrierGalPer1k,
  };
  return question.hoseEnd
    ? { ...mixed, fills: [], hoseEnd: hoseEndFor(question.material, mixed) }
    : { ...mixed, fills: fillsFor(mixed.sprayGal, ifGiven(question.tankGal)), hoseEnd: null };
}

function nitrogenWarnings(material: Material, nutrients: Npk | null, amount: number): Warning[] {
  if (nutrients === null) {
    return [{ kind: 'nitrogenUnchecked', needs: 'density' }];
  }
  if (material.analysis.n === null) {
    return [{ kind: 'nitrogenUnchecked', needs: 'analysis' }];
  }
  if (isOverNitrogenLimit(nutrients.n)) {
    const mostProduct = material.pesticide ? null : (amount * N_LIMIT_LB_PER_1K) / nutrients.n;
    return [{ kind: 'nitrogenOverLimit', lbPer1k: nutrients.n, mostProduct }];
  }
  // A pesticide's own label says whether it may be rinsed.
  const sprayed = material.form !== 'granular' && !material.pesticide;
  return sprayed && exceeds(nutrients.n, RINSE_IN_N_LB_PER_1K) ? [{ kind: 'rinseIn' }] : [];
}

function pesticideWarnings(question: Question, per1k: number): Warning[] {
  const { material, dose, label } = question;
  if (!material.pesticide || dose.by !== 'amount') {
    return [];
  }
  const labelPer1k = label && orBlocked(() => productPer1k(material, label, question));
  if (typeof labelPer1k !== 'number') {
    return [{ kind: 'labelRateUnknown' }];
  }
  return exceeds(per1k, labelPer1k) ? [{ kind: 'aboveLabelRate', per1k, labelPer1k }] : [];
}

function overArea(question: Question): Answer {
  const { material, dose } = question;
  const areaSqFt = checkedArea(question.areaSqFt);
  analysisOf(material);
  const per1k = productPer1k(material, dose, question);
  const amount = forArea(per1k, areaSqFt);
  const nutrients = lacksDensity(material) ? null : nutrientsIn(material, per1k);
  const nLbPer1k = nutrients?.n ?? 0;
  const slowLbPer1k = nLbPer1k * slowShareOfN(material);
  const spray = material.form === 'liquid' ? sprayFor(question, per1k, areaSqFt) : null;
  return {
    kind: 'answer',
    areaSqFt,
    per1k,
    amount,
    nutrients,
    release: nLbPer1k > 0 ? { quickLbPer1k: nLbPer1k - slowLbPer1k, slowLbPer1k } : null,
    buying: buyingFor(material, { amount, areaSqFt, nLbPer1k }),
    spray,
    warnings: [
      ...nitrogenWarnings(material, nutrients, amount),
      ...pesticideWarnings(question, per1k),
      ...(spray ? dissolvingWarnings(material, spray.perGal) : spreadingWarnings(material, per1k)),
      ...labelWarnings(material),
      ...areaWarnings(areaSqFt),
    ],
  };
}

export function calculate(question: Question): Outcome {
  const { dose, areaSqFt, material } = question;
  const spot =
    material.form === 'liquid' && areaSqFt === null && dose.by === 'rate' && dose.per !== 'area';
  return orBlocked(() => (spot ? spotSpray(question, dose) : overArea(question)));
}
