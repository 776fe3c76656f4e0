import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import type { Tables } from '../../storage/storedRecord';

/** What the open account's DeviceRecords has saved. */
export interface RecordsState {
  tables: Tables;
  canUndoRestore: boolean;
  isNew: boolean;
}

export const NO_RECORDS: RecordsState = { tables: {}, canUndoRestore: false, isNew: false };

export const recordsChanged = createAction<RecordsState>('deviceRecords/changed');

// Not a slice: Immer would walk and freeze every record on each change.
export function recordsReducer(state = NO_RECORDS, action: UnknownAction): RecordsState {
  return recordsChanged.match(action) ? action.payload : state;
}
