import * as z from 'zod';
import { amountUnitSchema, type Product } from './records/product';

/** A product's figures, whether or not the library holds it. */
export type LoggedProduct = Omit<Product, 'id'>;

const logDraftRowSchema = z.object({
  /** Tells the calculator which of its products this was, once it has been logged. */
  key: z.string().optional(),
  /** Null for a product that was typed or built in. */
  productId: z.string().nullable(),
  // It is checked as a record when it is saved, by which time it has a name.
  product: z.custom<LoggedProduct>(),
  amount: z.number(),
  amountUnit: amountUnitSchema,
});
export type LogDraftRow = z.infer<typeof logDraftRowSchema>;

/** A calculation on its way to the log. */
export const logDraftSchema = z.object({
  zoneIds: z.array(z.string()),
  /** Null for a spot spray. */
  areaSqFt: z.number().nullable(),
  rows: z.array(logDraftRowSchema),
  /** The names of a mix's rows that have no amount, and so aren't in `rows`. */
  leftOut: z.array(z.string()).optional(),
});
export type LogDraft = z.infer<typeof logDraftSchema>;
