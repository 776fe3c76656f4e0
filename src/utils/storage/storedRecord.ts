import type { Accepted, Data, Pulled } from '../../types/sync';

// The rules for one record. No device clock has a say in any of them.

export interface Copy {
  data: Data;
  deleted: boolean;
  /** 0 until the server has had it. */
  version: number;
  revision: number;
  /** From a newer app, in a form that this one can't show. It is kept until an update can. */
  unreadable?: boolean;
}

export interface Stored extends Copy {
  /** The "not yet sent" mark: the id of the write. It is saved with the record. */
  unsent?: string;
  /** The unsent write only gives the server back what it has lost. */
  refill?: boolean;
  /** What was pulled while an edit was waiting to be sent. */
  servers?: Copy;
  /** Why the server refused the unsent write. It isn't sent again until it is edited or retried. */
  refusal?: string;
}

export type Table = ReadonlyMap<string, Stored>;
export type Tables = Readonly<Record<string, Table | undefined>>;

export function edited(
  old: Stored | undefined,
  data: Data,
  deleted: boolean,
  writeId: string,
): Stored {
  return {
    data,
    deleted,
    version: old?.version ?? 0,
    revision: old?.revision ?? 0,
    servers: old?.servers,
    unsent: writeId,
  };
}

export function isSameRecord(
  a: Pick<Copy, 'data' | 'deleted'>,
  b: Pick<Copy, 'data' | 'deleted'>,
): boolean {
  const fields = new Set([...Object.keys(a.data), ...Object.keys(b.data)]);
  return (
    a.deleted === b.deleted &&
    [...fields].every(field => JSON.stringify(a.data[field]) === JSON.stringify(b.data[field]))
  );
}

/** An unsent edit stays on top of what is pulled. */
export function afterPull(old: Stored | undefined, pulled: Copy): Stored {
  if (!old || (old.refill && pulled.revision >= old.revision)) {
    return pulled;
  }
  if (old.unsent) {
    return { ...old, servers: pulled };
  }
  // At its own version the server's copy may still differ: it fills defaults and merges entitlements.
  const known =
    pulled.version < old.version || (pulled.version === old.version && isSameRecord(old, pulled));
  return known ? old : pulled;
}

/** A reply clears only its own write, and then the higher version stands. */
export function afterReply(
  old: Stored,
  writeId: string,
  reply: Accepted | { message: string },
): Stored {
  if (old.unsent !== writeId) {
    return old;
  }
  if ('message' in reply) {
    return { ...old, refusal: reply.message };
  }
  const { data, deleted, unreadable, servers } = old;
  return servers && servers.version >= reply.version
    ? servers
    : { data, deleted, unreadable, ...reply };
}

/** The server's versions mean nothing now. What it once had is offered to it again. */
export function afterLostHistory(old: Stored, writeId: string): Stored {
  const forgotten = { ...old, version: 0, servers: undefined };
  return old.unsent || old.revision === 0
    ? forgotten
    : { ...forgotten, unsent: writeId, refill: true };
}

export type Update = Pick<Pulled, 'type' | 'id'> & {
  change(old: Stored | undefined): Stored | undefined;
};
