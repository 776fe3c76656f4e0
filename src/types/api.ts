import * as z from 'zod';

export const errorReplySchema = z.object({
  error: z.string(),
  message: z.string(),
  /** What is wrong with each named field. */
  fields: z.record(z.string(), z.string()).optional(),
});
export type ErrorReply = z.infer<typeof errorReplySchema>;

export const healthSchema = z.object({ status: z.literal('ok'), demo: z.boolean().optional() });
export type Health = z.infer<typeof healthSchema>;
