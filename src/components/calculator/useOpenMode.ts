import { useCallback } from 'react';
import type { Mode } from '../../types/calculatorDraft';
import { keptMode } from '../../utils/store/calculator';
import { useSetKept } from '../../utils/store/kept';
import { useGo } from '../useGo';

/** Shows the calculator in that mode, from anywhere. */
export function useOpenMode(): (mode: Mode) => void {
  const go = useGo();
  const setMode = useSetKept(keptMode);
  return useCallback(
    mode => {
      setMode(mode);
      const screen = mode === 'combined' ? 'Combined' : 'Single';
      go.navigate('Tabs', { screen: 'Calculator', params: { screen } }, { pop: true });
    },
    [go, setMode],
  );
}
