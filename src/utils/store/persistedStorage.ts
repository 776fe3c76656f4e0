import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import { storage } from '../device/storage';
import { keysUnder } from '../storage/Pages';
import { createAppAsyncThunk } from './hooks';
import { accountClosed } from './records/reducer';
import type { AppStartListening } from './store';

type Values = Record<string, unknown>;

interface PersistedState {
  /** What the storage keys start with. Null while no account or guest is open. */
  prefix: string | null;
  /** The JSON that was in storage at the start. */
  loaded: Record<string, string | null>;
  /** What has been set since, and the part of it that isn't in storage yet. */
  changed: Values;
  unsaved: Values;
  /** Why the last save failed. */
  failure?: string;
}

const CLOSED: PersistedState = { prefix: null, loaded: {}, changed: {}, unsaved: {} };

export const persistedChanged = createAction<Values>('persisted/changed');

export const loadPersisted = createAppAsyncThunk('persisted/load', async (owner: string) => {
  const prefix = `${owner}/kept/`;
  const texts = await storage.getMany(await keysUnder(storage, prefix));
  const entries = Object.entries(texts).map(
    ([key, text]) => [key.slice(prefix.length), text] as const,
  );
  return { prefix, loaded: Object.fromEntries(entries) };
});

export const savePersisted = createAppAsyncThunk(
  'persisted/save',
  async (_, { getState }): Promise<Values> => {
    const { prefix, unsaved } = getState().persisted;
    const texts = Object.entries(unsaved).map(([key, value]) => [
      prefix + key,
      JSON.stringify(value ?? null),
    ]);
    if (prefix !== null && texts.length > 0) {
      await storage.setMany(Object.fromEntries(texts));
    }
    return unsaved;
  },
);

// Not a slice: Immer would walk and freeze a whole draft on each keystroke.
export function persistedReducer(state = CLOSED, action: UnknownAction): PersistedState {
  if (persistedChanged.match(action)) {
    return {
      ...state,
      changed: { ...state.changed, ...action.payload },
      unsaved: { ...state.unsaved, ...action.payload },
    };
  }
  if (savePersisted.fulfilled.match(action)) {
    const newer = Object.entries(state.unsaved).filter(([key, now]) => now !== action.payload[key]);
    return { ...state, unsaved: Object.fromEntries(newer), failure: undefined };
  }
  if (savePersisted.rejected.match(action)) {
    return { ...state, failure: action.error.message };
  }
  if (loadPersisted.fulfilled.match(action)) {
    return { ...CLOSED, ...action.payload };
  }
  return accountClosed.match(action) ? CLOSED : state;
}

export function addPersistedListeners(startListening: AppStartListening): void {
  startListening({
    actionCreator: persistedChanged,
    async effect(_, { dispatch, delay, cancelActiveListeners }) {
      cancelActiveListeners();
      // Outside the keystroke's own task.
      await delay(0);
      await dispatch(savePersisted());
    },
  });
}
