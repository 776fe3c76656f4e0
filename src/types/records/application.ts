import * as z from 'zod';
import { day, id, instant, notes, positive } from './fields';
import { amountUnitSchema } from './product';
import { MAX_AREA_SQ_FT } from './zone';

const lbPer1k = z.number().nonnegative();

/** Area and nutrients are frozen when it is logged; later edits elsewhere don't rewrite them. */
export const applicationSchema = z.object({
  id,
  productId: id,
  zoneId: id,
  seasonId: id,
  date: day,
  amount: positive(100_000_000),
  amountUnit: amountUnitSchema,
  areaSqFt: positive(MAX_AREA_SQ_FT).optional(),
  nDelivered: lbPer1k,
  pDelivered: lbPer1k,
  kDelivered: lbPer1k,
  notes,
  mixId: id.nullable().default(null),
  /** When it was first saved. */
  loggedAt: instant.optional(),
});
export type Application = z.infer<typeof applicationSchema>;
