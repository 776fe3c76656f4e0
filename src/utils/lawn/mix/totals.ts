import { NPK } from '../../../types/nutrients';
import { exceeds, sum } from '../../base/numbers';
import { pricePerUnit } from '../calculator/buying';
import type { Ground } from '../calculator/dose';
import {
  areaWarnings,
  checkedArea,
  checkFitsInCarrier,
  dissolvingWarnings,
  RINSE_IN_N_LB_PER_1K,
  spreadingWarnings,
} from '../calculator/guards';
import { labelWarnings, unstatedNutrients } from '../calculator/material';
import { need, orBlocked, type Blocked, type Warning } from '../calculator/problems';
import { forArea, isOverNitrogenLimit, mapNpk, N_LIMIT_LB_PER_1K, type Npk } from '../nutrients';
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
  /** Of the products that have a price; null when none has. */
  cost: number | null;
}

export interface OverLimit {
  lbPer1k: number;
  /** The rows that bring nitrogen, the largest first. */
  causes: DosedRow[];
  /** What to multiply the fertilizer rows by. Null when the pesticides alone fill the limit. */
  scale: number | null;
}

export interface Totals {
  dosed: DosedRow[];
  incomplete: BlockedRow[];
  /** Rows whose N, P or K is blank, and so counted as none. */
  understated: DosedRow[];
  nutrients: Npk;
  overLimit: OverLimit | null;
  amounts: MixAmounts | Blocked;
  /** `row` is null where a warning is about the whole mix. */
  warnings: { row: DosedRow | null; warning: Warning }[];
}

export function isInTank(row: Row): boolean {
  return row.material.form === 'liquid';
}

export function nutrientsOf(rows: readonly DosedRow[]): Npk {
  return mapNpk(nutrient => sum(rows.map(row => row.nutrients[nutrient])));
}

function overLimitOf(rows: DosedRow[]): OverLimit | null {
  const lbPer1k = nutrientsOf(rows).n;
  if (!isOverNitrogenLimit(lbPer1k)) {
    return null;
  }
  const fixedN = nutrientsOf(rows.filter(row => row.material.pesticide)).n;
  return {
    lbPer1k,
    causes: rows.filter(row => row.nutrients.n > 0).sort((a, b) => b.nutrients.n - a.nutrients.n),
    scale: exceeds(N_LIMIT_LB_PER_1K, fixedN)
      ? (N_LIMIT_LB_PER_1K - fixedN) / (lbPer1k - fixedN)
      : null,
  };
}

function amountsOf(rows: DosedRow[], ground: Ground): MixAmounts {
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
  return {
    kind: 'amounts',
    areaSqFt,
    portions,
    sprayGal: tank.length > 0 ? forArea(carrierGalPer1k, areaSqFt) : null,
    cost: costs.length > 0 ? sum(costs) : null,
  };
}

function rowWarnings(row: DosedRow, { carrierGalPer1k }: Ground): Warning[] {
  const inTank = isInTank(row) && carrierGalPer1k;
  return [
    ...(inTank ? dissolvingWarnings(row.material, row.per1k / carrierGalPer1k) : []),
    ...spreadingWarnings(row.material, row.per1k),
    ...labelWarnings(row.material),
  ];
}

/** A pesticide concentrate prints no analysis. A weed-and-feed does, and its blank would hide nitrogen. */
function isUnderstated(row: Row): boolean {
  const blanks = unstatedNutrients(row.material).length;
  return blanks > 0 && !(blanks === NPK.length && isInTank(row));
}

function needsRinsing(rows: DosedRow[]): boolean {
  const sprayed = rows.filter(row => row.material.form !== 'granular');
  // A pesticide's own label says whether it may be rinsed.
  return (
    !rows.some(row => row.material.pesticide) &&
    exceeds(nutrientsOf(sprayed).n, RINSE_IN_N_LB_PER_1K)
  );
}

export function totalsOf(rows: readonly Row[], ground: Ground): Totals {
  const all = rows.map(row => doseRow(row, ground.carrierGalPer1k));
  const dosed = all.filter(row => row.kind === 'dosed');
  const used = dosed.filter(row => row.per1k > 0);
  const amounts = orBlocked(() => amountsOf(used, ground));
  const ofMix: Warning[] = [
    ...(needsRinsing(used) ? [{ kind: 'rinseIn' } as const] : []),
    ...(amounts.kind === 'amounts' ? areaWarnings(amounts.areaSqFt) : []),
  ];
  return {
    dosed,
    incomplete: all.filter(row => row.kind === 'blocked'),
    understated: used.filter(isUnderstated),
    nutrients: nutrientsOf(used),
    overLimit: overLimitOf(used),
    amounts,
    warnings: [
      ...used.flatMap(row => rowWarnings(row, ground).map(warning => ({ row, warning }))),
      ...ofMix.map(warning => ({ row: null, warning })),
    ],
  };
}

/** The rows at the rates that bring nitrogen down to the limit. Pesticides are never touched. */
export function scaledToLimit({ causes, scale }: OverLimit): Row[] {
  return causes
    .filter(row => scale !== null && !row.material.pesticide)
    .map(row => ({ ...row, rate: { ...row.rate, value: row.rate.value! * scale! } }));
}
