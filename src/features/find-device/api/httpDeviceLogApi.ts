import type { AxiosInstance, AxiosRequestConfig } from 'axios';
import { z } from 'zod';

import { ApiError, type ApiErrorKind } from '../../../shared/api/apiError';
import type { components } from '../../../shared/api/generated/schema';
import type { DeviceLogApi } from '../../../shared/services/deviceLogApi';
import { deviceFixSchema } from '../utils/deviceFixes';
import { CODE_PATTERN } from '../utils/pairingCode';

type Schemas = components['schemas'];

const ERROR_KIND_BY_CODE: Record<string, ApiErrorKind> = {
  unknown_code: 'notFound',
  invalid: 'invalidRequest',
};

const deviceSchema = z.object({
  code: z.string().regex(CODE_PATTERN),
}) satisfies z.ZodType<Schemas['Device']>;

const fixesSchema = z.array(deviceFixSchema);

export function createHttpDeviceLogApi(client: AxiosInstance): DeviceLogApi {
  /**
   * A proxy or a captive portal can answer 200, 400 or 404 too. Taking that for the server's answer would drop
   * queued fixes or a valid code, so the exact status and the error's `code` must match.
   */
  async function sendRequest(config: AxiosRequestConfig, expectedStatus: number): Promise<unknown> {
    const { status, data } = await client.request({
      ...config,
      validateStatus: actualStatus => [expectedStatus, 400, 404].includes(actualStatus),
    });
    if (status !== expectedStatus) {
      const kind = ERROR_KIND_BY_CODE[data?.code] ?? 'serverError';
      throw new ApiError(kind, `API request failed with HTTP ${status}`);
    }
    return data;
  }

  return {
    async registerDevice() {
      return deviceSchema.parse(await sendRequest({ method: 'post', url: '/devices' }, 201)).code;
    },

    async uploadFixes(code, fixes: Schemas['UploadedFixRequest'][]) {
      await sendRequest({ method: 'post', url: `/devices/${code}/fixes`, data: fixes }, 204);
    },

    async listFixes(code, params) {
      return fixesSchema.parse(await sendRequest({ url: `/devices/${code}/fixes`, params }, 200));
    },

    async deleteDevice(code) {
      await sendRequest({ method: 'delete', url: `/devices/${code}` }, 204);
    },

    async mailCode(code, address) {
      const data: Schemas['CodeMailRequest'] = { address };
      await sendRequest({ method: 'post', url: `/devices/${code}/email`, data }, 202);
    },

    openStream(code, listener) {
      const httpUrl = client.getUri({ url: `/devices/${code}/fixes/stream` });
      const socket = new WebSocket(httpUrl.replace(/^http/, 'ws'));
      socket.onopen = () => listener.onOpen();
      socket.onclose = () => listener.onClose();
      socket.onmessage = ({ data }) => {
        try {
          listener.onFixes(fixesSchema.parse(JSON.parse(data)));
        } catch {
          // The listener reloads the log when the stream ends.
          socket.close();
        }
      };
      return () => {
        socket.onopen = null;
        socket.onclose = null;
        socket.onmessage = null;
        socket.close();
      };
    },
  };
}
