import * as z from 'zod';
import { amountUnitSchema, type Product } from './records/product';

/** A calculation on its way to the log. */
export const logDraftSchema = z.object({
  zoneIds: z.array(z.string()),
  /** Null for a spot spray. */
  areaSqFt: z.number().nullable(),
  rows: z.array(
    z.object({
      /** Null for a product that was typed or built in. */
      productId: z.string().nullable(),
      // It is checked as a record when it is saved, by which time it has a name.
      product: z.custom<Omit<Product, 'id'>>(),
      amount: z.number(),
      amountUnit: amountUnitSchema,
    }),
  ),
});
export type LogDraft = z.infer<typeof logDraftSchema>;
