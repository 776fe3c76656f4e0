export interface Grass {
  name: string;
  /** lb per 1,000 sq ft, from the extension services named in docs/formulas.md. */
  yearlyNLbPer1k: readonly [low: number, high: number];
  /** Water use as a share of reference evapotranspiration (UC ANR). */
  cropCoefficient: number;
}

const COOL_SEASON = 0.8;
const WARM_SEASON = 0.6;

/** A zone's `grassType` holds one of these names. */
export const GRASSES: readonly Grass[] = [
  { name: 'Kentucky bluegrass', yearlyNLbPer1k: [2, 4], cropCoefficient: COOL_SEASON },
  { name: 'Perennial ryegrass', yearlyNLbPer1k: [2, 4], cropCoefficient: COOL_SEASON },
  { name: 'Tall fescue', yearlyNLbPer1k: [2, 4], cropCoefficient: COOL_SEASON },
  { name: 'Fine fescue', yearlyNLbPer1k: [1, 2], cropCoefficient: COOL_SEASON },
  { name: 'Bermuda', yearlyNLbPer1k: [2, 5], cropCoefficient: WARM_SEASON },
  { name: 'St. Augustine', yearlyNLbPer1k: [2, 4], cropCoefficient: WARM_SEASON },
  { name: 'Zoysia', yearlyNLbPer1k: [2, 4], cropCoefficient: WARM_SEASON },
  { name: 'Bahia', yearlyNLbPer1k: [2, 4], cropCoefficient: WARM_SEASON },
  { name: 'Centipede', yearlyNLbPer1k: [1, 2], cropCoefficient: WARM_SEASON },
  { name: 'Buffalo', yearlyNLbPer1k: [1, 2], cropCoefficient: WARM_SEASON },
];

export function grassNamed(grassType: string | null): Grass | undefined {
  return GRASSES.find(grass => grass.name === grassType);
}
