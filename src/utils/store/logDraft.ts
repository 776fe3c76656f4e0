import { logDraftSchema } from '../../types/logDraft';
import { defineKept } from './kept';

/** Kept, not passed in the link, so that it outlasts the Paywall and a restart. */
export const keptLogDraft = defineKept('log.draft', logDraftSchema.nullable(), null);
