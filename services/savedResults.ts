import { z } from 'zod';

import type { KeyValueStorage } from './dependencies';
import { createTaskQueue } from './taskQueue';
import { readVersionedOrNull, writeVersioned } from './versionedStorage';

const MAX_RESULTS_PER_GROUP = 30;

/** Each group has its own capacity, so that opening many items does not evict Home. */
interface ResultKey {
  group: string;
  name: string;
}

const getStorageKey = ({ group, name }: ResultKey) => `results/${group}/${name}`;

/** The offline copy of public reads. It is a cache: an unreadable or unwritable entry is a miss. */
export interface SavedResults {
  read<Value>(key: ResultKey, schema: z.ZodType<Value>): Promise<Value | null>;
  /** Also evicts the least recently written entry of a full group. */
  write(key: ResultKey, value: unknown): Promise<void>;
}

export function createSavedResults(storage: KeyValueStorage): SavedResults {
  // Writes run one at a time, because each one rewrites the index.
  const enqueueWrite = createTaskQueue();

  async function writeAndEvict(resultKey: ResultKey, value: unknown) {
    const key = getStorageKey(resultKey);
    const indexKey = `results/${resultKey.group}`;
    const previousKeys = (await readVersionedOrNull(storage, indexKey, z.array(z.string()))) ?? [];
    const keys = [...new Set([key, ...previousKeys])];
    const evictedKeys = keys.splice(MAX_RESULTS_PER_GROUP);
    if (evictedKeys.length > 0) await storage.multiRemove(evictedKeys);
    await writeVersioned(storage, indexKey, keys);
    await writeVersioned(storage, key, value);
  }

  return {
    read: (key, schema) =>
      readVersionedOrNull(storage, getStorageKey(key), schema).catch(() => null),
    write: (key, value) => enqueueWrite(() => writeAndEvict(key, value)).catch(() => undefined),
  };
}
