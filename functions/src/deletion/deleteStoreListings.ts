import type { Firestore } from 'firebase-admin/firestore';

import { COLLECTIONS, getDocumentReference } from '../collections';
import { paginateQuery } from '../pagination';
import { splitIntoCommits } from '../projection/commitSize';

async function deleteListings(firestore: Firestore, itemIds: string[]): Promise<void> {
  const batch = firestore.batch();
  for (const itemId of itemIds) {
    batch.delete(getDocumentReference(firestore, 'listings', itemId));
    batch.delete(getDocumentReference(firestore, 'searchEntries', itemId));
  }
  await batch.commit();
}

/** Takes a deleted store out of search. The projection cannot list its items again. */
export async function deleteStoreListings(firestore: Firestore, storeId: string): Promise<void> {
  const listings = firestore.collection(COLLECTIONS.listings).where('store.id', '==', storeId);
  for await (const page of paginateQuery(listings.select())) {
    const itemIdGroups = splitIntoCommits(page.map((listing) => listing.id));
    await Promise.all(itemIdGroups.map((itemIds) => deleteListings(firestore, itemIds)));
  }
}
