import type { ChartPoint } from '../../../shared/components/LineChart';
import type { MapLine } from '../../../shared/services/map';
import type { Persistence } from '../../../shared/storage/persistence';
import type { LatLon } from '../../../shared/types/geo';
import { readChunks, type Run } from '../library/trackChunks';
import { createTimeSlicer } from '../utils/createTimeSlicer';
import { reduceSeries } from '../utils/reduceSeries';
import { MIN_TOLERANCE_M, simplifyLine } from '../utils/simplifyLine';
import { groupIntoRuns, type Trek } from './trek';

/** A longer segment continues in a new line, so that a new point redraws a bounded number of others. */
const MAX_LINE_POINT_COUNT = 1000;
const PROFILE_BUCKET_COUNT = 60;

type PathLine = MapLine & { segmentIndex: number };

/** What the Trekking screen draws of a trek's points. */
export type TrekPath = {
  lines: PathLine[];
  /** Elevation by point index. Points are about evenly spaced, because the odometer accepts them by distance. */
  elevations: ChartPoint[];
  pointCount: number;
};

/** The path of a trek's first `chunkCount` chunks. */
export type StoredPath = TrekPath & { trekId: string; chunkCount: number };

const EMPTY_PATH: TrekPath = { lines: [], elevations: [], pointCount: 0 };

function createLine(index: number, segmentIndex: number, points: LatLon[]): PathLine {
  return { id: `trek-${index}`, kind: 'track', segmentIndex, points };
}

function extendLines(lines: PathLine[], { segmentIndex, points }: Run): PathLine[] {
  const addedPoints = simplifyLine(points, MIN_TOLERANCE_M);
  const lastLine = lines.at(-1);
  if (lastLine?.segmentIndex !== segmentIndex) {
    return [...lines, createLine(lines.length, segmentIndex, addedPoints)];
  }
  return lastLine.points.length < MAX_LINE_POINT_COUNT
    ? [...lines.slice(0, -1), { ...lastLine, points: [...lastLine.points, ...addedPoints] }]
    : [
        ...lines,
        createLine(lines.length, segmentIndex, [...lastLine.points.slice(-1), ...addedPoints]),
      ];
}

function extendPath(path: TrekPath, runs: Run[]): TrekPath {
  const addedElevations = runs
    .flatMap(run => run.points)
    .map(({ ele }, offset) => ({ x: path.pointCount + offset, y: ele }));
  const elevations = [...path.elevations, ...addedElevations];
  return {
    lines: runs.reduce(extendLines, path.lines),
    elevations: reduceSeries(
      elevations.map(point => point.x),
      elevations.map(point => point.y),
      PROFILE_BUCKET_COUNT,
    ),
    pointCount: path.pointCount + addedElevations.length,
  };
}

/** Reads only the chunks that `previous` lacks. Rejects when storage fails. */
export async function loadStoredPath(
  persistence: Persistence,
  { id: trekId, chunkCount }: Trek,
  previous: StoredPath | null,
): Promise<StoredPath> {
  const base = previous?.trekId === trekId ? previous : { ...EMPTY_PATH, chunkCount: 0 };
  let path: TrekPath = base;
  const range = { trackId: trekId, start: base.chunkCount, end: chunkCount };
  await readChunks(persistence, range, createTimeSlicer(), runs => {
    path = extendPath(path, runs ?? []);
  });
  return { ...path, trekId, chunkCount };
}

export function appendTail(storedPath: StoredPath, { tail }: Trek): TrekPath {
  return extendPath(storedPath, groupIntoRuns(tail));
}
