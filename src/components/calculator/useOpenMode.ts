import type { Mode } from '../../types/calculatorDraft';
import { persistedMode } from '../../utils/store/calculator/drafts';
import { useSetPersisted } from '../../utils/store/persisted';
import { useNavigate } from '../useNavigate';

/** Shows the calculator in that mode, from anywhere. */
export function useOpenMode(): (mode: Mode) => void {
  const navigation = useNavigate();
  const setMode = useSetPersisted(persistedMode);
  return mode => {
    setMode(mode);
    const screen = mode === 'combined' ? 'Combined' : 'Single';
    navigation.navigate('Tabs', { screen: 'Calculator', params: { screen } }, { pop: true });
  };
}
