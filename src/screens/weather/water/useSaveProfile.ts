import type { Profile } from '../../../types/records/profile';
import { useProfile } from '../../../utils/store/records/profile';
import { useWrite } from '../../../utils/store/records/write';

/** Saves a watering setting. It rejects with a message fit to show. */
export function useSaveProfile(): (change: Partial<Profile>) => Promise<void> {
  const profile = useProfile();
  const write = useWrite();
  return change => write({ type: 'profile', data: { ...profile!, ...change }, from: profile! });
}
