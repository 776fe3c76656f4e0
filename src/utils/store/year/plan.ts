import { createSelector } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import type { Day } from '../../../types/records/fields';
import type { Zone } from '../../../types/records/zone';
import type { SavedYear, YearDraft } from '../../../types/year';
import { yearOf } from '../../base/dates';
import { pickedZones, readArea } from '../../drafts/area';
import { builtInRow, readYear, type Lacking } from '../../drafts/year/yearDraft';
import { checkedArea } from '../../lawn/calculator/guards';
import { orBlocked } from '../../lawn/calculator/problems';
import { rulesFor } from '../../lawn/localRules/exceptions';
import { gapsIn } from '../../lawn/year/gaps';
import { historyOf } from '../../lawn/year/history';
import { planYear, type YearPlan, type YearQuestion } from '../../lawn/year/planYear';
import { storedOf } from '../../units/entries';
import { persistedSprayer } from '../calculator/drafts';
import { selectActiveZones, selectProductsById } from '../records/productsAndZones';
import { selectProfile } from '../records/profile';
import { selectRecords } from '../records/selectors';
import type { AppState } from '../store';
import { persistedDoneFeeds, persistedYear, selectSavedDraft, selectShownDraft } from './myYear';
import { persistedRuleAnswers } from './ruleAnswers';

/** A year worked out for the user's lawn, with what it was worked out from. */
export interface LiveYear {
  source: YearDraft;
  /** It is the one that Home follows. */
  isMine: boolean;
  /** Null while the area is missing or wrong. The plan then gives rates. */
  areaSqFt: number | null;
  zones: readonly Zone[];
  question: YearQuestion;
  plan: YearPlan;
}

type SelectYear = (state: AppState, today: Day) => LiveYear | Lacking;

const selectToday = (_: AppState, today: Day): Day => today;
const selectSaved = (state: AppState): SavedYear | null => persistedYear.select(state).saved;

function yearSelector(
  selectSource: (state: AppState) => YearDraft,
  selectProgress: (state: AppState) => SavedYear | null,
): SelectYear {
  const selectZones = createSelector(
    [(state: AppState) => selectSource(state).area.zoneIds, selectActiveZones],
    pickedZones,
    {
      // Each key typed into the area makes a new empty list, and that must not plan the year again.
      memoizeOptions: { resultEqualityCheck: shallowEqual },
    },
  );

  const selectHistory = createSelector(
    [
      selectZones,
      selectActiveZones,
      (state: AppState) => selectRecords(state, 'application'),
      selectProductsById,
      persistedDoneFeeds.select,
    ],
    // A typed area could be any part of the lawn, so every zone's feeds count.
    (picked, all, logs, products, marks) =>
      historyOf(picked.length > 0 ? picked : all, { logs, products, marks }),
  );

  const selectSite = createSelector(
    [selectProfile, selectZones, persistedRuleAnswers.select, selectToday],
    (profile, zones, answers, today) => ({
      location: profile ?? null,
      rules: rulesFor({ zip: profile?.zip ?? '', answers, zones }, today),
      today,
    }),
  );

  const selectPlanned = createSelector(
    [
      (state: AppState) => selectSource(state).draft,
      selectZones,
      selectSite,
      selectHistory,
      (state: AppState) => storedOf(persistedSprayer.select(state).carrier),
      (state: AppState, today: Day) => selectProgress(state)?.from ?? today,
      (state: AppState, today: Day) => selectProgress(state)?.limeGoalYear ?? yearOf(today),
    ],
    (draft, zones, site, history, carrierGalPer1k, from, limeGoalYear) => {
      const asked = readYear(draft, zones);
      if (typeof asked === 'string') {
        return asked;
      }
      const question = { ...asked, ...site, history, carrierGalPer1k, from, limeGoalYear };
      return { question, plan: planYear(question) };
    },
  );

  return createSelector(
    [
      selectPlanned,
      selectSource,
      selectZones,
      selectActiveZones,
      (state: AppState) => selectProgress(state) !== null,
    ],
    (planned, source, zones, allZones, isMine) => {
      const sqFt = orBlocked(() => checkedArea(readArea(source.area, allZones).sqFt));
      const areaSqFt = typeof sqFt === 'number' ? sqFt : null;
      return typeof planned === 'string'
        ? planned
        : { ...planned, source, zones, areaSqFt, isMine };
    },
  );
}

const selectIsMine = (state: AppState): boolean => persistedYear.select(state).isShown;

/** The year in Combined. */
export const selectShownYear = yearSelector(selectShownDraft, state =>
  selectIsMine(state) ? selectSaved(state) : null,
);

const selectSavedYear = yearSelector(state => selectSavedDraft(state)!, selectSaved);

export function selectMyYear(state: AppState, today: Day): LiveYear | Lacking | null {
  return (
    selectSaved(state) && (selectIsMine(state) ? selectShownYear : selectSavedYear)(state, today)
  );
}

/** Apart from the plan, since it plans again with each built-in and Home has no use for it. */
export const gapsOf = createSelector(
  [(year: LiveYear) => year.plan, year => year.question],
  (plan, question) => gapsIn(plan, question, builtInRow),
);
