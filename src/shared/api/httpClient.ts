import axios, { type AxiosError, type AxiosInstance } from 'axios';

import { ApiError, type ApiErrorKind } from './apiError';

export const REQUEST_TIMEOUT_MILLIS = 8000;

const ERROR_KIND_BY_STATUS: Record<number, ApiErrorKind> = {
  400: 'invalidRequest',
  404: 'notFound',
  413: 'invalidRequest',
  429: 'throttled',
  451: 'refused',
};

function convertError(error: AxiosError): ApiError {
  if (error.response) {
    const { status } = error.response;
    return new ApiError(
      ERROR_KIND_BY_STATUS[status] ?? 'serverError',
      `API request failed with HTTP ${status}`,
    );
  }
  return new ApiError(error.code === 'ETIMEDOUT' ? 'timeout' : 'unreachable');
}

/** Every request of the returned client rejects with an `ApiError`. */
export function createHttpClient(apiUrl: string): AxiosInstance {
  const client = axios.create({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MILLIS,
    transitional: { clarifyTimeoutError: true },
  });
  client.interceptors.response.use(undefined, (error: AxiosError) =>
    Promise.reject(convertError(error)),
  );
  return client;
}
