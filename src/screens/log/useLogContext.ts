import { useToday } from '../../utils/device/useNow';
import type { LogContext } from '../../utils/drafts/log/logValues';
import { useAppSelector } from '../../utils/store/hooks';
import { selectLogContext } from '../../utils/store/log/selectors';

export function useLogContext(): LogContext {
  const today = useToday();
  return useAppSelector(state => selectLogContext(state, today));
}
