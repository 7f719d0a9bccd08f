// Invented walks in southern Finland. They follow no real trail.
import type { GpxDocument, GpxPoint } from '../../src/features/tracks/gpx/gpxDocument';
import type { LatLon } from '../../src/shared/types/geo';
import { computeDestination, computeDistanceM } from '../../src/shared/utils/geodesy';

const STEP_M = 12;

const DAY_MILLIS = 24 * 3600 * 1000;

/** A smooth, irregular value between about -1 and 1. */
function computeWave(x: number, seed: number): number {
  return 0.55 * Math.sin(x + seed) + 0.3 * Math.sin(2.3 * x + 2 * seed) + 0.15 * Math.sin(5.1 * x + 3 * seed);
}

/** A clockwise loop that starts south of `center`. */
export function createLoop(center: LatLon, radiusM: number, seed: number): LatLon[] {
  const stepCount = Math.round((2 * Math.PI * radiusM) / STEP_M);
  return Array.from({ length: stepCount + 1 }, (_, index) => {
    const angle = (2 * Math.PI * index) / stepCount;
    const ratio = 1 + 0.16 * Math.sin(3 * angle + seed) + 0.1 * Math.sin(2 * angle + 2 * seed) + 0.05 * Math.sin(7 * angle + seed) + 0.018 * Math.sin(19 * angle);
    return computeDestination(center, 190 + (360 * index) / stepCount, radiusM * ratio);
  });
}

export function createTrail(start: LatLon, bearingDeg: number, lengthM: number, seed: number): LatLon[] {
  let position = start;
  return Array.from({ length: lengthM / STEP_M }, (_, index) => {
    position = computeDestination(position, bearingDeg + 110 * computeWave((index * STEP_M * 14) / lengthM, seed), STEP_M);
    return position;
  });
}

type WalkOptions = { baseM: number; reliefM: number; startMillis: number | null };

/** Adds elevations, and times at a pace that drops on climbs. */
export function createWalk(positions: LatLon[], { baseM, reliefM, startMillis }: WalkOptions): GpxPoint[] {
  // Longer walks cross larger hills.
  const stretch = Math.max(1, positions.length / 500);
  const computeElevationM = (index: number): number => baseM + reliefM * computeWave(index / (17 * stretch), baseM);
  let elapsedS = 0;
  return positions.map((position, index) => {
    const climbM = computeElevationM(index + 1) - computeElevationM(index);
    const speedMs = 1.22 - 0.1 * climbM + 0.12 * computeWave(index / (3 * stretch), 1);
    elapsedS += computeDistanceM(positions[index - 1] ?? position, position) / speedMs;
    return {
      ...position,
      ele: computeElevationM(index),
      timestampMillis: startMillis === null ? null : startMillis + Math.round(elapsedS) * 1000,
      speedMs: startMillis === null ? null : speedMs,
    };
  });
}

export function getMorningMillis(daysAgo: number): number {
  return new Date(Date.now() - daysAgo * DAY_MILLIS).setHours(9, 10, 0, 0);
}

export function createTrackDocument(...segments: GpxPoint[][]): GpxDocument {
  return { tracks: [{ name: null, segments }], routes: [], waypoints: [] };
}

/** Waypoints on `points`, each at a fraction of the way. */
export function placeWaypoints(points: GpxPoint[], fractions: Record<string, number>): GpxPoint[] {
  return Object.entries(fractions).flatMap(([name, fraction]) => {
    const point = points[Math.floor(fraction * points.length)];
    return point ? [{ ...point, timestampMillis: null, speedMs: null, name }] : [];
  });
}

export const LAKE_LOOP = createLoop({ lat: 60.334, lon: 24.598 }, 660, 2);
