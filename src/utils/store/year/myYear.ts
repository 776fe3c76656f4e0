import { createSelector } from '@reduxjs/toolkit';
import * as z from 'zod';
import type { Day } from '../../../types/records/fields';
import type { Zone } from '../../../types/records/zone';
import {
  doneFeedSchema,
  myYearSchema,
  type DoneFeed,
  type MyYear,
  type YearDraft,
} from '../../../types/year';
import { deviceDay, yearOf } from '../../base/dates';
import { pickedArea, pickedZones } from '../../drafts/area';
import { BLANK_MIX } from '../../drafts/mix/editMix';
import { goalOf, isPlanningYear, mixFollowing, readRows } from '../../drafts/mix/readRows';
import { hasProduct, isSameYear, newYearMix } from '../../drafts/year/yearDraft';
import type { Feed } from '../../lawn/year/feeds';
import type { PastFeed } from '../../lawn/year/history';
import type { YearPlan } from '../../lawn/year/planYear';
import {
  persistedMix,
  persistedMode,
  persistedOpened,
  persistedSingles,
} from '../calculator/drafts';
import { openWorksheet } from '../calculator/open';
import { selectLibrary, selectOpened, shownAreas, shownMix } from '../calculator/worksheets';
import { definePersisted } from '../persisted';
import { persistedChanged } from '../persistedStorage';
import { selectActiveZones } from '../records/productsAndZones';
import { selectRecords } from '../records/selectors';
import type { AppStartListening, AppState, AppThunk } from '../store';

// The user's own year is a copy, so that Home keeps it while they work out other mixes in Combined.

export const persistedYear = definePersisted<MyYear>(
  'year.mine',
  myYearSchema,
  { saved: null, isShown: false, wasRemoved: false },
  { label: 'feeding plan' },
);
export const persistedDoneFeeds = definePersisted('year.done', z.array(doneFeedSchema), [], {
  label: 'list of finished feeds',
});

export const selectShownDraft = createSelector(
  [shownMix.select, shownAreas.combined.select, selectActiveZones],
  (draft, area, zones): YearDraft => {
    // The only zone is named, so that the year stays with it when a second one is added.
    const [only] = area.zoneIds === null ? pickedZones(null, zones) : [];
    return { draft, area: only ? pickedArea([only.id]) : area };
  },
);

/** With its picked products as the library now has them. */
export const selectSavedDraft = createSelector(
  [(state: AppState) => persistedYear.select(state).saved, selectLibrary],
  (saved, library): YearDraft | null =>
    saved && { draft: mixFollowing(saved.draft, library), area: saved.area },
);

export function selectIsYearInView(state: AppState): boolean {
  return persistedMode.select(state) === 'combined' && isPlanningYear(shownMix.select(state));
}

/** Makes the year in Combined the user's own, or saves an edit to it. */
export function saveShownYear(): AppThunk<void> {
  return (dispatch, getState) => {
    const shown = selectShownDraft(getState());
    const today = deviceDay(Date.now());
    dispatch(
      persistedYear.update(({ saved, isShown }) => {
        const sameLime = saved && goalOf(saved.draft).lime === goalOf(shown.draft).lime;
        const from = saved && isShown ? saved.from : today;
        const limeGoalYear = sameLime ? saved.limeGoalYear : yearOf(today);
        return { saved: { ...shown, from, limeGoalYear }, isShown: true, wasRemoved: false };
      }),
    );
  };
}

export function removeSavedYear(): AppThunk<void> {
  return persistedYear.update(() => ({ saved: null, isShown: false, wasRemoved: true }));
}

/** Brings the user's year up in Combined, or a new one. A mix that they have there stays behind it. */
export function openMyYear(): AppThunk<void> {
  return (dispatch, getState) => {
    const state = getState();
    const saved = selectSavedDraft(state);
    if (saved ? persistedYear.select(state).isShown : isPlanningYear(shownMix.select(state))) {
      return;
    }
    const draft =
      saved?.draft ??
      newYearMix(selectRecords(state, 'product'), persistedSingles.granular.select(state));
    const vacant = persistedMix.select(state) === BLANK_MIX && !selectOpened(state, 'combined');
    if (vacant && !saved) {
      dispatch(persistedMix.update(() => draft));
    } else {
      dispatch(openWorksheet('saved', { ...saved, draft }));
    }
  };
}

export function markDone(
  { nutrients, lime }: Feed,
  date: Day,
  zones: readonly Zone[],
): AppThunk<void> {
  const mark = { date, zoneIds: zones.map(({ id }) => id), nutrients, lime };
  // A double tap marks it once.
  const isRepeat = (other: DoneFeed): boolean =>
    other.date === date && other.nutrients === nutrients;
  return persistedDoneFeeds.update(marks => (marks.some(isRepeat) ? marks : [...marks, mark]));
}

export function unmarkDone({ markedOn }: PastFeed): AppThunk<void> {
  return persistedDoneFeeds.update(marks => marks.filter(({ date }) => !markedOn.includes(date)));
}

/** The user hasn't made a feed whose day has passed. Any later one that has passed is still to be asked about. */
export function markNotDone(feed: Feed, { feeds }: YearPlan, today: Day): AppThunk<void> {
  const from = feeds.find(({ date }) => date > feed.date && date < today)?.date ?? today;
  return persistedYear.update(year => ({ ...year, saved: year.saved && { ...year.saved, from } }));
}

/** As against opening a link or a feed, going back from one, or changing the area in another mode. */
function isEdit(before: AppState, after: AppState): boolean {
  const front = selectOpened(after, 'combined');
  const sameDepth = persistedOpened.select(before).length === persistedOpened.select(after).length;
  const sameSheet =
    front === selectOpened(before, 'combined') ||
    (sameDepth && front?.touched === true) ||
    shownMix.select(before) === shownMix.select(after);
  return sameSheet && persistedMode.select(after) === 'combined';
}

/** The user's first year is saved unasked, and so is each edit to it. No other year replaces it unasked. */
export function addYearListeners(startListening: AppStartListening): void {
  startListening({
    predicate: (_, state, before) => selectShownDraft(state) !== selectShownDraft(before),
    effect(action, { dispatch, getState, getOriginalState }) {
      const state = getState();
      const year = persistedYear.select(state);
      const [shown, saved] = [selectShownDraft(state), selectSavedDraft(state)];
      const isYear = isPlanningYear(shown.draft);
      const saves = saved
        ? isYear && year.isShown && isEdit(getOriginalState(), state)
        : isYear && !year.wasRemoved && hasProduct(readRows(shown.draft));
      if (saves && persistedChanged.match(action)) {
        dispatch(saveShownYear());
        return;
      }
      const isShown = isYear && saved !== null && isSameYear(shown, saved);
      dispatch(persistedYear.update(old => (old.isShown === isShown ? old : { ...old, isShown })));
    },
  });
}
