import { packageOf } from '../../components/calculator/BagFields';
import { warningWords, type Worded } from '../../components/calculator/problemWords';
import { capital, dotted, plural } from '../../utils/base/text';
import type { Answer, Question, SpotAnswer, Spray } from '../../utils/lawn/calculator/calculate';
import { fillCount, inFill } from '../../utils/lawn/calculator/fills';
import type { Dial } from '../../utils/lawn/calculator/hoseEnd';
import type { Format } from '../../utils/units/format';
import {
  formatBagShare,
  formatCarrier,
  formatMeasure,
  formatRate,
  formatStrength,
} from '../../utils/units/measures';
import { toStored } from '../../utils/units/units';

export interface AnswerWords {
  /** The instruction. */
  headline: string;
  lines: string[];
  warnings: Worded[];
}

export function dialWords({ label, flOzPerGal }: Dial, format: Format): string {
  return format.system === 'metric'
    ? `${label} (${formatStrength(toStored(flOzPerGal, 'floz_gal'), false, format)})`
    : label;
}

/** All the product, and for a liquid in gallons too, as jugs are sold. */
function inAll({ amount }: Answer, dry: boolean, format: Format): string {
  const measure = formatMeasure(amount, dry, format);
  if (dry || format.system === 'metric' || amount < 1 / 16) {
    return measure;
  }
  return `${format.inUnit(amount, 'gal')} (${format.inUnit(amount, 'floz')})`;
}

function sprayWords(
  answer: Answer,
  spray: Spray,
  dry: boolean,
  format: Format,
): [headline: string, line: string] {
  const measure = (amount: number): string => formatMeasure(amount, dry, format);
  const { hoseEnd, fills } = spray;
  if (hoseEnd?.kind === 'tooStrong') {
    return [
      'No dial setting can do it',
      `The top setting is too weak. Spray at least ${formatCarrier(hoseEnd.leastCarrierGalPer1k, format)}, or use a tank.`,
    ];
  }
  const [first, last] = hoseEnd ? hoseEnd.jars : fills;
  const count = fillCount(hoseEnd ? hoseEnd.jars : fills);
  const dose = measure(inFill(first!, answer.amount));
  const lastOf = (vessel: string, level: (gal: number) => string): string =>
    last
      ? `The last of ${plural(count, vessel)} takes ${measure(inFill(last, answer.amount))}, filled to ${level(last.gal)}.`
      : `It takes ${plural(count, vessel)}.`;
  if (hoseEnd) {
    const more = count > 1 ? ` ${lastOf('jar', format.volume)}` : '';
    return [
      `Set the dial to ${hoseEnd.dial.label}`,
      `Put ${dose} in the jar, top up to ${format.volume(first!.gal)} and spray until empty.${more}`,
    ];
  }
  // With several fills, the total must never read as what goes in one tank.
  return count > 1
    ? [
        `Add ${dose} per fill`,
        `Then fill to ${format.water(first!.gal)}. ${lastOf('fill', format.water)}`,
      ]
    : [`Add ${dose}`, `Then fill to ${format.water(first!.gal)}.`];
}

function overAreaWords(
  answer: Answer,
  { material, dose }: Question,
  format: Format,
): Omit<AnswerWords, 'warnings'> {
  const { amount, areaSqFt, per1k, nutrients, buying, spray } = answer;
  const { dry } = material;
  const area = format.area(areaSqFt);
  const rate = formatRate(per1k, material, format);
  const bag = packageOf(material);
  const bagLine =
    buying &&
    dotted([
      formatBagShare(buying.bagsUsed, bag, format),
      buying.bagsToBuy > 1 && `buy ${plural(buying.bagsToBuy, bag)}`,
      buying.cost && `${format.money(buying.cost.application)} used`,
    ]);
  const bagLines = bagLine ? [capital(bagLine)] : [];
  const measure = formatMeasure(amount, dry, format);
  if (dose.by === 'amount') {
    const headline = nutrients?.n ? `That is ${format.nutrient(nutrients.n)} N` : `That is ${rate}`;
    const strength = spray && formatStrength(spray.perGal, dry, format);
    return {
      headline,
      lines: [
        dotted([`${measure} on ${area}`, Boolean(nutrients?.n) && rate, strength]),
        ...bagLines,
      ],
    };
  }
  if (spray) {
    const [headline, line] = sprayWords(answer, spray, dry, format);
    const all = `${inAll(answer, dry, format)} in all on ${area}`;
    return { headline, lines: [line, dotted([all, formatStrength(spray.perGal, dry, format)])] };
  }
  return {
    headline: `${dry ? 'Spread' : 'Spray'} ${measure}`,
    lines: [dotted([`On ${area}`, rate]), ...bagLines],
  };
}

export function answerWords(
  answer: Answer | SpotAnswer,
  question: Question,
  format: Format,
): AnswerWords {
  const { material } = question;
  const warnings = answer.warnings.map(warning => warningWords(warning, material, format));
  if (answer.kind === 'answer') {
    return { ...overAreaWords(answer, question, format), warnings };
  }
  return {
    headline: `Add ${formatMeasure(answer.amount, material.dry, format)}`,
    lines: [
      `Then fill to ${format.water(answer.tankGal)}.`,
      dotted(['Spot spray', formatStrength(answer.perGal, material.dry, format)]),
    ],
    warnings,
  };
}
