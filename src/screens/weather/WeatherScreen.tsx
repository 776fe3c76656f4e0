import { useNavigation, type NavigationProp } from '@react-navigation/native';
import React, { useMemo, type ReactElement } from 'react';
import { optionsOf } from '../../components/fields/options';
import { PanelTabs } from '../../components/ui/PanelTabs';
import { Screen } from '../../components/ui/Screen';
import { useWateringPlan } from '../../components/weather/useWatering';
import { Attribution, NoWeather, StaleNotice } from '../../components/weather/WeatherStatus';
import type { Job } from '../../types/job';
import type { ScreenProps, TabRoutes } from '../../types/routes';
import type { WeatherTabParams, WeatherView } from '../../types/routes/weather';
import type { Weather } from '../../types/weather';
import { byStrictness } from '../../utils/lawn/spray/rules';
import { sprayDays } from '../../utils/lawn/spray/sprayDays';
import { useWeather, type WeatherState } from '../../utils/store/weather/useWeather';
import { AnswerPanel } from './AnswerPanel';
import { ForecastView } from './forecast/ForecastView';
import { NowPanel } from './forecast/NowPanel';
import { SprayView } from './spray/SprayView';
import { WaterView } from './water/WaterView';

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
  const jobs = useMemo(
    () => byStrictness(`${params.job},${params.also}`.split(',') as Job[]),
    [params.job, params.also],
  );
  const days = useMemo(() => sprayDays(weather, now, jobs), [weather, now, jobs]);
  const plan = useWateringPlan(weather, now);
  return (
    <Screen
      // Each view opens at its top.
      key={view}
      title={TITLE}
      pinned={<PanelTabs label="Weather views" options={VIEWS} value={view} onChange={show} />}
      panel={
        view === 'forecast' ? (
          <NowPanel weather={weather} now={now} />
        ) : (
          <AnswerPanel {...{ view, weather, now, days, jobs, plan }} onShow={show} />
        )
      }
    >
      <StaleNotice state={state} />
      {view === 'spray' && (
        <SprayView
          days={days}
          jobs={jobs}
          plan={plan}
          onJob={job => navigation.setParams({ job, also: undefined })}
        />
      )}
      {view === 'water' && <WaterView plan={plan} />}
      {view === 'forecast' && <ForecastView weather={weather} now={now} />}
      <Attribution />
    </Screen>
  );
}

export function WeatherScreen({ route }: ScreenProps<'Weather'>): ReactElement {
  const state = useWeather();
  return state.weather ? (
    <Guidance state={state} weather={state.weather} params={route.params ?? {}} />
  ) : (
    <Screen title={TITLE}>
      <NoWeather state={state} />
    </Screen>
  );
}
