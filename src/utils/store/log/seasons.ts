import { createSelector } from '@reduxjs/toolkit';
import type { Season } from '../../../types/records/season';
import { deviceDay, yearOf } from '../../base/dates';
import { activeSeasonYear } from '../../lawn/seasons';
import { selectProfile } from '../records/profile';
import { selectRecords } from '../records/selectors';
import type { AppState } from '../store';

/** The latest first. */
export const selectClosedSeasons = createSelector(
  [(state: AppState) => selectRecords(state, 'season')],
  seasons => seasons.filter(season => season.state === 'archived').sort((a, b) => b.year - a.year),
);

export function selectClosedSeason(state: AppState, id: string | undefined): Season | undefined {
  return selectClosedSeasons(state).find(season => season.id === id);
}

export const selectActiveSeasonYear = createSelector(
  [selectClosedSeasons, selectProfile],
  (closed, profile) =>
    activeSeasonYear(
      closed,
      yearOf(deviceDay(profile ? Date.parse(profile.createdAt) : Date.now())),
    ),
);
