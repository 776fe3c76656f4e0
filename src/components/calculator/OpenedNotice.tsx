import React, { type ReactNode } from 'react';
import { useStore } from 'react-redux';
import type { Mode, Opened } from '../../types/calculatorDraft';
import { adoptOpened, closeOpened } from '../../utils/store/calculator/open';
import { selectOpened } from '../../utils/store/calculator/worksheets';
import { useAppDispatch, useAppSelector } from '../../utils/store/hooks';
import type { AppState } from '../../utils/store/store';
import { selectIsYearInView } from '../../utils/store/year/myYear';
import { useToast } from '../ui/Toast';
import { useNavigate } from '../useNavigate';
import { Notices } from './Notices';
import { useOpenMode } from './useOpenMode';

const SOURCES: Record<Opened['source'], string> = {
  link: 'From a link. Your own figures are unchanged.',
  log: 'This is what you logged.',
  saved: 'This is one that you saved.',
  feed: 'This is one feed of your year.',
};

/** Says that what is showing isn't the user's own work, and leads back to that. */
export function OpenedNotice({ mode }: { mode: Mode }): ReactNode {
  const dispatch = useAppDispatch();
  const store = useStore<AppState>();
  const navigation = useNavigate();
  const toast = useToast();
  const openMode = useOpenMode();
  const source = useAppSelector(state => selectOpened(state, mode)?.source);
  if (!source) {
    return null;
  }
  const back = {
    label: source === 'feed' ? 'Back to my year' : 'Back to my calculation',
    onPress() {
      openMode(dispatch(closeOpened(mode)));
      if (source === 'feed' && !selectIsYearInView(store.getState())) {
        navigation.navigate('Year');
      }
    },
  };
  const adopt = {
    label: 'Make it mine',
    onPress: () =>
      toast('It is now for your own lawn and sprayer.', {
        label: 'Undo',
        onPress: dispatch(adoptOpened(mode)),
      }),
  };
  return (
    <Notices
      notices={[
        {
          tone: 'water',
          flag: '',
          text: SOURCES[source],
          actions: source === 'link' ? [back, adopt] : [back],
        },
      ]}
    />
  );
}
