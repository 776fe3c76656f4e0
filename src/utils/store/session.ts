import { weakMapMemoize } from '@reduxjs/toolkit';
import type { Table } from '../services/ledger/entries';
import { everyRecord } from '../services/sync/syncOnce';
import type { Session } from './sessionSlice';
import { useAppSelector, type AppState, type AppThunk } from './store';
import { accountOf } from './write';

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

export function selectUnsentCount({ ledger }: AppState): number {
  return Object.values(ledger.tables).reduce((count, table) => count + unsentIn(table!).length, 0);
}

/** The first refusal that still stands, if any. */
export function selectRefusal({ ledger }: AppState): string | undefined {
  return Object.values(ledger.tables)
    .flatMap(table => unsentIn(table!))
    .find(stored => stored.refusal)?.refusal;
}

/** Refused writes are tried again too, in case the server has been updated. */
export function syncNow(): AppThunk<Promise<void>> {
  return async (_, __, running) => {
    const { ledger, syncer } = accountOf(running);
    await ledger.update(tables =>
      everyRecord(tables, old => (old.refusal ? { ...old, refusal: undefined } : old)),
    );
    await syncer.run();
  };
}
