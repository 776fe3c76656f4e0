import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { RECORD_TYPES, type Change, type RecordOf, type RecordType } from '../../types/records';

export interface Stored<T extends RecordType> {
  data: RecordOf<T>;
  deleted: boolean;
  /** Why the server refused the last write of this record. */
  refusal?: string;
}

export type Table<T extends RecordType> = Record<string, Stored<T>>;
type Tables = { [T in RecordType]: Table<T> };

export const recordsSlice = createSlice({
  name: 'records',
  initialState: Object.fromEntries(RECORD_TYPES.map(type => [type, {}])) as Tables,
  reducers: {
    written(tables, { payload }: PayloadAction<readonly Change[]>) {
      for (const { type, data, deleted = false } of payload) {
        (tables[type] as Record<string, unknown>)[data.id] = { data, deleted };
      }
    },
  },
});
