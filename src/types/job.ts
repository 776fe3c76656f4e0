import * as z from 'zod';

/** What is going on the lawn, as far as the weather cares. */
export const jobSchema = z.enum([
  'anySpray',
  'weedKiller',
  'preEmergent',
  'preEmergentSpray',
  'granularFertilizer',
]);
export type Job = z.infer<typeof jobSchema>;
