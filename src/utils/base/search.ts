const plain = (text: string): string =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[‐-―−]/g, '-')
    .replace(/’/g, "'")
    .toLowerCase();

let collator: Intl.Collator | undefined;

/** "Zone 2" comes before "Zone 10". */
export function byName(a: { name: string }, b: { name: string }): number {
  return (collator ??= new Intl.Collator(undefined, { numeric: true })).compare(a.name, b.name);
}

/** Finds the items that hold every word of a query, whatever its case, accents or dashes. */
export function searchIn<Item>(
  items: readonly Item[],
  wordsOf: (item: Item) => string,
): (query: string) => Item[] {
  let texts: string[] | undefined;
  return query => {
    const words = plain(query).split(/\s+/).filter(Boolean);
    return items.filter((_, index) =>
      words.every(word =>
        (texts ??= items.map(item => plain(wordsOf(item))))[index]!.includes(word),
      ),
    );
  };
}
