import type { ProductKind } from '../../types/productDraft';
import { plural } from '../../utils/base/text';
import { LIGHTEST_SPREAD_LB_PER_1K } from '../../utils/lawn/calculator/guards';
import type { Material } from '../../utils/lawn/calculator/material';
import type { Warning } from '../../utils/lawn/calculator/warnings';
import type { LimitPassed } from '../../utils/lawn/limits';
import type { Format } from '../../utils/units/format';
import { digitsToDiffer } from '../../utils/units/formatNumber';
import {
  formatCarrier,
  formatDensity,
  formatMeasure,
  formatRate,
  formatStrength,
} from '../../utils/units/measures';
import { overdoseAdvice } from '../log/overdoseWords';
import { aboveLabelWords, rateAndLimit } from '../product/labelWords';
import { limitWords } from '../product/limitWords';
import { measureWords, packageOf, rateWords, strengthWords } from '../product/measureWords';
import { usualDensity } from './blockerWords';
import type { Worded } from './Notices';

const danger = (flag: string, text: string): Worded => ({ tone: 'danger', flag, text });
const caution = (flag: string, text: string): Worded => ({ tone: 'caution', flag, text });
const note = (text: string): Worded => ({ tone: 'water', flag: text, text });

const UNCHECKED = {
  analysis: 'Nitrogen isn’t checked until you enter the label’s N-P-K.',
  density: 'Its nutrients aren’t checked until you enter the density.',
  weight:
    'Spoons don’t say what a powder weighs, so its nutrients aren’t known. For those, enter its rate by weight.',
};

function aboveLabel(rate: string, label: string): Worded {
  return danger('Above the label’s rate', aboveLabelWords(rate, label));
}

/** `material` is the product that the warning is about, or any of the mix for one about all of it. */
export function warningWords(warning: Warning, material: Material, format: Format): Worded {
  const rate = (per1k: number): string => rateWords(per1k, material, format);
  const bag = packageOf(material);
  switch (warning.kind) {
    case 'overLimit': {
      const { flag, text } = limitWords(warning, format);
      const fix =
        warning.mostProduct === null
          ? 'Check the label’s rate, or choose a product with less of it.'
          : `Stay under ${measureWords(warning.mostProduct, material, format)} in all, or split the feed.`;
      return danger(flag, `${text} ${fix}`);
    }
    case 'limeSplit': {
      const { text } = limitWords({ limit: 'lime', lbPer1k: warning.lbPer1k }, format);
      const doses = format.number(warning.doses);
      return danger(
        `Over the limit, so split in ${doses}`,
        `${text} So it is split into ${doses} equal doses, 6 months apart. The amounts here are for one dose.`,
      );
    }
    case 'veryHeavy':
      return danger(
        'That is a lot: check the figures',
        `${formatRate(warning.lbPer1k, { form: 'granular', dry: true }, format)} is far more than most labels ask for. Check the figures and their units.`,
      );
    case 'nutrientsUnchecked':
      return caution('Nutrients aren’t checked', UNCHECKED[warning.needs]);
    case 'rinseIn':
      return caution(
        'Water it in soon after',
        'This much sprayed N can scorch leaves. Water it in soon after.',
      );
    case 'aboveLabelRate':
      return aboveLabel(...rateAndLimit(warning.per1k, warning.labelPer1k, material, format));
    case 'aboveLabelStrength': {
      const { perGal, labelPerGal } = warning;
      const digits = digitsToDiffer(perGal, labelPerGal) + 1;
      return aboveLabel(
        strengthWords(perGal, material, format, digits),
        strengthWords(labelPerGal, material, format, digits),
      );
    }
    case 'labelRateUnknown':
      return caution(
        'Not checked against its label',
        'This amount isn’t checked until the product has its label’s rate and that rate’s unit.',
      );
    case 'leastArea':
      return caution(
        `Cover at least ${format.area(warning.sqFt)}`,
        `Its label allows ${rate(warning.labelPer1k)}, so this tank must cover at least ${format.area(warning.sqFt)}.`,
      );
    case 'ratesDisagree':
      return caution(
        `The rate and the ${bag} disagree`,
        `The rate and the ${bag} disagree. This uses the rate, ${rate(warning.per1k)}, but the ${bag}’s size and coverage come to ${rate(warning.bagPer1k)}. Check both on the label.`,
      );
    case 'bagRateUnused':
      return note(
        `Your target and the ${bag} disagree. This uses your target, at ${rate(warning.per1k)}. The ${bag}’s own rate is ${rate(warning.bagPer1k)}.`,
      );
    case 'waterSetsDose': {
      const text = `With a rate per gallon, the water sets the dose: ${formatCarrier(warning.carrierGalPer1k, format)} puts down ${rate(warning.per1k)}.`;
      return material.pesticide
        ? caution(
            `${rate(warning.per1k)}, set by water`,
            `${text} Spray only as much as the label says for the area.`,
          )
        : note(text);
    }
    case 'dialNeedsMoreWater':
      return note(
        `The dial’s top setting takes ${formatCarrier(warning.carrierGalPer1k, format)} to empty the jar, which is above your figure. The lawn gets the same amount of product.`,
      );
    case 'oddDensity':
      return caution(
        'That is an unusual density',
        `${formatDensity(warning.lbPerGal, format)} is an unusual density. ${usualDensity(format)}`,
      );
    case 'oddArea':
      return caution(
        'Check the area',
        `${format.area(warning.sqFt)} is very ${warning.large ? 'large' : 'small'} for a lawn. Check the area and its unit.`,
      );
    case 'oddBag':
      return caution(
        `Check the ${bag}’s size`,
        `This takes ${plural(warning.bagsToBuy, bag)} of ${formatMeasure(warning.bag, material.dry, format)}. Check the ${bag}’s size and its unit.`,
      );
    case 'slowOverN':
      return caution(
        'Check the slow-release N',
        'Slow-release N is a share of the bag, so it can’t be more than N. It is counted as quick.',
      );
    case 'wontDissolve': {
      const { lbPerGal, limitLbPerGal } = warning;
      const digits = digitsToDiffer(lbPerGal, limitLbPerGal);
      return danger(
        'That much won’t dissolve',
        `${formatStrength(lbPerGal, true, format, digits)} won’t dissolve: cold water holds at most ${formatStrength(limitLbPerGal, true, format, digits)}. ${material.labelRate.per === 'spray' ? 'Check the rate and its unit.' : 'Use more water.'}`,
      );
    }
    case 'tooLightToSpread': {
      const fix = material.pesticide
        ? 'Don’t raise the rate. If the label says to spray it, put it in a tank.'
        : 'Use a weaker product, or dissolve it and spray.';
      return caution(
        'Too light to spread evenly',
        `Under ${rate(LIGHTEST_SPREAD_LB_PER_1K)} is too light to spread evenly. ${fix}`,
      );
    }
  }
}

export function isOverdose({ kind }: Warning): boolean {
  return kind === 'overLimit' || kind === 'aboveLabelRate';
}

/** For too much that is already on the lawn. */
export function overdoseNotice(
  products: readonly ProductKind[],
  passed: readonly LimitPassed[],
): Worded {
  return caution('What to do now', overdoseAdvice(products, passed));
}
