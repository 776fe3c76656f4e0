import { deviceDay } from '../../base/dates';
import { readPhoto } from '../../device/files';
import { shareLargeFile } from '../../device/shareFile';
import type { Progress } from '../../storage/backup/format';
import { writeBackup, type LeftOut } from '../../storage/backup/writeBackup';
import { accountOf } from '../records/write';
import type { AppThunk } from '../store';
import { selectEveryRecord } from './selectors';

interface SharedBackup {
  name: string;
  leftOut: LeftOut;
}

/** Writes the file and offers it to the user. Null if they cancel, since no copy is then left. */
export function createBackup(progress: Progress): AppThunk<Promise<SharedBackup | null>> {
  return async (_, getState, running) => {
    const { accountId } = accountOf(running).deviceRecords;
    const name = `lawn-backup-${deviceDay(Date.now())}.zip`;
    const contents = {
      createdAt: new Date().toISOString(),
      records: selectEveryRecord(getState()),
      readPhoto: (path: string) => readPhoto(accountId, path),
    };
    let leftOut!: LeftOut;
    const shared = await shareLargeFile(name, 'application/zip', async append => {
      leftOut = await writeBackup(contents, append, progress);
    });
    return shared ? { name, leftOut } : null;
  };
}
