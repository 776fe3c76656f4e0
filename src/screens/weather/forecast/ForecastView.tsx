import React, { type ReactElement } from 'react';
import { View } from 'react-native';
import { Figure, Section } from '../../../components/ui/Layout';
import { Notice } from '../../../components/ui/Notice';
import { GddSummary } from '../../../components/weather/GddSummary';
import { orUnknown } from '../../../components/weather/skyWords';
import { besideLimit, rangeWord } from '../../../components/weather/sprayWords';
import type { Weather } from '../../../types/weather';
import { comingDays, lawnTime } from '../../../utils/lawn/weather/lawnTime';
import { known } from '../../../utils/lawn/weather/readings';
import {
  SOIL_RANGES_F,
  soilOf,
  type SoilHint,
  type SoilTask,
} from '../../../utils/lawn/weather/soil';
import { useFormat } from '../../../utils/store/records/profile';
import type { Format } from '../../../utils/units/format';
import { ForecastRow } from './ForecastRow';

const TASKS: Record<SoilTask, string> = {
  preEmergent: 'spring pre-emergent',
  seeding: 'seeding cool-season grass',
};
const HINTS = { tooCold: 'Too cold for', inRange: 'Right for', tooWarm: 'Too warm for' };

function hintSentence(task: SoilTask, hint: SoilHint, format: Format): string {
  switch (hint) {
    case 'sprouting':
      return 'Late for spring pre-emergent: crabgrass is already germinating. It now stops only the seeds that haven’t sprouted.';
    case 'sprouted':
      return 'Too late for spring pre-emergent: this year’s crabgrass has sprouted.';
    default:
      return `${HINTS[hint]} ${TASKS[task]}, which wants an average of ${rangeWord(SOIL_RANGES_F[task], format.temperature)}.`;
  }
}

export function ForecastView({ weather, now }: { weather: Weather; now: number }): ReactElement {
  const format = useFormat();
  const days = comingDays(weather, now);
  const today = lawnTime(weather, now).date;
  const temperatures = known(days.flatMap(({ tminF, tmaxF }) => [tminF, tmaxF]));
  const scaleF = [Math.min(...temperatures), Math.max(...temperatures)] as const;
  const { nowF, meanF, hints, missedF } = soilOf(weather, now);
  return (
    <>
      <Section title={`${days.length}-day forecast`}>
        <View>
          {days.map(day => (
            <ForecastRow key={day.date} day={day} today={today} scaleF={scaleF} />
          ))}
        </View>
      </Section>
      <Section title="Soil temperature">
        <Figure
          label="Now, estimated for the topsoil"
          value={orUnknown(nowF, format.temperature)}
        />
        <Figure
          label="5-day average"
          value={orUnknown(meanF, mean => besideLimit(mean, missedF ?? mean, format.temperature))}
        />
        {hints &&
          (Object.keys(TASKS) as SoilTask[]).map(task => (
            <Notice
              key={task}
              tone={hints[task] === 'inRange' ? 'good' : 'water'}
              text={hintSentence(task, hints[task], format)}
            />
          ))}
        {hints?.preEmergent === 'inRange' && (
          <Notice tone="caution" text="Choose one: most pre-emergents stop grass seed too." />
        )}
      </Section>
      <Section title="Growing degree days">
        <GddSummary />
      </Section>
    </>
  );
}
