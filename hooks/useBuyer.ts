import { useQuery, type QueryKey } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useStore } from 'zustand';

import type { FavouriteKind } from '@/domain/savedFavourite';
import type { BuyerRecords } from '@/services/buyer/records';

import { useRefresh } from './useRefresh';
import { useServices } from './useServices';

const buyerKeys = {
  all: ['buyer'] as const,
  favourites: (kind: FavouriteKind) => ['buyer', 'favourites', kind] as const,
  notices: ['buyer', 'notices'] as const,
};

export function useBuyerState<Selection>(
  selector: (records: BuyerRecords) => Selection,
): Selection {
  return useStore(useServices().buyerSession.state, selector);
}

export function useIsFavourite(targetId: string): boolean {
  return useBuyerState((records) => targetId in records.favourites);
}

export function usePriceAlertState() {
  return useStore(useServices().buyerSession.priceAlerts.state);
}

/** The session holds the data. The query only schedules its refresh while the screen is in view. */
function useSessionRefresh(queryKey: QueryKey, refreshRecords: () => Promise<void>) {
  const query = useQuery({
    queryKey,
    queryFn: () => refreshRecords().then(() => null),
    subscribed: useIsFocused(),
  });
  return { error: query.error, isPending: query.isPending, ...useRefresh(query.refetch) };
}

export function useFavouritesRefresh(kind: FavouriteKind) {
  const { buyerSession } = useServices();
  return useSessionRefresh(buyerKeys.favourites(kind), () => buyerSession.refreshFavourites(kind));
}

export function useNoticesRefresh() {
  const { buyerSession, queryClient } = useServices();
  return useSessionRefresh(buyerKeys.notices, async () => {
    // A new notice means that a cached price is out of date.
    if (await buyerSession.refreshNotices()) {
      await queryClient.invalidateQueries({ refetchType: 'none' });
    }
  });
}

/** Returns a function that refetches the buyer's lists in view, and other screens on focus. */
export function useRefetchAfterPush() {
  const { queryClient } = useServices();
  return () => {
    void queryClient.invalidateQueries({ refetchType: 'none' });
    void queryClient.refetchQueries({ queryKey: buyerKeys.all, type: 'active' });
  };
}
