import type { Stored } from './storedRecord';

/** Format 1 held one unsent write for a record, and it was always of the whole record. */
type StoredInFormat1 = Omit<Stored, 'unsent'> & { unsent: string; refill?: boolean };

/** Above every version and below every real stamp. */
const AFTER_ANY_VERSION = 2 ** 31;

/** Pages are rewritten only when they change, so any of them may still be in format 1. */
export function migrateRecord(saved: Stored | StoredInFormat1): Stored {
  if (typeof saved.unsent !== 'string') {
    return saved as Stored;
  }
  const { unsent: writeId, refill, ...stored } = saved as StoredInFormat1;
  return refill
    ? {
        ...stored,
        servers: undefined,
        stamps: { created: AFTER_ANY_VERSION + stored.revision },
        unsent: [{ writeId, refill }],
      }
    : { ...stored, unsent: [{ writeId }] };
}
