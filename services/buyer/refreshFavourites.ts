import { collection, documentId, getDocs, limit, query, where } from 'firebase/firestore/lite';

import { COLLECTIONS } from '@/domain/collections';
import {
  getFavouriteStoreId,
  savedFavouriteSchema,
  type FavouriteKind,
  type SavedFavourite,
} from '@/domain/savedFavourite';

import type { ServiceContext } from '../serviceContext';
import type { ConfirmedRecords } from './confirmedRecords';

/** Firestore's limit on the values of an `in` filter. */
const IDS_PER_QUERY = 30;

const TARGET_COLLECTIONS = { item: COLLECTIONS.listings, store: COLLECTIONS.publicStores };

/** `document` is the target's current public document, or undefined when there is none. */
function updateTarget(favourite: SavedFavourite, document: unknown): SavedFavourite {
  const current = savedFavouriteSchema.parse({
    ...favourite,
    target: document ?? favourite.target,
  });
  // A deleted store's item ids are free, so another store can list an item under a saved id.
  const isAvailable =
    document !== undefined && getFavouriteStoreId(current) === getFavouriteStoreId(favourite);
  const updatedFavourite = { ...(isAvailable ? current : favourite), is_available: isAvailable };
  // An unchanged favourite keeps its identity, so it is neither stored nor rendered again.
  const isUnchanged = JSON.stringify(updatedFavourite) === JSON.stringify(favourite);
  return isUnchanged ? favourite : updatedFavourite;
}

async function refreshBatch(
  { publicClient, connectivity }: ServiceContext,
  confirmed: ConfirmedRecords,
  kind: FavouriteKind,
  targetIds: string[],
) {
  const batchQuery = query(
    collection(publicClient.firestore, TARGET_COLLECTIONS[kind]),
    where(documentId(), 'in', targetIds),
    limit(IDS_PER_QUERY),
  );
  const { docs } = await connectivity.runRequest(() => getDocs(batchQuery));
  const documentsById = new Map(docs.map((document) => [document.id, document.data()]));

  await confirmed.update((current) => {
    const favourites = { ...current.favourites };
    for (const id of targetIds) {
      const favourite = favourites[id];
      if (favourite) favourites[id] = updateTarget(favourite, documentsById.get(id));
    }
    return { favourites };
  });
}

/**
 * Updates the copy and the availability of each of `targetIds`. Only a response that omits a
 * target marks it unavailable: a failed batch changes nothing, and rejects.
 */
export async function refreshFavouriteTargets(
  context: ServiceContext,
  confirmed: ConfirmedRecords,
  kind: FavouriteKind,
  targetIds: string[],
): Promise<void> {
  const batches = Array.from({ length: Math.ceil(targetIds.length / IDS_PER_QUERY) }, (_, index) =>
    targetIds.slice(index * IDS_PER_QUERY, (index + 1) * IDS_PER_QUERY),
  );
  await Promise.all(batches.map((batch) => refreshBatch(context, confirmed, kind, batch)));
}
