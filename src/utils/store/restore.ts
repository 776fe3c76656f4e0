import type { Change } from '../../types/records';
import { changesIn, restoreUpdates } from '../services/ledger/updates';
import { assertPro } from './assertWritable';
import { useAppSelector, type AppThunk } from './store';
import { accountOf } from './write';

function replace(records: readonly Change[], undoable: boolean): AppThunk<Promise<void>> {
  return async (_, getState, running) => {
    const { ledger, syncer } = accountOf(running);
    assertPro(getState(), Date.now());
    // Pulled first, where that is possible, so that other devices' records are replaced too.
    await syncer.run();
    await ledger.replace(tables => restoreUpdates(tables, records), undoable);
    void syncer.run();
  };
}

/** Makes the account hold these records. It reaches the server as ordinary writes and deletions. */
export function replaceRecords(records: readonly Change[]): AppThunk<Promise<void>> {
  return replace(records, true);
}

export function undoRestore(): AppThunk<Promise<void>> {
  return async (dispatch, _, running) => {
    const before = await accountOf(running).ledger.readUndo();
    if (before) {
      await dispatch(replace(changesIn(before), false));
    }
  };
}

export function useCanUndoRestore(): boolean {
  return useAppSelector(state => state.ledger.canUndoRestore);
}
