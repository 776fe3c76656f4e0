import React, { type ReactElement } from 'react';
import type { Day } from '../../types/records/fields';
import type { Weather } from '../../types/weather';
import { dotted } from '../../utils/base/text';
import { bestWindow, nearestWindow, type SprayDay } from '../../utils/lawn/spray/sprayDays';
import type { WateringPlan } from '../../utils/lawn/watering/planWatering';
import { isTimerStep } from '../../utils/lawn/watering/step';
import { comingDays } from '../../utils/lawn/weather/lawnTime';
import { soilTempNow } from '../../utils/lawn/weather/soil';
import { useFormat } from '../../utils/store/records/profile';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { RatingBadge } from './RatingBadge';
import { degrees, orUnknown, skyOf } from './skyWords';
import { percent, sprayAnswer } from './sprayWords';
import { minutesWord } from './stepWords';
import { dayWord } from './timeWords';
import { useOpenWeather } from './useOpenWeather';
import { wateringAnswer } from './wateringWords';
import { placeAndAge } from './WeatherStatus';

// Each of the three weather views in one row, which opens it.

export function NowRow({ weather, now }: { weather: Weather; now: number }): ReactElement {
  const format = useFormat();
  const open = useOpenWeather();
  const { tempF, weatherCode, isDay } = weather.current;
  const sky = skyOf(weatherCode, isDay);
  const { tmaxF, tminF, rainProb } = comingDays(weather, now)[0]!;
  return (
    <ListRow
      icon={sky.icon}
      title={`${tempF === null ? '' : `${format.temperature(tempF)}, `}${sky.words}`}
      detail={dotted([
        `High ${degrees(tmaxF, format)}, low ${degrees(tminF, format)}`,
        `Rain ${orUnknown(rainProb, percent)}`,
        `Soil ${orUnknown(soilTempNow(weather, now), format.temperature)}`,
      ])}
      onPress={() => open({ view: 'forecast' })}
    >
      <Text variant="small" tone="muted">
        {placeAndAge(weather, now)}
      </Text>
    </ListRow>
  );
}

export function SprayRow({ days, today }: { days: readonly SprayDay[]; today: Day }): ReactElement {
  const open = useOpenWeather();
  const nearest = nearestWindow(days);
  const { answer } = sprayAnswer(bestWindow(days), today, useFormat());
  return (
    <ListRow
      icon="spray"
      title={`Spraying ${dayWord(nearest?.date ?? today, today)}`}
      detail={answer}
      trailing={nearest && <RatingBadge rating={nearest.verdict.rating} />}
      onPress={() => open({ view: 'spray' })}
    />
  );
}

export function WateringRow({ plan }: { plan: WateringPlan }): ReactElement {
  const open = useOpenWeather();
  const { answer, reason, steps } = wateringAnswer(plan, useFormat());
  const day = steps.length === 1 ? steps[0]!.day : undefined;
  const minutes = day?.run && !isTimerStep(day) ? `: ${minutesWord(day.run)}` : '';
  return (
    <ListRow
      icon="water"
      title={`${answer}${minutes}`}
      detail={reason}
      onPress={() => open({ view: 'water' })}
    />
  );
}
