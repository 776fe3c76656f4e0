import { strFromU8 } from 'fflate';
import * as z from 'zod';
import type { ReadableFile } from '../../../types/file';
import { instant } from '../../../types/records/fields';
import { toBase64 } from '../../base/base64';
import {
  damaged,
  MANIFEST,
  notABackup,
  parseContents,
  parseJson,
  type Backup,
  type Progress,
} from './format';
import { readVersion1 } from './readVersion1';
import { assertNoRepeats, checkRecords, photosIn, wordsFor } from './records';
import { isZip, openZip, type ZipEntry } from './zip';

const manifestSchema = z.object({ createdAt: instant, checksums: z.record(z.string(), z.int()) });

async function bytesOf(entry: ZipEntry | undefined, what: string): Promise<Uint8Array> {
  const bytes = await entry?.read();
  if (!bytes) {
    throw damaged(`${what} is missing or was changed`);
  }
  return bytes;
}

async function jsonOf(entry: ZipEntry | undefined): Promise<unknown> {
  return parseJson(strFromU8(await bytesOf(entry, 'part of it')));
}

async function readVersion2(file: ReadableFile, progress: Progress): Promise<Backup> {
  const entries = await openZip(file);
  if (!entries) {
    throw damaged('it is cut short');
  }
  // A backup that was unpacked and zipped again has its folder's name in front of everything.
  const manifestName = [...entries.keys()].find(name => name.split('/').at(-1) === MANIFEST);
  if (!manifestName) {
    throw notABackup();
  }
  const folder = manifestName.slice(0, -MANIFEST.length);
  const { createdAt, checksums } = parseContents(
    await jsonOf(entries.get(manifestName)),
    manifestSchema,
  );
  const unchanged = (name: string): ZipEntry | undefined => {
    const entry = entries.get(folder + name);
    return entry?.crc === checksums[name] ? entry : undefined;
  };

  const records: Backup['records'] = [];
  for (const name of Object.keys(checksums)) {
    const [top, type = ''] = name.split('/');
    if (top === 'records') {
      records.push(...checkRecords(type, await jsonOf(unchanged(name))));
    }
  }
  assertNoRepeats(records);

  const photos: Backup['photos'] = new Map();
  const listed = photosIn(records).filter(({ storagePath }) => storagePath in checksums);
  for (const [index, photo] of listed.entries()) {
    progress(index + 1, listed.length);
    const read = (): Promise<Uint8Array> =>
      bytesOf(unchanged(photo.storagePath), wordsFor('treePhoto', photo));
    await read();
    photos.set(photo.storagePath, () => read().then(toBase64));
  }
  return { createdAt, records, photos, partialPhotos: 0 };
}

/** Checks the whole file, with a step of `progress` for each photo. What it throws names the cause. */
export async function readBackup(file: ReadableFile, progress: Progress): Promise<Backup> {
  return (await isZip(file)) ? readVersion2(file, progress) : readVersion1(file);
}
