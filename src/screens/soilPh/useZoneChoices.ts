import type { Zone } from '../../types/records/zone';
import { useAppSelector } from '../../utils/store/hooks';
import { selectZones } from '../../utils/store/records/productsAndZones';

/** The zones to pick from. An archived one is listed only if it is the one already chosen. */
export function useZoneChoices(chosenId: string | undefined): Zone[] {
  return useAppSelector(selectZones).filter(zone => !zone.archived || zone.id === chosenId);
}
