import type { WeatherTabParams } from '../../types/routes/weather';
import { useNavigate } from '../useNavigate';

export function useOpenWeather(): (params: WeatherTabParams) => void {
  const navigation = useNavigate();
  return params => navigation.navigate('Tabs', { screen: 'Weather', params }, { pop: true });
}
