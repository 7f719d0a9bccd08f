import simplify from 'simplify-js';

import type { LatLon } from '../../../shared/types/geo';
import { EARTH_RADIUS_M, normalizeSignedDeg, toRadians } from '../../../shared/utils/geodesy';
import type { YieldIfDue } from './createTimeSlicer';

const METERS_PER_DEG = toRadians(EARTH_RADIUS_M);
const POINTS_PER_SLICE = 500;
const MAX_DRAWN_POINT_COUNT = 10_000;
/** Each line is a native view on the street map. */
const MAX_DRAWN_LINE_COUNT = 500;
const MAX_TOLERANCE_M = 10_000;
/** A long track starts at a coarser tolerance, because a first pass at the finest one would keep too many points. */
const POINTS_PER_TOLERANCE_M = 50_000;

export const MIN_TOLERANCE_M = 1;

type PlanePoint = { x: number; y: number; position: LatLon };

/**
 * Drops points within `toleranceM` of the one before, then runs Douglas-Peucker, so no dropped point lies further than
 * twice `toleranceM` from the result. For short lines only.
 */
export function simplifyLine(line: LatLon[], toleranceM: number): LatLon[] {
  const [origin = { lat: 0, lon: 0 }] = line;
  const metersPerLonDeg = METERS_PER_DEG * Math.cos(toRadians(origin.lat));
  const planePoints = line.map((position): PlanePoint => ({
    x: normalizeSignedDeg(position.lon - origin.lon) * metersPerLonDeg,
    y: position.lat * METERS_PER_DEG,
    position,
  }));
  // The library returns a subset of the objects that it was given.
  return (simplify(planePoints, toleranceM) as PlanePoint[]).map(point => point.position);
}

export function countPoints(lines: LatLon[][]): number {
  return lines.reduce((count, line) => count + line.length, 0);
}

async function simplifyInSlices(
  line: LatLon[],
  toleranceM: number,
  yieldIfDue: YieldIfDue,
): Promise<LatLon[]> {
  const result = line.slice(0, 1);
  for (let offset = 0; offset < line.length - 1; offset += POINTS_PER_SLICE) {
    const slice = line.slice(offset, offset + POINTS_PER_SLICE + 1);
    result.push(...simplifyLine(slice, toleranceM).slice(1));
    await yieldIfDue();
  }
  return result;
}

/** Reduces lines to what a map can draw. Of more than 500 lines, those with the most points are kept. */
export async function simplifyForMap(
  lines: LatLon[][],
  yieldIfDue: YieldIfDue,
): Promise<LatLon[][]> {
  let result = lines.filter(line => line.length > 1);
  if (result.length > MAX_DRAWN_LINE_COUNT) {
    result = result
      .sort((first, second) => second.length - first.length)
      .slice(0, MAX_DRAWN_LINE_COUNT);
  }
  const firstToleranceM = Math.max(MIN_TOLERANCE_M, countPoints(result) / POINTS_PER_TOLERANCE_M);
  for (let toleranceM = firstToleranceM; toleranceM < MAX_TOLERANCE_M; toleranceM *= 3) {
    for (const [index, line] of result.entries()) {
      result[index] = await simplifyInSlices(line, toleranceM, yieldIfDue);
    }
    if (countPoints(result) <= MAX_DRAWN_POINT_COUNT) {
      break;
    }
  }
  return result;
}
