export type GrassSeason = 'cool' | 'warm';

export interface Grass {
  /** Links and the year's plan name a grass by this. */
  id: string;
  name: string;
  season: GrassSeason;
  /** lb per 1,000 sq ft, from the extension services named in docs/formulas.md. */
  yearlyNLbPer1k: readonly [low: number, high: number];
  /** Water use as a share of reference evapotranspiration (UC ANR). */
  cropCoefficient: number;
}

const CROP_COEFFICIENTS: Record<GrassSeason, number> = { cool: 0.8, warm: 0.6 };

function grass(
  id: string,
  name: string,
  season: GrassSeason,
  yearlyNLbPer1k: Grass['yearlyNLbPer1k'],
): Grass {
  return { id, name, season, yearlyNLbPer1k, cropCoefficient: CROP_COEFFICIENTS[season] };
}

/** A zone's `grassType` holds one of these names. */
export const GRASSES: readonly Grass[] = [
  grass('bluegrass', 'Kentucky bluegrass', 'cool', [2, 4]),
  grass('ryegrass', 'Perennial ryegrass', 'cool', [2, 4]),
  grass('tallFescue', 'Tall fescue', 'cool', [2, 4]),
  grass('fineFescue', 'Fine fescue', 'cool', [1, 2]),
  grass('bermuda', 'Bermuda', 'warm', [2, 5]),
  grass('stAugustine', 'St. Augustine', 'warm', [2, 4]),
  grass('zoysia', 'Zoysia', 'warm', [2, 4]),
  grass('bahia', 'Bahia', 'warm', [2, 4]),
  grass('centipede', 'Centipede', 'warm', [1, 2]),
  grass('buffalo', 'Buffalo', 'warm', [1, 2]),
];

/** A year can also be planned for a mixed lawn, or by someone who knows only the kind of grass. */
export const PLANNED_GRASSES: readonly Grass[] = [
  grass('cool', 'Cool-season grass', 'cool', [2, 4]),
  grass('warm', 'Warm-season grass', 'warm', [2, 4]),
  ...GRASSES,
];

export function grassNamed(grassType: string | null): Grass | undefined {
  return GRASSES.find(({ name }) => name === grassType);
}

export function grassWithId(grassId: string | null): Grass | undefined {
  return PLANNED_GRASSES.find(({ id }) => id === grassId);
}

/** The zones' grass. Of several of one season, the one that takes the least nitrogen. */
export function grassOfZones(zones: readonly { grassType: string | null }[]): Grass | undefined {
  const named = zones.flatMap(({ grassType }) => grassNamed(grassType) ?? []);
  const [lightest] = named.sort((a, b) => a.yearlyNLbPer1k[1] - b.yearlyNLbPer1k[1]);
  return named.every(({ season }) => season === lightest?.season) ? lightest : undefined;
}
