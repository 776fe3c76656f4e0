import { useAppDispatch } from '../../utils/store/hooks';
import { openMyYear } from '../../utils/store/year/myYear';
import { useOpenMode } from '../calculator/useOpenMode';

/** Shows the user's own year, or starts one. */
export function useOpenMyYear(): () => void {
  const dispatch = useAppDispatch();
  const openMode = useOpenMode();
  return () => {
    dispatch(openMyYear());
    openMode('combined');
  };
}
