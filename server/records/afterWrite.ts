import type { RecordType } from '../../src/types/records';
import { checkNewRecord } from '../../src/types/records/check';
import { fieldsMoved, withEdit, withRefill } from '../../src/types/records/merge';
import { restamped, stampsOf, wholeStampOf } from '../../src/types/records/stamps';
import type { Pulled, Write } from '../../src/types/sync';

type Written = Required<Pick<Pulled, 'data' | 'deleted' | 'stamps'>>;

/** What the server holds of a record once it has taken this write. */
export function afterWrite(
  held: Pulled | undefined,
  { type, data, deleted = false, changed, refill, stamps }: Omit<Write, 'writeId'>,
  stamp: number,
): Written {
  if (!held?.data) {
    return { data: data ?? null, deleted, stamps: (refill && stamps) || { created: stamp } };
  }
  const before = { data: held.data, deleted: held.deleted, stamps: stampsOf(held) };
  if (!data) {
    return { data: held.data, deleted, stamps: restamped(before.stamps, stamp, ['deleted']) };
  }

  // A refill that has no stamps counts as the later copy if its revision is higher.
  const byRevision = {
    created: (refill ?? 0) > held.revision ? wholeStampOf(before.stamps) + 1 : 0,
  };
  const moved = changed && fieldsMoved(type, held.data, data, changed);
  const merged = refill
    ? withRefill(type, before, { data, deleted, stamps: stamps ?? byRevision })
    : {
        ...withEdit(type, before, { data, deleted }, changed),
        stamps: restamped(before.stamps, stamp, moved),
      };
  // Two valid records can mix into one that isn't, and no device could show that.
  return checkNewRecord(type as RecordType, merged.data).fields
    ? { data, deleted: merged.deleted, stamps: restamped(before.stamps, stamp) }
    : merged;
}
