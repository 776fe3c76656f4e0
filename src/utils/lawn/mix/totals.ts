import { keyed } from '../../../types/keyed';
import { NPK, NUTRIENTS, type Nutrients } from '../../../types/nutrients';
import { groupBy } from '../../base/lists';
import { sum } from '../../base/numbers';
import { pricePerUnit } from '../calculator/buying';
import { fillsFor, type Fill } from '../calculator/fills';
import { areaWarnings, checkedArea, checkFitsInCarrier } from '../calculator/guards';
import { lacksDensity, printsAnalysis, unstatedNutrients } from '../calculator/material';
import { need, optional, orBlocked, type Blocked, type Given } from '../calculator/problems';
import { isPerGallon, rateOrBag, type Ground } from '../calculator/startingPoint';
import {
  doseWarnings,
  labelRateWarnings,
  rinsingWarnings,
  type Warning,
} from '../calculator/warnings';
import { forArea } from '../nutrients';
import { clashesIn, uncheckedIn, type Clash } from './clashes';
import { overLimitsOf, type OverLimit } from './overLimit';
import { doseRow, type BlockedRow, type DosedRow, type Row } from './rows';

export interface Portion extends DosedRow {
  /** For the whole area: lb of a dry product, or gal of a liquid. */
  amount: number;
  cost: number | null;
}

/** What the mix comes to on one area. */
export interface MixAmounts {
  kind: 'amounts';
  areaSqFt: number;
  portions: Portion[];
  /** Null when nothing goes in a tank. */
  sprayGal: number | null;
  fills: Fill[];
  /** Of the products that have a price; null when none has. */
  cost: number | null;
}

export interface Totals {
  dosed: DosedRow[];
  incomplete: BlockedRow[];
  /** Rows whose N, P or K is blank, and so counted as none. */
  understated: DosedRow[];
  nutrients: Nutrients;
  overLimits: OverLimit[];
  clashes: Clash[];
  /** Tank rows whose clashes couldn't be checked. */
  unchecked: Row[];
  amounts: MixAmounts | Blocked;
  /** `rows` is empty where a warning is about the whole mix. */
  warnings: { rows: DosedRow[]; warning: Warning }[];
}

export function isInTank(row: Row): boolean {
  return row.material.form === 'liquid';
}

function nutrientsOf(rows: readonly DosedRow[]): Nutrients {
  return keyed(NUTRIENTS, nutrient => sum(rows.map(row => row.nutrients[nutrient])));
}

function amountsOf(rows: DosedRow[], ground: Ground, tankGal: Given): MixAmounts {
  const areaSqFt = checkedArea(ground.areaSqFt);
  const tank = rows.filter(isInTank);
  const carrierGalPer1k = tank.length > 0 ? need(ground.carrierGalPer1k, 'carrier') : 0;
  checkFitsInCarrier(sum(tank.map(row => (row.material.dry ? 0 : row.per1k))), carrierGalPer1k);
  const portions = rows.map(row => {
    const amount = forArea(row.per1k, areaSqFt);
    const unitPrice = pricePerUnit(row.material);
    return { ...row, amount, cost: unitPrice === null ? null : amount * unitPrice };
  });
  const costs = portions.flatMap(({ cost }) => cost ?? []);
  const sprayGal = forArea(carrierGalPer1k, areaSqFt) || null;
  const keepStrength = tank.some(row => isPerGallon(row.rate));
  return {
    kind: 'amounts',
    areaSqFt,
    portions,
    sprayGal,
    fills: sprayGal ? fillsFor(sprayGal, optional(tankGal, 'tank'), { keepStrength }) : [],
    cost: costs.length > 0 ? sum(costs) : null,
  };
}

/** A weed-and-feed prints an analysis, and its blank would hide nitrogen. */
function isUnderstated({ material, formulation }: Row): boolean {
  const blanks = unstatedNutrients(material).length;
  return blanks === NPK.length
    ? printsAnalysis(material) && formulation !== 'surfactant'
    : blanks > 0;
}

function warningsOf(
  rows: DosedRow[],
  { carrierGalPer1k }: Ground,
  amounts: MixAmounts | Blocked,
): Totals['warnings'] {
  const about = (named: DosedRow[], warnings: Warning[]): Totals['warnings'] =>
    warnings.map(warning => ({ rows: named, warning }));
  const products = [...groupBy(rows, row => row.identity ?? `row ${row.id}`).values()];
  return [
    ...products.flatMap(same =>
      about(
        same,
        labelRateWarnings(same[0]!.material, sum(same.map(row => row.per1k)), carrierGalPer1k),
      ),
    ),
    ...rows.flatMap(row =>
      about([row], doseWarnings(row, rateOrBag(row.material, row.rate), carrierGalPer1k)),
    ),
    ...rows
      .filter(row => lacksDensity(row.material))
      .flatMap(row => about([row], [{ kind: 'nutrientsUnchecked', needs: 'weight' }])),
    ...about([], rinsingWarnings(rows)),
    ...about([], amounts.kind === 'amounts' ? areaWarnings(amounts.areaSqFt) : []),
  ];
}

export function totalsOf(rows: readonly Row[], ground: Ground, tankGal: Given = null): Totals {
  const all = rows.map(row => doseRow(row, ground.carrierGalPer1k));
  const dosed = all.filter(row => row.kind === 'dosed');
  const used = dosed.filter(row => row.per1k > 0);
  const tank = used.filter(isInTank);
  const amounts = orBlocked(() => amountsOf(used, ground, tankGal));
  return {
    dosed,
    incomplete: all.filter(row => row.kind === 'blocked'),
    understated: used.filter(isUnderstated),
    nutrients: nutrientsOf(used),
    overLimits: overLimitsOf(used),
    clashes: clashesIn(tank),
    unchecked: uncheckedIn(tank),
    amounts,
    warnings: warningsOf(used, ground, amounts),
  };
}
