import { isDeepStrictEqual } from 'node:util';

import type { DocumentSnapshot, Firestore, Transaction } from 'firebase-admin/firestore';

import type { Listing } from '@/domain/listing';
import { buildSearchKeys } from '@/domain/searchKeys';

import { getDocumentReference } from '../collections';
import type { ServerContext } from '../dependencies';
import { resolvePhotoUrls } from '../media/mediaStorage';
import { buildListing } from './buildListing';
import { MAX_SEARCH_KEY_COUNT } from './commitSize';
import { parseListableItem, readPublishableStore, type PublishableStore } from './sourceDocuments';

/** Writes nothing when `currentEntry` already equals `listing`. */
function writeListing(
  firestore: Firestore,
  transaction: Transaction,
  currentEntry: DocumentSnapshot,
  listing: Listing | null,
): void {
  const listingReference = getDocumentReference(firestore, 'listings', currentEntry.id);
  if (!listing) {
    if (currentEntry.exists) transaction.delete(listingReference).delete(currentEntry.ref);
    return;
  }
  const searchKeys = buildSearchKeys(listing).slice(0, MAX_SEARCH_KEY_COUNT);
  const entry = { ...listing, search_keys: searchKeys };
  if (isDeepStrictEqual(entry, currentEntry.data())) return;
  transaction.set(listingReference, listing).set(currentEntry.ref, entry);
}

/**
 * Makes the listings and search entries of `itemIds` match the current items, store and seller.
 * It reads them all in one transaction, so repeated and unordered events are harmless. Resolves to
 * the store, or to null when the store is not published.
 */
export function projectItems(
  context: ServerContext,
  storeId: string,
  itemIds: string[],
): Promise<PublishableStore | null> {
  const { firestore } = context;
  return firestore.runTransaction(async (transaction) => {
    const readDocuments = (collectionKey: 'items' | 'searchEntries') =>
      transaction.getAll(
        ...itemIds.map((id) => getDocumentReference(firestore, collectionKey, id)),
      );

    const store = await readPublishableStore(firestore, transaction, storeId);
    const items = store ? (await readDocuments('items')).map(parseListableItem) : [];
    const entries = await readDocuments('searchEntries');
    const publicUrls = await resolvePhotoUrls(context, storeId, [
      store?.logo_url ?? '',
      ...items.flatMap((item) => item?.photo_urls ?? []),
    ]);

    entries.forEach((entry, index) => {
      const item = items[index];
      const currentListing = entry.data() as Listing | undefined;
      const listing =
        store && item
          ? buildListing({ item, store, publicUrls, currentListing }, Date.now())
          : null;
      writeListing(firestore, transaction, entry, listing);

      if (listing && item?.listed_at === null) {
        // `moderation_status` is written so that the console shows a moderator the field to edit.
        transaction.update(getDocumentReference(firestore, 'items', item.id), {
          listed_at: listing.listed_at,
          moderation_status: 'visible',
        });
      }
    });
    return store;
  });
}
