import React, { memo, type ReactElement } from 'react';
import type { Kept } from '../../utils/store/kept';
import { useAppDispatch } from '../../utils/store/store';
import { IconButton } from '../Button';
import { useToast } from '../Toast';

interface Props<Draft> {
  kept: Kept<Draft>;
  blank: Draft;
}

function StartOverButton<Draft>({ kept, blank }: Props<Draft>): ReactElement {
  const dispatch = useAppDispatch();
  const toast = useToast();
  const clear = (): void =>
    dispatch(
      kept.update(old => {
        toast('Cleared.', { label: 'Undo', onPress: () => dispatch(kept.update(() => old)) });
        return blank;
      }),
    );
  return <IconButton icon="restart" label="Start over" tone="onEnamel" onPress={clear} />;
}

export const StartOver = memo(StartOverButton) as typeof StartOverButton;
