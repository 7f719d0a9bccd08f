import type { Unsubscribe } from './subscription';

/** A file that the user picked or opened with the app. `sizeBytes` is null when its provider does not report it. */
export type ExternalFile = { uri: string; name: string; sizeBytes: number | null };

export type LocalFile = { path: string; sizeBytes: number };

export interface Files {
  /** Shows the system picker for files of any type. Resolves to null when the user cancels. */
  pickFile(): Promise<ExternalFile | null>;
  /** Reports each file opened through "Open with", including the one that launched the app. */
  subscribeToOpenedFiles(listener: (file: ExternalFile) => void): Unsubscribe;
  copyToCache(file: ExternalFile): Promise<LocalFile>;
  readBytes(path: string, range: { offset: number; length: number }): Promise<Uint8Array>;
  /** Writes the UTF-8 parts in order to a cache file that can be shared, and resolves to its path. */
  writeCacheFile(fileName: string, textParts: Iterable<string>): Promise<string>;
  deleteFile(path: string): Promise<void>;
  /** Deletes every import, export, photo, snapshot and cached overlay tile. */
  deleteAllFiles(): Promise<void>;
}
