import type { Firestore } from 'firebase-admin/firestore';

import { COLLECTIONS, getDocumentReference } from '../collections';
import { paginateQuery } from '../pagination';

/** Takes a deleted store out of search. The projection cannot list its items again. */
export async function deleteStoreListings(firestore: Firestore, storeId: string): Promise<void> {
  const listings = firestore.collection(COLLECTIONS.listings).where('store.id', '==', storeId);
  for await (const page of paginateQuery(listings.select())) {
    const batch = firestore.batch();
    for (const listing of page) {
      batch.delete(listing.ref);
      batch.delete(getDocumentReference(firestore, 'searchEntries', listing.id));
    }
    await batch.commit();
  }
}
