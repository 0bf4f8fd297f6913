import { Filter, type DocumentReference, type Firestore } from 'firebase-admin/firestore';

import { DAY_MS } from '@/domain/duration';

import { COLLECTIONS, getDocumentReference } from '../collections';
import { deleteQueryResults, paginateQuery } from '../pagination';
import { getMediaReference, getStoreMediaPaths } from './mediaStorage';

/** The seller's second phone can be offline with a newer edit that keeps the replaced photo. */
const REPLACEMENT_GRACE_PERIOD_MS = 7 * DAY_MS;

/** A commit is limited to 10 MiB, which counts the size of the documents that it deletes. */
const FILE_DELETION_PAGE_SIZE = 15;

/** Deletes the file unless it is its store's logo or a photo of one of the store's live items. */
function deleteFileIfUnused(firestore: Firestore, reference: DocumentReference): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const [file] = await transaction.getAll(reference, { fieldMask: ['store_id', 'url'] });
    if (!file?.exists) return;
    const storeId: string = file.get('store_id');
    const url: string = file.get('url');

    const store = await transaction.get(getDocumentReference(firestore, 'stores', storeId));
    const items = await transaction.get(
      firestore
        .collection(COLLECTIONS.items)
        .where(
          Filter.or(
            Filter.where('photo_urls', 'array-contains', url),
            Filter.where('pending_photos', 'array-contains', url),
          ),
        )
        .select('store_id', 'deleted_at'),
    );
    const isUsed =
      store.get('logo_url') === url ||
      items.docs.some((item) => item.get('store_id') === storeId && !item.get('deleted_at'));

    if (isUsed) transaction.update(reference, { check_at: null });
    else transaction.delete(reference);
  });
}

export async function deleteUnusedPhotos(
  firestore: Firestore,
  mediaPaths: string[],
): Promise<void> {
  for (const mediaPath of mediaPaths) {
    await deleteFileIfUnused(firestore, getMediaReference(firestore, mediaPath));
  }
}

/** Makes `deleteOrphanedPhotos` examine the replaced `photoUrls` after the grace period. */
export async function scheduleOrphanCheck(
  firestore: Firestore,
  storeId: string,
  photoUrls: string[],
): Promise<void> {
  for (const mediaPath of getStoreMediaPaths(storeId, photoUrls)) {
    const reference = getMediaReference(firestore, mediaPath);
    await firestore.runTransaction(async (transaction) => {
      const [file] = await transaction.getAll(reference, { fieldMask: [] });
      if (!file?.exists) return;
      transaction.update(reference, { check_at: Date.now() + REPLACEMENT_GRACE_PERIOD_MS });
    });
  }
}

export async function deleteOrphanedPhotos(firestore: Firestore, nowMs: number): Promise<void> {
  const dueFiles = firestore.collection(COLLECTIONS.mediaFiles).where('check_at', '<=', nowMs);
  for await (const page of paginateQuery(dueFiles.select('check_at'))) {
    await Promise.all(page.map((file) => deleteFileIfUnused(firestore, file.ref)));
  }
}

export async function deleteStorePhotos(firestore: Firestore, storeId: string): Promise<void> {
  const files = firestore.collection(COLLECTIONS.mediaFiles).where('store_id', '==', storeId);
  await deleteQueryResults(files.select(), FILE_DELETION_PAGE_SIZE);
}
