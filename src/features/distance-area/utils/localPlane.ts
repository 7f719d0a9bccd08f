import type { LatLon } from '../../../shared/types/geo';
import {
  computeBearingDeg,
  computeDestination,
  computeDistanceM,
  toDegrees,
  toRadians,
} from '../../../shared/utils/geodesy';

/** Azimuthal equidistant coordinates, which have no seam at the antimeridian or the poles. */
export type Offset = { eastM: number; northM: number };

export function computeOffset(origin: LatLon, position: LatLon): Offset {
  const distanceM = computeDistanceM(origin, position);
  const bearingRad = toRadians(computeBearingDeg(origin, position));
  return { eastM: distanceM * Math.sin(bearingRad), northM: distanceM * Math.cos(bearingRad) };
}

export function applyOffset(origin: LatLon, { eastM, northM }: Offset): LatLon {
  return computeDestination(
    origin,
    toDegrees(Math.atan2(eastM, northM)),
    Math.hypot(eastM, northM),
  );
}
