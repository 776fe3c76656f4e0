import React, { type ReactElement } from 'react';
import { JOB_NAMES, sprayAnswer } from '../../../components/weather/sprayWords';
import type { Job } from '../../../types/job';
import type { Day } from '../../../types/records/fields';
import { bestWindow, type SprayDay } from '../../../utils/lawn/spray/sprayDays';
import { useFormat } from '../../../utils/store/records/profile';
import { AnswerPanel } from '../AnswerPanel';

interface Props {
  days: readonly SprayDay[];
  job: Job;
  today: Day;
  caveat: string;
}

export function SprayAnswer({ days, job, today, caveat }: Props): ReactElement {
  const { answer, reason } = sprayAnswer(bestWindow(days), today, useFormat());
  return (
    <AnswerPanel
      testID="spray-answer"
      question={`When should I ${job === 'anySpray' ? 'spray' : `put down ${JOB_NAMES[job]}`}?`}
      answer={answer}
      reason={`${reason}${caveat}`}
    />
  );
}
