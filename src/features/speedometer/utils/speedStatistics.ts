import { z } from 'zod';

export const speedStatisticsSchema = z.object({
  distanceM: z.number(),
  /** The time over which `distanceM` was measured, stops included. */
  measuredS: z.number(),
  maxSpeedMs: z.number(),
});

export type SpeedStatistics = z.infer<typeof speedStatisticsSchema>;

/** What one plausible fix adds. */
export type Progress = { distanceM: number; elapsedS: number; speedMs: number | null };

/** Over a signal gap of this length, distance divided by time is a speed that was really reached. */
const MIN_GAP_S = 30;

export const EMPTY_STATISTICS: SpeedStatistics = { distanceM: 0, measuredS: 0, maxSpeedMs: 0 };

export function addProgress(statistics: SpeedStatistics, progress: Progress): SpeedStatistics {
  const gapSpeedMs = progress.elapsedS >= MIN_GAP_S ? progress.distanceM / progress.elapsedS : 0;
  return {
    distanceM: statistics.distanceM + progress.distanceM,
    measuredS: statistics.measuredS + progress.elapsedS,
    maxSpeedMs: Math.max(statistics.maxSpeedMs, progress.speedMs ?? 0, gapSpeedMs),
  };
}

/** At most the maximum, which position noise could otherwise exceed at a constant speed. */
export function computeAverageSpeedMs({
  distanceM,
  measuredS,
  maxSpeedMs,
}: SpeedStatistics): number {
  return measuredS > 0 ? Math.min(distanceM / measuredS, maxSpeedMs) : 0;
}
