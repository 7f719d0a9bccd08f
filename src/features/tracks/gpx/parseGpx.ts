import { createTimeSlicer } from '../utils/createTimeSlicer';
import { decodeXml } from './decodeXml';
import { createGpxDocument, type GpxDocument } from './gpxDocument';
import { GpxError } from './GpxError';
import { readBatch } from './readBatch';
import { splitXml } from './splitXml';

export const MAX_FILE_BYTES = 20 * 1024 * 1024;

export type ParseOptions = {
  signal?: AbortSignal;
  /** Called with a fraction that rises to 1. */
  onProgress?(fraction: number): void;
};

export function checkFileSize(sizeBytes: number): void {
  if (sizeBytes > MAX_FILE_BYTES) {
    throw new GpxError('tooLarge');
  }
}

/**
 * Reads GPX 1.0 or 1.1 without blocking the thread. Segments without points are left out.
 * Rejects with a `GpxError` for an unreadable file, and with an `AbortError` once `signal` aborts.
 */
export async function parseGpx(
  bytes: Uint8Array,
  { signal, onProgress }: ParseOptions = {},
): Promise<GpxDocument> {
  checkFileSize(bytes.length);
  const yieldIfDue = createTimeSlicer(signal);
  const gpx = createGpxDocument();
  for (const { xml, fraction } of splitXml(await decodeXml(bytes, yieldIfDue))) {
    readBatch(gpx, xml);
    onProgress?.(fraction);
    await yieldIfDue();
  }
  for (const track of gpx.tracks) {
    track.segments = track.segments.filter(segment => segment.length > 0);
  }
  return gpx;
}
