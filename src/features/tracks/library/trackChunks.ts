import { z } from 'zod';

import type { Persistence } from '../../../shared/storage/persistence';
import { createGpxDocument, type GpxDocument, type GpxPoint } from '../gpx/gpxDocument';
import type { YieldIfDue } from '../utils/createTimeSlicer';
import { decodePoints, encodePoints, limitName, pointColumnsSchema } from './pointColumns';

/** Keeps a stored value far below Android's limit of 2 MB, even when every point has a name. */
const MAX_CHUNK_POINT_COUNT = 500;
const CHUNKS_PER_READ = 4;

/** Consecutive points of one track segment, one route, or the waypoints. */
const runSchema = z.object({
  kind: z.enum(['track', 'route', 'waypoints']),
  /** The index of the track or route in its document. */
  index: z.number(),
  segmentIndex: z.number(),
  name: z.string().nullable(),
  points: pointColumnsSchema,
});

const CHUNK_FORMAT = { version: 1, schema: z.array(runSchema) };

export type Run = Omit<z.infer<typeof runSchema>, 'points'> & { points: GpxPoint[] };

export type StoredDocument = {
  gpx: GpxDocument;
  /** False when a chunk was missing or damaged. The line then has a gap in its place. */
  isComplete: boolean;
};

function getKeyPrefix(trackId: string): string {
  return `trackChunks/${trackId}/`;
}

function listRuns({ tracks, routes, waypoints }: GpxDocument): Run[] {
  return [
    ...tracks.flatMap(({ name, segments }, index) =>
      segments.map((points, segmentIndex): Run => ({
        kind: 'track',
        index,
        segmentIndex,
        name,
        points,
      })),
    ),
    ...routes.map((route, index): Run => ({ kind: 'route', index, segmentIndex: 0, ...route })),
    { kind: 'waypoints', index: 0, segmentIndex: 0, name: null, points: waypoints },
  ];
}

/** Tracks and routes without points are left out. */
export function* splitIntoChunks(gpx: GpxDocument): Generator<Run[]> {
  let chunk: Run[] = [];
  let freeCount = MAX_CHUNK_POINT_COUNT;
  for (const run of listRuns(gpx)) {
    for (let offset = 0; offset < run.points.length;) {
      const points = run.points.slice(offset, offset + freeCount);
      chunk.push({ ...run, points });
      offset += points.length;
      freeCount -= points.length;
      if (freeCount === 0) {
        yield chunk;
        chunk = [];
        freeCount = MAX_CHUNK_POINT_COUNT;
      }
    }
  }
  if (chunk.length > 0) {
    yield chunk;
  }
}

export function writeChunk(
  persistence: Persistence,
  trackId: string,
  chunkIndex: number,
  runs: Run[],
): Promise<boolean> {
  const storedRuns = runs.map(run => ({
    ...run,
    name: run.name && limitName(run.name),
    points: encodePoints(run.points),
  }));
  return persistence.writeValues(
    { [getKeyPrefix(trackId) + chunkIndex]: storedRuns },
    CHUNK_FORMAT,
  );
}

/** Calls `onChunk` for each index from `start` up to `end`, with null for a lost chunk. Rejects when storage fails. */
export async function readChunks(
  persistence: Persistence,
  { trackId, start, end }: { trackId: string; start: number; end: number },
  yieldIfDue: YieldIfDue,
  onChunk: (runs: Run[] | null) => void,
): Promise<void> {
  for (let pageStart = start; pageStart < end; pageStart += CHUNKS_PER_READ) {
    const keys = Array.from(
      { length: Math.min(CHUNKS_PER_READ, end - pageStart) },
      (_, offset) => getKeyPrefix(trackId) + (pageStart + offset),
    );
    const chunks = await persistence.readValues(keys, CHUNK_FORMAT);
    for (const key of keys) {
      onChunk(chunks.get(key)?.map(run => ({ ...run, points: decodePoints(run.points) })) ?? null);
    }
    await yieldIfDue();
  }
}

function appendRun(gpx: GpxDocument, run: Run, previousRun: Run | null): void {
  const { kind, name, points } = run;
  const isSameLine = previousRun?.kind === kind && previousRun.index === run.index;
  if (kind === 'waypoints') {
    gpx.waypoints.push(...points);
  } else if (kind === 'route') {
    if (isSameLine) {
      gpx.routes.at(-1)?.points.push(...points);
    } else {
      gpx.routes.push({ name, points });
    }
  } else if (!isSameLine) {
    gpx.tracks.push({ name, segments: [points] });
  } else if (previousRun.segmentIndex === run.segmentIndex) {
    gpx.tracks
      .at(-1)
      ?.segments.at(-1)
      ?.push(...points);
  } else {
    gpx.tracks.at(-1)?.segments.push(points);
  }
}

/** Rejects when storage fails. */
export async function readDocument(
  persistence: Persistence,
  { id, chunkCount }: { id: string; chunkCount: number },
  yieldIfDue: YieldIfDue,
): Promise<StoredDocument> {
  const gpx = createGpxDocument();
  let isComplete = true;
  let previousRun: Run | null = null;
  await readChunks(persistence, { trackId: id, start: 0, end: chunkCount }, yieldIfDue, runs => {
    if (runs === null) {
      isComplete = false;
      previousRun = null;
    }
    for (const run of runs ?? []) {
      appendRun(gpx, run, previousRun);
      previousRun = run;
    }
  });
  return { gpx, isComplete };
}

export async function removeChunks(persistence: Persistence, trackId: string): Promise<boolean> {
  const keys = await persistence.listKeys(getKeyPrefix(trackId)).catch(() => null);
  return keys !== null && persistence.removeValues(keys);
}
