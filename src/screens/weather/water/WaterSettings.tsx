import React, { type ReactElement } from 'react';
import { AnyOf, OneOf } from '../../../components/fields/Choices';
import { optionsOf, WEEKDAY_OPTIONS } from '../../../components/fields/options';
import { Fold } from '../../../components/ui/Fold';
import { ListRow } from '../../../components/ui/ListRow';
import { useAttempt } from '../../../components/ui/Toast';
import { useNavigate } from '../../../components/useNavigate';
import type { Profile } from '../../../types/records/profile';
import { WEEKDAYS } from '../../../utils/base/dates';
import { WEEKLY_TARGET_IN, type MethodName } from '../../../utils/lawn/watering/methods';
import { WHOLE_LAWN } from '../../../utils/lawn/watering/planWatering';
import type { PlanZone } from '../../../utils/lawn/watering/zoneLedger';
import { useFormat, useProfile } from '../../../utils/store/records/profile';
import { useWrite } from '../../../utils/store/records/write';

const METHOD_HINTS: Record<MethodName, string> = {
  weeklyInch: 'The rule of thumb, less rain and watering.',
  followWeather: 'Replaces what the grass really uses: more in heat and wind, less under cloud.',
};

const daysWord = (weekdays: readonly number[]): string =>
  weekdays.length === WEEKDAYS.length
    ? 'any day'
    : WEEKDAYS.filter((_, weekday) => weekdays.includes(weekday)).join(', ') || 'no day';

export function WaterSettings({ zone }: { zone: PlanZone }): ReactElement | null {
  const profile = useProfile();
  const format = useFormat();
  const write = useWrite();
  const attempt = useAttempt();
  const navigation = useNavigate();
  if (!profile) {
    return null;
  }
  const { wateringMethod = 'weeklyInch', wateringDays = [...WEEKDAYS.keys()] } = profile;
  const methods = {
    weeklyInch: `${format.depth(WEEKLY_TARGET_IN)} a week`,
    followWeather: 'Follow the weather',
  };
  const save = (change: Partial<Profile>): unknown =>
    attempt(() => write({ type: 'profile', data: { ...profile, ...change } }));
  return (
    <Fold
      title="Watering settings"
      summary={`${methods[wateringMethod]}, on ${daysWord(wateringDays)}`}
    >
      <OneOf
        label="Method"
        hint={METHOD_HINTS[wateringMethod]}
        options={optionsOf(methods)}
        value={wateringMethod}
        onChange={method => save({ wateringMethod: method })}
      />
      <AnyOf
        label="Days on which you may water"
        options={WEEKDAY_OPTIONS}
        value={wateringDays.map(String)}
        onChange={days => save({ wateringDays: days.map(Number).sort() })}
      />
      {zone !== WHOLE_LAWN && (
        <ListRow
          icon="timer-outline"
          title={`Timer and soil of ${zone.name}`}
          detail={
            zone.timer
              ? `Runs ${zone.timer.minutes} min on ${daysWord(zone.timer.weekdays)}`
              : 'A timer’s schedule counts by itself. The soil decides on cycles.'
          }
          onPress={() => navigation.navigate('ZoneEdit', { id: zone.id })}
        />
      )}
    </Fold>
  );
}
