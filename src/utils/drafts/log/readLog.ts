import type { LoggedProduct } from '../../../types/logDraft';
import type { Delivered } from '../../../types/records/application';
import type { Zone } from '../../../types/records/zone';
import { groupBy, unique } from '../../base/lists';
import { zonesAreaSqFt } from '../../lawn/calculator/zoneShares';
import { isWeight, storedAmount } from '../../lawn/log/amounts';
import { asMeasured } from '../../lawn/log/asMeasured';
import { deliveredBy, rescaled } from '../../lawn/log/delivered';
import { asCalculated, isNamed, isSameGrade } from '../../lawn/log/identity';
import { perThousand } from '../../lawn/nutrients';
import { isDry } from '../../lawn/products';
import { requiredIn, storedOf } from '../../units/entries';
import { VOLUME_UNITS, WEIGHT_UNITS, type UnitId } from '../../units/units';
import { isNear } from './isNear';
import type { LogContext, LogRowValues, LogValues } from './logValues';

type Products = LogContext['products'];

/** A row that has its product and its amount. */
export interface LogRow {
  /** Its place in the form. */
  index: number;
  values: LogRowValues;
  product: LoggedProduct;
  /** Null for a product that the library doesn't hold yet. */
  libraryId: string | null;
  weighed: boolean;
  /** lb if it was weighed, and otherwise gal. */
  amount: number;
  per1k: number;
  delivered: Delivered;
  /** It edits a log, and leaves that log's product, amount and area alone. */
  untouched: boolean;
}

/** What the form comes to so far. */
export interface LogReading {
  values: LogValues;
  zones: Zone[];
  areaSqFt: number;
  rows: LogRow[];
}

/** The calculator's figures stand, until the user says that it was some other product. */
export function productOfRow(row: LogRowValues, products: Products): LoggedProduct | undefined {
  const picked = products.get(row.productId ?? '');
  const typed = row.calculated?.product;
  if (!picked || !typed) {
    return picked ?? (typed && { ...typed, name: row.name.trim() });
  }
  return isSameGrade(typed, picked) ? asCalculated(picked, typed) : picked;
}

/** A row keeps the measure that it came with, though its product has since become dry or liquid. */
export function unitsOfRow(row: LogRowValues, products: Products): readonly UnitId[] {
  const product = productOfRow(row, products);
  if (!product) {
    return WEIGHT_UNITS;
  }
  const { saved, calculated } = row;
  const origin =
    (saved?.productId === row.productId && saved) ||
    (calculated && isSameGrade(calculated.product, product) && calculated);
  const weighed = [
    isDry(asMeasured(product)),
    isDry(product),
    ...(origin ? [isWeight(origin.amountUnit)] : []),
  ];
  return unique(weighed).flatMap(byWeight => (byWeight ? WEIGHT_UNITS : VOLUME_UNITS));
}

export function amountOfRow(row: LogRowValues, products: Products): number | null {
  return requiredIn(row.amount, unitsOfRow(row, products));
}

function readRow(
  values: LogRowValues,
  index: number,
  areaSqFt: number,
  { products, zones }: LogContext,
): LogRow | [] {
  const product = productOfRow(values, products);
  const amount = amountOfRow(values, products);
  if (values.leftOut || !product || !amount || !areaSqFt) {
    return [];
  }
  const weighed = WEIGHT_UNITS.some(unit => unit === values.amount.unit);
  const per1k = perThousand(amount, areaSqFt);
  const row: LogRow = {
    index,
    values,
    product,
    libraryId: products.get(values.productId ?? '')?.id ?? null,
    weighed,
    amount,
    per1k,
    delivered: deliveredBy(product, per1k, weighed),
    untouched: false,
  };

  const { saved } = values;
  if (saved?.productId !== values.productId || isWeight(saved.amountUnit) !== weighed) {
    return row;
  }
  const savedSqFt = saved.areaSqFt ?? zones.get(saved.zoneId)?.areaSqFt ?? areaSqFt;
  const factor = per1k / perThousand(storedAmount(saved), savedSqFt);
  const untouched = isNear(0, factor, 1) && isNear(0, areaSqFt, savedSqFt);
  return { ...row, untouched, delivered: rescaled(saved, untouched ? 1 : factor, row.delivered) };
}

export function readLog(values: LogValues, context: LogContext): LogReading {
  const zones = values.zoneIds.flatMap(zoneId => context.zones.get(zoneId) ?? []);
  const areaSqFt = storedOf(values.areaSqFt) ?? zonesAreaSqFt(zones);
  const rows = values.rows.flatMap((row, index) => readRow(row, index, areaSqFt, context));
  return { values, zones, areaSqFt, rows };
}

/** Rows are one product if they are the same one of the library's, or are given the same new name. */
export function rowsByProduct(rows: readonly LogRow[]): LogRow[][] {
  const keyOf = ({ libraryId, product, index }: LogRow): string | number =>
    libraryId ?? (isNamed(product) ? `named ${product.name.toLowerCase()}` : index);
  return [...groupBy(rows, keyOf).values()];
}
