import type { AppRuntime } from '../../../core/runtime/appRuntime';
import { runShare } from '../../../core/runtime/userActions';
import { i18n } from '../../../i18n';
import { buildGpxFile, type GpxFile } from '../gpx/buildGpxFile';
import { findMainLine } from '../gpx/gpxDocument';
import { MAX_FILE_BYTES } from '../gpx/parseGpx';
import { createTimeSlicer } from '../utils/createTimeSlicer';
import { readDocument } from './trackChunks';
import type { TrackSummary } from './trackSummary';

async function confirmLimitation(runtime: AppRuntime, { limitation }: GpxFile): Promise<boolean> {
  return (
    limitation === null ||
    runtime.services.dialogs.confirm({
      title: i18n.t(`tracks.export.${limitation}.title`),
      message: i18n.t(`tracks.export.${limitation}.message`),
      confirmLabel: i18n.t(`tracks.export.${limitation}.confirm`),
      cancelLabel: i18n.t('common.cancel'),
    })
  );
}

/** Resolves to the path of the file, or to null when the user cancels. Rejects when reading or writing fails. */
async function writeGpxFile(runtime: AppRuntime, track: TrackSummary): Promise<string | null> {
  const yieldIfDue = createTimeSlicer();
  const { gpx } = await readDocument(runtime.persistence, track, yieldIfDue);
  const mainLine = findMainLine(gpx);
  if (mainLine) {
    mainLine.name = track.name;
  }
  const file = await buildGpxFile(gpx, MAX_FILE_BYTES, yieldIfDue);
  return (await confirmLimitation(runtime, file))
    ? runtime.services.files.writeCacheFile(`${track.name}.gpx`, file.parts)
    : null;
}

export async function exportTrack(runtime: AppRuntime, track: TrackSummary): Promise<void> {
  const path = await writeGpxFile(runtime, track).catch(() => {
    runtime.stores.toasts.show({ message: i18n.t('tracks.export.failed'), tone: 'danger' });
    return null;
  });
  if (path !== null) {
    await runShare(runtime, sharing =>
      sharing.shareFile({ path, mimeType: 'application/gpx+xml' }),
    );
  }
}
