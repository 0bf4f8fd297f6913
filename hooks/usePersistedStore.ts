import { useQuery } from '@tanstack/react-query';
import type { StoreApi } from 'zustand/vanilla';

import { loadPersistedStore, type PersistedStoreDefinition } from '@/state/persistedStore';

import { useServices } from './useServices';

/**
 * Returns the zustand store of `definition.key`, or undefined while it loads. All callers with
 * the same key share one store.
 */
export function usePersistedStore<State>(
  definition: PersistedStoreDefinition<State>,
): StoreApi<State> | undefined {
  const { storage } = useServices();
  return useQuery({
    queryKey: ['persistedStore', definition.key],
    queryFn: () => loadPersistedStore(storage, definition),
    staleTime: 'static',
    gcTime: Infinity,
    structuralSharing: false,
  }).data;
}
