import { useCallback } from 'react';
import type * as z from 'zod';
import { keptChanged } from './keptReducer';
import { useAppDispatch, useAppSelector, type AppState, type AppThunk } from './store';

/** A value that survives a restart but stays on this device: a draft, a cache, a preference. */
export interface Kept<Value> {
  select(state: AppState): Value;
  update(change: (value: Value) => Value): AppThunk<void>;
}

export function defineKept<Value>(
  key: string,
  schema: z.ZodType<Value>,
  initial: Value,
): Kept<Value> {
  // What came from storage is checked once; what the app set itself is not checked again.
  let last: { raw: unknown; value: Value } = { raw: undefined, value: initial };
  const select = (state: AppState): Value => {
    const raw = state.kept[key];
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
      dispatch(keptChanged({ [key]: value }));
    },
  };
}

export function useKept<Value>(
  kept: Kept<Value>,
): [Value, (change: (value: Value) => Value) => void] {
  const dispatch = useAppDispatch();
  const update = useCallback(
    (change: (value: Value) => Value) => dispatch(kept.update(change)),
    [dispatch, kept],
  );
  return [useAppSelector(kept.select), update];
}

export function useSetKept<Value>(kept: Kept<Value>): (value: Value) => void {
  const dispatch = useAppDispatch();
  return useCallback(value => dispatch(kept.update(() => value)), [dispatch, kept]);
}
