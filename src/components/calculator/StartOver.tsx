import React, { memo, type ReactElement } from 'react';
import { useAppDispatch } from '../../utils/store/hooks';
import type { Persisted } from '../../utils/store/persisted';
import { IconButton } from '../ui/Button';
import { useToast } from '../ui/Toast';

interface Props<Draft> {
  persisted: Persisted<Draft>;
  blank: Draft;
}

function StartOverButton<Draft>({ persisted, blank }: Props<Draft>): ReactElement {
  const dispatch = useAppDispatch();
  const toast = useToast();
  const clear = (): void =>
    dispatch(
      persisted.update(old => {
        toast('Cleared.', { label: 'Undo', onPress: () => dispatch(persisted.update(() => old)) });
        return blank;
      }),
    );
  return <IconButton icon="restart" label="Start over" tone="onEnamel" onPress={clear} />;
}

export const StartOver = memo(StartOverButton) as typeof StartOverButton;
