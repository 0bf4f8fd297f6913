import { z } from 'zod';

import type { KeyValueStorage } from './dependencies';
import { createTaskQueue } from './taskQueue';
import { readVersioned, writeVersioned } from './versionedStorage';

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
  // Writes run one at a time, because each one rewrites the index.
  const enqueueWrite = createTaskQueue();

  async function readValue<Value>(key: string, schema: z.ZodType<Value>) {
    const result = await readVersioned(storage, key, schema);
    return 'value' in result ? result.value : null;
  }

  async function writeAndEvict(key: string, value: unknown) {
    const previousKeys = (await readValue(INDEX_KEY, z.array(z.string()))) ?? [];
    const keys = [...new Set([key, ...previousKeys])];
    const evictedKeys = keys.splice(MAX_SAVED_RESULT_COUNT);
    if (evictedKeys.length > 0) await storage.multiRemove(evictedKeys);
    await writeVersioned(storage, INDEX_KEY, keys);
    await writeVersioned(storage, key, value);
  }

  return {
    read: (name, schema) => readValue(KEY_PREFIX + name, schema).catch(() => null),
    write: (name, value) =>
      enqueueWrite(() => writeAndEvict(KEY_PREFIX + name, value)).catch(() => undefined),
  };
}
