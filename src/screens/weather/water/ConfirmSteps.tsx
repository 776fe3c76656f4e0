import React, { type ReactElement } from 'react';
import { Button } from '../../../components/ui/Button';
import { dayWord } from '../../../components/weather/timeWords';
import { entriesFor } from '../../../utils/lawn/watering/entries';
import { canConfirm, type ZoneStep } from '../../../utils/lawn/watering/nextSteps';
import type { PlanDay } from '../../../utils/lawn/watering/planDay';
import type { WateringPlan } from '../../../utils/lawn/watering/planWatering';
import { inchesPerRun } from '../../../utils/lawn/watering/step';
import { useFormat } from '../../../utils/store/records/profile';
import { useWateringEntries } from '../WateringEntries';

const TIMER_LABELS: Partial<Record<PlanDay['action'], string>> = {
  timerSkip: 'I’ll skip it',
  timerCut: 'I’ll cut it',
  timerAdd: 'I’ll add it',
  timerRun: 'I’ll put it back',
};

interface Props {
  /** They share their day and their action. */
  steps: readonly ZoneStep[];
  plan: WateringPlan;
  kind: 'main' | 'plain';
}

/** One tap that tells the plan its steps were followed. Nothing until they can have been. */
export function ConfirmSteps({ steps, plan, kind }: Props): ReactElement | null {
  const format = useFormat();
  const { edit, settling } = useWateringEntries();
  const ready = steps.filter(step => canConfirm(step, plan.today));
  const day = ready[0]?.day;
  if (!day) {
    return null;
  }
  const timerLabel = TIMER_LABELS[day.action];
  const when = dayWord(day.date, plan.today);
  const given = ready.length > 1 ? `${ready.length} zones` : format.depthInWords(inchesPerRun(day));
  const confirm = (): unknown =>
    edit(
      { add: ready.flatMap(step => entriesFor(plan, step, new Date().toISOString())) },
      timerLabel ? `Got it. Now change the timer for ${when}.` : `Recorded ${given}.`,
    );
  return (
    <Button
      kind={kind}
      icon="check"
      label={timerLabel ?? 'I watered'}
      accessibilityLabel={timerLabel && `${timerLabel} ${when}`}
      disabled={settling}
      onPress={confirm}
    />
  );
}
