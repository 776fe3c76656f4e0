import { logDraftSchema } from '../../../types/logDraft';
import { definePersisted } from '../persisted';

/** Kept, not passed in the link, so that it outlasts the Paywall and a restart. */
export const persistedLogDraft = definePersisted('log.draft', logDraftSchema.nullable(), null);
