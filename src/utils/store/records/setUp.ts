import type { Place } from '../../../types/place';
import type { UnitSystem } from '../../../types/records/profile';
import type { Zone } from '../../../types/records/zone';
import { pickedArea } from '../../drafts/area';
import { persistedArea } from '../calculator/drafts';
import type { AppThunk } from '../store';
import { selectProfile } from './profile';
import { sync } from './sync';
import { accountOf, writeRecords } from './write';

/** The same on every device, so that two which set an account up at once make one zone. */
export const FIRST_ZONE_ID = 'first-zone';

/** Resolves to false, having changed nothing, if another device has already set the account up. */
export function setUpAccount(
  { zip, lat, lon }: Place,
  units: UnitSystem,
  zone: Zone,
): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, running) => {
    await dispatch(sync());
    if (selectProfile(getState())) {
      return false;
    }
    const id = accountOf(running).deviceRecords.accountId;
    const createdAt = new Date().toISOString();
    await dispatch(
      writeRecords([
        { type: 'zone', data: zone, ifAbsent: true },
        {
          type: 'profile',
          data: { id, zip, lat, lon, units, proUntil: null, createdAt },
          ifAbsent: true,
        },
      ]),
    );
    // The calculator opens on the lawn that was just measured.
    dispatch(persistedArea.update(() => pickedArea([zone.id])));
    return true;
  };
}
