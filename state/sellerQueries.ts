import type { QueryClient } from '@tanstack/react-query';

import type { SellerSession } from '@/services/seller/sellerSession';
import { getAccountKeyPrefix } from '@/services/storageKeys';

import { LISTINGS_QUERY_KEY } from './queryClient';

export const SELLER_QUERY_KEY = ['seller'] as const;

/** Keeps the queries over a seller's local data current, and drops them when it is erased. */
export function connectSellerQueries(session: SellerSession, queryClient: QueryClient): void {
  session.state.subscribe((state, previous) => {
    if (state.revision !== previous.revision) {
      // Cancelled first, because an invalidation does not restart a query's first fetch.
      const filters = { queryKey: SELLER_QUERY_KEY };
      void queryClient.cancelQueries(filters).then(() => queryClient.invalidateQueries(filters));
    }
    // Home and the store's page then show the seller's own change on their next focus.
    if (state.items !== previous.items) {
      void queryClient.invalidateQueries({ queryKey: LISTINGS_QUERY_KEY, refetchType: 'none' });
    }
    const isErased = state.account?.id !== previous.account?.id || (previous.store && !state.store);
    if (previous.account && isErased) {
      // Persisted carts and forms are cached under their storage key.
      const prefix = getAccountKeyPrefix(previous.account.id);
      queryClient.removeQueries({
        predicate: ({ queryKey }) => queryKey.some((part) => String(part).startsWith(prefix)),
      });
    }
  });
}
