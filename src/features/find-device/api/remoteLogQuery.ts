import { queryOptions } from '@tanstack/react-query';

import type { DeviceFix, DeviceLogApi } from '../../../shared/services/deviceLogApi';
import { mergeFixes } from '../utils/deviceFixes';

/**
 * Another device's log. It is always read whole, because a late upload can add fixes older than the latest one.
 * The result is merged with the cache, which may hold streamed fixes that are newer than the response.
 */
export function createRemoteLogQuery(api: DeviceLogApi, code: string) {
  return queryOptions({
    queryKey: ['deviceFixes', code],
    queryFn: async ({ client, queryKey }) =>
      mergeFixes(await api.listFixes(code), client.getQueryData<DeviceFix[]>(queryKey)),
  });
}
