import { sync } from './sync';
import type { RecordChange } from '../../../types/records';
import { editUpdates } from '../../storage/updates';
import { useAppDispatch } from '../hooks';
import type { AppThunk, Running } from '../store';
import { assertWritable } from './assertWritable';

export function accountOf({ account }: Running): NonNullable<Running['account']> {
  if (!account) {
    throw new Error('Sign in to save records.');
  }
  return account;
}

/**
 * The one way to change records: all of them are saved, or none. It resolves once they are on the
 * device, and rejects with a message fit to show the user.
 */
export function writeRecords(changes: readonly RecordChange[]): AppThunk<Promise<void>> {
  return async (dispatch, getState, running) => {
    const { deviceRecords } = accountOf(running);
    assertWritable(getState(), changes, Date.now());
    await deviceRecords
      .update(() => editUpdates(changes))
      .catch((error: Error) => {
        throw new Error(`Not saved. ${error.message}`);
      });
    void dispatch(sync());
  };
}

export function useWrite(): (...changes: RecordChange[]) => Promise<void> {
  const dispatch = useAppDispatch();
  return (...changes) => dispatch(writeRecords(changes));
}
