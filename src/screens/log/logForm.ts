import * as z from 'zod';
import type { Entry, Typed } from '../../types/entry';
import type { LogDraft } from '../../types/logDraft';
import { applicationSchema, type Application } from '../../types/records/application';
import { id, intervalDays, name, type Day } from '../../types/records/fields';
import type { Product } from '../../types/records/product';
import { zoneSchema, type Zone } from '../../types/records/zone';
import { zonesAreaSqFt } from '../../utils/lawn/calculator/zoneShares';
import { isWeight, storedAmount } from '../../utils/lawn/log/amounts';
import { libraryMatch } from '../../utils/lawn/log/applications';
import { amountUnits, readableAmountUnit } from '../../utils/product/fieldUnits';
import { entryOf, numberOf, requiredIn, storedOf } from '../../utils/units/entries';

/** In a row's product picker: save what was typed in the calculator as a new product. */
export const NEW_PRODUCT = 'new';

export interface RowValues {
  productId: string | null;
  amount: Entry;
  name: string;
  reapplyDays: Typed;
  /** The product as the calculator had it, and the choice in the picker that stands for it. */
  calculated: { product: Omit<Product, 'id'>; as: string } | null;
}

export interface LogValues {
  rows: RowValues[];
  zoneIds: string[];
  areaSqFt: Entry;
  date: Day;
  notes: string;
}

const { amount, date, notes } = applicationSchema.shape;

export const logSchema = z.object({
  rows: z.array(
    z.object({ productId: id, amount, name: name(80), reapplyDays: intervalDays.nullable() }),
  ),
  zoneIds: z.array(id).min(1, 'Pick at least one zone.'),
  areaSqFt: zoneSchema.shape.areaSqFt.nullable(),
  date,
  notes,
});
export type Logged = z.infer<typeof logSchema>;

/** The figures that the calculator showed stand, unless another product is picked here. */
export function labelOf(
  { productId, calculated }: RowValues,
  products: ReadonlyMap<string, Product>,
): Omit<Product, 'id'> | undefined {
  const asCalculated = calculated && (productId === NEW_PRODUCT || productId === calculated.as);
  return asCalculated ? calculated.product : products.get(productId ?? '');
}

export function amountOf(row: RowValues, products: ReadonlyMap<string, Product>): number | null {
  const label = labelOf(row, products);
  return label ? requiredIn(row.amount, amountUnits(label)) : numberOf(row.amount.typed);
}

export function loggedOf(values: LogValues, products: ReadonlyMap<string, Product>): unknown {
  const rows = values.rows.map(row => {
    const isNew = row.productId === NEW_PRODUCT;
    return {
      productId: row.productId,
      amount: amountOf(row, products),
      name: isNew ? row.name : 'saved',
      reapplyDays: isNew ? numberOf(row.reapplyDays) : null,
    };
  });
  return { ...values, rows, areaSqFt: storedOf(values.areaSqFt) };
}

export function blankRow(product: Product | undefined): RowValues {
  return {
    productId: product?.id ?? null,
    amount: entryOf(null, product ? readableAmountUnit(product, null) : 'lb'),
    name: '',
    reapplyDays: '',
    calculated: null,
  };
}

export function rowsOfDraft({ rows }: LogDraft, library: readonly Product[]): RowValues[] {
  return rows.map(row => {
    const { product } = row;
    const productId = row.productId ?? libraryMatch(product, library)?.id ?? NEW_PRODUCT;
    const stored = storedAmount(row);
    return {
      productId,
      amount: entryOf(stored, readableAmountUnit(product, stored)),
      name: product.name,
      reapplyDays: '',
      calculated: { product, as: productId },
    };
  });
}

/** Blank where the treated area is simply the zones'. */
export function treatedEntry(areaSqFt: number | null | undefined, zones: readonly Zone[]): Entry {
  const same = areaSqFt && Math.abs(zonesAreaSqFt(zones) / areaSqFt - 1) < 1e-9;
  return entryOf(same ? null : areaSqFt, 'sqft');
}

export function valuesOfLog(log: Application, zone: Zone | undefined): LogValues {
  const stored = storedAmount(log);
  const unit = readableAmountUnit(
    { form: isWeight(log.amountUnit) ? 'granular' : 'liquid' },
    stored,
  );
  return {
    rows: [{ ...blankRow(undefined), productId: log.productId, amount: entryOf(stored, unit) }],
    zoneIds: [log.zoneId],
    areaSqFt: treatedEntry(log.areaSqFt, zone ? [zone] : []),
    date: log.date,
    notes: log.notes,
  };
}
