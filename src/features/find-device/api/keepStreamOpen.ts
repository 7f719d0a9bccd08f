import type { DeviceLogApi, FixStreamListener } from '../../../shared/services/deviceLogApi';
import type { Unsubscribe } from '../../../shared/services/subscription';

const FIRST_RETRY_MILLIS = 1000;
const MAX_RETRY_MILLIS = 30_000;

/** Opens the stream, and reopens it after every close with an exponential backoff. */
export function keepStreamOpen(
  api: DeviceLogApi,
  code: string,
  listener: FixStreamListener,
): Unsubscribe {
  let retryMillis = FIRST_RETRY_MILLIS;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function openStream(): Unsubscribe {
    return api.openStream(code, {
      onFixes: listener.onFixes,
      onOpen() {
        retryMillis = FIRST_RETRY_MILLIS;
        listener.onOpen();
      },
      onClose() {
        retryTimer = setTimeout(() => (closeStream = openStream()), retryMillis);
        retryMillis = Math.min(2 * retryMillis, MAX_RETRY_MILLIS);
        listener.onClose();
      },
    });
  }

  let closeStream = openStream();
  return () => {
    clearTimeout(retryTimer);
    closeStream();
  };
}
