import { useMemo } from 'react';
import type { SingleDraft } from '../../types/calculatorDraft';
import type { Zone } from '../../types/records/zone';
import { calculate, type Outcome, type Question } from '../../utils/lawn/calculator/calculate';
import { questionOf } from '../../utils/services/calculator/readSingle';
import {
  keptMode,
  keptSingles,
  keptSprayer,
  useArea,
  useDraft,
  type Change,
} from '../../utils/store/calculator';
import { useAppSelector } from '../../utils/store/store';

export interface Calculation {
  draft: SingleDraft;
  change: Change<SingleDraft>;
  zones: Zone[];
  question: Question;
  outcome: Outcome;
}

export function useCalculation(): Calculation {
  const mode = useAppSelector(keptMode.select);
  const [draft, change] = useDraft(keptSingles[mode === 'combined' ? 'granular' : mode]);
  const sprayer = useAppSelector(keptSprayer.select);
  const { sqFt, zones } = useArea();
  return useMemo(() => {
    const question = questionOf(draft, sqFt, sprayer);
    return { draft, change, zones, question, outcome: calculate(question) };
  }, [change, draft, sprayer, sqFt, zones]);
}
