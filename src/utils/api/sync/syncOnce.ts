import {
  FIRST_CURSOR,
  MAX_BODY_BYTES,
  MAX_WRITES_PER_BATCH,
  type PullReply,
  type PushReply,
  type Write,
} from '../../../types/sync';
import { newId } from '../../base/ids';
import {
  afterLostHistory,
  afterReply,
  type Stored,
  type Tables,
  type Update,
} from '../../storage/storedRecord';
import type { DeviceRecords } from '../../storage/DeviceRecords';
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

function unsentBatches(tables: Tables): Write[][] {
  const batches: Write[][] = [];
  let characters = Infinity;
  for (const [type, table] of Object.entries(tables)) {
    table!.forEach(({ unsent, refusal, data, deleted, refill, revision }, id) => {
      if (!unsent || refusal) {
        return;
      }
      if (characters > BATCH_CHARACTERS || batches.at(-1)!.length === MAX_WRITES_PER_BATCH) {
        batches.push([]);
        characters = 0;
      }
      characters += JSON.stringify(data).length;
      batches
        .at(-1)!
        .push({ type, id, writeId: unsent, data, deleted, refill: refill ? revision : undefined });
    });
  }
  return batches;
}

/** Pulling first finds out about lost history before anything is written on top of it. */
export async function syncOnce(deviceRecords: DeviceRecords, remote: Remote): Promise<void> {
  await pullAll(deviceRecords, remote);
  const batches = unsentBatches(deviceRecords.tables);
  for (const writes of batches) {
    const { results, head } = await remote.push(writes);
    await deviceRecords.setMeta({ head });
    await deviceRecords.update(() =>
      writes.map(({ type, id, writeId }, index) => ({
        type,
        id,
        change: old => afterReply(old!, writeId, results[index]!),
      })),
    );
  }
  if (batches.length > 0) {
    await pullAll(deviceRecords, remote);
  }
  await deviceRecords.setMeta({ syncedAt: Date.now() });
}
