import type { Entry, Typed } from '../../../types/entry';
import type { LogDraft, LogDraftRow } from '../../../types/logDraft';
import type { Application } from '../../../types/records/application';
import type { Day } from '../../../types/records/fields';
import type { Product } from '../../../types/records/product';
import type { Zone } from '../../../types/records/zone';
import { zonesAreaSqFt } from '../../lawn/calculator/zoneShares';
import { isWeight, storedAmount } from '../../lawn/log/amounts';
import { mixOf } from '../../lawn/log/history';
import { lookalikes, namedInLibrary } from '../../lawn/log/identity';
import { isDry } from '../../lawn/products';
import type { ClosedSeason } from '../../lawn/seasons';
import { entryOf } from '../../units/entries';
import { isNear } from './isNear';

/** In a row's product picker: save what was typed in the calculator as a new product. */
export const NEW_PRODUCT = 'new';

export interface LogRowValues {
  productId: string | null;
  amount: Entry;
  /** Of a new product. */
  name: string;
  reapplyDays: Typed;
  leftOut: boolean;
  /** The calculator's row that this one began as. */
  calculated: LogDraftRow | null;
  /** The log that it edits. */
  saved: Application | null;
}

/** The log form, as typed. */
export interface LogValues {
  rows: LogRowValues[];
  zoneIds: string[];
  areaSqFt: Entry;
  date: Day;
  notes: string;
}

/** What a log is read against. Archived products and zones are included. */
export interface LogContext {
  products: ReadonlyMap<string, Product>;
  zones: ReadonlyMap<string, Zone>;
  logs: readonly Application[];
  closed: readonly ClosedSeason[];
  today: Day;
}

export function blankAmount(weighed: boolean): Entry {
  return entryOf(null, weighed ? 'lb' : 'floz');
}

const BLANK_ROW: LogRowValues = {
  productId: null,
  amount: blankAmount(true),
  name: '',
  reapplyDays: '',
  leftOut: false,
  calculated: null,
  saved: null,
};

function amountEntry(recorded: Pick<Application, 'amount' | 'amountUnit'>): Entry {
  const stored = storedAmount(recorded);
  const [small, large] = isWeight(recorded.amountUnit)
    ? (['oz', 'lb'] as const)
    : (['floz', 'gal'] as const);
  return entryOf(stored, stored < 1 ? small : large);
}

/** Blank where the treated area is simply the zones'. */
function treatedEntry(areaSqFt: number | null | undefined, zones: readonly Zone[]): Entry {
  return entryOf(areaSqFt && isNear(0, areaSqFt, zonesAreaSqFt(zones)) ? null : areaSqFt, 'sqft');
}

/** A lawn with one zone needs no picking. */
function startingZones(wantedIds: readonly (string | undefined)[], { zones }: LogContext): Zone[] {
  const active = [...zones.values()].filter(zone => !zone.archived);
  return active.length === 1 ? active : active.filter(zone => wantedIds.includes(zone.id));
}

export function blankLogValues(
  { productId = '', zoneId }: { productId?: string; zoneId?: string },
  context: LogContext,
): LogValues {
  const product = context.products.get(productId);
  return {
    rows: [product ? { ...BLANK_ROW, productId, amount: blankAmount(isDry(product)) } : BLANK_ROW],
    zoneIds: startingZones([zoneId], context).map(zone => zone.id),
    areaSqFt: entryOf(null, 'sqft'),
    date: context.today,
    notes: '',
  };
}

/** Null where the user has to say which product it is. */
function choiceFor({ productId, product }: LogDraftRow, { products }: LogContext): string | null {
  const library = [...products.values()];
  const known = products.get(productId ?? '') ?? namedInLibrary(product, library);
  return known?.id ?? (lookalikes(product, library).length > 0 ? null : NEW_PRODUCT);
}

export function valuesOfDraft(draft: LogDraft, context: LogContext): LogValues {
  const zones = startingZones(draft.zoneIds, context);
  return {
    rows: draft.rows.map(row => ({
      ...BLANK_ROW,
      productId: choiceFor(row, context),
      amount: amountEntry(row),
      name: row.product.name,
      calculated: row,
    })),
    zoneIds: zones.map(zone => zone.id),
    areaSqFt: treatedEntry(draft.areaSqFt, zones),
    date: context.today,
    notes: '',
  };
}

/** A log is edited together with whatever was mixed with it on its zone. */
export function valuesOfLog(log: Application, { logs, zones }: LogContext): LogValues {
  const mixed = mixOf(log, logs).filter(
    other => other.id !== log.id && other.zoneId === log.zoneId && other.areaSqFt === log.areaSqFt,
  );
  const zone = zones.get(log.zoneId);
  return {
    rows: [log, ...mixed].map(saved => ({
      ...BLANK_ROW,
      productId: saved.productId,
      amount: amountEntry(saved),
      saved,
    })),
    zoneIds: [log.zoneId],
    areaSqFt: treatedEntry(log.areaSqFt, zone ? [zone] : []),
    date: log.date,
    notes: log.notes,
  };
}
