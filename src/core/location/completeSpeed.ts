import type { Fix } from '../../shared/types/geo';
import { computeDistanceM } from '../../shared/utils/geodesy';

const MAX_ACCURACY_M = 50;
const MAX_GAP_S = 60;

/** Fills in a missing speed from the distance and time since the previous fix, when both are accurate and recent. */
export function completeSpeed(fix: Fix, previousFix: Fix | null): Fix {
  if (fix.speedMs !== null || previousFix === null) {
    return fix;
  }
  const gapS = (fix.timestampMillis - previousFix.timestampMillis) / 1000;
  const isReliable =
    gapS > 0 &&
    gapS <= MAX_GAP_S &&
    Math.max(fix.accuracyM, previousFix.accuracyM) <= MAX_ACCURACY_M;
  return isReliable ? { ...fix, speedMs: computeDistanceM(previousFix, fix) / gapS } : fix;
}
