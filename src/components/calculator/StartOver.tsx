import React, { type ReactElement } from 'react';
import type { Mode } from '../../types/calculatorDraft';
import { startOver } from '../../utils/store/calculator/open';
import { useAppDispatch } from '../../utils/store/hooks';
import { IconButton } from '../ui/Button';
import { useToast } from '../ui/Toast';

export function StartOver({ mode }: { mode: Mode }): ReactElement {
  const dispatch = useAppDispatch();
  const toast = useToast();
  const clear = (): void => {
    const undo = dispatch(startOver(mode));
    if (undo) {
      toast('Cleared.', { label: 'Undo', onPress: undo });
    }
  };
  return <IconButton icon="restart" label="Start over" tone="onEnamel" onPress={clear} />;
}
