import { v4 } from 'uuid';

export function newId(): string {
  return v4();
}

/** An id that none of the items has. */
export function nextId(items: readonly { id: string }[]): string {
  return String(Math.max(0, ...items.map(({ id }) => Number(id))) + 1);
}
