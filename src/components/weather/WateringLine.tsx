import React, { type ReactElement } from 'react';
import type { Weather } from '../../types/weather';
import { useWeather } from '../../utils/store/weather/useWeather';
import { useFormat } from '../../utils/store/records/profile';
import { ListRow } from '../ui/ListRow';
import { useOpenWeather } from './useOpenWeather';
import { useWateringPlan } from './useWatering';
import { wateringAnswer } from './wateringWords';

function Line({ weather, now }: { weather: Weather; now: number }): ReactElement {
  const open = useOpenWeather();
  const { answer, reason } = wateringAnswer(useWateringPlan(weather, now), useFormat());
  return (
    <ListRow icon="water" title={answer} detail={reason} onPress={() => open({ view: 'water' })} />
  );
}

/** The next watering step and its reason. Nothing while there is no weather. */
export function WateringLine(): ReactElement | null {
  const { weather, now } = useWeather();
  return weather ? <Line weather={weather} now={now} /> : null;
}
