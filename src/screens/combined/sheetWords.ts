import type { Worded } from '../../components/calculator/problemWords';
import { INGREDIENT_LABELS } from '../../components/product/productWords';
import type { Formulation } from '../../types/records/product';
import { JAR_TEST_GAL, type Measure, type Sheet, type TankLoad } from '../../utils/lawn/mix/sheet';
import type { Portion } from '../../utils/lawn/mix/totals';
import type { Format } from '../../utils/units/format';
import { formatMeasure, formatRate } from '../../utils/units/measures';
import { namesOf } from './mixWords';

// The sheet on screen and the sheet as shared text are these same words.

export interface Task {
  text: string;
  hint?: string;
}

export interface Checklist {
  title: string;
  /** How many times it is gone through. */
  rounds: number;
  tasks: Task[];
}

const HINTS: Partial<Record<Formulation, string>> = {
  conditioner: 'Stir until it has dissolved.',
  powder: 'Keep the tank agitated until it is empty.',
};

function measureOf({ row, amount }: Measure, format: Format): string {
  return `${formatMeasure(amount, row.material.dry, format)} of ${row.name}`;
}

function loadList(load: TankLoad, alone: boolean, format: Format): Checklist {
  return {
    title: alone
      ? 'In the tank'
      : load.full
        ? load.count > 1
          ? `${load.count} full fills`
          : 'The full fill'
        : 'The last fill',
    rounds: load.count,
    tasks: [
      { text: `Put in about ${format.water(load.startGal, 2)} of water` },
      ...load.measures.map(measure => ({
        text: `Add ${measureOf(measure, format)}`,
        hint: HINTS[measure.row.formulation ?? 'flowable'],
      })),
      { text: `Fill to ${format.water(load.gal)} and mix` },
      { text: `Spray it evenly on ${format.area(load.areaSqFt)}` },
    ],
  };
}

export function checklistsOf(
  { spread, readyToSpray, loads, areaSqFt }: Sheet,
  format: Format,
): Checklist[] {
  const passes = (title: string, verb: string, rows: Portion[]): Checklist => ({
    title,
    rounds: 1,
    tasks: rows.map(row => ({
      text: `${verb} ${measureOf({ row, amount: row.amount }, format)}`,
      hint: `Its own pass over ${format.area(areaSqFt)}, at ${formatRate(row.per1k, row.material, format)}.`,
    })),
  });
  const alone = loads.length === 1 && loads[0]!.count === 1;
  return [
    passes('With the spreader', 'Spread', spread),
    ...loads.map(load => loadList(load, alone, format)),
    passes('Ready-to-spray', 'Spray', readyToSpray),
  ].filter(list => list.tasks.length > 0);
}

export function jarTestSteps({ jarTest }: Sheet, format: Format): string[] {
  const pint = format.system === 'metric' ? format.volume(JAR_TEST_GAL) : 'one pint';
  return jarTest.length === 0
    ? []
    : [
        'Part-fill a jar with the water that you spray with.',
        ...jarTest.map(measure => `Add ${measureOf(measure, format)}.`),
        `Top up to ${pint}, shake, and wait 15 minutes.`,
        'Heat, clumps, sludge or layers mean that these must not share a tank.',
      ];
}

export function clashNotices({ clashes, undescribed, tank }: Sheet): Worded[] {
  const named = (ingredient: keyof typeof INGREDIENT_LABELS): string =>
    INGREDIENT_LABELS[ingredient].toLowerCase();
  const notices = clashes.map(({ rows: [first, second], ingredients: [a, b] }): Worded => ({
    tone: 'danger',
    text: `The ${named(a)} in ${first.name} is known to clash with the ${named(b)} in ${second.name}. Spray them separately.`,
  }));
  if (tank.length > 1 && undescribed.length > 0) {
    notices.push({
      tone: 'caution',
      text: `Order and clashes weren’t checked for ${namesOf(undescribed)}. Fill in “What is it?” to check.`,
    });
  }
  return notices;
}

export const LABEL_FIRST =
  'Each label overrides this order. This sheet can’t tell you that a mix is safe.';
