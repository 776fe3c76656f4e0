import { inflateSync, strFromU8, Zip, ZipPassThrough } from 'fflate';
import type { Append, ReadableFile } from '../../../types/file';

// fflate writes, inflates and sums. Its own readers don't fit: one needs the whole file in memory,
// and the other ends an entry at any four bytes that look like a header, which photos hold by
// chance. So entries are found here from the ZIP's directory (PKWARE's APPNOTE.TXT, section 4.3).

interface ZipWriter {
  /** Resolves to the entry's CRC-32. */
  add(name: string, bytes: Uint8Array): Promise<number>;
  end(): Promise<void>;
}

export interface ZipEntry {
  crc: number;
  /** Null if its bytes no longer match `crc`. */
  read(): Promise<Uint8Array | null>;
}

/** The size of each header before its names, and where its fields are. */
const END = { size: 22, directoryBytes: 12, directoryStart: 16 };
const LISTING = {
  size: 46,
  method: 10,
  crc: 16,
  packed: 20,
  bytes: 24,
  name: 28,
  extra: 30,
  comment: 32,
  start: 42,
};
const LOCAL = { size: 30, name: 26, extra: 28 };

const END_SIGNATURE = 'PK\x05\x06';
const MAX_COMMENT_BYTES = 0xffff;
const STORED = 0;
/** Far more than any piece of a backup, so that a damaged size can't use up the memory. */
const MAX_PIECE_BYTES = 128 * 2 ** 20;

function finish(entry: ZipPassThrough, bytes: Uint8Array): number {
  entry.push(bytes, true);
  // fflate's sum is signed.
  return Uint32Array.of(entry.crc)[0]!;
}

function crcOf(bytes: Uint8Array): number {
  return finish(Object.assign(new ZipPassThrough(''), { ondata() {} }), bytes);
}

/** Entries are stored as they are, since photos are nearly all of a backup and don't shrink. */
export function writeZip(append: Append): ZipWriter {
  const waiting: Uint8Array[] = [];
  const zip = new Zip((error, piece) => {
    if (error) {
      throw error;
    }
    waiting.push(piece);
  });
  const flush = async (): Promise<void> => {
    for (const piece of waiting.splice(0)) {
      await append(piece);
    }
  };
  return {
    async add(name, bytes) {
      const entry = new ZipPassThrough(name);
      zip.add(entry);
      const crc = finish(entry, bytes);
      await flush();
      return crc;
    },
    end() {
      zip.end();
      return flush();
    },
  };
}

class BrokenZip extends Error {}

/** A failure of the device is not damage to the file, and is thrown on. */
const nullIfBroken = (error: Error): Promise<never> | null =>
  error instanceof BrokenZip ? null : Promise.reject(error);

async function readPiece(file: ReadableFile, start: number, length: number): Promise<Uint8Array> {
  if (length > MAX_PIECE_BYTES || start + length > file.size) {
    throw new BrokenZip();
  }
  return file.read(start, length);
}

interface Header {
  short(at: number): number;
  long(at: number): number;
}

function headerAt(bytes: Uint8Array, start: number, size: number): Header {
  if (start < 0 || start + size > bytes.length) {
    throw new BrokenZip();
  }
  const view = new DataView(bytes.buffer, bytes.byteOffset + start, size);
  return { short: at => view.getUint16(at, true), long: at => view.getUint32(at, true) };
}

/** Only a backup that someone unpacked and zipped again has deflated entries. */
function inflate(packed: Uint8Array, size: number): Uint8Array {
  try {
    return inflateSync(packed, { out: new Uint8Array(Math.min(size, MAX_PIECE_BYTES)) });
  } catch {
    throw new BrokenZip();
  }
}

async function readEntry(file: ReadableFile, listing: Header): Promise<Uint8Array | null> {
  const start = listing.long(LISTING.start);
  const local = headerAt(await readPiece(file, start, LOCAL.size), 0, LOCAL.size);
  const dataStart = start + LOCAL.size + local.short(LOCAL.name) + local.short(LOCAL.extra);
  const packed = await readPiece(file, dataStart, listing.long(LISTING.packed));
  const bytes =
    listing.short(LISTING.method) === STORED
      ? packed
      : inflate(packed, listing.long(LISTING.bytes));
  return crcOf(bytes) === listing.long(LISTING.crc) ? bytes : null;
}

async function readDirectory(file: ReadableFile): Promise<Map<string, ZipEntry>> {
  const tailBytes = Math.min(file.size, END.size + MAX_COMMENT_BYTES);
  const tail = await file.read(file.size - tailBytes, tailBytes);
  const end = headerAt(
    tail,
    strFromU8(tail, true).lastIndexOf(END_SIGNATURE, tailBytes - END.size),
    END.size,
  );
  const directory = await readPiece(
    file,
    end.long(END.directoryStart),
    end.long(END.directoryBytes),
  );
  const entries = new Map<string, ZipEntry>();
  for (let at = 0; at < directory.length;) {
    const listing = headerAt(directory, at, LISTING.size);
    const nameEnd = at + LISTING.size + listing.short(LISTING.name);
    entries.set(strFromU8(directory.subarray(at + LISTING.size, nameEnd), true), {
      crc: listing.long(LISTING.crc),
      read: () => readEntry(file, listing).catch(nullIfBroken),
    });
    at = nameEnd + listing.short(LISTING.extra) + listing.short(LISTING.comment);
  }
  return entries;
}

export async function isZip(file: ReadableFile): Promise<boolean> {
  return strFromU8(await file.read(0, Math.min(2, file.size)), true) === 'PK';
}

/** Its entries by name, or null if its directory is lost. */
export function openZip(file: ReadableFile): Promise<Map<string, ZipEntry> | null> {
  return readDirectory(file).catch(nullIfBroken);
}
