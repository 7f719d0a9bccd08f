export const MINUTE_MILLIS = 60_000;
export const HOUR_MILLIS = 60 * MINUTE_MILLIS;
export const DAY_MILLIS = 24 * HOUR_MILLIS;

/** A time in the future, which a changed clock leaves behind, counts by its distance from now. */
export function isOlderThan(time: string | null, maxAgeMillis: number, nowMillis: number): boolean {
  return time === null || Math.abs(nowMillis - Date.parse(time)) >= maxAgeMillis;
}
