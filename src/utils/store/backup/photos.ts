import { removePhoto } from '../../device/files';
import { photoPathsIn } from '../../storage/backup/records';
import { changesIn } from '../../storage/updates';
import { accountOf } from '../records/write';
import type { AppThunk } from '../store';

/** Removes these pictures from the device, except any that a record shows or Undo would bring back. */
export function discardPhotos(paths: readonly string[]): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, running) => {
    const { deviceRecords } = accountOf(running);
    const beforeRestore = await deviceRecords.readUndo();
    const needed = new Set(
      [deviceRecords.tables, beforeRestore ?? {}].flatMap(tables =>
        photoPathsIn(changesIn(tables)),
      ),
    );
    for (const path of paths.filter(one => !needed.has(one))) {
      await removePhoto(deviceRecords.accountId, path);
    }
  };
}
