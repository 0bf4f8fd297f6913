import { z } from 'zod';

import { listingSchema, publicStoreSchema, type Listing } from '@/domain/listing';
import { searchResponseSchema, type SearchCriteria } from '@/domain/searchRequest';
import { useRemoteData, useRemotePages } from '@/hooks/useRemoteData';
import { useServices } from '@/hooks/useServices';
import { fetchSearchPage, fetchSimilarListings, fetchStorePage } from '@/services/search';

export interface StoreQuery {
  cityId: string;
  text: string;
  /** The `storeCursor` of the first page of results. */
  cursor: string;
}

// Each set of criteria has its own key, so a late response cannot replace a newer one.
const searchKeys = {
  results: (criteria: SearchCriteria) => ['search', criteria] as const,
  stores: (query: StoreQuery) => ['searchStores', query] as const,
  similar: ({ id, name }: Listing) => ['similarListings', id, name] as const,
};

const storePageSchema = z.object({
  stores: z.array(publicStoreSchema),
  cursor: z.string().nullable(),
});

export function useSearchPages(criteria: SearchCriteria) {
  const services = useServices();
  return useRemotePages({
    queryKey: searchKeys.results(criteria),
    pageSchema: searchResponseSchema,
    fetchPage: (cursor) => fetchSearchPage(services, criteria, cursor),
  });
}

export function useNextStorePages(query: StoreQuery) {
  const services = useServices();
  return useRemotePages({
    queryKey: searchKeys.stores(query),
    pageSchema: storePageSchema,
    fetchPage: (cursor) => fetchStorePage(services, { ...query, cursor: cursor ?? query.cursor }),
  });
}

export function useSimilarListings(listing: Listing) {
  const services = useServices();
  return useRemoteData({
    queryKey: searchKeys.similar(listing),
    schema: z.array(listingSchema),
    fetchData: () => fetchSimilarListings(services, listing),
  });
}
