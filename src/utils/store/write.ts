import { useCallback } from 'react';
import type { Change } from '../../types/records';
import { editUpdates } from '../services/ledger/updates';
import { assertWritable } from './assertWritable';
import { useAppDispatch, type AppThunk, type Running } from './store';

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
export function writeRecords(changes: readonly Change[]): AppThunk<Promise<void>> {
  return async (_, getState, running) => {
    const { ledger, syncer } = accountOf(running);
    assertWritable(getState(), changes, Date.now());
    await ledger
      .update(() => editUpdates(changes))
      .catch((error: Error) => {
        throw new Error(`Not saved. ${error.message}`);
      });
    void syncer.run();
  };
}

export function useWrite(): (...changes: Change[]) => Promise<void> {
  const dispatch = useAppDispatch();
  return useCallback((...changes) => dispatch(writeRecords(changes)), [dispatch]);
}
