import { entryWords, rateWords } from '../../components/product/measureWords';
import { NUTRIENT_NAMES } from '../../components/product/nutrientWords';
import type { SingleDraft } from '../../types/calculatorDraft';
import type { Entry } from '../../types/entry';
import { NPK } from '../../types/nutrients';
import type { Answer, Question, SpotAnswer } from '../../utils/lawn/calculator/calculate';
import type { Format } from '../../utils/units/format';
import { formatCarrier, formatDensity, formatStrength } from '../../utils/units/measures';

export interface WorkingStep {
  formula: string;
  /** The same, with the user's own numbers. */
  numbers: string;
}

const step = (formula: string, numbers: string): WorkingStep => ({ formula, numbers });

export function workingSteps(
  answer: Answer | SpotAnswer,
  question: Question,
  draft: SingleDraft,
  format: Format,
): WorkingStep[] {
  const { material, start } = question;
  const { dry, analysis } = material;
  const percent = (pct: number | null): string => `${format.number(pct ?? 0, { digits: 4 })}%`;
  const asTyped = (entry: Entry): string => entryWords(entry, format);
  const amount = dry ? format.weight(answer.amount) : format.volume(answer.amount);
  if (answer.kind === 'spot') {
    return [
      step(
        'Product = strength × tank',
        `${asTyped(draft.rate)} × ${format.water(answer.tankGal)} = ${amount}`,
      ),
    ];
  }

  const { nutrients, spray, per1k } = answer;
  const area = format.area(answer.areaSqFt);
  const rate = rateWords(per1k, material, format);
  const density =
    !dry && material.densityLbPerGal ? formatDensity(material.densityLbPerGal, format) : null;
  const byDensity = (sign: string): [string, string] =>
    density ? [` ${sign} density`, ` ${sign} ${density}`] : ['', ''];

  const rateStep = (): WorkingStep => {
    switch (start.by) {
      case 'target': {
        const [word, figure] = byDensity('÷');
        return step(
          `Rate = target ÷ ${NUTRIENT_NAMES[start.nutrient]} share${word}`,
          `${asTyped(draft.targets[start.nutrient])} ÷ ${percent(analysis[start.nutrient])}${figure} = ${rate}`,
        );
      }
      case 'lime': {
        const [word, figure] = byDensity('÷');
        const split =
          answer.doses > 1 ? [' ÷ doses', ` ÷ ${format.number(answer.doses)}`] : ['', ''];
        return step(
          `Rate = lime needed ÷ CCE${word}${split[0]}`,
          `${asTyped(draft.targets.lime)} ÷ ${percent(material.ccePct)}${figure}${split[1]} = ${rate}`,
        );
      }
      case 'rate':
        return start.per === 'spray'
          ? step(
              'Rate = strength × carrier',
              `${asTyped(draft.rate)} × ${formatCarrier(spray!.carrierGalPer1k, format)} = ${rate}`,
            )
          : step('Rate, from the label', [...new Set([asTyped(draft.rate), rate])].join(' = '));
      case 'unconfirmed':
      case 'covers':
        return step(
          'Rate = package ÷ what it covers',
          `${asTyped(draft.bag)} ÷ ${asTyped(draft.covers)} = ${rate}`,
        );
      case 'amount':
        return step('Rate = amount ÷ area', `${asTyped(draft.amount)} ÷ ${area} = ${rate}`);
    }
  };

  const [word, figure] = byDensity('×');
  return [
    rateStep(),
    ...(start.by === 'amount'
      ? []
      : [step('Product = rate × area', `${rate} × ${area} = ${amount}`)]),
    ...NPK.filter(nutrient => nutrients?.[nutrient]).map(nutrient =>
      step(
        `${NUTRIENT_NAMES[nutrient]} = rate${word} × its share`,
        `${rate}${figure} × ${percent(analysis[nutrient])} = ${format.nutrient(nutrients![nutrient])} per ${format.nutrientBasis}`,
      ),
    ),
    ...(spray
      ? [
          step(
            'Water = carrier × area',
            `${formatCarrier(spray.carrierGalPer1k, format)} × ${area} = ${format.water(spray.sprayGal)}`,
          ),
          step(
            'Strength = product ÷ water',
            `${amount} ÷ ${format.water(spray.sprayGal)} = ${formatStrength(spray.perGal, dry, format)}`,
          ),
        ]
      : []),
  ];
}
