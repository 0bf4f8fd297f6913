import { useStore } from 'zustand';

import { useServices } from './useServices';

/** False when the latest request got no response. */
export function useIsOnline(): boolean {
  return useStore(useServices().connectivity.store, (state) => state.isOnline);
}
