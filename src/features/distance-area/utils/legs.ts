import type { LatLon } from '../../../shared/types/geo';
import { computeDistanceM, interpolatePosition } from '../../../shared/utils/geodesy';

export type Leg = { lengthM: number; midpoint: LatLon };

/** The great-circle legs between consecutive points. */
export function listLegs(points: LatLon[]): Leg[] {
  return points.flatMap((from, index) => {
    const to = points[index + 1];
    return to
      ? { lengthM: computeDistanceM(from, to), midpoint: interpolatePosition(from, to, 0.5) }
      : [];
  });
}

export function sumLengthsM(legs: Leg[]): number {
  return legs.reduce((sum, leg) => sum + leg.lengthM, 0);
}
