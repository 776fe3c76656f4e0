import * as z from 'zod';
import { errorReplySchema } from './api';
import { id } from './records/fields';

export const MAX_WRITES_PER_BATCH = 500;
export const MAX_BODY_BYTES = 8 * 2 ** 20;
/** As JSON. A closed season's snapshot is the largest record. */
export const MAX_RECORD_CHARACTERS = 250_000;
export const MAX_RECORD_DEPTH = 100;
export const MAX_CHANGED_FIELDS = 200;
export const FIRST_CURSOR = '0';

export type Data = Record<string, unknown>;

// Not z.record, which would copy every record of a long pull.
const data = z.custom<Data>(
  value => typeof value === 'object' && value !== null && !Array.isArray(value),
  'Send the record as an object.',
);

const field = z.string().max(200);
const stamp = z
  .int()
  .nonnegative()
  .max(2 ** 52);

/** When the server took the writes that made a record. See records/stamps.ts. */
const stampsSchema = z.object({
  created: stamp,
  /** The last write of the whole record, if there has been one since. */
  replaced: stamp.optional(),
  /** The fields that have been edited since then. */
  fields: z
    .record(field, stamp)
    .refine(fields => Object.keys(fields).length <= MAX_CHANGED_FIELDS, 'Send fewer fields.')
    .optional(),
});
export type Stamps = z.infer<typeof stampsSchema>;

export const writeSchema = z.object({
  type: z.string().max(40),
  id,
  writeId: z
    .string('Send a writeId.')
    .regex(/^[\w.:-]{1,128}$/, 'Send a writeId of up to 128 letters, digits and dashes.'),
  data: data.optional(),
  deleted: z.boolean().optional(),
  /** The fields of `data` that count, `deleted` among them. Without it the whole record does. */
  changed: z.array(field).max(MAX_CHANGED_FIELDS).optional(),
  /** Sends again a revision that the server has lost. A field counts only if its stamp is later. */
  refill: z.int32().positive().optional(),
  stamps: stampsSchema.optional(),
});
export type Write = z.infer<typeof writeSchema>;

const acceptedSchema = z.object({
  version: z.number(),
  revision: z.number(),
  stamp: z.number().optional(),
});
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
  stamps: z.custom<Stamps>().optional(),
});
export type Pulled = z.infer<typeof pulledSchema>;

export const pullReplySchema = z.object({
  records: z.array(pulledSchema),
  cursor: z.string(),
  more: z.boolean(),
});
export type PullReply = z.infer<typeof pullReplySchema>;
