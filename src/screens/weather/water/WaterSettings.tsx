import React, { type ReactElement } from 'react';
import { View } from 'react-native';
import { AnyOf, OneOf } from '../../../components/fields/Choices';
import { optionsOf, WEEKDAY_OPTIONS } from '../../../components/fields/options';
import { Fold } from '../../../components/ui/Fold';
import { ListRow } from '../../../components/ui/ListRow';
import { useAttempt } from '../../../components/ui/Toast';
import { useNavigate } from '../../../components/useNavigate';
import { plantingWord } from '../../../components/weather/newGrassWords';
import { DATE_OPTIONS, scheduleWord } from '../../../components/weather/sprinklerWords';
import { dayWord } from '../../../components/weather/timeWords';
import type { Profile } from '../../../types/records/profile';
import { WEEKDAYS } from '../../../utils/base/dates';
import { capital, dotted } from '../../../utils/base/text';
import { WHOLE_LAWN, type WateringPlan } from '../../../utils/lawn/watering/planWatering';
import { WEEKLY_TARGET_IN } from '../../../utils/lawn/watering/weeklySum';
import type { PlanZone, WateringMethod } from '../../../utils/lawn/watering/zoneWater';
import { useFormat, useProfile } from '../../../utils/store/records/profile';
import { useSaveProfile } from './useSaveProfile';

const METHOD_HINTS: Record<WateringMethod, string> = {
  weeklyInch: 'The rule of thumb, less rain. It adds more when the soil would run dry.',
  followWeather: 'Refills the soil only as the grass uses it up: fewer, deeper waterings.',
};

interface Props {
  zone: PlanZone;
  plan: WateringPlan;
  onAway(): void;
}

export function WaterSettings({
  zone,
  plan: { method, away, today },
  onAway,
}: Props): ReactElement {
  const format = useFormat();
  const saveProfile = useSaveProfile();
  const attempt = useAttempt();
  const save = (change: Partial<Profile>): unknown => attempt(() => saveProfile(change));
  const navigation = useNavigate();
  const { wateringDays = [...WEEKDAYS.keys()], wateringDates } = useProfile() ?? {};
  const { id, name, timer, planting } = zone;
  const methods = {
    weeklyInch: `${format.depthInWords(WEEKLY_TARGET_IN)} a week`,
    followWeather: 'Follow the weather',
  };
  return (
    <View>
      <ListRow
        icon="bag-suitcase-outline"
        title="Days away"
        detail={
          away
            ? capital(`${dayWord(away.from, today)} through ${dayWord(away.to, today)}`)
            : 'Get a watering in before you leave.'
        }
        onPress={onAway}
      />
      {zone !== WHOLE_LAWN && (
        <ListRow
          icon="timer-outline"
          title={`${name}: timer, soil, new seed or sod`}
          detail={dotted([
            timer ? `Runs ${timer.minutes} min on ${scheduleWord(timer)}` : 'Watered by hand',
            planting && plantingWord(planting),
          ])}
          onPress={() => navigation.navigate('ZoneEdit', { id })}
        />
      )}
      <Fold
        title="Watering settings"
        summary={`${methods[method]}, on ${scheduleWord({ weekdays: wateringDays, dates: wateringDates })}`}
      >
        <OneOf
          label="Method"
          hint={METHOD_HINTS[method]}
          options={optionsOf(methods)}
          value={method}
          onChange={wateringMethod => save({ wateringMethod })}
        />
        <AnyOf
          label="Days you can water"
          options={WEEKDAY_OPTIONS}
          value={wateringDays.map(String)}
          onChange={days => save({ wateringDays: days.map(Number).sort() })}
        />
        <OneOf
          label="Dates you can water"
          hint="Many towns allow only odd or only even dates."
          options={DATE_OPTIONS}
          value={wateringDates ?? 'any'}
          onChange={dates => save({ wateringDates: dates === 'any' ? undefined : dates })}
        />
      </Fold>
    </View>
  );
}
