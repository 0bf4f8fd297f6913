import { FieldPath, type Firestore, type Query } from 'firebase-admin/firestore';

import { listingSchema, publicStoreSchema, type Listing, type PublicStore } from '@/domain/listing';
import type { SearchSort } from '@/domain/searchRequest';
import type { Category } from '@/domain/taxonomy';

import { COLLECTIONS } from '../collections';

export type ListingPosition = Pick<Listing, 'id' | 'listed_at' | 'price_minor'>;
export type StorePosition = Pick<PublicStore, 'id' | 'item_count'>;

export interface ListingFilter {
  scope: { cityId: string } | { storeId: string };
  sort: SearchSort;
  category?: Category | null;
  minPriceMinor?: number | null;
  maxPriceMinor?: number | null;
}

interface Batch<Position> {
  keys: string[];
  after: Position | null;
  limit: number;
}

/** The queries of search. The benchmark implements them in memory to count reads at scale. */
export interface SearchIndex {
  readListings(filter: ListingFilter, batch: Batch<ListingPosition>): Promise<Listing[]>;
  readStores(cityId: string, batch: Batch<StorePosition>): Promise<PublicStore[]>;
}

type SortOrder<Position> = [field: keyof Position & string, direction: 'asc' | 'desc'][];

// A range filter needs its field in the order, so "newest" has the price as its tie-breaker,
// and one index serves it with and without a price range.
const LISTING_ORDERS: Record<SearchSort, SortOrder<ListingPosition>> = {
  newest: [
    ['listed_at', 'desc'],
    ['price_minor', 'asc'],
    ['id', 'asc'],
  ],
  price_ascending: [
    ['price_minor', 'asc'],
    ['id', 'asc'],
  ],
  price_descending: [
    ['price_minor', 'desc'],
    ['id', 'desc'],
  ],
};

const STORE_ORDER: SortOrder<StorePosition> = [
  ['item_count', 'desc'],
  ['id', 'desc'],
];

async function readBatch<Position>(
  filteredQuery: Query,
  order: SortOrder<Position>,
  { keys, after, limit }: Batch<Position>,
) {
  let query = filteredQuery.where('search_keys', 'array-contains-any', keys).limit(limit);
  for (const [field, direction] of order) {
    query = query.orderBy(field === 'id' ? FieldPath.documentId() : field, direction);
  }
  if (after) query = query.startAfter(...order.map(([field]) => after[field]));
  return (await query.get()).docs.map((document) => document.data());
}

export function createSearchIndex(firestore: Firestore): SearchIndex {
  return {
    async readListings({ scope, sort, category, minPriceMinor, maxPriceMinor }, batch) {
      const entries = firestore
        .collection(COLLECTIONS.searchEntries)
        .select(...listingSchema.keyof().options);
      let query =
        'cityId' in scope
          ? entries.where('city_id', '==', scope.cityId)
          : entries.where('store.id', '==', scope.storeId);
      if (category) query = query.where('category', '==', category);
      if (minPriceMinor != null) query = query.where('price_minor', '>=', minPriceMinor);
      if (maxPriceMinor != null) query = query.where('price_minor', '<=', maxPriceMinor);
      return listingSchema.array().parse(await readBatch(query, LISTING_ORDERS[sort], batch));
    },

    async readStores(cityId, batch) {
      const query = firestore.collection(COLLECTIONS.publicStores).where('city_id', '==', cityId);
      return publicStoreSchema.array().parse(await readBatch(query, STORE_ORDER, batch));
    },
  };
}
