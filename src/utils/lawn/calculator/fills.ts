import { exceeds, sum, wholeNeeded } from '../../base/numbers';

export interface Fill {
  /** How many fills are like this one. */
  count: number;
  gal: number;
  /** One such fill's share of the whole job: of each product, and of the area. */
  share: number;
}

/** A last fill under this share of the tank is too small to measure, and too shallow to spray. */
const LEAST_LAST_FILL = 0.1;
/** Nobody's pace is steady enough to tell a job with this much less water from the whole. */
const SPARABLE_WATER = 0.02;

/** As few fills as will hold it, all alike. */
export function evenFills(totalGal: number, holdsGal: number): Fill[] {
  const count = wholeNeeded(totalGal / holdsGal);
  return [{ count, gal: totalGal / count, share: 1 / count }];
}

/**
 * The full fills, then the last part-fill. With no tank size, the job is one fill. `keepStrength` is
 * for a rate per gallon, where no water may be left out.
 */
export function fillsFor(
  sprayGal: number,
  tankGal: number | null,
  { keepStrength = false } = {},
): Fill[] {
  const size = tankGal ?? sprayGal;
  const count = wholeNeeded(sprayGal / size) - 1;
  const restGal = sprayGal - count * size;
  const tiny = restGal < size * LEAST_LAST_FILL;
  if (tiny && !keepStrength && restGal <= sprayGal * SPARABLE_WATER) {
    return [{ count, gal: size, share: 1 / count }];
  }
  if (tiny || count === 0 || !exceeds(size, restGal)) {
    return evenFills(sprayGal, size);
  }
  return [
    { count, gal: size, share: size / sprayGal },
    { count: 1, gal: restGal, share: restGal / sprayGal },
  ];
}

export function fillCount(fills: readonly Fill[]): number {
  return sum(fills.map(fill => fill.count));
}

/** A product's amount, or the area, that falls to one fill. */
export function inFill(fill: Fill, total: number): number {
  return total * fill.share;
}

export function filledGal(fills: readonly Fill[]): number {
  return sum(fills.map(({ count, gal }) => count * gal));
}
