import React, { type ReactElement } from 'react';
import { IconButton } from '../../components/ui/Button';
import type { IconName } from '../../components/ui/Icon';
import { ListRow } from '../../components/ui/ListRow';
import { Notice } from '../../components/ui/Notice';
import { JOB_NAMES } from '../../components/weather/sprayWords';
import { dayWord, hourWord } from '../../components/weather/timeWords';
import { useWateringEntries } from '../../components/weather/useWatering';
import type { Watering } from '../../types/records/watering';
import { WHOLE_LAWN, type WateringPlan } from '../../utils/lawn/watering/planWatering';
import { useFormat } from '../../utils/store/records/profile';
import { useRecord, useRefusal } from '../../utils/store/records/selectors';
import type { Format } from '../../utils/units/format';
import { capital, listOf } from '../../utils/base/text';

function describe(entry: Watering, zone: string, { depth }: Format): [IconName, string] {
  switch (entry.kind) {
    case 'watered':
      return ['sprinkler-variant', `Watered ${zone} ${depth(entry.inches)}`];
    case 'timerRun':
      return [
        'timer-outline',
        entry.inches > 0 ? `Timer gives ${zone} ${depth(entry.inches)}` : `Timer skips ${zone}`,
      ];
    case 'gauge':
      return ['cup-water', `Rain gauge: ${depth(entry.inches)}`];
    case 'plannedSpray':
      return ['spray', capital(listOf(entry.jobs.map(job => JOB_NAMES[job])))];
    case 'notWatered':
      return ['water-off', 'Not watered in the week before'];
  }
}

/** Something that the user told the plan, which can be taken back. */
export function EntryRow({ entry, plan }: { entry: Watering; plan: WateringPlan }): ReactElement {
  const entries = useWateringEntries();
  const refusal = useRefusal('watering', entry.id);
  const zone = useRecord('zone', entry.zoneId) ?? WHOLE_LAWN;
  const [icon, title] = describe(entry, zone.name, useFormat());
  const from = entry.kind === 'gauge' && entry.from < entry.date ? entry.from : undefined;
  const when = [
    ...(from ? [dayWord(from, plan.today), 'to'] : []),
    dayWord(entry.date, plan.today),
    ...(entry.kind === 'plannedSpray' ? ['at', hourWord(entry.hour)] : []),
  ].join(' ');
  return (
    <ListRow
      icon={icon}
      title={title}
      detail={capital(when)}
      trailing={
        <IconButton
          icon="close"
          label={`Remove: ${title}, ${when}`}
          onPress={() => entries.remove(entry)}
        />
      }
    >
      {refusal && <Notice tone="danger" text={`The server refused this: ${refusal}`} />}
    </ListRow>
  );
}
