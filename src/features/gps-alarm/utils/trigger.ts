import type { Fix, LatLon } from '../../../shared/types/geo';
import { clamp } from '../../../shared/utils/clamp';
import {
  computeBearingDeg,
  computeDistanceM,
  EARTH_RADIUS_M,
  toRadians,
} from '../../../shared/utils/geodesy';
import type { AlarmZone } from './zones';

export const MIN_TOLERANCE_M = 200;
const MAX_TOLERANCE_M = 1000;
/** Above this speed, two fixes are a positioning error and not a path. */
const MAX_PATH_SPEED_MS = 150;

/** How far outside the zone the true position may be, given the fix's accuracy, when an alarm triggers. */
export function computeToleranceM(radiusM: number): number {
  return clamp(radiusM, MIN_TOLERANCE_M, MAX_TOLERANCE_M);
}

function isWithinZone(distanceM: number, accuracyM: number, radiusM: number): boolean {
  return distanceM <= radiusM && distanceM + accuracyM <= radiusM + computeToleranceM(radiusM);
}

/** The shortest distance from `point` to the great-circle segment between `from` and `to`. */
export function computeSegmentDistanceM(point: LatLon, from: LatLon, to: LatLon): number {
  const fromDistanceM = computeDistanceM(from, point);
  const arc = fromDistanceM / EARTH_RADIUS_M;
  const angle = toRadians(computeBearingDeg(from, point) - computeBearingDeg(from, to));
  const alongTrackM = EARTH_RADIUS_M * Math.atan2(Math.sin(arc) * Math.cos(angle), Math.cos(arc));
  if (alongTrackM <= 0 || alongTrackM >= computeDistanceM(from, to)) {
    return Math.min(fromDistanceM, computeDistanceM(to, point));
  }
  return EARTH_RADIUS_M * Math.abs(Math.asin(Math.sin(arc) * Math.sin(angle)));
}

function hasCrossedZone({ center, radiusM }: AlarmZone, from: Fix, to: Fix): boolean {
  const durationS = (to.timestampMillis - from.timestampMillis) / 1000;
  const accuracyM = Math.max(from.accuracyM, to.accuracyM);
  return (
    durationS > 0 &&
    computeDistanceM(from, to) <= MAX_PATH_SPEED_MS * durationS + 2 * accuracyM &&
    isWithinZone(computeSegmentDistanceM(center, from, to), accuracyM, radiusM)
  );
}

/** True when `fix` is in the zone, or the path to it from `previousFix` crosses the zone. */
export function hasReachedZone(zone: AlarmZone, fix: Fix, previousFix: Fix | null): boolean {
  return (
    isWithinZone(computeDistanceM(fix, zone.center), fix.accuracyM, zone.radiusM) ||
    (previousFix !== null && hasCrossedZone(zone, previousFix, fix))
  );
}
