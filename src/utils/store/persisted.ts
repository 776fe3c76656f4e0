import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import { useCallback } from 'react';
import type * as z from 'zod';
import { storage } from '../device/storage';
import { keysUnder } from '../storage/Pages';
import { useAppDispatch, useAppSelector } from './hooks';
import { sessionSlice } from './session/slice';
import type { AppState, AppThunk } from './store';

type PersistedValues = Record<string, unknown>;

export const persistedLoaded = createAction<PersistedValues>('persisted/loaded');
const persistedChanged = createAction<PersistedValues>('persisted/changed');

// Not a slice: Immer would walk and freeze a whole draft on each keystroke.
export function persistedReducer(
  persisted: PersistedValues = {},
  action: UnknownAction,
): PersistedValues {
  if (persistedLoaded.match(action)) {
    return action.payload;
  }
  return persistedChanged.match(action) ? { ...persisted, ...action.payload } : persisted;
}

/** A value that survives a restart but stays on this device: a draft, a cache, a preference. */
export interface Persisted<Value> {
  select(state: AppState): Value;
  update(change: (value: Value) => Value): AppThunk<void>;
}

export function definePersisted<Value>(
  key: string,
  schema: z.ZodType<Value>,
  initial: Value,
): Persisted<Value> {
  // What came from storage is checked once; what the app set itself is not checked again.
  let last: { raw: unknown; value: Value } = { raw: undefined, value: initial };
  const select = (state: AppState): Value => {
    const raw = state.persisted[key];
    if (raw !== last.raw) {
      last = { raw, value: schema.safeParse(raw).data ?? initial };
    }
    return last.value;
  };
  return {
    select,
    update: change => (dispatch, getState) => {
      const value = change(select(getState()));
      last = { raw: value, value };
      dispatch(persistedChanged({ [key]: value }));
    },
  };
}

export function usePersisted<Value>(
  persisted: Persisted<Value>,
): [Value, (change: (value: Value) => Value) => void] {
  const dispatch = useAppDispatch();
  const update = useCallback(
    (change: (value: Value) => Value) => dispatch(persisted.update(change)),
    [dispatch, persisted],
  );
  return [useAppSelector(persisted.select), update];
}

export function useSetPersisted<Value>(persisted: Persisted<Value>): (value: Value) => void {
  const dispatch = useAppDispatch();
  return useCallback(value => dispatch(persisted.update(() => value)), [dispatch, persisted]);
}

/** Loads an account's persisted values, and from then on saves each one as it changes. */
export function openPersisted(accountId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, running) => {
    const prefix = `${accountId}/kept/`;
    const texts = await storage.getMany(await keysUnder(storage, prefix));
    dispatch(
      persistedLoaded(
        Object.fromEntries(
          Object.entries(texts).map(([key, text]) => [
            key.slice(prefix.length),
            JSON.parse(text ?? 'null'),
          ]),
        ),
      ),
    );

    let saved = getState().persisted;
    let seen = saved;
    let timer: ReturnType<typeof setTimeout> | undefined;
    const save = async (): Promise<void> => {
      clearTimeout(timer);
      const values = seen;
      const changed = Object.entries(values).filter(([key, value]) => value !== saved[key]);
      if (changed.length === 0) {
        return;
      }
      const failure = await storage
        .setMany(
          Object.fromEntries(
            changed.map(([key, value]) => [prefix + key, JSON.stringify(value ?? null)]),
          ),
        )
        .then(
          () => null,
          (error: Error) => error.message,
        );
      saved = failure ? saved : values;
      if (failure !== getState().session.draftFailure) {
        dispatch(sessionSlice.actions.draftSaved(failure));
      }
    };
    const unsubscribe = running.subscribe(() => {
      if (getState().persisted !== seen) {
        seen = getState().persisted;
        clearTimeout(timer);
        // Outside the keystroke's own task.
        timer = setTimeout(save);
      }
    });
    running.stops.push(unsubscribe, save);
  };
}
