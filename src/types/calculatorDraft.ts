import * as z from 'zod';
import { entrySchema as entry } from './entry';
import { keyed } from './keyed';
import { TARGETS } from './nutrients';
import { productDraftSchema } from './productDraft';
import { formSchema } from './records/product';

// What stands in the calculator's fields, kept on the device. A field added later needs a default,
// so that a draft from an earlier release still opens.

export const startSchema = z.enum([...TARGETS, 'rate', 'covers', 'amount', 'spot']);
/** What the user starts from. */
export type Start = z.infer<typeof startSchema>;

const targetsSchema = z.object(keyed(TARGETS, () => entry));

export const singleDraftSchema = productDraftSchema.extend({
  /** Null leaves the choice to what has been typed. */
  start: startSchema.nullable(),
  /** Each has its own, so that 50 lb of lime is never read as 50 lb of nitrogen. */
  targets: targetsSchema,
  amount: entry,
});
export type SingleDraft = z.infer<typeof singleDraftSchema>;

const rowDraftSchema = productDraftSchema.extend({
  id: z.string(),
  /** Null leaves it to the row: a typed rate and an iron product start locked. */
  locked: z.boolean().nullable(),
  /** Its rate is what was logged, and not what the label says. */
  logged: z.boolean(),
});
export type RowDraft = z.infer<typeof rowDraftSchema>;

export const mixDraftSchema = z.object({
  rows: z.array(rowDraftSchema),
  solving: z.boolean(),
  goal: targetsSchema,
  goalFor: z.enum(['feed', 'year']),
  /** For a year's plan. Null takes it from the zones. */
  grass: z.string().nullable(),
});
export type MixDraft = z.infer<typeof mixDraftSchema>;

export const areaDraftSchema = z.object({
  typed: entry,
  /** Any that are picked take the place of the typed area. Null until the user has chosen. */
  zoneIds: z.array(z.string()).nullable(),
});
export type AreaDraft = z.infer<typeof areaDraftSchema>;

/** The tank sprayer, the hose-end and the spot sprayer each keep their own settings. */
export const sprayerDraftSchema = z.object({
  hoseEnd: z.boolean(),
  carrier: entry,
  tank: entry,
  hoseCarrier: entry,
  spotTank: entry,
  /** Of the tank sprayer, on a device with no account to keep it in. */
  calibratedGalPer1k: z.number().nullable(),
});
export type SprayerDraft = z.infer<typeof sprayerDraftSchema>;

export const modeSchema = z.enum([...formSchema.options, 'combined']);
export type Mode = z.infer<typeof modeSchema>;

/** A calculation that came from elsewhere. It stands in front of the user's own, which it never changes. */
export const openedSchema = z.object({
  source: z.enum(['link', 'log', 'saved', 'feed']),
  draft: z.union([mixDraftSchema, singleDraftSchema]),
  area: areaDraftSchema,
  sprayer: sprayerDraftSchema,
  /** The mode that was showing before. */
  backTo: modeSchema,
  /** The user has worked on it, so the next one to be opened mustn't take its place. */
  touched: z.boolean(),
});
export type Opened = z.infer<typeof openedSchema>;

/** Everything that one answer is worked out from. */
export type Worksheet = Pick<Opened, 'draft' | 'area' | 'sprayer'>;
