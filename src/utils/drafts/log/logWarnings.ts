import type { LoggedProduct } from '../../../types/logDraft';
import type { Application } from '../../../types/records/application';
import type { Zone } from '../../../types/records/zone';
import { groupBy } from '../../base/lists';
import { exceeds, sum } from '../../base/numbers';
import { knownWeightLb } from '../../lawn/calculator/material';
import { LIMIT_LB_PER_1K, limitsPassed, type LimitPassed } from '../../lawn/limits';
import { asMeasured } from '../../lawn/log/asMeasured';
import { hasUnknownNutrients, totalDelivered } from '../../lawn/log/delivered';
import { loggedInYear, yearlyAllowance, type Allowance } from '../../lawn/log/yearly';
import { materialOfProduct, storedRatePer1k } from '../../lawn/productRecord';
import { isDry, isPesticide } from '../../lawn/products';
import type { LogContext } from './logValues';
import { rowsByProduct, type LogReading, type LogRow } from './readLog';

/** About one product. It is shown under the last of that product's rows, whose place is `index`. */
export type ProductWarning = { index: number; product: LoggedProduct } & (
  | { kind: 'aboveLabelRate'; per1k: number; labelPer1k: number; rows: number }
  | { kind: 'overYearlyMax'; zones: Zone[]; allowance: Allowance }
  | { kind: 'unlikelyRate'; per1k: number }
  | { kind: 'labelRateUnknown' | 'nutrientsUnknown' }
);

/** The logs that this form doesn't edit. */
export function otherLogs({ values }: LogReading, { logs }: LogContext): Application[] {
  const edited = new Set(values.rows.map(row => row.saved?.id));
  return logs.filter(log => !edited.has(log.id));
}

/** The rate of one product over all of its rows, in the measure that its label uses. */
export function summedPer1k(rows: readonly LogRow[]): number {
  return sum(
    rows.filter(row => row.weighed === isDry(asMeasured(row.product))).map(row => row.per1k),
  );
}

export function allowanceOf(
  rows: readonly LogRow[],
  zone: Zone,
  yearsLogs: readonly Application[],
): Allowance | null {
  const { product, libraryId } = rows[0]!;
  const own = yearsLogs.filter(log => log.productId === libraryId);
  return yearlyAllowance(product, summedPer1k(rows), { zone, logs: own });
}

/** Zones that have had the same amount are named together. */
function overYearlyMax(
  rows: readonly LogRow[],
  years: readonly { zone: Zone; logs: Application[] }[],
): { zones: Zone[]; allowance: Allowance }[] {
  const over = years.flatMap(({ zone, logs }) => {
    const allowance = allowanceOf(rows, zone, logs);
    return allowance?.over ? { zone, allowance } : [];
  });
  return [...groupBy(over, ({ allowance }) => allowance.total.toPrecision(6)).values()].map(
    alike => ({
      zones: alike.map(({ zone }) => zone),
      allowance: alike[0]!.allowance,
    }),
  );
}

export function productWarnings(reading: LogReading, context: LogContext): ProductWarning[] {
  const others = otherLogs(reading, context);
  const years = reading.zones.map(zone => ({
    zone,
    logs: loggedInYear(others, zone.id, reading.values.date),
  }));
  return rowsByProduct(reading.rows).flatMap(rows => {
    const { index, product, delivered, values } = rows.at(-1)!;
    const per1k = summedPer1k(rows);
    const labelPer1k = Math.max(...rows.map(row => storedRatePer1k(asMeasured(row.product)) ?? 0));
    const warnings: ProductWarning[] = [];
    if (isPesticide(product) && labelPer1k > 0 && exceeds(per1k, labelPer1k)) {
      warnings.push({
        kind: 'aboveLabelRate',
        index,
        product,
        per1k,
        labelPer1k,
        rows: rows.length,
      });
    }
    // The calculator has already held its own rows against their labels.
    if (isPesticide(product) && (labelPer1k === 0 || per1k === 0) && !values.calculated) {
      warnings.push({ kind: 'labelRateUnknown', index, product });
    }
    if (
      !product.ccePct &&
      exceeds(knownWeightLb(materialOfProduct(product), per1k), LIMIT_LB_PER_1K.lime)
    ) {
      warnings.push({ kind: 'unlikelyRate', index, product, per1k });
    }
    for (const over of overYearlyMax(rows, years)) {
      warnings.push({ kind: 'overYearlyMax', index, product, ...over });
    }
    if (hasUnknownNutrients(delivered)) {
      warnings.push({ kind: 'nutrientsUnknown', index, product });
    }
    return warnings;
  });
}

export function limitsPassedBy(rows: readonly LogRow[]): LimitPassed[] {
  return limitsPassed(
    rows.map(row => ({
      material: materialOfProduct(asMeasured(row.product)),
      per1k: summedPer1k([row]),
      nutrients: totalDelivered([row.delivered]).lbPer1k,
    })),
  );
}
