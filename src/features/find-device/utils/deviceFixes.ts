import { z, type ZodType } from 'zod';

import { type DeviceFix, MAX_DEVICE_FIX_COUNT } from '../../../shared/services/deviceLogApi';

export const deviceFixSchema = z.object({
  lat: z.number(),
  lon: z.number(),
  accM: z.number(),
  batteryPct: z.number().nullable(),
  time: z.iso.datetime(),
}) satisfies ZodType<DeviceFix>;

export function getFixMillis(fix: DeviceFix): number {
  return Date.parse(fix.time);
}

/** The latest fixes of both lists, newest first. Of several with the same time, the first is kept. */
export function mergeFixes(fixes: DeviceFix[], otherFixes: DeviceFix[] = []): DeviceFix[] {
  const fixesByMillis = new Map(
    [...fixes, ...otherFixes].reverse().map(fix => [getFixMillis(fix), fix]),
  );
  return [...fixesByMillis]
    .sort(([firstMillis], [secondMillis]) => secondMillis - firstMillis)
    .slice(0, MAX_DEVICE_FIX_COUNT)
    .map(([, fix]) => fix);
}

export function isSameDay(firstMillis: number, secondMillis: number): boolean {
  return new Date(firstMillis).toDateString() === new Date(secondMillis).toDateString();
}
