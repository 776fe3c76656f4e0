import * as z from 'zod';
import { entrySchema } from './entry';

export const shapeDraftSchema = z.object({
  id: z.string(),
  kind: z.enum(['rectangle', 'triangle', 'circle', 'halfCircle', 'quarterCircle']),
  subtract: z.boolean(),
  a: entrySchema,
  b: entrySchema,
});
export type ShapeDraft = z.infer<typeof shapeDraftSchema>;
export type ShapeKind = ShapeDraft['kind'];
