import { createAction } from '@reduxjs/toolkit';
import { logDraftSchema } from '../../../types/logDraft';
import type { Identified } from '../../drafts/log/logChanges';
import { definePersisted } from '../persisted';

/** Kept, not passed in the link, so that it outlasts the Paywall and a restart. */
export const persistedLogDraft = definePersisted('log.draft', logDraftSchema.nullable(), null, {
  label: 'unfinished log',
});

/** A draft was saved, and the user has said which library products its rows are. */
export const draftLogged = createAction<Identified[]>('log/draftLogged');
