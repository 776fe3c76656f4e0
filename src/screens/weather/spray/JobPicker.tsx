import React, { type ReactElement } from 'react';
import { View } from 'react-native';
import { CheckField } from '../../../components/fields/CheckField';
import { OneOf } from '../../../components/fields/Choices';
import { optionsOf } from '../../../components/fields/options';
import { jobsWord } from '../../../components/weather/sprayWords';
import type { Job } from '../../../types/job';
import type { Option } from '../../../utils/device/OptionPicker';

const OPTIONS: readonly Option<Job>[] = optionsOf({
  anySpray: 'Any spray',
  weedKiller: 'Weed killer',
  leafFeed: 'Leaf feed or iron',
  preEmergent: 'Pre-emergent',
  granularFertilizer: 'Granular fertilizer',
  granularPestControl: 'Grub killer or other granules',
});

/** The jobs that share another's key. */
const SHOWN_AS: Partial<Record<Job, Job>> = {
  preEmergentSpray: 'preEmergent',
  otherGranules: 'granularPestControl',
};

interface Props {
  jobs: readonly [Job, ...Job[]];
  onJob(job: Job): void;
}

export function JobPicker({ jobs, onJob }: Props): ReactElement {
  const [job] = jobs;
  const chosen = SHOWN_AS[job] ?? job;
  return (
    <View>
      <OneOf
        label="What is going on the lawn?"
        hint={
          jobs.length > 1 ? `These ratings are for the whole mix: ${jobsWord(jobs)}.` : undefined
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
  );
}
