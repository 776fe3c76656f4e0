import type { Job } from '../../types/job';
import type { WeatherTabParams } from '../../types/routes/weather';
import { byStrictness } from '../../utils/lawn/spray/rules';
import { useNavigate } from '../useNavigate';

export function useOpenWeather(): (params: WeatherTabParams) => void {
  const navigation = useNavigate();
  return params => navigation.navigate('Tabs', { screen: 'Weather', params }, { pop: true });
}

export function sprayParams(jobs: readonly Job[]): NonNullable<WeatherTabParams> {
  const [job, ...others] = byStrictness(jobs);
  return { view: 'spray', job, also: others.join() || undefined };
}
