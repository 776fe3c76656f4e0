import * as z from 'zod';
import { day, id } from './fields';

/** Reminders are derived from the logs. Only a dismissal is stored. */
export const reminderSchema = z.object({
  id,
  targetType: z.enum(['application', 'tree']),
  targetId: id,
  /** The log that it was counted from. */
  logId: id.optional(),
  dueDate: day,
  state: z.enum(['scheduled', 'due', 'done', 'dismissed']),
});
export type Reminder = z.infer<typeof reminderSchema>;
