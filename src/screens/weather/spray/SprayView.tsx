import React, { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { CheckField } from '../../../components/fields/CheckField';
import { OneOf } from '../../../components/fields/Choices';
import { Section } from '../../../components/ui/Layout';
import { Text } from '../../../components/ui/Text';
import { JOB_NAMES } from '../../../components/weather/sprayWords';
import type { Job } from '../../../types/job';
import type { Day } from '../../../types/records/fields';
import { capital, listOf } from '../../../utils/base/text';
import { bestWindow, type SprayDay } from '../../../utils/lawn/spray/sprayDays';
import type { WateringPlan } from '../../../utils/lawn/watering/planWatering';
import { EntryRow } from '../EntryRow';
import { SprayDayDetail } from './SprayDayDetail';
import { SprayDayRow } from './SprayDayRow';

const OPTIONS = (['anySpray', 'weedKiller', 'preEmergent', 'granularFertilizer'] as const).map(
  job => ({ value: job, label: capital(JOB_NAMES[job]) }),
);

interface Props {
  days: readonly SprayDay[];
  jobs: readonly [Job, ...Job[]];
  plan: WateringPlan;
  onJob(job: Job): void;
}

export function SprayView({ days, jobs, plan, onJob }: Props): ReactElement {
  const [job, ...others] = jobs;
  const best = bestWindow(days);
  const bestDate = best?.verdict.rating === 'good' ? best.date : null;
  /** Undefined until the user opens or closes a day; the best one is open until then. */
  const [opened, setOpened] = useState<Day | null>();
  const openDate = opened === undefined ? bestDate : opened;
  const clockHours = days.flatMap(({ hours }) => hours.map(({ hour }) => hour));
  const axis = [Math.min(...clockHours), Math.max(...clockHours)] as const;
  const chosen = job === 'preEmergentSpray' ? 'preEmergent' : job;
  const planned = plan.entries.filter(
    ({ kind, date }) => kind === 'plannedSpray' && date >= plan.today,
  );
  return (
    <>
      <View>
        <OneOf<Job>
          label="What is going on the lawn?"
          hint={
            others.length > 0
              ? `The ratings also hold for the mix’s ${listOf(others.map(other => JOB_NAMES[other]))}.`
              : undefined
          }
          options={OPTIONS}
          value={chosen}
          onChange={onJob}
        />
        {chosen === 'preEmergent' && (
          <CheckField
            label="It is sprayed, not spread"
            value={job === 'preEmergentSpray'}
            onChange={sprayed => onJob(sprayed ? 'preEmergentSpray' : 'preEmergent')}
          />
        )}
      </View>
      {planned.length > 0 && (
        <Section title="Planned">
          <View>
            {planned.map(entry => (
              <EntryRow key={entry.id} entry={entry} plan={plan} />
            ))}
          </View>
        </Section>
      )}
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
                <SprayDayDetail key={jobs.join()} day={day} jobs={jobs} plan={plan} />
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
