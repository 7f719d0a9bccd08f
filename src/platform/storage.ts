import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import type { KeyValueStorage } from '../shared/services/storage';

// Each key is one SQL variable, and SQLite allows 999 in a statement before Android 12.
const MAX_KEYS_PER_QUERY = 900;

function splitIntoBatches(keys: string[]): string[][] {
  return Array.from({ length: Math.ceil(keys.length / MAX_KEYS_PER_QUERY) }, (_, index) =>
    keys.slice(index * MAX_KEYS_PER_QUERY, (index + 1) * MAX_KEYS_PER_QUERY),
  );
}

export function createStorage(): KeyValueStorage {
  const database = createAsyncStorage('trigpoint');
  return {
    async getMany(keys) {
      const batches = await Promise.all(
        splitIntoBatches(keys).map(batch => database.getMany(batch)),
      );
      return Object.assign({}, ...batches);
    },
    setMany: entries => database.setMany(entries),
    async removeMany(keys) {
      for (const batch of splitIntoBatches(keys)) {
        await database.removeMany(batch);
      }
    },
    getAllKeys: () => database.getAllKeys(),
    clear: () => database.clear(),
  };
}
