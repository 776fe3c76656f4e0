import { MAX_AREA_SQ_FT } from '../../types/records/zone';
import type { Blocker, Field } from '../../utils/lawn/calculator/problems';
import type { Format } from '../../utils/units/format';
import { digitsToDiffer } from '../../utils/units/formatNumber';
import { formatCarrier, formatDensity } from '../../utils/units/measures';
import { NUTRIENT_NAMES } from '../product/nutrientWords';

export type FieldErrors = Partial<Record<Field, string>>;

const FIELD_NAMES: Record<Field, string> = {
  area: 'the area',
  analysis: 'the label’s N-P-K',
  density: 'the density',
  target: 'the target',
  rate: 'the label’s rate',
  rateUnit: 'the rate’s unit',
  amount: 'the amount used',
  bag: 'the package size',
  covers: 'the area it covers',
  carrier: 'the water rate',
  tank: 'the tank size',
  price: 'the price',
  slowN: 'the slow-release N',
  cce: 'the lime’s CCE',
  yearlyMax: 'the yearly maximum',
  goal: 'the goal',
};

/** What to do next, in a few words. */
export function blockerHeadline({ kind, field }: Blocker): string {
  if (kind === 'unconfirmed') {
    return 'Enter this label’s rate';
  }
  return `${field === 'rateUnit' ? 'Pick' : kind === 'missing' ? 'Enter' : 'Check'} ${FIELD_NAMES[field]}`;
}

export function usualDensity(format: Format): string {
  return `Most weigh ${format.system === 'metric' ? '1 to 1.45 kg/L' : '8.3 to 12 lb/gal'}. Check the number and its unit.`;
}

/** The cause and the fix. Undefined where a field is merely empty. */
export function blockerReason(blocker: Blocker, format: Format): string | undefined {
  switch (blocker.kind) {
    case 'missing':
    case 'unconfirmed':
      return undefined;
    case 'unreadable':
      return 'That isn’t a number that can be used.';
    case 'zero':
      return 'It has to be more than 0.';
    case 'areaTooLarge':
      return `The most is ${format.area(MAX_AREA_SQ_FT)}. Check the number and its unit.`;
    case 'pesticideFromTarget':
      return 'A product with weed, insect or disease control takes only its label’s rate.';
    case 'analysisOver100': {
      const total = format.number(blocker.totalPct, {
        digits: digitsToDiffer(blocker.totalPct, 100),
      });
      return `Its nutrients add up to ${total}%, and can’t pass 100%. Check the label.`;
    }
    case 'lacksNutrient':
      return `This product has no ${NUTRIENT_NAMES[blocker.nutrient]}. Start from its label’s rate.`;
    case 'impossibleDensity':
      return `No lawn product weighs ${formatDensity(blocker.lbPerGal, format)}. ${usualDensity(format)}`;
    case 'impossibleCce':
      return 'No lime is that strong. Most bags say 70 to 105%.';
    case 'pastTopDial':
      return 'No hose-end dial goes that high. If the label does say so, use a tank sprayer.';
    case 'moreProductThanCarrier':
      return blocker.productGalPer1k === null
        ? 'That is more product than the whole tank. Check the rate and its unit.'
        : `The product alone comes to ${formatCarrier(blocker.productGalPer1k, format)}, which is more than the water. Check both.`;
  }
}

/** The reason, under the field where the trouble lies. */
export function errorsOf(blocker: Blocker | null, format: Format): FieldErrors {
  return blocker ? { [blocker.field]: blockerReason(blocker, format) } : {};
}

/** The one line under the headline. The whole reason stands under the field. */
export function blockerLine(blocker: Blocker, format: Format): string {
  if (blocker.kind === 'unconfirmed') {
    return 'The figures below are the last product’s.';
  }
  return (
    blockerReason(blocker, format)?.split('. ')[0]!.replace(/\.?$/, '.') ??
    'The answer appears here as you type.'
  );
}
