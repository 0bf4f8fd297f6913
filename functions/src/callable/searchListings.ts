import type { Firestore } from 'firebase-admin/firestore';

import { searchRequestSchema, type SearchResponse } from '@/domain/searchRequest';

import { findSimilarListings } from '../search/findSimilarListings';
import { NO_STORE_RESULTS, findStores } from '../search/findStores';
import { searchCity } from '../search/searchCity';
import { createSearchIndex } from '../search/searchIndex';
import { parseRequest } from './parseRequest';

const EMPTY_RESPONSE: SearchResponse = {
  listings: [],
  cursor: null,
  ...NO_STORE_RESULTS,
  correctedText: null,
};

/** Answers a `SearchRequest`. It returns public data only, so it needs no sign-in. */
export async function searchListings(firestore: Firestore, data: unknown): Promise<SearchResponse> {
  const request = parseRequest(searchRequestSchema, data);
  const index = createSearchIndex(firestore);
  switch (request.scope) {
    case 'stores':
      return { ...EMPTY_RESPONSE, ...(await findStores(index, request)) };
    case 'similar':
      return { ...EMPTY_RESPONSE, listings: await findSimilarListings(index, request) };
    default:
      return searchCity(index, request, request.cursor);
  }
}
