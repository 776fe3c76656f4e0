import * as z from 'zod';
import { between, id, instant } from './fields';

/** Totals and names as they stood at the close. Nutrients are lb per 1,000 sq ft. */
export const snapshotSchema = z.object({
  logs: z.number(),
  zones: z.array(z.object({ name: z.string(), n: z.number(), p: z.number(), k: z.number() })),
  products: z.array(z.object({ name: z.string(), logs: z.number() })),
});
export type Snapshot = z.infer<typeof snapshotSchema>;

/** Only closed seasons are stored. */
export const seasonSchema = z.object({
  id,
  year: between(1900, 9999).int(),
  state: z.enum(['active', 'archived']),
  snapshotJson: z.json().nullable().default(null),
  closedAt: instant.nullable().default(null),
});
export type Season = z.infer<typeof seasonSchema>;
