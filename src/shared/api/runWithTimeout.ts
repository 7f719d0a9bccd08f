import { ApiError } from './apiError';

/** Runs `request` with a signal that aborts when `parentSignal` does, or after `timeoutMillis` with an `ApiError`. */
export function runWithTimeout<Result>(
  request: (signal: AbortSignal) => Promise<Result>,
  timeoutMillis: number,
  parentSignal: AbortSignal,
): Promise<Result> {
  const controller = new AbortController();
  parentSignal.addEventListener('abort', () => controller.abort());
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      reject(new ApiError('timeout', `API request exceeded timeoutMillis ${timeoutMillis}`));
      controller.abort();
    }, timeoutMillis);
    request(controller.signal)
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}
