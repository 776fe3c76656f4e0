import {
  formulationSchema,
  type Formulation,
  type Ingredient,
} from '../../../types/records/product';
import { fillsFor, inFill, type Fill } from '../calculator/fills';
import { sum } from '../../base/numbers';
import type { Row } from './rows';
import { isInTank, type MixAmounts, type Portion } from './totals';

export const JAR_TEST_GAL = 1 / 8;

/** Pairs known to drop out of solution (Haifa; Grounds Maintenance for iron sulfate with 2,4-D). */
const CLASHES: readonly [Ingredient, Ingredient][] = [
  ['calcium', 'sulfate'],
  ['calcium', 'phosphate'],
  ['iron', 'phosphate'],
  ['iron', 'amine'],
];

export interface Measure {
  row: Portion;
  amount: number;
}

export interface TankLoad extends Fill {
  areaSqFt: number;
  startGal: number;
  measures: Measure[];
}

export interface Clash {
  rows: [Row, Row];
  ingredients: [Ingredient, Ingredient];
}

export interface Sheet {
  areaSqFt: number;
  spread: Portion[];
  readyToSpray: Portion[];
  /** In mixing order. */
  tank: Portion[];
  loads: TankLoad[];
  jarTest: Measure[];
  clashes: Clash[];
  /** Tank rows whose order and clashes couldn't be checked. */
  undescribed: Portion[];
}

function placeInOrder({ formulation, material }: Row): number {
  const assumed: Formulation = material.dry ? 'powder' : 'liquidFertilizer';
  return formulationSchema.options.indexOf(formulation ?? assumed);
}

function holds(row: Row, ingredient: Ingredient): boolean {
  return (
    row.ingredients.includes(ingredient) ||
    (ingredient === 'phosphate' && Boolean(row.material.analysis.p))
  );
}

function clashesIn(tank: readonly Row[]): Clash[] {
  return CLASHES.flatMap(ingredients =>
    tank
      .filter(first => holds(first, ingredients[0]))
      .flatMap(first =>
        tank
          .filter(second => second !== first && holds(second, ingredients[1]))
          .map((second): Clash => ({ rows: [first, second], ingredients })),
      ),
  );
}

export function sheetFor(
  { areaSqFt, portions, sprayGal }: MixAmounts,
  tankGal: number | null,
): Sheet {
  const tank = portions.filter(isInTank).sort((a, b) => placeInOrder(a) - placeInOrder(b));
  const measuresFor = (share: number): Measure[] =>
    tank.map(row => ({ row, amount: row.amount * share }));
  const loadFor = (fill: Fill): TankLoad => {
    const measures = measuresFor(fill.share);
    const liquidGal = sum(measures.map(({ row, amount }) => (row.material.dry ? 0 : amount)));
    // Half of the water, not of the tank, so that a strong mix still fits.
    return {
      ...fill,
      areaSqFt: inFill(fill, areaSqFt),
      startGal: Math.max(0, fill.gal - liquidGal) / 2,
      measures,
    };
  };
  return {
    areaSqFt,
    spread: portions.filter(row => row.material.form === 'granular'),
    readyToSpray: portions.filter(row => row.material.form === 'readyToSpray'),
    tank,
    loads: sprayGal === null ? [] : fillsFor(sprayGal, tankGal).map(loadFor),
    jarTest: sprayGal === null || tank.length < 2 ? [] : measuresFor(JAR_TEST_GAL / sprayGal),
    clashes: clashesIn(tank),
    undescribed: tank.filter(row => row.formulation === null),
  };
}
