import type { Season } from '../../types/records/season';

export function seasonIdOf(year: number): string {
  return `season-${year}`;
}

/** The year after the last closed season, or else the account's first year. */
export function activeSeasonYear(closed: readonly Season[], firstYear: number): number {
  return closed.length > 0 ? Math.max(...closed.map(season => season.year)) + 1 : firstYear;
}
