import type { LatLon } from '../../../shared/types/geo';
import { EARTH_RADIUS_M, toRadians } from '../../../shared/utils/geodesy';

const SPHERE_SOLID_ANGLE = 4 * Math.PI;

type Vector = { x: number; y: number; z: number };

function toUnitVector({ lat, lon }: LatLon): Vector {
  const cosLat = Math.cos(toRadians(lat));
  return {
    x: cosLat * Math.cos(toRadians(lon)),
    y: cosLat * Math.sin(toRadians(lon)),
    z: Math.sin(toRadians(lat)),
  };
}

function subtractVectors(a: Vector, b: Vector): Vector {
  return { x: a.x - b.x, y: a.y - b.y, z: a.z - b.z };
}

function computeDotProduct(a: Vector, b: Vector): number {
  return a.x * b.x + a.y * b.y + a.z * b.z;
}

function computeCrossProduct(a: Vector, b: Vector): Vector {
  return { x: a.y * b.z - a.z * b.y, y: a.z * b.x - a.x * b.z, z: a.x * b.y - a.y * b.x };
}

/** The signed solid angle of a spherical triangle, by the formula of Van Oosterom and Strackee. */
function computeSolidAngle(a: Vector, b: Vector, c: Vector): number {
  // Subtracting `a` leaves the triple product unchanged, and keeps its precision for small triangles.
  const tripleProduct = computeDotProduct(
    a,
    computeCrossProduct(subtractVectors(b, a), subtractVectors(c, a)),
  );
  return (
    2 *
    Math.atan2(
      tripleProduct,
      1 + computeDotProduct(a, b) + computeDotProduct(b, c) + computeDotProduct(c, a),
    )
  );
}

/**
 * The area inside great-circle edges that do not cross, in either orientation; 0 for fewer than 3 vertices.
 * It is the shoelace sum taken on the sphere, so no projection distorts it.
 */
export function computePolygonAreaM2(vertices: LatLon[]): number {
  const [first, ...others] = vertices.map(toUnitVector);
  if (!first) {
    return 0;
  }
  const signedSum = others.reduce(
    (sum, vertex, index) => sum + computeSolidAngle(first, others[index - 1] ?? first, vertex),
    0,
  );
  const solidAngle = Math.abs(signedSum) % SPHERE_SOLID_ANGLE;
  return Math.min(solidAngle, SPHERE_SOLID_ANGLE - solidAngle) * EARTH_RADIUS_M ** 2;
}
