import React, { lazy, Suspense, type ReactElement } from 'react';
import { useAppSelector } from '../../utils/store/hooks';
import { persistedYear } from '../../utils/store/year/myYear';
import { ListRow } from '../ui/ListRow';
import { useNavigate } from '../useNavigate';
import { useOpenMyYear } from './useOpenMyYear';

// The planner stays out of the first load.
const NextFeed = lazy(async () => ({ default: (await import('./NextFeed')).NextFeed }));

/** For Home: the next feed of the user's own year, or the way to plan one. */
export function NextFeedLine(): ReactElement {
  const navigation = useNavigate();
  const start = useOpenMyYear();
  const open = (): void => navigation.navigate('Year');
  const planned = useAppSelector(state => persistedYear.select(state).saved !== null);
  return planned ? (
    <Suspense fallback={<ListRow icon="calendar-check" title="Your feeding plan" onPress={open} />}>
      <NextFeed onPress={open} />
    </Suspense>
  ) : (
    <ListRow
      icon="calendar-plus"
      title="Plan the year’s feeding"
      detail="Dates, amounts and bags to buy, with or without a soil test."
      onPress={start}
    />
  );
}
