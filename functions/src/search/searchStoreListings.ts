import type { Firestore } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';

import { MAX_SEARCH_TEXT_LENGTH } from '@/domain/limits';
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
  if (text.length > MAX_SEARCH_TEXT_LENGTH) {
    throw new HttpsError(
      'invalid-argument',
      `text must have at most ${MAX_SEARCH_TEXT_LENGTH} characters, received ${text.length}`,
      { errorCode: 'invalid_request' },
    );
  }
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
