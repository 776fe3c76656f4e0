import type { LogDraft } from '../../types/logDraft';
import { useSetPersisted } from '../../utils/store/persisted';
import { persistedLogDraft } from '../../utils/store/log/logDraft';
import { useNavigate } from '../useNavigate';

export function useStartLog(): (draft: LogDraft) => void {
  const navigation = useNavigate();
  const keep = useSetPersisted(persistedLogDraft);
  return draft => {
    keep(draft);
    navigation.navigate('LogApplication', { from: 'calculator' });
  };
}
