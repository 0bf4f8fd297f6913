import { useRefresh } from '@/hooks/useRefresh';
import { useServices } from '@/hooks/useServices';

/** Returns the props of a RefreshControl. It spins only for a sync that the seller started. */
export function useSyncRefresh() {
  const { isRefreshing, refresh } = useRefresh(useServices().sellerSession.syncNow);
  return { refreshing: isRefreshing, onRefresh: refresh };
}
