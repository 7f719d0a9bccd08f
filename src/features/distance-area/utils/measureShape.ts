import { kinks } from '@turf/kinks';

import { densifyPositions } from '../../../shared/map/geometry/paths';
import type { LatLon } from '../../../shared/types/geo';
import { computePolygonAreaM2 } from './computePolygonAreaM2';
import { type Leg, listLegs, sumLengthsM } from './legs';
import { computeOffset } from './localPlane';

export const MIN_VERTEX_COUNT = 3;

export type ShapeMeasurement = { sides: Leg[] } & (
  | { status: 'incomplete' | 'crossing'; areaM2: null; perimeterM: null }
  | { status: 'valid'; areaM2: number; perimeterM: number }
);

/**
 * The closed outline in whole millimetres, without repeated points. `kinks` takes a repeated point,
 * or the rounding error of points on one straight side, for a crossing.
 */
function projectOutline(closedVertices: LatLon[]): [number, number][] {
  return densifyPositions(closedVertices)
    .map((vertex): [number, number] => {
      const { eastM, northM } = computeOffset(closedVertices[0] ?? vertex, vertex);
      return [Math.round(eastM * 1000), Math.round(northM * 1000)];
    })
    .filter(
      ([x, y], index, points) => x !== points[index - 1]?.[0] || y !== points[index - 1]?.[1],
    );
}

export function measureShape(vertices: LatLon[]): ShapeMeasurement {
  const closedVertices =
    vertices.length < MIN_VERTEX_COUNT ? vertices : [...vertices, ...vertices.slice(0, 1)];
  const sides = listLegs(closedVertices);
  if (new Set(vertices.map(({ lat, lon }) => `${lat} ${lon}`)).size < MIN_VERTEX_COUNT) {
    return { status: 'incomplete', sides, areaM2: null, perimeterM: null };
  }
  if (
    kinks({ type: 'Polygon', coordinates: [projectOutline(closedVertices)] }).features.length > 0
  ) {
    return { status: 'crossing', sides, areaM2: null, perimeterM: null };
  }
  return {
    status: 'valid',
    sides,
    areaM2: computePolygonAreaM2(vertices),
    perimeterM: sumLengthsM(sides),
  };
}
