import type { PublicStore } from '@/domain/listing';
import { createQueryMatcher } from '@/domain/search';
import { getStoreSearchText, selectQueryKeys } from '@/domain/searchKeys';
import type { SearchResponse } from '@/domain/searchRequest';

import { decodeCursor, encodeCursor, storeCursorSchema } from './cursor';
import { scanPage } from './scanPage';
import type { SearchIndex } from './searchIndex';

const STORE_PAGE_LIMITS = { pageSize: 6, maxReadCount: 100 };

export type StoreResults = Pick<SearchResponse, 'stores' | 'storeCursor'>;

export const NO_STORE_RESULTS: StoreResults = { stores: [], storeCursor: null };

/** Finds one page of stores by name, trade or district, the largest catalogue first. */
export async function findStores(
  index: SearchIndex,
  { cityId, text, cursor }: { cityId: string; text: string; cursor: string | null },
): Promise<StoreResults> {
  const after = cursor === null ? null : decodeCursor(storeCursorSchema, cursor);
  const keys = selectQueryKeys(text);
  if (text.trim() === '' || keys.length === 0) return NO_STORE_RESULTS;

  const matchesText = createQueryMatcher(text);
  const { matches, resumeAfter } = await scanPage<PublicStore>(
    (previous, limit) => index.readStores(cityId, { keys, after: previous ?? after, limit }),
    (store) => matchesText(getStoreSearchText(store)),
    STORE_PAGE_LIMITS,
  );
  return {
    stores: matches,
    storeCursor: resumeAfter && encodeCursor(storeCursorSchema, resumeAfter),
  };
}
