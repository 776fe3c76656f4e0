import type { Profile } from '../../../types/records/profile';
import { locale } from '../../device/locale';
import { formatFor, type Format } from '../../units/format';
import { useAppSelector } from '../hooks';
import type { AppState } from '../store';
import { selectRecords } from './selectors';

/** Undefined before Onboarding, and in the calculator that opens offline with no account. */
export function selectProfile(state: AppState): Profile | undefined {
  return selectRecords(state, 'profile')[0];
}

export function useProfile(): Profile | undefined {
  return useAppSelector(selectProfile);
}

const FORMATS = { imperial: formatFor('imperial', locale), metric: formatFor('metric', locale) };

export function selectFormat(state: AppState): Format {
  return FORMATS[selectProfile(state)?.units ?? locale.units];
}

export function useFormat(): Format {
  return useAppSelector(selectFormat);
}
