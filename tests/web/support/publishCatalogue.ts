import { randomUUID } from 'node:crypto';

import { writePhoto } from '@/dev/demo/writeRecords';
import { buildMediaPath, buildPhotoUrl } from '@/domain/links';
import { type Listing, type PublicStore, storeSummarySchema } from '@/domain/listing';
import { buildSearchKeys } from '@/domain/searchKeys';
import { getDocumentReference } from '@/functions/src/collections';
import { createJpeg, seedStore } from '@/tests/support/fixtures';

import type { WebSite } from './webSite';

const WRITE_BATCH_SIZE = 250;

interface CatalogueOptions {
  store?: Partial<PublicStore>;
  /** Newest first. */
  listings?: Partial<Listing>[];
  /** False gives each listing its own photo URL, as in production, with no stored bytes. */
  isPhotoStored?: boolean;
}

/** Writes a store's public projections directly, which is far faster than its triggers. */
export async function publishCatalogue(
  { baseUrl, projectId, context }: WebSite,
  {
    store: storeFields,
    listings: listingFields = [{}],
    isPhotoStored = true,
  }: CatalogueOptions = {},
) {
  const { firestore } = context;
  const { store: privateStore } = await seedStore({ projectId });
  const storedPhotoUrl = await writePhoto(context, privateStore, await createJpeg());
  const summary = storeSummarySchema.parse({ ...privateStore, ...storeFields });
  const { city_id, city_name, country_code } = privateStore;

  const listings = listingFields.map((fields, index): Listing => ({
    id: randomUUID(),
    name: `Robe wax ${index + 1}`,
    price_minor: 12_500,
    previous_price_minor: null,
    price_updated_at: Date.now(),
    currency: 'XOF',
    category: 'fashion',
    description: null,
    photo_urls: [
      isPhotoStored
        ? storedPhotoUrl
        : buildPhotoUrl(baseUrl, buildMediaPath(summary.id, randomUUID())),
    ],
    listed_at: Date.UTC(2027, 0) - index,
    city_id,
    city_name,
    store: summary,
    ...fields,
  }));
  const store: PublicStore = {
    ...summary,
    city_id,
    city_name,
    country_code,
    description: null,
    item_count: listings.length,
    categories: [...new Set(listings.map(({ category }) => category))],
    ...storeFields,
  };

  await getDocumentReference(firestore, 'publicStores', store.id).set(store);
  for (let startIndex = 0; startIndex < listings.length; startIndex += WRITE_BATCH_SIZE) {
    const batch = firestore.batch();
    for (const listing of listings.slice(startIndex, startIndex + WRITE_BATCH_SIZE)) {
      const searchEntry = { ...listing, search_keys: buildSearchKeys(listing) };
      batch.set(getDocumentReference(firestore, 'listings', listing.id), listing);
      batch.set(getDocumentReference(firestore, 'searchEntries', listing.id), searchEntry);
    }
    await batch.commit();
  }
  return {
    store,
    listings,
    storeUrl: `${baseUrl}/s/${store.slug}`,
    itemUrl: `${baseUrl}/i/${listings[0]?.id}`,
  };
}
