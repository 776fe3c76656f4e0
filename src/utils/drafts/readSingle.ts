import type { SingleDraft, SprayerDraft, Start } from '../../types/calculatorDraft';
import { NPK } from '../../types/nutrients';
import type { Question } from '../lawn/calculator/calculate';
import type { StartingPoint } from '../lawn/calculator/dose';
import type { Given } from '../lawn/calculator/problems';
import { isPesticide } from '../lawn/products';
import { amountUnits, strengthUnits } from '../product/fieldUnits';
import { materialOf, rateOf, storedIn } from '../product/readProduct';
import { numberOf, storedOf } from '../units/entries';

/** A pesticide takes only its label's rate, and a target needs some of its nutrient. */
export function startsFor(draft: SingleDraft): Start[] {
  const targets = isPesticide(draft) ? [] : NPK.filter(nutrient => numberOf(draft[nutrient]) !== 0);
  return [
    ...targets,
    'rate',
    'covers',
    'amount',
    ...(draft.form === 'liquid' ? (['spot'] as const) : []),
  ];
}

export function startOf(draft: SingleDraft): Start {
  const offered = startsFor(draft);
  if (draft.start && offered.includes(draft.start)) {
    return draft.start;
  }
  if (draft.form === 'readyToSpray' || (draft.bag.typed !== '' && draft.covers.typed !== '')) {
    return 'covers';
  }
  return offered.includes('n') ? 'n' : 'rate';
}

/**
 * Whether the bag's size and coverage are the fields to start from. Where filling them in is what
 * made them the start, they stay where they are, or they would leave from under the cursor.
 */
export function asksForBag(draft: SingleDraft): boolean {
  return startOf({ ...draft, covers: { ...draft.covers, typed: '' } }) === 'covers';
}

function doseOf(draft: SingleDraft, start: Start): StartingPoint {
  switch (start) {
    case 'rate':
      return rateOf(draft);
    case 'spot':
      return rateOf(draft, strengthUnits(draft));
    case 'covers':
      return { by: 'covers', sqFt: storedOf(draft.covers) };
    case 'amount':
      return { by: 'amount', amount: storedIn(draft.amount, amountUnits(draft)) };
    default:
      return { by: 'target', nutrient: start, lbPer1k: storedOf(draft.target) };
  }
}

export function questionOf(draft: SingleDraft, areaSqFt: Given, sprayer: SprayerDraft): Question {
  const start = startOf(draft);
  return {
    material: materialOf(draft),
    dose: doseOf(draft, start),
    label: doseOf(draft, draft.rate.typed === '' ? 'covers' : 'rate'),
    areaSqFt: start === 'spot' ? null : areaSqFt,
    carrierGalPer1k: storedOf(sprayer.carrier),
    tankGal: storedOf(sprayer.tank),
    hoseEnd: sprayer.hoseEnd,
  };
}
