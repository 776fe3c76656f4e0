import { credentialsSchema, type Credentials, type SignedIn } from '../../../types/auth';
import { deleteOnServer, revoke } from '../../api/auth';
import { actAs } from '../../api/client';
import { removeFilesOf } from '../../device/files';
import { readSecret, writeSecret } from '../../device/keychain';
import { claimWindow } from '../../device/onlyWindow';
import { storage } from '../../device/storage';
import { keysUnder } from '../../storage/Pages';
import { cancelNotifications } from '../notifications/schedule';
import { closeAccount, openAccount, openGuest } from '../records/open';
import { accountOf } from '../records/write';
import type { AppThunk } from '../store';
import { sessionSlice, type Session } from './slice';

// Opening and closing accounts. Closing never removes records; only deletion does.

const { changed } = sessionSlice.actions;

function close(next: Session): AppThunk<Promise<void>> {
  return async dispatch => {
    actAs(null);
    dispatch(changed({ status: 'starting' }));
    await dispatch(closeAccount());
    dispatch(changed(next));
  };
}

function leave(notice?: string): AppThunk<Promise<void>> {
  return async dispatch => {
    await dispatch(close({ status: 'signedOut', notice }));
    await writeSecret(null);
    await cancelNotifications();
  };
}

/** The token goes last: if this is interrupted, the server's 410 starts it again. */
function wipe(accountId: string): AppThunk<Promise<void>> {
  return async dispatch => {
    await dispatch(close({ status: 'starting' }));
    await removeFilesOf(accountId);
    await storage.removeMany(await keysUnder(storage, `${accountId}/`));
    await dispatch(leave('The account and everything in it has been deleted.'));
  };
}

function open(
  { token, userId, email }: Credentials,
  profile?: SignedIn['profile'],
): AppThunk<Promise<void>> {
  return async dispatch => {
    try {
      actAs({
        token,
        onEnded: status =>
          void dispatch(
            status === 410
              ? wipe(userId)
              : leave('Sign in again. Your records are safe on this device.'),
          ),
      });
      await dispatch(openAccount({ userId, token, profile })).unwrap();
      dispatch(changed({ status: 'signedIn', userId, email }));
    } catch (error) {
      await dispatch(close({ status: 'unreadable', reason: (error as Error).message }));
    }
  };
}

/** Opens the saved sign-in, with no network. */
export function start(): AppThunk<Promise<void>> {
  return async dispatch => {
    await dispatch(close({ status: 'starting' }));
    try {
      claimWindow(() => void dispatch(close({ status: 'elsewhere' })));
      const secret = await readSecret();
      await dispatch(
        secret === null
          ? close({ status: 'signedOut' })
          : open(credentialsSchema.parse(JSON.parse(secret))),
      );
    } catch (error) {
      dispatch(changed({ status: 'unreadable', reason: (error as Error).message }));
    }
  };
}

export function enter({ profile, ...credentials }: SignedIn): AppThunk<Promise<void>> {
  return async (dispatch, _, { account: previous }) => {
    await writeSecret(JSON.stringify(credentials));
    await dispatch(close({ status: 'starting' }));
    if (previous) {
      revoke(previous.token);
    }
    await dispatch(open(credentials, profile));
  };
}

export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch, _, { account }) => {
    await dispatch(leave());
    if (account) {
      revoke(account.token);
    }
  };
}

export function deleteAccount(): AppThunk<Promise<void>> {
  return async (dispatch, _, running) => {
    const { accountId } = accountOf(running).deviceRecords;
    await deleteOnServer();
    await dispatch(wipe(accountId));
  };
}

export function enterAsGuest(): AppThunk<Promise<void>> {
  return async dispatch => {
    await dispatch(openGuest()).unwrap();
    dispatch(changed({ status: 'guest' }));
  };
}
