import type { Size } from '../../hooks/useElementSize';
import type { MapCamera, MapPadding } from '../../services/map';
import type { LatLon } from '../../types/geo';
import { clamp } from '../../utils/clamp';
import {
  computeWorldSize,
  projectPosition,
  type ScreenPoint,
  TILE_SIZE,
  unprojectPoint,
  type WorldCamera,
  type WorldPoint,
  wrapNear,
} from './mercator';

export const MIN_ZOOM = 1;
export const MAX_ZOOM = 21;
const DEFAULT_MAX_FIT_ZOOM = 17;
/** Leaves room for the markers at the outermost points. */
const FIT_MARGIN = 48;
const MAX_FIT_MARGIN_RATIO = 0.16;
const NORTHERNMOST_Y = projectPosition({ lat: 90, lon: 0 }).y;

/** The map's size, and the padded area whose centre shows the camera's position. */
export type MapFrame = Size & { padding: MapPadding; center: ScreenPoint; innerSize: Size };

export function createFrame({ width, height }: Size, padding: MapPadding): MapFrame {
  const innerSize = {
    width: Math.max(1, width - padding.left - padding.right),
    height: Math.max(1, height - padding.top - padding.bottom),
  };
  const center = { x: padding.left + innerSize.width / 2, y: padding.top + innerSize.height / 2 };
  return { width, height, padding, center, innerSize };
}

export function constrainCamera({ x, y, zoom }: WorldCamera): WorldCamera {
  'worklet';
  return {
    x,
    y: clamp(y, NORTHERNMOST_Y, 1 - NORTHERNMOST_Y),
    zoom: clamp(zoom, MIN_ZOOM, MAX_ZOOM),
  };
}

export function toScreenPoint(
  point: WorldPoint,
  camera: WorldCamera,
  center: ScreenPoint,
): ScreenPoint {
  'worklet';
  const worldSize = computeWorldSize(camera.zoom);
  return {
    x: center.x + (point.x - camera.x) * worldSize,
    y: center.y + (point.y - camera.y) * worldSize,
  };
}

/** Like `toScreenPoint`, for the copy of `point` that is nearest to the camera. */
export function toNearestScreenPoint(
  point: WorldPoint,
  camera: WorldCamera,
  center: ScreenPoint,
): ScreenPoint {
  'worklet';
  return toScreenPoint({ x: wrapNear(point.x, camera.x), y: point.y }, camera, center);
}

export function toWorldPoint(
  point: ScreenPoint,
  camera: WorldCamera,
  center: ScreenPoint,
): WorldPoint {
  'worklet';
  const worldSize = computeWorldSize(camera.zoom);
  return {
    x: camera.x + (point.x - center.x) / worldSize,
    y: camera.y + (point.y - center.y) / worldSize,
  };
}

/** Moves the content by `deltaX` and `deltaY` pt. */
export function panCamera(camera: WorldCamera, deltaX: number, deltaY: number): WorldCamera {
  'worklet';
  const worldSize = computeWorldSize(camera.zoom);
  return constrainCamera({
    x: camera.x - deltaX / worldSize,
    y: camera.y - deltaY / worldSize,
    zoom: camera.zoom,
  });
}

/** Zooms while the content at `focus` stays fixed on screen. */
export function zoomCamera(
  camera: WorldCamera,
  zoomDelta: number,
  focus: ScreenPoint,
  center: ScreenPoint,
): WorldCamera {
  'worklet';
  const { x, y } = toWorldPoint(focus, camera, center);
  const zoom = clamp(camera.zoom + zoomDelta, MIN_ZOOM, MAX_ZOOM);
  return panCamera({ x, y, zoom }, focus.x - center.x, focus.y - center.y);
}

/** The narrowest range that holds every x: the complement of the widest gap around the world. */
function findRangeX(points: WorldPoint[]): { minX: number; width: number } {
  const sortedXs = Float64Array.from(points, point => point.x).sort();
  let previousX = (sortedXs[sortedXs.length - 1] ?? 0) - 1;
  let range = { minX: 0, width: Infinity };
  for (const x of sortedXs) {
    const width = 1 - (x - previousX);
    if (width < range.width) {
      range = { minX: x, width: Math.max(0, width) };
    }
    previousX = x;
  }
  return range;
}

function subtractFitMargin(length: number): number {
  return length - 2 * Math.min(FIT_MARGIN, length * MAX_FIT_MARGIN_RATIO);
}

/** The closest camera that shows `positions`, which must not be empty, in an area of `size`. */
export function fitCamera(
  positions: LatLon[],
  size: Size,
  maxZoom = DEFAULT_MAX_FIT_ZOOM,
): MapCamera {
  const points = positions.map(projectPosition);
  const { minX, width } = findRangeX(points);
  const minY = points.reduce((min, point) => Math.min(min, point.y), Infinity);
  const maxY = points.reduce((max, point) => Math.max(max, point.y), -Infinity);
  const worldSize = Math.min(
    subtractFitMargin(size.width) / width,
    subtractFitMargin(size.height) / (maxY - minY),
  );
  return {
    center: unprojectPoint({ x: minX + width / 2, y: (minY + maxY) / 2 }),
    zoom: clamp(Math.log2(worldSize / TILE_SIZE), MIN_ZOOM, maxZoom),
  };
}
