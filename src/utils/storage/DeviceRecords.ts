import * as z from 'zod';
import { FIRST_CURSOR } from '../../types/sync';
import { createQueue } from '../base/queue';
import type { Storage } from '../device/storage';
import { keysUnder, Pages } from './Pages';
import { readable, type Stored, type Tables, type Update } from './storedRecord';

const FORMAT = 2;

const metaSchema = z.object({
  format: z
    .literal([1, FORMAT], 'It was saved by a newer version of the app.')
    .transform(() => FORMAT),
  /** The one pointer that a restore switches. */
  generation: z.number(),
  /** The generation before the last restore. */
  undo: z.number().nullable(),
  cursor: z.string(),
  head: z.string().nullable(),
  /** The server has said that this account has no profile yet. */
  isNew: z.boolean(),
  /** When the last sync ended, on this device's clock. It is only shown. */
  syncedAt: z.number().nullable().default(null),
});
export type Meta = z.infer<typeof metaSchema>;

const FIRST_META: Meta = {
  format: FORMAT,
  generation: 1,
  undo: null,
  cursor: FIRST_CURSOR,
  head: null,
  isNew: false,
  syncedAt: null,
};

function applied(tables: Tables, updates: readonly Update[]): Tables {
  const copies: Record<string, Map<string, Stored>> = {};
  for (const { type, id, change } of updates) {
    const old = (copies[type] ?? tables[type])?.get(id);
    const next = change(old);
    if (next && next !== old) {
      (copies[type] ??= new Map(tables[type])).set(id, next);
    }
  }
  return Object.keys(copies).length > 0 ? { ...tables, ...copies } : tables;
}

/** One account's records on this device. A change is saved before anyone sees it, one at a time. */
export class DeviceRecords {
  tables: Tables = {};
  meta = FIRST_META;
  closed = false;
  onChange: () => void = () => {};
  private pages!: Pages;
  private readonly queue = createQueue();

  private constructor(
    private readonly storage: Storage,
    readonly accountId: string,
  ) {}

  /** A failed read rejects. It never looks like an empty account. */
  static async open(storage: Storage, accountId: string): Promise<DeviceRecords> {
    const deviceRecords = new DeviceRecords(storage, accountId);
    const saved = await storage.getItem(`${accountId}/meta`);
    const meta = metaSchema.safeParse(saved === null ? FIRST_META : JSON.parse(saved));
    if (!meta.success) {
      throw new Error(meta.error.issues[0]!.message);
    }
    deviceRecords.meta = meta.data;
    deviceRecords.pages = deviceRecords.pagesOf(meta.data.generation);
    const tables = await deviceRecords.pages.read();
    // Records were checked on their way in. Those that an earlier release couldn't read get another try.
    for (const [type, table] of Object.entries(tables)) {
      table.forEach((stored, id) => stored.unreadable && table.set(id, readable(type, stored)));
    }
    deviceRecords.tables = tables;
    return deviceRecords;
  }

  update(updatesFor: (tables: Tables) => readonly Update[]): Promise<void> {
    return this.enqueue(async () => {
      const next = applied(this.tables, updatesFor(this.tables));
      if (next !== this.tables) {
        await this.pages.save(this.tables, next);
        this.tables = next;
        this.onChange();
      }
    });
  }

  setMeta(patch: Partial<Meta>): Promise<void> {
    return this.enqueue(() => this.saveMeta(patch).then(this.onChange));
  }

  /** Writes a whole new generation and then switches to it, so that an interruption changes nothing. */
  replace(updatesFor: (tables: Tables) => readonly Update[], undoable: boolean): Promise<void> {
    return this.enqueue(async () => {
      const { generation: old, undo } = this.meta;
      const next = applied(this.tables, updatesFor(this.tables));
      await this.removeGenerationsBut([old, undo]);
      const pages = this.pagesOf(old + 1);
      await pages.save({}, next);
      await this.saveMeta({ generation: old + 1, undo: undoable ? old : null });
      this.pages = pages;
      this.tables = next;
      this.onChange();
    });
  }

  /** The records as they stood before the last restore. */
  async readUndo(): Promise<Tables | null> {
    return this.meta.undo === null ? null : this.pagesOf(this.meta.undo).read();
  }

  /** Resolves once the work in hand is saved. Later work is refused. */
  close(): Promise<void> {
    return this.enqueue(async () => void (this.closed = true)).catch(() => {});
  }

  private pagesOf(generation: number): Pages {
    return new Pages(this.storage, `${this.accountId}/${generation}/`);
  }

  private async saveMeta(patch: Partial<Meta>): Promise<void> {
    const meta = { ...this.meta, ...patch };
    await this.storage.setMany({ [`${this.accountId}/meta`]: JSON.stringify(meta) });
    this.meta = meta;
  }

  private async removeGenerationsBut(kept: (number | null)[]): Promise<void> {
    const keys = await keysUnder(this.storage, `${this.accountId}/`);
    const generationOf = (key: string): number => Number(key.split('/')[1]);
    await this.storage.removeMany(
      keys.filter(key => generationOf(key) > 0 && !kept.includes(generationOf(key))),
    );
  }

  private enqueue(work: () => Promise<void>): Promise<void> {
    return this.queue(() =>
      this.closed ? Promise.reject(new Error('This account is no longer open here.')) : work(),
    );
  }
}
