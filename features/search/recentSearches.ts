import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';

import { searchCriteriaSchema, type SearchCriteria } from '@/domain/searchRequest';
import { splitTokens } from '@/domain/searchWords';
import { usePersistedStore } from '@/hooks/usePersistedStore';

const MAX_RECENT_SEARCH_COUNT = 10;

// A search is kept with its filters and sort, because they are part of its saved results' key.
const recentSearchesSchema = z.object({ searches: z.array(searchCriteriaSchema) });
export type RecentSearchStore = StoreApi<z.infer<typeof recentSearchesSchema>>;

/** Returns the city's recent searches, newest first, or undefined while they load. */
export function useRecentSearchStore(cityId: string): RecentSearchStore | undefined {
  return usePersistedStore({
    key: `recent-searches/${cityId}`,
    schema: recentSearchesSchema,
    initialState: { searches: [] },
  });
}

function omitSearch(searches: SearchCriteria[], text: string): SearchCriteria[] {
  const normalizedText = splitTokens(text).join(' ');
  return searches.filter((search) => splitTokens(search.text).join(' ') !== normalizedText);
}

export function addRecentSearch(store: RecentSearchStore, criteria: SearchCriteria): void {
  store.setState(({ searches }) => ({
    searches: [criteria, ...omitSearch(searches, criteria.text)].slice(0, MAX_RECENT_SEARCH_COUNT),
  }));
}

export function removeRecentSearch(store: RecentSearchStore, text: string): void {
  store.setState(({ searches }) => ({ searches: omitSearch(searches, text) }));
}
