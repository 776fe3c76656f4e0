import type { Application } from '../../types/records/application';
import { openApplications } from '../../utils/store/calculator/open';
import { useAppDispatch } from '../../utils/store/hooks';
import { useOpenMode } from './useOpenMode';

/** Opens a logged entry in the calculator, or a logged mix in combined mode. */
export function useReopen(): (applications: Application[]) => void {
  const dispatch = useAppDispatch();
  const open = useOpenMode();
  return applications => open(dispatch(openApplications(applications)));
}
