import type { LatLon } from '../types/geo';

export const EARTH_RADIUS_M = 6_371_000;

export function toRadians(angleDeg: number): number {
  return (angleDeg * Math.PI) / 180;
}

export function toDegrees(angleRad: number): number {
  return (angleRad * 180) / Math.PI;
}

/** Maps an angle to [0, 360). */
export function normalizeBearingDeg(angleDeg: number): number {
  return ((angleDeg % 360) + 360) % 360;
}

/** Maps an angle to [-180, 180): a longitude, or the shortest signed rotation. */
export function normalizeSignedDeg(angleDeg: number): number {
  return normalizeBearingDeg(angleDeg + 180) - 180;
}

/** The great-circle distance, by the haversine formula. */
export function computeDistanceM(from: LatLon, to: LatLon): number {
  const sinHalfLat = Math.sin(toRadians(to.lat - from.lat) / 2);
  const sinHalfLon = Math.sin(toRadians(to.lon - from.lon) / 2);
  const haversine =
    sinHalfLat * sinHalfLat +
    Math.cos(toRadians(from.lat)) * Math.cos(toRadians(to.lat)) * sinHalfLon * sinHalfLon;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** The initial great-circle bearing, clockwise from true north. */
export function computeBearingDeg(from: LatLon, to: LatLon): number {
  const fromLat = toRadians(from.lat);
  const toLat = toRadians(to.lat);
  const lonDelta = toRadians(to.lon - from.lon);
  const east = Math.sin(lonDelta) * Math.cos(toLat);
  const north =
    Math.cos(fromLat) * Math.sin(toLat) - Math.sin(fromLat) * Math.cos(toLat) * Math.cos(lonDelta);
  return normalizeBearingDeg(toDegrees(Math.atan2(east, north)));
}

export function computeDestination(from: LatLon, bearingDeg: number, distanceM: number): LatLon {
  const angle = distanceM / EARTH_RADIUS_M;
  const bearing = toRadians(bearingDeg);
  const fromLat = toRadians(from.lat);
  const sinLat =
    Math.sin(fromLat) * Math.cos(angle) + Math.cos(fromLat) * Math.sin(angle) * Math.cos(bearing);
  const lonDelta = Math.atan2(
    Math.sin(bearing) * Math.sin(angle) * Math.cos(fromLat),
    Math.cos(angle) - Math.sin(fromLat) * sinLat,
  );
  return {
    lat: toDegrees(Math.asin(sinLat)),
    lon: normalizeSignedDeg(from.lon + toDegrees(lonDelta)),
  };
}

/** The point at `fraction` (0 to 1) of the great circle between two positions. */
export function interpolatePosition(from: LatLon, to: LatLon, fraction: number): LatLon {
  return computeDestination(
    from,
    computeBearingDeg(from, to),
    computeDistanceM(from, to) * fraction,
  );
}

/** Rounds to 0.01°, about 1 km, so that a server does not learn the exact position. */
export function coarsenPosition({ lat, lon }: LatLon): LatLon {
  return { lat: Math.round(lat * 100) / 100, lon: Math.round(lon * 100) / 100 };
}

export function isValidPosition({ lat, lon }: LatLon): boolean {
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180;
}
