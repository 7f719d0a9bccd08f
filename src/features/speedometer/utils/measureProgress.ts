import type { Fix } from '../../../shared/types/geo';
import { createOdometer, type OdometerState, updateOdometer } from '../../../shared/utils/odometer';
import type { Progress } from './speedStatistics';

/** A straight line says little about the way taken during a longer signal gap. */
const MAX_BRIDGED_GAP_MILLIS = 30 * 60_000;

/**
 * Runs `fix` through the odometer. `progress` is null when the fix is inaccurate, repeated or an outlier.
 * `speedMs` is the fix's speed, either reported or computed from the previous fix.
 */
export function measureProgress(
  previousOdometer: OdometerState,
  fix: Fix,
  speedMs: number | null,
): { odometer: OdometerState; progress: Progress | null } {
  const gapMillis = fix.timestampMillis - (previousOdometer.latest?.fix ?? fix).timestampMillis;
  const isBridged = Math.abs(gapMillis) <= MAX_BRIDGED_GAP_MILLIS;
  const start = isBridged ? previousOdometer : createOdometer();
  const odometer = updateOdometer(start, fix);
  if (odometer.latest === start.latest) {
    return { odometer, progress: null };
  }
  // A computed speed is only as good as the previous fix, which must have been plausible too.
  const isSpeedReliable = fix.speedMs !== null || (start.latest !== null && start.outlier === null);
  const progress = {
    distanceM: odometer.distanceM - start.distanceM,
    elapsedS: isBridged ? gapMillis / 1000 : 0,
    speedMs: isSpeedReliable ? speedMs : null,
  };
  return { odometer, progress };
}
