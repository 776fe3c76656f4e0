import * as z from 'zod';
import { keyed } from '../keyed';
import { MINOR_NUTRIENTS, NPK, NUTRIENTS, type Nutrient } from '../nutrients';
import { day, id, instant, notes, positive } from './fields';
import { amountUnitSchema } from './product';
import { MAX_AREA_SQ_FT } from './zone';

export function deliveredField<Of extends Nutrient>(nutrient: Of): `${Of}Delivered` {
  return `${nutrient}Delivered`;
}

export const DELIVERED_FIELDS = NUTRIENTS.map(deliveredField);

/** Null where it isn't known, as for a liquid with no density. */
const lbPer1k = z.number().nonnegative().nullable();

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
  ...keyed(NPK.map(deliveredField), () => lbPer1k),
  ...keyed(MINOR_NUTRIENTS.map(deliveredField), () => lbPer1k.optional()),
  notes,
  mixId: id.nullable().default(null),
  /** When it was first saved. */
  loggedAt: instant.optional(),
});
export type Application = z.infer<typeof applicationSchema>;

/** The nutrients that a log freezes, in lb per 1,000 sq ft. One that the label doesn't give is absent. */
export type Delivered = Pick<Application, `${Nutrient}Delivered`>;
