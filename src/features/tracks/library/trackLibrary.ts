import { z } from 'zod';

import { type AppRuntime, definePerRuntime } from '../../../core/runtime/appRuntime';
import { createCollectionStore } from '../../../shared/storage/createCollectionStore';
import { createPersistedStore } from '../../../shared/storage/createPersistedStore';
import { createId } from '../../../shared/utils/createId';
import type { GpxDocument } from '../gpx/gpxDocument';
import { createTimeSlicer } from '../utils/createTimeSlicer';
import { summarizeDocument } from './summarizeDocument';
import { removeChunks, splitIntoChunks, writeChunk } from './trackChunks';
import { type TrackSummary, trackSummarySchema } from './trackSummary';

/** Created on first use, so that a background launch does not read the library. */
export const getTrackSummaries = definePerRuntime(({ persistence }) =>
  createCollectionStore(persistence, { name: 'tracks', version: 1, schema: trackSummarySchema }),
);

/**
 * What an import or a deletion would leave behind if the process ended now. Only these are ever cleaned up,
 * so the points of a track whose summary is damaged are not taken for orphans.
 */
export const getCleanupJournal = definePerRuntime(({ persistence }) =>
  createPersistedStore<{ trackIds: string[]; filePath: string | null }>(persistence, {
    key: 'trackCleanup',
    version: 1,
    schema: z.object({ trackIds: z.array(z.string()), filePath: z.string().nullable() }),
    initialState: { trackIds: [], filePath: null },
  }),
);

export function findTrack(items: TrackSummary[], trackId: string | null): TrackSummary | undefined {
  return items.find(item => item.id === trackId);
}

/** Removes the track's chunks unless it has a summary, then its journal entry. */
async function settleTrack(runtime: AppRuntime, trackId: string): Promise<void> {
  const summaries = getTrackSummaries(runtime);
  const isSettled =
    (await summaries.load()) &&
    (findTrack(summaries.getState().items, trackId) !== undefined ||
      (await removeChunks(runtime.persistence, trackId)));
  if (isSettled) {
    await getCleanupJournal(runtime).update(({ trackIds }) => ({
      trackIds: trackIds.filter(id => id !== trackId),
    }));
  }
}

export async function isTrackJournaled(runtime: AppRuntime, trackId: string): Promise<boolean> {
  const journal = getCleanupJournal(runtime);
  return (await journal.load()) && journal.getState().trackIds.includes(trackId);
}

export function journalTrack(runtime: AppRuntime, trackId: string): Promise<boolean> {
  return getCleanupJournal(runtime).update(({ trackIds }) => ({
    trackIds: [...trackIds, trackId],
  }));
}

export async function deleteJournaledFile(runtime: AppRuntime): Promise<void> {
  const journal = getCleanupJournal(runtime);
  const { filePath } = journal.getState();
  if (filePath !== null) {
    // The system may have cleared the cache already.
    await runtime.services.files.deleteFile(filePath).catch(() => undefined);
    await journal.update({ filePath: null });
  }
}

/** Call at launch, before any import starts. */
export async function cleanUpInterruptedWork(runtime: AppRuntime): Promise<void> {
  const journal = getCleanupJournal(runtime);
  if (await journal.load()) {
    await deleteJournaledFile(runtime);
    for (const trackId of journal.getState().trackIds) {
      await settleTrack(runtime, trackId);
    }
  }
}

/**
 * Stores the points, then the summary, which makes the track visible. Resolves to null when a write fails,
 * and rejects when `signal` aborts. Either way nothing is left behind.
 */
export async function addTrack(
  runtime: AppRuntime,
  gpx: GpxDocument,
  { name, source }: Pick<TrackSummary, 'name' | 'source'>,
  signal?: AbortSignal,
): Promise<TrackSummary | null> {
  const id = createId();
  const yieldIfDue = createTimeSlicer(signal);
  if (!(await journalTrack(runtime, id))) {
    return null;
  }
  try {
    let chunkCount = 0;
    for (const runs of splitIntoChunks(gpx)) {
      if (!(await writeChunk(runtime.persistence, id, chunkCount, runs))) {
        return null;
      }
      chunkCount += 1;
      await yieldIfDue();
    }
    const summary = await summarizeDocument(gpx, { id, name, source, chunkCount }, yieldIfDue);
    return (await getTrackSummaries(runtime).put(summary)) ? summary : null;
  } finally {
    await settleTrack(runtime, id);
  }
}

/** Also removes the chunks of a recording that has no summary. It goes ahead when full storage refuses the journal. */
export async function removeTrack(runtime: AppRuntime, trackId: string): Promise<boolean> {
  await journalTrack(runtime, trackId);
  const isRemoved = await getTrackSummaries(runtime).remove(trackId);
  await settleTrack(runtime, trackId);
  return isRemoved;
}
