import React, { type ReactElement } from 'react';
import { Button } from '../../../components/ui/Button';
import { Card, Columns } from '../../../components/ui/Layout';
import { Text } from '../../../components/ui/Text';
import { JOB_NAMES } from '../../../components/weather/sprayWords';
import { onDay } from '../../../components/weather/timeWords';
import { notWateredEntry, waterOrderEntry } from '../../../utils/lawn/watering/entries';
import type { WateringPlan } from '../../../utils/lawn/watering/planWatering';
import { useWateringEntries } from '../WateringEntries';

interface QuestionProps {
  title: string;
  text: string;
  onAnswer(yes: boolean): void;
}

function YesOrNo({ title, text, onAnswer }: QuestionProps): ReactElement {
  const { settling } = useWateringEntries();
  return (
    <Card>
      <Text variant="heading">{title}</Text>
      <Text>{text}</Text>
      <Columns minWidth={100}>
        <Button label="Yes" disabled={settling} onPress={() => onAnswer(true)} />
        <Button label="No" disabled={settling} onPress={() => onAnswer(false)} />
      </Columns>
    </Card>
  );
}

/** What the plan has to ask, one question at a time. */
export function Questions({
  plan,
  onWatered,
}: {
  plan: WateringPlan;
  onWatered(): void;
}): ReactElement | null {
  const { edit } = useWateringEntries();
  const { today } = plan;
  const unsure = plan.zones.flatMap(zone => zone.waterIns).find(one => one.orderUnknown);
  if (unsure) {
    const { job, appliedOn } = unsure;
    return (
      <YesOrNo
        title={`Did the ${JOB_NAMES[job]} already get wet?`}
        text={`The lawn had water around the time it went down ${onDay(appliedOn, today)}, but only water that came after it counts.`}
        onAnswer={yes =>
          edit(
            { add: [waterOrderEntry(appliedOn, yes, new Date().toISOString())] },
            yes ? 'It counts as watered in.' : 'It still needs watering in.',
          )
        }
      />
    );
  }
  return plan.askIfWatered ? (
    <YesOrNo
      title="Was the lawn watered this week?"
      text="The plan knows the rain, but not your sprinkler."
      onAnswer={yes =>
        yes
          ? onWatered()
          : edit({ add: [notWateredEntry(today)] }, 'The plan starts from rain alone.')
      }
    />
  ) : null;
}
