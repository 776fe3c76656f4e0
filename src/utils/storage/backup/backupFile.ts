import * as z from 'zod';
import { isRecordType, RECORD_TYPES, RECORDS, type RecordChange } from '../../../types/records';
import { checkNewRecord } from '../../../types/records/check';
import { treePhotoSchema } from '../../../types/records/tree';

// docs/files.md describes the format.

const APP = 'lawn-calculator';
const VERSION = 1;
export const MAX_BACKUP_MB = 64;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MB * 2 ** 20;

export interface Backup {
  createdAt: string;
  records: RecordChange[];
  /** JPEGs in base64, by their path. */
  photos: Record<string, string>;
}

const headSchema = z.object({ app: z.literal(APP), version: z.int().positive() });
const bodySchema = z.object({
  createdAt: z.iso.datetime({ offset: true }),
  records: z.record(z.string(), z.array(z.looseObject({}))),
  photos: z.record(
    treePhotoSchema.shape.storagePath,
    z.string().regex(/^\/9j\/[A-Za-z0-9+/]*={0,2}$/),
  ),
});

const BACKED_UP = RECORD_TYPES.filter(type => RECORDS[type].sinceBackup !== null);

export function backupText({ createdAt, records, photos }: Backup): string {
  // Nothing in the file names its owner or carries their purchase.
  const dataOf = ({ type, data }: RecordChange): object =>
    type === 'profile' ? { ...data, id: undefined, proUntil: undefined } : data;
  const byType = BACKED_UP.map(type => [
    type,
    records.filter(record => record.type === type).map(dataOf),
  ]);
  const text = JSON.stringify({
    app: APP,
    version: VERSION,
    createdAt,
    records: Object.fromEntries(byType),
    photos,
  });
  // As plain ASCII, its length is its size and no editor's encoding can harm it.
  return text.replace(
    /[\u0080-\uffff]/g,
    character => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

/** With room for a byte-order mark and a line end, which an editor may add. */
export function fitsInBackup(text: string): boolean {
  return text.length + 8 <= MAX_BACKUP_BYTES;
}

export function assertBackupSize(bytes: number): void {
  if (bytes > MAX_BACKUP_BYTES) {
    throw new Error(`This file is larger than ${MAX_BACKUP_MB} MB, the most that a backup can be.`);
  }
}

function jsonOf(text: string): unknown {
  try {
    // trim() drops a byte-order mark too.
    return JSON.parse(text.trim());
  } catch {
    throw new Error(
      text.includes(APP)
        ? 'This backup is damaged: it is cut short or isn’t valid JSON.'
        : 'This file isn’t a Lawn Calculator backup: it isn’t JSON in UTF-8.',
    );
  }
}

function recordsOf(type: string, list: Record<string, unknown>[]): RecordChange[] {
  if (!isRecordType(type)) {
    throw new Error(
      `This backup holds records of a kind that this app doesn’t know (${type}). Update the app.`,
    );
  }
  return list.map((data, index) => {
    const checked = checkNewRecord(type, type === 'profile' ? { ...data, id: 'owner' } : data);
    if (checked.fields) {
      throw new Error(`This backup is damaged at ${type} ${index + 1}. ${checked.message}`);
    }
    return { type, data: checked.data } as RecordChange;
  });
}

/** Checks the whole file. What it throws names the cause. */
export function readBackup(text: string): Backup {
  assertBackupSize(text.length);
  const json = jsonOf(text);
  const head = headSchema.safeParse(json);
  if (!head.success) {
    throw new Error('This file isn’t a Lawn Calculator backup.');
  }
  if (head.data.version > VERSION) {
    throw new Error(
      `This backup is version ${head.data.version}, from a newer app. Update the app to restore it.`,
    );
  }
  const body = bodySchema.safeParse(json);
  // Every kind is always written, so a missing one would wrongly empty that part of the account.
  const damage = body.success
    ? BACKED_UP.find(
        type => RECORDS[type].sinceBackup! <= head.data.version && !body.data.records[type],
      )
    : body.error.issues[0]!.path.join(' ');
  if (!body.success || damage) {
    throw new Error(`This backup is damaged: its “${damage}” is missing or unreadable.`);
  }
  const { createdAt, records, photos } = body.data;
  return {
    createdAt,
    photos,
    records: Object.entries(records).flatMap(([type, list]) => recordsOf(type, list)),
  };
}
