import React, { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { Notice } from '../../../components/ui/Notice';
import { Text } from '../../../components/ui/Text';
import { space } from '../../../components/ui/theme';
import { RATING_LOOKS } from '../../../components/weather/RatingBadge';
import { verdictSentences } from '../../../components/weather/sprayWords';
import { dayWord, hourWord, onDay } from '../../../components/weather/timeWords';
import { useWateringEntries } from '../../../components/weather/useWatering';
import type { Job } from '../../../types/job';
import type { Day } from '../../../types/records/fields';
import { isSpread } from '../../../utils/lawn/spray/rules';
import type { SprayDay } from '../../../utils/lawn/spray/sprayDays';
import { entryId } from '../../../utils/lawn/watering/nextSteps';
import type { WateringPlan } from '../../../utils/lawn/watering/planWatering';
import { aftercarePlan, type AftercarePlan } from '../../../utils/lawn/watering/treatments';
import { useFormat } from '../../../utils/store/records/profile';
import { HourPicker } from './HourPicker';

/** For a day that has no hourly forecast. */
const MORNING_HOUR = 9;

interface Props {
  day: SprayDay;
  jobs: readonly [Job, ...Job[]];
  plan: WateringPlan;
}

function aftercareSentences({ dryThrough, waterIn }: AftercarePlan, today: Day): string[] {
  return [
    ...(dryThrough ? [`Watering will be held through ${dayWord(dryThrough, today)}.`] : []),
    ...(waterIn?.by === 'rain' ? ['It needs no watering in.'] : []),
    ...(waterIn?.by === 'watering' ? [`Water it in ${onDay(waterIn.date, today)}.`] : []),
  ];
}

/** A day's hours, and what spraying at the chosen one would ask of the watering. */
export function SprayDayDetail({ day, jobs, plan }: Props): ReactElement {
  const format = useFormat();
  const entries = useWateringEntries();
  const [pickedAt, setPickedAt] = useState<number>();
  const { date } = day.forecast;
  const chosen =
    day.hours.find(({ at }) => at === pickedAt) ??
    day.hours.find(({ hour }) => hour === day.window?.hours?.from);
  const spray = { date, hour: chosen?.hour ?? MORNING_HOUR, jobs: [...jobs] };
  const id = entryId('plannedSpray', date, jobs[0]);
  const isPlanned = plan.entries.some(
    entry => entry.id === id && entry.kind === 'plannedSpray' && entry.hour === spray.hour,
  );
  const aftercare = aftercarePlan(plan.outlook, spray);
  const sentences = [
    ...(chosen
      ? [
          `${RATING_LOOKS[chosen.verdict.rating].word} at ${hourWord(chosen.hour)}.`,
          ...verdictSentences(chosen.verdict, format),
        ]
      : []),
    ...aftercareSentences(aftercare, plan.today),
  ];
  return (
    <View style={styles.detail}>
      {chosen && (
        <HourPicker hours={day.hours} chosen={chosen} onChoose={({ at }) => setPickedAt(at)} />
      )}
      <Text variant="small" aria-live="polite">
        {sentences.join(' ')}
      </Text>
      {aftercare.waterIn?.by === 'nothing' && (
        <Notice
          tone="caution"
          text="It must be watered in within 3 days, and neither rain nor one of your watering days comes by then. Choose another day."
        />
      )}
      {isPlanned ? (
        <Notice tone="good" text="Planned. The watering now works around it." />
      ) : (
        <Button
          icon="calendar-check"
          label={jobs.every(isSpread) ? 'I’ll spread then' : 'I’ll spray then'}
          onPress={() =>
            entries.add(
              [{ id, kind: 'plannedSpray', ...spray }],
              `Planned for ${dayWord(date, plan.today)} at ${hourWord(spray.hour)}.`,
            )
          }
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ detail: { gap: space.s, paddingBottom: space.l } });
