import * as z from 'zod';
import { errorReplySchema } from './api';
import { id } from './records/fields';

export const MAX_WRITES_PER_BATCH = 500;
export const MAX_BODY_BYTES = 8 * 2 ** 20;
/** As JSON. A closed season's snapshot is the largest record. */
export const MAX_RECORD_CHARACTERS = 250_000;
export const MAX_RECORD_DEPTH = 100;
export const FIRST_CURSOR = '0';

export type Data = Record<string, unknown>;

// Not z.record, which would copy every record of a long pull.
const data = z.custom<Data>(
  value => typeof value === 'object' && value !== null && !Array.isArray(value),
  'Send the record as an object.',
);

export const writeSchema = z.object({
  type: z.string().max(40),
  id,
  writeId: z
    .string('Send a writeId.')
    .regex(/^[\w.:-]{1,128}$/, 'Send a writeId of up to 128 letters, digits and dashes.'),
  data: data.optional(),
  deleted: z.boolean().optional(),
  /** Sends again a revision that the server has lost. It counts only over an older one. */
  refill: z.int32().positive().optional(),
});
export type Write = z.infer<typeof writeSchema>;

const acceptedSchema = z.object({ version: z.number(), revision: z.number() });
export type Accepted = z.infer<typeof acceptedSchema>;

export const pushReplySchema = z.object({
  results: z.array(z.union([acceptedSchema, errorReplySchema])),
  /** Names this batch in the server's history. */
  head: z.string(),
});
export type PushReply = z.infer<typeof pushReplySchema>;

const pulledSchema = z.object({
  type: z.string(),
  id: z.string(),
  /** The account's count of writes when this one was made. */
  version: z.number(),
  /** The record's own count of writes. */
  revision: z.number(),
  deleted: z.boolean(),
  data: data.nullable(),
});
export type Pulled = z.infer<typeof pulledSchema>;

export const pullReplySchema = z.object({
  records: z.array(pulledSchema),
  cursor: z.string(),
  more: z.boolean(),
});
export type PullReply = z.infer<typeof pullReplySchema>;
