import { isDeepStrictEqual } from 'node:util';

import type { PublicStore } from '@/domain/listing';
import { buildStoreSearchKeys } from '@/domain/searchKeys';

import { COLLECTIONS, getDocumentReference } from '../collections';
import type { ServerContext } from '../dependencies';
import { resolvePhotoUrls } from '../media/mediaStorage';
import { paginateQuery } from '../pagination';
import { buildStoreSummary } from './buildListing';
import { MAX_SEARCH_KEY_COUNT, splitIntoCommits } from './commitSize';
import { recountCityItems, recountStoreItems } from './itemCounts';
import { projectItems } from './projectItems';
import { readPublishableStore } from './sourceDocuments';

/** The items of one page are projected concurrently. */
const ITEM_PAGE_SIZE = 100;

/** Makes `public_stores/{storeId}` match the current store and seller, and creates its city. */
export function projectStore(context: ServerContext, storeId: string): Promise<void> {
  const { firestore } = context;
  return firestore.runTransaction(async (transaction) => {
    const store = await readPublishableStore(firestore, transaction, storeId);
    const current = await transaction.get(getDocumentReference(firestore, 'publicStores', storeId));
    if (!store) {
      if (current.exists) transaction.delete(current.ref);
      return;
    }

    const city = await transaction.get(getDocumentReference(firestore, 'cities', store.city.id));
    if (!city.exists) transaction.create(city.ref, { ...store.city, item_count: 0 });

    const publicUrls = await resolvePhotoUrls(context, storeId, [store.logo_url ?? '']);
    const publicStore: PublicStore & { search_keys: string[] } = {
      ...buildStoreSummary(store, publicUrls),
      city_id: store.city.id,
      city_name: store.city.name,
      country_code: store.city.country_code,
      description: store.description,
      item_count: current.get('item_count') ?? 0,
      categories: current.get('categories') ?? [],
      search_keys: buildStoreSearchKeys(store).slice(0, MAX_SEARCH_KEY_COUNT),
    };
    if (!isDeepStrictEqual(publicStore, current.data())) transaction.set(current.ref, publicStore);
  });
}

/** Projects the store and all its items, then recounts the store and each of `cityIds`. */
export async function projectCatalogue(
  context: ServerContext,
  storeId: string,
  cityIds: string[],
): Promise<void> {
  const { firestore } = context;
  await projectStore(context, storeId);

  const items = firestore.collection(COLLECTIONS.items).where('store_id', '==', storeId).select();
  for await (const page of paginateQuery(items, ITEM_PAGE_SIZE)) {
    const itemIdGroups = splitIntoCommits(page.map((item) => item.id));
    await Promise.all(itemIdGroups.map((itemIds) => projectItems(context, storeId, itemIds)));
  }

  await recountStoreItems(firestore, storeId);
  for (const cityId of new Set(cityIds)) await recountCityItems(firestore, cityId);
}
