import { z } from 'zod';

import type { KeyValueStorage } from './dependencies';
import { STORAGE_FORMAT_VERSION } from './storageKeys';

const KEY_PREFIX = 'results/';
const INDEX_KEY = 'results-index';
const MAX_SAVED_RESULT_COUNT = 100;

/** The offline copy of public reads. It is a cache: an unreadable or unwritable entry is a miss. */
export interface SavedResults {
  read<Value>(name: string, schema: z.ZodType<Value>): Promise<Value | null>;
  /** Also evicts the least recently written entry past MAX_SAVED_RESULT_COUNT. */
  write(name: string, value: unknown): Promise<void>;
}

export function createSavedResults(storage: KeyValueStorage): SavedResults {
  let lastWrite = Promise.resolve();

  async function readValue<Value>(key: string, schema: z.ZodType<Value>) {
    const envelopeSchema = z.object({ version: z.literal(STORAGE_FORMAT_VERSION), value: schema });
    try {
      return envelopeSchema.parse(JSON.parse((await storage.getItem(key)) ?? 'null')).value;
    } catch {
      return null;
    }
  }

  function writeValue(key: string, value: unknown) {
    return storage.setItem(key, JSON.stringify({ version: STORAGE_FORMAT_VERSION, value }));
  }

  async function writeAndEvict(key: string, value: unknown) {
    const previousKeys = (await readValue(INDEX_KEY, z.array(z.string()))) ?? [];
    const keys = [...new Set([key, ...previousKeys])];
    const evictedKeys = keys.splice(MAX_SAVED_RESULT_COUNT);
    if (evictedKeys.length > 0) await storage.multiRemove(evictedKeys);
    await writeValue(INDEX_KEY, keys);
    await writeValue(key, value);
  }

  return {
    read: (name, schema) => readValue(KEY_PREFIX + name, schema),
    write(name, value) {
      // Writes run one at a time, because each one rewrites the index.
      lastWrite = lastWrite.then(() => writeAndEvict(KEY_PREFIX + name, value)).catch(() => undefined);
      return lastWrite;
    },
  };
}
