import React, { type ReactElement } from 'react';
import { stepLines } from '../../../components/weather/stepWords';
import { wateringAnswer } from '../../../components/weather/wateringWords';
import type { WateringPlan } from '../../../utils/lawn/watering/planWatering';
import { useFormat } from '../../../utils/store/records/profile';
import { AnswerPanel } from '../AnswerPanel';
import { ConfirmSteps } from './ConfirmSteps';

export function WaterAnswer({
  plan,
  caveat,
}: {
  plan: WateringPlan;
  caveat: string;
}): ReactElement {
  const format = useFormat();
  const { answer, reason, steps } = wateringAnswer(plan, format);
  return (
    <>
      <AnswerPanel
        testID="water-answer"
        question="Should I water?"
        answer={answer}
        lines={stepLines(steps, plan, format)}
        reason={`${reason}${caveat}`}
      />
      <ConfirmSteps steps={steps} plan={plan} kind="main" />
    </>
  );
}
