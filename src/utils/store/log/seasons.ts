import { createSelector } from '@reduxjs/toolkit';
import type { Application } from '../../../types/records/application';
import type { Names } from '../../lawn/log/seasonNames';
import { closedSeasonOf, closedSeasonsOf, seasonsOf, type ClosedSeason } from '../../lawn/seasons';
import { selectProductsById, selectZonesById } from '../records/productsAndZones';
import { selectRecords } from '../records/selectors';
import type { AppState } from '../store';

export const selectClosedSeasons = createSelector(
  [(state: AppState) => selectRecords(state, 'season')],
  closedSeasonsOf,
);

export function selectClosedSeasonOf(state: AppState, log: Application): ClosedSeason | undefined {
  return closedSeasonOf(log, selectClosedSeasons(state));
}

export const selectSeasons = createSelector(
  [
    (state: AppState) => selectRecords(state, 'application'),
    selectClosedSeasons,
    (_: AppState, thisYear: number) => thisYear,
  ],
  seasonsOf,
);

export const selectCurrentNames = createSelector(
  [selectZonesById, selectProductsById],
  (zones, products): Names => ({ zones, products }),
);
