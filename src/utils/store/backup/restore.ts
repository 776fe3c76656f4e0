import type { RecordChange } from '../../../types/records';
import { changesIn, restoreUpdates } from '../../storage/updates';
import { useAppSelector } from '../hooks';
import { assertPro } from '../records/assertWritable';
import { sync } from '../records/sync';
import { accountOf } from '../records/write';
import type { AppThunk } from '../store';

function replace(records: readonly RecordChange[], undoable: boolean): AppThunk<Promise<void>> {
  return async (dispatch, getState, running) => {
    const { deviceRecords } = accountOf(running);
    assertPro(getState(), Date.now());
    // Pulled first, where that is possible, so that other devices' records are replaced too.
    await dispatch(sync());
    await deviceRecords.replace(tables => restoreUpdates(tables, records), undoable);
    void dispatch(sync());
  };
}

/** Makes the account hold these records. It reaches the server as ordinary writes and deletions. */
export function replaceRecords(records: readonly RecordChange[]): AppThunk<Promise<void>> {
  return replace(records, true);
}

export function undoRestore(): AppThunk<Promise<void>> {
  return async (dispatch, _, running) => {
    const before = await accountOf(running).deviceRecords.readUndo();
    if (before) {
      await dispatch(replace(changesIn(before), false));
    }
  };
}

export function useCanUndoRestore(): boolean {
  return useAppSelector(state => state.records.canUndoRestore);
}
