import * as z from 'zod';
import {
  areaDraftSchema,
  mixDraftSchema,
  modeSchema,
  openedSchema,
  singleDraftSchema,
  sprayerDraftSchema,
} from '../../../types/calculatorDraft';
import { keyed } from '../../../types/keyed';
import { formSchema } from '../../../types/records/product';
import { pickedArea } from '../../drafts/area';
import { BLANK_MIX } from '../../drafts/mix/editMix';
import { blankSingle } from '../../drafts/single/editSingle';
import { FIRST_SPRAYER } from '../../drafts/sprayer';
import {
  migrateArea,
  migrateMix,
  migrateSingle,
  migrateSprayer,
} from '../../storage/migrations/calculatorDrafts';
import { definePersisted } from '../persisted';

// The user's own work. Screens reach it through worksheets.ts, which puts an opened link in front of it.

export const BLANK_SINGLES = keyed(formSchema.options, form => blankSingle(form));

/** Each mode keeps its own product, since a bag's figures mean nothing for a bottle. */
export const persistedSingles = keyed(formSchema.options, form =>
  definePersisted(
    `calculator.${form}`,
    z.preprocess(migrateSingle, singleDraftSchema),
    BLANK_SINGLES[form],
    { label: 'calculation' },
  ),
);
export const persistedMix = definePersisted(
  'calculator.mix',
  z.preprocess(migrateMix, mixDraftSchema),
  BLANK_MIX,
  { label: 'mix' },
);
export const persistedArea = definePersisted(
  'calculator.area',
  z.preprocess(migrateArea, areaDraftSchema),
  pickedArea(null),
  { label: 'area' },
);
export const persistedSprayer = definePersisted(
  'calculator.sprayer',
  z.preprocess(migrateSprayer, sprayerDraftSchema),
  FIRST_SPRAYER,
  { label: 'sprayer' },
);
export const persistedMode = definePersisted('calculator.mode', modeSchema, 'granular', {
  cache: true,
});

/** The last is in front. */
export const persistedOpened = definePersisted('calculator.opened', z.array(openedSchema), [], {
  label: 'opened calculation',
});
