import type { Application } from '../types/records/application';
import { openApplications } from '../utils/store/openApplications';
import { useAppDispatch } from '../utils/store/store';
import { useOpenMode } from './calculator/useOpenMode';

/** Opens a logged entry in the calculator, or a logged mix in combined mode. */
export function useReopen(): (applications: Application[]) => void {
  const dispatch = useAppDispatch();
  const open = useOpenMode();
  return applications => open(dispatch(openApplications(applications)));
}
