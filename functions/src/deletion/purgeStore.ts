import type { DocumentReference, Firestore, WriteBatch } from 'firebase-admin/firestore';

import { MAX_IN_FILTER_VALUES } from '@/domain/batches';

import { COLLECTIONS, getDocumentReference } from '../collections';
import { deleteStorePhotos } from '../media/photoCleanup';
import { deleteQueryResults, paginateQuery } from '../pagination';
import { recountCityItems } from '../projection/itemCounts';
import { deleteStoreListings } from './deleteStoreListings';

function selectByStore(firestore: Firestore, collectionName: string, storeId: string) {
  return firestore.collection(collectionName).where('store_id', '==', storeId).select();
}

/**
 * The rules deny a new store or item with a retired id, which would inherit the links, photo URLs
 * and favourites of the deleted one.
 */
function deleteAndRetireId(batch: WriteBatch, reference: DocumentReference): WriteBatch {
  const retiredId = getDocumentReference(reference.firestore, 'retiredIds', reference.id);
  return batch.delete(reference).set(retiredId, {});
}

/** Reports are found through their item, so they are deleted before it. */
async function deleteItems(firestore: Firestore, storeId: string): Promise<void> {
  const items = selectByStore(firestore, COLLECTIONS.items, storeId);
  for await (const page of paginateQuery(items, MAX_IN_FILTER_VALUES)) {
    const itemIds = page.map((item) => item.id);
    await deleteQueryResults(
      firestore.collection(COLLECTIONS.reports).where('item_id', 'in', itemIds).select(),
    );
    const batch = firestore.batch();
    for (const item of page) {
      deleteAndRetireId(batch, item.ref);
      batch.delete(getDocumentReference(firestore, 'reportTallies', item.id));
    }
    await batch.commit();
  }
}

/**
 * Deletes everything of a store that is marked as deleted. The store document goes last: while it
 * exists, `purgeDeletedStores` resumes an interrupted run.
 */
export async function purgeStore(firestore: Firestore, storeId: string): Promise<void> {
  const store = await getDocumentReference(firestore, 'stores', storeId).get();
  if (!store.get('deleted_at')) return;

  await getDocumentReference(firestore, 'publicStores', storeId).delete();
  await deleteStoreListings(firestore, storeId);
  await recountCityItems(firestore, store.get('city_id'));

  await deleteStorePhotos(firestore, storeId);
  await deleteItems(firestore, storeId);
  await deleteQueryResults(selectByStore(firestore, COLLECTIONS.priceHistory, storeId));
  for (const cashierCollection of await store.ref.listCollections()) {
    await deleteQueryResults(cashierCollection.select());
  }
  await deleteQueryResults(selectByStore(firestore, COLLECTIONS.notices, storeId));
  await deleteAndRetireId(firestore.batch(), store.ref).commit();
}

/** A store whose purge fails does not hold back the others. */
export async function purgeDeletedStores(firestore: Firestore): Promise<void> {
  const errors: unknown[] = [];
  const deletedStores = firestore.collection(COLLECTIONS.stores).where('deleted_at', '>', 0);
  for await (const page of paginateQuery(deletedStores.select('deleted_at'))) {
    for (const store of page) {
      await purgeStore(firestore, store.id).catch((error: unknown) => errors.push(error));
    }
  }
  if (errors.length > 0) throw new AggregateError(errors, errors.join('; '));
}
