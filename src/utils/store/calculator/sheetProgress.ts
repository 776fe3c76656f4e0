import * as z from 'zod';
import { definePersisted } from '../persisted';

const progressSchema = z.object({
  /** Checks don't outlive the measures that they were made against. */
  measures: z.string(),
  day: z.string(),
  /** The fill in hand, from 1. */
  fill: z.number(),
  done: z.array(z.object({ list: z.string(), step: z.number(), text: z.string() })),
});
export type SheetProgress = z.infer<typeof progressSchema>;

export const persistedSheetProgress = definePersisted(
  'calculator.sheet',
  progressSchema.nullable(),
  null,
  { label: 'mix sheet' },
);
