import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type Session =
  /** `guest` is the calculator alone, offline with no account. */
  | { status: 'starting' | 'guest' | 'elsewhere' }
  | { status: 'signedOut'; notice?: string }
  | { status: 'unreadable'; reason: string }
  | { status: 'signedIn'; userId: string; email: string };

const initialState: { now: Session } = { now: { status: 'starting' } };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: { changed: (_, { payload }: PayloadAction<Session>) => ({ now: payload }) },
});
