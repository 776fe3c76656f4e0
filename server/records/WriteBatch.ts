import type { ErrorReply } from '../../src/types/api';
import { ENTITLEMENT_ID } from '../../src/types/records/entitlement';
import { lastStampOf, stampsOf } from '../../src/types/records/stamps';
import type { Accepted, Pulled, Write } from '../../src/types/sync';
import { afterWrite } from './afterWrite';
import { keyOf, recordOf, rowOf, type Row } from './rows';

/** Deleted records count, since they keep their data. */
export const MAX_RECORDS_PER_ACCOUNT = 500_000;

/** Works out what a list of writes does to an account. It touches no database. */
export class WriteBatch {
  readonly changed = new Map<string, Row>();
  readonly taken = new Map<string, Accepted>();
  private lastStamp = Date.now() * 1000;

  constructor(
    readonly account: { id: string; version: number; record_count: number },
    private readonly rows: Map<string, Row>,
    private readonly takenBefore: ReadonlyMap<string, Accepted>,
  ) {}

  apply(write: Write): Accepted | ErrorReply {
    const repeat = this.takenBefore.get(write.writeId) ?? this.taken.get(write.writeId);
    if (repeat) {
      return repeat;
    }
    if (!this.rows.has(keyOf(write)) && this.account.record_count >= MAX_RECORDS_PER_ACCOUNT) {
      return {
        error: 'accountFull',
        message: `An account holds at most ${MAX_RECORDS_PER_ACCOUNT} records.`,
      };
    }
    const accepted = this.put(write);
    if (write.type === 'entitlement') {
      this.mirrorToProfile();
    }
    this.taken.set(write.writeId, accepted);
    return accepted;
  }

  private held(type: string, id: string): Pulled | undefined {
    const row = this.rows.get(keyOf({ type, id }));
    return row && recordOf(row);
  }

  private put(write: Omit<Write, 'writeId'>): Accepted {
    const { type, id, refill } = write;
    const held = this.held(type, id);
    this.account.record_count += held ? 0 : 1;
    const version = ++this.account.version;
    const revision = refill ? Math.max(refill, held?.revision ?? 0) : (held?.revision ?? 0) + 1;
    // A record's stamps keep rising even if the clock is set back.
    const stamp = Math.max(++this.lastStamp, held ? lastStampOf(stampsOf(held)) + 1 : 0);

    const record = { type, id, version, revision, ...afterWrite(held, write, stamp) };
    if (type === 'profile') {
      record.data = { ...record.data, proUntil: this.proUntil() };
    }
    const row = rowOf(record);
    this.rows.set(keyOf(row), row);
    this.changed.set(keyOf(row), row);
    return { version, revision, stamp };
  }

  private proUntil(): unknown {
    return this.held('entitlement', ENTITLEMENT_ID)?.data?.proUntil ?? null;
  }

  private mirrorToProfile(): void {
    const { id } = this.account;
    const data = this.held('profile', id)?.data;
    if (data && data.proUntil !== this.proUntil()) {
      this.put({ type: 'profile', id, data, changed: ['proUntil'] });
    }
  }
}
