import type { KeyValueStorage } from '../../src/shared/services/storage';

/** Android cannot read back a larger value. */
const MAX_VALUE_LENGTH = 2 * 1024 * 1024;

export class FakeStorage implements KeyValueStorage {
  failsReads = false;
  failsWrites = false;

  constructor(
    readonly values = new Map<string, string>(),
    private readonly onChange: (values: Map<string, string>) => void = () => undefined,
  ) {}

  async getMany(keys: string[]): Promise<Record<string, string | null>> {
    const entries = keys.map(key => [key, this.values.get(key) ?? null] as const);
    if (this.failsReads || entries.some(([, value]) => (value?.length ?? 0) > MAX_VALUE_LENGTH)) {
      throw new Error(`Cannot read keys ${keys.join(', ')}`);
    }
    return Object.fromEntries(entries);
  }

  async getAllKeys(): Promise<string[]> {
    if (this.failsReads) {
      throw new Error('Cannot list keys');
    }
    return [...this.values.keys()];
  }

  async setMany(entries: Record<string, string>): Promise<void> {
    this.write(() =>
      Object.entries(entries).forEach(([key, value]) => this.values.set(key, value)),
    );
  }

  async removeMany(keys: string[]): Promise<void> {
    this.write(() => keys.forEach(key => this.values.delete(key)));
  }

  async clear(): Promise<void> {
    this.write(() => this.values.clear());
  }

  private write(change: () => void): void {
    if (this.failsWrites) {
      throw new Error('Storage is full');
    }
    change();
    this.onChange(this.values);
  }
}
