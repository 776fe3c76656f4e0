import { MAX_AREA_SQ_FT } from '../../types/records/zone';
import { LIGHTEST_SPREAD_LB_PER_1K } from '../../utils/lawn/calculator/guards';
import type { Blocker, Field, Warning } from '../../utils/lawn/calculator/problems';
import { isOverNitrogenLimit, N_LIMIT_LB_PER_1K } from '../../utils/lawn/nutrients';
import type { Format } from '../../utils/units/format';
import { digitsToDiffer } from '../../utils/units/formatNumber';
import {
  formatCarrier,
  formatDensity,
  formatMeasure,
  formatPer,
  formatRate,
  formatStrength,
  rateUnitFor,
  type Measured,
} from '../../utils/units/measures';
import { fromStored } from '../../utils/units/units';
import { NUTRIENT_NAMES } from '../product/nutrientWords';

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
};

/** What to do next, in a few words. */
export function blockerHeadline({ kind, field }: Blocker): string {
  return `${field === 'rateUnit' ? 'Pick' : kind === 'missing' ? 'Enter' : 'Check'} ${FIELD_NAMES[field]}`;
}

/** The cause and the fix. Undefined where a field is merely empty. */
export function blockerReason(blocker: Blocker, format: Format): string | undefined {
  switch (blocker.kind) {
    case 'missing':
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
      return `N, P and K add up to ${total}%, and can’t pass 100%. Check the label.`;
    }
    case 'lacksNutrient':
      return `This product has no ${NUTRIENT_NAMES[blocker.nutrient]}. Start from its label’s rate.`;
    case 'impossibleDensity':
      return `No lawn product weighs ${formatDensity(blocker.lbPerGal, format)}. ${usualDensity(format)}`;
    case 'moreProductThanCarrier':
      return blocker.productGalPer1k === null
        ? 'That is more product than the whole tank. Check the rate and its unit.'
        : `That is more product than water. Spray more than ${formatCarrier(blocker.productGalPer1k, format)}, or use less product.`;
  }
}

/** The error to print under `field`, if that is where the trouble lies. */
export function errorUnder(
  field: Field,
  blocker: Blocker | null,
  format: Format,
): string | undefined {
  return blocker?.field === field ? blockerReason(blocker, format) : undefined;
}

export function usualDensity(format: Format): string {
  return `Most weigh ${format.system === 'metric' ? '1 to 1.45 kg/L' : '8.3 to 12 lb/gal'}. Check the number and its unit.`;
}

/** Over the limit, nitrogen prints with enough digits to differ from it. */
export function nitrogenDigits(lbPer1k: number, format: Format): number | undefined {
  const unit = format.system === 'metric' ? 'g_m2' : 'lb_1k';
  return isOverNitrogenLimit(lbPer1k)
    ? digitsToDiffer(fromStored(lbPer1k, unit), fromStored(N_LIMIT_LB_PER_1K, unit))
    : undefined;
}

export function overLimitWords(lbPer1k: number, format: Format): string {
  const digits = nitrogenDigits(lbPer1k, format);
  const limit = format.system === 'metric' ? format.nutrient(N_LIMIT_LB_PER_1K, digits) : '1.0 lb';
  return `${format.nutrient(lbPer1k, digits)} N per ${format.nutrientBasis} is over the ${limit} limit and can burn the lawn.`;
}

export interface Worded {
  tone: 'danger' | 'caution';
  text: string;
}

const danger = (text: string): Worded => ({ tone: 'danger', text });
const caution = (text: string): Worded => ({ tone: 'caution', text });

export function warningWords(warning: Warning, product: Measured, format: Format): Worded {
  switch (warning.kind) {
    case 'nitrogenOverLimit': {
      const { lbPer1k, mostProduct } = warning;
      const fix =
        mostProduct === null
          ? 'Check the label’s rate, or choose a product with less N.'
          : `Stay under ${formatMeasure(mostProduct, product.dry, format)} in all, or split the feed.`;
      return danger(`${overLimitWords(lbPer1k, format)} ${fix}`);
    }
    case 'nitrogenUnchecked':
      return caution(`Nitrogen isn’t checked until you enter ${FIELD_NAMES[warning.needs]}.`);
    case 'rinseIn':
      return caution('This much sprayed N can scorch leaves. Water it in soon after.');
    case 'aboveLabelRate': {
      const { per1k, labelPer1k } = warning;
      const unit = rateUnitFor(labelPer1k, product, format);
      const digits = digitsToDiffer(fromStored(per1k, unit), fromStored(labelPer1k, unit));
      return danger(
        `${formatPer(per1k, unit, format, digits)} is above the label’s ${formatPer(labelPer1k, unit, format, digits)}. Never apply more than the label says.`,
      );
    }
    case 'labelRateUnknown':
      return caution('Enter the label’s rate and its unit to check this amount against it.');
    case 'oddDensity':
      return caution(
        `${formatDensity(warning.lbPerGal, format)} is an unusual density. ${usualDensity(format)}`,
      );
    case 'oddArea':
      return caution(
        `${format.area(warning.sqFt)} is very ${warning.large ? 'large' : 'small'} for a lawn. Check the area and its unit.`,
      );
    case 'slowOverN':
      return caution(
        'Slow-release N is a share of the bag, so it can’t be more than N. It is counted as quick.',
      );
    case 'wontDissolve': {
      const { lbPerGal, limitLbPerGal } = warning;
      const digits = digitsToDiffer(lbPerGal, limitLbPerGal);
      return danger(
        `${formatStrength(lbPerGal, true, format, digits)} won’t dissolve: cold water holds at most ${formatStrength(limitLbPerGal, true, format, digits)}. Use more water.`,
      );
    }
    case 'tooLightToSpread': {
      const lightest = formatRate(LIGHTEST_SPREAD_LB_PER_1K, product, format);
      const fix = warning.pesticide
        ? 'Don’t raise the rate. If the label says to spray it, put it in a tank.'
        : 'Use a weaker product, or dissolve it and spray.';
      return caution(`Under ${lightest} is too light to spread evenly. ${fix}`);
    }
  }
}
