import { createSelector } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import type { SingleDraft } from '../../../types/calculatorDraft';
import type { Form } from '../../../types/records/product';
import type { Zone } from '../../../types/records/zone';
import { questionOf } from '../../drafts/readSingle';
import { calculate, type Outcome, type Question } from '../../lawn/calculator/calculate';
import type { Blocker } from '../../lawn/calculator/problems';
import { useAppSelector } from '../hooks';
import type { AppState } from '../store';
import { persistedMode, persistedSingles, persistedSprayer, selectArea } from './drafts';

// Each part of the screen subscribes for itself, so that a keystroke redraws only what it changes.

export interface Calculation {
  draft: SingleDraft;
  zones: Zone[];
  question: Question;
  outcome: Outcome;
}

export function selectForm(state: AppState): Form {
  const mode = persistedMode.select(state);
  return mode === 'combined' ? 'granular' : mode;
}

export const selectCalculation = createSelector(
  [
    (state: AppState) => persistedSingles[selectForm(state)].select(state),
    persistedSprayer.select,
    selectArea,
  ],
  (draft, sprayer, { sqFt, zones }): Calculation => {
    const question = questionOf(draft, sqFt, sprayer);
    return { draft, zones, question, outcome: calculate(question) };
  },
);

export function useCalculation(): Calculation {
  return useAppSelector(selectCalculation);
}

export function useBlocker(): Blocker | null {
  return useAppSelector(state => {
    const { outcome } = selectCalculation(state);
    return outcome.kind === 'blocked' ? outcome.blocker : null;
  }, shallowEqual);
}
