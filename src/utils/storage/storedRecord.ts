import { isRecordType } from '../../types/records';
import { checkRecord } from '../../types/records/check';
import {
  changedFields,
  fieldsMoved,
  isSameJson,
  withEdit,
  withRefill,
  type Contents,
} from '../../types/records/merge';
import { restamped, stampsOf } from '../../types/records/stamps';
import type { Accepted, Pulled, Stamps } from '../../types/sync';

// The rules for one record on a device. No device clock has a say in any of them.

interface Copy extends Contents {
  /** 0 until the server has had it. */
  version: number;
  revision: number;
  stamps?: Stamps;
  /** From a newer app, in a form that this one can't show. It is kept until an update can. */
  unreadable?: boolean;
}

/** A write that the server hasn't answered. Its values are the record's own. */
export interface Unsent {
  writeId: string;
  /** The fields that the user changed. Absent for a whole record. */
  changed?: string[];
  /** It only gives the server back what it has lost. */
  refill?: boolean;
}

export interface Stored extends Copy {
  /** Each edit keeps its own write, so one whose reply was lost isn't made again by the next. */
  unsent?: Unsent[];
  /** The server's copy, under the unsent edits. */
  servers?: Copy;
  /** Why the server refused a write. Nothing more is sent until the record is edited or retried. */
  refusal?: string;
}

export type Table = ReadonlyMap<string, Stored>;
export type Tables = Readonly<Record<string, Table | undefined>>;

export type Update = Pick<Pulled, 'type' | 'id'> & {
  change(old: Stored | undefined): Stored | undefined;
};

/** The copy checked against this release's schema, and marked if it doesn't fit. */
export function readable<Held extends Contents & { unreadable?: boolean }>(
  type: string,
  copy: Held,
): Held {
  const checked = isRecordType(type) ? checkRecord(type, copy.data) : null;
  return checked && !checked.fields
    ? { ...copy, data: checked.data, unreadable: undefined }
    : { ...copy, unreadable: true };
}

/** What this device knows of the server's copy. */
export function serversOf(stored: Stored): Copy {
  const { data, deleted, version, revision, stamps, unreadable } = stored.servers ?? stored;
  return { data, deleted, version, revision, stamps, unreadable };
}

export function afterEdit(old: Stored | undefined, contents: Contents, edit: Unsent): Stored {
  const stillNeeded = ({ changed }: Unsent): boolean =>
    !changed || changed.some(field => !edit.changed?.includes(field));
  return {
    version: 0,
    revision: 0,
    ...old,
    ...contents,
    unsent: [...(old?.unsent ?? []).filter(stillNeeded), edit],
    unreadable: undefined,
    refusal: undefined,
  };
}

function isSameCopy(type: string, a: Copy, b: Copy): boolean {
  return isSameJson(stampsOf(a), stampsOf(b)) && changedFields(type, a, b).length === 0;
}

/** The server's copy with the fields of these unsent edits laid over it. */
function onTopOf(type: string, servers: Copy, own: Stored, unsent: Unsent[]): Stored {
  if (unsent.length === 0) {
    return servers;
  }
  const contents = unsent
    .filter(({ refill }) => !refill)
    .reduce<Contents>((under, { changed }) => withEdit(type, under, own, changed), servers);
  const merged = readable(type, { ...servers, ...contents });
  return { ...(merged.unreadable ? own : merged), servers, unsent, refusal: own.refusal };
}

export function afterPull(type: string, old: Stored | undefined, pulled: Copy): Stored {
  if (!old?.unsent) {
    // At its own version the server's copy may still differ, since it was merged there.
    return old?.version === pulled.version && isSameCopy(type, old, pulled) ? old : pulled;
  }
  const edits = old.unsent.filter(({ refill }) => !refill);
  if (edits.length < old.unsent.length) {
    const [held, lost] = [pulled, serversOf(old)].map(copy => ({
      ...copy,
      stamps: stampsOf(copy),
    }));
    const refilled = { ...pulled, ...withRefill(type, held!, lost!) };
    if (!isSameCopy(type, refilled, pulled)) {
      return onTopOf(type, readable(type, refilled), old, old.unsent);
    }
  }
  return onTopOf(type, pulled, old, edits);
}

/** What the server made of the write, as far as the device can tell before it pulls again. */
function accepted(type: string, old: Stored, write: Unsent, reply: Accepted): Copy {
  const servers = serversOf(old);
  const { version, revision, stamp = version } = reply;
  if (write.refill) {
    return { ...servers, version, revision };
  }
  const moved = write.changed && fieldsMoved(type, servers.data, old.data, write.changed);
  return {
    ...servers,
    ...(old.servers && withEdit(type, servers, old, write.changed)),
    version,
    revision,
    stamps: restamped(servers.revision > 0 ? stampsOf(servers) : undefined, stamp, moved),
  };
}

/** A reply clears only its own write, and then the higher version stands. */
export function afterReply(
  type: string,
  old: Stored,
  writeId: string,
  reply: Accepted | { message: string },
): Stored {
  const { unsent = [], servers } = old;
  const write = unsent.find(one => one.writeId === writeId);
  if (!write) {
    return old;
  }
  if ('message' in reply) {
    return { ...old, refusal: reply.message };
  }
  const latest =
    servers && servers.version >= reply.version ? servers : accepted(type, old, write, reply);
  return onTopOf(
    type,
    latest,
    old,
    unsent.filter(one => one !== write),
  );
}

/** The server's versions mean nothing now. What it once had is offered to it again. */
export function afterLostHistory(old: Stored, writeId: string): Stored {
  const had = serversOf(old);
  if (had.revision === 0) {
    return old;
  }
  const forgotten = { version: 0, stamps: stampsOf(had) };
  return {
    ...old,
    ...forgotten,
    servers: old.servers && { ...old.servers, ...forgotten },
    unsent: [{ writeId, refill: true }, ...(old.unsent ?? []).filter(({ refill }) => !refill)],
  };
}

/** The order of creation on the server, which every device shares. What it hasn't had comes last. */
export function byCreation(a: Stored, b: Stored): number {
  if (a.revision === 0 || b.revision === 0) {
    return Number(a.revision === 0) - Number(b.revision === 0);
  }
  return stampsOf(a).created - stampsOf(b).created || (a.data.id! < b.data.id! ? -1 : 1);
}
