import { createSelector } from '@reduxjs/toolkit';
import type { SingleDraft, SprayerDraft } from '../../../types/calculatorDraft';
import type { Form } from '../../../types/records/product';
import type { Area } from '../../drafts/area';
import { questionOf } from '../../drafts/single/readSingle';
import { singleToLog } from '../../drafts/toLog';
import { calculate, type Outcome, type Question } from '../../lawn/calculator/calculate';
import type { Blocker } from '../../lawn/calculator/problems';
import { useAppSelector } from '../hooks';
import type { AppState } from '../store';
import { persistedMode } from './drafts';
import { selectArea, shownSingles, shownSprayers } from './worksheets';

export interface Calculation {
  draft: SingleDraft;
  area: Area;
  sprayer: SprayerDraft;
  question: Question;
  outcome: Outcome;
}

export function selectForm(state: AppState): Form {
  const mode = persistedMode.select(state);
  return mode === 'combined' ? 'granular' : mode;
}

/** Worked out once for each change, however many parts of the screen show it. */
export const selectCalculation = createSelector(
  [
    (state: AppState) => shownSingles[selectForm(state)].select(state),
    state => selectArea(state, selectForm(state)),
    state => shownSprayers[selectForm(state)].select(state),
  ],
  (draft, area, sprayer): Calculation => {
    const question = questionOf(draft, area.sqFt, sprayer);
    return { draft, area, sprayer, question, outcome: calculate(question) };
  },
);

export function useCalculation(): Calculation {
  return useAppSelector(selectCalculation);
}

/** What "Log this" would log. Null while there is no answer. */
export const selectSingleLog = createSelector([selectCalculation], ({ draft, outcome, area }) =>
  outcome.kind === 'blocked' ? null : singleToLog(draft, outcome, area.zones),
);

export function selectBlocker(state: AppState): Blocker | null {
  const { outcome } = selectCalculation(state);
  return outcome.kind === 'blocked' ? outcome.blocker : null;
}
