import React, { type ReactElement } from 'react';
import { View } from 'react-native';
import type { Weather } from '../../types/weather';
import { isPoor, upcomingSprays } from '../../utils/lawn/spray/plannedSprays';
import { sprayDays } from '../../utils/lawn/spray/sprayDays';
import { useFormat } from '../../utils/store/records/profile';
import { useWeather } from '../../utils/store/weather/useWeather';
import { useWateringPlan } from '../../utils/store/weather/watering';
import { Button } from '../ui/Button';
import { Stack } from '../ui/Layout';
import { Alerts, useWateringAlerts } from './Alerts';
import { sprayAlerts } from './alertWords';
import { GddSummary } from './GddSummary';
import { NowRow, SprayRow, WateringRow } from './SummaryRows';
import { sprayParams, useOpenWeather } from './useOpenWeather';
import { Attribution, NoWeather, StaleNotice } from './WeatherStatus';

function Guidance({ weather, now }: { weather: Weather; now: number }): ReactElement {
  const format = useFormat();
  const open = useOpenWeather();
  const plan = useWateringPlan(weather, now);
  const planned = upcomingSprays(weather, now, plan.entries);
  return (
    <>
      <Alerts alerts={sprayAlerts(planned, plan.today, format)}>
        <Button
          kind="plain"
          label="Pick another time"
          onPress={() => open(sprayParams(planned.find(isPoor)!.spray.jobs))}
        />
      </Alerts>
      <Alerts alerts={useWateringAlerts(plan)} />
      <View>
        <NowRow weather={weather} now={now} />
        <SprayRow days={sprayDays(weather, now, ['anySpray'])} today={plan.today} />
        <WateringRow plan={plan} />
        <GddSummary />
        <Attribution />
      </View>
    </>
  );
}

/** Today's weather, spray rating and watering, under any advice that has changed. */
export function WeatherSummary(): ReactElement | null {
  const state = useWeather();
  if (!state.weather) {
    return state.zip ? <NoWeather state={state} /> : null;
  }
  return (
    <Stack gap="s">
      <StaleNotice state={state} />
      <Guidance weather={state.weather} now={state.now} />
    </Stack>
  );
}
