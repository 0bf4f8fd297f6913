import type { KeyValueStorage } from '@/services/dependencies';

// Android reads a row through a 2 MB cursor window.
const MAX_VALUE_BYTES = 2 * 1024 * 1024;

export interface MemoryStorage extends KeyValueStorage {
  values: Map<string, string>;
  /** Bytes of values returned so far. Assign 0 to start a measurement. */
  readByteCount: number;
  /** Called before each write or removal. Throw in it to simulate a full disk or a kill. */
  onBeforeWrite: ((key: string) => void) | null;
}

/** An in-memory AsyncStorage with Android's limit on the size of one value. */
export function createMemoryStorage(values = new Map<string, string>()): MemoryStorage {
  async function getItem(key: string): Promise<string | null> {
    const value = values.get(key) ?? null;
    storage.readByteCount += Buffer.byteLength(value ?? '');
    return value;
  }

  const storage: MemoryStorage = {
    values,
    readByteCount: 0,
    onBeforeWrite: null,
    getItem,
    getAllKeys: async () => [...values.keys()],
    async setItem(key, value) {
      storage.onBeforeWrite?.(key);
      const byteCount = Buffer.byteLength(value);
      if (byteCount > MAX_VALUE_BYTES) {
        throw new Error(`value of "${key}" has ${byteCount} bytes, above ${MAX_VALUE_BYTES}`);
      }
      values.set(key, value);
    },
    async removeItem(key) {
      storage.onBeforeWrite?.(key);
      values.delete(key);
    },
    async multiRemove(keys) {
      for (const key of keys) await storage.removeItem(key);
    },
  };
  return storage;
}
