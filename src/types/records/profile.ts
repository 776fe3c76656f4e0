import * as z from 'zod';
import { between, day, id, instant, positive } from './fields';
import { paritySchema } from './zone';

export const zipSchema = z.string().regex(/^\d{5}$/, 'Enter the 5 digits of your ZIP code.');

export const unitSystemSchema = z.enum(['imperial', 'metric']);
export type UnitSystem = z.infer<typeof unitSystemSchema>;

/** The first and the last morning on which nobody is home to water. */
export const awaySchema = z.object({ from: day, to: day }).refine(({ from, to }) => from <= to, {
  path: ['to'],
  message: 'The last day can’t come before the first.',
});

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
  /** Where the town allows watering only on odd or on even dates. */
  wateringDates: paritySchema.optional(),
  away: awaySchema.optional(),
  wateringMethod: z.enum(['weeklyInch', 'followWeather']).optional(),
  /** The water that the user's sprayer was measured to put down. */
  sprayerGalPer1k: positive(1000).optional(),
});
export type Profile = z.infer<typeof profileSchema>;
