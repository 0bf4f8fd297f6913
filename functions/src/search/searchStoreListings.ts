import type { Firestore } from 'firebase-admin/firestore';

import type { SearchResponse } from '@/domain/searchRequest';

import { decodeCursor, encodeCursor, listingCursorSchema } from './cursor';
import { findListings } from './findListings';
import type { PageLimits } from './scanPage';
import { createSearchIndex } from './searchIndex';

interface StoreSearch extends PageLimits {
  storeId: string;
  text: string;
  cursor: string | null;
}

/** Searches one store, newest first. A page that spent `maxReadCount` can be short or empty. */
export async function searchStoreListings(
  firestore: Firestore,
  { storeId, text, cursor, ...limits }: StoreSearch,
): Promise<Pick<SearchResponse, 'listings' | 'cursor'>> {
  const { matches, resumeAfter } = await findListings(createSearchIndex(firestore), {
    ...limits,
    scope: { storeId },
    sort: 'newest',
    text,
    after: cursor === null ? null : decodeCursor(listingCursorSchema, cursor),
  });
  return {
    listings: matches,
    cursor: resumeAfter && encodeCursor(listingCursorSchema, resumeAfter),
  };
}
