import { z } from 'zod';

import type { Fix } from '../../../shared/types/geo';

const SMOOTHING_S = 60;
const MAX_ALTITUDE_ACCURACY_M = 50;

export const smoothedAltitudeSchema = z.object({
  altitudeM: z.number(),
  timestampMillis: z.number(),
  sampleCount: z.number(),
});

export type SmoothedAltitude = z.infer<typeof smoothedAltitudeSchema>;

/** A 60 s exponential average. It starts as a plain mean, so that the first fix has no more weight than the next. */
export function smoothAltitude(
  previous: SmoothedAltitude | null,
  fix: Fix,
): SmoothedAltitude | null {
  const { altitudeM, altitudeAccuracyM, timestampMillis } = fix;
  if (altitudeM === null || (altitudeAccuracyM ?? 0) > MAX_ALTITUDE_ACCURACY_M) {
    return previous !== null && timestampMillis - previous.timestampMillis <= SMOOTHING_S * 1000
      ? previous
      : null;
  }
  if (previous === null) {
    return { altitudeM, timestampMillis, sampleCount: 1 };
  }
  const sampleCount = previous.sampleCount + 1;
  const elapsedS = (timestampMillis - previous.timestampMillis) / 1000;
  const weight = Math.max(1 / sampleCount, 1 - Math.exp(-elapsedS / SMOOTHING_S));
  return {
    altitudeM: previous.altitudeM + weight * (altitudeM - previous.altitudeM),
    timestampMillis,
    sampleCount,
  };
}
