import type { Listing, PublicStore, StoreSummary } from '@/domain/listing';

import { usePreferences } from './usePreferences';
import { useServices } from './useServices';

export function useStoreBlocking() {
  const { preferences, buyerSession } = useServices();
  const blockedStores = usePreferences((state) => state.blockedStores);
  const listOtherStores = (storeId: string) =>
    preferences.getState().blockedStores.filter(({ id }) => id !== storeId);

  return {
    blockedStores,
    isBlocked: (storeId: string) => blockedStores.some(({ id }) => id === storeId),
    /** Also removes the store's favourites, because the server would still push their drops. */
    blockStore({ id, name }: StoreSummary): Promise<void> {
      preferences.setState({ blockedStores: [...listOtherStores(id), { id, name }] });
      return buyerSession.removeStoreFavourites(id);
    },
    unblockStore(storeId: string): void {
      preferences.setState({ blockedStores: listOtherStores(storeId) });
    },
  };
}

export function useUnblockedListings(listings: readonly Listing[]): Listing[] {
  const { isBlocked } = useStoreBlocking();
  return listings.filter(({ store }) => !isBlocked(store.id));
}

export function useUnblockedStores(stores: readonly PublicStore[]): PublicStore[] {
  const { isBlocked } = useStoreBlocking();
  return stores.filter(({ id }) => !isBlocked(id));
}
