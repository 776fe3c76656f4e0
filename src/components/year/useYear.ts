import { useToday } from '../../utils/device/useNow';
import type { Lacking } from '../../utils/drafts/year/yearDraft';
import type { Feed } from '../../utils/lawn/year/feeds';
import { openFeed } from '../../utils/store/calculator/mix';
import { useAppDispatch, useAppSelector } from '../../utils/store/hooks';
import { selectMyYear, selectShownYear, type LiveYear } from '../../utils/store/year/plan';
import { useOpenMode } from '../calculator/useOpenMode';
import { useNavigate } from '../useNavigate';

/** The year in Combined, or what it still lacks. */
export function useShownYear(): LiveYear | Lacking {
  const today = useToday();
  return useAppSelector(state => selectShownYear(state, today));
}

/** The year that Home follows. Null when the user has none. */
export function useMyYear(): LiveYear | Lacking | null {
  const today = useToday();
  return useAppSelector(state => selectMyYear(state, today));
}

/** Opens a feed of one product in the calculator, and one of several in the mix sheet. */
export function useOpenFeed(): (year: LiveYear, feed: Feed) => void {
  const dispatch = useAppDispatch();
  const navigation = useNavigate();
  const openMode = useOpenMode();
  return ({ source, areaSqFt }, { portions }) => {
    const rates = portions.map(({ row, per1k }) => ({ rowId: row.id, per1k }));
    const mode = dispatch(openFeed(source, rates));
    openMode(mode);
    if (mode === 'combined' && areaSqFt !== null) {
      navigation.navigate('MixSheet');
    }
  };
}
