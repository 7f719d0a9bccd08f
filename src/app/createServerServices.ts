import { createHttpGeocoder } from '../features/address-finder/api/httpGeocoder';
import { createHttpDeviceLogApi } from '../features/find-device/api/httpDeviceLogApi';
import { createHttpWeatherSource } from '../features/weather/api/httpWeatherSource';
import { createHttpClient } from '../shared/api/httpClient';
import type { ServerServices } from '../shared/services/appServices';

export function createServerServices(apiUrl: string): ServerServices {
  const client = createHttpClient(apiUrl);
  return {
    geocoder: createHttpGeocoder(client),
    weatherSource: createHttpWeatherSource(client),
    deviceLogApi: createHttpDeviceLogApi(client),
  };
}
