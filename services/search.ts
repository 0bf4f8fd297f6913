import type { Listing } from '@/domain/listing';
import {
  buildSimilarListingsRequest,
  searchResponseSchema,
  type SearchCriteria,
  type SearchRequest,
  type SearchResponse,
} from '@/domain/searchRequest';

import { callFunction } from './firebase/callFunction';
import type { ServiceContext } from './serviceContext';

async function callSearch(context: ServiceContext, request: SearchRequest) {
  const response = await callFunction(context, context.publicClient, 'searchListings', request);
  return searchResponseSchema.parse(response);
}

/** Fetches the next page that has a listing, or the last page. */
export async function fetchSearchPage(
  context: ServiceContext,
  criteria: SearchCriteria,
  cursor: string | null,
): Promise<SearchResponse> {
  let page = await callSearch(context, { ...criteria, cursor });
  // The server stops at its read budget, which it can spend on candidates that do not match.
  while (page.listings.length === 0 && page.cursor !== null) {
    const nextPage = await callSearch(context, { ...criteria, cursor: page.cursor });
    page = { ...page, listings: nextPage.listings, cursor: nextPage.cursor };
  }
  return page;
}

export async function fetchStorePage(
  context: ServiceContext,
  request: { cityId: string; text: string; cursor: string },
) {
  const { stores, storeCursor } = await callSearch(context, { scope: 'stores', ...request });
  return { stores, cursor: storeCursor };
}

/** Fetches the listings of the city's other stores that are closest to `listing`. */
export async function fetchSimilarListings(
  context: ServiceContext,
  listing: Listing,
): Promise<Listing[]> {
  const response = await callSearch(context, buildSimilarListingsRequest(listing));
  return response.listings;
}
