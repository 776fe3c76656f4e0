import { strToU8 } from 'fflate';
import * as z from 'zod';
import type { Append } from '../../../types/file';
import { RECORDS, type RecordChange } from '../../../types/records';
import type { TreePhoto } from '../../../types/records/tree';
import { fromBase64 } from '../../base/base64';
import { compareDays, groupBy } from '../../base/lists';
import { APP, MANIFEST, VERSION, type Progress } from './format';
import { photosIn } from './records';
import { writeZip } from './zip';

const PAGE_RECORDS = 500;
/** react-native-fs reads no further than 2³¹ bytes into a file. This leaves room for the headers. */
export const MAX_BACKUP_GB = 2;

interface Contents {
  createdAt: string;
  records: readonly RecordChange[];
  /** A JPEG in base64, or null if this device doesn't have it. */
  readPhoto(path: string): Promise<string | null>;
}

export interface LeftOut {
  /** This device has no readable copy of these. */
  missing: TreePhoto[];
  /** The oldest, once the file is as large as one can be. */
  overLimit: TreePhoto[];
}

/** Nothing in the file names its owner or carries their purchase. */
function portable({ type, data }: RecordChange): object {
  return type === 'profile' ? { ...data, id: undefined, proUntil: undefined } : data;
}

/** Holds one page of records, or one photo, at a time. Resolves to the photos that it left out. */
export async function writeBackup(
  { createdAt, records, readPhoto }: Contents,
  append: Append,
  progress: Progress,
  maxBytes = MAX_BACKUP_GB * 1e9,
): Promise<LeftOut> {
  const zip = writeZip(append);
  const checksums: Record<string, number> = {};
  let room = maxBytes;
  const add = async (name: string, bytes: Uint8Array): Promise<void> => {
    checksums[name] = await zip.add(name, bytes);
    room -= bytes.length;
  };

  const backedUp = records.filter(({ type }) => RECORDS[type].sinceBackup !== null);
  for (const [type, list] of groupBy(backedUp, record => record.type)) {
    for (let page = 0; page * PAGE_RECORDS < list.length; page += 1) {
      const onPage = list.slice(page * PAGE_RECORDS, (page + 1) * PAGE_RECORDS).map(portable);
      await add(`records/${type}/${page + 1}.json`, strToU8(JSON.stringify(onPage)));
    }
  }

  const leftOut: LeftOut = { missing: [], overLimit: [] };
  const photos = photosIn(records).sort((a, b) => compareDays(b.takenOn, a.takenOn));
  for (const [index, photo] of photos.entries()) {
    progress(index + 1, photos.length);
    const jpeg = z.base64().safeParse(await readPhoto(photo.storagePath)).data;
    const bytes = jpeg && fromBase64(jpeg);
    if (!bytes) {
      leftOut.missing.push(photo);
    } else if (bytes.length > room) {
      leftOut.overLimit.push(photo);
    } else {
      await add(photo.storagePath, bytes);
    }
  }

  const manifest = { app: APP, version: VERSION, createdAt, checksums };
  await zip.add(MANIFEST, strToU8(JSON.stringify(manifest)));
  await zip.end();
  return leftOut;
}
