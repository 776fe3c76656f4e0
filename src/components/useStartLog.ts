import type { LogDraft } from '../types/logDraft';
import { useSetKept } from '../utils/store/kept';
import { keptLogDraft } from '../utils/store/logDraft';
import { useGo } from './useGo';

export function useStartLog(): (draft: LogDraft) => void {
  const go = useGo();
  const keep = useSetKept(keptLogDraft);
  return draft => {
    keep(draft);
    go.navigate('LogApplication', { from: 'calculator' });
  };
}
