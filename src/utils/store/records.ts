import { weakMapMemoize } from '@reduxjs/toolkit';
import type { RecordOf, RecordType } from '../../types/records';
import type { Table } from './recordsSlice';
import { useAppSelector, type AppState } from './store';

const dataOf = weakMapMemoize((table: Table<RecordType>, deleted: boolean) =>
  Object.values(table)
    .filter(stored => stored.deleted === deleted)
    .map(stored => stored.data),
);

/** The same array until a record of that type changes. Deleted records are left out. */
export function selectRecords<T extends RecordType>(
  state: AppState,
  type: T,
): readonly RecordOf<T>[] {
  return dataOf(state.records[type], false) as RecordOf<T>[];
}

export function selectDeleted<T extends RecordType>(
  state: AppState,
  type: T,
): readonly RecordOf<T>[] {
  return dataOf(state.records[type], true) as RecordOf<T>[];
}

export function useRecords<T extends RecordType>(type: T): readonly RecordOf<T>[] {
  return useAppSelector(state => selectRecords(state, type));
}

export function useDeleted<T extends RecordType>(type: T): readonly RecordOf<T>[] {
  return useAppSelector(state => selectDeleted(state, type));
}

export function useRecord<T extends RecordType>(
  type: T,
  id: string | undefined,
): RecordOf<T> | undefined {
  return useAppSelector(state => {
    const stored = id === undefined ? undefined : state.records[type][id];
    return stored?.deleted ? undefined : stored?.data;
  });
}

export function useRefusal(type: RecordType, id: string | undefined): string | undefined {
  return useAppSelector(state => (id === undefined ? undefined : state.records[type][id]?.refusal));
}
