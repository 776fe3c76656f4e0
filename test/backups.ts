import { readFileSync } from 'node:fs';
import { readBackup } from '../src/utils/storage/backup/readBackup';
import { writeBackup } from '../src/utils/storage/backup/writeBackup';

export const CREATED_AT = '2027-01-06T12:00:00.000Z';
export const VERSION_1 = readFileSync('test/fixtures/v1/backup.json', 'utf8');

/** These bytes between a JPEG's first and last markers, in base64. */
export const jpegOf = bytes =>
  Buffer.concat([Buffer.of(0xff, 0xd8, 0xff), Buffer.from(bytes), Buffer.of(0xff, 0xd9)]).toString(
    'base64',
  );

export const treePhoto = (id, takenOn = '2026-06-01') => ({
  type: 'treePhoto',
  data: { id, treeId: 'maple', takenOn, storagePath: `photos/${id}.jpg`, caption: null },
});

/** A backup file of these records, with `photos` as the device's JPEGs by path. */
export async function backupOf(records, photos = {}, maxBytes) {
  const pieces = [];
  const leftOut = await writeBackup(
    { createdAt: CREATED_AT, records, readPhoto: async path => photos[path] ?? null },
    async piece => void pieces.push(piece),
    () => {},
    maxBytes,
  );
  return { bytes: Buffer.concat(pieces), pieces, leftOut };
}

/** The file with the byte at `at` raised by `step`, removed, or preceded by another, and cut off there. */
export function damagedCopies(bytes, at, step) {
  const [head, tail] = [bytes.subarray(0, at), bytes.subarray(at + 1)];
  const middles = [[bytes[at] + step], [], [step, bytes[at]]];
  return [...middles.map(middle => Buffer.concat([head, Buffer.from(middle), tail])), head];
}

export function openBackup(content, onRead = () => {}) {
  const bytes = Buffer.from(content);
  const read = async (start, length) => {
    onRead(length);
    if (start + length > bytes.length) {
      throw new RangeError('Read past the end of the file.');
    }
    return bytes.subarray(start, start + length);
  };
  return readBackup({ size: bytes.length, read }, () => {});
}

/** All that a restore would take from the file. */
export async function contentsOf(content, onRead) {
  const { createdAt, records, photos } = await openBackup(content, onRead);
  const jpegs = await Promise.all([...photos].map(async ([path, read]) => [path, await read()]));
  return { createdAt, records, photos: Object.fromEntries(jpegs) };
}
