import type { z } from 'zod';
import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeyValueStorage } from '@/services/dependencies';
import { STORAGE_FORMAT_VERSION } from '@/services/storageKeys';

export interface PersistedStoreDefinition<State> {
  /** The storage key. A seller's state goes under `getAccountKeyPrefix`. */
  key: string;
  schema: z.ZodType<State>;
  /** Also replaces a stored value that fails `schema`, so records do not belong here. */
  initialState: State;
}

/** Resolves to a store of device state, loaded from `storage` and saved on every change. */
export async function loadPersistedStore<State>(
  storage: KeyValueStorage,
  { key, schema, initialState }: PersistedStoreDefinition<State>,
): Promise<StoreApi<State>> {
  const store = createStore<State>()(
    persist(() => initialState, {
      name: key,
      version: STORAGE_FORMAT_VERSION,
      skipHydration: true,
      merge: (storedState) => schema.safeParse(storedState).data ?? initialState,
      storage: createJSONStorage(() => ({
        getItem: (name) => storage.getItem(name),
        removeItem: (name) => storage.removeItem(name),
        // The state stays correct in memory when the disk is full.
        setItem: (name, value) =>
          storage.setItem(name, value).catch((error: unknown) => {
            console.warn(`Could not persist the state of key ${name}`, error);
          }),
      })),
    }),
  );
  await store.persist.rehydrate();
  return store;
}
