import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import type { Tables } from '../services/ledger/entries';

/** What the open account's Ledger has saved. */
export interface LedgerState {
  tables: Tables;
  canUndoRestore: boolean;
  isNew: boolean;
}

export const NO_LEDGER: LedgerState = { tables: {}, canUndoRestore: false, isNew: false };

export const ledgerChanged = createAction<LedgerState>('ledger/changed');

// Not a slice: Immer would walk and freeze every record on each change.
export function ledgerReducer(state = NO_LEDGER, action: UnknownAction): LedgerState {
  return ledgerChanged.match(action) ? action.payload : state;
}
