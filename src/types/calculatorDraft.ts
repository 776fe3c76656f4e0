import * as z from 'zod';
import { entrySchema as entry, typedSchema as typed } from './entry';
import { categorySchema, formSchema, formulationSchema, ingredientSchema } from './records/product';

// What stands in the calculator's fields, kept on the device. A field added later needs a default,
// so that a draft from an earlier release still opens.

const productDraftSchema = z.object({
  form: formSchema,
  /** Dissolved in the tank. It counts only where the form is liquid. */
  dry: z.boolean(),
  name: z.string(),
  genericId: z.string().nullable(),
  productId: z.string().nullable(),
  category: categorySchema,
  pesticide: z.boolean(),
  n: typed,
  p: typed,
  k: typed,
  slowN: typed,
  densityFrom: z.enum(['typed', 'netContents', 'weightPerVolume']),
  density: entry,
  netWeight: entry,
  netVolume: entry,
  bag: entry,
  price: typed,
  rate: entry,
  formulation: formulationSchema.nullable(),
  ingredients: z.array(ingredientSchema),
});
export type ProductDraft = z.infer<typeof productDraftSchema>;

const startSchema = z.enum(['n', 'p', 'k', 'rate', 'covers', 'amount', 'spot']);
/** What the user starts from. */
export type Start = z.infer<typeof startSchema>;

export const singleDraftSchema = productDraftSchema.extend({
  /** Null leaves the choice to the product. */
  start: startSchema.nullable(),
  target: entry,
  covers: entry,
  amount: entry,
});
export type SingleDraft = z.infer<typeof singleDraftSchema>;

const rowDraftSchema = productDraftSchema.extend({ id: z.string(), locked: z.boolean() });
export type RowDraft = z.infer<typeof rowDraftSchema>;

export const mixDraftSchema = z.object({
  rows: z.array(rowDraftSchema),
  solving: z.boolean(),
  goal: z.object({ n: entry, p: entry, k: entry }),
});
export type MixDraft = z.infer<typeof mixDraftSchema>;

/** Zones, when any are picked, take the place of the typed area. */
export const areaDraftSchema = z.object({ typed: entry, zoneIds: z.array(z.string()) });
export type AreaDraft = z.infer<typeof areaDraftSchema>;

export const sprayerDraftSchema = z.object({
  hoseEnd: z.boolean(),
  carrier: entry,
  tank: entry,
  /** Apart from `carrier`, so that opening someone's link doesn't lose it. */
  calibratedGalPer1k: z.number().nullable(),
});
export type SprayerDraft = z.infer<typeof sprayerDraftSchema>;

export const modeSchema = z.enum([...formSchema.options, 'combined']);
export type Mode = z.infer<typeof modeSchema>;
