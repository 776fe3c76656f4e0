import * as z from 'zod';
import type { RecordChange } from '../../../types/records';

// docs/files.md describes both versions.

export const APP = 'lawn-calculator';
export const VERSION = 2;
export const MANIFEST = 'backup.json';

/** A backup file that has been checked from end to end. */
export interface Backup {
  createdAt: string;
  records: RecordChange[];
  /** By path, a function that reads that JPEG from the file, in base64. */
  photos: Map<string, () => Promise<string>>;
  /** How many more photos the file has only a part of. */
  partialPhotos: number;
}

/** Told before each step of a long job. `step` counts from 1. */
export type Progress = (step: number, steps: number) => void;

export const notABackup = (): Error => new Error('This file isn’t a Lawn Calculator backup.');
export const fromNewerApp = (): Error =>
  new Error('This backup is from a newer app. Update the app to restore it.');
export const damaged = (how: string): Error => new Error(`This backup is damaged: ${how}.`);

/** The words for the keys at the top of either version. */
const PARTS: Record<PropertyKey, string> = {
  version: 'version number',
  createdAt: 'date',
  records: 'records',
  photos: 'photos',
  checksums: 'list of contents',
};

function parseParts<Parts>(json: unknown, schema: z.ZodType<Parts>): Parts {
  const parts = schema.safeParse(json);
  if (!parts.success) {
    throw damaged(`its ${PARTS[parts.error.issues[0]!.path[0]!]} can’t be read`);
  }
  return parts.data;
}

/** Checks whose file it is and its version, and only then the rest, which a newer app may change. */
export function parseContents<Contents>(json: unknown, schema: z.ZodType<Contents>): Contents {
  if (!z.object({ app: z.literal(APP) }).safeParse(json).success) {
    throw notABackup();
  }
  if (parseParts(json, z.object({ version: z.int().positive() })).version > VERSION) {
    throw fromNewerApp();
  }
  return parseParts(json, schema);
}

/** Undefined if it isn't JSON. */
export function parseJson(text: string): unknown {
  try {
    // trim() drops a byte-order mark too.
    return JSON.parse(text.trim());
  } catch {
    return undefined;
  }
}
