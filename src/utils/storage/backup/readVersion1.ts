import { DecodeUTF8, strFromU8 } from 'fflate';
import * as z from 'zod';
import type { ReadableFile } from '../../../types/file';
import { RECORD_TYPES, RECORDS } from '../../../types/records';
import { instant } from '../../../types/records/fields';
import { fromBase64 } from '../../base/base64';
import { APP, damaged, notABackup, parseContents, parseJson, type Backup } from './format';
import { assertNoRepeats, checkRecords, photosIn, wordsFor } from './records';

// One JSON file with no checksums, so only damage that breaks a rule can be found.

/** Twice the most that was ever written, since an editor may have indented it. */
const MAX_BYTES = 128 * 2 ** 20;
const PIECE_BYTES = 2 ** 20;

const VERSION_1_TYPES = RECORD_TYPES.filter(type => RECORDS[type].sinceBackup === 1);

const contentsSchema = z.object({
  createdAt: instant,
  records: z.record(z.string(), z.unknown()),
  photos: z.record(z.string(), z.string()),
});

async function textOf(file: ReadableFile): Promise<string> {
  const pieces: string[] = [];
  const decoder = new DecodeUTF8(piece => pieces.push(piece));
  for (let start = 0; start < file.size; start += PIECE_BYTES) {
    decoder.push(await file.read(start, Math.min(PIECE_BYTES, file.size - start)));
  }
  return pieces.join('');
}

/** It opens with the start-of-image marker, and has the end-of-image marker. */
function isWholeJpeg(jpeg: string): boolean {
  const bytes = strFromU8(fromBase64(jpeg), true);
  return bytes.startsWith('\xff\xd8\xff') && bytes.includes('\xff\xd9');
}

export async function readVersion1(file: ReadableFile): Promise<Backup> {
  if (file.size > MAX_BYTES) {
    throw notABackup();
  }
  const text = await textOf(file);
  // Other encodings leave these marks when they are read as UTF-8. The app itself wrote neither.
  if (/[\0\ufffd]/.test(text) && text.replaceAll('\0', '').includes(APP)) {
    throw damaged('it isn’t UTF-8 text. If you saved it from an editor, save it again as UTF-8');
  }
  const json = parseJson(text);
  if (json === undefined && text.includes(APP)) {
    throw damaged('it is cut short, or an edit broke its JSON format');
  }
  const contents = parseContents(json, contentsSchema);
  // Every list was always written. Reading a lost one as empty would erase those records.
  const types = new Set([...VERSION_1_TYPES, ...Object.keys(contents.records)]);
  const records = [...types].flatMap(type => checkRecords(type, contents.records[type]));
  assertNoRepeats(records);

  const backup: Backup = {
    createdAt: contents.createdAt,
    records,
    photos: new Map(),
    partialPhotos: 0,
  };
  for (const photo of photosIn(records).filter(
    ({ storagePath }) => storagePath in contents.photos,
  )) {
    const jpeg = z.base64().safeParse(contents.photos[photo.storagePath]).data;
    if (jpeg === undefined) {
      throw damaged(`${wordsFor('treePhoto', photo)} was changed`);
    }
    if (isWholeJpeg(jpeg)) {
      backup.photos.set(photo.storagePath, async () => jpeg);
    } else {
      backup.partialPhotos += 1;
    }
  }
  return backup;
}
