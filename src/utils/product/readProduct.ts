import type { Entry } from '../../types/entry';
import { keyed } from '../../types/keyed';
import { NPK, NUTRIENTS, type MajorNutrient } from '../../types/nutrients';
import type { ProductDraft, ProductKind } from '../../types/productDraft';
import type { Product } from '../../types/records/product';
import { genericWithId, solubilityFor } from '../lawn/calculator/generics';
import {
  densityFromLabel,
  WEIGHT_PER_VOLUME_LB_PER_GAL,
  type Material,
} from '../lawn/calculator/material';
import type { Given } from '../lawn/calculator/problems';
import type { Rate } from '../lawn/calculator/startingPoint';
import { isDry, isPesticide } from '../lawn/products';
import { numberOf, requiredIn, storedOf } from '../units/entries';
import {
  amountUnits,
  hasUnitIn,
  isSpooned,
  measuredAs,
  perAreaUnits,
  perGallonUnits,
  rateUnits,
} from './fieldUnits';

/** How its amounts are measured: by weight or by volume. */
export function measureOf(draft: ProductDraft): Pick<Product, 'form' | 'dry'> {
  return measuredAs(draft, isSpooned(draft, draft.rate));
}

export function bagOf(draft: ProductDraft): Given {
  return requiredIn(draft.bag, amountUnits(draft));
}

export function yearlyMaxOf(draft: ProductDraft): Given {
  return requiredIn(draft.yearlyMax, perAreaUnits(measureOf(draft)));
}

export function densityOf(draft: ProductDraft): Given {
  if (isDry(draft)) {
    return null;
  }
  switch (draft.density.from) {
    case 'typed':
      return storedOf(draft.density.typed);
    case 'netWeight':
      return densityFromLabel(storedOf(draft.density.netWeight), bagOf(draft));
    case 'weightPerVolume':
      return WEIGHT_PER_VOLUME_LB_PER_GAL;
  }
}

/** A weight is never read as a volume: a unit that the field doesn't offer counts as none. */
export function rateOf(product: ProductKind, entry: Entry, units = rateUnits(product)): Rate {
  if (!hasUnitIn(entry, units)) {
    return { by: 'rate', value: numberOf(entry.typed), per: null };
  }
  return {
    by: 'rate',
    value: storedOf(entry),
    per: hasUnitIn(entry, perGallonUnits(product)) ? 'spray' : 'area',
  };
}

export function materialOf(draft: ProductDraft): Material {
  const analysis = keyed(NUTRIENTS, nutrient => numberOf(draft[nutrient]));
  const spooned = isSpooned(draft, draft.rate);
  const label = draft.savedRate.typed === '' ? draft.rate : draft.savedRate;
  return {
    form: draft.form,
    dry: isDry(measureOf(draft)),
    spooned,
    analysis,
    slowNPct: numberOf(draft.slowN),
    ccePct: numberOf(draft.cce),
    densityLbPerGal: densityOf(draft),
    pesticide: isPesticide(draft),
    // Spoons can't be set against a bag's weight, nor against a label's ounces.
    bag: spooned ? null : bagOf(draft),
    labelRate: rateOf(draft, label, isSpooned(draft, label) === spooned ? undefined : []),
    coversSqFt: storedOf(draft.covers),
    price: numberOf(draft.price),
    yearlyMaxPer1k: yearlyMaxOf(draft),
    solubilityLbPerGal: solubilityFor(draft.genericId, analysis),
  };
}

/** "24-0-6", as a label prints it in any locale, or '' with none of the three. */
export function analysisText({ n, p, k }: Record<MajorNutrient, Given>): string {
  return n || p || k ? [n, p, k].map(pct => Number((pct || 0).toFixed(2))).join('-') : '';
}

export function gradeOf(draft: ProductDraft): string {
  return analysisText(keyed(NPK, nutrient => numberOf(draft[nutrient])));
}

/** "Urea 46-0-0", "24-0-6", a name of the user's own, or '' for a product with neither. */
export function nameOf(draft: ProductDraft): string {
  const name = draft.name.trim();
  return name === genericWithId(draft.genericId)?.name
    ? `${name} ${gradeOf(draft)}`.trim()
    : name || gradeOf(draft);
}
