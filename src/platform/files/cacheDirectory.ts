import { Platform } from 'react-native';
import RNFS from 'react-native-fs';

import { sanitizeFileName } from './filePaths';

let fileCount = 0;

/** Each file has its own directory: another app may still be reading an earlier one with the same name. */
export async function createCachePath(fileName: string): Promise<string> {
  fileCount += 1;
  const directory = `${RNFS.CachesDirectoryPath}/shared/${Date.now()}-${fileCount}`;
  await RNFS.mkdir(directory);
  return `${directory}/${sanitizeFileName(fileName)}`;
}

export async function deleteFile(path: string): Promise<void> {
  if (await RNFS.exists(path)) {
    await RNFS.unlink(path);
  }
}

async function clearDirectory(directory: string | null): Promise<void> {
  if (directory && (await RNFS.exists(directory))) {
    const entries = await RNFS.readDir(directory);
    await Promise.all(entries.map(entry => deleteFile(entry.path)));
  }
}

export async function deleteAllFiles(): Promise<void> {
  // iOS puts photos and picked files in the temporary directory, and opened files in Inbox.
  const platformDirectories =
    Platform.OS === 'ios'
      ? [RNFS.TemporaryDirectoryPath, `${RNFS.DocumentDirectoryPath}/Inbox`]
      : [RNFS.ExternalCachesDirectoryPath];
  await Promise.all([RNFS.CachesDirectoryPath, ...platformDirectories].map(clearDirectory));
}
