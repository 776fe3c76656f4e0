import * as z from 'zod';
import { between, id, instant } from './fields';
import { categorySchema } from './product';

/** Which logs a season held when it was closed, and what their zones and products were called. */
export const snapshotSchema = z.object({
  /** Null where they are too many for one record. Each log's own `seasonId` then says. */
  logIds: z.array(id).nullable(),
  zones: z.array(z.object({ id, name: z.string() })),
  products: z.array(z.object({ id, name: z.string(), category: categorySchema })),
});
export type Snapshot = z.infer<typeof snapshotSchema>;

/** Version 1 saved names beside totals, with no ids. */
export const snapshotV1Schema = z.object({
  zones: z.array(z.object({ name: z.string(), n: z.number() })),
  products: z.array(z.object({ name: z.string(), logs: z.number() })),
});
export type SnapshotV1 = z.infer<typeof snapshotV1Schema>;

/** Only closed seasons are stored. */
export const seasonSchema = z.object({
  id,
  year: between(1900, 9999).int(),
  state: z.enum(['active', 'archived']),
  snapshotJson: z.json().nullable().default(null),
  closedAt: instant.nullable().default(null),
});
export type Season = z.infer<typeof seasonSchema>;
