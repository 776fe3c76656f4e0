import type { Zone } from '../../../types/records/zone';
import { sum, wholeNeeded } from '../../base/numbers';

export interface ZoneShare {
  zone: Zone;
  amount: number;
  /** The fill in which the zone is finished, from 1, and what should then be left in it. */
  fill: number;
  left: number;
}

export function zonesAreaSqFt(zones: readonly Zone[]): number {
  return sum(zones.map(zone => zone.areaSqFt));
}

/** Checkpoints for working through the zones in order: `total` is split by area. */
export function zoneShares(zones: readonly Zone[], total: number, fillSize = total): ZoneShare[] {
  const areaSqFt = zonesAreaSqFt(zones);
  let used = 0;
  return zones.map(zone => {
    const amount = (total * zone.areaSqFt) / areaSqFt;
    used += amount;
    const fill = wholeNeeded(used / fillSize);
    const left = Math.min(total, fill * fillSize) - used;
    return { zone, amount, fill, left: left > total * 1e-9 ? left : 0 };
  });
}
