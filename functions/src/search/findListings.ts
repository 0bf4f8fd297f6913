import type { Listing } from '@/domain/listing';
import { createQueryMatcher } from '@/domain/search';
import { findCategoryByName } from '@/domain/searchCategoryNames';
import { findRareToken } from '@/domain/searchCorrection';
import { getCategoryKey, selectQueryKeys } from '@/domain/searchKeys';

import { scanPage, type Page, type PageLimits } from './scanPage';
import type { ListingFilter, ListingPosition, SearchIndex } from './searchIndex';

export interface ListingSearch extends ListingFilter, PageLimits {
  text: string;
  after: ListingPosition | null;
}

export function selectListingKeys(text: string): string[] {
  // The pair key of "samsumg galaxy" selects every Samsung Galaxy, and the typo's own key none.
  return selectQueryKeys(findRareToken(text) ?? text);
}

/** Finds one page of the listings whose name matches `text`, or whose category it names. */
export function findListings(index: SearchIndex, search: ListingSearch): Promise<Page<Listing>> {
  const { text, after } = search;
  const matchesName = createQueryMatcher(text);
  const namedCategory = findCategoryByName(text);
  const nameKeys = selectListingKeys(text);
  const keys = namedCategory ? [...nameKeys, getCategoryKey(namedCategory)] : nameKeys;
  if (keys.length === 0) return Promise.resolve({ matches: [], resumeAfter: null });

  return scanPage<Listing>(
    (previous, limit) => index.readListings(search, { keys, after: previous ?? after, limit }),
    (listing) => listing.category === namedCategory || matchesName(listing.name),
    search,
  );
}
