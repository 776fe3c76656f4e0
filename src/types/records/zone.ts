import * as z from 'zod';
import { between, id, name, positive, text } from './fields';

export const MAX_AREA_SQ_FT = 5_000_000;

const soilSchema = z.enum(['clay', 'loam', 'sandyLoam', 'sand']);
export type Soil = z.infer<typeof soilSchema>;

export const zoneSchema = z.object({
  id,
  name: name(40),
  areaSqFt: positive(MAX_AREA_SQ_FT),
  grassType: text(60).nullable().default(null),
  archived: z.boolean().default(false),
  soil: soilSchema.optional(),
  /** A standing sprinkler schedule; weekdays count from 0 for Sunday. */
  timer: z
    .object({ weekdays: z.array(between(0, 6).int()).min(1).max(7), minutes: between(1, 600) })
    .optional(),
});
export type Zone = z.infer<typeof zoneSchema>;
