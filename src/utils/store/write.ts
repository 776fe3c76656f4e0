import { useCallback } from 'react';
import { recordSchemas, type Change } from '../../types/records';
import { assertWritable } from './assertWritable';
import { recordsSlice } from './recordsSlice';
import { useAppDispatch, type AppThunk } from './store';

/**
 * The one way to change records. It resolves once they are saved on the device, and rejects with
 * a message fit to show the user.
 */
export function writeRecords(changes: readonly Change[]): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    changes.forEach(({ type, data }) => recordSchemas[type].parse(data));
    assertWritable(getState(), changes, Date.now());
    dispatch(recordsSlice.actions.written(changes));
  };
}

export function useWrite(): (...changes: Change[]) => Promise<void> {
  const dispatch = useAppDispatch();
  return useCallback((...changes) => dispatch(writeRecords(changes)), [dispatch]);
}
