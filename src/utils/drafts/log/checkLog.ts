import * as z from 'zod';
import { applicationSchema } from '../../../types/records/application';
import { id, intervalDays, name } from '../../../types/records/fields';
import { isNamed, isSameGrade, isSameName } from '../../lawn/log/identity';
import { numberOf, requiredIn } from '../../units/entries';
import { AREA_UNITS } from '../../units/units';
import { NEW_PRODUCT, type LogContext, type LogRowValues, type LogValues } from './logValues';
import { amountOfRow, productOfRow } from './readLog';

const { amount, date, notes } = applicationSchema.shape;

const rowSchema = z
  .object({
    productId: id,
    amount,
    name: name(80).optional(),
    reapplyDays: intervalDays.nullish(),
    nameTaken: z.boolean().optional(),
  })
  .refine(row => !row.nameTaken, {
    path: ['name'],
    message: 'Another product has this name. Pick it above, or give this one a name of its own.',
  });

/** An error's path is that of its field in `LogValues`. A row that is left out is null. */
export const logSchema = z.object({
  rows: z.array(rowSchema.nullable()).refine(rows => rows.some(Boolean), {
    path: [0, 'productId'],
    message: 'Keep at least one product.',
  }),
  zoneIds: z.array(id).min(1, 'Pick at least one zone.'),
  areaSqFt: applicationSchema.shape.areaSqFt.nullable(),
  date,
  notes,
});

/** Two new rows that the user names alike are one product, saved once, if their figures allow it. */
function isNameTaken(row: LogRowValues, { rows }: LogValues, { products }: LogContext): boolean {
  const own = productOfRow(row, products)!;
  const rivals = rows
    .filter(other => other !== row && other.productId === NEW_PRODUCT && !other.leftOut)
    .map(other => productOfRow(other, products)!)
    .filter(other => !isNamed(own) || !isSameGrade(other, own) || other.category !== own.category);
  return [...products.values(), ...rivals].some(
    other => !other.archived && isSameName(other.name, own.name),
  );
}

/** What is typed, in the shape that `logSchema` checks. */
export function logToCheck(values: LogValues, context: LogContext): unknown {
  const { products, zones } = context;
  const rowToCheck = (row: LogRowValues): unknown => ({
    amount: amountOfRow(row, products),
    ...(row.productId === NEW_PRODUCT
      ? {
          productId: NEW_PRODUCT,
          name: row.name,
          reapplyDays: numberOf(row.reapplyDays),
          nameTaken: isNameTaken(row, values, context),
        }
      : { productId: products.get(row.productId ?? '')?.id }),
  });
  return {
    ...values,
    rows: values.rows.map(row => (row.leftOut ? null : rowToCheck(row))),
    zoneIds: values.zoneIds.filter(zoneId => zones.has(zoneId)),
    areaSqFt: requiredIn(values.areaSqFt, AREA_UNITS),
  };
}
