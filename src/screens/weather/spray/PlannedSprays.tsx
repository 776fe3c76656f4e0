import React, { Fragment, type ReactElement } from 'react';
import { Button } from '../../../components/ui/Button';
import { Section } from '../../../components/ui/Layout';
import { Notice } from '../../../components/ui/Notice';
import { Text } from '../../../components/ui/Text';
import { RATING_LOOKS } from '../../../components/weather/RatingBadge';
import { verdictSentences } from '../../../components/weather/sprayWords';
import type { Job } from '../../../types/job';
import type { Day } from '../../../types/records/fields';
import { isPoor, type JudgedSpray } from '../../../utils/lawn/spray/plannedSprays';
import { byStrictness } from '../../../utils/lawn/spray/rules';
import { useFormat } from '../../../utils/store/records/profile';
import { EntryRow } from '../EntryRow';

interface Props {
  sprays: readonly JudgedSpray[];
  today: Day;
  /** The jobs that the days below are rated for. */
  shownJobs: readonly Job[];
  onJobs(jobs: readonly Job[]): void;
}

/** Each planned spray, rated again by the latest forecast. */
export function PlannedSprays({ sprays, today, shownJobs, onJobs }: Props): ReactElement {
  const format = useFormat();
  return (
    <Section title="Planned">
      {sprays.map(judged => {
        const { spray, verdict } = judged;
        const why = verdictSentences(verdict, format).join(' ');
        const isShown = byStrictness(spray.jobs).join() === shownJobs.join();
        return (
          <Fragment key={spray.id}>
            <EntryRow entry={spray} today={today}>
              {!isPoor(judged) && (
                <Text variant="small">
                  {RATING_LOOKS[verdict.rating].word}. {why}
                </Text>
              )}
            </EntryRow>
            {isPoor(judged) && (
              <Notice tone="caution" text={`Now poor: move it. ${why}`}>
                {!isShown && (
                  <Button
                    kind="plain"
                    label="Pick another time"
                    onPress={() => onJobs(spray.jobs)}
                  />
                )}
              </Notice>
            )}
          </Fragment>
        );
      })}
    </Section>
  );
}
