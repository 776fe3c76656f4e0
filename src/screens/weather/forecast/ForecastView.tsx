import React, { type ReactElement } from 'react';
import { View } from 'react-native';
import { Figure, Section } from '../../../components/ui/Layout';
import { Notice } from '../../../components/ui/Notice';
import { GddSummary } from '../../../components/weather/GddSummary';
import { orUnknown } from '../../../components/weather/skyWords';
import { rangeWord } from '../../../components/weather/sprayWords';
import type { Weather } from '../../../types/weather';
import { comingDays, lawnTime } from '../../../utils/lawn/weather/lawnTime';
import { known } from '../../../utils/lawn/weather/readings';
import { SOIL_RANGES_F, soilOf, type SoilTask } from '../../../utils/lawn/weather/soil';
import { useFormat } from '../../../utils/store/records/profile';
import { ForecastRow } from './ForecastRow';

const TASKS: Record<SoilTask, string> = {
  preEmergent: 'spring pre-emergent',
  seeding: 'seeding cool-season grass',
};
const HINTS = { tooCold: 'Too cold for', inRange: 'Right for', tooWarm: 'Too warm for' };

export function ForecastView({ weather, now }: { weather: Weather; now: number }): ReactElement {
  const format = useFormat();
  const days = comingDays(weather, now);
  const today = lawnTime(weather, now).date;
  const temperatures = known(days.flatMap(({ tminF, tmaxF }) => [tminF, tmaxF]));
  const scaleF = [Math.min(...temperatures), Math.max(...temperatures)] as const;
  const { nowF, meanF, hints } = soilOf(weather, now);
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
        <Figure label="Now, modelled for the topsoil" value={orUnknown(nowF, format.temperature)} />
        <Figure label="5-day mean" value={orUnknown(meanF, format.temperature)} />
        {hints &&
          (Object.keys(TASKS) as SoilTask[]).map(task => (
            <Notice
              key={task}
              tone={hints[task] === 'inRange' ? 'good' : 'water'}
              text={`${HINTS[hints[task]]} ${TASKS[task]}, which wants a mean of ${rangeWord(SOIL_RANGES_F[task], format.temperature)}.`}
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
