import type { Tree } from '../../../types/records/tree';
import list from './species.json';

interface Species {
  species: string;
  commonName: string;
  kind: string;
}

export const SPECIES: readonly Species[] = list;

/** Whether this is the whole name of a species: "white oak" is, and "oak" is not. */
export function isListed(name: string): boolean {
  return SPECIES.some(({ commonName, species }) =>
    [commonName, species].some(known => known.toLowerCase() === name.toLowerCase()),
  );
}

type CareDays = NonNullable<Tree['careDays']>;

/** Starting points from common practice, which the owner edits for each tree. */
const CARE_DAYS: Record<string, CareDays> = {
  shade: { water: 14, feed: 730, prune: 730 },
  conifer: { water: 14, feed: 730, prune: 730 },
  ornamental: { water: 10, feed: 365, prune: 365 },
  fruit: { water: 7, feed: 365, prune: 365 },
  shrub: { water: 7, feed: 365, prune: 365 },
};

export function startingCareDays(species: string): CareDays {
  return CARE_DAYS[SPECIES.find(known => known.species === species)?.kind ?? 'ornamental']!;
}
