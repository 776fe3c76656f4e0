import { createAction, createReducer, weakMapMemoize } from '@reduxjs/toolkit';
import { AppState as Foreground } from 'react-native';
import { everyRecord } from '../../api/sync/syncOnce';
import { sum } from '../../base/numbers';
import { onReconnect } from '../../device/network';
import type { Stored, Table } from '../../storage/storedRecord';
import { createAppAsyncThunk } from '../hooks';
import type { AppStartListening, AppState, AppThunk } from '../store';
import { accountClosed } from './reducer';

const SYNC_EVERY_MS = 15_000;
const FIRST_RETRY_MS = 2000;
const LONGEST_RETRY_MS = 5 * 60_000;

/** Dispatching it resolves, and never rejects, once a sync that began after the call is over. */
export const sync = createAppAsyncThunk('sync/run', (_, { extra }) => extra.account!.sync(), {
  condition: (_, { extra }) => extra.account !== null,
});

/** From this until the account closes, sync runs by itself. */
export const syncStarted = createAction('sync/started');

/** "Sync now". Refused writes are tried again too, in case the server has been updated. */
export function syncNow(): AppThunk<Promise<void>> {
  return async (dispatch, _, { account }) => {
    await account?.deviceRecords.update(tables =>
      everyRecord(tables, old => (old.refusal ? { ...old, refusal: undefined } : old)),
    );
    await dispatch(sync());
  };
}

interface SyncState {
  status: 'syncing' | 'synced' | 'failed';
  /** The latest sync asked for. How an earlier one ended no longer matters. */
  requestId?: string;
  failure?: string;
  failuresInARow: number;
}

const NOT_SYNCED: SyncState = { status: 'syncing', failuresInARow: 0 };

export const syncReducer = createReducer(NOT_SYNCED, builder => {
  builder
    .addCase(sync.pending, (state, { meta }) => {
      state.status = 'syncing';
      state.requestId = meta.requestId;
    })
    .addCase(sync.fulfilled, (state, { meta }) =>
      meta.requestId === state.requestId ? { status: 'synced', failuresInARow: 0 } : state,
    )
    .addCase(sync.rejected, (state, { meta, error }) =>
      meta.requestId === state.requestId
        ? { status: 'failed', failure: error.message, failuresInARow: state.failuresInARow + 1 }
        : state,
    )
    .addCase(accountClosed, () => NOT_SYNCED);
});

/** The jitter keeps devices from returning all at once after an outage. */
function retryMs(failuresInARow: number): number {
  const longest = Math.min(FIRST_RETRY_MS * 2 ** (failuresInARow - 1), LONGEST_RETRY_MS);
  return longest * (0.5 + Math.random() / 2);
}

export function addSyncListeners(startListening: AppStartListening): void {
  startListening({
    actionCreator: syncStarted,
    async effect(_, { dispatch, condition }) {
      const run = (): void => void dispatch(sync());
      const foreground = Foreground.addEventListener('change', now => now === 'active' && run());
      const stopOnReconnect = onReconnect(run);
      run();
      await condition(accountClosed.match);
      foreground.remove();
      stopOnReconnect();
    },
  });

  // The end of each sync sets the time of the next.
  startListening({
    predicate: (_, now, before) => now.sync !== before.sync,
    async effect(_, { dispatch, getState, delay, cancelActiveListeners }) {
      cancelActiveListeners();
      const { status, failuresInARow } = getState().sync;
      if (status !== 'syncing') {
        await delay(status === 'failed' ? retryMs(failuresInARow) : SYNC_EVERY_MS);
        if (status === 'failed' || Foreground.currentState !== 'background') {
          await dispatch(sync());
        }
      }
    },
  });
}

const unsentIn = weakMapMemoize((table: Table): Stored[] =>
  [...table.values()].filter(stored => stored.unsent),
);

export function selectUnsentCount({ records }: AppState): number {
  return sum(Object.values(records.tables).map(table => unsentIn(table!).length));
}

/** The first refusal that still stands, if any. */
export function selectRefusal({ records }: AppState): string | undefined {
  return Object.values(records.tables)
    .flatMap(table => unsentIn(table!))
    .find(stored => stored.refusal)?.refusal;
}
