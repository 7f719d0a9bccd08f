import { useFormatter } from '../../../core/runtime/useFormatter';
import { useNow } from '../../../core/runtime/useNow';
import { isSameDay } from '../utils/deviceFixes';

/** Returns a function that gives the time of day for today, and the date for any other day. */
export function useTimeOrDateFormat(): (timestampMillis: number) => string {
  const formatter = useFormatter();
  const nowMillis = useNow(60_000);
  return timestampMillis =>
    isSameDay(timestampMillis, nowMillis)
      ? formatter.formatTime(timestampMillis)
      : formatter.formatDateTime(timestampMillis, { day: 'numeric', month: 'short' });
}
