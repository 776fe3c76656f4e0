import type { RecordChange } from '../../../types/records';
import type { Application } from '../../../types/records/application';
import { yearOf } from '../../base/dates';
import { newId } from '../../base/ids';
import { zonesAreaSqFt } from '../../lawn/calculator/zoneShares';
import { recordedAmount } from '../../lawn/log/amounts';
import { mixOf } from '../../lawn/log/history';
import { closedSeasonOf, firstOpenYear, seasonIdOf } from '../../lawn/seasons';
import { numberOf } from '../../units/entries';
import type { LogContext, LogValues } from './logValues';
import { rowsByProduct, type LogReading, type LogRow } from './readLog';

/** The library product that one of a draft's rows turned out to be. */
export interface Identified {
  key: string;
  productId: string;
}

/** What every log of one save shares, unless it is an edit that leaves that field alone. */
type Shared = Pick<Application, 'date' | 'seasonId' | 'notes' | 'mixId' | 'loggedAt'>;

/** One amount over several zones is split by area. The treated area may be less than the zones'. */
function logsOfRow(
  row: LogRow,
  productId: string,
  shared: Shared,
  { zones, areaSqFt, values }: LogReading,
): RecordChange[] {
  const { saved } = row.values;
  const savedIn = zones.find(zone => zone.id === saved?.zoneId) ?? zones[0];
  return zones.map(zone => {
    const share = zone.areaSqFt / zonesAreaSqFt(zones);
    const fields = { ...shared, productId, zoneId: zone.id, ...row.delivered };
    const size = { ...recordedAmount(row.amount * share, row.weighed), areaSqFt: areaSqFt * share };
    if (!saved || zone !== savedIn) {
      return { type: 'application', data: { ...fields, ...size, id: newId() } };
    }
    // Or converting the amount back and forth would pass for an edit, and undo another device's.
    const resized = !row.untouched || zones.length > 1;
    const notes = values.notes === values.rows[0]!.saved!.notes ? saved.notes : values.notes;
    const data = { ...saved, ...fields, ...(resized && size), notes, loggedAt: saved.loggedAt };
    return { type: 'application', data, from: saved };
  });
}

/** The rest of an edited mix takes its new date too. */
function movedWithMix(
  values: LogValues,
  shared: Shared,
  { logs, closed }: LogContext,
): RecordChange[] {
  const opened = values.rows[0]!.saved;
  const { date, seasonId } = shared;
  return (opened && opened.date !== date ? mixOf(opened, logs) : [])
    .filter(log => !values.rows.some(row => row.saved?.id === log.id))
    .filter(log => !closedSeasonOf(log, closed))
    .map(log => ({ type: 'application', data: { ...log, date, seasonId } }));
}

/**
 * What saving a form that has passed `logSchema` writes: any new products, and a log for each
 * product on each zone.
 */
export function logChanges(
  reading: LogReading,
  context: LogContext,
  savedAt: string,
): { changes: RecordChange[]; identified: Identified[] } {
  const { values, rows } = reading;
  const opened = values.rows[0]!.saved;
  const shared: Shared = {
    date: values.date,
    seasonId:
      opened?.date === values.date
        ? opened.seasonId
        : seasonIdOf(firstOpenYear(yearOf(values.date), context.closed)),
    notes: values.notes,
    mixId: opened?.mixId ?? (rows.length > 1 ? newId() : null),
    loggedAt: opened ? opened.loggedAt : savedAt,
  };
  const changes: RecordChange[] = [];
  const identified: Identified[] = [];
  for (const sameProduct of rowsByProduct(rows)) {
    const { libraryId, product, values: first } = sameProduct[0]!;
    const productId = libraryId ?? newId();
    if (!libraryId) {
      const reapplyDays = numberOf(first.reapplyDays);
      changes.push({ type: 'product', data: { ...product, id: productId, reapplyDays } });
    }
    for (const row of sameProduct) {
      const { calculated } = row.values;
      changes.push(...logsOfRow(row, productId, shared, reading));
      if (calculated?.key !== undefined && calculated.productId !== productId) {
        identified.push({ key: calculated.key, productId });
      }
    }
  }
  const removed = values.rows.flatMap(({ leftOut, saved }): RecordChange | [] =>
    leftOut && saved ? { type: 'application', data: saved, deleted: true } : [],
  );
  return {
    changes: [...changes, ...removed, ...movedWithMix(values, shared, context)],
    identified,
  };
}
