import type { ZodType } from 'zod';

import type { KeyValueStorage } from '../services/storage';
import { createSerialQueue } from '../utils/serialQueue';

/** A change to `schema` that rejects existing values needs a new `version` and a migration. */
export type StoredFormat<Value> = { version: number; schema: ZodType<Value> };

export type StorageProblem = 'readFailed' | 'writeFailed' | 'invalid';

const BACKUP_KEY_PREFIX = 'backup:';

function decodeValue<Value>(text: string, format: StoredFormat<Value>): Value | undefined {
  try {
    const { version, data } = JSON.parse(text);
    return version === format.version ? format.schema.parse(data) : undefined;
  } catch {
    return undefined;
  }
}

/** The only access to storage. It versions and validates every value, and runs operations in call order. */
export class Persistence {
  /** True once any read in this process has failed. */
  hasReadFailed = false;
  private readonly enqueue = createSerialQueue();
  private readonly eraseListeners = new Set<() => void>();
  private eraseCount = 0;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly reportProblem: (problem: StorageProblem) => void,
  ) {}

  /**
   * Resolves to the valid values among `keys`. An invalid value is moved to a backup key and reported.
   * Rejects when storage fails.
   */
  readValues<Value>(keys: string[], format: StoredFormat<Value>): Promise<Map<string, Value>> {
    return this.runRead(async () => {
      const texts = await this.storage.getMany(keys);
      const values = new Map<string, Value>();
      for (const key of keys) {
        const text = texts[key];
        if (text === null || text === undefined) {
          continue;
        }
        const value = decodeValue(text, format);
        if (value === undefined) {
          await this.moveToBackup(key, text);
        } else {
          values.set(key, value);
        }
      }
      return values;
    });
  }

  /** Rejects when storage fails. */
  listKeys(prefix: string): Promise<string[]> {
    return this.runRead(async () =>
      (await this.storage.getAllKeys()).filter(key => key.startsWith(prefix)),
    );
  }

  /**
   * Resolves to false, after reporting the problem, when the write fails. A write that is queued behind `eraseAll`
   * holds state from before it, so it is dropped and also resolves to false.
   */
  async writeValues<Value>(
    valuesByKey: Record<string, Value>,
    { version }: StoredFormat<Value>,
  ): Promise<boolean> {
    const entries = Object.entries(valuesByKey).map(([key, data]) => [
      key,
      JSON.stringify({ version, data }),
    ]);
    const initialEraseCount = this.eraseCount;
    let isObsolete = false;
    const hasSucceeded = await this.runWrite(async () => {
      isObsolete = this.eraseCount !== initialEraseCount;
      if (!isObsolete) {
        await this.storage.setMany(Object.fromEntries(entries));
      }
    });
    return hasSucceeded && !isObsolete;
  }

  removeValues(keys: string[]): Promise<boolean> {
    return this.runWrite(() => this.storage.removeMany(keys));
  }

  /** Every store registers here, so that `eraseAll` cannot miss one. */
  addEraseListener(listener: () => void): void {
    this.eraseListeners.add(listener);
  }

  /** Deletes every stored value, backups included, and resets every store. */
  eraseAll(): Promise<boolean> {
    return this.runWrite(async () => {
      await this.storage.clear();
      this.eraseCount += 1;
      this.eraseListeners.forEach(listener => listener());
    });
  }

  /** Resolves when every operation started so far has finished. */
  flush(): Promise<void> {
    return this.enqueue(async () => undefined);
  }

  private async moveToBackup(key: string, text: string): Promise<void> {
    await this.storage.setMany({ [`${BACKUP_KEY_PREFIX}${key}:${Date.now()}`]: text });
    await this.storage.removeMany([key]);
    this.reportProblem('invalid');
  }

  private async runRead<Result>(read: () => Promise<Result>): Promise<Result> {
    try {
      return await this.enqueue(read);
    } catch (error) {
      this.hasReadFailed = true;
      this.reportProblem('readFailed');
      throw error;
    }
  }

  private async runWrite(write: () => Promise<void>): Promise<boolean> {
    try {
      await this.enqueue(write);
      return true;
    } catch {
      this.reportProblem('writeFailed');
      return false;
    }
  }
}
