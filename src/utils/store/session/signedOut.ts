import { revoke } from '../../api/auth';
import { removeFilesOf } from '../../device/files';
import { storage } from '../../device/storage';
import { keysUnder } from '../../storage/Pages';
import { createAppAsyncThunk } from '../hooks';
import { forgetSignedOut, readSignedOut } from './credentials';
import { selectAccountId } from './selectors';

// What a sign-out leaves on the device: the account's records, and its token.

export interface StoredAccount {
  userId: string;
  /** Version 1.0 kept no address after a sign-out. */
  email?: string;
}

async function storedAccountIds(): Promise<string[]> {
  return (await storage.getAllKeys()).flatMap(key => /^([^/]+)\/meta$/.exec(key)?.[1] ?? []);
}

export const findStoredAccounts = createAppAsyncThunk(
  'session/findStoredAccounts',
  async (): Promise<StoredAccount[]> => {
    const signedOut = await readSignedOut().catch(() => []);
    const emails = new Map(signedOut.map(({ userId, email }) => [userId, email]));
    return (await storedAccountIds()).map(userId => ({ userId, email: emails.get(userId) }));
  },
);

/** The account must not be open. */
export const removeFromDevice = createAppAsyncThunk(
  'session/removeFromDevice',
  async (userId: string) => {
    await removeFilesOf(userId);
    await storage.removeMany(await keysUnder(storage, `${userId}/`));
  },
);

/**
 * Rejects if the server can't be told yet. A revoked token is kept for as long as its records are,
 * because the server's answer to it says when the account has been deleted.
 */
export const revokeSignedOut = createAppAsyncThunk(
  'session/revokeSignedOut',
  async (_, { dispatch, getState }) => {
    for (const credentials of await readSignedOut()) {
      const { token, userId } = credentials;
      const { accountDeleted } = await revoke(token);
      const signedInAgain = selectAccountId(getState()) === userId;
      if (accountDeleted && !signedInAgain) {
        await dispatch(removeFromDevice(userId)).unwrap();
      }
      if (signedInAgain || !(await storedAccountIds()).includes(userId)) {
        await forgetSignedOut(credentials);
      }
    }
  },
);
