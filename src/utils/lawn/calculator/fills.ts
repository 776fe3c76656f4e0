import { sum } from '../../base/numbers';

export interface Fill {
  /** How many fills are like this one. */
  count: number;
  full: boolean;
  gal: number;
  /** One such fill's share of the whole job: of each product, and of the area. */
  share: number;
}

/** The full fills, then the last part-fill. With no tank size, the job is one batch. */
export function fillsFor(sprayGal: number, tankGal: number | null): Fill[] {
  const size = tankGal ?? sprayGal;
  const count = Math.floor((sprayGal / size) * (1 + 1e-9));
  const restGal = sprayGal - count * size;
  return [
    { count, full: tankGal !== null, gal: size },
    { count: restGal > sprayGal * 1e-9 ? 1 : 0, full: false, gal: restGal },
  ]
    .filter(fill => fill.count > 0)
    .map(fill => ({ ...fill, share: fill.gal / sprayGal }));
}

export function fillCount(fills: readonly Fill[]): number {
  return sum(fills.map(fill => fill.count));
}

/** A product's amount, or the area, that falls to one fill. */
export function inFill(fill: Fill, total: number): number {
  return total * fill.share;
}
