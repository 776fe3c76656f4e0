import React, { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Section } from '../../../components/ui/Layout';
import { Text } from '../../../components/ui/Text';
import { NewGrassNotice } from '../../../components/weather/NewGrassNotice';
import type { Job } from '../../../types/job';
import type { Day } from '../../../types/records/fields';
import type { Weather } from '../../../types/weather';
import { upcomingSprays } from '../../../utils/lawn/spray/plannedSprays';
import { bestWindow, type SprayDay } from '../../../utils/lawn/spray/sprayDays';
import type { WateringPlan } from '../../../utils/lawn/watering/planWatering';
import { JobPicker } from './JobPicker';
import { PlannedSprays } from './PlannedSprays';
import { SprayDayDetail } from './SprayDayDetail';
import { SprayDayRow } from './SprayDayRow';

interface Props {
  weather: Weather;
  now: number;
  days: readonly SprayDay[];
  jobs: readonly [Job, ...Job[]];
  plan: WateringPlan;
  onJobs(jobs: readonly Job[]): void;
}

export function SprayView({ weather, now, days, jobs, plan, onJobs }: Props): ReactElement {
  const best = bestWindow(days);
  const bestDate = best?.verdict.rating === 'good' ? best.date : null;
  /** Undefined until the user opens or closes a day; the best one is open until then. */
  const [opened, setOpened] = useState<Day | null>();
  const openDate = opened === undefined ? bestDate : opened;
  const clockHours = days.flatMap(({ hours }) => hours.map(({ hour }) => hour));
  const axis = [Math.min(...clockHours), Math.max(...clockHours)] as const;
  const planned = upcomingSprays(weather, now, plan.entries);
  return (
    <>
      {planned.length > 0 && (
        <PlannedSprays sprays={planned} today={plan.today} shownJobs={jobs} onJobs={onJobs} />
      )}
      <JobPicker jobs={jobs} onJob={job => onJobs([job])} />
      <NewGrassNotice zoneIds={[]} jobs={jobs} date={openDate ?? plan.today} />
      <Section title="Day by day">
        <View>
          {days.map(day => {
            const { date } = day.forecast;
            return (
              <SprayDayRow
                key={date}
                day={day}
                today={plan.today}
                axis={axis}
                best={date === bestDate}
                open={date === openDate}
                onToggle={() => setOpened(date === openDate ? null : date)}
              >
                <SprayDayDetail key={jobs.join()} {...{ weather, now, day, jobs, planned }} />
              </SprayDayRow>
            );
          })}
        </View>
      </Section>
      <Text variant="small" tone="muted">
        A day is rated by its best two daylight hours in a row. The product’s label comes first.
      </Text>
    </>
  );
}
