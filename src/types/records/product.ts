import * as z from 'zod';
import { keyed } from '../keyed';
import { MINOR_NUTRIENTS, NPK } from '../nutrients';
import { between, id, intervalDays, name, notes, positive } from './fields';
import { MAX_AREA_SQ_FT } from './zone';

export const categorySchema = z.enum([
  'fertilizer',
  'fungicide',
  'herbicide',
  'preEmergent',
  'insecticide',
  'other',
]);
export type Category = z.infer<typeof categorySchema>;

export const formSchema = z.enum(['granular', 'liquid', 'readyToSpray']);
export type Form = z.infer<typeof formSchema>;

/** `oz` is always a weight here. */
export const amountUnitSchema = z.enum(['lb', 'oz', 'fl oz', 'gal']);
export type AmountUnit = z.infer<typeof amountUnitSchema>;

/** In the order that they go into a tank. */
export const formulationSchema = z.enum([
  'conditioner',
  'powder',
  'flowable',
  'emulsifiable',
  'solubleLiquid',
  'surfactant',
  'liquidFertilizer',
]);
export type Formulation = z.infer<typeof formulationSchema>;

export const ingredientSchema = z.enum(['iron', 'calcium', 'phosphate', 'sulfate', 'amine']);
export type Ingredient = z.infer<typeof ingredientSchema>;

const aftercareSchema = z.enum(['keepDry', 'waterIn', 'none']);
export type Aftercare = z.infer<typeof aftercareSchema>;

export const MAX_NAME_LENGTH = 80;
/** Quicklime's is the highest, at 179. */
export const MAX_CCE_PCT = 200;

const percent = between(0, 100);

export const productSchema = z
  .object({
    id,
    name: name(MAX_NAME_LENGTH),
    category: categorySchema,
    form: formSchema,
    ...keyed(NPK, () => percent),
    ...keyed(MINOR_NUTRIENTS, () => percent.optional()),
    /** Null for a product saved from a calculation that named no bag. */
    bagSize: positive(1_000_000).nullable().default(null),
    /** `oz` is a weight for a dry product and fluid ounces for a liquid. */
    bagUnit: z.enum(['lb', 'kg', 'gal', 'L', 'oz']),
    price: between(0, 1_000_000).nullable().default(null),
    densityLbPerGal: positive(100).nullable().default(null),
    defaultRatePer1k: positive(1_000_000).nullable().default(null),
    rateUnit: amountUnitSchema,
    reapplyDays: intervalDays.nullable().default(null),
    notes,
    archived: z.boolean().default(false),
    /** A powder that is dissolved in the tank: its form is liquid, and it is weighed. */
    dry: z.boolean().optional(),
    /** Holds weed, insect or disease control although its category doesn't say so. */
    pesticide: z.boolean().optional(),
    /** As the label prints it: a share of the bag, not of the N. */
    slowNPct: percent.optional(),
    /** Lime's strength, as its calcium carbonate equivalent. */
    ccePct: positive(MAX_CCE_PCT).optional(),
    coversSqFt: positive(MAX_AREA_SQ_FT).optional(),
    /** In `rateUnit`, for a label that gives its rate per gallon of spray and not by area. */
    ratePerGal: positive(1_000_000).optional(),
    /** In `rateUnit`: the most that the label allows in a year. */
    yearlyMaxPer1k: positive(1_000_000).optional(),
    formulation: formulationSchema.optional(),
    ingredients: z.array(ingredientSchema).max(5).optional(),
    /** The user has said that it holds none of them. An empty list alone only means "not said". */
    holdsNone: z.boolean().optional(),
    aftercare: aftercareSchema.optional(),
  })
  .refine(({ n, p, k }) => n + p + k <= 100 + 1e-9, {
    path: ['k'],
    message: 'N, P and K add up to more than 100. Check the label.',
  })
  .refine(({ n, slowNPct = 0 }) => slowNPct <= n, {
    path: ['slowNPct'],
    message: 'Slow-release N is a share of the bag, so it can’t be more than N.',
  });
export type Product = z.infer<typeof productSchema>;

/** What is read off the bag or bottle. The rest of the record is the library's own. */
export type ProductLabel = Omit<Product, 'id' | 'reapplyDays' | 'notes' | 'archived' | 'aftercare'>;
