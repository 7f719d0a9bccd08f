import type { MapCamera } from '../../services/map';
import type { LatLon } from '../../types/geo';
import { clamp } from '../../utils/clamp';
import { EARTH_RADIUS_M, normalizeSignedDeg, toDegrees, toRadians } from '../../utils/geodesy';

export const TILE_SIZE = 256;
const MAX_LAT_DEG = 89.9;

/**
 * Web Mercator coordinates in which the tiled world spans 0 to 1. `x` continues past the
 * antimeridian, and `y` continues past 85°, so that polar positions keep their shape.
 */
export type WorldPoint = { x: number; y: number };

export type WorldCamera = WorldPoint & { zoom: number };

export type ScreenPoint = { x: number; y: number };

export function projectPosition({ lat, lon }: LatLon): WorldPoint {
  const latRad = toRadians(clamp(lat, -MAX_LAT_DEG, MAX_LAT_DEG));
  return { x: lon / 360 + 0.5, y: 0.5 - Math.asinh(Math.tan(latRad)) / (2 * Math.PI) };
}

export function unprojectPoint({ x, y }: WorldPoint): LatLon {
  return {
    lat: toDegrees(Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI))),
    lon: normalizeSignedDeg((x - 0.5) * 360),
  };
}

export function toWorldCamera({ center, zoom }: MapCamera): WorldCamera {
  return { ...projectPosition(center), zoom };
}

export function toMapCamera(camera: WorldCamera): MapCamera {
  return { center: unprojectPoint(camera), zoom: camera.zoom };
}

/** The width of the world in pt. */
export function computeWorldSize(zoom: number): number {
  'worklet';
  return TILE_SIZE * 2 ** zoom;
}

/** Shifts `x` by whole worlds to the copy nearest to `referenceX`. */
export function wrapNear(x: number, referenceX: number): number {
  'worklet';
  return x + Math.round(referenceX - x);
}

export function computeMetersPerPoint({ center, zoom }: MapCamera): number {
  return (2 * Math.PI * EARTH_RADIUS_M * Math.cos(toRadians(center.lat))) / computeWorldSize(zoom);
}
