import type { AreaDraft } from '../../types/calculatorDraft';
import type { Entry } from '../../types/entry';
import type { Zone } from '../../types/records/zone';
import type { LinkParams } from '../../types/routes/calculator';
import type { Given } from '../lawn/calculator/problems';
import { zonesAreaSqFt } from '../lawn/calculator/zoneShares';
import { linkNumber } from '../product/linkValues';
import { entryOf, storedOf } from '../units/entries';

export interface Area {
  sqFt: Given;
  /** In the order in which they were picked. */
  zones: Zone[];
}

export function typedArea(typed: Entry): AreaDraft {
  return { typed, zoneIds: [] };
}

/** The typed area goes, so that it can't come back unasked when a zone is deleted. */
export function pickedArea(zoneIds: string[] | null): AreaDraft {
  return { typed: entryOf(null, 'sqft'), zoneIds };
}

/** Until the user chooses, a lawn of one zone is that zone. */
export function pickedZones(zoneIds: AreaDraft['zoneIds'], zones: readonly Zone[]): Zone[] {
  if (zoneIds === null) {
    return zones.length === 1 ? [...zones] : [];
  }
  return zoneIds.flatMap(id => zones.find(zone => zone.id === id) ?? []);
}

export function readArea({ typed, zoneIds }: AreaDraft, activeZones: readonly Zone[]): Area {
  const zones = pickedZones(zoneIds, activeZones);
  return { zones, sqFt: zoneIds?.length === 0 ? storedOf(typed) : zonesAreaSqFt(zones) || null };
}

export function areaFromLink(params: LinkParams, own: AreaDraft): AreaDraft {
  const sqFt = linkNumber(params, 'area');
  return sqFt == null ? own : typedArea(entryOf(sqFt, 'sqft'));
}
