import * as z from 'zod';
import { between, day, id, name, notes, ph, text } from './fields';

export const careTypeSchema = z.enum(['water', 'feed', 'prune', 'ph']);
export type CareType = z.infer<typeof careTypeSchema>;

/** A mature tree can go many years between prunings. */
const careInterval = between(1, 3650).int('Enter whole days.');

export const treeSchema = z.object({
  id,
  species: name(120),
  commonName: name(120),
  nickname: text(40).nullable().default(null),
  plantedOn: day.nullable().default(null),
  idSource: z.enum(['library', 'photo']),
  idConfidence: between(0, 1).nullable().default(null),
  /** Days between jobs of each kind. A kind with none has no reminder. */
  careDays: z.partialRecord(careTypeSchema, careInterval).optional(),
});
export type Tree = z.infer<typeof treeSchema>;

export const treeCareLogSchema = z
  .object({
    id,
    treeId: id,
    type: careTypeSchema,
    date: day,
    /** gal of water, lb of feed, or the pH. */
    value: between(0, 100_000).nullable().default(null),
    notes,
  })
  .refine(({ type, value }) => type !== 'ph' || ph.safeParse(value).success, {
    path: ['value'],
    message: 'Enter a pH from 3 to 10.',
  });
export type TreeCareLog = z.infer<typeof treeCareLogSchema>;

export const treePhotoSchema = z.object({
  id,
  treeId: id,
  takenOn: day,
  /** Relative to the app's own storage, and unable to leave it. */
  storagePath: z.string().regex(/^photos\/[\w-]{1,128}\.jpg$/),
  caption: text(200).nullable().default(null),
});
export type TreePhoto = z.infer<typeof treePhotoSchema>;
