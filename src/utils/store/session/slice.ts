import { createReducer, isFulfilled } from '@reduxjs/toolkit';
import type { Session } from '../../../types/auth';
import { onReconnect } from '../../device/network';
import { closeAccount } from '../records/open';
import type { AppStartListening } from '../store';
import { enter, enterAsGuest, signOut, start, yieldToOtherTab } from './account';
import {
  findStoredAccounts,
  removeFromDevice,
  revokeSignedOut,
  type StoredAccount,
} from './signedOut';

interface SessionState {
  now: Session;
  storedAccounts: StoredAccount[];
}

const STARTING: SessionState = { now: { status: 'starting' }, storedAccounts: [] };

export const sessionReducer = createReducer(STARTING, builder => {
  builder
    .addCase(closeAccount.pending, () => STARTING)
    .addCase(start.rejected, (state, { error }) => {
      state.now = { status: 'unreadable', reason: error.message ?? '' };
    })
    .addCase(signOut.rejected, (state, { error }) => {
      state.now = { status: 'signedOut', notice: error.message };
    })
    .addCase(findStoredAccounts.fulfilled, (state, { payload }) => {
      state.storedAccounts = payload;
    })
    .addCase(removeFromDevice.fulfilled, (state, { meta }) => {
      const others = state.storedAccounts.filter(({ userId }) => userId !== meta.arg);
      if (state.now.status === 'signedOut' && others.length < state.storedAccounts.length) {
        state.now.notice = 'The account’s records have been removed from this device.';
      }
      state.storedAccounts = others;
    })
    .addMatcher(
      isFulfilled(start, enter, enterAsGuest, signOut, yieldToOtherTab),
      (state, { payload }) => {
        state.now = payload;
      },
    );
});

export function addSessionListeners(startListening: AppStartListening): void {
  startListening({
    matcher: isFulfilled(start, enter, signOut),
    effect: (_, { dispatch }) => void dispatch(revokeSignedOut()),
  });

  startListening({
    actionCreator: revokeSignedOut.rejected,
    async effect(_, { dispatch, condition }) {
      const stop = onReconnect(() => void dispatch(revokeSignedOut()));
      await condition(revokeSignedOut.pending.match);
      stop();
    },
  });
}
