import * as z from 'zod';
import { between, id, instant, positive } from './fields';

export const zipSchema = z.string().regex(/^\d{5}$/, 'Enter the 5 digits of your ZIP code.');

export const unitSystemSchema = z.enum(['imperial', 'metric']);
export type UnitSystem = z.infer<typeof unitSystemSchema>;

export const profileSchema = z.object({
  id,
  zip: zipSchema,
  lat: between(-90, 90),
  lon: between(-180, 180),
  units: unitSystemSchema,
  proUntil: instant.nullable().default(null),
  createdAt: instant,
  /** Days on which watering is allowed, 0 for Sunday. Absent means every day. */
  wateringDays: z.array(between(0, 6).int()).max(7).optional(),
  wateringMethod: z.enum(['weeklyInch', 'followWeather']).optional(),
  /** The water that the user's sprayer was measured to put down. */
  sprayerGalPer1k: positive(1000).optional(),
});
export type Profile = z.infer<typeof profileSchema>;
