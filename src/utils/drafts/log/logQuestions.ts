import type { LogDraft, LoggedProduct } from '../../../types/logDraft';
import type { Day } from '../../../types/records/fields';
import type { Zone } from '../../../types/records/zone';
import { groupBy } from '../../base/lists';
import { exceeds } from '../../base/numbers';
import { zonesAreaSqFt } from '../../lawn/calculator/zoneShares';
import { storedAmount } from '../../lawn/log/amounts';
import { tooCloseTo } from '../../lawn/log/doubleApply';
import { isNear } from './isNear';
import type { LogContext } from './logValues';
import { otherLogs, productWarnings, type ProductWarning } from './logWarnings';
import { productOfRow, rowsByProduct, type LogReading, type LogRow } from './readLog';

/** What the user is asked before a log is saved. */
export type LogQuestion =
  | { kind: 'appliedTwice'; product: LoggedProduct; zones: Zone[]; date: Day }
  | Extract<ProductWarning, { kind: 'overYearlyMax' }>
  | { kind: 'largerThanZones'; areaSqFt: number; zones: Zone[]; zonesSqFt: number }
  | { kind: 'zonesChanged'; planned: Zone[]; plannedSqFt: number; zones: Zone[]; areaSqFt: number }
  | { kind: 'leftOut'; names: string[] }
  | { kind: 'inFuture'; date: Day };

/** People round a lawn's size. */
const ROUNDING = 0.05;

/** Correcting a note or an amount is no second application. */
function isMoved({ values: { saved }, libraryId }: LogRow, zone: Zone, date: Day): boolean {
  return saved?.date !== date || saved.productId !== libraryId || saved.zoneId !== zone.id;
}

function appliedTwice(reading: LogReading, context: LogContext): LogQuestion[] {
  const { date } = reading.values;
  const others = otherLogs(reading, context);
  return rowsByProduct(reading.rows).flatMap(([row]) => {
    const { libraryId: productId, product } = row!;
    const close = reading.zones.flatMap(zone => {
      const other =
        productId &&
        isMoved(row!, zone, date) &&
        tooCloseTo({ productId, zoneId: zone.id, date }, product.reapplyDays, others);
      return other ? { zone, day: other.date } : [];
    });
    return [...groupBy(close, ({ day }) => day)].map(([day, alike]): LogQuestion => ({
      kind: 'appliedTwice',
      product,
      zones: alike.map(({ zone }) => zone),
      date: day,
    }));
  });
}

function overYearlyMax(reading: LogReading, context: LogContext): LogQuestion[] {
  const changed = reading.rows.some(
    row => !row.untouched || reading.zones.some(zone => isMoved(row, zone, reading.values.date)),
  );
  return changed
    ? productWarnings(reading, context).filter(warning => warning.kind === 'overYearlyMax')
    : [];
}

function largerThanZones({ rows, zones, areaSqFt }: LogReading): LogQuestion[] {
  const zonesSqFt = zonesAreaSqFt(zones);
  const changed = rows.some(
    row => !row.untouched || zones.some(zone => zone.id !== row.values.saved?.zoneId),
  );
  return changed && exceeds(areaSqFt, zonesSqFt * (1 + ROUNDING))
    ? [{ kind: 'largerThanZones', areaSqFt, zones, zonesSqFt }]
    : [];
}

/** Amounts that were worked out for some zones, and are going on others as they stand. */
function zonesChanged(reading: LogReading, context: LogContext, draft: LogDraft): LogQuestion[] {
  const { rows, zones, areaSqFt } = reading;
  const plannedSqFt = draft.areaSqFt;
  const planned = draft.zoneIds.flatMap(zoneId => context.zones.get(zoneId) ?? []);
  const same = planned.length === zones.length && planned.every(zone => zones.includes(zone));
  const unadjusted = rows.some(({ amount, values }) =>
    isNear(0, amount, storedAmount(values.calculated!)),
  );
  return !same && unadjusted && planned.length > 0 && plannedSqFt !== null
    ? [{ kind: 'zonesChanged', planned, plannedSqFt, zones, areaSqFt }]
    : [];
}

function leftOut({ values }: LogReading, context: LogContext, draft?: LogDraft): LogQuestion[] {
  const names = [
    ...(draft?.leftOut ?? []),
    ...values.rows
      .filter(row => row.leftOut)
      .map(row => productOfRow(row, context.products)?.name ?? ''),
  ];
  return names.length > 0 ? [{ kind: 'leftOut', names }] : [];
}

function inFuture({ values: { date, rows } }: LogReading, { today }: LogContext): LogQuestion[] {
  return date > today && date !== rows[0]!.saved?.date ? [{ kind: 'inFuture', date }] : [];
}

/** `draft` is the calculation that the form began as. */
export function logQuestions(
  reading: LogReading,
  context: LogContext,
  draft?: LogDraft,
): LogQuestion[] {
  return [
    ...appliedTwice(reading, context),
    ...overYearlyMax(reading, context),
    ...largerThanZones(reading),
    ...(draft ? zonesChanged(reading, context, draft) : []),
    ...leftOut(reading, context, draft),
    ...inFuture(reading, context),
  ];
}
