import { GpxError } from './GpxError';

const DECIMAL_PATTERN = /^\s*[+-]?(?:\d+(?:\.\d*)?|\.\d+)(?:e[+-]?\d+)?\s*$/i;
/** What exporters write for a value that they do not have. */
const MISSING_PATTERN = /^\s*(?:nan|null|none|undefined)?\s*$/i;
/** ISO 8601, extended or basic, with a space allowed for the T. The time of day and the zone are optional. */
const TIME_PATTERN =
  /^\s*(\d{4})-?(0[1-9]|1[0-2])-?(0[1-9]|[12]\d|3[01])(?:[T ]([01]?\d|2[0-4]):?([0-5]\d)(?::?([0-5]\d|60)([.,]\d+)?)?)? ?(?:Z|UTC|GMT|([+-])(\d\d):?(\d\d)?)?\s*$/i;
/** Devices without a clock write year 1. */
const MIN_YEAR = 100;

export function parseCoordinate(text: string | undefined, maxDeg: number): number {
  if (text === undefined || text.trim() === '') {
    throw new GpxError('missingPosition');
  }
  const valueDeg = Number(text);
  if (!DECIMAL_PATTERN.test(text) || Math.abs(valueDeg) > maxDeg) {
    throw new GpxError('invalidPosition', text);
  }
  return valueDeg;
}

/** A value outside `min` to `max` is a device's marker for "unknown", such as -1 or 1e25, and becomes null. */
export function parseMeasurement(text: string, min: number, max: number): number | null {
  if (DECIMAL_PATTERN.test(text)) {
    const value = Number(text);
    return value >= min && value <= max ? value : null;
  }
  if (MISSING_PATTERN.test(text)) {
    return null;
  }
  throw new GpxError('invalidNumber', text.trim());
}

/** A time without a zone is UTC. `Date.parse` would read it as local time, and differs between engines. */
export function parseTimeMillis(text: string): number | null {
  const match = TIME_PATTERN.exec(text);
  if (match === null) {
    if (MISSING_PATTERN.test(text)) {
      return null;
    }
    throw new GpxError('invalidTime', text.trim());
  }
  const { 1: year, 2: month, 3: day, 4: hours = 0, 5: minutes = 0, 6: seconds = 0 } = match;
  const { 7: fraction, 8: zoneSign, 9: zoneHours = 0, 10: zoneMinutes = 0 } = match;
  const dayMillis = Date.UTC(Number(year), Number(month) - 1, Number(day));
  if (Number(day) > 28 && new Date(dayMillis).getUTCDate() !== Number(day)) {
    throw new GpxError('invalidTime', text.trim());
  }
  const offsetMinutes =
    (zoneSign === '-' ? -1 : 1) * (Number(zoneHours) * 60 + Number(zoneMinutes));
  const timeS = (Number(hours) * 60 + Number(minutes) - offsetMinutes) * 60 + Number(seconds);
  const fractionMillis = fraction ? Math.round(Number(`.${fraction.slice(1)}`) * 1000) : 0;
  return Number(year) < MIN_YEAR ? null : dayMillis + timeS * 1000 + fractionMillis;
}
