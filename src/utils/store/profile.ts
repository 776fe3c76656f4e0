import type { Profile } from '../../types/records/profile';
import { locale } from '../device/locale';
import { FORMATS, type Format } from '../units/format';
import { selectRecords } from './records';
import { useAppSelector, type AppState } from './store';

/** Undefined before Onboarding, and in the calculator that opens offline with no account. */
export function selectProfile(state: AppState): Profile | undefined {
  return selectRecords(state, 'profile')[0];
}

export function useProfile(): Profile | undefined {
  return useAppSelector(selectProfile);
}

export function useFormat(): Format {
  return useAppSelector(state => FORMATS[selectProfile(state)?.units ?? locale.units]);
}
