import React, { type ReactElement } from 'react';
import type { Day } from '../../types/records/fields';
import { canConfirm, entryFor, type ZoneStep } from '../../utils/lawn/watering/nextSteps';
import { useFormat } from '../../utils/store/records/profile';
import { listOf } from '../../utils/base/text';
import { Button } from '../ui/Button';
import { dayWord } from './timeWords';
import { useWateringEntries } from './useWatering';
import { confirmLabel } from './wateringWords';

interface Props {
  steps: readonly ZoneStep[];
  today: Day;
  kind: 'main' | 'plain';
}

/** One tap that tells the plan its steps were followed. Nothing until they can have been. */
export function ConfirmSteps({ steps, today, kind }: Props): ReactElement | null {
  const format = useFormat();
  const entries = useWateringEntries();
  const ready = steps.filter(step => canConfirm(step, today));
  const day = ready[0]?.day;
  if (!day) {
    return null;
  }
  const changesTimer = day.action === 'timerSkip' || day.action === 'timerCut';
  const given = ready.map(step => `${format.depth(step.day.inches)} on ${step.plan.zone.name}`);
  const done = changesTimer
    ? `The plan counts on it. Change the timer for ${dayWord(day.date, today)}.`
    : `Recorded ${ready.length > 3 ? `${ready.length} zones` : listOf(given)}.`;
  return (
    <Button
      kind={kind}
      icon="check"
      label={confirmLabel(day)}
      accessibilityLabel={
        changesTimer ? `${confirmLabel(day)} ${dayWord(day.date, today)}` : undefined
      }
      onPress={() =>
        entries.add(
          ready.map(step => entryFor(step, today)),
          done,
        )
      }
    />
  );
}
