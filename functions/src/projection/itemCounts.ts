import { isDeepStrictEqual } from 'node:util';

import {
  GrpcStatus,
  type DocumentReference,
  type Firestore,
  type Query,
} from 'firebase-admin/firestore';

import { MAX_COUNTED_ITEMS } from '@/domain/limits';
import { CATEGORIES, type Category } from '@/domain/taxonomy';

import { COLLECTIONS, getDocumentReference } from '../collections';

/**
 * Writes the result of `computeFields` to the document until the two agree. A transaction would
 * lock every counted listing; instead, the last of several concurrent writers checks its own write.
 */
async function reconcileFields(
  reference: DocumentReference,
  computeFields: () => Promise<Record<string, unknown>>,
): Promise<void> {
  for (;;) {
    const snapshot = await reference.get();
    if (!snapshot.exists) return;
    const fields = await computeFields();
    const isCurrent = Object.entries(fields).every(([name, value]) =>
      isDeepStrictEqual(snapshot.get(name), value),
    );
    if (isCurrent) return;
    await reference.update(fields).catch((error: { code?: number }) => {
      if (error.code !== GrpcStatus.NOT_FOUND) throw error;
    });
  }
}

async function countListings(listings: Query): Promise<number> {
  return (await listings.limit(MAX_COUNTED_ITEMS).count().get()).data().count;
}

/** Reads one listing per category present, skipping the rest of each through the index. */
async function findCategories(listings: Query): Promise<Category[]> {
  const firstListing = listings.orderBy('category').orderBy('listed_at', 'desc').limit(1);
  const categories: Category[] = [];
  let [listing] = (await firstListing.get()).docs;
  while (listing) {
    categories.push(listing.get('category'));
    [listing] = (await firstListing.startAfter(listing.get('category')).get()).docs;
  }
  return CATEGORIES.filter((category) => categories.includes(category));
}

export function recountCityItems(firestore: Firestore, cityId: string): Promise<void> {
  const listings = firestore.collection(COLLECTIONS.listings).where('city_id', '==', cityId);
  return reconcileFields(getDocumentReference(firestore, 'cities', cityId), async () => ({
    item_count: await countListings(listings),
  }));
}

export function recountStoreItems(firestore: Firestore, storeId: string): Promise<void> {
  const listings = firestore.collection(COLLECTIONS.listings).where('store.id', '==', storeId);
  return reconcileFields(getDocumentReference(firestore, 'publicStores', storeId), async () => {
    const [item_count, categories] = await Promise.all([
      countListings(listings),
      findCategories(listings),
    ]);
    return { item_count, categories };
  });
}
