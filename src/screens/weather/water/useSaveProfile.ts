import { useAttempt } from '../../../components/ui/Toast';
import type { Profile } from '../../../types/records/profile';
import { useProfile } from '../../../utils/store/records/profile';
import { useWrite } from '../../../utils/store/records/write';

/** Saves a watering setting at once. Resolves to whether it worked. */
export function useSaveProfile(): (change: Partial<Profile>) => Promise<boolean> {
  const profile = useProfile();
  const write = useWrite();
  const attempt = useAttempt();
  return change => attempt(() => write({ type: 'profile', data: { ...profile!, ...change } }));
}
