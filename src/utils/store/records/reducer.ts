import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import type { Tables } from '../../storage/storedRecord';

/** What the open account's DeviceRecords has saved. */
interface RecordsState {
  tables: Tables;
  canUndoRestore: boolean;
  isNew: boolean;
  syncedAt: number | null;
}

const NO_RECORDS: RecordsState = {
  tables: {},
  canUndoRestore: false,
  isNew: false,
  syncedAt: null,
};

export const recordsChanged = createAction<RecordsState>('records/changed');

/** Every slice that holds something of the account's forgets it on this. */
export const accountClosed = createAction('account/closed');

// Not a slice: Immer would walk and freeze every record on each change.
export function recordsReducer(state = NO_RECORDS, action: UnknownAction): RecordsState {
  if (recordsChanged.match(action)) {
    return action.payload;
  }
  return accountClosed.match(action) ? NO_RECORDS : state;
}
