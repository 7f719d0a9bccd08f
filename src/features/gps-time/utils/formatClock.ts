import { i18n } from '../../../i18n';
import type { Quantity } from '../../../shared/types/units';
import { formatSignedNumber } from '../../../shared/utils/formatSignedNumber';
import type { Formatter } from '../../../shared/utils/formatter';

/** A phone delivers satellite time no more precisely than this. */
export const IN_SYNC_MILLIS = 100;

const DURATION_UNITS = [
  { key: 'days', unitMillis: 86_400_000, fractionDigits: 1 },
  { key: 'hours', unitMillis: 3_600_000, fractionDigits: 1 },
  { key: 'minutes', unitMillis: 60_000, fractionDigits: 1 },
] as const;
const SECONDS = { key: 'seconds', unitMillis: 1000, fractionDigits: 2 } as const;

/** `HH:MM:SS`. UTC is written with 24 hours in every locale. */
export function formatUtcTime(timestampMillis: number): string {
  return new Date(timestampMillis).toISOString().slice(11, 19);
}

/** The local zone at `timestampMillis`, such as "UTC+5:30". */
export function formatUtcOffset(timestampMillis: number): string {
  const offsetMinutes = -new Date(timestampMillis).getTimezoneOffset();
  const hours = Math.floor(Math.abs(offsetMinutes) / 60);
  const minutes = Math.abs(offsetMinutes) % 60;
  return `UTC${offsetMinutes < 0 ? '−' : '+'}${hours}${minutes > 0 ? `:${minutes}` : ''}`;
}

/** A signed duration, in the largest unit that it fills twice. */
export function formatClockError(errorMillis: number, formatter: Formatter): Quantity {
  const { key, unitMillis, fractionDigits } =
    DURATION_UNITS.find(unit => Math.abs(errorMillis) >= 2 * unit.unitMillis) ?? SECONDS;

  return {
    value: formatSignedNumber(formatter, errorMillis / unitMillis, fractionDigits),
    unit: i18n.t(`gpsTime.units.${key}`),
  };
}
