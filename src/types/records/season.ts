import * as z from 'zod';
import { between, id, instant } from './fields';

/** Only closed seasons are stored. */
export const seasonSchema = z.object({
  id,
  year: between(1900, 9999).int(),
  state: z.enum(['active', 'archived']),
  snapshotJson: z.json().nullable().default(null),
  closedAt: instant.nullable().default(null),
});
export type Season = z.infer<typeof seasonSchema>;
