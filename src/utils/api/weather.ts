import { weatherSchema, type Weather } from '../../types/weather';
import { callApi } from './client';

export function getWeather(zip: string): Promise<Weather> {
  return callApi({ url: '/weather', params: { zip } }, weatherSchema);
}
