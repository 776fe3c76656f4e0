import React, { type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Weather } from '../../types/weather';
import { bestWindow, nearestWindow, sprayDays } from '../../utils/lawn/spray/sprayDays';
import { comingDays, lawnTime } from '../../utils/lawn/weather/lawnTime';
import { soilOf } from '../../utils/lawn/weather/soil';
import { useWeather } from '../../utils/store/weather/useWeather';
import { useFormat } from '../../utils/store/records/profile';
import { Stack } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { RatingBadge } from './RatingBadge';
import { degrees, orUnknown, skyOf } from './skyWords';
import { percent, sprayAnswer } from './sprayWords';
import { dayWord } from './timeWords';
import { useOpenWeather } from './useOpenWeather';
import { Attribution, NoWeather, placeAndAge, StaleNotice } from './WeatherStatus';

function Rows({
  weather,
  now,
  children,
}: {
  weather: Weather;
  now: number;
  children: ReactNode;
}): ReactElement {
  const format = useFormat();
  const open = useOpenWeather();
  const { tempF, weatherCode, isDay } = weather.current;
  const sky = skyOf(weatherCode, isDay);
  const { tmaxF, tminF, rainProb } = comingDays(weather, now)[0]!;
  const today = lawnTime(weather, now).date;
  const days = sprayDays(weather, now, ['anySpray']);
  const nearest = nearestWindow(days);
  return (
    <View>
      <ListRow
        icon={sky.icon}
        title={`${tempF === null ? '' : `${format.temperature(tempF)}, `}${sky.words}`}
        detail={[
          `High ${degrees(tmaxF, format)}, low ${degrees(tminF, format)}`,
          `Rain ${orUnknown(rainProb, percent)}`,
          `Soil ${orUnknown(soilOf(weather, now).nowF, format.temperature)}`,
        ].join(' · ')}
        onPress={() => open({ view: 'forecast' })}
      >
        <Text variant="small" tone="muted">
          {placeAndAge(weather, now)}
        </Text>
      </ListRow>
      <ListRow
        icon="spray"
        title={`Spraying ${dayWord(nearest?.date ?? today, today)}`}
        detail={sprayAnswer(bestWindow(days), today, format).answer}
        trailing={nearest && <RatingBadge rating={nearest.verdict.rating} />}
        onPress={() => open({ view: 'spray' })}
      />
      {children}
      <Attribution />
    </View>
  );
}

/** Today's weather, soil temperature and spray rating, and then `children`, above the data's credit. */
export function WeatherSummary({ children }: { children: ReactNode }): ReactElement | null {
  const state = useWeather();
  if (!state.weather) {
    return state.zip ? <NoWeather state={state} /> : null;
  }
  return (
    <Stack gap="s">
      <StaleNotice state={state} />
      <Rows weather={state.weather} now={state.now}>
        {children}
      </Rows>
    </Stack>
  );
}
