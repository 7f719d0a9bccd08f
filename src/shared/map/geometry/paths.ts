import lineclip from 'lineclip';
import simplify from 'simplify-js';

import type { LatLon } from '../../types/geo';
import { computeDestination, computeDistanceM, interpolatePosition } from '../../utils/geodesy';
import { projectPosition, type WorldPoint, wrapNear } from './mercator';
import { getFarCorner, type MapScene } from './scene';

const MAX_SEGMENT_LENGTH_M = 50_000;
const MIN_CURVED_SEGMENT_DEG = 0.3;
const CIRCLE_VERTEX_COUNT = 180;
const SIMPLIFY_TOLERANCE = 0.3;
/** Keeps the stroke along a clipped edge outside the scene. */
const CLIP_MARGIN = 16;

type Coordinates = [number, number];

/** Points whose `x` is continuous across the antimeridian, with their bounds. */
export type WorldPath = { points: WorldPoint[]; min: WorldPoint; max: WorldPoint };

export function createWorldPath(points: WorldPoint[]): WorldPath {
  const min = { x: Infinity, y: Infinity };
  const max = { x: -Infinity, y: -Infinity };
  for (const { x, y } of points) {
    min.x = Math.min(min.x, x);
    min.y = Math.min(min.y, y);
    max.x = Math.max(max.x, x);
    max.y = Math.max(max.y, y);
  }
  return { points, min, max };
}

/** Splits long segments so that they follow the great circle. */
export function densifyPositions(positions: LatLon[]): LatLon[] {
  return positions.flatMap((to, index) => {
    const from = positions[index - 1];
    if (
      !from ||
      Math.abs(to.lat - from.lat) + Math.abs(to.lon - from.lon) < MIN_CURVED_SEGMENT_DEG
    ) {
      return to;
    }
    const stepCount = Math.ceil(computeDistanceM(from, to) / MAX_SEGMENT_LENGTH_M);
    const steps = Array.from({ length: stepCount - 1 }, (_, step) =>
      interpolatePosition(from, to, (step + 1) / stepCount),
    );
    return [...steps, to];
  });
}

export function projectLine(positions: LatLon[]): WorldPath {
  let previousX: number | null = null;
  const points = densifyPositions(positions).map(position => {
    const { x, y } = projectPosition(position);
    previousX = wrapNear(x, previousX ?? x);
    return { x: previousX, y };
  });
  return createWorldPath(points);
}

/** A ring that circles a pole ends one world away from its start, and is closed over that pole. */
export function projectRing(vertices: LatLon[]): WorldPath {
  const path = projectLine([...vertices, ...vertices.slice(0, 1)]);
  const first = path.points[0];
  const last = path.points[path.points.length - 1];
  if (!first || !last || Math.abs(last.x - first.x) < 0.5) {
    return path;
  }
  const poleY = projectPosition({ lat: path.min.y + path.max.y < 1 ? 90 : -90, lon: 0 }).y;
  return createWorldPath([...path.points, { x: last.x, y: poleY }, { x: first.x, y: poleY }]);
}

export function projectCircle(center: LatLon, radiusM: number): WorldPath {
  return projectRing(
    Array.from({ length: CIRCLE_VERTEX_COUNT }, (_, index) =>
      computeDestination(center, (index * 360) / CIRCLE_VERTEX_COUNT, radiusM),
    ),
  );
}

/** The scene coordinates of each copy of `path` that reaches into the scene. */
function listVisibleCopies(path: WorldPath, scene: MapScene): Coordinates[][] {
  const { origin, worldSize } = scene;
  const farCorner = getFarCorner(scene);
  if (path.max.y < origin.y || path.min.y > farCorner.y) {
    return [];
  }
  const copies: Coordinates[][] = [];
  for (
    let shift = Math.ceil(origin.x - path.max.x);
    shift <= farCorner.x - path.min.x;
    shift += 1
  ) {
    copies.push(
      path.points.map(({ x, y }) => [
        (x + shift - origin.x) * worldSize,
        (y - origin.y) * worldSize,
      ]),
    );
  }
  return copies;
}

function getClipBounds({ width, height }: MapScene): [number, number, number, number] {
  return [-CLIP_MARGIN, -CLIP_MARGIN, width + CLIP_MARGIN, height + CLIP_MARGIN];
}

function formatSubpath(coordinates: Coordinates[]): string {
  const points = simplify(
    coordinates.map(([x, y]) => ({ x, y })),
    SIMPLIFY_TOLERANCE,
  );
  return `M${points.map(({ x, y }) => `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`).join('L')}`;
}

/** SVG path data for the visible part of a line. Unclipped, it can be millions of points long on screen. */
export function createLineData(path: WorldPath, scene: MapScene): string {
  return listVisibleCopies(path, scene)
    .flatMap(copy => lineclip.polyline(copy, getClipBounds(scene)))
    .map(formatSubpath)
    .join('');
}

/** SVG path data for the visible part of a ring. */
export function createRingData(path: WorldPath, scene: MapScene): string {
  return listVisibleCopies(path, scene)
    .map(copy => lineclip.polygon(copy, getClipBounds(scene)))
    .filter(ring => ring.length > 0)
    .map(ring => `${formatSubpath(ring)}Z`)
    .join('');
}
