import {
  FIRST_CURSOR,
  MAX_BODY_BYTES,
  MAX_WRITES_PER_BATCH,
  type PullReply,
  type PushReply,
  type Write,
} from '../../../types/sync';
import { newId } from '../../base/ids';
import type { DeviceRecords } from '../../storage/DeviceRecords';
import {
  afterLostHistory,
  afterReply,
  serversOf,
  type Stored,
  type Tables,
  type Unsent,
  type Update,
} from '../../storage/storedRecord';
import { pullUpdates } from '../../storage/updates';

/** The backend, bound to one account's token. */
export interface Remote {
  pull(since: string, head: string | null): Promise<PullReply>;
  push(writes: Write[]): Promise<PushReply>;
}

/** Small enough to go up a slow link within the timeout. */
const BATCH_CHARACTERS = MAX_BODY_BYTES / 16;

export function everyRecord(tables: Tables, change: (old: Stored) => Stored): Update[] {
  return Object.entries(tables).flatMap(([type, table]) =>
    [...table!.keys()].map(id => ({ type, id, change: (old: Stored | undefined) => change(old!) })),
  );
}

async function pullPages(deviceRecords: DeviceRecords, remote: Remote): Promise<void> {
  let more = true;
  while (more) {
    const page = await remote.pull(deviceRecords.meta.cursor, deviceRecords.meta.head);
    await deviceRecords.update(() => pullUpdates(page.records));
    // The cursor is saved last: a page may be pulled twice, but never skipped.
    if (page.cursor !== deviceRecords.meta.cursor) {
      await deviceRecords.setMeta({ cursor: page.cursor });
    }
    more = page.more;
  }
}

async function pullAll(deviceRecords: DeviceRecords, remote: Remote): Promise<void> {
  try {
    await pullPages(deviceRecords, remote);
  } catch (error) {
    if ((error as { status?: number }).status !== 409) {
      throw error;
    }
    await deviceRecords.update(tables =>
      everyRecord(tables, old => afterLostHistory(old, newId())),
    );
    await deviceRecords.setMeta({ cursor: FIRST_CURSOR, head: null });
    await pullPages(deviceRecords, remote);
  }
}

function writeOf(type: string, id: string, stored: Stored, unsent: Unsent): Write {
  const { writeId, changed, refill } = unsent;
  if (refill) {
    const { data, deleted, revision, stamps } = serversOf(stored);
    return { type, id, writeId, data, deleted, refill: revision, stamps };
  }
  return { type, id, writeId, data: stored.data, deleted: stored.deleted, changed };
}

function unsentWrites(tables: Tables): Write[] {
  const writes: Write[] = [];
  for (const [type, table] of Object.entries(tables)) {
    table!.forEach((stored, id) => {
      if (stored.unsent && !stored.refusal) {
        writes.push(...stored.unsent.map(unsent => writeOf(type, id, stored, unsent)));
      }
    });
  }
  return writes;
}

function inBatches(writes: Write[]): Write[][] {
  const batches: Write[][] = [];
  let characters = Infinity;
  for (const write of writes) {
    if (characters > BATCH_CHARACTERS || batches.at(-1)!.length === MAX_WRITES_PER_BATCH) {
      batches.push([]);
      characters = 0;
    }
    characters += JSON.stringify(write).length;
    batches.at(-1)!.push(write);
  }
  return batches;
}

/** Pulling first finds out about lost history before anything is written on top of it. */
export async function syncOnce(deviceRecords: DeviceRecords, remote: Remote): Promise<void> {
  await pullAll(deviceRecords, remote);
  const batches = inBatches(unsentWrites(deviceRecords.tables));
  for (const writes of batches) {
    const { results, head } = await remote.push(writes);
    await deviceRecords.setMeta({ head });
    await deviceRecords.update(() =>
      writes.map(({ type, id, writeId }, index) => ({
        type,
        id,
        change: old => afterReply(type, old!, writeId, results[index]!),
      })),
    );
  }
  if (batches.length > 0) {
    await pullAll(deviceRecords, remote);
  }
  await deviceRecords.setMeta({ syncedAt: Date.now() });
}
