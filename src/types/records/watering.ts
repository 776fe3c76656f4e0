import * as z from 'zod';
import { between, day, id } from './fields';

export const wateringSchema = z.object({
  id,
  kind: z.enum(['watered']),
  zoneId: id,
  date: day,
  inches: between(0, 30),
});
export type Watering = z.infer<typeof wateringSchema>;
