import type { ErrorReply } from '../../src/types/api';
import { ENTITLEMENT_ID, type Entitlement } from '../../src/types/records/entitlement';
import type { Accepted, Data, Write } from '../../src/types/sync';
import type { Tables } from '../database/tables';
import { mergeEntitlements } from './entitlement';

/** Deleted records count, since they keep their data. */
export const MAX_RECORDS_PER_ACCOUNT = 500_000;

export type Row = Omit<Tables['records'], 'user_id' | 'batch'>;

export const keyOf = ({ type, id }: { type: string; id: string }): string => `${type}/${id}`;

/** Works out what a list of writes does to an account. It touches no database. */
export class WriteBatch {
  readonly changed = new Map<string, Row>();
  readonly taken = new Map<string, Accepted>();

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
    const held = this.rows.get(keyOf(write));
    if (!held && this.account.record_count >= MAX_RECORDS_PER_ACCOUNT) {
      return {
        error: 'accountFull',
        message: `An account holds at most ${MAX_RECORDS_PER_ACCOUNT} records.`,
      };
    }
    const outdated = held && write.refill !== undefined && write.refill <= held.revision;
    const { version, revision } = outdated ? held : this.put(write, held);
    if (write.type === 'entitlement') {
      this.mirrorToProfile();
    }
    this.taken.set(write.writeId, { version, revision });
    return { version, revision };
  }

  private put(
    { type, id, data, deleted = false, refill }: Omit<Write, 'writeId'>,
    held: Row | undefined,
  ): Row {
    this.account.version += 1;
    this.account.record_count += held ? 0 : 1;
    const row = {
      type,
      id,
      deleted,
      version: this.account.version,
      revision: refill ?? (held?.revision ?? 0) + 1,
      data: data ? JSON.stringify(this.withServerFields(type, data)) : (held?.data ?? null),
    };
    this.rows.set(keyOf(row), row);
    this.changed.set(keyOf(row), row);
    return row;
  }

  private entitlement(): Entitlement | null {
    return JSON.parse(
      this.rows.get(keyOf({ type: 'entitlement', id: ENTITLEMENT_ID }))?.data ?? 'null',
    );
  }

  private withServerFields(type: string, data: Data): Data {
    if (type === 'profile') {
      return { ...data, proUntil: this.entitlement()?.proUntil ?? null };
    }
    const held = type === 'entitlement' && this.entitlement();
    return held ? mergeEntitlements(held, data as Entitlement) : data;
  }

  private mirrorToProfile(): void {
    const profile = this.rows.get(keyOf({ type: 'profile', id: this.account.id }));
    const data = JSON.parse(profile?.data ?? 'null');
    if (profile && data.proUntil !== this.entitlement()?.proUntil) {
      this.put({ ...profile, data }, profile);
    }
  }
}
