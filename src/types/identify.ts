import * as z from 'zod';

export const MAX_PHOTO_BYTES = 10 * 2 ** 20;
/** Under this, the user picks the species. */
export const LEAST_CONFIDENCE = 0.5;

const suggestionSchema = z.object({
  species: z.string(),
  commonName: z.string(),
  confidence: z.number(),
});
export type Suggestion = z.infer<typeof suggestionSchema>;

/** The reply of `POST /trees/identify`: up to three, the likeliest first. */
export const identifiedSchema = z.object({ suggestions: z.array(suggestionSchema) });
