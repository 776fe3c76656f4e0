import { createSelector } from '@reduxjs/toolkit';
import type { Zone } from '../../types/records/zone';
import { byName } from '../services/search';
import { selectRecords } from './records';
import { useAppSelector, type AppState } from './store';

export const selectActiveZones = createSelector(
  [(state: AppState) => selectRecords(state, 'zone')],
  zones => zones.filter(zone => !zone.archived).sort(byName),
);

/** The zones that can be picked, by name. */
export function useActiveZones(): readonly Zone[] {
  return useAppSelector(selectActiveZones);
}
