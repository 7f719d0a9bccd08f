import { TextDecoder } from '@exodus/bytes/encoding.js';
import { getEncoding } from 'encoding-sniffer/sniffer';

import type { YieldIfDue } from '../utils/createTimeSlicer';
import { GpxError } from './GpxError';

const WINDOW_BYTES = 64 * 1024;
const HEAD_BYTES = 1024;

/** Decodes in the encoding that the byte order mark or the XML declaration names, and UTF-8 otherwise. */
export async function decodeXml(bytes: Uint8Array, yieldIfDue: YieldIfDue): Promise<string> {
  const encoding = getEncoding(bytes, { defaultEncoding: 'utf-8' });
  const decoder = runDecoder(encoding, () => new TextDecoder(encoding, { fatal: true }));
  if (!/^\s*</.test(new TextDecoder(encoding).decode(bytes.subarray(0, HEAD_BYTES)))) {
    throw new GpxError('notXml');
  }
  const parts: string[] = [];
  for (let offset = 0; offset < bytes.length; offset += WINDOW_BYTES) {
    const windowBytes = bytes.subarray(offset, offset + WINDOW_BYTES);
    parts.push(runDecoder(encoding, () => decoder.decode(windowBytes, { stream: true })));
    await yieldIfDue();
  }
  return parts.join('');
}

function runDecoder<Result>(encoding: string, decode: () => Result): Result {
  try {
    return decode();
  } catch {
    throw new GpxError('encoding', encoding.toUpperCase());
  }
}
