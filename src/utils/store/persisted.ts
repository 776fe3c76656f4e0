import { lruMemoize } from '@reduxjs/toolkit';
import type * as z from 'zod';
import { useAppDispatch, useAppSelector } from './hooks';
import { persistedChanged } from './persistedStorage';
import type { AppState, AppThunk } from './store';

/** A value that survives a restart but stays on this device: a draft, a cache, a preference. */
export interface Persisted<Value> {
  select(state: AppState): Value;
  update(change: (value: Value) => Value): AppThunk<void>;
}

interface Options {
  /** Finishes "Your saved …" in the notice that it can't be read. */
  label?: string;
  /** It can be fetched again, so the user needn't hear that it was lost. */
  cache?: boolean;
}

/** A persisted value that the user would miss. */
interface Reportable {
  label: string;
  isUnreadable(state: AppState): boolean;
  discard(): ReturnType<typeof persistedChanged>;
}

const reportable: Reportable[] = [];

function parse<Value>(schema: z.ZodType<Value>, json: string): { value: Value } | null {
  try {
    return { value: schema.parse(JSON.parse(json)) };
  } catch {
    return null;
  }
}

/**
 * What an earlier release stored migrates through `schema`. If it still can't be read, `initial`
 * stands in for it, and it stays in storage untouched until the value is changed.
 */
export function definePersisted<Value>(
  key: string,
  schema: z.ZodType<Value>,
  initial: Value,
  { label = 'work', cache = false }: Options = {},
): Persisted<Value> {
  const read = lruMemoize((json?: string | null) =>
    typeof json === 'string' ? parse(schema, json) : { value: initial },
  );
  const held = ({ persisted: { changed, loaded } }: AppState): { value: Value } | null =>
    key in changed ? { value: changed[key] as Value } : read(loaded[key]);
  const select = (state: AppState): Value => (held(state) ?? { value: initial }).value;

  if (!cache) {
    reportable.push({
      label,
      isUnreadable: state => held(state) === null,
      discard: () => persistedChanged({ [key]: initial }),
    });
  }
  return {
    select,
    update: change => (dispatch, getState) => {
      const old = select(getState());
      const value = change(old);
      if (value !== old) {
        dispatch(persistedChanged({ [key]: value }));
      }
    },
  };
}

/** The first stored value that can't be read, and that the user hasn't replaced yet. */
export function selectUnreadable(state: AppState): Reportable | undefined {
  return reportable.find(({ isUnreadable }) => isUnreadable(state));
}

export function usePersisted<Value>(
  persisted: Persisted<Value>,
): [Value, (change: (value: Value) => Value) => void] {
  const dispatch = useAppDispatch();
  return [useAppSelector(persisted.select), change => dispatch(persisted.update(change))];
}

export function useSetPersisted<Value>(persisted: Persisted<Value>): (value: Value) => void {
  const dispatch = useAppDispatch();
  return value => dispatch(persisted.update(() => value));
}
