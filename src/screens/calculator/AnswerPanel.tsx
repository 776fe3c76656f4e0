import React, { type ReactElement } from 'react';
import { blockerHeadline, blockerLine } from '../../components/calculator/blockerWords';
import { Instruction } from '../../components/calculator/Instruction';
import { PinnedAnswer } from '../../components/calculator/PinnedAnswer';
import { productNotices } from '../../components/product/figureWords';
import { unstatedNutrients } from '../../utils/lawn/calculator/material';
import { useCalculation } from '../../utils/store/calculator/calculation';
import { useFormat } from '../../utils/store/records/profile';
import { answerWords } from './answerWords';
import { useAnswerNotices } from './useAnswerNotices';
import { useProductEdit } from './useProductEdit';

export function AnswerPanel(): ReactElement {
  const format = useFormat();
  const { draft, outcome } = useCalculation();
  const edit = useProductEdit(draft.form);
  const notices = useAnswerNotices();
  const delivered =
    outcome.kind === 'answer' && outcome.nutrients
      ? {
          total: outcome.nutrients,
          parts: [outcome.nutrients],
          unstated: unstatedNutrients(outcome.material),
        }
      : null;
  return (
    <PinnedAnswer
      delivered={delivered}
      notices={[...productNotices(draft, edit, format), ...notices]}
    >
      {outcome.kind === 'blocked' ? (
        <Instruction
          answered={false}
          headline={blockerHeadline(outcome.blocker)}
          line={blockerLine(outcome.blocker, format)}
        />
      ) : (
        <Instruction answered {...answerWords(outcome, draft, format)} />
      )}
    </PinnedAnswer>
  );
}
