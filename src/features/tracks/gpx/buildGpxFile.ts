import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';

import type { YieldIfDue } from '../utils/createTimeSlicer';
import type { GpxDocument } from './gpxDocument';
import { generateGpxLines } from './serializeGpx';

const PART_LENGTH = 32 * 1024;

/** `limitation` is what the user must be told, and null for a complete file within the size limit. */
export type GpxFile = { parts: string[]; limitation: 'withoutSpeeds' | 'tooLarge' | null };

async function joinLines(lines: Iterable<string>, yieldIfDue: YieldIfDue) {
  const parts: string[] = [];
  let sizeBytes = 0;
  let part = '';
  function finishPart(): void {
    parts.push(part);
    sizeBytes += utf8fromStringLoose(part).length;
    part = '';
  }
  for (const line of lines) {
    part += line;
    if (part.length >= PART_LENGTH) {
      finishPart();
      await yieldIfDue();
    }
  }
  finishPart();
  return { parts, sizeBytes };
}

/** Speeds are half of a recorded point's size, so they are left out when that brings the file within `maxBytes`. */
export async function buildGpxFile(
  gpx: GpxDocument,
  maxBytes: number,
  yieldIfDue: YieldIfDue,
): Promise<GpxFile> {
  const complete = await joinLines(generateGpxLines(gpx), yieldIfDue);
  if (complete.sizeBytes <= maxBytes) {
    return { parts: complete.parts, limitation: null };
  }
  const compact = await joinLines(generateGpxLines(gpx, { includesSpeed: false }), yieldIfDue);
  return compact.sizeBytes <= maxBytes
    ? { parts: compact.parts, limitation: 'withoutSpeeds' }
    : { parts: complete.parts, limitation: 'tooLarge' };
}
