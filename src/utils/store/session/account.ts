import type { Credentials, Session, SignedIn } from '../../../types/auth';
import { deleteOnServer } from '../../api/auth';
import { actAs } from '../../api/client';
import { claimWindow } from '../../device/onlyWindow';
import { createAppAsyncThunk } from '../hooks';
import { cancelNotifications } from '../notifications/schedule';
import { closeAccount, openAccount, openGuest } from '../records/open';
import type { AppDispatch } from '../store';
import { addSignedOut, readCredentials, saveCredentials } from './credentials';
import { selectAccountId } from './selectors';
import { removeFromDevice } from './signedOut';

// The ways into and out of an account. Each resolves to the session that follows it.

interface SignOut {
  removeRecords?: boolean;
  /** Why, where the user didn't ask for it. */
  notice?: string;
}

const EXPIRED: SignOut = { notice: 'Sign in again. Your records are safe on this device.' };
const DELETED: SignOut = {
  removeRecords: true,
  notice: 'The account and everything in it has been deleted.',
};

async function close(dispatch: AppDispatch): Promise<void> {
  actAs(null);
  await dispatch(closeAccount());
}

async function open(
  dispatch: AppDispatch,
  { token, userId, email }: Credentials,
  profile?: SignedIn['profile'],
): Promise<Session> {
  actAs({ token, onEnded: status => void dispatch(signOut(status === 410 ? DELETED : EXPIRED)) });
  try {
    await dispatch(openAccount({ userId, token, profile })).unwrap();
    return { status: 'signedIn', userId, email };
  } catch (error) {
    await close(dispatch);
    return { status: 'unreadable', reason: (error as Error).message };
  }
}

export const yieldToOtherTab = createAppAsyncThunk(
  'session/yieldToOtherTab',
  async (_, { dispatch }): Promise<Session> => {
    await close(dispatch);
    return { status: 'elsewhere' };
  },
);

/** Opens the saved sign-in, with no network. */
export const start = createAppAsyncThunk(
  'session/start',
  async (_, { dispatch }): Promise<Session> => {
    await close(dispatch);
    claimWindow(() => void dispatch(yieldToOtherTab()));
    const credentials = await readCredentials();
    return credentials ? open(dispatch, credentials) : { status: 'signedOut' };
  },
);

/** Puts the saved token on the list to be revoked. One that can't be read is left to expire. */
async function retireCredentials(): Promise<void> {
  const credentials = await readCredentials().catch(() => null);
  if (credentials) {
    await addSignedOut(credentials);
  }
}

export const enter = createAppAsyncThunk(
  'session/enter',
  async ({ profile, ...credentials }: SignedIn, { dispatch }): Promise<Session> => {
    await retireCredentials();
    await saveCredentials(credentials);
    await close(dispatch);
    return open(dispatch, credentials, profile);
  },
);

export const enterAsGuest = createAppAsyncThunk(
  'session/enterAsGuest',
  async (_, { dispatch }): Promise<Session> => {
    await dispatch(openGuest()).unwrap();
    return { status: 'guest' };
  },
);

/** The token goes after the records, so that the server's 410 can finish an interrupted deletion. */
export const signOut = createAppAsyncThunk(
  'session/signOut',
  async (how: SignOut | undefined, { dispatch, getState }): Promise<Session> => {
    const userId = selectAccountId(getState());
    await close(dispatch);
    if (userId && how?.removeRecords) {
      // If this fails, Sign in lists the records and offers it again.
      await dispatch(removeFromDevice(userId));
    }
    await retireCredentials().finally(() => saveCredentials(null));
    await cancelNotifications();
    return { status: 'signedOut', notice: how?.notice };
  },
);

export const deleteAccount = createAppAsyncThunk(
  'session/deleteAccount',
  async (_, { dispatch }): Promise<Session> => {
    await deleteOnServer();
    return dispatch(signOut(DELETED)).unwrap();
  },
);
