import {
  collection,
  doc,
  documentId,
  getDoc,
  getDocs,
  limit,
  orderBy,
  query,
  startAfter,
  where,
} from 'firebase/firestore/lite';
import { z } from 'zod';

import { COLLECTIONS } from '@/domain/collections';
import { LISTING_PAGE_SIZE, listingSchema, type Listing } from '@/domain/listing';
import type { Category } from '@/domain/taxonomy';

import type { ServiceContext } from '../serviceContext';

const listingCursorSchema = listingSchema.pick({ listed_at: true, id: true });
type ListingCursor = z.infer<typeof listingCursorSchema>;

export const listingPageSchema = z.object({
  listings: z.array(listingSchema),
  cursor: listingCursorSchema.nullable(),
});
type ListingPage = z.infer<typeof listingPageSchema>;

export type ListingFilter = ({ cityId: string } | { storeId: string }) & {
  category: Category | null;
};

/** Fetches the newest listings after `cursor`. The result's cursor is null on the last page. */
export async function fetchListingPage(
  { publicClient, connectivity }: ServiceContext,
  filter: ListingFilter,
  cursor: ListingCursor | null,
): Promise<ListingPage> {
  const pageQuery = query(
    collection(publicClient.firestore, COLLECTIONS.listings),
    'cityId' in filter
      ? where('city_id', '==', filter.cityId)
      : where('store.id', '==', filter.storeId),
    ...(filter.category ? [where('category', '==', filter.category)] : []),
    orderBy('listed_at', 'desc'),
    orderBy(documentId(), 'desc'),
    ...(cursor ? [startAfter(cursor.listed_at, cursor.id)] : []),
    limit(LISTING_PAGE_SIZE),
  );
  const snapshot = await connectivity.runRequest(() => getDocs(pageQuery));
  const listings = snapshot.docs.map((document) => listingSchema.parse(document.data()));
  const lastListing = listings[LISTING_PAGE_SIZE - 1];
  return { listings, cursor: lastListing ? listingCursorSchema.parse(lastListing) : null };
}

/** Resolves to null when the item is not listed, or when `itemId` from a link is malformed. */
export async function fetchListing(
  { publicClient, connectivity }: ServiceContext,
  itemId: string,
): Promise<Listing | null> {
  if (!/^[\w-]{1,64}$/.test(itemId)) return null;
  const reference = doc(publicClient.firestore, COLLECTIONS.listings, itemId);
  const snapshot = await connectivity.runRequest(() => getDoc(reference));
  return snapshot.exists() ? listingSchema.parse(snapshot.data()) : null;
}
