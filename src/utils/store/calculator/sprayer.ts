import { createSelector } from '@reduxjs/toolkit';
import type { Mode, SprayerDraft } from '../../../types/calculatorDraft';
import { entryOf } from '../../units/entries';
import { selectProfile } from '../records/profile';
import { writeRecords } from '../records/write';
import type { AppState, AppThunk } from '../store';
import { persistedMode, persistedSprayer } from './drafts';
import { shownSprayers } from './worksheets';

/** The sprayer's fields, with the account's calibration over any that this device made alone. */
export const selectSprayer = createSelector(
  [
    (state: AppState, mode: Mode) => shownSprayers[mode].select(state),
    (state: AppState) => selectProfile(state)?.sprayerGalPer1k,
  ],
  (sprayer, calibratedGalPer1k): SprayerDraft =>
    calibratedGalPer1k === undefined ? sprayer : { ...sprayer, calibratedGalPer1k },
);

/** It goes in the profile, where there is one, so that other devices and backups have it too. */
export function saveSprayerCalibration(galPer1k: number): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const profile = selectProfile(getState());
    if (profile) {
      await dispatch(
        writeRecords([{ type: 'profile', data: { ...profile, sprayerGalPer1k: galPer1k } }]),
      );
    }
    const calibrated = (old: SprayerDraft): SprayerDraft => ({
      ...old,
      carrier: entryOf(galPer1k, 'gal_1k'),
      calibratedGalPer1k: galPer1k,
    });
    dispatch(persistedSprayer.update(calibrated));
    dispatch(shownSprayers[persistedMode.select(getState())].update(calibrated));
  };
}
