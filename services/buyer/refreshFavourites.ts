import { collection, documentId, getDocs, limit, query, where } from 'firebase/firestore/lite';

import { MAX_IN_FILTER_VALUES, splitIntoBatches } from '@/domain/batches';
import { COLLECTIONS } from '@/domain/collections';
import {
  savedFavouriteSchema,
  type FavouriteKind,
  type SavedFavourite,
} from '@/domain/savedFavourite';

import type { ServiceContext } from '../serviceContext';
import type { ConfirmedRecords } from './confirmedRecords';

/** Concurrent responses share the link, and on a poor one more would all reach their timeout. */
const CONCURRENT_QUERY_COUNT = 3;

const TARGET_COLLECTIONS = { item: COLLECTIONS.listings, store: COLLECTIONS.publicStores };

/** `document` is the target's current public document, or undefined when there is none. */
function updateTarget(favourite: SavedFavourite, document: unknown): SavedFavourite {
  const updatedFavourite = savedFavouriteSchema.parse({
    ...favourite,
    target: document ?? favourite.target,
    is_available: document !== undefined,
  });
  // An unchanged favourite keeps its identity, so it is neither stored nor rendered again.
  const isUnchanged =
    JSON.stringify(updatedFavourite) === JSON.stringify(savedFavouriteSchema.parse(favourite));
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
    limit(MAX_IN_FILTER_VALUES),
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
  const batches = splitIntoBatches(targetIds, MAX_IN_FILTER_VALUES);
  for (const concurrentBatches of splitIntoBatches(batches, CONCURRENT_QUERY_COUNT)) {
    await Promise.all(
      concurrentBatches.map((batch) => refreshBatch(context, confirmed, kind, batch)),
    );
  }
}
