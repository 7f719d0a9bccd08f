import type { ServerServices } from '../../src/shared/services/appServices';
import { FakeWeatherSource } from '../../test/FakeWeatherSource';
import { FakeDeviceLogServer } from './FakeDeviceLogServer';
import { FakeGeocoder } from './FakeGeocoder';

export function createFakeServerServices(): ServerServices {
  return {
    geocoder: new FakeGeocoder(),
    weatherSource: new FakeWeatherSource(),
    deviceLogApi: new FakeDeviceLogServer(),
  };
}
