import type { AxiosInstance } from 'axios';

import type { DeviceLogApi } from '../../../shared/services/deviceLogApi';

export function createHttpDeviceLogApi(_client: AxiosInstance): DeviceLogApi {
  return {};
}
