import { formulationSchema, type Formulation } from '../../../types/records/product';
import { sum } from '../../base/numbers';
import { inFill, type Fill } from '../calculator/fills';
import type { Row } from './rows';
import { isInTank, type MixAmounts, type Portion } from './totals';

export const JAR_TEST_GAL = 1 / 8;

export interface Measure {
  row: Portion;
  amount: number;
}

export interface TankLoad extends Fill {
  areaSqFt: number;
  startGal: number;
  measures: Measure[];
}

export interface MixSheet {
  areaSqFt: number;
  spread: Portion[];
  readyToSpray: Portion[];
  /** In mixing order. */
  tank: Portion[];
  loads: TankLoad[];
  jarTest: Measure[];
}

function placeInOrder({ formulation, material }: Row): number {
  const assumed: Formulation = material.dry ? 'powder' : 'liquidFertilizer';
  return formulationSchema.options.indexOf(formulation ?? assumed);
}

export function sheetFor({ areaSqFt, portions, sprayGal, fills }: MixAmounts): MixSheet {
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
    loads: fills.map(loadFor),
    jarTest: sprayGal === null || tank.length < 2 ? [] : measuresFor(JAR_TEST_GAL / sprayGal),
  };
}

/** The same text for as long as every product, measure and fill is the same. */
export function fingerprintOf({ portions, fills }: MixAmounts): string {
  return JSON.stringify([
    portions.map(({ name, amount, formulation }) => [name, amount.toPrecision(6), formulation]),
    fills.map(({ count, gal }) => [count, gal.toPrecision(6)]),
  ]);
}
