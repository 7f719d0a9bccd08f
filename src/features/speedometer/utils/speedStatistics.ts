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

export const EMPTY_STATISTICS: SpeedStatistics = { distanceM: 0, measuredS: 0, maxSpeedMs: 0 };

export function addProgress(statistics: SpeedStatistics, progress: Progress): SpeedStatistics {
  return {
    distanceM: statistics.distanceM + progress.distanceM,
    measuredS: statistics.measuredS + progress.elapsedS,
    maxSpeedMs: Math.max(statistics.maxSpeedMs, progress.speedMs ?? 0),
  };
}

export function computeAverageSpeedMs({ distanceM, measuredS }: SpeedStatistics): number {
  return measuredS > 0 ? distanceM / measuredS : 0;
}
