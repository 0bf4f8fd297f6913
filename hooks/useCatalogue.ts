import { router } from 'expo-router';
import { z } from 'zod';

import { cityDocumentSchema } from '@/domain/city';
import { listingSchema, publicStoreSchema, type Listing } from '@/domain/listing';
import { fetchCities } from '@/services/catalogue/cities';
import {
  fetchListing,
  fetchListingPage,
  listingPageSchema,
  type ListingFilter,
} from '@/services/catalogue/listings';
import { fetchStoreBySlug } from '@/services/catalogue/stores';
import { LISTINGS_QUERY_KEY } from '@/state/queryClient';

import { useRemoteData, useRemotePages, type RemoteData } from './useRemoteData';
import { useServices } from './useServices';

const catalogueKeys = {
  cities: (countryCode: string) => ['cities', countryCode] as const,
  listings: (filter: ListingFilter) => [...LISTINGS_QUERY_KEY, filter] as const,
  listing: (itemId: string) => ['listing', itemId] as const,
  store: (slug: string) => ['store', slug] as const,
};

/** Only a current response shows that something does not exist; a saved copy does not. */
function ignoreSavedAbsence<Remote extends RemoteData<unknown>>(
  remote: Remote,
  isAbsent: boolean,
): Remote {
  return isAbsent && remote.isShowingSaved ? { ...remote, data: undefined } : remote;
}

export function useCities(countryCode: string) {
  const services = useServices();
  return useRemoteData({
    queryKey: catalogueKeys.cities(countryCode),
    schema: z.array(cityDocumentSchema),
    fetchData: () => fetchCities(services, countryCode),
  });
}

export function useListings(filter: ListingFilter) {
  const services = useServices();
  const pages = useRemotePages({
    queryKey: catalogueKeys.listings(filter),
    pageSchema: listingPageSchema,
    fetchPage: (cursor) => fetchListingPage(services, filter, cursor),
  });
  const listings = pages.data?.flatMap((page) => page.listings);
  return ignoreSavedAbsence({ ...pages, data: listings }, listings?.length === 0);
}

export function useListing(itemId: string) {
  const services = useServices();
  const remote = useRemoteData({
    queryKey: catalogueKeys.listing(itemId),
    schema: listingSchema.nullable(),
    fetchData: () => fetchListing(services, itemId),
  });
  return ignoreSavedAbsence(remote, remote.data === null);
}

export function usePublicStore(slug: string) {
  const services = useServices();
  const remote = useRemoteData({
    queryKey: catalogueKeys.store(slug),
    schema: publicStoreSchema.nullable(),
    fetchData: () => fetchStoreBySlug(services, slug),
  });
  return ignoreSavedAbsence(remote, remote.data === null);
}

/** Returns a function that opens Item detail with `listing` on screen before any response. */
export function useOpenListing() {
  const { queryClient } = useServices();
  return (listing: Listing) => {
    // `updatedAt: 0` marks the list's copy as stale, so that the screen confirms the price.
    queryClient.setQueryData(catalogueKeys.listing(listing.id), listing, { updatedAt: 0 });
    router.push(`/i/${listing.id}`);
  };
}
