import { measureWords } from '../../components/product/measureWords';
import type { Formulation } from '../../types/records/product';
import { plural } from '../../utils/base/text';
import {
  JAR_TEST_GAL,
  type Measure,
  type MixSheet,
  type TankLoad,
} from '../../utils/lawn/mix/sheet';
import { isInTank, type Portion } from '../../utils/lawn/mix/totals';
import type { Format } from '../../utils/units/format';
import { formatRate } from '../../utils/units/measures';

// The sheet on screen and the sheet as shared text are these same words.

export interface Task {
  text: string;
  hint?: string;
}

export interface Checklist {
  title: string;
  tasks: Task[];
}

export interface SheetWords {
  spread: Checklist;
  /** `count` is how many fills go by that list. */
  tank: (Checklist & { count: number })[];
  readyToSpray: Checklist;
}

const HINTS: Partial<Record<Formulation, string>> = {
  conditioner: 'Stir until it has dissolved.',
  powder: 'Keep the tank agitated until it is empty.',
};

function productWords({ row, amount }: Measure, format: Format): string {
  const weighed = row.material.dry && isInTank(row);
  return `${measureWords(amount, row.material, format)} of ${row.name}${weighed ? ', by weight' : ''}`;
}

function fillTasks(load: TankLoad, format: Format): Task[] {
  return [
    { text: `Put in about ${format.water(load.startGal, 2)} of water` },
    ...load.measures.map(measure => ({
      text: `Add ${productWords(measure, format)}`,
      hint: measure.row.formulation
        ? HINTS[measure.row.formulation]
        : 'Its formulation isn’t given, so check its place in the order on its label.',
    })),
    { text: `Fill to ${format.water(load.gal)} and mix` },
    { text: `Spray it evenly on ${format.area(load.areaSqFt)}` },
  ];
}

export function sheetWords(
  { spread, readyToSpray, loads, areaSqFt }: MixSheet,
  format: Format,
): SheetWords {
  const passes = (title: string, verb: string, rows: Portion[]): Checklist => ({
    title,
    tasks: rows.map(row => ({
      text: `${verb} ${productWords({ row, amount: row.amount }, format)}`,
      hint: `Its own pass over ${format.area(areaSqFt)}, at ${formatRate(row.per1k, row.material, format)}.`,
    })),
  });
  return {
    spread: passes('With the spreader', 'Spread', spread),
    tank: loads.map((load, index) => ({
      title:
        index > 0
          ? 'The last fill'
          : load.count > 1
            ? `Each of ${plural(load.count, 'fill')}`
            : 'In the tank',
      count: load.count,
      tasks: fillTasks(load, format),
    })),
    readyToSpray: passes('Ready-to-spray', 'Spray', readyToSpray),
  };
}

export function checklistLines({ spread, tank, readyToSpray }: SheetWords): string[] {
  return [spread, ...tank, readyToSpray]
    .filter(({ tasks }) => tasks.length > 0)
    .flatMap(({ title, tasks }) => [
      '',
      title,
      ...tasks.map(({ text, hint }) => `☐ ${text}. ${hint ?? ''}`.trim()),
    ]);
}

export function jarTestSteps({ jarTest }: MixSheet, format: Format): string[] {
  const pint = format.system === 'metric' ? format.volume(JAR_TEST_GAL) : 'one pint';
  return jarTest.length === 0
    ? []
    : [
        'Partly fill a jar with the water that you spray with.',
        ...jarTest.map(measure => `Add ${productWords(measure, format)}.`),
        `Top it off to ${pint}, shake, and wait 15 minutes.`,
        'Heat, clumps, sludge or layers mean that these must not share a tank.',
      ];
}

export const LABEL_FIRST =
  'Each label overrides this order. This sheet can’t tell you that a mix is safe.';
