import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import RNFS from 'react-native-fs';

import type { AppLifecycle } from '../../shared/services/device';
import type { ExternalFile, Files, LocalFile } from '../../shared/services/files';
import { createCachePath, deleteAllFiles, deleteFile } from './cacheDirectory';
import { convertToPath } from './filePaths';
import { createOpenedFilesSubscriber } from './openedFiles';

const WRITE_BATCH_LENGTH = 100_000;

async function pickFile(): Promise<ExternalFile | null> {
  try {
    // Providers report GPX under many types, so a type filter makes valid files unselectable.
    const [{ uri, name, size }] = await pick({ type: [types.allFiles] });
    return { uri, name: name ?? '', sizeBytes: size };
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}

async function copyToCache({ uri }: ExternalFile): Promise<LocalFile> {
  // The library creates a new directory for each copy, and resolves even when the copy fails.
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'import' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`Copying the file to the cache failed: ${copy.copyError}`);
  }
  const path = convertToPath(copy.localUri);
  const { size } = await RNFS.stat(path);
  return { path, sizeBytes: size };
}

// The 'utf8' encoding of react-native-fs is slow, and throws on an unpaired surrogate.
function encodeText(text: string): string {
  return toBase64(utf8fromStringLoose(text));
}

async function writeCacheFile(fileName: string, textParts: Iterable<string>): Promise<string> {
  const path = await createCachePath(fileName);
  try {
    let batch = '';
    for (const part of textParts) {
      batch += part;
      if (batch.length >= WRITE_BATCH_LENGTH) {
        await RNFS.appendFile(path, encodeText(batch), 'base64');
        batch = '';
      }
    }
    await RNFS.appendFile(path, encodeText(batch), 'base64');
    return path;
  } catch (error) {
    await deleteFile(path);
    throw error;
  }
}

export function createFiles(appLifecycle: AppLifecycle): Files {
  return {
    pickFile,
    subscribeToOpenedFiles: createOpenedFilesSubscriber(appLifecycle),
    copyToCache,
    // On iOS a length of 0 reads to the end of the file.
    readBytes: async (path, { offset, length }) =>
      length === 0 ? new Uint8Array() : fromBase64(await RNFS.read(path, length, offset, 'base64')),
    writeCacheFile,
    deleteFile: path => deleteFile(convertToPath(path)),
    deleteAllFiles,
  };
}
