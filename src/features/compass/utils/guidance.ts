import type { Fix, LatLon } from '../../../shared/types/geo';
import {
  computeBearingDeg,
  computeDistanceM,
  normalizeBearingDeg,
} from '../../../shared/utils/geodesy';

const MIN_ARRIVAL_RADIUS_M = 5;
/** A less accurate position cannot show that the user has arrived. */
const MAX_ARRIVAL_ACCURACY_M = 50;

/** The heading counts as lined up with the target within this angle. */
export const ALIGNED_DEG = 2;

export type Guidance =
  /** `bearingDeg` is measured from the chosen north. */
  | { state: 'guiding'; distanceM: number; bearingDeg: number }
  /** The target lies within the position's accuracy, where a bearing would be noise. */
  | { state: 'arrived' | 'imprecise'; distanceM: number; bearingDeg: null; accuracyM: number };

/** `northDeg` is the true bearing of the chosen north: 0, or the declination for magnetic north. */
export function computeGuidance(fix: Fix, target: LatLon, northDeg: number): Guidance {
  const distanceM = computeDistanceM(fix, target);
  if (distanceM <= Math.max(MIN_ARRIVAL_RADIUS_M, fix.accuracyM)) {
    const state = fix.accuracyM <= MAX_ARRIVAL_ACCURACY_M ? 'arrived' : 'imprecise';
    return { state, distanceM, bearingDeg: null, accuracyM: fix.accuracyM };
  }
  const bearingDeg = normalizeBearingDeg(computeBearingDeg(fix, target) - northDeg);
  return { state: 'guiding', distanceM, bearingDeg };
}
