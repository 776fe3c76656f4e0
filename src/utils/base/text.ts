import { groupBy } from './lists';

export function plural(count: number, one: string, many = `${one}s`): string {
  return `${count.toLocaleString('en-US')} ${count === 1 ? one : many}`;
}

/** "A", "A and B", "A, B and C". */
export function listOf(items: readonly string[]): string {
  return items.length < 2 ? items.join('') : `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;
}

/** Keeps one of each text, named for all that share it: "Front and Back". */
export function saidOnce<Said extends { name: string; text: string }>(
  all: readonly Said[],
): Said[] {
  return [...groupBy(all, ({ text }) => text).values()].map(alike => ({
    ...alike[0]!,
    name: listOf(alike.map(({ name }) => name)),
  }));
}

/** "A · B", without the parts that are absent. */
export function dotted(parts: readonly (string | false | 0 | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function capital(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
