import { FieldPath, type Firestore } from 'firebase-admin/firestore';

import { COLLECTIONS } from '@/domain/collections';
import { type Listing, listingSchema, type PublicStore, publicStoreSchema } from '@/domain/listing';
import type { Category } from '@/domain/taxonomy';

import { decodeCursor, encodeCursor, listingCursorSchema } from '../../search/cursor';
import { searchStoreListings } from '../../search/searchStoreListings';

const STORE_PAGE_SIZE = 24;
const MAX_SEARCH_READ_COUNT = 200;
const RELATED_LISTING_COUNT = 4;

/** The visitor's position in a store's catalogue. A search covers every category. */
export interface StoreFilter {
  searchText: string;
  category: Category | null;
  cursor: string | null;
}

export interface ListingPage {
  listings: Listing[];
  /** Null on the last page. */
  cursor: string | null;
}

export async function findStore(firestore: Firestore, slug: string): Promise<PublicStore | null> {
  const stores = firestore.collection(COLLECTIONS.publicStores);
  const [document] = (await stores.where('slug', '==', slug).limit(1).get()).docs;
  return document ? publicStoreSchema.parse(document.data()) : null;
}

export async function findListing(firestore: Firestore, itemId: string): Promise<Listing | null> {
  const document = await firestore.collection(COLLECTIONS.listings).doc(itemId).get();
  return document.exists ? listingSchema.parse(document.data()) : null;
}

async function readNewestListings(
  firestore: Firestore,
  storeId: string,
  limit: number,
  { category, cursor }: Partial<StoreFilter> = {},
): Promise<Listing[]> {
  let query = firestore
    .collection(COLLECTIONS.listings)
    .where('store.id', '==', storeId)
    .orderBy('listed_at', 'desc')
    .orderBy(FieldPath.documentId(), 'desc')
    .limit(limit);
  if (category) query = query.where('category', '==', category);
  if (cursor) {
    const position = decodeCursor(listingCursorSchema, cursor);
    query = query.startAfter(position.listed_at, position.id);
  }
  return (await query.get()).docs.map((document) => listingSchema.parse(document.data()));
}

/** Throws an `invalid-argument` HttpsError when `filter.cursor` is malformed. */
export async function readListingPage(
  firestore: Firestore,
  storeId: string,
  filter: StoreFilter,
): Promise<ListingPage> {
  if (filter.searchText) {
    return searchStoreListings(firestore, {
      storeId,
      text: filter.searchText,
      cursor: filter.cursor,
      pageSize: STORE_PAGE_SIZE,
      maxReadCount: MAX_SEARCH_READ_COUNT,
    });
  }
  // One extra listing shows whether another page follows.
  const candidates = await readNewestListings(firestore, storeId, STORE_PAGE_SIZE + 1, filter);
  const listings = candidates.slice(0, STORE_PAGE_SIZE);
  const lastListing = candidates.length > STORE_PAGE_SIZE && listings.at(-1);
  return { listings, cursor: lastListing ? encodeCursor(listingCursorSchema, lastListing) : null };
}

/** Reads the newest other listings of the same store. */
export async function readRelatedListings(
  firestore: Firestore,
  listing: Listing,
): Promise<Listing[]> {
  const candidates = await readNewestListings(
    firestore,
    listing.store.id,
    RELATED_LISTING_COUNT + 1,
  );
  return candidates.filter(({ id }) => id !== listing.id).slice(0, RELATED_LISTING_COUNT);
}
