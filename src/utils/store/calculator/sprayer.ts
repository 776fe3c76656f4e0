import { createSelector } from '@reduxjs/toolkit';
import type { SprayerDraft } from '../../../types/calculatorDraft';
import { entryOf } from '../../units/entries';
import { persistedSprayer } from './drafts';
import { selectProfile } from '../records/profile';
import type { AppState, AppThunk } from '../store';
import { writeRecords } from '../records/write';

/** The sprayer's fields, with the account's calibration over any that this device made alone. */
export const selectSprayer = createSelector(
  [persistedSprayer.select, (state: AppState) => selectProfile(state)?.sprayerGalPer1k],
  (sprayer, calibratedGalPer1k): SprayerDraft =>
    calibratedGalPer1k === undefined ? sprayer : { ...sprayer, calibratedGalPer1k },
);

/** It goes in the profile, where there is one, so that other devices and backups have it too. */
export function saveSprayerCalibration(galPer1k: number): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const profile = selectProfile(getState());
    if (profile) {
      const data = { ...profile, sprayerGalPer1k: galPer1k };
      await dispatch(writeRecords([{ type: 'profile', data }]));
    }
    const carrier = entryOf(galPer1k, 'gal_1k');
    dispatch(persistedSprayer.update(old => ({ ...old, carrier, calibratedGalPer1k: galPer1k })));
  };
}
