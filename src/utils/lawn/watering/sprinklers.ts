import type { Sprinkler } from '../../../types/records/zone';
import { isBelievable } from './catchCan';

/** How fast a zone's sprinkler puts water down. */
export interface SprinklerRate {
  inPerHr: number;
  /** It comes from the kind of sprinkler, and not from a catch-can test. */
  estimated: boolean;
  /** Sprinklers on a hose vary too much for one figure. `inPerHr` is the middle of this. */
  range?: readonly [slowest: number, fastest: number];
}

/** docs/weather.md gives the sources. */
const USUAL_RATES: Record<Sprinkler, Omit<SprinklerRate, 'estimated'>> = {
  spray: { inPerHr: 1.5 },
  rotor: { inPerHr: 0.6 },
  rotaryNozzle: { inPerHr: 0.5 },
  impact: { inPerHr: 0.6 },
  hoseOscillating: { inPerHr: 0.6, range: [0.2, 1] },
  hoseImpact: { inPerHr: 0.3, range: [0.1, 0.5] },
};

export function usualRate(sprinkler: Sprinkler): SprinklerRate {
  return { ...USUAL_RATES[sprinkler], estimated: true };
}

/** A believable test wins. Null with neither that nor the kind of sprinkler. */
export function sprinklerRate(
  testedInPerHr: number | undefined,
  sprinkler: Sprinkler | undefined,
): SprinklerRate | null {
  if (testedInPerHr !== undefined && isBelievable(testedInPerHr)) {
    return { inPerHr: testedInPerHr, estimated: false };
  }
  return sprinkler ? usualRate(sprinkler) : null;
}
