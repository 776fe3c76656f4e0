import type { SingleDraft, SprayerDraft, Start } from '../../../types/calculatorDraft';
import type { Entry } from '../../../types/entry';
import { TARGETS, type Target } from '../../../types/nutrients';
import type { Question } from '../../lawn/calculator/calculate';
import type { Given } from '../../lawn/calculator/problems';
import type { StartingPoint } from '../../lawn/calculator/startingPoint';
import { isPesticide } from '../../lawn/products';
import { awaitsConfirming, usablePart, withBlank } from '../../product/carryOver';
import { amountUnits, perGallonUnits } from '../../product/fieldUnits';
import { gradeOf, materialOf, measureOf, rateOf } from '../../product/readProduct';
import { numberOf, requiredIn, storedOf } from '../../units/entries';
import { readSprayer, sprayerKindOf } from '../sprayer';

const isFilledIn = ({ typed }: Entry): boolean => typed !== '';

/** A pesticide takes only its label's rate, a target needs some of its nutrient, and no lime has N. */
export function startsFor(draft: SingleDraft): Start[] {
  const couldMeet = (target: Target): boolean =>
    target === 'lime'
      ? gradeOf(draft) === '' || (draft.cce !== '' && !numberOf(draft.n))
      : numberOf(draft[target]) !== 0;
  return [
    ...(isPesticide(draft) ? [] : TARGETS.filter(couldMeet)),
    'rate',
    'covers',
    'amount',
    ...(draft.form === 'liquid' ? (['spot'] as const) : []),
  ];
}

/** What the user would type in place of the bag's own rate. */
export function typedStartOf(draft: SingleDraft): 'n' | 'lime' | 'rate' {
  if (isFilledIn(draft.rate) || isPesticide(draft)) {
    return 'rate';
  }
  // Only a picked lime, or the field for its CCE would leave the fold at the first digit typed.
  const usual = typeof draft.cce === 'number' ? (['lime', 'n'] as const) : (['n'] as const);
  return usual.find(start => startsFor(draft).includes(start)) ?? 'rate';
}

/** The user's own choice, then a typed rate, then the bag's rate, and last the usual target. */
export function startOf(draft: SingleDraft): Start {
  if (draft.start && startsFor(draft).includes(draft.start)) {
    return draft.start;
  }
  const fromBag =
    draft.form === 'readyToSpray' || (isFilledIn(draft.bag) && isFilledIn(draft.covers));
  return fromBag && !isFilledIn(draft.rate) ? 'covers' : typedStartOf(draft);
}

/** The fields under "Start from". No other rate, target or amount has a say in the answer. */
export function startFieldsOf(draft: SingleDraft): Exclude<Start, 'covers'>[] {
  const start = startOf(draft);
  if (start === 'covers') {
    return [typedStartOf(draft)];
  }
  return start === 'amount' && isPesticide(draft) ? ['amount', 'rate'] : [start];
}

/** The product without what is out of sight or not yet confirmed. */
export function productInUse(draft: SingleDraft): SingleDraft {
  const rateShows = startFieldsOf(draft).some(field => field === 'rate' || field === 'spot');
  return usablePart(rateShows ? draft : withBlank(draft, ['rate']));
}

function startingPointOf(draft: SingleDraft, start: Start): StartingPoint {
  switch (start) {
    case 'rate':
    case 'spot':
      return awaitsConfirming(draft, ['rate'])
        ? { by: 'unconfirmed' }
        : rateOf(draft, draft.rate, start === 'spot' ? perGallonUnits(draft) : undefined);
    case 'covers':
      return { by: awaitsConfirming(draft, ['bag', 'covers']) ? 'unconfirmed' : 'covers' };
    case 'amount':
      return {
        by: 'amount',
        amount: requiredIn(draft.amount, amountUnits(measureOf(productInUse(draft)))),
      };
    case 'lime':
      return { by: 'lime', lbPer1k: storedOf(draft.targets.lime) };
    default:
      return { by: 'target', nutrient: start, lbPer1k: storedOf(draft.targets[start]) };
  }
}

export function questionOf(draft: SingleDraft, areaSqFt: Given, sprayer: SprayerDraft): Question {
  const start = startOf(draft);
  const kind = sprayerKindOf(sprayer, start === 'spot');
  return {
    material: materialOf(productInUse(draft)),
    start: startingPointOf(draft, start),
    areaSqFt: kind === 'spot' ? null : areaSqFt,
    ...readSprayer(sprayer, kind),
    hoseEnd: kind === 'hoseEnd',
  };
}
