import type { WeatherTabParams } from '../../types/routes/weather';
import { useGo } from '../useGo';

export function useOpenWeather(): (params: WeatherTabParams) => void {
  const go = useGo();
  return params => go.navigate('Tabs', { screen: 'Weather', params }, { pop: true });
}
