import type * as z from 'zod';
import type { Day } from '../../types/records/fields';

/** For a form's schema. A browser lets a date be typed past its picker's last day. */
export function notInFuture<Field extends string, Saved extends Record<Field, Day | null>>(
  schema: z.ZodType<Saved>,
  field: Field,
  today: Day,
): z.ZodType<Saved> {
  return schema.refine(saved => (saved[field] ?? today) <= today, {
    path: [field],
    message: 'Pick today or an earlier day.',
  });
}
