import type { Storage } from '../device/storage';
import { migrateRecord } from './migrations';
import type { Stored, Table, Tables } from './storedRecord';

const PAGE_RECORDS = 500;
/** Android has failed on values over 2 MB, and a character can take three bytes. */
const PAGE_CHARACTERS = 500_000;

export async function keysUnder(storage: Storage, prefix: string): Promise<string[]> {
  return (await storage.getAllKeys()).filter(key => key.startsWith(prefix));
}

/** One generation of an account's records, under `account/generation/type/page`. */
export class Pages {
  /** By type, the ids on each page. */
  private readonly layout = new Map<string, string[][]>();

  constructor(
    private readonly storage: Storage,
    private readonly prefix: string,
  ) {}

  async read(): Promise<Record<string, Map<string, Stored>>> {
    const tables: Record<string, Map<string, Stored>> = {};
    const texts = await this.storage.getMany(await keysUnder(this.storage, this.prefix));
    for (const [key, text] of Object.entries(texts)) {
      const [type = '', page] = key.slice(this.prefix.length).split('/');
      const records: Stored[] = JSON.parse(text ?? '');
      const table = (tables[type] ??= new Map());
      const pages = this.layout.get(type) ?? [];
      pages[Number(page)] = records.map(stored => {
        table.set(stored.data.id as string, migrateRecord(stored));
        return stored.data.id as string;
      });
      this.layout.set(type, pages);
    }
    return tables;
  }

  /** Saves the pages on which `after` differs from `before`. If that fails, nothing has changed. */
  async save(before: Tables, after: Tables): Promise<void> {
    const texts: Record<string, string> = {};
    const layouts = Object.entries(after)
      .filter(([type, table]) => table !== before[type])
      .map(([type, table]) => [type, this.layOut(type, before[type], table!, texts)] as const);
    await this.storage.setMany(texts);
    layouts.forEach(([type, pages]) => this.layout.set(type, pages));
  }

  private layOut(
    type: string,
    before: Table | undefined,
    after: Table,
    texts: Record<string, string>,
  ): string[][] {
    const pages = Array.from(this.layout.get(type) ?? [], (ids = []) => ids);
    const write = (page: number, ids: string[]): void => {
      const text = ids.length > PAGE_RECORDS ? null : JSON.stringify(ids.map(id => after.get(id)));
      if (text !== null && (text.length <= PAGE_CHARACTERS || ids.length === 1)) {
        pages[page] = ids;
        texts[`${this.prefix}${type}/${page}`] = text;
        return;
      }
      const size = text === null ? PAGE_RECORDS : Math.ceil(ids.length / 2);
      for (let start = 0; start < ids.length; start += size) {
        write(start === 0 ? page : pages.length, ids.slice(start, start + size));
      }
    };
    // Records are never taken out, and a Map keeps its order, so the new ones are its last.
    const added =
      after.size > (before?.size ?? 0) ? [...after.keys()].slice(before?.size ?? 0) : [];
    const last = Math.max(0, pages.length - 1);
    for (let page = 0; page <= last; page += 1) {
      const ids = pages[page] ?? [];
      if (page === last && added.length > 0) {
        write(page, [...ids, ...added]);
      } else if (ids.some(id => before?.get(id) !== after.get(id))) {
        write(page, ids);
      }
    }
    return pages;
  }
}
