import type { Worded } from '../../components/calculator/Notices';
import { isOverdose, overdoseNotice, warningWords } from '../../components/calculator/warningWords';
import { limitWords } from '../../components/product/limitWords';
import {
  bagShareWords,
  measureWords,
  rateWords,
  strengthWords,
} from '../../components/product/measureWords';
import type { SingleDraft } from '../../types/calculatorDraft';
import { capital, dotted, plural } from '../../utils/base/text';
import { startOf } from '../../utils/drafts/single/readSingle';
import type { Answer, SpotAnswer } from '../../utils/lawn/calculator/calculate';
import { fillCount, inFill } from '../../utils/lawn/calculator/fills';
import { cupsOf } from '../../utils/lawn/calculator/generics';
import type { Material } from '../../utils/lawn/calculator/material';
import type { Spray } from '../../utils/lawn/calculator/spray';
import type { Format } from '../../utils/units/format';

/** What stays pinned. Every other figure is in a table below the fields. */
export interface AnswerWords {
  /** The instruction. */
  headline: string;
  /** The same amount for those with no scale. */
  byEye?: string;
  line: string;
}

/** A jug is sold in gallons and measured out in fluid ounces, so a large amount gives both. */
function batchWords({ amount, material }: Answer, format: Format): string {
  const measure = measureWords(amount, material, format);
  const both =
    !material.dry &&
    !material.spooned &&
    format.system === 'imperial' &&
    amount >= 1 / 8 &&
    amount < 0.9995;
  return both ? `${measure} (${format.inUnit(amount, 'gal')})` : measure;
}

function tankWords(measure: string, material: Material, line: readonly string[]): AnswerWords {
  return material.dry
    ? { headline: `Weigh ${measure}`, line: capital(dotted(['by weight', ...line])) }
    : { headline: `Add ${measure}`, line: capital(dotted(line)) };
}

function sprayWords(
  answer: Answer,
  { fills, hoseEnd, perGal }: Spray,
  format: Format,
): AnswerWords {
  const { material } = answer;
  const first = fills[0]!;
  const count = fillCount(fills);
  const each = measureWords(inFill(first, answer.amount), material, format);
  if (hoseEnd) {
    const water = hoseEnd.undiluted ? 'no water' : `water to ${format.volume(first.gal)}`;
    return {
      headline: `Set the dial to ${hoseEnd.dial.label}`,
      line: `${count > 1 ? `${plural(count, 'jar')}, each` : 'In the jar'}: ${each}${material.dry ? ' by weight' : ''}, ${water}`,
    };
  }
  const level = `fill to ${format.water(first.gal)}`;
  // With several fills, the total must never read as what goes in one tank.
  return count > 1
    ? tankWords(`${each} per fill`, material, [
        level,
        `${plural(count, 'fill')}${fills.length > 1 ? ', the last smaller' : ''}`,
      ])
    : tankWords(batchWords(answer, format), material, [
        level,
        strengthWords(perGal, material, format),
      ]);
}

function byEyeWords(
  { amount, buying, material }: Answer,
  draft: SingleDraft,
  format: Format,
): string | undefined {
  const cups = cupsOf(draft.genericId, amount);
  if (cups) {
    const figure = format.number(cups, { digits: 2 });
    return `about ${figure} ${figure === '1' ? 'cup' : 'cups'}`;
  }
  return buying ? bagShareWords(buying.bagsUsed, material, format) : undefined;
}

export function answerWords(
  answer: Answer | SpotAnswer,
  draft: SingleDraft,
  format: Format,
): AnswerWords {
  const { material } = answer;
  const measure = measureWords(answer.amount, material, format);
  if (answer.kind === 'spot') {
    return tankWords(measure, material, [`fill to ${format.water(answer.tankGal)}`, 'spot spray']);
  }
  const area = format.area(answer.areaSqFt);
  const rate = rateWords(answer.per1k, material, format);
  if (startOf(draft) === 'amount') {
    const n = answer.nutrients?.n;
    return {
      headline: `That is ${n ? `${format.nutrient(n)} N` : rate}`,
      line: `From ${measure} on ${area}`,
    };
  }
  if (answer.spray) {
    return sprayWords(answer, answer.spray, format);
  }
  const headline = `${material.dry ? 'Spread' : 'Spray'} ${measure}${answer.doses > 1 ? ' now' : ''}`;
  const byEye = byEyeWords(answer, draft, format);
  return byEye
    ? { headline: `${headline},`, byEye, line: `on ${area}` }
    : { headline, line: dotted([`On ${area}`, rate]) };
}

/** `applied` is for an amount that is already on the lawn, where it is too late to use less. */
export function answerNotices(
  answer: Answer | SpotAnswer,
  draft: SingleDraft,
  applied: boolean,
  format: Format,
): Worded[] {
  return answer.warnings
    .map(warning => {
      const words = warningWords(warning, answer.material, format);
      return applied && warning.kind === 'overLimit'
        ? { ...words, text: limitWords(warning, format).text }
        : words;
    })
    .concat(
      applied && answer.warnings.some(isOverdose)
        ? overdoseNotice(
            [draft],
            answer.warnings.filter(warning => warning.kind === 'overLimit'),
          )
        : [],
    );
}
