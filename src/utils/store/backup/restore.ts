import type { RecordChange } from '../../../types/records';
import { listPhotos, savePhoto } from '../../device/files';
import type { Backup, Progress } from '../../storage/backup/format';
import { photoPathsIn } from '../../storage/backup/records';
import { changesIn, restoreUpdates } from '../../storage/updates';
import { assertPro } from '../records/assertWritable';
import { sync } from '../records/sync';
import { accountOf } from '../records/write';
import type { AppThunk } from '../store';
import { discardPhotos } from './photos';
import { selectEveryRecord } from './selectors';

type Thunk = AppThunk<Promise<void>>;

/** Makes the account hold these records. It reaches the server as ordinary writes and deletions. */
export function replaceRecords(records: readonly RecordChange[], { undoable = true } = {}): Thunk {
  return async (dispatch, getState, running) => {
    const { deviceRecords } = accountOf(running);
    assertPro(getState(), Date.now());
    // Pulled first, where that is possible, so that other devices' records are replaced too.
    await dispatch(sync());
    await deviceRecords.replace(tables => restoreUpdates(tables, records), undoable);
    void dispatch(sync());
  };
}

/** Copies these pictures from the backup. One that the device already has is never overwritten. */
export function addPhotos(photos: Backup['photos'], progress: Progress): Thunk {
  return async (_, getState, running) => {
    const { accountId } = accountOf(running).deviceRecords;
    assertPro(getState(), Date.now());
    const held = await listPhotos(accountId);
    const wanted = [...photos].filter(([path]) => !held.has(path));
    for (const [index, [path, read]] of wanted.entries()) {
      progress(index + 1, wanted.length);
      await savePhoto(accountId, path, await read());
      // This can take minutes, and what follows must not land in another account.
      if (running.account?.deviceRecords.accountId !== accountId) {
        throw new Error('You were signed out.');
      }
    }
  };
}

/** Photos go first and are only ever added, so an interruption leaves the old records whole. */
export function restoreBackup({ records, photos }: Backup, progress: Progress): Thunk {
  return async (dispatch, _, running) => {
    const account = accountOf(running);
    const held = await listPhotos(account.deviceRecords.accountId);
    try {
      await dispatch(addPhotos(photos, progress));
      await dispatch(replaceRecords(records));
    } catch (error) {
      // The usual cause is a full disk, which should not be left full.
      if (running.account === account) {
        await dispatch(discardPhotos([...photos.keys()].filter(path => !held.has(path))));
      }
      throw error;
    }
  };
}

/** The records as this device had them before its last restore. */
export function readBeforeRestore(): AppThunk<Promise<RecordChange[]>> {
  return async (_dispatch, _getState, running) => {
    const tables = await accountOf(running).deviceRecords.readUndo();
    if (!tables) {
      throw new Error('There is no restore to undo.');
    }
    return changesIn(tables);
  };
}

export function undoRestore(): Thunk {
  return async (dispatch, getState) => {
    const shown = photoPathsIn(selectEveryRecord(getState()));
    await dispatch(replaceRecords(await dispatch(readBeforeRestore()), { undoable: false }));
    await dispatch(discardPhotos(shown));
  };
}
