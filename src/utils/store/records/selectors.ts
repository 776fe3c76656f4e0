import { weakMapMemoize } from '@reduxjs/toolkit';
import type { RecordOf, RecordType } from '../../../types/records';
import { byCreation, type Stored, type Table } from '../../storage/storedRecord';
import { useAppSelector } from '../hooks';
import type { AppState } from '../store';

const EMPTY: Table = new Map();

const dataOf = weakMapMemoize((table: Table, deleted: boolean): unknown[] =>
  [...table.values()]
    .filter(stored => stored.deleted === deleted && !stored.unreadable)
    .sort(byCreation)
    .map(stored => stored.data),
);

/** Sync marks a record as sent without changing it, and that must not redraw or recompute anything. */
const lastLists = new Map<string, unknown[]>();
const steadyDataOf = weakMapMemoize(
  (table: Table, type: RecordType, deleted: boolean): unknown[] => {
    const list = dataOf(table, deleted);
    const last = lastLists.get(`${type}/${deleted}`);
    const steady =
      last?.length === list.length && last.every((data, index) => data === list[index])
        ? last
        : list;
    lastLists.set(`${type}/${deleted}`, steady);
    return steady;
  },
);

/** The oldest first, without deleted ones. It is the same array until a record of that type changes. */
export function selectRecords<T extends RecordType>(
  state: AppState,
  type: T,
): readonly RecordOf<T>[] {
  return steadyDataOf(state.records.tables[type] ?? EMPTY, type, false) as RecordOf<T>[];
}

export function selectDeleted<T extends RecordType>(
  state: AppState,
  type: T,
): readonly RecordOf<T>[] {
  return steadyDataOf(state.records.tables[type] ?? EMPTY, type, true) as RecordOf<T>[];
}

function storedOf(state: AppState, type: RecordType, id: string | undefined): Stored | undefined {
  return id === undefined ? undefined : state.records.tables[type]?.get(id);
}

export function selectRecord<T extends RecordType>(
  state: AppState,
  type: T,
  id: string | undefined,
): RecordOf<T> | undefined {
  const stored = storedOf(state, type, id);
  return stored?.deleted || stored?.unreadable
    ? undefined
    : (stored?.data as RecordOf<T> | undefined);
}

export function useRecords<T extends RecordType>(type: T): readonly RecordOf<T>[] {
  return useAppSelector(state => selectRecords(state, type));
}

export function useRecord<T extends RecordType>(
  type: T,
  id: string | undefined,
): RecordOf<T> | undefined {
  return useAppSelector(state => selectRecord(state, type, id));
}

export function useRefusal(type: RecordType, id: string | undefined): string | undefined {
  return useAppSelector(state => storedOf(state, type, id)?.refusal);
}
