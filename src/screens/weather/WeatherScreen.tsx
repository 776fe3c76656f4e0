import { useNavigation, type NavigationProp } from '@react-navigation/native';
import React, { type ReactElement } from 'react';
import { View } from 'react-native';
import { optionsOf } from '../../components/fields/options';
import { PanelTabs } from '../../components/ui/PanelTabs';
import { Screen } from '../../components/ui/Screen';
import { NowRow, WateringRow } from '../../components/weather/SummaryRows';
import { sprayParams } from '../../components/weather/useOpenWeather';
import {
  Attribution,
  caveatOf,
  NoWeather,
  StaleNotice,
} from '../../components/weather/WeatherStatus';
import type { Job } from '../../types/job';
import type { ScreenProps, TabRoutes } from '../../types/routes';
import type { WeatherTabParams, WeatherView } from '../../types/routes/weather';
import type { Weather } from '../../types/weather';
import { byStrictness } from '../../utils/lawn/spray/rules';
import { sprayDays } from '../../utils/lawn/spray/sprayDays';
import { useWeather, type WeatherState } from '../../utils/store/weather/useWeather';
import { useWateringPlan } from '../../utils/store/weather/watering';
import { ForecastView } from './forecast/ForecastView';
import { NowPanel } from './forecast/NowPanel';
import { SprayAnswer } from './spray/SprayAnswer';
import { SprayView } from './spray/SprayView';
import { WaterAnswer } from './water/WaterAnswer';
import { WaterView } from './water/WaterView';
import { WateringEntriesProvider } from './WateringEntries';

const TITLE = 'Weather';
const VIEWS = optionsOf<WeatherView>({
  spray: 'Spray days',
  water: 'Watering',
  forecast: 'Forecast',
});

interface Props {
  state: WeatherState;
  weather: Weather;
  params: NonNullable<WeatherTabParams>;
}

function Guidance({ state, weather, params }: Props): ReactElement {
  const { now } = state;
  const navigation = useNavigation<NavigationProp<TabRoutes, 'Weather'>>();
  const show = (view: WeatherView): void => navigation.setParams({ view });
  // A link can hold anything, so only known views and jobs are taken from it.
  const view = VIEWS.find(({ value }) => value === params.view)?.value ?? 'spray';
  const jobs = byStrictness(`${params.job},${params.also}`.split(',') as Job[]);
  const days = sprayDays(weather, now, jobs);
  const plan = useWateringPlan(weather, now);
  const caveat = caveatOf(weather, now);
  const panels: Record<WeatherView, ReactElement> = {
    spray: <SprayAnswer days={days} job={jobs[0]} today={plan.today} caveat={caveat} />,
    water: <WaterAnswer plan={plan} caveat={caveat} />,
    forecast: <NowPanel weather={weather} now={now} />,
  };
  return (
    <Screen
      // Each view opens at its top.
      key={view}
      title={TITLE}
      pinned={<PanelTabs label="Weather views" options={VIEWS} value={view} onChange={show} />}
      panel={panels[view]}
    >
      <StaleNotice state={state} />
      {view === 'spray' && (
        <SprayView
          {...{ weather, now, days, jobs, plan }}
          onJobs={chosen => navigation.setParams(sprayParams(chosen))}
        />
      )}
      {view === 'water' && <WaterView plan={plan} />}
      {view === 'forecast' && <ForecastView weather={weather} now={now} />}
      <View>
        {view === 'spray' && <WateringRow plan={plan} />}
        {view !== 'forecast' && <NowRow weather={weather} now={now} />}
        <Attribution />
      </View>
    </Screen>
  );
}

export function WeatherScreen({ route }: ScreenProps<'Weather'>): ReactElement {
  const state = useWeather();
  return state.weather ? (
    <WateringEntriesProvider>
      <Guidance state={state} weather={state.weather} params={route.params ?? {}} />
    </WateringEntriesProvider>
  ) : (
    <Screen title={TITLE}>
      <NoWeather state={state} />
    </Screen>
  );
}
