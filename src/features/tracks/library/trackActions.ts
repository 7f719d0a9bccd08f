import type { AppRuntime } from '../../../core/runtime/appRuntime';
import { confirmDestructiveAction, runShare } from '../../../core/runtime/userActions';
import { i18n } from '../../../i18n';
import { findMainLine } from '../gpx/gpxDocument';
import { generateGpxLines } from '../gpx/serializeGpx';
import { createTimeSlicer } from '../utils/createTimeSlicer';
import { readDocument } from './trackChunks';
import { removeTrack } from './trackLibrary';
import type { TrackSummary } from './trackSummary';

/** Resolves to the path of the file, or to null after telling the user that it could not be written. */
async function writeGpxFile(runtime: AppRuntime, track: TrackSummary): Promise<string | null> {
  try {
    const { gpx } = await readDocument(runtime.persistence, track, createTimeSlicer());
    const mainLine = findMainLine(gpx);
    if (mainLine) {
      mainLine.name = track.name;
    }
    return await runtime.services.files.writeCacheFile(`${track.name}.gpx`, generateGpxLines(gpx));
  } catch {
    runtime.stores.toasts.show({ message: i18n.t('tracks.detail.exportFailed'), tone: 'danger' });
    return null;
  }
}

export async function exportTrack(runtime: AppRuntime, track: TrackSummary): Promise<void> {
  const path = await writeGpxFile(runtime, track);
  if (path !== null) {
    await runShare(runtime, sharing =>
      sharing.shareFile({ path, mimeType: 'application/gpx+xml' }),
    );
  }
}

/** Asks first, and resolves to whether the track was deleted. */
export async function deleteTrack(
  runtime: AppRuntime,
  { id, name }: TrackSummary,
): Promise<boolean> {
  const isConfirmed = await confirmDestructiveAction(runtime, {
    title: i18n.t('tracks.detail.deleteTitle', { name }),
    message: i18n.t('tracks.detail.deleteMessage'),
  });
  return isConfirmed && removeTrack(runtime, id);
}
