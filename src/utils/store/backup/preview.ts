import { RECORD_TYPES, RECORDS, type RecordChange, type RecordType } from '../../../types/records';
import { listPhotos } from '../../device/files';
import type { Backup } from '../../storage/backup/format';
import { orphansIn, photoPathsIn, type Orphans } from '../../storage/backup/records';
import { sync } from '../records/sync';
import { accountOf } from '../records/write';
import type { AppThunk } from '../store';
import { readBeforeRestore } from './restore';
import { selectEveryRecord } from './selectors';

/** What a restore or an undo would do to the account. */
export interface Preview {
  /** Tree photos count only where their picture is. */
  counts: { type: RecordType; incoming: number; now: number }[];
  /** False if other devices' changes could not be fetched first. */
  synced: boolean;
}

export interface RestorePreview extends Preview {
  createdAt: string;
  /** The file's pictures that the account's records show and this device lacks. */
  missingPhotos: Backup['photos'];
  /** Tree photos that the file lists with no picture, and with only part of one. */
  withoutPicture: number;
  partialPhotos: number;
  orphans: Orphans[];
}

interface Holdings {
  records: readonly RecordChange[];
  photos: { has(path: string): boolean };
}

function countOf(type: RecordType, { records, photos }: Holdings): number {
  return type === 'treePhoto'
    ? photoPathsIn(records).filter(path => photos.has(path)).length
    : records.filter(record => record.type === type && !record.deleted).length;
}

function compare(incoming: Holdings, now: Holdings): Preview['counts'] {
  return RECORD_TYPES.filter(type => !RECORDS[type].onlyId)
    .map(type => ({ type, incoming: countOf(type, incoming), now: countOf(type, now) }))
    .filter(count => count.incoming + count.now > 0);
}

function pullAccount(): AppThunk<Promise<Holdings & { synced: boolean }>> {
  return async (dispatch, getState, running) => ({
    synced: sync.fulfilled.match(await dispatch(sync())),
    records: selectEveryRecord(getState()),
    photos: await listPhotos(accountOf(running).deviceRecords.accountId),
  });
}

export function previewRestore(backup: Backup): AppThunk<Promise<RestorePreview>> {
  return async dispatch => {
    const { createdAt, records, photos, partialPhotos } = backup;
    const now = await dispatch(pullAccount());
    const missing = new Set(photoPathsIn(now.records).filter(path => !now.photos.has(path)));
    return {
      counts: compare(backup, now),
      synced: now.synced,
      createdAt,
      missingPhotos: new Map([...photos].filter(([path]) => missing.has(path))),
      withoutPicture:
        photoPathsIn(records).filter(path => !photos.has(path)).length - partialPhotos,
      partialPhotos,
      orphans: orphansIn(records),
    };
  };
}

export function previewUndo(): AppThunk<Promise<Preview>> {
  return async dispatch => {
    const now = await dispatch(pullAccount());
    const records = await dispatch(readBeforeRestore());
    return { counts: compare({ records, photos: now.photos }, now), synced: now.synced };
  };
}
