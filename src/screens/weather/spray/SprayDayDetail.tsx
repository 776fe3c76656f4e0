import React, { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { LiveRegion } from '../../../components/ui/LiveRegion';
import { Notice } from '../../../components/ui/Notice';
import { Text } from '../../../components/ui/Text';
import { space } from '../../../components/ui/theme';
import { RATING_LOOKS } from '../../../components/weather/RatingBadge';
import { verdictSentences } from '../../../components/weather/sprayWords';
import { dayWord, hourWord, onDay, timeWord } from '../../../components/weather/timeWords';
import type { Job } from '../../../types/job';
import type { Day } from '../../../types/records/fields';
import type { Watering } from '../../../types/records/watering';
import type { Weather } from '../../../types/weather';
import { isSpread } from '../../../utils/lawn/jobs';
import {
  offerFor,
  plannedSprayOf,
  type JudgedSpray,
} from '../../../utils/lawn/spray/plannedSprays';
import type { SprayDay } from '../../../utils/lawn/spray/sprayDays';
import { previewSpray, type SprayPreview } from '../../../utils/lawn/watering/previewSpray';
import { WATER_IN_DAYS } from '../../../utils/lawn/watering/waterIn';
import { lawnTime } from '../../../utils/lawn/weather/lawnTime';
import { useAppSelector } from '../../../utils/store/hooks';
import { useFormat } from '../../../utils/store/records/profile';
import { selectLawnRecords } from '../../../utils/store/weather/watering';
import { useWateringEntries } from '../WateringEntries';
import { HourPicker } from './HourPicker';

/** For a day that has no hourly forecast. */
const MORNING_HOUR = 9;

interface Props {
  weather: Weather;
  now: number;
  day: SprayDay;
  jobs: readonly Job[];
  planned: readonly JudgedSpray[];
}

function previewSentences({ dryThrough, waterIn }: SprayPreview, today: Day): string[] {
  const met = waterIn?.late ? undefined : waterIn?.met;
  return [
    ...(dryThrough ? [`Don’t water through ${dayWord(dryThrough, today)}.`] : []),
    ...(met?.by === 'rain'
      ? [`If it rains ${onDay(met.on, today)}, you won’t have to water.`]
      : []),
    ...(met?.by === 'watering' ? [`Water it in ${onDay(met.on, today)}.`] : []),
  ];
}

/** A day's hours, and what spraying at the chosen one would ask of the watering. */
export function SprayDayDetail({ weather, now, day, jobs, planned }: Props): ReactElement {
  const format = useFormat();
  const records = useAppSelector(selectLawnRecords);
  const { edit, settling } = useWateringEntries();
  const [pickedHour, setPickedHour] = useState<number>();
  const today = lawnTime(weather, now).date;
  const { date } = day.forecast;
  const plannedHour = planned.find(one => one.spray.date === date)?.spray.hour;
  const [chosen] = [pickedHour, plannedHour, day.window?.hours?.from].flatMap(wanted =>
    day.hours.filter(({ hour }) => hour === wanted),
  );
  const spray = plannedSprayOf(date, chosen?.hour ?? MORNING_HOUR, jobs);
  const offer = offerFor(spray, planned);
  const preview = previewSpray(weather, now, records, spray, offer.replaces);
  const advice = [
    ...(chosen
      ? [
          `${RATING_LOOKS[chosen.verdict.rating].word} at ${hourWord(chosen.hour)}.`,
          ...verdictSentences(chosen.verdict, format),
        ]
      : []),
    ...previewSentences(preview, today),
  ].join(' ');
  const labels = {
    new: jobs.every(isSpread) ? 'I’ll spread then' : 'I’ll spray then',
    move: 'Move it to then',
    widen: 'Plan the whole mix then',
  };
  const save = (replaces?: Watering): unknown =>
    edit(
      { add: [spray], remove: replaces && [replaces] },
      `Planned for ${timeWord(spray, today)}.`,
    );
  return (
    <View style={styles.detail}>
      {chosen && (
        <HourPicker
          hours={day.hours}
          chosen={chosen}
          onChoose={({ hour }) => setPickedHour(hour)}
        />
      )}
      <LiveRegion text={advice}>
        <Text variant="small">{advice}</Text>
      </LiveRegion>
      {preview.waterIn?.late && (
        <Notice
          tone="caution"
          text={`It has to be watered in within ${WATER_IN_DAYS} days, and there’s no rain or day that you can water by then. Choose another day.`}
        />
      )}
      {offer.kind === 'planned' ? (
        <Notice tone="good" text="Planned. The watering now works around it." />
      ) : (
        <Button
          icon="calendar-check"
          label={labels[offer.kind]}
          disabled={settling}
          onPress={() => save(offer.replaces)}
        />
      )}
      {offer.replaces && offer.replaces.date !== date && (
        <Button
          kind="plain"
          label={`Plan it and keep ${dayWord(offer.replaces.date, today)}’s too`}
          disabled={settling}
          onPress={() => save()}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ detail: { gap: space.s, paddingBottom: space.l } });
