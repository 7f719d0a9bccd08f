import { type AppRuntime, definePerRuntime } from '../../../core/runtime/appRuntime';
import { showConfirmation } from '../../../core/runtime/userActions';
import { i18n } from '../../../i18n';
import type { ExternalFile } from '../../../shared/services/files';
import { createMemoryStore } from '../../../shared/storage/createMemoryStore';
import { MAX_NAME_LENGTH } from '../../../shared/utils/schemas';
import { createSerialQueue } from '../../../shared/utils/serialQueue';
import { findMainLine, type GpxDocument } from '../gpx/gpxDocument';
import { GpxError, type GpxErrorReason } from '../gpx/GpxError';
import { checkFileSize, parseGpx } from '../gpx/parseGpx';
import { createTimeSlicer } from '../utils/createTimeSlicer';
import { addTrack, deleteJournaledFile, getCleanupJournal } from './trackLibrary';

const READ_WINDOW_BYTES = 96 * 1024;
/** Where reading and parsing end on the progress bar. Saving takes the rest. */
const PROGRESS_PCT = { read: 10, parsed: 90 };

export type ImportFailure = { reason: GpxErrorReason | 'unreadable'; value: string };

export type ImportState = {
  progress: { fileName: string; pct: number } | null;
  failure: ImportFailure | null;
};

type Task = { signal: AbortSignal; reportProgress(pct: number): void };

async function readFile(runtime: AppRuntime, file: ExternalFile, task: Task): Promise<Uint8Array> {
  const { files } = runtime.services;
  checkFileSize(file.sizeBytes ?? 0);
  const { path, sizeBytes } = await files.copyToCache(file);
  try {
    await getCleanupJournal(runtime).update({ filePath: path });
    checkFileSize(sizeBytes);
    const yieldIfDue = createTimeSlicer(task.signal);
    const bytes = new Uint8Array(sizeBytes);
    for (let offset = 0; offset < sizeBytes; offset += READ_WINDOW_BYTES) {
      const length = Math.min(READ_WINDOW_BYTES, sizeBytes - offset);
      bytes.set(await files.readBytes(path, { offset, length }), offset);
      task.reportProgress((PROGRESS_PCT.read * offset) / sizeBytes);
      await yieldIfDue();
    }
    return bytes;
  } finally {
    await deleteJournaledFile(runtime);
  }
}

function chooseName(gpx: GpxDocument, fileName: string): string {
  const name = (findMainLine(gpx)?.name ?? fileName.replace(/\.(gpx|xml)$/i, '')).replace(
    /\s+/g,
    ' ',
  );
  // The cut may fall inside a surrogate pair.
  const shortName = name.slice(0, MAX_NAME_LENGTH).replace(/[\ud800-\udbff]$/, '');
  return shortName.trim() || i18n.t('tracks.import.defaultName');
}

async function runImport(runtime: AppRuntime, file: ExternalFile, task: Task): Promise<void> {
  const { read, parsed } = PROGRESS_PCT;
  const gpx = await parseGpx(await readFile(runtime, file, task), {
    signal: task.signal,
    onProgress: fraction => task.reportProgress(read + (parsed - read) * fraction),
  });
  if (findMainLine(gpx) === undefined && gpx.waypoints.length === 0) {
    throw new GpxError('noPoints');
  }
  const name = chooseName(gpx, file.name);
  if (await addTrack(runtime, gpx, { name, source: 'gpx' }, task.signal)) {
    showConfirmation(runtime, i18n.t('tracks.import.done', { name }));
  }
}

/** Imports one file at a time, and continues when the user leaves the library. */
export const getTrackImporter = definePerRuntime(runtime => {
  const store = createMemoryStore<ImportState>(runtime.persistence, {
    progress: null,
    failure: null,
  });
  const enqueue = createSerialQueue();
  let controller = new AbortController();

  function showFailure(error: unknown): void {
    const { reason, value }: ImportFailure =
      error instanceof GpxError ? error : { reason: 'unreadable', value: '' };
    store.setState({ failure: { reason, value } });
  }

  function importFile(file: ExternalFile): Promise<void> {
    const { signal } = controller;
    function reportProgress(exactPct: number): void {
      const pct = Math.floor(exactPct);
      if (pct !== store.getState().progress?.pct) {
        store.setState({ progress: { fileName: file.name, pct } });
      }
    }
    store.setState({ failure: null });
    return enqueue(async () => {
      try {
        reportProgress(0);
        await runImport(runtime, file, { signal, reportProgress });
      } catch (error) {
        if (!signal.aborted) {
          showFailure(error);
        }
      } finally {
        store.setState({ progress: null });
      }
    });
  }

  async function pickAndImport(): Promise<void> {
    const file = await runtime.services.files.pickFile().catch(showFailure);
    if (file) {
      await importFile(file);
    }
  }

  /** Aborts the running import and any that wait, and resolves once they have cleaned up. */
  function cancel(): Promise<void> {
    controller.abort();
    controller = new AbortController();
    return enqueue(async () => undefined);
  }

  const dismissFailure = (): void => store.setState({ failure: null });
  return { store, importFile, pickAndImport, cancel, dismissFailure };
});
