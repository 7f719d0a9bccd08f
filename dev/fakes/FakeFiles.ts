import type { ExternalFile, Files, LocalFile } from '../../src/shared/services/files';
import type { Unsubscribe } from '../../src/shared/services/subscription';
import { Listeners } from './Listeners';

export class FakeFiles implements Files {
  /** The app's own files, by path. */
  readonly cacheFiles = new Map<string, Uint8Array>();
  readonly openedFiles = new Listeners<ExternalFile>();
  private readonly externalFiles = new Map<string, Uint8Array>();
  /** Replace it to answer the picker. */
  pickFile: () => Promise<ExternalFile | null> = async () => null;

  /** Creates a file outside the app, to be picked or opened. */
  addExternalFile(name: string, content: Uint8Array | string): ExternalFile {
    const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
    const uri = `content://files/${this.externalFiles.size}`;
    this.externalFiles.set(uri, bytes);
    return { uri, name, sizeBytes: bytes.length };
  }

  setPickedFile(name: string, content: Uint8Array | string): void {
    const file = this.addExternalFile(name, content);
    this.pickFile = async () => file;
  }

  readText(path: string): string {
    return new TextDecoder().decode(this.getBytes(this.cacheFiles, path));
  }

  subscribeToOpenedFiles(listener: (file: ExternalFile) => void): Unsubscribe {
    return this.openedFiles.add(listener);
  }

  async copyToCache({ uri, name }: ExternalFile): Promise<LocalFile> {
    const bytes = this.getBytes(this.externalFiles, uri);
    const path = `/cache/imports/${name}`;
    this.cacheFiles.set(path, bytes);
    return { path, sizeBytes: bytes.length };
  }

  async readBytes(
    path: string,
    { offset, length }: { offset: number; length: number },
  ): Promise<Uint8Array> {
    return this.getBytes(this.cacheFiles, path).slice(offset, offset + length);
  }

  async writeCacheFile(fileName: string, textParts: Iterable<string>): Promise<string> {
    const path = `/cache/${fileName}`;
    this.cacheFiles.set(path, new TextEncoder().encode([...textParts].join('')));
    return path;
  }

  async deleteFile(path: string): Promise<void> {
    this.cacheFiles.delete(path);
  }

  async deleteAllFiles(): Promise<void> {
    this.cacheFiles.clear();
  }

  private getBytes(files: Map<string, Uint8Array>, path: string): Uint8Array {
    const bytes = files.get(path);
    if (!bytes) {
      throw new Error(`No file at path ${path}`);
    }
    return bytes;
  }
}
