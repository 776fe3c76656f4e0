import React, { type ReactElement, type ReactNode } from 'react';
import { IconButton } from '../../components/ui/Button';
import type { IconName } from '../../components/ui/Icon';
import { ListRow } from '../../components/ui/ListRow';
import { Notice } from '../../components/ui/Notice';
import { jobsWord } from '../../components/weather/sprayWords';
import { dayWord, timeWord } from '../../components/weather/timeWords';
import type { Day } from '../../types/records/fields';
import type { Watering } from '../../types/records/watering';
import { capital } from '../../utils/base/text';
import { WHOLE_LAWN } from '../../utils/lawn/watering/planWatering';
import { useFormat } from '../../utils/store/records/profile';
import { useRecord, useRefusal } from '../../utils/store/records/selectors';
import type { Format } from '../../utils/units/format';
import { useWateringEntries } from './WateringEntries';

function describe(entry: Watering, zone: string, { depthInWords }: Format): [IconName, string] {
  switch (entry.kind) {
    case 'watered': {
      const ran = entry.minutes ? `${entry.minutes} min, about ` : '';
      return ['sprinkler-variant', `Watered ${zone}: ${ran}${depthInWords(entry.inches)}`];
    }
    case 'timerRun':
      return [
        'timer-outline',
        `Timer for ${zone}: ${entry.inches > 0 ? depthInWords(entry.inches) : 'skipped'}`,
      ];
    case 'gauge':
      return ['cup-water', `Rain gauge: ${depthInWords(entry.inches)}`];
    case 'plannedSpray':
      return ['spray', capital(jobsWord(entry.jobs))];
    case 'notWatered':
      return ['water-off', 'Not watered in the week before'];
    case 'waterOrder':
      return ['water', `The water came ${entry.cameAfter ? 'after' : 'before'} the product`];
  }
}

interface Props {
  entry: Watering;
  today: Day;
  children?: ReactNode;
}

/** Something that the user told the plan, which can be taken back. */
export function EntryRow({ entry, today, children }: Props): ReactElement {
  const { edit, settling } = useWateringEntries();
  const refusal = useRefusal('watering', entry.id);
  const zone = useRecord('zone', entry.zoneId) ?? WHOLE_LAWN;
  const [icon, title] = describe(entry, zone.name, useFormat());
  const from =
    entry.kind === 'gauge' && entry.from < entry.date ? `${dayWord(entry.from, today)} to ` : '';
  const when =
    entry.kind === 'plannedSpray' ? timeWord(entry, today) : `${from}${dayWord(entry.date, today)}`;
  return (
    <ListRow
      icon={icon}
      title={title}
      detail={capital(when)}
      trailing={
        <IconButton
          icon="close"
          label={`Remove: ${title}, ${when}`}
          disabled={settling}
          onPress={() => edit({ remove: [entry] }, 'Removed.')}
        />
      }
    >
      {children}
      {refusal && <Notice tone="danger" text={`The server refused this: ${refusal}`} />}
    </ListRow>
  );
}
