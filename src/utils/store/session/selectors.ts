import { weakMapMemoize } from '@reduxjs/toolkit';
import { everyRecord } from '../../api/sync/syncOnce';
import type { Table } from '../../storage/storedRecord';
import { useAppSelector } from '../hooks';
import { accountOf } from '../records/write';
import type { AppState, AppThunk } from '../store';
import type { Session } from './slice';

export function useSession(): Session {
  return useAppSelector(state => state.session.now);
}

export function selectAccountId({ session: { now } }: AppState): string | null {
  return now.status === 'signedIn' ? now.userId : null;
}

export function useAccountId(): string | null {
  return useAppSelector(selectAccountId);
}

const unsentIn = weakMapMemoize((table: Table) =>
  [...table.values()].filter(stored => stored.unsent),
);

export function selectUnsentCount({ records }: AppState): number {
  return Object.values(records.tables).reduce((count, table) => count + unsentIn(table!).length, 0);
}

/** The first refusal that still stands, if any. */
export function selectRefusal({ records }: AppState): string | undefined {
  return Object.values(records.tables)
    .flatMap(table => unsentIn(table!))
    .find(stored => stored.refusal)?.refusal;
}

/** Refused writes are tried again too, in case the server has been updated. */
export function syncNow(): AppThunk<Promise<void>> {
  return async (_, __, running) => {
    const { deviceRecords, syncer } = accountOf(running);
    await deviceRecords.update(tables =>
      everyRecord(tables, old => (old.refusal ? { ...old, refusal: undefined } : old)),
    );
    await syncer.run();
  };
}
