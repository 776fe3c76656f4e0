import * as z from 'zod';
import { areaDraftSchema, mixDraftSchema } from './calculatorDraft';
import { keyed } from './keyed';
import { NPK } from './nutrients';
import { day } from './records/fields';

// What the device keeps of the user's year. The plan itself is worked out afresh from these.

const savedYearSchema = z.object({
  draft: mixDraftSchema,
  area: areaDraftSchema,
  /** The day from which it is planned. A feed between then and today waits for the user's word. */
  from: day,
  limeGoalYear: z.number().int(),
});
export type SavedYear = z.infer<typeof savedYearSchema>;

/** A year as it stands in the fields. */
export type YearDraft = Pick<SavedYear, 'draft' | 'area'>;

export const myYearSchema = z.object({
  saved: savedYearSchema.nullable(),
  /** Combined is showing the saved year, so an edit there is an edit to it. */
  isShown: z.boolean(),
  /** A first year is saved unasked, but not once the user has removed one. */
  wasRemoved: z.boolean(),
});
export type MyYear = z.infer<typeof myYearSchema>;

/** A planned feed that the user marked as done. It needs no log, and so no Pro. */
export const doneFeedSchema = z.object({
  date: day,
  /** None for an area that was typed. */
  zoneIds: z.array(z.string()),
  nutrients: z.object(keyed(NPK, () => z.number())),
  lime: z.number(),
});
export type DoneFeed = z.infer<typeof doneFeedSchema>;
