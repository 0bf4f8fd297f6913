import { useState } from 'react';

import { useServices } from '@/hooks/useServices';

/** Returns the props of a RefreshControl. It spins only for a sync that the seller started. */
export function useSyncRefresh() {
  const { sellerSession } = useServices();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refresh() {
    setIsRefreshing(true);
    await sellerSession.syncNow();
    setIsRefreshing(false);
  }

  return { refreshing: isRefreshing, onRefresh: () => void refresh() };
}
