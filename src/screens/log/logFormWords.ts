import { namesOf, overYearlyMaxWords, loggedRateAndLimit } from '../../components/log/logWords';
import { aboveLabelWords } from '../../components/product/labelWords';
import { formatDay } from '../../utils/base/dates';
import { listOf, plural } from '../../utils/base/text';
import type { LogQuestion } from '../../utils/drafts/log/logQuestions';
import type { ProductWarning } from '../../utils/drafts/log/logWarnings';
import { materialOfProduct } from '../../utils/lawn/productRecord';
import { isDry } from '../../utils/lawn/products';
import type { Format } from '../../utils/units/format';
import { formatRate } from '../../utils/units/measures';

export function productWarningWords(
  warning: ProductWarning,
  format: Format,
): { tone: 'danger' | 'caution'; text: string } {
  const { product } = warning;
  switch (warning.kind) {
    case 'aboveLabelRate': {
      const [rate, limit] = loggedRateAndLimit(warning.per1k, warning.labelPer1k, product, format);
      const summed =
        warning.rows > 1 ? `${product.name} is in ${warning.rows} rows. Together, ` : '';
      return {
        tone: 'danger',
        text: summed + aboveLabelWords(rate, limit),
      };
    }
    case 'overYearlyMax':
      return {
        tone: 'danger',
        text: `${namesOf(warning.zones)}: ${overYearlyMaxWords(warning.allowance, product, format)}`,
      };
    case 'unlikelyRate':
      return {
        tone: 'caution',
        text: `${formatRate(warning.per1k, materialOfProduct(product), format)} is far more than usual. Check the amount, its unit and the area.`,
      };
    case 'labelRateUnknown':
      return {
        tone: 'caution',
        text: `Your library has no rate by area for ${product.name} that this amount can be checked against. Check its label.`,
      };
    case 'nutrientsUnknown':
      return {
        tone: 'caution',
        text: isDry(product)
          ? 'Without its weight, its nutrients are logged as unknown and aren’t checked against the limits. Enter the amount by weight to count them.'
          : 'Without its density, its nutrients are logged as unknown and aren’t checked against the limits. To count them, add the density to the product and save this entry again.',
      };
  }
}

function questionLine(question: LogQuestion, format: Format): string {
  switch (question.kind) {
    case 'appliedTwice': {
      const { product, zones, date } = question;
      const interval = product.reapplyDays
        ? ` Its interval is ${plural(product.reapplyDays, 'day')}.`
        : '';
      return `${product.name} was also logged on ${namesOf(zones)} on ${formatDay(date)}.${interval}`;
    }
    case 'overYearlyMax':
      return productWarningWords(question, format).text;
    case 'largerThanZones': {
      const { areaSqFt, zones, zonesSqFt } = question;
      return `This is for ${format.area(areaSqFt)}, but ${namesOf(zones)} ${zones.length > 1 ? 'are' : 'is'} only ${format.area(zonesSqFt)}. If it all went there, clear “Area treated” to see the real rate. If not, pick the other zones too.`;
    }
    case 'zonesChanged': {
      const { planned, plannedSqFt, zones, areaSqFt } = question;
      return `This was worked out for ${namesOf(planned)} (${format.area(plannedSqFt)}). The whole amount will be logged on ${namesOf(zones)} (${format.area(areaSqFt)}).`;
    }
    case 'leftOut': {
      const names = listOf(question.names.map(name => name || 'a product with no name'));
      return `This log leaves out ${names}, which ${question.names.length > 1 ? 'were' : 'was'} in the mix.`;
    }
    case 'inFuture':
      return `${formatDay(question.date)} is in the future. Reminders and totals will count it as done.`;
  }
}

export function questionWords(
  questions: readonly LogQuestion[],
  format: Format,
): { title: string; text: string } {
  const twice = questions.every(question => question.kind === 'appliedTwice');
  return {
    title: twice ? 'Apply it twice?' : 'Is this right?',
    text: questions.map(question => questionLine(question, format)).join('\n\n'),
  };
}
