import * as z from 'zod';
import { entrySchema as entry, typedSchema as typed } from './entry';
import { keyed } from './keyed';
import { NUTRIENTS } from './nutrients';
import { categorySchema, formSchema, formulationSchema, ingredientSchema } from './records/product';

// A product as it stands in the fields of the calculator, of a mix's row or of the library. A figure
// added later needs a default, so that a draft from an earlier release still opens.

const kindSchema = z.object({
  form: formSchema,
  /** Dissolved in the tank. It counts only where the form is liquid. */
  dry: z.boolean(),
  category: categorySchema,
  pesticide: z.boolean(),
});
export type ProductKind = z.infer<typeof kindSchema>;

const figuresSchema = z.object({
  name: z.string(),
  ...keyed(NUTRIENTS, () => typed.default('')),
  bag: entry,
  covers: entry,
  rate: entry,
  /** The rate that the library has for it, which caps a pesticide whatever is typed as `rate`. */
  savedRate: entry,
  density: z.object({
    from: z.enum(['typed', 'netWeight', 'weightPerVolume']),
    typed: entry,
    netWeight: entry,
  }),
  price: typed,
  slowN: typed,
  cce: typed,
  yearlyMax: entry,
  /** These two are null until the user says. */
  formulation: formulationSchema.nullable(),
  ingredients: z.array(ingredientSchema).nullable(),
});
export type LabelFigures = z.infer<typeof figuresSchema>;
export type LabelFigure = keyof LabelFigures;
export const labelFigureSchema = figuresSchema.keyof();

/** What the user has just typed or chosen. */
export type Step = LabelFigure | 'grade' | 'kind';

export const productDraftSchema = z.object({
  ...kindSchema.shape,
  ...figuresSchema.shape,
  genericId: z.string().nullable(),
  productId: z.string().nullable(),
  /** What the user has typed over a library product's own figures. The rest follow the library. */
  overridden: z.array(labelFigureSchema),
  /** Left over from the product that was here before, and not yet confirmed for this one. */
  carried: z.array(labelFigureSchema),
  /** In order, since the product was picked. A restart forgets them: what is resumed is not new. */
  steps: z.unknown().transform((): Step[] => []),
});
export type ProductDraft = z.infer<typeof productDraftSchema>;
