import * as z from 'zod';
import { unitSystemSchema, type UnitSystem } from './records/profile';

/**
 * What a number field holds: the text as typed, which is never rewritten, or an exact number
 * that came from a record, a link or a conversion. Text that only the locale can settle, such as
 * `1,250`, is held with what it meant when it was typed.
 */
export const typedSchema = z.union([
  z.string(),
  z.number(),
  z.object({ text: z.string(), value: z.number() }),
]);
export type Typed = z.infer<typeof typedSchema>;

/** A number field with its unit, and the unit system that was in force when it was set. */
export interface Entry<Unit extends string = string> {
  typed: Typed;
  /** Null until the user picks one, where no default is safe. */
  unit: Unit | null;
  system: UnitSystem;
}

export const entrySchema: z.ZodType<Entry> = z.object({
  typed: typedSchema,
  unit: z.string().nullable(),
  system: unitSystemSchema,
});
