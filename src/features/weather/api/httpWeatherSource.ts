import type { AxiosInstance } from 'axios';

import type { WeatherSource } from '../../../shared/services/weatherSource';

export function createHttpWeatherSource(_client: AxiosInstance): WeatherSource {
  return {};
}
