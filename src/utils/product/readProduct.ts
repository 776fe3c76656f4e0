import type { ProductDraft } from '../../types/calculatorDraft';
import type { Entry } from '../../types/entry';
import type { MajorNutrient } from '../../types/nutrients';
import type { Rate } from '../lawn/calculator/dose';
import { solubilityFor } from '../lawn/calculator/generics';
import {
  densityFromLabel,
  WEIGHT_PER_VOLUME_LB_PER_GAL,
  type Material,
} from '../lawn/calculator/material';
import type { Given } from '../lawn/calculator/problems';
import { isDry, isPesticide } from '../lawn/products';
import { numberOf, storedOf } from '../units/entries';
import type { UnitId } from '../units/units';
import { amountUnits, hasUnitIn, rateUnits, strengthUnits } from './fieldUnits';

/** A weight is never read as a volume: an entry in a unit that its field doesn't offer is blank. */
export function storedIn(entry: Entry, units: readonly UnitId[]): Given {
  return hasUnitIn(entry, units) ? storedOf(entry) : null;
}

export function densityOf(
  draft: Pick<ProductDraft, 'densityFrom' | 'density' | 'netWeight' | 'netVolume'>,
): Given {
  switch (draft.densityFrom) {
    case 'typed':
      return storedOf(draft.density);
    case 'netContents':
      return densityFromLabel(storedOf(draft.netWeight), storedOf(draft.netVolume));
    case 'weightPerVolume':
      return WEIGHT_PER_VOLUME_LB_PER_GAL;
  }
}

export function materialOf(draft: ProductDraft): Material {
  const analysis = {
    n: numberOf(draft.n),
    p: numberOf(draft.p),
    k: numberOf(draft.k),
    fe: null,
    s: null,
  };
  const dry = isDry(draft);
  return {
    form: draft.form,
    dry,
    analysis,
    slowNPct: numberOf(draft.slowN),
    densityLbPerGal: dry ? null : densityOf(draft),
    pesticide: isPesticide(draft),
    bag: storedIn(draft.bag, amountUnits(draft)),
    spooned: false,
    ccePct: null,
    coversSqFt: null,
    labelRate: rateOf(draft),
    yearlyMaxPer1k: null,
    price: numberOf(draft.price),
    solubilityLbPerGal: solubilityFor(draft.genericId, analysis),
  };
}

export function rateOf(draft: ProductDraft, units = rateUnits(draft)): Rate {
  if (!hasUnitIn(draft.rate, units)) {
    return { by: 'rate', value: numberOf(draft.rate.typed), per: null };
  }
  const per = hasUnitIn(draft.rate, strengthUnits(draft)) ? 'spray' : 'area';
  return { by: 'rate', value: storedOf(draft.rate), per };
}

export function analysisText(analysis: Record<MajorNutrient, Given>): string {
  const { n, p, k } = analysis;
  return n || p || k ? [n, p, k].map(pct => Number((pct || 0).toPrecision(3))).join('-') : '';
}

/** "Urea 46-0-0", "24-0-6", a name of the user's own, or '' for a product with neither. */
export function nameOf(draft: ProductDraft): string {
  const analysis = analysisText(materialOf(draft).analysis);
  return draft.genericId ? `${draft.name} ${analysis}`.trim() : draft.name.trim() || analysis;
}
