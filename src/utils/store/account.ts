import { AppState as Foreground } from 'react-native';
import { credentialsSchema, type Credentials, type SignedIn } from '../../types/auth';
import { readSecret, writeSecret } from '../device/keychain';
import { onReconnect } from '../device/network';
import { claimWindow } from '../device/onlyWindow';
import { removeFilesOf } from '../device/files';
import { storage } from '../device/storage';
import { actAs } from '../services/api';
import { deleteOnServer, revoke } from '../services/auth';
import { Ledger } from '../services/ledger/Ledger';
import { keysUnder } from '../services/ledger/Pages';
import { cancelNotifications } from '../services/reminderNotifications';
import { Syncer } from '../services/sync/Syncer';
import { keptLoaded } from './keptReducer';
import { openKept } from './keptStorage';
import { ledgerChanged, NO_LEDGER } from './ledgerReducer';
import { sessionSlice, type Session } from './sessionSlice';
import type { AppThunk } from './store';
import { accountOf } from './write';

// Opening and closing accounts. Closing never removes records; only deletion does.

type Job = AppThunk<Promise<void>>;

const { changed, synced } = sessionSlice.actions;

function close(next: Session): Job {
  return async (dispatch, _, running) => {
    actAs(null);
    running.account = null;
    dispatch(changed({ status: 'starting' }));
    await Promise.all(running.stops.splice(0).map(stop => stop()));
    dispatch(ledgerChanged(NO_LEDGER));
    dispatch(keptLoaded({}));
    dispatch(changed(next));
  };
}

function leave(notice?: string): Job {
  return async dispatch => {
    await dispatch(close({ status: 'signedOut', notice }));
    await writeSecret(null);
    await cancelNotifications();
  };
}

/** The token goes last: if this is interrupted, the server's 410 starts it again. */
function wipe(accountId: string): Job {
  return async dispatch => {
    await dispatch(close({ status: 'starting' }));
    await removeFilesOf(accountId);
    await storage.removeMany(await keysUnder(storage, `${accountId}/`));
    await dispatch(leave('The account and everything in it has been deleted.'));
  };
}

function open(
  { token, userId, email }: Credentials,
  prepare?: (ledger: Ledger) => Promise<void>,
): Job {
  return async (dispatch, _, running) => {
    try {
      const [ledger] = await Promise.all([
        Ledger.open(storage, userId),
        dispatch(openKept(userId)),
      ]);
      await prepare?.(ledger);
      const syncer = new Syncer(ledger, token, status => dispatch(synced(status)));
      const sync = (): void => void syncer.run();
      const foreground = Foreground.addEventListener(
        'change',
        state => state === 'active' && sync(),
      );
      ledger.onChange = () =>
        dispatch(
          ledgerChanged({
            tables: ledger.tables,
            canUndoRestore: ledger.meta.undo !== null,
            isNew: ledger.meta.isNew,
          }),
        );
      running.account = { ledger, syncer, token };
      running.stops.push(
        () => syncer.stop(),
        () => ledger.close(),
        () => foreground.remove(),
        onReconnect(sync),
      );
      actAs({
        token,
        onEnded: status =>
          void dispatch(
            status === 410
              ? wipe(userId)
              : leave('Sign in again. Your records are safe on this device.'),
          ),
      });
      ledger.onChange();
      dispatch(changed({ status: 'signedIn', userId, email }));
      sync();
    } catch (error) {
      await dispatch(close({ status: 'unreadable', reason: (error as Error).message }));
    }
  };
}

/** Opens the saved sign-in, with no network. */
export function start(): Job {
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

export function enter({ profile, ...credentials }: SignedIn): Job {
  return async (dispatch, _, { account: previous }) => {
    await writeSecret(JSON.stringify(credentials));
    await dispatch(close({ status: 'starting' }));
    if (previous) {
      revoke(previous.token);
    }
    await dispatch(
      open(credentials, async ledger => {
        await ledger.setMeta({ isNew: profile === null });
        if (profile) {
          // It stands in until the first pull, and is never sent back.
          await ledger.update(() => [
            {
              type: 'profile',
              id: profile.id,
              change: old => old ?? { data: profile, deleted: false, version: 0, revision: 0 },
            },
          ]);
        }
      }),
    );
  };
}

export function signOut(): Job {
  return async (dispatch, _, { account }) => {
    await dispatch(leave());
    if (account) {
      revoke(account.token);
    }
  };
}

export function deleteAccount(): Job {
  return async (dispatch, _, running) => {
    const { accountId } = accountOf(running).ledger;
    await deleteOnServer();
    await dispatch(wipe(accountId));
  };
}

export function enterAsGuest(): Job {
  return async dispatch => {
    await dispatch(openKept('guest'));
    dispatch(changed({ status: 'guest' }));
  };
}
