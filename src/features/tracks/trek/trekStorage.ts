import { z } from 'zod';

import { type AppRuntime, definePerRuntime } from '../../../core/runtime/appRuntime';
import { createPersistedStore } from '../../../shared/storage/createPersistedStore';
import type { Persistence } from '../../../shared/storage/persistence';
import { summarizeDocument } from '../library/summarizeDocument';
import { readDocument, writeChunk } from '../library/trackChunks';
import { getTrackSummaries } from '../library/trackLibrary';
import { createTimeSlicer } from '../utils/createTimeSlicer';
import { groupIntoRuns, type Trek, trekSchema } from './trek';

export const TREK_CHUNK_POINT_COUNT = 100;

const trekStateSchema = z.object({
  trek: trekSchema.nullable(),
  /** The library track drawn beneath the live path. */
  followedTrackId: z.string().nullable(),
});

export const getTrekStore = definePerRuntime(({ persistence }) =>
  createPersistedStore<z.infer<typeof trekStateSchema>>(persistence, {
    key: 'trek',
    version: 1,
    schema: trekStateSchema,
    initialState: { trek: null, followedTrackId: null },
  }),
);

/**
 * Moves points from the tail into chunks while it holds at least `minPointCount`. Points whose write fails stay
 * in the tail. If the process ends before the result is stored, the same chunks are written again later.
 */
export async function flushTail(
  persistence: Persistence,
  trek: Trek,
  minPointCount: number,
): Promise<Trek> {
  let { tail, chunkCount } = trek;
  while (tail.length >= minPointCount) {
    const runs = groupIntoRuns(tail.slice(0, TREK_CHUNK_POINT_COUNT));
    if (!(await writeChunk(persistence, trek.id, chunkCount, runs))) {
      break;
    }
    tail = tail.slice(TREK_CHUNK_POINT_COUNT);
    chunkCount += 1;
  }
  return { ...trek, tail, chunkCount };
}

/** Gives the trek's chunks a summary, which makes them a library track. Resolves to false when storage fails. */
export async function saveTrekAsTrack(
  runtime: AppRuntime,
  trek: Trek,
  name: string,
): Promise<boolean> {
  const { id, tail, chunkCount } = await flushTail(runtime.persistence, trek, 1);
  if (tail.length > 0) {
    return false;
  }
  const yieldIfDue = createTimeSlicer();
  const stored = await readDocument(runtime.persistence, { id, chunkCount }, yieldIfDue).catch(
    () => null,
  );
  return (
    stored !== null &&
    getTrackSummaries(runtime).put(
      await summarizeDocument(stored.gpx, { id, name, source: 'recorded', chunkCount }, yieldIfDue),
    )
  );
}
