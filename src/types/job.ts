import * as z from 'zod';

/** What is going on the lawn, as far as the weather cares. */
export const jobSchema = z.enum([
  'anySpray',
  'weedKiller',
  'leafFeed',
  'preEmergent',
  'preEmergentSpray',
  'granularFertilizer',
  'granularPestControl',
  'otherGranules',
]);
export type Job = z.infer<typeof jobSchema>;
