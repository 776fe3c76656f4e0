import * as z from 'zod';
import { between } from './records/fields';
import { zipSchema } from './records/profile';

/** The reply of `GET /places/{zip}`. */
export const placeSchema = z.object({
  zip: zipSchema,
  lat: between(-90, 90),
  lon: between(-180, 180),
  city: z.string(),
  /** Its two-letter postal code. */
  state: z.string(),
});
export type Place = z.infer<typeof placeSchema>;
