import { AppState as Foreground } from 'react-native';
import { credentialsSchema, type Credentials, type SignedIn } from '../../../types/auth';
import { deleteOnServer, revoke } from '../../api/auth';
import { actAs } from '../../api/client';
import { Syncer } from '../../api/sync/Syncer';
import { removeFilesOf } from '../../device/files';
import { readSecret, writeSecret } from '../../device/keychain';
import { onReconnect } from '../../device/network';
import { claimWindow } from '../../device/onlyWindow';
import { storage } from '../../device/storage';
import { DeviceRecords } from '../../storage/DeviceRecords';
import { keysUnder } from '../../storage/Pages';
import { cancelNotifications } from '../notifications/schedule';
import { openPersisted, persistedLoaded } from '../persisted';
import { NO_RECORDS, recordsChanged } from '../records/reducer';
import { accountOf } from '../records/write';
import type { AppThunk } from '../store';
import { sessionSlice, type Session } from './slice';

// Opening and closing accounts. Closing never removes records; only deletion does.

const { changed, synced } = sessionSlice.actions;

function close(next: Session): AppThunk<Promise<void>> {
  return async (dispatch, _, running) => {
    actAs(null);
    running.account = null;
    dispatch(changed({ status: 'starting' }));
    await Promise.all(running.stops.splice(0).map(stop => stop()));
    dispatch(recordsChanged(NO_RECORDS));
    dispatch(persistedLoaded({}));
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
  prepare?: (deviceRecords: DeviceRecords) => Promise<void>,
): AppThunk<Promise<void>> {
  return async (dispatch, _, running) => {
    try {
      const [deviceRecords] = await Promise.all([
        DeviceRecords.open(storage, userId),
        dispatch(openPersisted(userId)),
      ]);
      await prepare?.(deviceRecords);
      const syncer = new Syncer(deviceRecords, token, status => dispatch(synced(status)));
      const sync = (): void => void syncer.run();
      const foreground = Foreground.addEventListener(
        'change',
        state => state === 'active' && sync(),
      );
      deviceRecords.onChange = () =>
        dispatch(
          recordsChanged({
            tables: deviceRecords.tables,
            canUndoRestore: deviceRecords.meta.undo !== null,
            isNew: deviceRecords.meta.isNew,
          }),
        );
      running.account = { deviceRecords, syncer, token };
      running.stops.push(
        () => syncer.stop(),
        () => deviceRecords.close(),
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
      deviceRecords.onChange();
      dispatch(changed({ status: 'signedIn', userId, email }));
      sync();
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
    await dispatch(
      open(credentials, async deviceRecords => {
        await deviceRecords.setMeta({ isNew: profile === null });
        if (profile) {
          // It stands in until the first pull, and is never sent back.
          await deviceRecords.update(() => [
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
    await dispatch(openPersisted('guest'));
    dispatch(changed({ status: 'guest' }));
  };
}
