import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { SyncStatus } from '../../api/sync/Syncer';

export type Session =
  /** `guest` is the calculator alone, offline with no account. */
  | { status: 'starting' | 'guest' | 'elsewhere' }
  | { status: 'signedOut'; notice?: string }
  | { status: 'unreadable'; reason: string }
  | { status: 'signedIn'; userId: string; email: string };

interface State {
  now: Session;
  sync: SyncStatus;
  /** Why a draft could not be saved. */
  draftFailure: string | null;
}

const initialState: State = {
  now: { status: 'starting' },
  sync: { kind: 'syncing' },
  draftFailure: null,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    changed: (_, { payload }: PayloadAction<Session>) => ({ ...initialState, now: payload }),
    synced: (state, { payload }: PayloadAction<SyncStatus>) => ({ ...state, sync: payload }),
    draftSaved: (state, { payload }: PayloadAction<string | null>) => ({
      ...state,
      draftFailure: payload,
    }),
  },
});
