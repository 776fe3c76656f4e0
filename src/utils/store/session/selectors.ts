import type { Session } from '../../../types/auth';
import { useAppSelector } from '../hooks';
import type { AppState } from '../store';

export function useSession(): Session {
  return useAppSelector(state => state.session.now);
}

export function selectAccountId({ session: { now } }: AppState): string | null {
  return now.status === 'signedIn' ? now.userId : null;
}

export function useAccountId(): string | null {
  return useAppSelector(selectAccountId);
}
