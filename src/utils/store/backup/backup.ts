import { RECORD_TYPES, type RecordChange } from '../../../types/records';
import { readPhoto, savePhoto } from '../../device/files';
import { MAX_BACKUP_BYTES, type Backup } from '../../storage/backup/backupFile';
import { assertPro } from '../records/assertWritable';
import { selectProducts, selectZones } from '../records/productsAndZones';
import { selectRecords } from '../records/selectors';
import { replaceRecords } from './restore';
import type { AppState, AppThunk } from '../store';
import { accountOf } from '../records/write';

export type Progress = (words: string) => void;

/** A deleted product or zone that a log still uses goes in as archived, as the screens show it. */
export function selectEveryRecord(state: AppState): RecordChange[] {
  return RECORD_TYPES.flatMap(type => {
    const records =
      type === 'product'
        ? selectProducts(state)
        : type === 'zone'
          ? selectZones(state)
          : selectRecords(state, type);
    return records.map(data => ({ type, data }) as RecordChange);
  });
}

/** Stops reading photos once they alone are too large for a file. */
export function gatherBackup(progress: Progress): AppThunk<Promise<Backup>> {
  return async (_, getState, running) => {
    const { accountId } = accountOf(running).deviceRecords;
    const state = getState();
    const journal = selectRecords(state, 'treePhoto');
    const photos: Backup['photos'] = {};
    let bytes = 0;
    for (const [index, { storagePath }] of journal.entries()) {
      progress(`Reading photo ${index + 1} of ${journal.length}…`);
      const jpeg = bytes > MAX_BACKUP_BYTES ? null : await readPhoto(accountId, storagePath);
      if (jpeg !== null) {
        photos[storagePath] = jpeg;
        bytes += jpeg.length;
      }
    }
    return { createdAt: new Date().toISOString(), records: selectEveryRecord(state), photos };
  };
}

/** Photos go first and are only ever added, so an interruption leaves the old records whole. */
export function restoreBackup(
  { records, photos }: Backup,
  progress: Progress,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, running) => {
    const { accountId } = accountOf(running).deviceRecords;
    assertPro(getState(), Date.now());
    const files = Object.entries(photos);
    for (const [index, [path, jpeg]] of files.entries()) {
      progress(`Saving photo ${index + 1} of ${files.length}…`);
      await savePhoto(accountId, path, jpeg);
    }
    progress('Replacing the records…');
    await dispatch(replaceRecords(records));
  };
}
