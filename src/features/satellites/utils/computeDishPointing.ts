import type { LatLon } from '../../../shared/types/geo';
import { normalizeBearingDeg, toDegrees, toRadians } from '../../../shared/utils/geodesy';

const WGS84_SEMI_MAJOR_AXIS_M = 6_378_137;
const WGS84_ECCENTRICITY_SQUARED = 0.00669437999014;
const GEOSTATIONARY_RADIUS_M = 42_164_172;

export type DishPointing = {
  /** Clockwise from true north. */
  azimuthDeg: number;
  /** Negative below the horizon. */
  elevationDeg: number;
  /** The LNB's rotation, from -90 to 90. Positive is clockwise, seen from behind the dish. */
  skewDeg: number;
};

/** The direction of the geostationary satellite at `satelliteLonDeg` (east is positive) from sea level. */
export function computeDishPointing(position: LatLon, satelliteLonDeg: number): DishPointing {
  const sinLat = Math.sin(toRadians(position.lat));
  const cosLat = Math.cos(toRadians(position.lat));
  const lonDeltaRad = toRadians(satelliteLonDeg - position.lon);
  const normalRadiusM =
    WGS84_SEMI_MAJOR_AXIS_M / Math.sqrt(1 - WGS84_ECCENTRICITY_SQUARED * sinLat ** 2);

  // The line of sight, along the Earth's axis and outwards from it, then in local east, north and up.
  const axialM = -normalRadiusM * (1 - WGS84_ECCENTRICITY_SQUARED) * sinLat;
  const outwardM = GEOSTATIONARY_RADIUS_M * Math.cos(lonDeltaRad) - normalRadiusM * cosLat;
  const eastM = GEOSTATIONARY_RADIUS_M * Math.sin(lonDeltaRad);
  const northM = axialM * cosLat - outwardM * sinLat;
  const upM = axialM * sinLat + outwardM * cosLat;
  const azimuthRad = Math.atan2(eastM, northM);
  const elevationRad = Math.atan2(upM, Math.hypot(eastM, northM));

  // Vertical polarisation is parallel to the Earth's axis. These are the axis's components across the dish.
  const axisRight = -cosLat * Math.sin(azimuthRad);
  const axisUp =
    sinLat * Math.cos(elevationRad) - cosLat * Math.cos(azimuthRad) * Math.sin(elevationRad);

  return {
    azimuthDeg: normalizeBearingDeg(toDegrees(azimuthRad)),
    elevationDeg: toDegrees(elevationRad),
    skewDeg: toDegrees(Math.atan(axisRight / axisUp)),
  };
}
